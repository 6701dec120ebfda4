import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { prefetchLabels } from '../../store/inventory/prefetchLabels';

/** Pauses during a search, whose interruptible render would share its time with the prefetch. */
export function useLabelPrefetch(isSearching: boolean): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (isSearching) return undefined;
      const controller = new AbortController();
      void dispatch(prefetchLabels(controller.signal));
      return () => controller.abort();
    }, [dispatch, isSearching]),
  );
}
