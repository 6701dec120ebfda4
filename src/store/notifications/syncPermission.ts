import type { SystemScheduler } from '../../types/notificationScheduler';
import { settingsChanged } from '../settings/settingsSlice';
import type { StoreAccess } from '../storeTypes';

/** Copies the system's permission to the settings. If `isNeeded` returns true, asks a user who has never answered. */
export async function syncPermission(
  scheduler: SystemScheduler,
  store: StoreAccess,
  isNeeded: () => boolean,
): Promise<void> {
  const { status, canRequest } = await scheduler.getPermission();
  // Android reports the same state before the first request and after one refusal; only the stored value differs.
  const isUnanswered =
    status === 'denied' && canRequest && store.getState().settings.notificationPermission === 'unknown';
  let notificationPermission = isUnanswered ? 'unknown' : status;
  if (notificationPermission === 'unknown' && isNeeded()) {
    await scheduler.requestPermission();
    notificationPermission = (await scheduler.getPermission()).status;
  }
  if (notificationPermission !== store.getState().settings.notificationPermission) {
    store.dispatch(settingsChanged({ notificationPermission }));
  }
}
