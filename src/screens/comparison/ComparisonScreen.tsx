import type { ReactNode } from 'react';

export function ComparisonScreen(): ReactNode {
  return null;
}
