import type { InventoryGroup } from '../utils/inventoryGroups';

interface LowStockEvaluation {
  /** At or below their threshold, and not yet announced. */
  lowGroups: InventoryGroup[];
  /** No longer low, but still flagged as announced. */
  restockedGroups: InventoryGroup[];
}

export function evaluateLowStock(groups: readonly InventoryGroup[], areAlertsEnabled: boolean): LowStockEvaluation {
  const crossedGroups = groups.filter((group) => group.isLow !== group.lowStockNotified);
  return {
    lowGroups: areAlertsEnabled ? crossedGroups.filter((group) => group.isLow) : [],
    restockedGroups: crossedGroups.filter((group) => !group.isLow),
  };
}
