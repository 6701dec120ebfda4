import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectGroup, selectItem } from '../../store/inventory/inventorySelectors';
import { getGroupKey } from '../../utils/inventoryGroups';
import type { ItemFormSource } from '../../utils/itemForm';
import { ItemForm } from './ItemForm';

export function InventoryItemScreen({ navigation, route }: RootScreenProps<'InventoryItem'>): ReactElement {
  const { t } = useTranslation();
  const { itemId, expiryDate } = route.params;
  const item = useAppSelector((state) => selectItem(state, itemId));
  const groupKey = item ? getGroupKey(item) : route.params.barcode;
  const group = useAppSelector((state) => (groupKey === undefined ? undefined : selectGroup(state, groupKey)));
  // A snapshot, so that saving or deleting does not change the form while it slides away.
  const [source, setSource] = useState<ItemFormSource>({
    item,
    group,
    expiryDate,
    barcode: item?.barcode ?? route.params.barcode,
  });

  function openProduct(barcode: string): void {
    navigation.popTo('Tabs', {
      screen: 'inventory',
      params: { screen: 'ProductDetail', params: { barcode }, initial: false },
    });
  }

  if (itemId !== undefined && !source.group) {
    return (
      <ScrollScreen title={t('inventory.form.editTitle')} onBack={navigation.goBack}>
        <EmptyState
          icon="file-tray-outline"
          tone="neutral"
          title={t('inventory.missing.title')}
          message={t('inventory.missing.message')}
          action={{
            label: t('inventory.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'inventory' }),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ItemForm
      key={source.item?.id}
      source={source}
      onBack={navigation.goBack}
      onSelectItem={(selectedItem) => setSource({ ...source, item: selectedItem })}
      onOpenProduct={itemId === undefined ? undefined : openProduct}
    />
  );
}
