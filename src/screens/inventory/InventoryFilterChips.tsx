import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { Sheet } from '../../components/Sheet';
import { WrapRow } from '../../components/WrapRow';
import { ALLERGENS, type Allergen } from '../../types/allergen';
import { STOCK_FILTERS } from '../../utils/inventoryFilters';
import type { InventoryFilter } from './useInventoryList';

interface Props {
  filter: InventoryFilter;
  onChange: (filter: InventoryFilter) => void;
}

export const InventoryFilterChips = memo(function InventoryFilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosingAllergen, setIsChoosingAllergen] = useState(false);
  const selectedAllergen = filter.kind === 'allergen' ? filter.allergen : undefined;

  function selectAllergen(allergen: Allergen): void {
    setIsChoosingAllergen(false);
    onChange({ kind: 'allergen', allergen });
  }

  return (
    <>
      <ChipScroller>
        <Chip label={t('common.all')} isSelected={filter.kind === 'all'} onPress={() => onChange({ kind: 'all' })} />
        <Chip
          label={selectedAllergen ? t(`alerts.allergens.${selectedAllergen}`) : t('inventory.filters.allergen')}
          isSelected={selectedAllergen !== undefined}
          onPress={() => setIsChoosingAllergen(true)}
        />
        {STOCK_FILTERS.map((stockFilter) => (
          <Chip
            key={stockFilter}
            label={t(`inventory.filters.${stockFilter}`)}
            isSelected={filter.kind === 'stock' && filter.stockFilter === stockFilter}
            onPress={() => onChange({ kind: 'stock', stockFilter })}
          />
        ))}
        <Chip
          label={t('inventory.filters.caution')}
          isSelected={filter.kind === 'caution'}
          onPress={() => onChange({ kind: 'caution' })}
        />
      </ChipScroller>
      {isChoosingAllergen && (
        <Sheet title={t('inventory.check.chooseAllergen')} onClose={() => setIsChoosingAllergen(false)}>
          <WrapRow>
            {ALLERGENS.map((allergen) => (
              <Chip
                key={allergen}
                label={t(`alerts.allergens.${allergen}`)}
                isSelected={allergen === selectedAllergen}
                onPress={() => selectAllergen(allergen)}
              />
            ))}
          </WrapRow>
          <AppText variant="caption" color="secondary">
            {t('alerts.settings.peanutHint')}
          </AppText>
        </Sheet>
      )}
    </>
  );
});
