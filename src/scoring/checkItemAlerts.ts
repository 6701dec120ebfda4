import type { AlertMatch, AlertResult } from '../types/allergen';
import type { InterfaceLanguage } from '../types/language';
import type { Product } from '../types/product';
import type { Settings } from '../types/settings';
import type { InventoryGroup } from '../utils/inventoryGroups';
import { createPendingProduct } from '../utils/productFields';
import { checkAlerts } from './allergens/checkAlerts';
import { detectAllergens } from './allergens/detectAllergens';
import { memoizeByString } from './matcher/memoizeByString';

const CACHED_NAME_COUNT = 2000;

const buildNameProduct = memoizeByString(
  (ingredientsText): Product => ({ ...createPendingProduct(''), ingredientsText }),
  CACHED_NAME_COUNT,
);

/**
 * A product whose ingredient list is the names of `group`; only its findings are meaningful. `undefined` when `product`
 * has ingredient data, or when a warranty marks a durable good such as a milk frother.
 */
export function getNameProduct(group: InventoryGroup, product: Product | undefined): Product | undefined {
  if (product && detectAllergens(product).hasData) return undefined;
  if (group.items.every((item) => item.warrantyEndDate && !item.expiryDate)) return undefined;
  const names = [group.name, product?.userName, product?.name, ...Object.values(product?.nameTranslations ?? {})];
  return buildNameProduct(names.filter(Boolean).join('. '));
}

function getSubjectKey({ subject }: AlertMatch): string {
  return subject.kind === 'allergen' ? `allergen:${subject.allergen}` : `term:${subject.term}`;
}

/** The alerts of `product`, plus those that the names of `group` add. Without a barcode there is no `noData` result. */
export function checkItemAlerts(
  group: InventoryGroup,
  product: Product | undefined,
  selection: Pick<Settings, 'allergens' | 'avoidedTerms'>,
  language: InterfaceLanguage,
): AlertResult | undefined {
  const result = checkAlerts(product, selection, language);
  if (!result) return undefined;
  const nameMatches = checkAlerts(getNameProduct(group, product), selection, language)?.matches ?? [];
  const matches = [...result.matches, ...nameMatches]
    .sort((first, second) => Number(second.status === 'contains') - Number(first.status === 'contains'))
    .filter((match, index, all) => all.findIndex((other) => getSubjectKey(other) === getSubjectKey(match)) === index);
  if (matches[0]) return { status: matches[0].status, matches };
  return group.barcode === undefined ? undefined : result;
}
