import { readFileSync } from 'node:fs';
import { parseBackup } from '../../src/store/backup/backupFormat';
import { FORMAT_VERSION } from '../../src/store/persistence/migrations';
import { batchEntrySchema } from '../../src/types/batchEntry';
import { inventoryItemSchema } from '../../src/types/inventoryItem';
import { productSchema } from '../../src/types/product';
import { scanEntrySchema } from '../../src/types/scanEntry';
import { settingsSchema } from '../../src/types/settings';
import { shoppingLineSchema } from '../../src/types/shoppingLine';
import { startStore } from '../support/startStore';
import { copyServices, getUserData } from './support';

function readFixture(name: 'storage' | 'backup', formatVersion: number) {
  return readFileSync(require.resolve(`./fixtures/${name}-${formatVersion}.json`), 'utf8');
}

// The fixtures of every version hold the same data, so the newest backup is the expected result of all of them.
const { settings, products, scans, inventory, shoppingLines, batch } = JSON.parse(
  readFixture('backup', FORMAT_VERSION),
);
const productsByBarcode = Object.fromEntries(products.map((product) => [product.barcode, product]));
const expectedData = { settings, products: productsByBarcode, scans, inventory, shoppingLines, batch };

describe.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))('format version %i', (version) => {
  test('stored values open whole', async () => {
    const values = new Map<string, string>(Object.entries(JSON.parse(readFixture('storage', version))));
    const { store } = await startStore(copyServices(values));
    expect(getUserData(store)).toEqual(expectedData);
    expect(store.getState().storage.damageNotice).toBeUndefined();
  });

  test('a backup opens whole', async () => {
    expect((await parseBackup(readFixture('backup', version))).backup.data).toEqual(expectedData);
  });
});

test.each([
  ['settings', settingsSchema, [settings]],
  ['products', productSchema, products],
  ['scans', scanEntrySchema, scans],
  ['inventory', inventoryItemSchema, inventory],
  ['shoppingLines', shoppingLineSchema, shoppingLines],
  ['batch', batchEntrySchema, batch],
])('the newest fixture has every field of %s, so a new field needs a new format version', (_name, schema, records) => {
  expect(new Set(records.flatMap(Object.keys))).toEqual(new Set(Object.keys(schema.shape)));
});
