import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { InventoryItem } from '../../types/inventoryItem';
import type { UserData } from '../../types/userData';
import { allDataDeleted } from '../dataEvents';

const initialState: UserData['inventory'] = [];

// Reducers read the original array and return a frozen one, so that Immer visits no item.
function setItemField<Field extends keyof InventoryItem>(
  draft: InventoryItem[],
  field: Field,
  valuesById: Record<string, InventoryItem[Field]>,
): InventoryItem[] {
  const values = new Map(Object.entries(valuesById));
  if (values.size === 0) return draft;
  return freeze(
    original(draft)!.map((item) => (values.has(item.id) ? { ...item, [field]: values.get(item.id) } : item)),
  );
}

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState,
  reducers: {
    itemsChanged: (draft, action: PayloadAction<{ savedItems: InventoryItem[]; removedIds: string[] }>) => {
      const items = [...original(draft)!];
      for (const item of action.payload.savedItems) {
        const index = items.findIndex(({ id }) => id === item.id);
        items[index === -1 ? items.length : index] = item;
      }
      const { removedIds } = action.payload;
      return freeze(removedIds.length > 0 ? items.filter(({ id }) => !removedIds.includes(id)) : items);
    },
    /** The payload is keyed by item id. Unknown ids are ignored, and `updatedAt` does not change. */
    notificationIdsChanged: (draft, action: PayloadAction<Record<string, string[]>>) =>
      setItemField(draft, 'notificationIds', action.payload),
    /** The payload is keyed by item id. Unknown ids are ignored, and `updatedAt` does not change. */
    lowStockFlagsChanged: (draft, action: PayloadAction<Record<string, boolean>>) =>
      setItemField(draft, 'lowStockNotified', action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { itemsChanged, notificationIdsChanged, lowStockFlagsChanged } = inventorySlice.actions;
