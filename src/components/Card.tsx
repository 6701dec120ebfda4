import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface Props {
  title?: string;
  /** Displayed opposite `title`. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, accessory, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="heading" headingLevel={2} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACING.rowGap,
    padding: SPACING.cardPadding,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  title: { flexShrink: 1 },
}));
