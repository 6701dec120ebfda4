import type { ReactNode } from 'react';

export function DeletionSection(): ReactNode {
  return null;
}
