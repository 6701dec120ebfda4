import uuid from 'react-native-uuid';
import { inventoryItemSchema, type InventoryItem } from '../../types/inventoryItem';
import { toCalendarDate } from '../../utils/calendarDate';
import { buildGroup, type InventoryGroup } from '../../utils/inventoryGroups';
import { removeEmptyItems, type ItemIdentity } from '../../utils/packOperations';
import { getShortfall } from '../../utils/shoppingList';
import { addTombstones, recordRemoval } from '../../utils/tombstones';
import { itemsChanged } from './inventorySlice';

interface GroupReplacement {
  /** `undefined` for a new product. */
  group: InventoryGroup | undefined;
  items: readonly InventoryItem[];
  /** An item that the user deleted. It gets no tombstone, so that merging a backup restores it. */
  deletedId?: string;
  /** Defaults to the value of `group`. Sufficient stock resets it. */
  isRestockDismissed?: boolean;
}

const ITEM_FIELDS = inventoryItemSchema.keyof().options;

export function createItemIdentity(): ItemIdentity {
  return { id: uuid.v4(), createdAt: new Date().toISOString() };
}

/**
 * Builds the single action that gives each `group` its new `items`, so that no listener sees an intermediate total.
 * `lowStockNotified` is copied to every item while the product stays low, whichever items were added or removed.
 */
export function replaceItems(...replacements: GroupReplacement[]): ReturnType<typeof itemsChanged> {
  const updatedAt = new Date().toISOString();
  const previousItems = replacements.flatMap(({ group }) => group?.items ?? []);
  const nextItems = replacements.flatMap(({ group, items, isRestockDismissed = group?.isRestockDismissed }) => {
    const nextGroup = buildGroup(items);
    if (!nextGroup) return [];
    const { name, unit, threshold: lowStockThreshold, isLow } = nextGroup;
    const lowStockNotified = isLow && Boolean(group?.lowStockNotified);
    const restockCount = [...items, ...(group?.items ?? [])].find((item) => item.restockCount)?.restockCount;
    const staysDismissed = isRestockDismissed && getShortfall(nextGroup, toCalendarDate(new Date())) > 0;
    return removeEmptyItems(items).map((item) => ({
      ...item,
      name,
      unit,
      lowStockThreshold,
      restockCount,
      isRestockDismissed: staysDismissed || undefined,
      lowStockNotified,
    }));
  });
  const [firstItem, ...otherItems] = nextItems.map(
    (item): InventoryItem =>
      previousItems.find((previous) => ITEM_FIELDS.every((field) => previous[field] === item[field])) ?? {
        ...item,
        updatedAt,
      },
  );
  const removedItems = previousItems.filter(({ id }) => !nextItems.some((item) => item.id === id));
  // Tombstones leave `updatedAt` unchanged, so that they do not outrank an edit of that item on another device.
  const successor =
    firstItem &&
    removedItems.reduce(
      (item, removedItem) =>
        replacements.some(({ deletedId }) => deletedId === removedItem.id)
          ? addTombstones(item, removedItem.tombstones)
          : recordRemoval(item, removedItem),
      firstItem,
    );
  return itemsChanged({
    savedItems: successor ? [successor, ...otherItems].filter((item) => !previousItems.includes(item)) : [],
    removedIds: removedItems.map(({ id }) => id),
  });
}
