import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../theme/defineStyles';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenProps {
  title: string;
  /** Shows a back button and a smaller title. Omit on the first screen of a tab. */
  onBack?: () => void;
  /** Controls opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A header above content that does its own scrolling, such as a list. */
export function Screen({ title, onBack, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeAreaInsets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: safeAreaInsets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleGroup}>
          {onBack && <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />}
          <AppText
            variant={onBack ? 'title' : 'display'}
            headingLevel={1}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 12,
  },
  titleGroup: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, gap: 10, maxWidth: '100%' },
  title: { flexShrink: 1, minWidth: 0 },
}));
