import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ShoppingLine } from '../../types/shoppingLine';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['shoppingLines'] = [];

export const shoppingLinesSlice = createSlice({
  name: 'shoppingLines',
  initialState,
  reducers: {
    shoppingLineSaved: (lines, { payload: line }: PayloadAction<ShoppingLine>) => {
      const index = lines.findIndex(({ id }) => id === line.id);
      lines[index === -1 ? lines.length : index] = line;
    },
    shoppingLineRemoved: (lines, { payload: lineId }: PayloadAction<string>) => lines.filter(({ id }) => id !== lineId),
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { shoppingLineSaved, shoppingLineRemoved } = shoppingLinesSlice.actions;
