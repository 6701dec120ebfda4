import type { ReactNode } from 'react';

export function BatchSummaryScreen(): ReactNode {
  return null;
}
