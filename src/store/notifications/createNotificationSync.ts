import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { AppServices, Unsubscribe } from '../../types/appServices';
import { userDataReplaced } from '../dataEvents';
import { lowStockFlagsChanged, notificationIdsChanged } from '../inventory/inventorySlice';
import type { ActionListener, BackgroundWorker, StoreAccess } from '../storeTypes';
import { createReconciler } from './createReconciler';

export interface NotificationSync extends BackgroundWorker {
  /** Makes the system's notifications match the state. Passes never overlap, and waiting calls share one pass. */
  reconcileNotifications(): Promise<void>;
  /** Removes every scheduled and every delivered notification, after any pass in progress. */
  clearNotifications(): Promise<void>;
}

/** Keeps a pass out of the frames that answer a tap, and collects the changes of that interval. */
const COALESCING_DELAY_MS = 250;
const RETRY_DELAYS_MS = [1000, 10_000, 60_000];
const OBSERVED_SLICES = ['inventory', 'products', 'settings', 'storage'] as const;

const isReconcilerAction = isAnyOf(notificationIdsChanged, lowStockFlagsChanged);

/** Decides when the reconciler runs: after the load, after changes to the state, and when the app state changes. */
export function createNotificationSync(
  { notificationScheduler: scheduler, device }: AppServices,
  store: StoreAccess,
): NotificationSync {
  const reconciler = scheduler.isAvailable ? createReconciler(scheduler, store) : undefined;
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitingPass: Promise<void> | undefined;
  let failureCount = 0;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function schedulePass(delayMs: number | undefined): void {
    if (!isStopped && delayMs !== undefined) timer ??= setTimeout(enqueuePass, delayMs);
  }

  function enqueuePass(): Promise<void> {
    clearTimer();
    waitingPass ??= mutex.runExclusive(async () => {
      waitingPass = undefined;
      // Before the load completes, or after it fails, the state lacks items or product names that do exist.
      if (!reconciler || isStopped || store.getState().storage.loadPhase !== 'complete') return;
      if (await reconciler.runPass()) failureCount = 0;
      else schedulePass(RETRY_DELAYS_MS[failureCount++]);
    });
    return waitingPass;
  }

  function reconcileNotifications(): Promise<void> {
    reconciler?.invalidateSchedule();
    return enqueuePass();
  }

  const handleAction: ActionListener = (action, state, previousState) => {
    if (isReconcilerAction(action) || OBSERVED_SLICES.every((name) => state[name] === previousState[name])) return;
    // A restore empties notificationIds and can leave every other input as it was.
    if (userDataReplaced.match(action)) reconciler?.invalidateSchedule();
    // A change does not wait for a pending retry.
    if (failureCount > 0) clearTimer();
    failureCount = 0;
    schedulePass(COALESCING_DELAY_MS);
  };

  function handleAppState(isForeground: boolean): void {
    if (isForeground) void reconcileNotifications();
    // Timers do not fire in the background.
    else if (timer !== undefined) void enqueuePass();
  }

  return {
    start: () => {
      if (!reconciler) return;
      subscriptions = [store.subscribeToActions(handleAction), device.subscribeToAppState(handleAppState)];
      schedulePass(COALESCING_DELAY_MS);
    },
    stop: () => {
      isStopped = true;
      clearTimer();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    reconcileNotifications,
    clearNotifications: async () => {
      if (!scheduler.isAvailable) return;
      await mutex.runExclusive(() => scheduler.clearNotifications());
      // Schedules the reminders of an item that was saved while this call waited for the mutex.
      await reconcileNotifications();
    },
  };
}
