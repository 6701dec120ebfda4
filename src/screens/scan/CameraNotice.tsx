import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { WrapRow } from '../../components/WrapRow';

interface Props {
  reason: 'denied' | 'failed';
  /** Omit when the permission cannot be requested again. */
  onRetry?: () => void;
}

/** Explains why the camera is unavailable and how to restore it. */
export function CameraNotice({ reason, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const [areSettingsUnavailable, setAreSettingsUnavailable] = useState(false);
  const settingsHint = t(Platform.OS === 'web' ? 'scan.camera.browserSettingsHint' : 'scan.camera.systemSettingsHint');
  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon={reason === 'denied' ? 'videocam-off-outline' : 'alert-circle-outline'}
          tone="warning"
          size={44}
        />
        <AppText variant="title" headingLevel={2} style={styles.title}>
          {t(`scan.camera.${reason}.title`)}
        </AppText>
      </View>
      <AppText color="secondary">{t(`scan.camera.${reason}.message`)}</AppText>
      <WrapRow>
        {reason === 'denied' && (
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void openSettings().catch(() => setAreSettingsUnavailable(true))}
            style={styles.action}
          />
        )}
        {onRetry && (
          <Button variant="secondary" label={t('scan.camera.tryAgain')} onPress={onRetry} style={styles.action} />
        )}
      </WrapRow>
      {areSettingsUnavailable && (
        <Banner role="alert" tone="neutral" icon="information-circle-outline" message={settingsHint} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  action: { flexGrow: 1 },
});
