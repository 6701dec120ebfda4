import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList otherwise keeps the previous first row in place, which hides a row added above it. */
const SCROLL_ANCHORING = { disabled: true };

/**
 * A FlashList that fills a screen. Omit `keyExtractor`: cells are mounted in the order in which their keys were created,
 * so with id keys a row added at the top comes last in focus order.
 */
export function RecycledList<Item>(listProps: Props<Item>): ReactElement {
  const isFocused = useIsFocused();
  const isBrowser = Platform.OS === 'web';
  return (
    // Browsers measure every row of a covered screen as 0 high, and FlashList would then mount all of them.
    <Activity mode={isBrowser && !isFocused ? 'hidden' : 'visible'}>
      <FlashList
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        // In browsers this mode also blurs a search field when the list scrolls to its top.
        keyboardDismissMode={isBrowser ? 'none' : 'on-drag'}
        {...listProps}
      />
    </Activity>
  );
}
