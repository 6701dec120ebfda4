import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanEntry } from '../../types/scanEntry';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['scans'] = [];

/** Applies `update` to the plain array. Immer visits every entry of a draft, and of a result that is not frozen. */
function replaceScans(draft: ScanEntry[], update: (scans: ScanEntry[]) => ScanEntry[]): ScanEntry[] {
  return freeze(update(original(draft) ?? draft));
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scanSaved: (draft, { payload: entry }: PayloadAction<ScanEntry>) =>
      replaceScans(draft, (scans) => [entry].concat(scans)),
    scanDeleted: (draft, { payload: id }: PayloadAction<string>) =>
      replaceScans(draft, (scans) => scans.filter((scan) => scan.id !== id)),
    scanDeletionUndone: (draft, { payload: entry }: PayloadAction<ScanEntry>) =>
      replaceScans(draft, (scans) => {
        if (scans.some((scan) => scan.id === entry.id)) return scans;
        const index = scans.findIndex((scan) => scan.scannedAt <= entry.scannedAt);
        return index < 0 ? scans.concat(entry) : scans.slice(0, index).concat(entry, scans.slice(index));
      }),
    scansRescored: (draft, { payload: entries }: PayloadAction<ScanEntry[]>) =>
      replaceScans(draft, (scans) => {
        const remainingEntries = new Map(entries.map((entry) => [entry.id, entry]));
        const nextScans = scans.slice();
        for (const [index, { id }] of scans.entries()) {
          const entry = remainingEntries.get(id);
          if (!entry) continue;
          nextScans[index] = entry;
          remainingEntries.delete(id);
          if (remainingEntries.size === 0) break;
        }
        return nextScans;
      }),
    /** `retainedBarcodes` are the products that the inventory or the batch refers to. */
    historyCleared: (_draft, _action: PayloadAction<{ retainedBarcodes: string[] }>) => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { scanSaved, scanDeleted, scanDeletionUndone, scansRescored, historyCleared } = scansSlice.actions;
