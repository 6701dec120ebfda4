import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALERT_APPEARANCE } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScoreBadge } from '../../components/ScoreBadge';
import { useLanguage } from '../../hooks/useLanguage';
import { listAlertLines } from '../../i18n/describeAlert';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { listMainFindings } from '../product/listMainFindings';
import { ProfileChip } from '../product/ProfileChip';
import { ComparisonRow } from './ComparisonRow';
import { findHighestScoring } from './rankProducts';
import { TextComparisonRow, type CellLine } from './TextComparisonRow';

interface Props {
  products: readonly Product[];
  settings: Settings;
}

export function ScoreComparison({ products, settings }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const highestScoring = findHighestScoring(products, settings);

  function listAlerts(product: Product): CellLine[] {
    const alert = checkAlerts(product, settings, language);
    if (!alert) return [];
    if (alert.matches.length === 0) {
      return [{ text: t(`alerts.status.${alert.status}`), color: ALERT_APPEARANCE[alert.status].tone }];
    }
    return listAlertLines(alert, t).map(({ status, text }) => ({
      text,
      color: ALERT_APPEARANCE[status].tone,
      isTinted: true,
    }));
  }

  function listFindings(product: Product): CellLine[] {
    const result = computeScore(product, settings.profile);
    if (result.score === null) return [{ text: t('alerts.status.noData'), color: 'neutral' }];
    const lines = listMainFindings(result, t, language).map(({ label, tone }): CellLine => ({
      text: label,
      color: tone,
      isTinted: true,
    }));
    if (result.isPartial) {
      const fields = result.missingData.map((field) => t(`product.score.missingFields.${field}`)).join(', ');
      lines.push({ text: t('compare.missing', { fields }), color: 'neutral', variant: 'caption' });
    }
    return lines.length > 0 ? lines : [{ text: t('compare.noFindings'), color: 'neutral' }];
  }

  return (
    <Card title={t('compare.score')} accessory={<ProfileChip />}>
      <ComparisonRow
        products={products}
        renderCell={(product) => (
          <>
            <ScoreBadge summary={computeScore(product, settings.profile)} />
            {product === highestScoring && (
              <AppText variant="micro" style={styles.mark}>
                {t('compare.highestScore')}
              </AppText>
            )}
          </>
        )}
      />
      {products.some((product) => checkAlerts(product, settings, language)) && (
        <TextComparisonRow label={t('compare.alerts')} products={products} listLines={listAlerts} />
      )}
      <TextComparisonRow label={t('compare.findings')} products={products} listLines={listFindings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { textAlign: 'center' },
});
