import { createSlice } from '@reduxjs/toolkit';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['inventory'] = [];

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});
