import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { Backup, ParsedBackup } from '../../store/backup/backupFormat';
import type { RestoreMode } from '../../store/backup/combineUserData';
import { openBackupFile, restoreBackup } from '../../store/backup/restoreThunks';

type RestoreStep =
  | ParsedBackup
  | { kind: 'reading' | 'writing'; fraction: number }
  | { kind: 'writeFailed'; backup: Backup; mode: RestoreMode };

interface RestoreFlow {
  /** `undefined` while the sheet is closed. */
  step: RestoreStep | undefined;
  chooseFile(): Promise<void>;
  applyBackup(backup: Backup, mode: RestoreMode): Promise<void>;
  /** Abandons a file that is being read. A restore that is being written continues and reports its result. */
  closeSheet(): void;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [step, setStep] = useState<RestoreStep>();
  const closeCountRef = useRef(0);

  /** Returns a setter that does nothing once the sheet has been closed. */
  function createStepSetter(): (nextStep: RestoreStep) => void {
    const closeCount = closeCountRef.current;
    return (nextStep) => {
      if (closeCount === closeCountRef.current) setStep(nextStep);
    };
  }

  return {
    step,
    chooseFile: async () => {
      const showStep = createStepSetter();
      const result = await dispatch(openBackupFile((fraction) => showStep({ kind: 'reading', fraction })));
      if (result) showStep(result);
    },
    applyBackup: async (backup, mode) => {
      const showStep = createStepSetter();
      const showProgress = (fraction: number): void => showStep({ kind: 'writing', fraction });
      showProgress(0);
      const isRestored = await dispatch(restoreBackup(backup, mode, showProgress));
      setStep(isRestored ? undefined : { kind: 'writeFailed', backup, mode });
      if (isRestored) showSnackbar({ message: t('backup.restore.succeeded') });
    },
    closeSheet: () => {
      closeCountRef.current += 1;
      setStep(undefined);
    },
  };
}
