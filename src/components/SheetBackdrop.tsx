import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { defineStyles } from '../theme/defineStyles';

interface Props {
  /** -1 while the sheet is closed and 0 while it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Below this index the sheet is still opening, and a press is the second half of a double tap. */
const MIN_PRESSABLE_INDEX = -0.05;

export function SheetBackdrop({ animatedIndex, onPress }: Props): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={() => animatedIndex.get() > MIN_PRESSABLE_INDEX && onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
}));
