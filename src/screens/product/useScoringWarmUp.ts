import { useEffect } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import { createPendingProduct } from '../../utils/productFields';

const WARM_UP_PRODUCT: Product = {
  ...createPendingProduct('00000000'),
  ingredientsText: 'Sugar, milk, colour (E102), sodium nitrite, caffeine. May contain nuts.',
  nutriments: { sugars: 50 },
};

/** Builds the matcher's lazy indexes while a request is in flight, so that the first response does not wait for them. */
export function useScoringWarmUp(isLoading: boolean): void {
  const settings = useAppSelector((state) => state.settings);
  useEffect(() => {
    if (!isLoading) return;
    computeScore(WARM_UP_PRODUCT, settings.profile);
    checkAlerts(WARM_UP_PRODUCT, settings);
  }, [isLoading, settings]);
}
