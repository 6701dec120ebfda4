import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProductRowLayout } from '../../components/ProductRowLayout';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import { getProductName } from '../../utils/productFields';
import { useSuggestions } from './useSuggestions';

interface Props {
  product: Product;
  onOpenProduct: (barcode: string) => void;
  onCompare: (barcodes: string[]) => void;
}

const COMPARED_SUGGESTION_COUNT = 2;

export function SuggestionsCard({ product, onOpenProduct, onCompare }: Props): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions(product);
  if (suggestions.length === 0) return null;

  const comparedProducts = [product, ...suggestions.slice(0, COMPARED_SUGGESTION_COUNT)];
  return (
    <Card title={t('product.suggestions.title')}>
      <AppText variant="caption" color="secondary">
        {t('product.suggestions.message')}
      </AppText>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.barcode} product={suggestion} onOpenProduct={onOpenProduct} />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="git-compare-outline"
        label={t('product.suggestions.compare')}
        onPress={() => onCompare(comparedProducts.map(({ barcode }) => barcode))}
      />
    </Card>
  );
}

function SuggestionRow({ product, onOpenProduct }: Omit<Props, 'onCompare'>): ReactElement {
  const { t } = useTranslation();
  const name = getProductName(product, useLanguage()) ?? t('common.unnamedProduct');
  const result = useAppSelector((state) => computeScore(product, state.settings.profile));
  return (
    <Touchable onPress={() => onOpenProduct(product.barcode)}>
      <ProductRowLayout product={product} name={name} score={result}>
        {product.brand !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {product.brand}
          </AppText>
        )}
      </ProductRowLayout>
    </Touchable>
  );
}
