import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { RecycledList } from '../../components/RecycledList';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { scanDeleted } from '../../store/scans/scansSlice';
import { undoScanDeletion } from '../../store/scans/scanThunks';
import { SPACING } from '../../theme/metrics';
import type { ScanEntry } from '../../types/scanEntry';
import type { ScanFilter } from './createScanFilter';
import { ScanRow, type ListMode } from './ScanRow';
import { useFilteredScans } from './useFilteredScans';

interface Props {
  filter: ScanFilter | undefined;
  mode: ListMode;
  selectedBarcodes: string[];
  onPressProduct: (barcode: string) => void;
  onClearFilter: () => void;
}

const MAX_SELECTED_COUNT = 3;
/** A fast fling outruns the default distance. A search keeps that default, as each keystroke renders every row. */
const UNFILTERED_LIST_PROPS = { drawDistance: 500 };

export function ScanList({ filter, mode, selectedBarcodes, onPressProduct, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const bottomInset = useBottomInset();
  const { entries, scanCount, hasMore, loadMore } = useFilteredScans(filter);
  const isLoading = useAppSelector((state) => state.storage.loadPhase !== 'complete') || hasMore;

  const listRef = useRef<FlashListRef<ScanEntry>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const deleteEntry = useCallback(
    (entry: ScanEntry, name: string) => {
      dispatch(scanDeleted(entry.id));
      showSnackbar({
        message: t('history.deletion.confirmation', { name }),
        action: { label: t('common.undo'), onPress: () => dispatch(undoScanDeletion(entry)) },
      });
    },
    [dispatch, showSnackbar, t],
  );

  const noMatchState = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}
      action={{ label: t('history.noMatch.action'), onPress: onClearFilter }}
    />
  );
  return (
    <RecycledList
      ref={listRef}
      data={entries}
      {...(!filter && UNFILTERED_LIST_PROPS)}
      recordCount={scanCount}
      renderItem={({ item: entry }) => {
        const isSelected = selectedBarcodes.includes(entry.barcode);
        return (
          <ScanRow
            entry={entry}
            mode={mode}
            isSelected={isSelected}
            isDisabled={!isSelected && selectedBarcodes.length >= MAX_SELECTED_COUNT}
            onPress={onPressProduct}
            onDelete={deleteEntry}
          />
        );
      }}
      ListEmptyComponent={isLoading || !filter ? null : noMatchState}
      ListFooterComponent={isLoading ? <LoadingIndicator /> : null}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      contentContainerStyle={{ paddingBottom: mode === 'compare' ? 0 : bottomInset + SPACING.rowGap }}
    />
  );
}
