import type { ReactNode } from 'react';

export function AlertSettingsScreen(): ReactNode {
  return null;
}
