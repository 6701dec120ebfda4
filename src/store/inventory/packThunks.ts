import { DEFAULT_REMINDER_LEAD_DAYS, MAX_QUANTITY } from '../../config/limits';
import type { CalendarDate } from '../../types/fields';
import { DEFAULT_UNIT, type InventoryItem, type PackChange } from '../../types/inventoryItem';
import { getGroupKey, type InventoryGroup } from '../../utils/inventoryGroups';
import {
  addPacks,
  changeQuantity,
  confirmItems,
  consumeSoonestPack,
  createItem,
  moveAddedPacks,
  revertAddition,
  revertConsumption,
  type PackAddition,
} from '../../utils/packOperations';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../storeTypes';
import { selectGroup, selectGroupOfItem } from './inventorySelectors';
import { createItemIdentity, replaceItems } from './replaceItems';

/** The item is tried first, because renaming a product without a barcode changes its key. */
function selectChangedGroup(state: RootState, change: PackChange): InventoryGroup | undefined {
  return selectGroupOfItem(state, change.itemId) ?? selectGroup(state, change.groupKey);
}

/** Adds newly bought packs of a product, which is created when it is not in the inventory. */
export function restockProduct(
  { barcode, name, unit }: Pick<InventoryItem, 'barcode' | 'name' | 'unit'>,
  addition: PackAddition,
): AppThunk<PackChange> {
  return (dispatch, getState) => {
    const draft = { barcode, name, unit, quantity: 0, reminderLeadDays: DEFAULT_REMINDER_LEAD_DAYS };
    const group = selectGroup(getState(), getGroupKey(draft));
    const identity = createItemIdentity();
    const previousItems = group?.items ?? [{ ...createItem(draft, identity), isProvisional: true }];
    const { items, change } = addPacks(previousItems, addition, identity);
    dispatch(replaceItems({ group, items }));
    return change;
  };
}

/** Adds one pack of the product with `barcode`. Without `expiryDate` the pack is undated. */
export function addPack({ barcode, expiryDate }: { barcode: string; expiryDate?: CalendarDate }): AppThunk<PackChange> {
  return restockProduct({ barcode, name: '', unit: DEFAULT_UNIT }, { count: 1, expiryDate });
}

/**
 * Adds one to the item with the latest date, or an undated pack when the product is finished.
 * Returns `undefined` and changes nothing when the total has reached `MAX_QUANTITY`.
 */
export function increaseQuantity(groupKey: string): AppThunk<PackChange | undefined> {
  return (dispatch, getState) => {
    const group = selectGroup(getState(), groupKey);
    if (!group || group.total >= MAX_QUANTITY) return undefined;
    const target = group.items.findLast((item) => item.quantity > 0) ?? group.items[0];
    const item = target.quantity > 0 ? target : { ...target, expiryDate: undefined };
    const { items, change } = changeQuantity(group.items, item, 1);
    dispatch(replaceItems({ group, items }));
    return change;
  };
}

/**
 * Takes one pack with the soonest date. `groupKey` is the barcode of a product that has one.
 * Returns `undefined` and changes nothing when none is at home.
 */
export function consumePack(groupKey: string): AppThunk<PackChange | undefined> {
  return (dispatch, getState) => {
    const group = selectGroup(getState(), groupKey);
    const operation = group && consumeSoonestPack(group.items);
    if (operation) dispatch(replaceItems({ group, items: confirmItems(operation.items) }));
    return operation?.change;
  };
}

/** Applies the opposite of `change` to the current inventory. A product that was deleted since stays deleted. */
export function revertPackChange(change: PackChange): AppThunk {
  return (dispatch, getState) => {
    const group = selectChangedGroup(getState(), change);
    if (!group) return;
    const items =
      change.delta > 0
        ? revertAddition(group.items, change)
        : revertConsumption(group.items, change, createItemIdentity());
    dispatch(replaceItems({ group, items }));
  };
}

/**
 * Gives `expiryDate` to the packs that `changes` added, and to no other pack. Returns the changes that replace
 * `changes`, in the same order, for any later call or undo.
 */
export function setPackExpiry(
  changes: readonly PackChange[],
  expiryDate: CalendarDate | undefined,
): AppThunk<PackChange[]> {
  return (dispatch, getState) =>
    changes.map((change) => {
      const group = selectChangedGroup(getState(), change);
      const operation = group && moveAddedPacks(group.items, change, expiryDate, createItemIdentity());
      if (!operation) return change;
      dispatch(replaceItems({ group, items: operation.items }));
      return { ...operation.change, delta: change.delta };
    });
}
