import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecycledList } from '../../components/RecycledList';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/routes';
import { buildBatchRows, type BatchRow } from '../../store/batch/batchSelectors';
import { batchFinished } from '../../store/batch/batchSlice';
import type { RootState } from '../../store/rootReducer';
import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/metrics';
import { EditProductSheet } from '../product/EditProductSheet';
import { BatchSummaryHeader } from './BatchSummaryHeader';
import { BatchSummaryRow } from './BatchSummaryRow';

/** Rows are grouped and ordered once, so that a new date or a late lookup never merges or moves the row in use. */
function useBatchRows(): BatchRow[] {
  const store = useStore<RootState>();
  const [initialRows] = useState(() => buildBatchRows(store.getState()));
  const entryIds = useAppSelector((state) => state.batch.map(({ id }) => id), shallowEqual);
  return useMemo(() => {
    const remainingIds = new Set(entryIds);
    return initialRows
      .map((row) => ({ ...row, entryIds: row.entryIds.filter((id) => remainingIds.has(id)) }))
      .filter((row) => row.entryIds.length > 0);
  }, [entryIds, initialRows]);
}

export function BatchSummaryScreen({ navigation }: RootScreenProps<'BatchSummary'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const today = useToday();
  const rows = useBatchRows();
  const [editedBarcode, setEditedBarcode] = useState<string>();

  function openProduct(barcode: string): void {
    navigation.popTo('Tabs', {
      screen: 'scan',
      params: { screen: 'ProductDetail', params: { barcode }, initial: false },
    });
  }

  function finishBatch(): void {
    navigation.popTo('Tabs', { screen: 'inventory' });
    dispatch(batchFinished());
  }

  return (
    <Screen title={t('scan.summary.title')} onBack={navigation.goBack}>
      {rows.length === 0 ? (
        <EmptyState
          icon="barcode-outline"
          title={t('scan.summary.empty.title')}
          message={t('scan.summary.empty.message')}
          action={{ label: t('scan.summary.empty.action'), onPress: navigation.goBack }}
        />
      ) : (
        <>
          <RecycledList
            data={rows}
            renderItem={({ item: row }) => (
              <View style={styles.row}>
                <BatchSummaryRow row={row} today={today} onOpenProduct={openProduct} onNameProduct={setEditedBarcode} />
              </View>
            )}
            ListHeaderComponent={BatchSummaryHeader}
            contentContainerStyle={styles.list}
          />
          <View style={[styles.footer, { marginBottom: bottomInset }]}>
            <Button label={t('scan.summary.finish')} onPress={finishBatch} />
          </View>
        </>
      )}
      {editedBarcode !== undefined && (
        <EditProductSheet barcode={editedBarcode} onClose={() => setEditedBarcode(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  list: { paddingHorizontal: SPACING.gutter },
  row: { paddingBottom: SPACING.rowGap },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: 12, borderTopWidth: 1, borderTopColor: palette.border },
}));
