import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { RecycledList } from '../../components/RecycledList';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/metrics';
import type { CalendarDate } from '../../types/fields';
import { CheckSummary } from './CheckSummary';
import { InventoryRow } from './InventoryRow';
import { useInventoryList, type InventoryFilter, type InventoryListEntry } from './useInventoryList';
import { useQuantityStep, type QuantityStepHandler } from './useQuantityStep';

interface Props {
  filter: InventoryFilter;
  query: string;
  today: CalendarDate;
  onOpenItem: (itemId: string) => void;
  onResetFilters: () => void;
}

function getEntryType(entry: InventoryListEntry): string {
  return entry === 'uncheckedHeading' ? entry : 'group';
}

export const InventoryList = memo(function InventoryList({
  filter,
  query,
  today,
  onOpenItem,
  onResetFilters,
}: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<InventoryListEntry>>(null);
  const { entries, checkResult, isLoading, freezeOrder } = useInventoryList(filter, query, today);
  const stepQuantity = useQuantityStep();
  const householdAllergens = useAppSelector((state) => state.settings.allergens);
  const filterAllergen = filter.kind === 'allergen' ? filter.allergen : undefined;
  const allergens = useMemo(
    () => (filterAllergen ? [...new Set([filterAllergen, ...householdAllergens])] : householdAllergens),
    [filterAllergen, householdAllergens],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  const handleStep = useCallback<QuantityStepHandler>(
    (groupKey, delta) => {
      // A step can change the row's position, and the next tap would then change another product.
      freezeOrder();
      stepQuantity(groupKey, delta);
    },
    [freezeOrder, stepQuantity],
  );

  const renderEntry = useCallback<ListRenderItem<InventoryListEntry>>(
    ({ item: entry }) =>
      entry === 'uncheckedHeading' ? (
        <AppText variant="heading" color="secondary" headingLevel={2} style={styles.heading}>
          {t('inventory.check.uncheckedHeading')}
        </AppText>
      ) : (
        <InventoryRow
          groupKey={entry.key}
          today={today}
          allergens={allergens}
          onOpen={onOpenItem}
          onStep={handleStep}
        />
      ),
    [allergens, handleStep, onOpenItem, t, today],
  );

  if (isLoading) return <LoadingIndicator />;
  return (
    <RecycledList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      getItemType={getEntryType}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: bottomInset + SPACING.rowGap }}
      ListHeaderComponent={checkResult && <CheckSummary allergen={filterAllergen} result={checkResult} />}
      ListEmptyComponent={
        checkResult && query === '' ? undefined : (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('inventory.noMatch.title')}
            message={t('inventory.noMatch.message')}
            action={{ label: t('inventory.noMatch.action'), onPress: onResetFilters }}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.rowGap },
});
