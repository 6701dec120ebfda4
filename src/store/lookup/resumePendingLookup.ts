import { retryLookup } from './retryLookup';
import { selectProduct } from '../products/productsSlice';
import { loadProduct } from '../products/productThunks';
import type { AppThunk } from '../storeTypes';

/** Moves `barcode` to the front of the lookup queue if it has no result yet. */
export function resumePendingLookup(barcode: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadProduct(barcode));
    if ((selectProduct(getState(), barcode)?.status ?? 'pending') === 'pending') await dispatch(retryLookup(barcode));
  };
}
