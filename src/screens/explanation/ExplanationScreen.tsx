import type { ReactNode } from 'react';

export function ExplanationScreen(): ReactNode {
  return null;
}
