import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { describeQuantity } from '../../i18n/inventoryText';
import {
  dismissEntry,
  restockEntry,
  revertDismissal,
  revertRestock,
  setEntryCount,
} from '../../store/shopping/shoppingThunks';
import type { CalendarDate } from '../../types/fields';
import { getGroupProduct, hasExpiredStock } from '../../utils/inventoryFilters';
import { getItemName, groupInventory } from '../../utils/inventoryGroups';
import { buildShoppingList, getShortfall, type ShoppingEntry } from '../../utils/shoppingList';
import { shareText } from './shareText';

interface ShoppingList {
  entries: ShoppingEntry[];
  tickEntry: (entry: ShoppingEntry) => void;
  changeCount: (entry: ShoppingEntry, count: number) => void;
  removeLine: (entry: ShoppingEntry) => void;
  shareList: () => Promise<void>;
}

function getRestockOutcome(
  { group, count }: ShoppingEntry,
  today: CalendarDate,
): 'done' | 'stillLow' | 'besideExpired' {
  if (group && count < getShortfall(group, today)) return 'stillLow';
  return group && hasExpiredStock(group, today) ? 'besideExpired' : 'done';
}

export function useShoppingList(): ShoppingList {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const groups = useAppSelector((state) => groupInventory(state.inventory));
  const lines = useAppSelector((state) => state.shoppingLines);
  const products = useAppSelector((state) => state.products);

  const entries = useMemo(
    () =>
      buildShoppingList(groups, lines, today, (group) =>
        getItemName(group, getGroupProduct(group, products), language),
      ),
    [groups, language, lines, products, today],
  );

  function tickEntry(entry: ShoppingEntry): void {
    const change = dispatch(restockEntry(entry));
    showSnackbar({
      message: t(`shopping.restocked.${getRestockOutcome(entry, today)}`, {
        name: entry.name,
        quantity: describeQuantity(entry.count, entry.unit, t),
      }),
      action: { label: t('common.undo'), onPress: () => dispatch(revertRestock(entry, change)) },
    });
  }

  function removeLine(entry: ShoppingEntry): void {
    dispatch(dismissEntry(entry));
    showSnackbar({
      message: t(entry.group ? 'shopping.dismissed' : 'shopping.removed', { name: entry.name }),
      action: { label: t('common.undo'), onPress: () => dispatch(revertDismissal(entry)) },
    });
  }

  async function shareList(): Promise<void> {
    const textLines = entries.map(({ name, count, unit }) =>
      t('shopping.sharedLine', { name, quantity: describeQuantity(count, unit, t) }),
    );
    const outcome = await shareText([t('shopping.title'), ...textLines].join('\n'));
    if (outcome !== 'presented') showSnackbar({ message: t(`shopping.shared.${outcome}`) });
  }

  return {
    entries,
    tickEntry,
    changeCount: (entry, count) => dispatch(setEntryCount(entry, count)),
    removeLine,
    shareList,
  };
}
