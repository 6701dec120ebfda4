import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { MaxFontScaleContext } from '../../theme/fontScale';
import { SPACING } from '../../theme/metrics';

interface Props {
  header: ReactNode;
  footer: ReactNode;
}

/** Larger text would cover the camera image. The batch summary repeats each read at the full text size. */
const MAX_OVERLAY_FONT_SCALE = 1.3;

/** Floats `header` and `footer` over the camera image, and scrolls when large text makes them overflow. */
export function CameraControls({ header, footer }: Props): ReactElement {
  const insets = { top: useSafeAreaInsets().top, bottom: useBottomInset() };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, { top: insets.top }]}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.cardGap }]}
    >
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <View style={styles.group}>{header}</View>
        <View style={styles.group}>{footer}</View>
      </MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.rowGap, paddingTop: 12, paddingHorizontal: 16 },
  group: { gap: SPACING.rowGap },
});
