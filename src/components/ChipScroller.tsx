import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';

interface Props {
  children: ReactNode;
}

/** One row of filter chips that scrolls across the screen's gutters. */
export function ChipScroller({ children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: 8, paddingHorizontal: SPACING.gutter },
});
