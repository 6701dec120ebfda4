import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppStore';
import { BACKGROUND_SLICE_MS, createYielder } from '../../store/persistence/timeSlicing';
import { findSuggestions } from '../../store/suggestions/findSuggestions';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';

/** Scores the candidates in short tasks. Returns none until that has finished for `product` and the current settings. */
export function useSuggestions(product: Product): Product[] {
  const userData = useAppSelector(({ products, scans, settings }) => ({ products, scans, settings }), shallowEqual);
  const [completed, setCompleted] = useState<{ product: Product; settings: Settings; suggestions: Product[] }>();

  useEffect(() => {
    let isCurrent = true;
    void findSuggestions(product, userData, createYielder(BACKGROUND_SLICE_MS)).then((suggestions) => {
      if (isCurrent) setCompleted({ product, settings: userData.settings, suggestions });
    });
    return () => {
      isCurrent = false;
    };
  }, [product, userData]);

  return completed?.product === product && completed.settings === userData.settings ? completed.suggestions : [];
}
