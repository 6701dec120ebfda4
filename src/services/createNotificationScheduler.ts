import type { NotificationScheduler } from '../types/notificationScheduler';

export function createNotificationScheduler(): NotificationScheduler {
  return { isAvailable: false };
}
