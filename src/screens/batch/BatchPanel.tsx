import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';

interface Props {
  accessibilityLabel: string;
  hasWarning: boolean;
  children: ReactNode;
}

/** The frame of one scanned product. It is opaque, because it also covers the camera image. */
export function BatchPanel({ accessibilityLabel, hasWarning, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={accessibilityLabel} style={[styles.panel, hasWarning && styles.warning]}>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: {
    gap: 6,
    padding: 12,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  warning: { padding: 10, borderWidth: 3, borderColor: palette.danger.fill },
}));
