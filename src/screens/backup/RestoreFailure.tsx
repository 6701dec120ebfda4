import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BACKUP_MEGABYTES, type BackupRejection } from '../../store/backup/backupFormat';

interface Props {
  cause: BackupRejection | 'writeFailed';
  actionLabel: string;
  onAction: () => void;
}

export function RestoreFailure({ cause, actionLabel, onAction }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.restore.failures.${cause}.title`);
  useAnnouncement(title);
  return (
    <>
      <Banner
        role="alert"
        tone="danger"
        icon="alert-circle-outline"
        title={title}
        message={t(`backup.restore.failures.${cause}.message`, { limit: MAX_BACKUP_MEGABYTES })}
      />
      <AppText color="secondary">{t('backup.restore.unchanged')}</AppText>
      <Button label={actionLabel} onPress={onAction} />
    </>
  );
}
