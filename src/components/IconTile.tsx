import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/PaletteContext';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  size: number;
}

export function IconTile({ icon, tone, size }: Props): ReactElement {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
