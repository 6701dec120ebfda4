import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted } from '../dataEvents';

export const DAMAGE_KINDS = ['records', 'settings'] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];

/** `keyList` and `value` name the read that the platform rejected. */
export type LoadFailure = 'keyList' | 'value' | 'newerFormat';

interface StorageState {
  /** `ready`: all but the scans and products are loaded, and the app can render. `complete`: every record is loaded. */
  loadPhase: 'starting' | 'ready' | 'complete';
  /** While set, loading and writing are suspended. */
  loadFailure?: LoadFailure;
  /** Set when stored data was kept aside; persisted until the user dismisses it. */
  damageNotice?: DamageKind;
  hasWriteFailed: boolean;
}

const initialState: StorageState = { loadPhase: 'starting', hasWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    launchDataLoaded: (storage) => {
      storage.loadPhase = 'ready';
    },
    loadCompleted: (storage) => {
      storage.loadPhase = 'complete';
    },
    loadFailureChanged: (storage, action: PayloadAction<LoadFailure | undefined>) => {
      storage.loadFailure = action.payload;
    },
    damageFound: (storage, action: PayloadAction<DamageKind>) => {
      if (storage.damageNotice !== 'settings') storage.damageNotice = action.payload;
    },
    damageNoticeDismissed: (storage) => {
      storage.damageNotice = undefined;
    },
    writeFailureChanged: (storage, action: PayloadAction<boolean>) => {
      storage.hasWriteFailed = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, (storage) => {
      storage.damageNotice = undefined;
    });
  },
});

export const {
  launchDataLoaded,
  loadCompleted,
  loadFailureChanged,
  damageFound,
  damageNoticeDismissed,
  writeFailureChanged,
} = storageSlice.actions;
