import type { Product } from '../../types/product';
import { tokenize, type TokenizedText } from './tokenize';

/** Every ingredient list of `product`: the user's, the record's main text, then its translations. */
export function getLabelTexts(product: Product): TokenizedText[] {
  const entries: [language: string | undefined, text: string | undefined][] = [
    [undefined, product.userLabel?.ingredientsText],
    [product.language, product.ingredientsText],
    ...Object.entries(product.ingredientsTranslations ?? {}),
  ];
  return entries.flatMap(([language, text]) => (text ? [tokenize(text, language)] : []));
}
