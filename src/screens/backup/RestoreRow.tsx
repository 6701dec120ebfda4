import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { ProgressBar } from './ProgressBar';
import { RestoreFailure } from './RestoreFailure';
import { RestorePreview } from './RestorePreview';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { step, chooseFile, applyBackup, closeSheet } = useRestoreFlow();
  return (
    <>
      <SettingsRow
        icon="folder-open-outline"
        label={t('backup.restore.title')}
        description={t('backup.restore.description')}
        onPress={chooseFile}
      />
      {step && (
        <Sheet title={t('backup.restore.title')} onClose={closeSheet}>
          {'fraction' in step && <ProgressBar label={t(`backup.restore.${step.kind}`)} fraction={step.fraction} />}
          {step.kind === 'valid' && (
            <RestorePreview backup={step.backup} onRestore={(mode) => applyBackup(step.backup, mode)} />
          )}
          {step.kind === 'rejected' && (
            <RestoreFailure cause={step.cause} actionLabel={t('backup.restore.chooseAnother')} onAction={chooseFile} />
          )}
          {step.kind === 'writeFailed' && (
            <RestoreFailure
              cause="writeFailed"
              actionLabel={t('common.retry')}
              onAction={() => applyBackup(step.backup, step.mode)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
