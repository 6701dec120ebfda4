import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import type { InventoryCheck, InventoryCheckResult } from '../../scoring/checkInventory';
import type { CalendarDate } from '../../types/fields';
import type { UserData } from '../../types/userData';
import { filterGroups, searchGroups, type StockFilter } from '../../utils/inventoryFilters';
import { groupInventory, type InventoryGroup } from '../../utils/inventoryGroups';
import { useInventoryCheck } from './useInventoryCheck';

export type InventoryFilter = { kind: 'all' } | { kind: 'stock'; stockFilter: StockFilter } | InventoryCheck;

export type InventoryListEntry = InventoryGroup | 'uncheckedHeading';

interface InventoryList {
  entries: readonly InventoryListEntry[];
  checkResult: InventoryCheckResult | undefined;
  /** True while the filter or the query depends on products that are still being read or checked. */
  isLoading: boolean;
  /** Keeps the rows and their order until the filter, the query or the focus changes. */
  freezeOrder: () => void;
}

const NO_PRODUCTS: UserData['products'] = {};

export function useInventoryList(filter: InventoryFilter, query: string, today: CalendarDate): InventoryList {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [frozenGroups, setFrozenGroups] = useState<readonly InventoryGroup[]>();
  const groups = useAppSelector((state) => frozenGroups ?? groupInventory(state.inventory));
  const check = filter.kind === 'allergen' || filter.kind === 'caution' ? filter : undefined;
  const needsProducts = check !== undefined || query !== '';
  const products = useAppSelector((state) => (needsProducts ? state.products : NO_PRODUCTS));
  const isReadingStorage = useAppSelector((state) => needsProducts && state.storage.loadPhase !== 'complete');
  const checkResult = useInventoryCheck(isReadingStorage ? undefined : check, groups, products);
  const isLoading = check ? !checkResult : isReadingStorage;

  const [previousInputs, setPreviousInputs] = useState({ filter, query, today });
  if (previousInputs.filter !== filter || previousInputs.query !== query || previousInputs.today !== today) {
    setPreviousInputs({ filter, query, today });
    setFrozenGroups(undefined);
  }
  useFocusEffect(useCallback(() => () => setFrozenGroups(undefined), []));

  const freezeOrder = useCallback(() => {
    const currentGroups = dispatch((_dispatch, getState) => groupInventory(getState().inventory));
    setFrozenGroups((previousGroups) => previousGroups ?? currentGroups);
  }, [dispatch]);

  const entries = useMemo((): readonly InventoryListEntry[] => {
    if (isLoading) return [];
    const filteredGroups = filter.kind === 'stock' ? filterGroups(groups, filter.stockFilter, today) : groups;
    const matches = searchGroups(checkResult?.flagged ?? filteredGroups, query, products, language);
    const unchecked = searchGroups(checkResult?.unchecked ?? [], query, products, language);
    return unchecked.length > 0 ? [...matches, 'uncheckedHeading', ...unchecked] : matches;
  }, [checkResult, filter, groups, isLoading, language, products, query, today]);

  return { entries, checkResult, isLoading, freezeOrder };
}
