import uuid from 'react-native-uuid';
import { CACHE_MAX_AGE_MS, MAX_OPENING_DELAY_MS } from '../../config/lookupTiming';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import type { ScanEntry } from '../../types/scanEntry';
import { omitUndefined } from '../../utils/omitUndefined';
import { waitForTimeout } from '../persistence/timeSlicing';
import { selectProduct } from '../products/productsSlice';
import type { AppThunk } from '../storeTypes';
import { historyCleared, scanDeletionUndone, scanSaved, scansRescored } from './scansSlice';

function attachScore(entry: Omit<ScanEntry, 'level'>, product: Product | undefined): ScanEntry {
  const { score, level } = computeScore(product, entry.profileAtScan);
  return omitUndefined({ ...entry, score: score ?? undefined, level });
}

function isCacheFresh(product: Product | undefined, now: Date): boolean {
  if (product?.status !== 'found' || !product.fetchedAt) return false;
  // The age is negative when the record was fetched under a clock that was set ahead.
  return Math.abs(now.getTime() - Date.parse(product.fetchedAt)) <= CACHE_MAX_AGE_MS;
}

/**
 * Adds a history entry for the product key `barcode`, and queues a lookup unless the cached product is fresh.
 * Never waits for the network. `isOnScreen` puts the lookup ahead of all others.
 */
export function saveScan(barcode: string, { isOnScreen }: { isOnScreen: boolean }): AppThunk<Promise<ScanEntry>> {
  return async (dispatch, getState, { persistence, lookupQueue }) => {
    await persistence.loadProduct(barcode);
    const now = new Date();
    const product = selectProduct(getState(), barcode);
    const profileAtScan = getState().settings.profile;
    const entry = attachScore({ id: uuid.v4(), barcode, scannedAt: now.toISOString(), profileAtScan }, product);
    dispatch(scanSaved(entry));
    if (!isCacheFresh(product, now)) lookupQueue.requestLookup(barcode, { isOnScreen });
    return entry;
  };
}

/**
 * Like `saveScan`, for a product that is about to open. The request follows the write of the scan, and a render in
 * between would delay it. Resolves when the request, if any, has left, and after `MAX_OPENING_DELAY_MS` at the latest.
 */
export function saveOnScreenScan(barcode: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) => {
    async function saveAndRequest(): Promise<void> {
      await dispatch(saveScan(barcode, { isOnScreen: true }));
      if (selectProduct(getState(), barcode)?.status !== 'pending') return;
      await persistence.flushWrites();
      // The HTTP client sends from a chain of promises, which ends before the next task.
      await waitForTimeout(0);
    }
    return Promise.race([saveAndRequest(), waitForTimeout(MAX_OPENING_DELAY_MS)]);
  };
}

/** Puts a deleted `entry` back, unless its product has been removed since. */
export function undoScanDeletion(entry: ScanEntry): AppThunk {
  return (dispatch, getState) => {
    if (selectProduct(getState(), entry.barcode)) dispatch(scanDeletionUndone(entry));
  };
}

/** Recomputes the stored score of all entries of `barcode`, or of the newest one, each under its `profileAtScan`. */
export function rescoreScans(barcode: string, scope: 'all' | 'newest'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    await persistence.waitUntilLoaded();
    const product = selectProduct(getState(), barcode);
    const changedEntries = getState()
      .scans.filter((entry) => entry.barcode === barcode)
      .slice(0, scope === 'newest' ? 1 : undefined)
      .flatMap((entry) => {
        const rescoredEntry = attachScore(entry, product);
        return rescoredEntry.score === entry.score ? [] : [rescoredEntry];
      });
    if (changedEntries.length > 0) dispatch(scansRescored(changedEntries));
  };
}

/** Removes every scan, the cached images, and each product that is unedited and in neither the inventory nor the batch. */
export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, services }) => {
    await persistence.waitUntilLoaded();
    const { inventory, batch } = getState();
    dispatch(historyCleared({ retainedBarcodes: [...inventory, ...batch].flatMap(({ barcode }) => barcode ?? []) }));
    await Promise.allSettled([persistence.flushWrites(), services.device.clearImageCache()]);
  };
}
