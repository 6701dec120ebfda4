import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { SettingsRow } from '../../src/components/SettingsRow';
import { useAppDispatch } from '../../src/hooks/useAppStore';
import { reconcileNotifications } from '../../src/store/notifications/notificationThunks';
import type { LocalNotification } from '../../src/types/notificationScheduler';
import type { MemoryScheduler } from './createMemoryScheduler';
import { NotificationList } from './NotificationList';

interface Props {
  scheduler: MemoryScheduler;
  onClose: () => void;
}

export function SchedulerContents({ scheduler, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { permission, scheduled, delivered } = useSyncExternalStore(scheduler.subscribeToState, scheduler.getState);
  useEffect(() => scheduler.deliverDueNotifications(), [scheduler]);

  function togglePermission(): void {
    scheduler.setPermission(permission === 'denied' ? 'granted' : 'denied');
    // On a phone, the return from the system settings starts this pass.
    void dispatch(reconcileNotifications());
  }

  function tapNotification(notification: LocalNotification): void {
    onClose();
    scheduler.tapNotification(notification);
  }

  return (
    <>
      <SettingsRow
        role="switch"
        icon="notifications-off-outline"
        label="Deny notifications"
        description={`System permission: ${permission}`}
        isChecked={permission === 'denied'}
        onPress={togglePermission}
      />
      <NotificationList title="Scheduled notifications" notifications={scheduled} onTap={tapNotification} />
      <NotificationList title="Delivered notifications" notifications={delivered} onTap={tapNotification} />
    </>
  );
}
