import { useCallback, type RefCallback } from 'react';

/** Returns a ref that focuses a modal and calls `onEscape` for the Escape key. */
export function useModalFocus(onEscape: () => void): RefCallback<HTMLElement> {
  return useCallback(
    (modal) => {
      if (!modal) return undefined;
      if (!modal.contains(document.activeElement)) modal.focus({ preventScroll: true });
      // A Modal opened on keydown would close on the keyup of the same press.
      const handleKey = ({ key }: KeyboardEvent): void => (key === 'Escape' ? onEscape() : undefined);
      modal.addEventListener('keyup', handleKey);
      return () => modal.removeEventListener('keyup', handleKey);
    },
    [onEscape],
  );
}
