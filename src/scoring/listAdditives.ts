import type { Product } from '../types/product';
import { memoizeByReference } from '../utils/memoizeByReference';
import { getProductType } from '../utils/productFields';
import { getAdditiveRule } from './additives/additiveRules';
import { normalizeAdditiveTags } from './additives/additiveTags';
import { findAdditiveMentions } from './additives/findAdditiveMentions';
import { getLabelTexts } from './matcher/getLabelTexts';

/**
 * The distinct additives of `product` as tags: the database's, and those that any ingredient list names. A cosmetic
 * with a list keeps only those with a rule, from its tags as from its text. A food record keeps all, whatever type
 * the user gave it.
 */
export const listAdditives = memoizeByReference((product: Product): string[] => {
  const labelType = product.source === 'food' && product.type === 'food' ? 'food' : getProductType(product);
  const texts = getLabelTexts(product);
  const mentions = texts.flatMap((source) => findAdditiveMentions(source, labelType));
  const tags = normalizeAdditiveTags([...product.additives, ...mentions.map((mention) => mention.tag)]);
  return labelType === 'food' || texts.length === 0 ? tags : tags.filter((tag) => getAdditiveRule(tag, labelType));
});
