import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';

interface Props {
  frameHeight: number;
}

const SWEEP_DURATION_MS = 1600;
const FRAME_INSET = 18;

export function SweepLine({ frameHeight }: Props): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(-1);
  const amplitude = frameHeight / 2 - FRAME_INSET;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * amplitude }] }));

  useEffect(() => {
    const sweep = withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.sin) });
    progress.set(withRepeat(sweep, -1, true));
  }, [progress]);

  return <Animated.View testID="sweep-line" style={[styles.line, offsetStyle]} />;
}

const useStyles = defineStyles((palette) => ({
  line: {
    height: 3,
    marginHorizontal: FRAME_INSET,
    backgroundColor: palette.success.fill,
    borderRadius: RADII.round,
    boxShadow: `0 0 12px ${palette.success.fill}`,
  },
}));
