import type { ReactNode } from 'react';
import type { NotificationScheduler } from '../../src/types/notificationScheduler';

export function SchedulerContents(_props: { scheduler: NotificationScheduler; onClose: () => void }): ReactNode {
  return null;
}
