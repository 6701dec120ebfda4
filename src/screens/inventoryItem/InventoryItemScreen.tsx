import type { ReactNode } from 'react';

export function InventoryItemScreen(): ReactNode {
  return null;
}
