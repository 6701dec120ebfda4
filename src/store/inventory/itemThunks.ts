import { MAX_QUANTITY } from '../../config/limits';
import type { InventoryItem, ItemDraft } from '../../types/inventoryItem';
import { getGroupKey } from '../../utils/inventoryGroups';
import { confirmItems, createItem, upsertItem } from '../../utils/packOperations';
import type { AppThunk } from '../storeTypes';
import { selectGroup, selectGroupOfItem, selectItem } from './inventorySelectors';
import { createItemIdentity, replaceItems } from './replaceItems';

interface SaveTarget {
  /** The item to update. Omit to create one. */
  itemId?: string;
  /** The product that prefilled the form of a new item. */
  groupKey?: string;
}

const PACK_FIELDS = ['expiryDate', 'warrantyEndDate', 'reminderLeadDays', 'notes'] as const;

/** Stores `item` in `items`, as part of another item when the two differ in nothing but quantity. */
function mergeItem(items: readonly InventoryItem[], item: InventoryItem): readonly InventoryItem[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  const equalItem = otherItems.find(
    (other) => other.quantity + item.quantity <= MAX_QUANTITY && PACK_FIELDS.every((key) => other[key] === item[key]),
  );
  return upsertItem(otherItems, equalItem ? { ...equalItem, quantity: equalItem.quantity + item.quantity } : item);
}

/** Saves `draft`, and applies its name, unit and threshold to the whole product. An added item keeps the product's unit. */
export function saveItem(draft: ItemDraft, { itemId, groupKey }: SaveTarget = {}): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const storedItem = selectItem(state, itemId);
    const ownGroup =
      selectGroupOfItem(state, itemId) ?? (groupKey === undefined ? undefined : selectGroup(state, groupKey));
    const unit = storedItem ? draft.unit : (ownGroup ?? selectGroup(state, getGroupKey(draft)) ?? draft).unit;
    const draftKey = getGroupKey({ ...draft, unit });
    const joinedGroup = draftKey === ownGroup?.key ? undefined : selectGroup(state, draftKey);

    const { id, createdAt } = storedItem ?? createItemIdentity();
    const item = {
      ...createItem(draft, { id, createdAt }),
      notificationIds: storedItem?.notificationIds ?? [],
      tombstones: storedItem?.tombstones,
    };
    // The form did not show the threshold of `joinedGroup`, so an empty field does not clear it.
    const lowStockThreshold = draft.lowStockThreshold ?? joinedGroup?.threshold;
    const items = confirmItems(mergeItem([...(ownGroup?.items ?? []), ...(joinedGroup?.items ?? [])], item)).map(
      (member) => ({ ...member, name: draft.name, unit, lowStockThreshold }),
    );
    dispatch(
      joinedGroup
        ? replaceItems({ group: joinedGroup, items }, { group: ownGroup, items: [] })
        : replaceItems({ group: ownGroup, items }),
    );
  };
}

/** Deletes one item. The other dates of its product stay. */
export function deleteItem(itemId: string): AppThunk {
  return (dispatch, getState) => {
    const group = selectGroupOfItem(getState(), itemId);
    if (!group) return;
    dispatch(replaceItems({ group, items: group.items.filter(({ id }) => id !== itemId), deletedId: itemId }));
  };
}
