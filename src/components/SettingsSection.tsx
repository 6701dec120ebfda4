import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: Props): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.section}>
      {/* textTransform ignores the app's language, which breaks the Turkish dotted İ. */}
      <AppText variant="overline" color="secondary" headingLevel={2} aria-label={title}>
        {title.toLocaleUpperCase(language)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.rowGap, marginBottom: 10 },
});
