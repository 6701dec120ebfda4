import { Platform } from 'react-native';

/** FlashList props for a list below a search field. */
export const SEARCHABLE_LIST_PROPS = {
  // FlashList otherwise keeps the previous first row in place, which hides a new row above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  // In a browser `on-drag` also blurs the search field when the list scrolls to its top.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
