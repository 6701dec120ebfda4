import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FetchedProduct } from '../../types/product';
import type { FetchFailureCause } from '../../types/productSource';
import { allDataDeleted } from '../dataEvents';

/** While the device is offline, a requested lookup is `failed` with the cause `network`. */
export type LookupProgress = { phase: 'queued' } | { phase: 'loading' } | { phase: 'failed'; cause: FetchFailureCause };

interface LookupResolution {
  barcode: string;
  /** `undefined` when every database reported a miss. */
  fetchedProduct: FetchedProduct | undefined;
  resolvedAt: string;
}

/** Unfinished lookups by barcode. Not persisted. */
const initialState: Record<string, LookupProgress> = {};

export const lookupsSlice = createSlice({
  name: 'lookups',
  initialState,
  reducers: {
    lookupsProgressed: (lookups, { payload }: PayloadAction<Record<string, LookupProgress>>) => {
      Object.assign(lookups, payload);
    },
    lookupResolved: (lookups, { payload }: PayloadAction<LookupResolution>) => {
      delete lookups[payload.barcode];
    },
    lookupsCancelled: (lookups, { payload: barcodes }: PayloadAction<string[]>) => {
      for (const barcode of barcodes) delete lookups[barcode];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { lookupsProgressed, lookupResolved, lookupsCancelled } = lookupsSlice.actions;
