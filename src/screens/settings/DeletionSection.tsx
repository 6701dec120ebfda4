import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteAllData } from '../../store/deleteAllData';
import { clearHistory } from '../../store/scans/scanThunks';
import type { AppThunk } from '../../store/storeTypes';

/** Resolves to false when the cleared history could not be stored. */
function clearStoredHistory(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(clearHistory());
    return !getState().storage.hasWriteFailed;
  };
}

const DELETIONS = [
  { scope: 'history', icon: 'time-outline', createThunk: clearStoredHistory },
  { scope: 'allData', icon: 'trash-outline', createThunk: deleteAllData },
] as const;

type Deletion = (typeof DELETIONS)[number];

export function DeletionSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [pendingDeletion, setPendingDeletion] = useState<Deletion>();

  async function runDeletion(deletion: Deletion): Promise<void> {
    setPendingDeletion(undefined);
    if (await dispatch(deletion.createThunk())) {
      showSnackbar({ message: t(`privacy.deletion.${deletion.scope}.done`) });
    } else {
      const action = { label: t('common.retry'), onPress: () => setPendingDeletion(deletion) };
      showSnackbar({ message: t('privacy.deletion.failure'), action });
    }
  }

  return (
    <SettingsSection title={t('privacy.deletion.title')}>
      {DELETIONS.map((deletion) => (
        <SettingsRow
          key={deletion.scope}
          icon={deletion.icon}
          isDestructive={deletion.scope === 'allData'}
          label={t(`privacy.deletion.${deletion.scope}.label`)}
          description={t(`privacy.deletion.${deletion.scope}.description`)}
          onPress={() => setPendingDeletion(deletion)}
        />
      ))}
      {pendingDeletion && (
        <ConfirmDialog
          title={t(`privacy.deletion.${pendingDeletion.scope}.question`)}
          message={t(`privacy.deletion.${pendingDeletion.scope}.message`)}
          confirmLabel={t(`privacy.deletion.${pendingDeletion.scope}.label`)}
          onConfirm={() => void runDeletion(pendingDeletion)}
          onCancel={() => setPendingDeletion(undefined)}
        />
      )}
    </SettingsSection>
  );
}
