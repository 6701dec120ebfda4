import type { Product } from '../types/product';
import { memoizeByReference } from '../utils/memoizeByReference';
import { getProductType } from '../utils/productFields';
import { normalizeAdditiveTags } from './additives/additiveTags';
import { findAdditiveMentions } from './additives/findAdditiveMentions';
import { getLabelTexts } from './matcher/getLabelTexts';

/** The distinct additives of `product` as tags: the database's, and those that any ingredient list names. */
export const listAdditives = memoizeByReference((product: Product): string[] => {
  const mentions = getLabelTexts(product).flatMap((source) => findAdditiveMentions(source, getProductType(product)));
  return normalizeAdditiveTags([...product.additives, ...mentions.map((mention) => mention.tag)]);
});
