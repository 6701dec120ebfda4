import type { CalendarDate } from '../types/fields';
import type { InterfaceLanguage } from '../types/language';
import type { Product } from '../types/product';
import type { UserData } from '../types/userData';
import { addToCalendarDate } from './calendarDate';
import { SOON_DAY_COUNTS } from './countdown';
import type { InventoryGroup } from './inventoryGroups';
import { getProductName } from './productFields';
import { foldSearchText, listSearchWords } from './searchText';

export const STOCK_FILTERS = ['expiringSoon', 'expired', 'lowStock', 'warranties'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export function getGroupProduct(group: InventoryGroup, products: UserData['products']): Product | undefined {
  return group.barcode === undefined ? undefined : products[group.barcode];
}

export function hasExpiredStock(group: InventoryGroup, today: CalendarDate): boolean {
  return group.expiryDate !== undefined && group.expiryDate < today;
}

/** The next warranty to end, else the one that ended last. */
export function getWarrantyEndDate(group: InventoryGroup, today: CalendarDate): CalendarDate | undefined {
  const dates = group.items.flatMap((item) => item.warrantyEndDate ?? []).sort();
  return dates.find((date) => date >= today) ?? dates.at(-1);
}

export function filterGroups(
  groups: readonly InventoryGroup[],
  filter: StockFilter,
  today: CalendarDate,
): InventoryGroup[] {
  const lastSoonDate = addToCalendarDate(today, { days: SOON_DAY_COUNTS.expiry });
  const predicates: Record<StockFilter, (group: InventoryGroup) => boolean> = {
    expiringSoon: ({ items }) =>
      items.some(({ quantity, expiryDate: date }) => quantity > 0 && date && date >= today && date <= lastSoonDate),
    expired: (group) => hasExpiredStock(group, today),
    lowStock: ({ isLow, total }) => isLow || total === 0,
    warranties: ({ items }) => items.some((item) => item.warrantyEndDate),
  };
  return groups.filter(predicates[filter]);
}

const searchTexts = new WeakMap<InventoryGroup, { product?: Product; language: InterfaceLanguage; text: string }>();

function getSearchText(group: InventoryGroup, product: Product | undefined, language: InterfaceLanguage): string {
  const cached = searchTexts.get(group);
  if (cached && cached.product === product && cached.language === language) return cached.text;
  const notes = group.items.map((item) => item.notes);
  const text = foldSearchText(
    [group.name, getProductName(product, language), product?.brand, group.barcode, ...notes].join(' '),
  );
  searchTexts.set(group, { product, language, text });
  return text;
}

/** Keeps the groups whose names, brand, barcode or notes contain every word of `query`. */
export function searchGroups(
  groups: readonly InventoryGroup[],
  query: string,
  products: UserData['products'],
  language: InterfaceLanguage,
): readonly InventoryGroup[] {
  return listSearchWords(query).reduce(
    (matches, word) =>
      matches.filter((group) => getSearchText(group, getGroupProduct(group, products), language).includes(word)),
    groups,
  );
}
