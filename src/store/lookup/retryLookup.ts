import { missingProductsDetected } from '../products/productsSlice';
import type { AppThunk } from '../storeTypes';

/** Looks up `barcode` again, ahead of all other lookups and without a new history entry. */
export function retryLookup(barcode: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, lookupQueue }) => {
    await persistence.loadProduct(barcode);
    dispatch(missingProductsDetected([barcode]));
    lookupQueue.requestLookup(barcode, { isOnScreen: true });
  };
}
