import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useEffect, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The size of the whole collection, when `data` is one page of it. */
  recordCount?: number;
}

/** FlashList otherwise keeps the previous first row in place, which hides a row added above it. */
const SCROLL_ANCHORING = { disabled: true };
/** The default on phones. In browsers it is twice that, and every search keystroke renders those rows too. */
const DRAW_DISTANCE = 250;

const DOUBLE_TAP_INTERVAL_MS = 350;

/** True for a moment after `count` drops by one, while a double tap would hit the row that has moved up. */
function useWasRowRemoved(count: number): boolean {
  const [change, setChange] = useState({ count, isRemoval: false });
  if (count !== change.count) setChange({ count, isRemoval: count === change.count - 1 });

  useEffect(() => {
    if (!change.isRemoval) return undefined;
    const timer = setTimeout(() => setChange({ ...change, isRemoval: false }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [change]);

  return change.isRemoval;
}

/**
 * A FlashList that fills a screen. Omit `keyExtractor`: cells are mounted in the order in which their keys were created,
 * so with id keys a row added at the top comes last in focus order.
 */
export function RecycledList<Item>({ recordCount, ...listProps }: Props<Item>): ReactElement {
  const isFocused = useIsFocused();
  const wasRowRemoved = useWasRowRemoved(recordCount ?? listProps.data?.length ?? 0);
  const isBrowser = Platform.OS === 'web';
  return (
    // Browsers measure every row of a covered screen as 0 high, and FlashList would then mount all of them.
    <Activity mode={isBrowser && !isFocused ? 'hidden' : 'visible'}>
      <View style={styles.container}>
        <FlashList
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          // In browsers this mode also blurs a search field when the list scrolls to its top.
          keyboardDismissMode={isBrowser ? 'none' : 'on-drag'}
          {...listProps}
        />
        {wasRowRemoved && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Activity>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
