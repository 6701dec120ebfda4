import type { BatchEntry } from '../../types/batchEntry';
import type { InventoryItem } from '../../types/inventoryItem';
import type { Product } from '../../types/product';
import type { ScanEntry } from '../../types/scanEntry';
import type { ShoppingLine } from '../../types/shoppingLine';
import type { UserData } from '../../types/userData';

export const COLLECTION_NAMES = ['products', 'scans', 'inventory', 'shoppingLines', 'batch'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type StoredRecord = Product | ScanEntry | InventoryItem | ShoppingLine | BatchEntry;

/** Every collection as an array, in the order of its slice. */
export type RecordLists = Record<CollectionName, readonly StoredRecord[]>;

export function mapCollections<Value>(getValue: (name: CollectionName) => Value): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<CollectionName, Value>;
}

export function getRecordId(record: StoredRecord): string {
  return 'id' in record ? record.id : record.barcode;
}

export function listRecords(slice: UserData[CollectionName]): readonly StoredRecord[] {
  return Array.isArray(slice) ? slice : Object.values(slice);
}

function compareNewestFirst(first: ScanEntry, second: ScanEntry): number {
  return Number(first.scannedAt < second.scannedAt) - Number(first.scannedAt > second.scannedAt);
}

function sortScans(scans: ScanEntry[]): ScanEntry[] {
  const isSorted = scans.every((scan, index) => scan.scannedAt <= (scans[index - 1] ?? scan).scannedAt);
  return isSorted ? scans : [...scans].sort(compareNewestFirst);
}

/** The inverse of `listRecords`. */
export function buildSlice<Name extends CollectionName>(name: Name, records: StoredRecord[]): UserData[Name] {
  if (name === 'products') {
    return Object.fromEntries(records.map((record) => [getRecordId(record), record])) as UserData[Name];
  }
  return (name === 'scans' ? sortScans(records as ScanEntry[]) : records) as UserData[Name];
}
