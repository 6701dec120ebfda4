import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getBatchOutcome, selectBatchEntry } from '../../store/batch/batchSelectors';
import { undoBatchEntry } from '../../store/batch/batchThunks';
import { selectQuantityAtHome } from '../../store/inventory/inventorySelectors';
import type { BatchEntry } from '../../types/batchEntry';
import { BatchProductCard } from './BatchProductCard';
import { SuggestedNameChip } from './SuggestedNameChip';
import { useBatchProduct } from './useBatchProduct';

interface Props {
  entry: BatchEntry;
  /** False while another screen covers the card, where an announcement would seem to describe that screen. */
  shouldAnnounce: boolean;
  onOpenProduct: (barcode: string) => void;
}

export function LatestReadCard({ entry, shouldAnnounce, onOpenProduct }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const batchProduct = useBatchProduct(entry.barcode);
  const quantity = useAppSelector((state) => selectQuantityAtHome(state, entry.barcode));
  const isUndone = useAppSelector((state) => selectBatchEntry(state, entry.id) === undefined);

  const { barcode, name, description } = batchProduct;
  const outcome = getBatchOutcome(entry);
  const outcomeText = t(`scan.batch.outcome.${outcome}`, { quantity });
  const announcement = isUndone ? t('scan.batch.undone', { name }) : [name, description, outcomeText].join('. ');
  useAnnouncement(shouldAnnounce ? announcement : undefined);

  if (isUndone) {
    return (
      <Card style={styles.undoneCard}>
        <AppText variant="label">{announcement}</AppText>
      </Card>
    );
  }
  return (
    <BatchProductCard
      batchProduct={batchProduct}
      outcomeText={outcomeText}
      hasChange={outcome !== 'notAtHome'}
      onOpenProduct={onOpenProduct}
      onUndo={() => dispatch(undoBatchEntry(entry.id))}
    >
      {name === barcode && <SuggestedNameChip barcode={barcode} />}
    </BatchProductCard>
  );
}

const styles = StyleSheet.create({
  undoneCard: { alignSelf: 'center', maxWidth: '100%', paddingVertical: 12 },
});
