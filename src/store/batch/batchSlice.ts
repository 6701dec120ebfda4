import { createSlice } from '@reduxjs/toolkit';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['batch'] = [];

export const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});
