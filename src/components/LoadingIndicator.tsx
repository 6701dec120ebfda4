import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';

interface Props {
  label?: string;
}

export function LoadingIndicator({ label }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.success.text} />
      <AppText color="secondary" style={styles.label}>
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 28 },
  label: { textAlign: 'center' },
});
