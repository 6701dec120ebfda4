import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { getFormatters } from '../../i18n/formatters';
import type { Backup } from '../../store/backup/backupFormat';
import type { RestoreMode } from '../../store/backup/combineUserData';
import { countRecords, CountTable } from './CountTable';

interface Props {
  backup: Backup;
  onRestore: (mode: RestoreMode) => void;
}

export function RestorePreview({ backup, onRestore }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = getFormatters(useLanguage());
  const isLoaded = useAppSelector((state) => state.storage.loadPhase === 'complete');
  const deviceCounts = useAppSelector(countRecords, shallowEqual);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isLoaded) return <LoadingIndicator />;

  const isDeviceEmpty = Object.values(deviceCounts).every((count) => count === 0);
  const warnings = [
    ...(backup.invalidRecordCount > 0
      ? [t('backup.restore.invalidRecords', { count: backup.invalidRecordCount })]
      : []),
    ...(backup.areSettingsIntact ? [] : [t('backup.restore.invalidSettings')]),
  ];
  return (
    <>
      {backup.createdAt !== undefined && (
        <AppText color="secondary">{t('backup.restore.createdAt', { date: formatDateTime(backup.createdAt) })}</AppText>
      )}
      <CountTable backupCounts={countRecords(backup.data)} deviceCounts={deviceCounts} />
      {warnings.map((warning) => (
        <Banner key={warning} role="alert" tone="warning" icon="warning-outline" message={warning} />
      ))}
      <View style={styles.choice}>
        <Button label={t('backup.restore.merge')} onPress={() => onRestore('merge')} />
        <AppText variant="caption" color="secondary" style={styles.hint}>
          {t('backup.restore.mergeHint')}
        </AppText>
      </View>
      <View style={styles.choice}>
        <Button
          variant="destructive"
          label={t('backup.restore.replace')}
          onPress={() => (isDeviceEmpty ? onRestore('replace') : setIsConfirming(true))}
        />
        <AppText variant="caption" color="secondary" style={styles.hint}>
          {t('backup.restore.replaceHint')}
        </AppText>
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.restore.replaceTitle')}
          message={t('backup.restore.replaceMessage')}
          confirmLabel={t('backup.restore.replaceConfirm')}
          onConfirm={() => onRestore('replace')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  hint: { textAlign: 'center' },
});
