import type { Product } from '../../types/product';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';
import type { UserData } from '../../types/userData';
import { foldText } from '../../utils/foldText';
import { foldName } from '../../utils/inventoryGroups';
import { buildSlice } from '../persistence/collections';
import { mergeInventory } from './mergeInventory';
import { mergeRecords, reuseIfEqual } from './mergeRecords';

export type RestoreMode = 'merge' | 'replace';

const STATUS_RANKS: Record<Product['status'], number> = { pending: 0, notFound: 1, found: 2 };
const REJECTED_RANK = 3;

/** The elements of `restored` whose key no element of `current` has. */
function filterNewValues<Value>(current: Value[], restored: Value[], getKey: (value: Value) => string): Value[] {
  const currentKeys = new Set(current.map(getKey));
  return restored.filter((value) => !currentKeys.has(getKey(value)));
}

function rankFetchedData(product: Product): number {
  return product.isFetchedDataRejected ? REJECTED_RANK : STATUS_RANKS[product.status];
}

function mergeProduct(current: Product, restored: Product): Product {
  const rankDifference = rankFetchedData(restored) - rankFetchedData(current);
  const isRestoredFresher = (restored.fetchedAt ?? '') > (current.fetchedAt ?? '');
  const [newer, older] =
    (restored.editedAt ?? '') > (current.editedAt ?? '') ? [restored, current] : [current, restored];
  return reuseIfEqual(current, {
    ...(rankDifference > 0 || (rankDifference === 0 && isRestoredFresher) ? restored : current),
    userName: newer.userName ?? older.userName,
    userType: newer.userType ?? older.userType,
    userLabel: newer.userLabel ?? older.userLabel,
    editedAt: newer.editedAt,
  });
}

function mergeSettings({ settings: current, inventory }: UserData, restored: Settings): Settings {
  function chooseValue<Key extends keyof Settings>(key: Key): Settings[Key] {
    return current[key] === DEFAULT_SETTINGS[key] ? restored[key] : current[key];
  }
  return {
    ...current,
    profile: chooseValue('profile'),
    theme: chooseValue('theme'),
    language: chooseValue('language'),
    // For items that are already on the device, the file is no backup and must not switch reminders off.
    ...(inventory.length === 0 && {
      lastBackupAt: chooseValue('lastBackupAt'),
      expiryReminders: chooseValue('expiryReminders'),
      warrantyReminders: chooseValue('warrantyReminders'),
      lowStockAlerts: chooseValue('lowStockAlerts'),
    }),
    allergens: [...new Set([...current.allergens, ...restored.allergens])],
    avoidedTerms: [...current.avoidedTerms, ...filterNewValues(current.avoidedTerms, restored.avoidedTerms, foldText)],
  };
}

/** The data after a restore. The permission state, the accepted notice and notification ids belong to the device. */
export function combineUserData(current: UserData, restored: UserData, mode: RestoreMode): UserData {
  const inventory = restored.inventory.map((item) => ({ ...item, notificationIds: [] }));
  if (mode === 'replace') {
    const { disclaimerAccepted, notificationPermission } = current.settings;
    return { ...restored, inventory, settings: { ...restored.settings, disclaimerAccepted, notificationPermission } };
  }

  const products = mergeRecords(Object.values(current.products), Object.values(restored.products), mergeProduct);
  const newLines = filterNewValues(current.shoppingLines, restored.shoppingLines, (line) => foldName(line.text));
  return {
    settings: mergeSettings(current, restored.settings),
    products: buildSlice('products', products),
    scans: buildSlice('scans', mergeRecords(current.scans, restored.scans)),
    inventory: mergeInventory(current.inventory, inventory),
    shoppingLines: mergeRecords(current.shoppingLines, newLines),
    // Undoing a batch entry is only correct against the inventory that it changed.
    batch: current.inventory.length + current.batch.length === 0 ? restored.batch : current.batch,
  };
}
