import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A non-interactive status chip. */
export function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  const colors = usePalette()[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint, borderColor: colors.outline }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.row,
  },
  label: { flexShrink: 1 },
});
