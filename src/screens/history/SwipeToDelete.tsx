import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';

interface Props {
  /** Identifies the content, because the list reuses one instance for many rows. */
  recyclingKey: string;
  isEnabled: boolean;
  onDragStart: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const DELETE_DISTANCE = 110;
const SPRING_OPTIONS = { mass: 0.4 };

/** Calls `onDelete` when `children` are swiped out to the left. */
export function SwipeToDelete({ recyclingKey, isEnabled, onDragStart, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [recyclingKey]);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={DELETE_DISTANCE}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpenStartDrag={onDragStart}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.background}>
          <Icon name="trash" size={24} color="onFill" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { borderRadius: RADII.row },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 26,
    backgroundColor: palette.danger.fill,
  },
}));
