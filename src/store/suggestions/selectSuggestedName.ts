import type { Product } from '../../types/product';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getWeighedItemCode } from '../../utils/weighedLabel';
import type { RootState } from '../rootReducer';

/** The most recently named product of each weighed item code. */
const indexNamedItems = memoizeByReference((products: RootState['products']) => {
  const productsByItemCode = new Map<string, Product>();
  for (const product of Object.values(products)) {
    const itemCode = product.userName && getWeighedItemCode(product.barcode);
    if (itemCode && (product.editedAt ?? '') >= (productsByItemCode.get(itemCode)?.editedAt ?? '')) {
      productsByItemCode.set(itemCode, product);
    }
  }
  return productsByItemCode;
});

/** The name that the user gave another pack of the same weighed item, unless they have named `barcode` itself. */
export function selectSuggestedName({ products }: RootState, barcode: string): string | undefined {
  const itemCode = getWeighedItemCode(barcode);
  if (itemCode === undefined || products[barcode]?.userName !== undefined) return undefined;
  return indexNamedItems(products).get(itemCode)?.userName;
}
