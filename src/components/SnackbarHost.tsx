import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { defineStyles } from '../theme/defineStyles';
import { FADE_DURATION_MS, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Props {
  children: ReactNode;
}

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 8000;
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 86;

const ShowSnackbarContext = createContext<(snackbar: Snackbar) => void>(() => undefined);

export function useShowSnackbar(): (snackbar: Snackbar) => void {
  return useContext(ShowSnackbarContext);
}

export function SnackbarHost({ children }: Props): ReactElement {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  const [snackbar, setSnackbar] = useState<Snackbar>();
  useAnnouncement(snackbar?.message, { isUrgent: true });

  useEffect(() => {
    if (!snackbar) return undefined;
    const timer = setTimeout(() => setSnackbar(undefined), snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  function runAction(): void {
    setSnackbar(undefined);
    snackbar?.action?.onPress();
  }

  return (
    <ShowSnackbarContext value={setSnackbar}>
      {children}
      <View role="status" style={[styles.region, { bottom: bottomInset + BOTTOM_OFFSET }]}>
        {snackbar && (
          <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            style={[styles.snackbar, !snackbar.action && styles.passive]}
          >
            <AppText variant="label" style={styles.message}>
              {snackbar.message}
            </AppText>
            {snackbar.action && <Button isCompact variant="text" label={snackbar.action.label} onPress={runAction} />}
          </Animated.View>
        )}
      </View>
    </ShowSnackbarContext>
  );
}

const useStyles = defineStyles((palette) => ({
  region: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: 18,
    paddingRight: 4,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.neutral.outline,
    borderRadius: RADII.sheet,
    boxShadow: '0 6px 20px rgba(12,6,26,0.25)',
  },
  passive: { paddingRight: 18, pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
}));
