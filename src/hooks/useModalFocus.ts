import type { Ref } from 'react';
import type { View } from 'react-native';

/** On phones the screen reader moves the focus, and the system's back gesture closes a modal. */
export function useModalFocus(_onEscape: () => void): Ref<View> | undefined {
  return undefined;
}
