import type { InventoryItem, Tombstone } from '../types/inventoryItem';

/** Bounds the size of an item whose product is bought with a new date for years. */
const MAX_TOMBSTONE_COUNT = 100;

function createTombstone({ id, updatedAt }: InventoryItem): Tombstone {
  return { id, updatedAt };
}

/** Appends those of `tombstones` that `item` lacks. Returns `item` itself when it lacks none. */
export function addTombstones(item: InventoryItem, tombstones: readonly Tombstone[] = []): InventoryItem {
  const ownTombstones = item.tombstones ?? [];
  const newTombstones = tombstones.filter(
    ({ id, updatedAt }) => !ownTombstones.some((own) => own.id === id && own.updatedAt >= updatedAt),
  );
  if (newTombstones.length === 0) return item;
  const sortedTombstones = [...ownTombstones, ...newTombstones].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  return { ...item, tombstones: sortedTombstones.slice(-MAX_TOMBSTONE_COUNT) };
}

/** Records on `item` that `removedItem` of the same product is gone, and takes over its tombstones. */
export function recordRemoval(item: InventoryItem, removedItem: InventoryItem): InventoryItem {
  return addTombstones(item, [...(removedItem.tombstones ?? []), createTombstone(removedItem)]);
}
