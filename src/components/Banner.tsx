import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  role?: 'alert' | 'status';
  /** Actions or tags below the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, role, children }: Props): ReactElement {
  const colors = usePalette()[tone];
  return (
    <View role={role} style={[styles.banner, { backgroundColor: colors.tint, borderColor: colors.outline }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="heading" color={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 14, borderWidth: 1, borderRadius: RADII.row },
  content: { flex: 1, gap: 6 },
});
