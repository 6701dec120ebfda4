import { getLanguage, i18n } from '../../i18n';
import { areReminderInputsEqual, type ReminderInputs } from '../../reminders/areReminderInputsEqual';
import { evaluateLowStock } from '../../reminders/evaluateLowStock';
import { planReminders, type ReminderPlan } from '../../reminders/planReminders';
import type { SystemScheduler } from '../../types/notificationScheduler';
import { groupInventory } from '../../utils/inventoryGroups';
import type { StoreAccess } from '../storeTypes';
import { applyReminderPlan } from './applyReminderPlan';
import { sendLowStockAlert } from './sendLowStockAlert';
import { syncPermission } from './syncPermission';

interface Reconciler {
  /** Makes the next pass read the system's permission and schedule even when the inputs are unchanged. */
  invalidateSchedule(): void;
  /** Calls must not overlap. Never rejects: resolves to false when a system call failed. */
  runPass(): Promise<boolean>;
}

export function createReconciler(scheduler: SystemScheduler, store: StoreAccess): Reconciler {
  let appliedInputs: ReminderInputs | undefined;
  let isInvalidated = true;
  // A force stop or app hibernation removes Android's alarms, but expo-notifications still lists them as scheduled.
  let hasScheduledSinceLaunch = false;

  function createPlan({ inventory, settings }: ReminderInputs): ReminderPlan {
    return planReminders(inventory, settings, new Date(), scheduler.pendingLimit);
  }

  async function updateSchedule(): Promise<void> {
    const { inventory, products, settings } = store.getState();
    appliedInputs = { inventory, products, settings };
    const isGranted = settings.notificationPermission === 'granted';
    const plan = createPlan(isGranted ? appliedInputs : { ...appliedInputs, inventory: [] });
    await applyReminderPlan(scheduler, store, plan, !hasScheduledSinceLaunch);
    hasScheduledSinceLaunch = true;
  }

  async function runPass(): Promise<boolean> {
    let hasFailed = false;
    function recordFailure(): void {
      hasFailed = true;
      isInvalidated = true;
    }

    const state = store.getState();
    const isOutdated = isInvalidated || !appliedInputs || !areReminderInputsEqual(appliedInputs, state, getLanguage());
    isInvalidated = false;
    const { lowGroups } = evaluateLowStock(groupInventory(state.inventory), state.settings.lowStockAlerts);
    if (isOutdated || lowGroups.length > 0) {
      await scheduler.configureChannel(i18n.t('reminders.channelName')).catch(recordFailure);
      const isPermissionNeeded = (): boolean => lowGroups.length > 0 || createPlan(state).notifications.length > 0;
      await syncPermission(scheduler, store, isPermissionNeeded).catch(recordFailure);
    }
    await sendLowStockAlert(scheduler, store).catch(recordFailure);
    if (isOutdated || store.getState().settings !== state.settings) await updateSchedule().catch(recordFailure);
    return !hasFailed;
  }

  return {
    invalidateSchedule: () => {
      isInvalidated = true;
    },
    runPass,
  };
}
