import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { saveItem } from '../../store/inventory/itemThunks';
import type { InventoryItem } from '../../types/inventoryItem';
import { getItemName } from '../../utils/inventoryGroups';
import {
  applyEdits,
  getInitialValues,
  parseItemForm,
  type ItemFormField,
  type ItemFormSource,
  type ItemFormValues,
} from '../../utils/itemForm';
import { getProductName } from '../../utils/productFields';
import { DeleteItemButton } from './DeleteItemButton';
import { ItemFields } from './ItemFields';
import { PackChooser } from './PackChooser';
import { useStoredMessage } from './useStoredMessage';

interface Props {
  source: ItemFormSource;
  onBack: () => void;
  /** Switches to another item of the same product, or to a new one for `undefined`. */
  onSelectItem: (item: InventoryItem | undefined) => void;
  onOpenProduct?: (barcode: string) => void;
}

export function ItemForm({ source, onBack, onSelectItem, onOpenProduct }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showStoredMessage = useStoredMessage();
  const { item, group, barcode } = source;
  const product = useProduct(barcode);
  // Only edited fields are held, so a product name that arrives later fills an untouched field.
  const [edits, setEdits] = useState<Partial<ItemFormValues>>({});
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const [blockedSelection, setBlockedSelection] = useState<{ item: InventoryItem | undefined }>();

  const namedSource = { ...source, productName: getProductName(product, language) };
  const initialValues = getInitialValues(namedSource);
  const values = applyEdits(initialValues, edits);
  const hasUnsavedChanges = !shallowEqual(values, initialValues);
  const { discardDialog, closeForm } = useDiscardGuard(hasUnsavedChanges);
  const result = parseItemForm(values, namedSource);
  const errors = status === 'rejected' && result.kind === 'invalid' ? result.errors : undefined;

  function submitForm(): void {
    // The button stays tappable while the screen slides away.
    if (status === 'saved') return;
    if (result.kind === 'invalid') return setStatus('rejected');
    setStatus('saved');
    dispatch(saveItem(result.draft, { itemId: item?.id, groupKey: group?.key }));
    void showStoredMessage(t('inventory.form.saved'));
    closeForm();
  }

  function selectItem(selectedItem: InventoryItem | undefined): void {
    if (selectedItem === item) return;
    if (hasUnsavedChanges) setBlockedSelection({ item: selectedItem });
    else onSelectItem(selectedItem);
  }

  function getErrorText(field: ItemFormField): string | undefined {
    const error = errors?.get(field);
    return error && t(`inventory.errors.${error.code}`, { min: error.min, max: error.max });
  }

  return (
    <ScrollScreen
      title={t(item ? 'inventory.form.editTitle' : 'inventory.form.newTitle')}
      onBack={onBack}
      footer={
        <>
          {errors && (
            <AppText variant="caption" color="danger">
              {t('inventory.form.checkFields', {
                fields: [...errors.keys()].map((field) => t(`inventory.fields.${field}`)).join(', '),
              })}
            </AppText>
          )}
          <Button label={t('common.save')} onPress={submitForm} />
        </>
      }
    >
      {group && (
        <PackChooser
          group={group}
          selectedItem={item}
          onSelectItem={selectItem}
          onOpenProduct={barcode !== undefined && onOpenProduct ? () => onOpenProduct(barcode) : undefined}
        />
      )}
      <ItemFields
        values={values}
        initialUnit={initialValues.unit}
        isUnitFixed={group !== undefined && item === undefined}
        hasProduct={barcode !== undefined}
        getErrorText={getErrorText}
        onChange={(field, value) => setEdits((previousEdits) => ({ ...previousEdits, [field]: value }))}
      />
      {item && group && (
        <DeleteItemButton
          item={item}
          name={getItemName(group, product, language)}
          hasOtherItems={group.items.length > 1}
          onDeleted={closeForm}
        />
      )}
      {discardDialog}
      {blockedSelection && (
        <DiscardDialog
          onDiscard={() => onSelectItem(blockedSelection.item)}
          onCancel={() => setBlockedSelection(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
