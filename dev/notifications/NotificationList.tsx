import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SettingsRow } from '../../src/components/SettingsRow';
import { SettingsSection } from '../../src/components/SettingsSection';
import { getFormatters } from '../../src/i18n/formatters';
import type { LocalNotification, ScheduledNotification } from '../../src/types/notificationScheduler';

interface Props {
  title: string;
  notifications: (LocalNotification | ScheduledNotification)[];
  onTap: (notification: LocalNotification) => void;
}

function describeNotification(notification: LocalNotification | ScheduledNotification): string {
  if (!('triggerTime' in notification)) return notification.body;
  const time = getFormatters('en').formatDateTime(new Date(notification.triggerTime).toISOString());
  return `${time} · ${notification.body}`;
}

export function NotificationList({ title, notifications, onTap }: Props): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SettingsSection title={`${title}: ${notifications.length}`}>
        {notifications.map((notification, index) => (
          <SettingsRow
            key={`${index}:${notification.id}`}
            label={notification.title}
            description={describeNotification(notification)}
            onPress={() => onTap(notification)}
          />
        ))}
      </SettingsSection>
    </View>
  );
}
