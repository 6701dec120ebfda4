import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBarcodesByCheck } from '../../store/batch/batchSelectors';
import { SPACING } from '../../theme/metrics';
import { WarningLine } from './WarningLine';

export function BatchSummaryHeader(): ReactElement {
  const { t } = useTranslation();
  const { warning, unchecked } = useAppSelector(selectBarcodesByCheck);
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="secondary">
        {t('scan.summary.saved')}
      </AppText>
      {warning.length > 0 && (
        <Banner
          role="alert"
          tone="danger"
          icon="warning"
          title={t('scan.batch.warningCount', { count: warning.length })}
        >
          {warning.map((barcode) => (
            <WarningLine key={barcode} barcode={barcode} />
          ))}
        </Banner>
      )}
      {unchecked.length > 0 && (
        <Banner
          tone="neutral"
          icon="help-circle-outline"
          title={t('scan.batch.uncheckedCount', { count: unchecked.length })}
          message={t('scan.summary.uncheckedHint')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.rowGap, paddingBottom: SPACING.cardGap },
});
