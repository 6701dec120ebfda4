import uuid from 'react-native-uuid';
import { inventoryItemSchema, type InventoryItem } from '../../types/inventoryItem';
import { buildGroup, type InventoryGroup } from '../../utils/inventoryGroups';
import { removeEmptyItems, type ItemIdentity } from '../../utils/packOperations';
import { itemsChanged } from './inventorySlice';

interface GroupReplacement {
  /** `undefined` for a new product. */
  group: InventoryGroup | undefined;
  items: readonly InventoryItem[];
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
  const nextItems = replacements.flatMap(({ group, items }) => {
    const nextGroup = buildGroup(items);
    if (!nextGroup) return [];
    const { name, unit, threshold: lowStockThreshold, isLow } = nextGroup;
    const lowStockNotified = isLow && Boolean(group?.lowStockNotified);
    const restockCount = [...items, ...(group?.items ?? [])].find((item) => item.restockCount)?.restockCount;
    return removeEmptyItems(items).map((item) => ({
      ...item,
      name,
      unit,
      lowStockThreshold,
      restockCount,
      lowStockNotified,
    }));
  });
  return itemsChanged({
    savedItems: nextItems
      .filter(
        (item) => !previousItems.some((previous) => ITEM_FIELDS.every((field) => previous[field] === item[field])),
      )
      .map((item) => ({ ...item, updatedAt })),
    removedIds: previousItems.map(({ id }) => id).filter((id) => !nextItems.some((item) => item.id === id)),
  });
}
