import type { Unsubscribe } from '../../types/appServices';
import { selectItem } from '../inventory/inventorySelectors';
import type { AppThunk } from '../storeTypes';

/** Calls `listener` on each tap, with `undefined` when the notification covers several items or its item is deleted. */
export function subscribeToNotificationTaps(
  listener: (itemId: string | undefined) => void,
): AppThunk<Unsubscribe | undefined> {
  return (_dispatch, getState, { services: { notificationScheduler: scheduler } }) =>
    scheduler.isAvailable
      ? scheduler.subscribeToTaps((itemId) => listener(selectItem(getState(), itemId)?.id))
      : undefined;
}

export function getSchedulerAvailability(): AppThunk<boolean> {
  return (_dispatch, _getState, { services }) => services.notificationScheduler.isAvailable;
}

/** Runs a pass without waiting for a change to the state. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notificationSync }) => notificationSync.reconcileNotifications();
}
