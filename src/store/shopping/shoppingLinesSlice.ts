import { createSlice } from '@reduxjs/toolkit';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['shoppingLines'] = [];

export const shoppingLinesSlice = createSlice({
  name: 'shoppingLines',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});
