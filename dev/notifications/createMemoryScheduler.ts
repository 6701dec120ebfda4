import type { NotificationScheduler } from '../../src/types/notificationScheduler';

export function createMemoryScheduler(): NotificationScheduler {
  return { isAvailable: false };
}
