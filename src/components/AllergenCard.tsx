import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { detectAllergens } from '../scoring/allergens/detectAllergens';
import type { Allergen } from '../types/allergen';
import type { Product } from '../types/product';
import { AllergenTags } from './AllergenTags';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  product: Product;
  selectedAllergens: readonly Allergen[];
}

export function AllergenCard({ product, selectedAllergens }: Props): ReactElement {
  const { t } = useTranslation();
  const report = detectAllergens(product);
  return (
    <Card title={t('alerts.cardTitle')}>
      <AllergenTags report={report} selectedAllergens={selectedAllergens} />
      <AppText variant="caption" color="secondary">
        {t(report.hasData ? 'alerts.checkPack' : 'alerts.noDataHint')}
      </AppText>
    </Card>
  );
}
