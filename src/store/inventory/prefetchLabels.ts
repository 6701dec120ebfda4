import { detectAllergens } from '../../scoring/allergens/detectAllergens';
import { computeScore } from '../../scoring/computeScore';
import { BACKGROUND_SLICE_MS, createYielder, waitForTimeout } from '../persistence/timeSlicing';
import { selectProduct } from '../products/productsSlice';
import type { AppThunk } from '../storeTypes';

/** Lets the list render first. */
const START_DELAY_MS = 1000;

/** Reads the label of every product at home in short tasks, so that the allergen and caution filters find it cached. */
export function prefetchLabels(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence }) => {
    await Promise.all([persistence.waitUntilLoaded(), waitForTimeout(START_DELAY_MS)]);
    const yieldIfDue = createYielder(BACKGROUND_SLICE_MS);
    for (const { barcode, quantity } of getState().inventory) {
      if (signal.aborted) return;
      const product = selectProduct(getState(), barcode);
      if (!product || quantity === 0) continue;
      detectAllergens(product);
      computeScore(product, getState().settings.profile);
      await yieldIfDue();
    }
  };
}
