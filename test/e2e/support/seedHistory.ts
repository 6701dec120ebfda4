import type { Page } from '@playwright/test';
import { formatKey } from '../../../src/store/persistence/storageKeys';
import { encodeChunk, encodeRoot } from '../../../src/store/persistence/valueFormat';
import type { Product } from '../../../src/types/product';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/types/settings';

const SCANS_PER_CHUNK = 500;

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
  const productsKey = formatKey('products', 1);
  const scanChunks = Array.from({ length: Math.ceil(scanCount / SCANS_PER_CHUNK) }, (_, index) => [
    formatKey('scans', index + 2),
    encodeChunk(scans.slice(index * SCANS_PER_CHUNK, (index + 1) * SCANS_PER_CHUNK)),
  ]);
  const chunkKeys = {
    products: [productsKey],
    scans: scanChunks.map(([key]) => key),
    inventory: [],
    shoppingLines: [],
    batch: [],
  };
  const settings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...overrides };
  await page.addInitScript(
    (values) => {
      if (localStorage.length === 0) Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    {
      [formatKey('root', 0)]: encodeRoot(
        { settings },
        { chunkKeys, firstLogSequence: scanChunks.length + 2, keptAsideKeys: [] },
      ),
      [productsKey]: encodeChunk(products),
      ...Object.fromEntries(scanChunks),
    },
  );
}
