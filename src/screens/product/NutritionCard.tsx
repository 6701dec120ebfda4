import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { describeNutritionBasis } from '../../i18n/describeNutritionBasis';
import { NUTRIMENT_KEYS, type Product } from '../../types/product';
import { getNutriments } from '../../utils/productFields';
import { NutrimentRow } from './NutrimentRow';

interface Props {
  product: Product;
}

export function NutritionCard({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const nutriments = getNutriments(product);
  const basis = (
    <AppText variant="caption" color="secondary">
      {describeNutritionBasis(product, t)}
    </AppText>
  );
  return (
    <Card title={t('product.nutrition.title')} accessory={basis}>
      {NUTRIMENT_KEYS.map((key) => (
        <Fragment key={key}>
          <Divider />
          <NutrimentRow
            nutrimentKey={key}
            amount={nutriments[key]}
            isTyped={product.userLabel?.nutriments[key] !== undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
