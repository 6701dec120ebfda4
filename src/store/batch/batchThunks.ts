import uuid from 'react-native-uuid';
import type { BatchEntry } from '../../types/batchEntry';
import type { CalendarDate } from '../../types/fields';
import type { PackCode } from '../../types/packCode';
import { addPack, consumePack, revertPackChange, setPackExpiry } from '../inventory/packThunks';
import { saveScan } from '../scans/scanThunks';
import type { AppThunk } from '../storeTypes';
import { selectBatchEntry } from './batchSelectors';
import { batchChangeReplaced, batchEntryAdded, batchEntryRemoved } from './batchSlice';

/** Changes the quantity at home by one, and saves the read to the batch and the history. */
export function saveBatchRead(mode: BatchEntry['mode'], code: PackCode): AppThunk<BatchEntry> {
  return (dispatch) => {
    const { barcode } = code;
    const change = mode === 'add' ? dispatch(addPack(code)) : dispatch(consumePack(barcode));
    const entry: BatchEntry = { id: uuid.v4(), barcode, mode, change, createdAt: new Date().toISOString() };
    dispatch(batchEntryAdded(entry));
    void dispatch(saveScan(barcode, { isOnScreen: false }));
    return entry;
  };
}

/** Reverts the entry's change to the inventory. Its scan stays in the history. */
export function undoBatchEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const change = selectBatchEntry(getState(), entryId)?.change;
    if (change) dispatch(revertPackChange(change));
    dispatch(batchEntryRemoved(entryId));
  };
}

/** Dates the packs that the entries with `entryIds` added. */
export function setBatchExpiry(entryIds: readonly string[], expiryDate: CalendarDate | undefined): AppThunk {
  return (dispatch, getState) => {
    for (const entryId of entryIds) {
      const previousChange = selectBatchEntry(getState(), entryId)?.change;
      const [change] = previousChange ? dispatch(setPackExpiry([previousChange], expiryDate)) : [];
      if (change) dispatch(batchChangeReplaced({ entryId, change }));
    }
  };
}

/** Applies a date that the camera read after the pack had been added by its undated retail code. */
export function applyPrintedDate({ barcode, expiryDate }: Required<PackCode>): AppThunk {
  return (dispatch, getState) => {
    const entry = getState().batch.findLast((candidate) => candidate.barcode === barcode);
    if (entry?.mode === 'add' && !entry.change?.expiryDate) dispatch(setBatchExpiry([entry.id], expiryDate));
  };
}
