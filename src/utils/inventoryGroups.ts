import type { CalendarDate } from '../types/fields';
import type { InventoryItem } from '../types/inventoryItem';
import type { InterfaceLanguage } from '../types/language';
import type { Product } from '../types/product';
import { memoizeByReference } from './memoizeByReference';
import { getProductName } from './productFields';

/** The items of one product. */
export interface InventoryGroup {
  /** Equal to `barcode` when there is one. */
  key: string;
  barcode: string | undefined;
  /** Empty when the group follows the name of its product; see `getItemName`. */
  name: string;
  unit: string;
  /** Soonest expiry first, then undated items, then items at quantity 0. */
  items: readonly [InventoryItem, ...InventoryItem[]];
  total: number;
  threshold: number | undefined;
  /** True when `total` is at or below `threshold`. */
  isLow: boolean;
  lowStockNotified: boolean;
  isRestockDismissed: boolean;
  /** The soonest expiry date among the items in stock. */
  expiryDate: CalendarDate | undefined;
}

interface InventoryIndex {
  items: readonly InventoryItem[];
  groups: readonly InventoryGroup[];
  groupsByKey: ReadonlyMap<string, InventoryGroup>;
}

/** Sorts after every calendar date. */
const UNDATED_SORT_KEY = '~';

/** Removes case and repeated spaces from `name`, for comparison. Accents stay, since "pâte" is not "pâté". */
export function foldName(name: string): string {
  // Upper case also equates "ß" with "SS", and the Turkish "ı" with "I".
  return name.normalize().toUpperCase().replace(/İ/g, 'I').trim().replace(/\s+/g, ' ');
}

export function getGroupKey({ barcode, name, unit }: Pick<InventoryItem, 'barcode' | 'name' | 'unit'>): string {
  return barcode ?? `${unit}:${foldName(name)}`;
}

/** The name that the user typed for an item or group, else the name of `product`, else the barcode. */
export function getItemName(
  item: Pick<InventoryItem, 'barcode' | 'name'>,
  product: Product | undefined,
  language: InterfaceLanguage,
): string {
  return item.name || (getProductName(product, language) ?? item.barcode ?? '');
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders `items` as they are consumed; see `InventoryGroup.items`. */
export function sortItems(items: readonly InventoryItem[]): InventoryItem[] {
  return [...items].sort(
    (first, second) =>
      Number(first.quantity === 0) - Number(second.quantity === 0) ||
      compareText(first.expiryDate ?? UNDATED_SORT_KEY, second.expiryDate ?? UNDATED_SORT_KEY) ||
      compareText(first.createdAt, second.createdAt) ||
      compareText(first.id, second.id),
  );
}

function compareGroups(first: InventoryGroup, second: InventoryGroup): number {
  return (
    compareText(first.expiryDate ?? UNDATED_SORT_KEY, second.expiryDate ?? UNDATED_SORT_KEY) ||
    Number(first.total === 0) - Number(second.total === 0) ||
    compareText(second.items[0].createdAt, first.items[0].createdAt) ||
    compareText(first.key, second.key)
  );
}

/** Summarises the items of one product; `undefined` when `unsortedItems` is empty. */
export function buildGroup(unsortedItems: readonly InventoryItem[]): InventoryGroup | undefined {
  const [firstItem, ...otherItems] = sortItems(unsortedItems);
  if (!firstItem) return undefined;
  let { name, quantity: total, lowStockThreshold: threshold, lowStockNotified } = firstItem;
  // Items merged from a backup can disagree on the fields that belong to the product.
  for (const item of otherItems) {
    total += item.quantity;
    name ||= item.name;
    threshold ??= item.lowStockThreshold;
    lowStockNotified ||= item.lowStockNotified;
  }
  return {
    key: getGroupKey(firstItem),
    barcode: firstItem.barcode,
    name,
    unit: firstItem.unit,
    items: [firstItem, ...otherItems],
    total,
    threshold,
    isLow: threshold !== undefined && total <= threshold,
    lowStockNotified,
    isRestockDismissed: unsortedItems.every((item) => item.isRestockDismissed),
    expiryDate: total > 0 ? firstItem.expiryDate : undefined,
  };
}

function findInsertionIndex(groups: readonly InventoryGroup[], group: InventoryGroup): number {
  let start = 0;
  let end = groups.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    if (compareGroups(groups[middle]!, group) < 0) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Returns the current items of every group that differs between `previous` and `items`, by group key. */
function collectChangedGroups(
  previous: InventoryIndex,
  items: readonly InventoryItem[],
): Map<string, Set<InventoryItem>> {
  const changedGroups = new Map<string, Set<InventoryItem>>();
  function getMembers(item: InventoryItem): Set<InventoryItem> {
    const key = getGroupKey(item);
    const members = changedGroups.get(key) ?? new Set(previous.groupsByKey.get(key)?.items);
    changedGroups.set(key, members);
    return members;
  }

  // Reducers keep the order of items and append new ones. An item that moved is removed and added again.
  let index = 0;
  for (const previousItem of previous.items) {
    const item = items[index];
    if (item !== previousItem) {
      getMembers(previousItem).delete(previousItem);
      if (item?.id !== previousItem.id) continue;
      getMembers(item).add(item);
    }
    index += 1;
  }
  for (const item of items.slice(index)) getMembers(item).add(item);
  return changedGroups;
}

let latestIndex: InventoryIndex = { items: [], groups: [], groupsByKey: new Map() };

/** Derives each index from the latest one, so that only changed groups are rebuilt and repositioned. */
const getIndex = memoizeByReference((items: readonly InventoryItem[]): InventoryIndex => {
  const groups = latestIndex.groups.slice();
  const groupsByKey = new Map(latestIndex.groupsByKey);
  collectChangedGroups(latestIndex, items).forEach((members, key) => {
    const previousGroup = groupsByKey.get(key);
    if (previousGroup) groups.splice(groups.indexOf(previousGroup), 1);
    const group = buildGroup([...members]);
    if (group) {
      groups.splice(findInsertionIndex(groups, group), 0, group);
      groupsByKey.set(key, group);
    } else {
      groupsByKey.delete(key);
    }
  });
  latestIndex = { items, groups, groupsByKey };
  return latestIndex;
});

/**
 * Groups `items`, which must not be mutated afterwards, by product: soonest expiry first, then undated products, then
 * finished ones, with the newest first among equals. A group keeps its reference while its items keep theirs.
 */
export function groupInventory(items: readonly InventoryItem[]): readonly InventoryGroup[] {
  return getIndex(items).groups;
}

export function findGroup(items: readonly InventoryItem[], groupKey: string): InventoryGroup | undefined {
  return getIndex(items).groupsByKey.get(groupKey);
}
