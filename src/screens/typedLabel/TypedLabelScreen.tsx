import type { ReactNode } from 'react';

export function TypedLabelScreen(): ReactNode {
  return null;
}
