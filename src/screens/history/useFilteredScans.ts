import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ScanEntry } from '../../types/scanEntry';
import type { ScanFilter } from './createScanFilter';

const INITIAL_RANGE_LENGTH = 100;
const RANGE_GROWTH_FACTOR = 4;
/** Enough rows to fill a screen, after which scrolling extends the range. */
const MIN_MATCH_COUNT = 20;

interface FilteredScans {
  entries: ScanEntry[];
  scanCount: number;
  /** True while older scans have not been examined. */
  hasMore: boolean;
  /** `undefined` while the range grows by itself, one step per frame. */
  loadMore: (() => void) | undefined;
}

/**
 * The matches of `filter` in a growing range of the newest scans. The first render after a change of `filter` examines
 * a constant number of scans, whatever the length of the history.
 */
export function useFilteredScans(filter: ScanFilter | undefined): FilteredScans {
  const isFocused = useIsFocused();
  // A hidden list keeps its previous data, so that scanning does not render it.
  const isUnchanged = (previous: unknown, next: unknown): boolean => !isFocused || previous === next;
  const scans = useAppSelector((state) => state.scans, isUnchanged);
  const products = useAppSelector((state) => filter && state.products, isUnchanged);

  const [range, setRange] = useState({ filter, length: INITIAL_RANGE_LENGTH });
  const rangeLength = range.filter === filter ? range.length : INITIAL_RANGE_LENGTH;
  const entries = useMemo(() => {
    const scansInRange = scans.slice(0, rangeLength);
    return filter
      ? scansInRange.filter(({ barcode }) => filter.matchesProduct(barcode, products?.[barcode]))
      : scansInRange;
  }, [filter, products, rangeLength, scans]);

  const hasMore =
    rangeLength < scans.length && (entries.length > 0 || !filter || !products || filter.canMatchAny(products));
  const loadMore = useCallback(() => {
    if (hasMore) setRange({ filter, length: rangeLength * RANGE_GROWTH_FACTOR });
  }, [filter, hasMore, rangeLength]);

  const needsMoreMatches = hasMore && entries.length < MIN_MATCH_COUNT;
  useEffect(() => {
    if (!needsMoreMatches) return undefined;
    const frame = requestAnimationFrame(loadMore);
    return () => cancelAnimationFrame(frame);
  }, [loadMore, needsMoreMatches]);

  return { entries, scanCount: scans.length, hasMore, loadMore: needsMoreMatches ? undefined : loadMore };
}
