import type { ProductType, UserLabel } from '../../types/product';
import { parseBarcode } from '../../utils/barcode';
import { omitUndefined } from '../../utils/omitUndefined';
import { rescoreScans } from '../scans/scanThunks';
import type { AppThunk } from '../storeTypes';
import { fetchedDataRejected, productEdited, selectProduct, type UserFields } from './productsSlice';

/** Reads the stored product with `barcode` ahead of the background load. */
export function loadProduct(barcode: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.loadProduct(barcode);
}

/** Like `parseBarcode`, but 8 digits that the camera has read as EAN-8 keep that key although they are valid UPC-E. */
export function parseTypedBarcode(input: string): AppThunk<string | undefined> {
  return (_dispatch, getState) =>
    selectProduct(getState(), parseBarcode(input, 'ean8'))?.barcode ?? parseBarcode(input);
}

function saveUserFields(barcode: string, fields: UserFields): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(loadProduct(barcode));
    dispatch(productEdited({ barcode, ...fields, editedAt: new Date().toISOString() }));
  };
}

/** Overrides the name and the type. A blank `name` or an absent `type` removes that override. */
export function editProduct(edit: { barcode: string; name: string; type?: ProductType }): AppThunk<Promise<void>> {
  return saveUserFields(edit.barcode, { userName: edit.name.trim() || undefined, userType: edit.type });
}

/** Overrides the name and leaves the type as it is. */
export function renameProduct(barcode: string, userName: string): AppThunk<Promise<void>> {
  return saveUserFields(barcode, { userName });
}

function removeBlankValues(label: UserLabel): UserLabel | undefined {
  const ingredientsText = label.ingredientsText?.trim() || undefined;
  const nutriments = omitUndefined(label.nutriments);
  if (!ingredientsText && Object.keys(nutriments).length === 0) return undefined;
  return omitUndefined({ ...label, ingredientsText, nutriments });
}

/** Stores the label that the user typed. An `undefined` or blank `label` removes it. */
export function saveUserLabel(edit: { barcode: string; label: UserLabel | undefined }): AppThunk<Promise<void>> {
  return saveUserFields(edit.barcode, { userLabel: edit.label && removeBlankValues(edit.label) });
}

/** "Not my product": drops the fetched data, keeps the user's fields and prevents further lookups of `barcode`. */
export function rejectFetchedData(barcode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(loadProduct(barcode));
    dispatch(fetchedDataRejected({ barcode, editedAt: new Date().toISOString() }));
    await dispatch(rescoreScans(barcode, 'all'));
  };
}
