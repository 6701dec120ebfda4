import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { useLanguage } from '../../hooks/useLanguage';
import { findHighlights } from '../../scoring/findHighlights';
import type { Product } from '../../types/product';
import type { Highlight, Profile } from '../../types/score';
import { getIngredientsText } from '../../utils/productFields';
import { HighlightedText } from './HighlightedText';

interface Props {
  product: Product;
  profile: Profile;
  onSelect: (highlight: Highlight) => void;
}

export function IngredientsCard({ product, profile, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // The score and the allergen check read both lists, so both are displayed.
  const [typedList, fetchedList] = useMemo(
    () =>
      [product.userLabel?.ingredientsText, getIngredientsText({ ...product, userLabel: undefined }, language)].map(
        (text) => (text ? { text, highlights: findHighlights(product, text, profile) } : undefined),
      ),
    [product, language, profile],
  );
  return (
    <Card
      title={t('product.ingredients.title')}
      accessory={typedList && <Tag tone="primary" label={t('product.ownEntry.tag')} />}
    >
      {typedList && <HighlightedText {...typedList} onSelect={onSelect} />}
      {typedList && fetchedList && (
        <AppText variant="label" color="secondary">
          {t('product.ingredients.databaseList')}
        </AppText>
      )}
      {fetchedList && <HighlightedText {...fetchedList} onSelect={onSelect} />}
      {!typedList && !fetchedList && <AppText color="secondary">{t('common.notAvailable')}</AppText>}
      {[typedList, fetchedList].some((list) => list?.highlights.length) && (
        <AppText variant="caption" color="secondary">
          {t('product.ingredients.tapHint')}
        </AppText>
      )}
    </Card>
  );
}
