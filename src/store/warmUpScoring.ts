import { getLanguage } from '../i18n';
import { checkAlerts } from '../scoring/allergens/checkAlerts';
import { detectAllergens } from '../scoring/allergens/detectAllergens';
import { computeScore } from '../scoring/computeScore';
import { listAdditives } from '../scoring/listAdditives';
import type { Product } from '../types/product';
import { createPendingProduct } from '../utils/productFields';
import type { AppThunk } from './storeTypes';

const STEP_INTERVAL_MS = 50;

/**
 * Builds the matcher's lazy indexes, about one per task, so that the first scan does not wait for them. Returns a
 * function that cancels the remaining steps.
 */
export function warmUpScoring(): AppThunk<() => void> {
  return (_dispatch, getState) => {
    const product: Product = {
      ...createPendingProduct('00000000'),
      ingredientsText: 'Sugar, milk, colour (E102), sodium nitrite, caffeine. May contain nuts.',
      nutriments: { sugars: 50 },
    };
    const steps = [
      () => listAdditives(product),
      () => computeScore(product, getState().settings.profile),
      () => detectAllergens(product),
      () => checkAlerts(product, getState().settings, getLanguage()),
    ];
    function runNextStep(): void {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(runNextStep, STEP_INTERVAL_MS);
    }
    let timer = setTimeout(runNextStep, STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  };
}
