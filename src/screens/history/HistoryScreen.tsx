import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { HistoryContent } from './HistoryContent';

export function HistoryScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const hasScans = useAppSelector((state) => state.scans.length > 0);
  const isLoaded = useAppSelector((state) => state.storage.loadPhase === 'complete');
  if (hasScans) return <HistoryContent navigation={navigation} />;
  return (
    <ScrollScreen title={t('common.tabs.history')}>
      {isLoaded ? (
        <EmptyState
          icon="barcode-outline"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{ label: t('history.empty.action'), onPress: () => navigation.navigate('Tabs', { screen: 'scan' }) }}
        />
      ) : (
        <LoadingIndicator />
      )}
    </ScrollScreen>
  );
}
