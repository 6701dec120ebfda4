import type { Unsubscribe } from '../../src/types/appServices';
import type { LocalNotification, ScheduledNotification, SystemScheduler } from '../../src/types/notificationScheduler';
import type { NotificationPermission } from '../../src/types/settings';

interface SchedulerState {
  permission: NotificationPermission;
  /** Soonest first. */
  scheduled: ScheduledNotification[];
  /** In order of delivery. */
  delivered: LocalNotification[];
}

export interface MemoryScheduler extends SystemScheduler {
  getState(): SchedulerState;
  subscribeToState(listener: () => void): Unsubscribe;
  /** Changes the permission, as the system settings do. */
  setPermission(permission: NotificationPermission): void;
  /** Delivers the scheduled notifications whose `triggerTime` has passed. */
  deliverDueNotifications(): void;
  tapNotification(notification: LocalNotification): void;
}

/** Like iOS, the scheduler silently keeps only the soonest notifications. */
const PENDING_LIMIT = 64;

export function createMemoryScheduler(): MemoryScheduler {
  let state: SchedulerState = { permission: 'unknown', scheduled: [], delivered: [] };
  let unhandledTap: LocalNotification | undefined;
  const stateListeners = new Set<() => void>();
  const tapListeners = new Set<(itemId: string | undefined) => void>();

  function updateState(changes: Partial<SchedulerState>): void {
    state = { ...state, ...changes };
    stateListeners.forEach((listener) => listener());
  }

  function deliverNotification(notification: LocalNotification): void {
    if (state.permission === 'granted') updateState({ delivered: [...state.delivered, notification] });
  }

  function removeScheduled(id: string): void {
    updateState({ scheduled: state.scheduled.filter((notification) => notification.id !== id) });
  }

  function tapNotification(notification: LocalNotification): void {
    unhandledTap = tapListeners.size === 0 ? notification : undefined;
    tapListeners.forEach((listener) => listener(notification.itemId));
  }

  return {
    isAvailable: true,
    pendingLimit: PENDING_LIMIT,
    configureChannel: async () => undefined,
    getPermission: async () => ({ status: state.permission, canRequest: state.permission === 'unknown' }),
    requestPermission: async () => {
      if (state.permission === 'unknown') updateState({ permission: 'granted' });
    },
    listScheduled: async () => state.scheduled,
    scheduleNotification: async (notification) => {
      removeScheduled(notification.id);
      const scheduled = [...state.scheduled, notification].sort((left, right) => left.triggerTime - right.triggerTime);
      updateState({ scheduled: scheduled.slice(0, PENDING_LIMIT) });
    },
    cancelNotification: async (id) => removeScheduled(id),
    presentNotification: async (notification) => deliverNotification(notification),
    clearNotifications: async () => updateState({ scheduled: [], delivered: [] }),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (unhandledTap) tapNotification(unhandledTap);
      return () => tapListeners.delete(listener);
    },
    getState: () => state,
    subscribeToState: (listener) => {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    setPermission: (permission) => updateState({ permission }),
    deliverDueNotifications: () => {
      for (const notification of state.scheduled.filter(({ triggerTime }) => triggerTime <= Date.now())) {
        removeScheduled(notification.id);
        deliverNotification(notification);
      }
    },
    tapNotification,
  };
}
