import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Product } from '../../types/product';
import type { UserData } from '../../types/userData';
import { omitUndefined } from '../../utils/omitUndefined';
import { createPendingProduct } from '../../utils/productFields';
import { allDataDeleted } from '../dataEvents';
import { lookupResolved } from '../lookup/lookupsSlice';
import { historyCleared, scanSaved } from '../scans/scansSlice';
import { mergeFetchedProduct } from './mergeFetchedProduct';

type Products = UserData['products'];
export type UserFields = Pick<Product, 'userName' | 'userType' | 'userLabel'>;

interface ProductEdit {
  barcode: string;
  editedAt: string;
}

const initialState: Products = {};

/** Immer visits every record of a modified draft, so reducers read the plain object and return a frozen copy. */
function readProducts(draft: Products): Products {
  return original(draft) ?? draft;
}

function putProducts(draft: Products, changedProducts: Product[]): Products {
  if (changedProducts.length === 0) return draft;
  const products = { ...readProducts(draft) };
  for (const product of changedProducts) products[product.barcode] = product;
  return freeze(products);
}

function addMissingProducts(draft: Products, barcodes: string[]): Products {
  const products = readProducts(draft);
  return putProducts(draft, barcodes.filter((barcode) => !products[barcode]).map(createPendingProduct));
}

function hasUserEdits({ userName, userType, userLabel, isFetchedDataRejected }: Product): boolean {
  return Boolean(userName ?? userType ?? userLabel ?? isFetchedDataRejected);
}

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {
    missingProductsDetected: (draft, { payload: barcodes }: PayloadAction<string[]>) =>
      addMissingProducts(draft, barcodes),
    productEdited: (draft, { payload }: PayloadAction<ProductEdit & UserFields>) => {
      const product = readProducts(draft)[payload.barcode] ?? createPendingProduct(payload.barcode);
      return putProducts(draft, [omitUndefined({ ...product, ...payload })]);
    },
    fetchedDataRejected: (draft, { payload: { barcode, editedAt } }: PayloadAction<ProductEdit>) => {
      const { userName, userType, userLabel } = readProducts(draft)[barcode] ?? {};
      const userFields = omitUndefined({ userName, userType, userLabel, editedAt, isFetchedDataRejected: true });
      return putProducts(draft, [{ ...createPendingProduct(barcode), ...userFields, status: 'notFound' }]);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(scanSaved, (draft, { payload: { barcode } }) => addMissingProducts(draft, [barcode]))
      .addCase(lookupResolved, (draft, { payload: { barcode, fetchedProduct, resolvedAt } }) => {
        const product = readProducts(draft)[barcode];
        if (!product || product.isFetchedDataRejected) return draft;
        if (fetchedProduct) return putProducts(draft, [mergeFetchedProduct(product, fetchedProduct, resolvedAt)]);
        return product.status === 'pending' ? putProducts(draft, [{ ...product, status: 'notFound' }]) : draft;
      })
      .addCase(historyCleared, (draft, { payload }) => {
        const retainedBarcodes = new Set(payload.retainedBarcodes);
        return Object.fromEntries(
          Object.entries(readProducts(draft)).filter(
            ([barcode, product]) => retainedBarcodes.has(barcode) || hasUserEdits(product),
          ),
        );
      })
      .addCase(allDataDeleted, () => initialState);
  },
});

export const { missingProductsDetected, productEdited, fetchedDataRejected } = productsSlice.actions;

export function selectProduct(state: Pick<UserData, 'products'>, barcode: string | undefined): Product | undefined {
  return barcode === undefined ? undefined : state.products[barcode];
}
