import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';

/** A floating capsule that blurs the content behind it. */
export function BlurPanel({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { scheme } = usePalette();
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.capsule, style]}>
      <BlurView aria-hidden intensity={40} tint={scheme} style={StyleSheet.absoluteFill}>
        <View style={styles.overlay} />
      </BlurView>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  capsule: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.tabBar,
    boxShadow: '0 6px 20px rgba(12,6,26,0.16)',
  },
  // Android blurs only a BlurTargetView, so text would show through a translucent surface.
  overlay: { flex: 1, backgroundColor: Platform.OS === 'android' ? palette.surface : palette.translucentSurface },
}));
