import type { Page } from '@playwright/test';
import { formatKey } from '../../../src/store/persistence/storageKeys';
import { encodeChunk, encodeRoot } from '../../../src/store/persistence/valueFormat';
import type { Product } from '../../../src/types/product';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/types/settings';

/** Stores `scanCount` scans that cycle through `products`, newest first, before the first page load. */
export async function seedHistory(
  page: Page,
  products: Product[],
  scanCount: number,
  overrides: Partial<Settings> = {},
) {
  const scans = Array.from({ length: scanCount }, (_, index) => ({
    id: `scan-${index}`,
    barcode: products[index % products.length].barcode,
    scannedAt: new Date(Date.UTC(2026, 11, 23, 17, 45) - index * 197 * 60_000).toISOString(),
    profileAtScan: 'none',
    level: 'unknown',
  }));
  const [productsKey, scansKey] = [formatKey('products', 1), formatKey('scans', 2)];
  const chunkKeys = { products: [productsKey], scans: [scansKey], inventory: [], shoppingLines: [], batch: [] };
  const settings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...overrides };
  await page.addInitScript(
    (values) => {
      if (localStorage.length === 0) Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    {
      [formatKey('root', 0)]: encodeRoot({ settings }, { chunkKeys, firstLogSequence: 3, keptAsideKeys: [] }),
      [productsKey]: encodeChunk(products),
      [scansKey]: encodeChunk(scans),
    },
  );
}
