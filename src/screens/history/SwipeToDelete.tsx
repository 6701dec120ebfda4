import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { defineStyles } from '../../theme/defineStyles';
import { FADE_DURATION_MS, RADII } from '../../theme/metrics';

interface Props {
  /** Identifies the content, because the list reuses one instance for many rows. */
  recyclingKey: string;
  isEnabled: boolean;
  onDragStart: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
/** The release velocity counts as this many seconds of further movement. */
const PROJECTION_SECONDS = 0.05;

/**
 * Calls `onDelete` when `children` are swiped out to the left. `ReanimatedSwipeable` would mount two gesture detectors
 * and six animated views for each row.
 */
export function SwipeToDelete({ recyclingKey, isEnabled, onDragStart, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useLayoutEffect(() => offset.set(0), [offset, recyclingKey]);

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onDragStart))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isDeleted = isCompleted && translationX + velocityX * PROJECTION_SECONDS < -DELETE_DISTANCE;
      offset.set(
        withTiming(isDeleted ? -width : 0, { duration: FADE_DURATION_MS }, (isFinished) => {
          if (isDeleted && isFinished) scheduleOnRN(onDelete);
        }),
      );
    });

  return (
    <View style={styles.container}>
      <View style={styles.background}>
        <Icon name="trash" size={24} color="onFill" />
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { overflow: 'hidden', borderRadius: RADII.row },
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Without the margin, the colour shows through the antialiased corners of the content.
    margin: 1,
    paddingRight: 26,
    backgroundColor: palette.danger.fill,
    borderRadius: RADII.row,
  },
}));
