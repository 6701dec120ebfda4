import { createSlice } from '@reduxjs/toolkit';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['scans'] = [];

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});
