import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen';
import { useLanguage } from '../../hooks/useLanguage';
import type { TabScreenProps } from '../../navigation/routes';
import { ComparisonBar } from './ComparisonBar';
import { createScanFilter, type FilterCriteria } from './createScanFilter';
import { ModeButtons } from './ModeButtons';
import { ScanFilterBar } from './ScanFilterBar';
import { ScanList } from './ScanList';
import type { ListMode } from './ScanRow';

type Props = Pick<TabScreenProps<'Home'>, 'navigation'>;

const EMPTY_CRITERIA: FilterCriteria = { query: '', type: undefined };

/** The History screen with at least one scan. Its filter, mode and selection reset when the history is emptied. */
export function HistoryContent({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [mode, setMode] = useState<ListMode>('browse');
  const [selectedBarcodes, setSelectedBarcodes] = useState<string[]>([]);
  const filter = useMemo(() => createScanFilter(criteria, language), [criteria, language]);

  function changeMode(nextMode: ListMode): void {
    Keyboard.dismiss();
    setMode(nextMode);
    setSelectedBarcodes([]);
  }

  const handleProductPress = useCallback(
    (barcode: string) => {
      Keyboard.dismiss();
      if (mode !== 'compare') return navigation.navigate('ProductDetail', { barcode });
      setSelectedBarcodes((barcodes) =>
        barcodes.includes(barcode) ? barcodes.filter((selected) => selected !== barcode) : [...barcodes, barcode],
      );
    },
    [mode, navigation],
  );

  function openComparison(): void {
    navigation.navigate('Comparison', { barcodes: selectedBarcodes });
    changeMode('browse');
  }

  return (
    <Screen title={t('common.tabs.history')} actions={<ModeButtons mode={mode} onChange={changeMode} />}>
      <ScanFilterBar criteria={criteria} onChange={setCriteria} />
      <ScanList
        filter={filter}
        mode={mode}
        selectedBarcodes={selectedBarcodes}
        onPressProduct={handleProductPress}
        onClearFilter={() => setCriteria(EMPTY_CRITERIA)}
      />
      {mode === 'compare' && <ComparisonBar selectedCount={selectedBarcodes.length} onCompare={openComparison} />}
    </Screen>
  );
}
