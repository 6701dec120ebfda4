import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_APPEARANCE } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { detectAllergens } from '../../scoring/allergens/detectAllergens';
import type { Product } from '../../types/product';
import { TextComparisonRow, type CellLine } from './TextComparisonRow';

interface Props {
  products: readonly Product[];
}

const STATUSES = ['contains', 'mayContain'] as const;

export function AllergenComparison({ products }: Props): ReactElement {
  const { t } = useTranslation();

  function listAllergens(product: Product, status: (typeof STATUSES)[number]): CellLine[] {
    const report = detectAllergens(product);
    if (report[status].length === 0) {
      const emptyStatus = report.hasData ? 'noneListed' : 'noData';
      return [{ text: t(`alerts.status.${emptyStatus}`), color: ALERT_APPEARANCE[emptyStatus].tone }];
    }
    return report[status].map((allergen) => ({
      text: t(`alerts.allergens.${allergen}`),
      color: ALERT_APPEARANCE[status].tone,
    }));
  }

  return (
    <Card title={t('alerts.cardTitle')}>
      {STATUSES.map((status) => (
        <TextComparisonRow
          key={status}
          label={t(`alerts.status.${status}`)}
          products={products}
          listLines={(product) => listAllergens(product, status)}
        />
      ))}
      <AppText variant="caption" color="secondary">
        {t('alerts.checkPack')}
      </AppText>
    </Card>
  );
}
