import type { BatchEntry } from './batchEntry';
import type { InventoryItem } from './inventoryItem';
import type { Product } from './product';
import type { ScanEntry } from './scanEntry';
import type { Settings } from './settings';
import type { ShoppingLine } from './shoppingLine';

/** Everything that is persisted. Each key is also the name of the Redux slice that holds it. */
export interface UserData {
  settings: Settings;
  /** Keyed by barcode. */
  products: Record<string, Product>;
  /** Newest first. */
  scans: ScanEntry[];
  inventory: InventoryItem[];
  shoppingLines: ShoppingLine[];
  batch: BatchEntry[];
}
