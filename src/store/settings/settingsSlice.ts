import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';
import { allDataDeleted } from '../dataEvents';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, ({ disclaimerAccepted, notificationPermission }) => ({
      ...DEFAULT_SETTINGS,
      disclaimerAccepted,
      notificationPermission,
    }));
  },
});

export const { settingsChanged } = settingsSlice.actions;
