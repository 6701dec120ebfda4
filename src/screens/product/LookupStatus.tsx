import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { retryLookup } from '../../store/lookup/retryLookup';
import { usePalette } from '../../theme/PaletteContext';
import type { LookupNotice } from './describeLookup';

interface Props {
  barcode: string;
  notice: LookupNotice;
  /** A banner instead of a card, for a product that the user has already named or described. */
  isCompact: boolean;
}

const ICON_SIZE = 64;

export function LookupStatus({ barcode, notice, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const palette = usePalette();
  const { kind, tone, icon, title, message } = notice;

  function requestRetry(): void {
    // Without a connection the lookup fails at once, and nothing else on the screen would change.
    showSnackbar({ message: t('product.lookup.retrying') });
    void dispatch(retryLookup(barcode));
  }

  const retryButton = kind === 'failed' && (
    <Button variant="secondary" isCompact={isCompact} icon="refresh" label={t('common.retry')} onPress={requestRetry} />
  );

  if (isCompact) {
    return (
      <Banner role="status" tone={tone} icon={icon} title={title} message={message}>
        {retryButton && <WrapRow>{retryButton}</WrapRow>}
      </Banner>
    );
  }

  return (
    <Card style={styles.card}>
      {kind === 'loading' ? (
        <ActivityIndicator aria-hidden size="large" color={palette.success.text} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
      )}
      <View role="status" style={styles.text}>
        <AppText variant="title" headingLevel={2} style={styles.line}>
          {title}
        </AppText>
        <AppText color="secondary" style={styles.line}>
          {message}
        </AppText>
      </View>
      {retryButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16, paddingVertical: 28 },
  spinner: { height: ICON_SIZE },
  text: { alignSelf: 'stretch', gap: 8 },
  line: { textAlign: 'center' },
});
