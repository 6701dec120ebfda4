import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getSchedulerAvailability } from '../../store/notifications/notificationThunks';
import { settingsChanged } from '../../store/settings/settingsSlice';

const SWITCHES = [
  { key: 'expiryReminders', icon: 'calendar-outline' },
  { key: 'warrantyReminders', icon: 'shield-checkmark-outline' },
  { key: 'lowStockAlerts', icon: 'trending-down-outline' },
] as const;

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const settings = useAppSelector((state) => state.settings);
  const [isAvailable] = useState(() => dispatch(getSchedulerAvailability()));

  function openSystemSettings(): void {
    openSettings().catch(() => showSnackbar({ message: t('reminders.denied.settingsFailure') }));
  }

  return (
    <SettingsSection title={t('reminders.title')}>
      {!isAvailable && <Banner tone="neutral" icon="information-circle-outline" message={t('reminders.unavailable')} />}
      {isAvailable && settings.notificationPermission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('reminders.denied.title')}
          message={t('reminders.denied.message')}
        >
          <WrapRow>
            <Button isCompact variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />
          </WrapRow>
        </Banner>
      )}
      {SWITCHES.map(({ key, icon }) => (
        <SettingsRow
          key={key}
          role="switch"
          icon={icon}
          label={t(`reminders.switches.${key}.label`)}
          description={t(`reminders.switches.${key}.description`)}
          isChecked={settings[key]}
          onPress={() => dispatch(settingsChanged({ [key]: !settings[key] }))}
        />
      ))}
    </SettingsSection>
  );
}
