import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <AppText color="secondary">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: SPACING.rowGap, paddingBottom: SPACING.gutter },
  track: { borderRadius: RADII.round, backgroundColor: palette.neutral.tint, overflow: 'hidden' },
  fill: { height: 10, minWidth: 10, borderRadius: RADII.round, backgroundColor: palette.success.text },
}));
