import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { defineStyles } from '../theme/defineStyles';
import { SPACING } from '../theme/metrics';
import { Screen, type ScreenProps } from './Screen';

interface Props extends ScreenProps {
  /** Stays at the bottom of the screen and above the keyboard, such as a form's submit button. */
  footer?: ReactNode;
}

/** Leaves room for the hint or error below the focused field. */
const FOCUSED_FIELD_MARGIN = 56;
/** Without a footer, the submit button follows the field. The iOS number pad has no key that could replace it. */
const INLINE_BUTTON_HEIGHT = 64;

/** A header above a scrolling column of cards that stays clear of the tab bar and the keyboard. */
export function ScrollScreen({ footer, children, ...screenProps }: Props): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={(footer ? footerHeight : INLINE_BUTTON_HEIGHT) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, { paddingBottom: SPACING.gutter + (footer ? 0 : bottomInset) }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ marginBottom: bottomInset }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: SPACING.rowGap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 12,
    backgroundColor: palette.background,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
