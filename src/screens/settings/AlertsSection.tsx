import type { ReactNode } from 'react';

export function AlertsSection(): ReactNode {
  return null;
}
