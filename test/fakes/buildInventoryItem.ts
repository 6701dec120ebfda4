import type { InventoryItem } from '../../src/types/inventoryItem';

let itemCount = 0;

/** One undated piece with a unique id and name, so that it forms its own group unless `overrides` says otherwise. */
export function buildInventoryItem(overrides: Partial<InventoryItem> = {}): InventoryItem {
  itemCount += 1;
  return {
    id: `item-${itemCount}`,
    name: `Item ${itemCount}`,
    quantity: 1,
    unit: 'pcs',
    reminderLeadDays: 3,
    notificationIds: [],
    lowStockNotified: false,
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  };
}
