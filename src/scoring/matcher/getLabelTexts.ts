import type { Product } from '../../types/product';
import { memoizeByString } from './memoizeByString';
import { repairText } from './repairText';
import { tokenize, type TokenizedText } from './tokenize';

const RECENT_TEXT_COUNT = 32;

const listVariants = memoizeByString((text) => [...new Set([text, repairText(text)])], RECENT_TEXT_COUNT);

/**
 * Every ingredient list of `product`: the user's, the record's main text, then its translations. A damaged list is
 * followed by its repaired form.
 */
export function getLabelTexts(product: Product): TokenizedText[] {
  const entries: [language: string | undefined, text: string | undefined][] = [
    [undefined, product.userLabel?.ingredientsText],
    [product.language, product.ingredientsText],
    ...Object.entries(product.ingredientsTranslations ?? {}),
  ];
  return entries.flatMap(([language, text]) =>
    text ? listVariants(text).map((variant) => tokenize(variant, language)) : [],
  );
}
