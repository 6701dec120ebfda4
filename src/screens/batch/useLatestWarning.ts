import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectBarcodesByCheck } from '../../store/batch/batchSelectors';
import type { RootState } from '../../store/rootReducer';
import { vibrateDevice } from '../../store/vibrateDevice';
import type { BatchEntry } from '../../types/batchEntry';

function selectWarningEntries(state: RootState): BatchEntry[] {
  const { warning: warningBarcodes } = selectBarcodesByCheck(state);
  return state.batch.filter(({ barcode }) => warningBarcodes.includes(barcode));
}

/**
 * Returns the entry whose warning appeared last, whether at its read or when its lookup resolved, and vibrates for
 * it. Entries from an earlier launch do not vibrate.
 */
export function useLatestWarning(): BatchEntry | undefined {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectWarningEntries, shallowEqual);
  const [mountedAt] = useState(() => new Date().toISOString());
  const [previousEntries, setPreviousEntries] = useState(entries);
  const [latestEntry, setLatestEntry] = useState<BatchEntry>();

  if (entries !== previousEntries) {
    const previousIds = new Set(previousEntries.map(({ id }) => id));
    setPreviousEntries(entries);
    setLatestEntry(entries.findLast(({ id }) => !previousIds.has(id)) ?? latestEntry);
  }

  useEffect(() => {
    if (latestEntry && latestEntry.createdAt >= mountedAt) dispatch(vibrateDevice('alert'));
  }, [dispatch, latestEntry, mountedAt]);

  return entries.find(({ id }) => id === latestEntry?.id) ?? entries.at(-1);
}
