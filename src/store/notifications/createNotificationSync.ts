import type { AppServices } from '../../types/appServices';
import type { Persistence } from '../persistence/createPersistence';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';

export interface NotificationSync extends BackgroundWorker {
  /** Removes every scheduled and every delivered notification. */
  clearNotifications(): Promise<void>;
}

export function createNotificationSync(
  { notificationScheduler: scheduler }: AppServices,
  _store: StoreAccess,
  _persistence: Persistence,
): NotificationSync {
  return {
    start: () => undefined,
    stop: () => undefined,
    clearNotifications: async () => {
      if (scheduler.isAvailable) await scheduler.clearNotifications();
    },
  };
}
