import type { NotificationScheduler } from '../types/notificationScheduler';

/** Browsers have no API that schedules a notification. */
export function createNotificationScheduler(): NotificationScheduler {
  return { isAvailable: false };
}
