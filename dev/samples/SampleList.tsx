import type { ReactNode } from 'react';

export function SampleList(_props: { onClose: () => void }): ReactNode {
  return null;
}
