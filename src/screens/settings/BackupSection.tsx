import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { getFormatters } from '../../i18n/formatters';
import { exportFile, type ExportKind } from '../../store/backup/exportFile';
import { RestoreRow } from '../backup/RestoreRow';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { formatDate } = getFormatters(useLanguage());
  const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
  const [runningExport, setRunningExport] = useState<ExportKind>();

  async function runExport(kind: ExportKind): Promise<void> {
    setRunningExport(kind);
    const outcome = await dispatch(exportFile(kind));
    setRunningExport(undefined);
    if (outcome === 'failed') {
      const action = { label: t('common.retry'), onPress: () => void runExport(kind) };
      showSnackbar({ message: t('backup.exportFailed'), action });
    } else if (outcome === 'empty' && kind !== 'backup') {
      showSnackbar({ message: t(`backup.exports.${kind}.empty`) });
    }
  }

  function renderExportRow(kind: ExportKind, icon: IconName, description?: string): ReactElement {
    return (
      <SettingsRow
        icon={icon}
        label={t(`backup.exports.${kind}.label`)}
        description={
          runningExport === kind ? t('backup.preparing') : (description ?? t(`backup.exports.${kind}.description`))
        }
        // Android rejects a second share while one is open.
        onPress={() => runningExport ?? void runExport(kind)}
      />
    );
  }

  const lastBackupText = lastBackupAt && t('backup.lastBackup', { date: formatDate(lastBackupAt) });
  return (
    <SettingsSection title={t('backup.title')}>
      <AppText variant="caption" color="secondary">
        {t('backup.introduction')}
      </AppText>
      {renderExportRow('backup', 'save-outline', lastBackupText)}
      <RestoreRow />
      {renderExportRow('history', 'time-outline')}
      {renderExportRow('inventory', 'grid-outline')}
      {renderExportRow('warranties', 'calendar-outline')}
    </SettingsSection>
  );
}
