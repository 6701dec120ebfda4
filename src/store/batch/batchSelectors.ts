import { createSelector } from '@reduxjs/toolkit';
import { getLanguage } from '../../i18n';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import type { BatchEntry } from '../../types/batchEntry';
import type { InterfaceLanguage } from '../../types/language';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { getItemName } from '../../utils/inventoryGroups';
import { selectGroup } from '../inventory/inventorySelectors';
import { selectProduct } from '../products/productsSlice';
import type { RootState } from '../rootReducer';

type BatchOutcome = 'added' | 'consumed' | 'notAtHome';

/** `unchecked`: the product has no score, or no data for the user's alerts. */
type BatchCheck = 'warning' | 'unchecked' | 'noWarning';

/** The entries that share a product, an outcome and a date. */
export interface BatchRow {
  key: string;
  barcode: string;
  entryIds: string[];
}

export function getBatchOutcome({ mode, change }: BatchEntry): BatchOutcome {
  if (mode === 'add') return 'added';
  return change ? 'consumed' : 'notAtHome';
}

export function checkBatchProduct(product: Product | undefined, settings: Settings): BatchCheck {
  const { level } = computeScore(product, settings.profile);
  const alerts = checkAlerts(product, settings, getLanguage());
  if (level === 'caution' || alerts?.matches.length) return 'warning';
  return level === 'unknown' || alerts?.status === 'noData' ? 'unchecked' : 'noWarning';
}

export function selectBatchEntry(state: RootState, entryId: string | undefined): BatchEntry | undefined {
  return state.batch.findLast(({ id }) => id === entryId);
}

/** The name under which the inventory lists the product, or `barcode` when it has none. */
export function selectPackName(state: RootState, barcode: string, language: InterfaceLanguage): string {
  return getItemName(selectGroup(state, barcode) ?? { barcode, name: '' }, selectProduct(state, barcode), language);
}

export const selectBatchCounts = createSelector([(state: RootState) => state.batch], (entries) => {
  const counts: Record<BatchOutcome, number> = { added: 0, consumed: 0, notAtHome: 0 };
  for (const entry of entries) counts[getBatchOutcome(entry)] += 1;
  return counts;
});

/** The distinct barcodes of the batch, by the result of their check. */
export const selectBarcodesByCheck = createSelector(
  [(state: RootState) => state.batch, (state: RootState) => state.products, (state: RootState) => state.settings],
  (entries, products, settings) => {
    const barcodesByCheck: Record<BatchCheck, string[]> = { warning: [], unchecked: [], noWarning: [] };
    for (const barcode of new Set(entries.map((entry) => entry.barcode))) {
      barcodesByCheck[checkBatchProduct(products[barcode], settings)].push(barcode);
    }
    return barcodesByCheck;
  },
);

/** The rows with a warning, then the others, each in scan order. Not memoised. */
export function buildBatchRows(state: RootState): BatchRow[] {
  const rowsByKey = new Map<string, BatchRow>();
  for (const entry of state.batch) {
    const { barcode } = entry;
    const key = [barcode, getBatchOutcome(entry), entry.mode === 'add' && entry.change?.expiryDate].join();
    rowsByKey.set(key, { key, barcode, entryIds: [...(rowsByKey.get(key)?.entryIds ?? []), entry.id] });
  }
  const warningBarcodes = new Set(selectBarcodesByCheck(state).warning);
  return [...rowsByKey.values()].sort(
    (first, second) => Number(warningBarcodes.has(second.barcode)) - Number(warningBarcodes.has(first.barcode)),
  );
}
