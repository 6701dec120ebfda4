import { createSlice } from '@reduxjs/toolkit';

interface StorageState {
  /** `ready`: the settings are loaded and the app can render. `complete`: every record is loaded. */
  loadPhase: 'starting' | 'ready' | 'complete';
}

const initialState: StorageState = { loadPhase: 'starting' };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadCompleted: (storage) => {
      storage.loadPhase = 'complete';
    },
  },
});

export const { loadCompleted } = storageSlice.actions;
