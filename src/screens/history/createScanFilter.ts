import type { InterfaceLanguage } from '../../types/language';
import type { Product, ProductType } from '../../types/product';
import type { UserData } from '../../types/userData';
import { compressToUpcE, parseBarcode, removeBarcodeSeparators } from '../../utils/barcode';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getProductType } from '../../utils/productFields';
import { foldSearchText, listSearchWords } from '../../utils/searchText';

export interface FilterCriteria {
  query: string;
  /** `undefined` accepts both types. */
  type: ProductType | undefined;
}

export interface ScanFilter {
  matchesProduct(barcode: string, product: Product | undefined): boolean;
  /** A quick pre-check: false only when no scan of any of `products` can match. */
  canMatchAny(products: UserData['products']): boolean;
}

const getSearchTextCache = memoizeByReference((_source: object): Partial<Record<InterfaceLanguage, string>> => ({}));

function getSearchText(product: Product, language: InterfaceLanguage): string {
  const { userName, nameTranslations, name, brand } = product;
  const cache = getSearchTextCache(product);
  return (cache[language] ??= foldSearchText([userName, nameTranslations?.[language], name, brand].join(' ')));
}

function getCombinedSearchText(products: UserData['products'], language: InterfaceLanguage): string {
  const cache = getSearchTextCache(products);
  return (cache[language] ??= Object.values(products)
    .map((product) => getSearchText(product, language))
    .join(' '));
}

/** Matches a whole or partial code in any spelling: GTIN-14, EAN-13, UPC-A or UPC-E. */
function createBarcodeFilter(query: string): ((barcode: string) => boolean) | undefined {
  const digits = removeBarcodeSeparators(query);
  if (!/^\d+$/.test(digits)) return undefined;
  const queriedKey = parseBarcode(digits);
  return (barcode) =>
    barcode === queriedKey || `0${barcode}`.includes(digits) || Boolean(compressToUpcE(barcode)?.includes(digits));
}

/** Matches the barcode, or every word of `query` in the names and the brand. `undefined` when nothing is filtered out. */
export function createScanFilter({ query, type }: FilterCriteria, language: InterfaceLanguage): ScanFilter | undefined {
  const words = listSearchWords(query);
  if (words.length === 0 && !type) return undefined;
  const matchesBarcode = createBarcodeFilter(query);
  const hasAllWords = (text: string): boolean => words.every((word) => text.includes(word));
  return {
    matchesProduct: (barcode, product) => {
      if (type && (!product || getProductType(product) !== type)) return false;
      return Boolean((product && hasAllWords(getSearchText(product, language))) || matchesBarcode?.(barcode));
    },
    canMatchAny: (products) => matchesBarcode !== undefined || hasAllWords(getCombinedSearchText(products, language)),
  };
}
