import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { batchSlice } from './batch/batchSlice';
import { userDataReplaced } from './dataEvents';
import { inventorySlice } from './inventory/inventorySlice';
import { lookupsSlice } from './lookup/lookupsSlice';
import { storageSlice } from './persistence/storageSlice';
import { productsSlice } from './products/productsSlice';
import { scansSlice } from './scans/scansSlice';
import { settingsSlice } from './settings/settingsSlice';
import { shoppingLinesSlice } from './shopping/shoppingLinesSlice';

const combinedReducer = combineSlices(
  settingsSlice,
  productsSlice,
  scansSlice,
  inventorySlice,
  shoppingLinesSlice,
  batchSlice,
  lookupsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = combinedReducer(state, action);
  return userDataReplaced.match(action) ? { ...nextState, ...action.payload } : nextState;
}
