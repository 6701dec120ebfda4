import type { InventoryItem } from '../../types/inventoryItem';
import { findGroup, getGroupKey, type InventoryGroup } from '../../utils/inventoryGroups';
import type { RootState } from '../rootReducer';

/** The key of a product with a barcode is that barcode. */
export function selectGroup(state: RootState, groupKey: string): InventoryGroup | undefined {
  return findGroup(state.inventory, groupKey);
}

export function selectItem(state: RootState, itemId: string | undefined): InventoryItem | undefined {
  return state.inventory.find(({ id }) => id === itemId);
}

export function selectGroupOfItem(state: RootState, itemId: string | undefined): InventoryGroup | undefined {
  const item = selectItem(state, itemId);
  return item && selectGroup(state, getGroupKey(item));
}

export function selectQuantityAtHome(state: RootState, barcode: string): number {
  return selectGroup(state, barcode)?.total ?? 0;
}
