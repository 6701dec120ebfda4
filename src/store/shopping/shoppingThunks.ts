import uuid from 'react-native-uuid';
import type { PackChange } from '../../types/inventoryItem';
import type { ShoppingEntry } from '../../utils/shoppingList';
import { selectGroup } from '../inventory/inventorySelectors';
import { restockProduct, revertPackChange } from '../inventory/packThunks';
import { replaceItems } from '../inventory/replaceItems';
import type { AppThunk } from '../storeTypes';
import { shoppingLineSaved, shoppingLineRemoved } from './shoppingLinesSlice';

export function addShoppingLine(text: string): AppThunk {
  return (dispatch) => void dispatch(shoppingLineSaved({ id: uuid.v4(), text, createdAt: new Date().toISOString() }));
}

/** Stores `count` on the typed line, or else on the product, which suggests it again the next time it runs low. */
export function setEntryCount({ key, line }: ShoppingEntry, count: number): AppThunk {
  return (dispatch, getState) => {
    if (line) return void dispatch(shoppingLineSaved({ ...line, count }));
    const group = selectGroup(getState(), key);
    if (group) dispatch(replaceItems({ group, items: group.items.map((item) => ({ ...item, restockCount: count })) }));
  };
}

/** Adds `entry.count` undated packs to the inventory and removes the typed line. Expired packs stay. */
export function restockEntry({ group, line, name, unit, count }: ShoppingEntry): AppThunk<PackChange> {
  return (dispatch) => {
    const change = dispatch(restockProduct(group ?? { name, unit }, { count }));
    if (line) dispatch(shoppingLineRemoved(line.id));
    return change;
  };
}

export function revertRestock({ line }: ShoppingEntry, change: PackChange): AppThunk {
  return (dispatch) => {
    if (line) dispatch(shoppingLineSaved(line));
    dispatch(revertPackChange(change));
  };
}

function setRestockDismissed({ group: listedGroup, reason }: ShoppingEntry, isRestockDismissed: boolean): AppThunk {
  return (dispatch, getState) => {
    const group = reason && listedGroup && selectGroup(getState(), listedGroup.key);
    if (group) dispatch(replaceItems({ group, items: group.items, isRestockDismissed }));
  };
}

/** Removes the typed line of `entry` and dismisses its automatic line. The product stays in the inventory. */
export function dismissEntry(entry: ShoppingEntry): AppThunk {
  return (dispatch) => {
    if (entry.line) dispatch(shoppingLineRemoved(entry.line.id));
    dispatch(setRestockDismissed(entry, true));
  };
}

export function revertDismissal(entry: ShoppingEntry): AppThunk {
  return (dispatch) => {
    if (entry.line) dispatch(shoppingLineSaved(entry.line));
    dispatch(setRestockDismissed(entry, false));
  };
}
