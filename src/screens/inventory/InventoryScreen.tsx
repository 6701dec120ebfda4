import type { ReactNode } from 'react';

export function InventoryScreen(): ReactNode {
  return null;
}
