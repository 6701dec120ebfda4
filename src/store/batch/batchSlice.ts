import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BatchEntry } from '../../types/batchEntry';
import type { PackChange } from '../../types/inventoryItem';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

/** Oldest first. */
const initialState: UserData['batch'] = [];

export const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {
    batchEntryAdded: (entries, { payload }: PayloadAction<BatchEntry>) => {
      entries.push(payload);
    },
    batchEntryRemoved: (entries, { payload: entryId }: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== entryId),
    batchChangeReplaced: (entries, { payload }: PayloadAction<{ entryId: string; change: PackChange }>) => {
      const entry = entries.find(({ id }) => id === payload.entryId);
      if (entry) entry.change = payload.change;
    },
    batchFinished: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { batchEntryAdded, batchEntryRemoved, batchChangeReplaced, batchFinished } = batchSlice.actions;
