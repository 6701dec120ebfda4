import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { describePack, describeQuantity } from '../../i18n/inventoryText';
import type { InventoryItem } from '../../types/inventoryItem';
import type { InventoryGroup } from '../../utils/inventoryGroups';

interface Props {
  group: InventoryGroup;
  /** `undefined` while the form holds a new item. */
  selectedItem: InventoryItem | undefined;
  onSelectItem: (item: InventoryItem | undefined) => void;
  onOpenProduct?: () => void;
}

/** The product's total, and the choice of which of its dates the form edits. */
export function PackChooser({ group, selectedItem, onSelectItem, onOpenProduct }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card
      title={t('inventory.form.atHome', { quantity: describeQuantity(group.total, group.unit, t) })}
      accessory={
        onOpenProduct && (
          <Button isCompact variant="text" label={t('inventory.form.openProduct')} onPress={onOpenProduct} />
        )
      }
    >
      <WrapRow>
        {group.items.map((item) => (
          <Chip
            key={item.id}
            label={describePack(item, language, t)}
            isSelected={item === selectedItem}
            onPress={() => onSelectItem(item)}
          />
        ))}
        <Chip
          icon="add"
          label={t('inventory.form.addDate')}
          isSelected={selectedItem === undefined}
          onPress={() => onSelectItem(undefined)}
        />
      </WrapRow>
    </Card>
  );
}
