import { createSlice } from '@reduxjs/toolkit';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['products'] = {};

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});
