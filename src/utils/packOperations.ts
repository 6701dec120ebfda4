import { MAX_QUANTITY } from '../config/limits';
import type { CalendarDate } from '../types/fields';
import type { InventoryItem, ItemDraft, PackChange } from '../types/inventoryItem';
import { buildGroup, getGroupKey, sortItems } from './inventoryGroups';

/** The items of one product. */
type GroupItems = readonly InventoryItem[];

interface PackOperation {
  items: GroupItems;
  change: PackChange;
}

/** The identity of the item that an operation creates, if it creates one. */
export type ItemIdentity = Pick<InventoryItem, 'id' | 'createdAt'>;

export interface PackAddition {
  count: number;
  expiryDate?: CalendarDate;
  reminderLeadDays?: number;
}

export function createItem(draft: ItemDraft, identity: ItemIdentity): InventoryItem {
  return { ...draft, ...identity, notificationIds: [], lowStockNotified: false, updatedAt: identity.createdAt };
}

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertItem(items: GroupItems, item: InventoryItem): GroupItems {
  return [...items.filter(({ id }) => id !== item.id), item];
}

export function changeQuantity(items: GroupItems, item: InventoryItem, delta: number): PackOperation {
  const { id: itemId, expiryDate, reminderLeadDays } = item;
  return {
    items: upsertItem(items, { ...item, quantity: item.quantity + delta }),
    change: { groupKey: getGroupKey(item), itemId, delta, expiryDate, reminderLeadDays },
  };
}

/**
 * Adds packs to the item with the same expiry date, else to an empty item, else as a new item. Added packs inherit
 * neither an expiry date nor a warranty. `items` must not be empty.
 */
export function addPacks(items: GroupItems, addition: PackAddition, identity: ItemIdentity): PackOperation {
  const group = buildGroup(items);
  if (!group) throw new Error('addPacks requires at least one item in items');
  const { count, expiryDate, reminderLeadDays = group.items[0].reminderLeadDays } = addition;
  const candidates = group.items.filter((item) => !item.warrantyEndDate && item.quantity + count <= MAX_QUANTITY);
  const { barcode, name, unit, threshold: lowStockThreshold } = group;
  const target = candidates.find((item) => item.expiryDate === expiryDate) ??
    candidates.find((item) => item.quantity === 0) ?? {
      ...createItem({ barcode, name, unit, lowStockThreshold, reminderLeadDays, quantity: 0 }, identity),
      isProvisional: group.items[0].isProvisional,
    };
  return changeQuantity(items, { ...target, expiryDate }, count);
}

/** Takes one pack with the soonest date; `undefined` when there is none. */
export function consumeSoonestPack(items: GroupItems): PackOperation | undefined {
  const [item] = sortItems(items);
  return item?.quantity ? changeQuantity(items, item, -1) : undefined;
}

function findAddedItem(items: GroupItems, change: PackChange): InventoryItem | undefined {
  const stockedItems = items.filter((item) => item.quantity > 0);
  return (
    stockedItems.find((item) => item.id === change.itemId) ??
    stockedItems.find((item) => item.expiryDate === change.expiryDate)
  );
}

/** Reverts a `change` with a positive delta. Packs consumed since then are taken from the other dates instead. */
export function revertAddition(items: GroupItems, change: PackChange): GroupItems {
  const addedItem = findAddedItem(items, change);
  const otherItems = sortItems(items).filter((item) => item !== addedItem);
  let remainingCount = change.delta;
  const revertedItems = (addedItem ? [addedItem, ...otherItems] : otherItems).map((item) => {
    const count = Math.min(item.quantity, remainingCount);
    remainingCount -= count;
    return { ...item, quantity: item.quantity - count };
  });
  return revertedItems.every((item) => item.quantity === 0 && item.isProvisional) ? [] : revertedItems;
}

/** Reverts a `change` with a negative delta, with the date that the packs had. */
export function revertConsumption(items: GroupItems, change: PackChange, identity: ItemIdentity): GroupItems {
  const { itemId, delta, expiryDate, reminderLeadDays } = change;
  const item = items.find((candidate) => candidate.id === itemId && candidate.expiryDate === expiryDate);
  return item && item.quantity - delta <= MAX_QUANTITY
    ? changeQuantity(items, item, -delta).items
    : addPacks(items, { count: -delta, expiryDate, reminderLeadDays }, identity).items;
}

/** Moves the packs that `change` added to `expiryDate`; `undefined` when they are no longer in stock. */
export function moveAddedPacks(
  items: GroupItems,
  change: PackChange,
  expiryDate: CalendarDate | undefined,
  identity: ItemIdentity,
): PackOperation | undefined {
  const source = change.delta > 0 ? findAddedItem(items, change) : undefined;
  if (!source) return undefined;
  const count = Math.min(change.delta, source.quantity);
  return addPacks(changeQuantity(items, source, -count).items, { count, expiryDate }, identity);
}

/** Drops empty items that carry no notes and no warranty. A finished product keeps one item. */
export function removeEmptyItems(items: GroupItems): GroupItems {
  const retainedItems = items.filter((item) => item.quantity > 0 || item.notes || item.warrantyEndDate);
  return retainedItems.length > 0 ? retainedItems : items.slice(-1);
}

/** Marks the product as one that the user tracks, which no undo removes. */
export function confirmItems(items: GroupItems): GroupItems {
  return items.map(({ isProvisional: _isProvisional, ...item }) => item);
}
