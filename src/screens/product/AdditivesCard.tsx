import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { PointsText } from '../../components/PointsText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { getAdditiveText } from '../../i18n/additiveText';
import { computeScore } from '../../scoring/computeScore';
import { listAdditives } from '../../scoring/listAdditives';
import { sumIngredientFactors } from '../../scoring/sumIngredientFactors';
import { getPointsTone } from '../../theme/ruleTone';
import type { Product } from '../../types/product';
import type { Profile } from '../../types/score';
import { getProductType } from '../../utils/productFields';
import type { ScoredIngredient } from './IngredientSheet';

interface Props {
  product: Product;
  profile: Profile;
  onSelect: (ingredient: ScoredIngredient) => void;
}

const COLLAPSED_ROW_COUNT = 6;

/** Each additive of `product` with the sum of its factors, the largest deduction first. */
function listScoredAdditives(product: Product, profile: Profile): ScoredIngredient[] {
  const { factors } = computeScore(product, profile);
  return listAdditives(product)
    .map((key) => sumIngredientFactors(factors, { kind: 'additive', key, productType: getProductType(product) }))
    .sort((left, right) => left.points - right.points);
}

export function AdditivesCard({ product, profile, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const additives = listScoredAdditives(product, profile);
  const visibleAdditives = additives.filter(
    ({ points }, index) => isExpanded || points < 0 || index < COLLAPSED_ROW_COUNT,
  );

  if (additives.length === 0) {
    const { score, missingData } = computeScore(product, profile);
    const hasList =
      score !== null && !missingData.includes('ingredients') && !missingData.includes('readableIngredients');
    return (
      <Card title={t('product.additives.title')}>
        <AppText color="secondary">{t(hasList ? 'product.additives.none' : 'common.notAvailable')}</AppText>
      </Card>
    );
  }

  return (
    <Card title={t('product.additives.title')} accessory={<Tag label={String(additives.length)} />} style={styles.card}>
      <View>
        {visibleAdditives.map((additive) => {
          const text = getAdditiveText(additive.rule.key, getProductType(product), language);
          return (
            <Fragment key={additive.rule.key}>
              <Divider />
              <Touchable onPress={() => onSelect(additive)} style={styles.row}>
                <View style={styles.text}>
                  <AppText>{text.label}</AppText>
                  {text.function !== undefined && (
                    <AppText variant="caption" color="secondary" numberOfLines={2}>
                      {text.function}
                    </AppText>
                  )}
                </View>
                {additive.points < 0 && (
                  <PointsText variant="heading" color={getPointsTone(additive.points)} points={additive.points} />
                )}
                <Icon name="chevron-forward" size={18} color="secondary" />
              </Touchable>
            </Fragment>
          );
        })}
        {visibleAdditives.length < additives.length && (
          <Button
            isCompact
            variant="text"
            icon="chevron-down"
            label={t('product.additives.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 9 },
  text: { flex: 1 },
});
