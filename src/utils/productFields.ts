import type { InterfaceLanguage } from '../types/language';
import type { Nutriments, Product, ProductType } from '../types/product';
import { isInStoreBarcode } from './barcode';

/** A product that has been scanned and not yet looked up. */
export function createPendingProduct(barcode: string): Product {
  return {
    barcode,
    status: 'pending',
    source: 'user',
    name: '',
    type: 'food',
    additives: [],
    categories: [],
    ingredientTags: [],
    allergenTags: [],
    traceTags: [],
    nutriments: {},
  };
}

/** The user's name for `product`, else its name in `language`, else its main name; `undefined` when it has none. */
export function getProductName(product: Product | undefined, language: InterfaceLanguage): string | undefined {
  return product?.userName ?? product?.nameTranslations?.[language] ?? (product?.name || undefined);
}

export function getProductType(product: Product): ProductType {
  return product.userType ?? product.type;
}

/** The ingredient list to display: the user's, else the translation into `language`, else the main text. */
export function getIngredientsText(product: Product, language: InterfaceLanguage): string | undefined {
  return product.userLabel?.ingredientsText ?? product.ingredientsTranslations?.[language] ?? product.ingredientsText;
}

/** Fetched values overlaid with the values that the user typed. */
export function getNutriments(product: Product): Nutriments {
  return product.userLabel ? { ...product.nutriments, ...product.userLabel.nutriments } : product.nutriments;
}

/** Whether the fetched data was found under an in-store code, and so can describe another shop's product. */
export function hasInStoreRecord(product: Product | undefined): boolean {
  return product?.status === 'found' && isInStoreBarcode(product.barcode);
}
