import type { ReactNode } from 'react';

export function ShoppingListScreen(): ReactNode {
  return null;
}
