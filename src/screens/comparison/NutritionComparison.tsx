import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useLanguage } from '../../hooks/useLanguage';
import { describeNutritionBasis } from '../../i18n/describeNutritionBasis';
import { formatNutriment } from '../../i18n/formatNutriment';
import { meetsThreshold, NUTRITION_THRESHOLDS } from '../../scoring/nutritionThresholds';
import { getPointsTone } from '../../theme/ruleTone';
import { NUTRIMENT_KEYS, type NutrimentKey, type Product } from '../../types/product';
import { findLowestAmount, getComparedAmount } from './rankProducts';
import { TextComparisonRow, type CellLine } from './TextComparisonRow';

interface Props {
  products: readonly Product[];
}

export function NutritionComparison({ products }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [firstBasis, otherBasis] = new Set(products.map((product) => describeNutritionBasis(product, t)));

  function listAmountLines(product: Product, key: NutrimentKey): CellLine[] {
    const amount = getComparedAmount(product, key);
    if (amount === undefined) return [{ text: t('compare.notAvailable'), color: 'neutral', variant: 'caption' }];
    const amountLine: CellLine = { text: formatNutriment(key, amount, language), variant: 'heading' };
    const rule = NUTRITION_THRESHOLDS[key];
    if (rule && meetsThreshold(amount, rule)) {
      return [amountLine, { text: t('product.nutrition.high'), color: getPointsTone(rule.points), variant: 'micro' }];
    }
    if (rule && rule.points < 0 && findLowestAmount(products, key) === product) {
      return [amountLine, { text: t('compare.lowest'), color: 'success', variant: 'micro' }];
    }
    return [amountLine];
  }

  const sharedBasis = otherBasis === undefined && (
    <AppText variant="caption" color="secondary">
      {firstBasis}
    </AppText>
  );
  return (
    <Card title={t('product.nutrition.title')} accessory={sharedBasis}>
      {!sharedBasis && (
        <TextComparisonRow
          label={t('compare.differentBases')}
          products={products}
          listLines={(product) => [{ text: describeNutritionBasis(product, t), color: 'warning' }]}
        />
      )}
      {NUTRIMENT_KEYS.map((key) => (
        <TextComparisonRow
          key={key}
          label={t(`product.nutrition.nutrients.${key}`)}
          products={products}
          listLines={(product) => listAmountLines(product, key)}
        />
      ))}
    </Card>
  );
}
