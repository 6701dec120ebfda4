import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { APP_NAME } from '../../config/identity';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { LoadFailure } from '../../store/persistence/storageSlice';
import { resolveReadFailure } from '../../store/persistence/storageThunks';

interface Props {
  failure: LoadFailure;
}

export function LoadFailureScreen({ failure }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollScreen title={APP_NAME}>
      {failure === 'newerFormat' ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          tone="warning"
          title={t('storage.newerFormat.title')}
          message={t('storage.newerFormat.message')}
        />
      ) : (
        <EmptyState
          icon="file-tray-full-outline"
          tone="warning"
          title={t('storage.readFailure.title')}
          message={t('storage.readFailure.message')}
          action={{ label: t('common.retry'), onPress: () => dispatch(resolveReadFailure('retry')) }}
        />
      )}
      {failure === 'value' && (
        <Button variant="text" label={t('storage.readFailure.skip')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('storage.readFailure.skipTitle')}
          message={t('storage.readFailure.skipMessage')}
          confirmLabel={t('storage.readFailure.skipConfirm')}
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(resolveReadFailure('skip'));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
