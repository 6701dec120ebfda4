import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getBatchOutcome, selectBatchEntry } from '../../store/batch/batchSelectors';
import { undoBatchEntry } from '../../store/batch/batchThunks';
import { selectQuantityAtHome } from '../../store/inventory/inventorySelectors';
import type { BatchEntry } from '../../types/batchEntry';
import { BatchPanel } from './BatchPanel';
import { BatchProductHeader } from './BatchProductHeader';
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

  const { barcode, name, description, hasWarning } = batchProduct;
  const outcome = getBatchOutcome(entry);
  const outcomeText = t(`scan.batch.outcome.${outcome}`, { quantity });
  const announcement = isUndone ? t('scan.batch.undone', { name }) : [name, description, outcomeText].join('. ');
  useAnnouncement(shouldAnnounce ? announcement : undefined);

  return (
    <BatchPanel accessibilityLabel={name} hasWarning={hasWarning && !isUndone}>
      {isUndone ? (
        <AppText variant="label" style={styles.undoneText}>
          {announcement}
        </AppText>
      ) : (
        <>
          <Touchable onPress={() => onOpenProduct(barcode)}>
            <BatchProductHeader
              batchProduct={batchProduct}
              outcomeText={outcomeText}
              isNotAtHome={outcome === 'notAtHome'}
            />
          </Touchable>
          {outcome !== 'notAtHome' && (
            <WrapRow style={styles.actions}>
              {name === barcode && <SuggestedNameChip barcode={barcode} />}
              <Chip
                icon="arrow-undo-outline"
                label={t('common.undo')}
                accessibilityLabel={t('scan.batch.undo', { name })}
                onPress={() => dispatch(undoBatchEntry(entry.id))}
              />
            </WrapRow>
          )}
        </>
      )}
    </BatchPanel>
  );
}

const styles = StyleSheet.create({
  undoneText: { textAlign: 'center' },
  actions: { justifyContent: 'flex-end', marginBottom: -4 },
});
