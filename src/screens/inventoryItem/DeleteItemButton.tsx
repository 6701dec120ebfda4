import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { describePack } from '../../i18n/inventoryText';
import { deleteItem } from '../../store/inventory/itemThunks';
import type { InventoryItem } from '../../types/inventoryItem';
import { useStoredMessage } from './useStoredMessage';

interface Props {
  item: InventoryItem;
  name: string;
  hasOtherItems: boolean;
  onDeleted: () => void;
}

export function DeleteItemButton({ item, name, hasOtherItems, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showStoredMessage = useStoredMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    dispatch(deleteItem(item.id));
    void showStoredMessage(t('inventory.form.deleted'));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('inventory.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('inventory.form.deleteTitle', { name })}
          message={
            hasOtherItems
              ? t('inventory.form.deletePackMessage', { pack: describePack(item, language, t) })
              : t('inventory.form.deleteMessage')
          }
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
