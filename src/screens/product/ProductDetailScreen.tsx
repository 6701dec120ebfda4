import type { ReactNode } from 'react';

export function ProductDetailScreen(): ReactNode {
  return null;
}
