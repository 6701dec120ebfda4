import { evaluateLowStock } from '../../reminders/evaluateLowStock';
import type { SystemScheduler } from '../../types/notificationScheduler';
import { groupInventory, type InventoryGroup } from '../../utils/inventoryGroups';
import { lowStockFlagsChanged } from '../inventory/inventorySlice';
import type { StoreAccess } from '../storeTypes';
import { composeLowStockAlert } from './composeNotification';

function setFlags(store: StoreAccess, groups: InventoryGroup[], lowStockNotified: boolean): void {
  const entries = groups.flatMap(({ items }) => items.map(({ id }) => [id, lowStockNotified] as const));
  if (entries.length > 0) store.dispatch(lowStockFlagsChanged(Object.fromEntries(entries)));
}

/** Sends one alert for all products that are low and unannounced, and updates `lowStockNotified`. */
export async function sendLowStockAlert(scheduler: SystemScheduler, store: StoreAccess): Promise<void> {
  const state = store.getState();
  const { lowStockAlerts, notificationPermission } = state.settings;
  const { lowGroups, restockedGroups } = evaluateLowStock(
    groupInventory(state.inventory),
    lowStockAlerts && notificationPermission === 'granted',
  );
  setFlags(store, restockedGroups, false);
  if (lowGroups.length === 0) return;

  // The flags are set before the await, so that a restock during the call clears them.
  setFlags(store, lowGroups, true);
  try {
    await scheduler.presentNotification(composeLowStockAlert(state, lowGroups));
  } catch (error) {
    setFlags(store, lowGroups, false);
    throw error;
  }
}
