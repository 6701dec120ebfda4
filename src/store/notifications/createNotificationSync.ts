import type { AppServices } from '../../types/appServices';
import type { Persistence } from '../persistence/createPersistence';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';

export type NotificationSync = BackgroundWorker;

export function createNotificationSync(
  _services: AppServices,
  _store: StoreAccess,
  _persistence: Persistence,
): NotificationSync {
  return { start: () => undefined, stop: () => undefined };
}
