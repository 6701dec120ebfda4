import type { InventoryItem } from '../types/inventoryItem';
import type { InterfaceLanguage } from '../types/language';
import type { UserData } from '../types/userData';
import { getItemName } from '../utils/inventoryGroups';

export type ReminderInputs = Pick<UserData, 'inventory' | 'products' | 'settings'>;

const SETTING_KEYS = ['expiryReminders', 'warrantyReminders', 'notificationPermission', 'language'] as const;
const ITEM_KEYS = ['id', 'barcode', 'name', 'expiryDate', 'warrantyEndDate', 'reminderLeadDays'] as const;

function areItemsEqual(first: InventoryItem, second: InventoryItem): boolean {
  return first.quantity > 0 === second.quantity > 0 && ITEM_KEYS.every((key) => first[key] === second[key]);
}

/** True when no difference between `first` and `second` can affect the reminders or their text in `language`. */
export function areReminderInputsEqual(
  first: ReminderInputs,
  second: ReminderInputs,
  language: InterfaceLanguage,
): boolean {
  const hasEqualName = (item: InventoryItem): boolean =>
    item.barcode === undefined ||
    getItemName(item, first.products[item.barcode], language) ===
      getItemName(item, second.products[item.barcode], language);
  return (
    SETTING_KEYS.every((key) => first.settings[key] === second.settings[key]) &&
    first.inventory.length === second.inventory.length &&
    first.inventory.every(
      (item, index) => item === second.inventory[index] || areItemsEqual(item, second.inventory[index]!),
    ) &&
    (first.products === second.products || first.inventory.every(hasEqualName))
  );
}
