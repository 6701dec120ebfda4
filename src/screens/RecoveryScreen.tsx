import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/ScrollScreen';
import { APP_NAME } from '../config/identity';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollScreen title={APP_NAME}>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.recovery.action'), onPress: resetErrorBoundary }}
      />
    </ScrollScreen>
  );
}
