import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getBatchOutcome, selectBatchEntry, type BatchRow } from '../../store/batch/batchSelectors';
import { setBatchExpiry, undoBatchEntry } from '../../store/batch/batchThunks';
import type { CalendarDate } from '../../types/fields';
import { BatchProductCard } from './BatchProductCard';
import { ExpiryChoices } from './ExpiryChoices';
import { SuggestedNameChip } from './SuggestedNameChip';
import { useBatchProduct } from './useBatchProduct';

interface Props {
  row: BatchRow;
  today: CalendarDate;
  onOpenProduct: (barcode: string) => void;
  onNameProduct: (barcode: string) => void;
}

export function BatchSummaryRow({
  row: { key, barcode, entryIds },
  today,
  onOpenProduct,
  onNameProduct,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const batchProduct = useBatchProduct(barcode);
  const lastEntry = useAppSelector((state) => selectBatchEntry(state, entryIds.at(-1)));
  if (!lastEntry) return null;

  const { name } = batchProduct;
  const outcome = getBatchOutcome(lastEntry);
  const isNotAtHome = outcome === 'notAtHome';
  const outcomeText = isNotAtHome
    ? t('scan.batch.outcome.notAtHome')
    : t(`scan.batch.count.${outcome}`, { count: entryIds.length });

  function undoEntry(entryId: string): void {
    dispatch(undoBatchEntry(entryId));
    showSnackbar({ message: t('scan.batch.undone', { name }) });
  }

  return (
    <BatchProductCard
      batchProduct={batchProduct}
      outcomeText={outcomeText}
      hasChange={!isNotAtHome}
      onOpenProduct={onOpenProduct}
      onUndo={() => undoEntry(lastEntry.id)}
    >
      {name === barcode && (
        <WrapRow>
          <SuggestedNameChip barcode={barcode} />
          <Chip icon="pencil" label={t('scan.summary.nameProduct')} onPress={() => onNameProduct(barcode)} />
        </WrapRow>
      )}
      {outcome === 'added' && (
        <ExpiryChoices
          key={key}
          today={today}
          value={lastEntry.change?.expiryDate}
          onChange={(expiryDate) => dispatch(setBatchExpiry(entryIds, expiryDate))}
        />
      )}
    </BatchProductCard>
  );
}
