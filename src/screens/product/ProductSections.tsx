import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergenCard } from '../../components/AllergenCard';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../hooks/useAppStore';
import type { Product } from '../../types/product';
import { getProductType } from '../../utils/productFields';
import { AdditivesCard } from './AdditivesCard';
import { DatabaseRatingsCard } from './DatabaseRatingsCard';
import { IngredientSheet, type ScoredIngredient } from './IngredientSheet';
import { IngredientsCard } from './IngredientsCard';
import { InventoryAction } from './InventoryAction';
import { NutritionCard } from './NutritionCard';
import { OwnEntryCard } from './OwnEntryCard';
import { SourceFooter } from './SourceFooter';
import { SuggestionsCard } from './SuggestionsCard';

interface Props {
  product: Product;
  onAddToInventory: () => void;
  onTypeLabel: () => void;
  onOpenProduct: (barcode: string) => void;
  onCompare: (barcodes: string[]) => void;
}

/** The cards below the score. */
export const ProductSections = memo(function ProductSections({
  product,
  onAddToInventory,
  onTypeLabel,
  onOpenProduct,
  onCompare,
}: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector((state) => state.settings.profile);
  const selectedAllergens = useAppSelector((state) => state.settings.allergens);
  const [selection, setSelection] = useState<ScoredIngredient>();
  return (
    <>
      <InventoryAction barcode={product.barcode} onAdd={onAddToInventory} />
      {(product.status === 'found' || product.userLabel) && (
        <>
          <AllergenCard product={product} selectedAllergens={selectedAllergens} />
          <IngredientsCard product={product} profile={profile} onSelect={setSelection} />
          <AdditivesCard product={product} profile={profile} onSelect={setSelection} />
          {getProductType(product) === 'food' && <NutritionCard product={product} />}
          {product.userLabel ? (
            <OwnEntryCard barcode={product.barcode} onChange={onTypeLabel} />
          ) : (
            <Button
              isCompact
              variant="text"
              icon="create-outline"
              label={t('product.label.correct')}
              onPress={onTypeLabel}
            />
          )}
          <DatabaseRatingsCard product={product} />
          <SuggestionsCard product={product} onOpenProduct={onOpenProduct} onCompare={onCompare} />
        </>
      )}
      <SourceFooter product={product} />
      {selection && <IngredientSheet ingredient={selection} onClose={() => setSelection(undefined)} />}
    </>
  );
});
