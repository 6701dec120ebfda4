import type { InventoryItem } from '../../types/inventoryItem';
import { getGroupKey } from '../../utils/inventoryGroups';
import { omitUndefined } from '../../utils/omitUndefined';
import { addTombstones, recordRemoval } from '../../utils/tombstones';
import { mergeRecords, reuseIfEqual } from './mergeRecords';

function mergeVersions(current: InventoryItem, restored: InventoryItem): InventoryItem {
  const [newer, older] = restored.updatedAt > current.updatedAt ? [restored, current] : [current, restored];
  // `expiryDate` is not filled in from `older`: an undated item may be a later purchase under the same id.
  return reuseIfEqual(current, {
    ...addTombstones(newer, older.tombstones),
    notes: newer.notes ?? older.notes,
    warrantyEndDate: newer.warrantyEndDate ?? older.warrantyEndDate,
    lowStockThreshold: newer.lowStockThreshold ?? older.lowStockThreshold,
    notificationIds: current.notificationIds,
  });
}

/** Maps the id of each obsolete item to the item that holds its tombstone. A version changed since is not obsolete. */
function findSuccessors(items: readonly InventoryItem[]): Map<string, InventoryItem> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const successors = new Map<string, InventoryItem>();
  for (const item of items) {
    for (const { id, updatedAt } of item.tombstones ?? []) {
      const removedItem = itemsById.get(id);
      if (removedItem && removedItem.updatedAt <= updatedAt) successors.set(id, item);
    }
  }
  return successors;
}

function hasDetailsOf(item: InventoryItem, { notes, warrantyEndDate }: InventoryItem): boolean {
  return (!notes || notes === item.notes) && (!warrantyEndDate || warrantyEndDate === item.warrantyEndDate);
}

function isDuplicate(first: InventoryItem, second: InventoryItem): boolean {
  return (
    first.expiryDate === second.expiryDate &&
    first.warrantyEndDate === second.warrantyEndDate &&
    (!first.notes || !second.notes || first.notes === second.notes)
  );
}

function mergeDuplicates(current: InventoryItem, restored: InventoryItem): InventoryItem {
  // A provisional item has default values only.
  const [primary, secondary] = current.isProvisional ? [restored, current] : [current, restored];
  const { id, notificationIds, tombstones, updatedAt } = current;
  return omitUndefined({
    ...secondary,
    ...omitUndefined(primary),
    id,
    notificationIds,
    tombstones,
    updatedAt,
    name: primary.name || secondary.name,
    quantity: Math.max(current.quantity, restored.quantity),
    isProvisional: primary.isProvisional,
  });
}

/** The union of two inventories in which the same packs count once, also when they are stored under different ids. */
export function mergeInventory(current: InventoryItem[], restored: InventoryItem[]): InventoryItem[] {
  const union = mergeRecords(current, restored, mergeVersions);
  const successors = findSuccessors(union);
  const itemsById = new Map<string, InventoryItem>();
  const idsByGroupKey = new Map<string, string[]>();
  for (const version of union) {
    const successor = successors.get(version.id);
    // The product may have been renamed since, which changes its key.
    const item = successor ? { ...version, name: successor.name, unit: successor.unit, quantity: 0 } : version;
    const groupKey = getGroupKey(item);
    itemsById.set(item.id, item);
    idsByGroupKey.set(groupKey, [...(idsByGroupKey.get(groupKey) ?? []), item.id]);
  }

  function listSiblings(item: InventoryItem): InventoryItem[] {
    const ids = idsByGroupKey.get(getGroupKey(item)) ?? [];
    return ids.filter((id) => id !== item.id).flatMap((id) => itemsById.get(id) ?? []);
  }

  function removeItem(item: InventoryItem, sibling: InventoryItem): void {
    itemsById.delete(item.id);
    itemsById.set(sibling.id, recordRemoval(sibling, item));
  }

  const currentIds = new Set(current.map(({ id }) => id));
  const restoredIds = new Set(restored.map(({ id }) => id));
  for (const item of itemsById.values()) {
    if (successors.has(item.id)) {
      const sibling = listSiblings(item).find((other) => hasDetailsOf(other, item));
      if (sibling) removeItem(item, sibling);
    } else if (!currentIds.has(item.id)) {
      const duplicate = listSiblings(item).find(
        (other) => !restoredIds.has(other.id) && !successors.has(other.id) && isDuplicate(other, item),
      );
      if (duplicate) removeItem(item, mergeDuplicates(duplicate, item));
    }
  }
  return [...itemsById.values()];
}
