import { allDataDeleted, userDataReplaced } from '../../src/store/dataEvents';
import { addPack } from '../../src/store/inventory/packThunks';
import { retryLookup } from '../../src/store/lookup/retryLookup';
import { editProduct, rejectFetchedData, saveUserLabel } from '../../src/store/products/productThunks';
import { scanDeleted } from '../../src/store/scans/scansSlice';
import { clearHistory, undoScanDeletion } from '../../src/store/scans/scanThunks';
import { createPendingProduct } from '../../src/utils/productFields';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { advanceTime, BARCODE, buildBarcodes, DAY_MS, startApp } from './support';

jest.useFakeTimers();

describe.each([
  ['Delete all data', allDataDeleted],
  ['Clear history', clearHistory],
  ['a restore', () => userDataReplaced({ products: {}, scans: [] })],
])('after %s', (_name, createAction) => {
  test.each(['food', 'beauty'])(
    'a lookup in flight of a %s product stores and sends nothing more',
    async (database) => {
      const { store, source, scanBarcode } = await startApp();
      source.addProduct(buildProduct({ source: database }));
      source.latencyMs = 1000;
      await scanBarcode();
      await store.dispatch(createAction());
      await advanceTime(DAY_MS);
      const { products, scans, lookups } = store.getState();
      expect({ products, scans, lookups }).toEqual({ products: {}, scans: [], lookups: {} });
      expect(source.requests).toHaveLength(1);
    },
  );
});

test('"Not my product" outlasts a refresh in flight, a retry, a restart and a rescan', async () => {
  const { store, source, scanBarcode, restartApp } = await startApp();
  source.addProduct(buildProduct({ allergenTags: ['en:milk'] }));
  await scanBarcode();
  await store.dispatch(editProduct({ barcode: BARCODE, name: 'Deli ham', type: 'food' }));
  await advanceTime(8 * DAY_MS);
  source.latencyMs = 1000;
  await scanBarcode();
  await store.dispatch(rejectFetchedData(BARCODE));
  await store.dispatch(retryLookup(BARCODE));
  await advanceTime(8 * DAY_MS);
  const restartedApp = await restartApp();
  await restartedApp.scanBarcode();

  expect(restartedApp.getProduct()).toEqual({
    ...createPendingProduct(BARCODE),
    status: 'notFound',
    userName: 'Deli ham',
    userType: 'food',
    isFetchedDataRejected: true,
    editedAt: expect.any(String),
  });
  expect(restartedApp.store.getState().scans.map(({ level }) => level)).toEqual(['unknown', 'unknown', 'unknown']);
  expect(source.requests).toHaveLength(2);
});

test('Clear history keeps the inventory, its products, the products of the batch and user edits', async () => {
  const { store, services, source, scanBarcode, restartApp } = await startApp();
  const barcodes = buildBarcodes(6);
  for (const barcode of barcodes) {
    source.addProduct(buildProduct({ barcode }));
    await scanBarcode(barcode);
  }
  const [inventoryBarcode, batchBarcode, renamedBarcode, labelledBarcode, rejectedBarcode] = barcodes;
  store.dispatch(addPack({ barcode: inventoryBarcode }));
  store.dispatch(
    userDataReplaced({
      batch: [{ id: 'read', barcode: batchBarcode, mode: 'consume', createdAt: new Date().toISOString() }],
    }),
  );
  await store.dispatch(editProduct({ barcode: renamedBarcode, name: 'Oat drink', type: 'food' }));
  await store.dispatch(saveUserLabel({ barcode: labelledBarcode, label: { ingredientsText: 'Oats', nutriments: {} } }));
  await store.dispatch(rejectFetchedData(rejectedBarcode));
  await store.dispatch(clearHistory());

  const { scans, products, inventory } = (await restartApp()).store.getState();
  expect(scans).toEqual([]);
  expect(inventory).toHaveLength(1);
  expect(Object.keys(products).sort()).toEqual(barcodes.slice(0, 5));
  expect(services.device.imageCacheClearCount).toBe(1);
});

test('restored pending products and inventory items without a product are looked up', async () => {
  const { store, source, getProduct } = await startApp();
  const [itemBarcode] = buildBarcodes(1);
  source.addProduct(buildProduct());
  source.addProduct(buildProduct({ barcode: itemBarcode }));
  store.dispatch(
    userDataReplaced({
      products: { [BARCODE]: createPendingProduct(BARCODE) },
      inventory: [buildInventoryItem({ barcode: itemBarcode })],
    }),
  );
  await advanceTime();
  expect([getProduct().status, getProduct(itemBarcode).status]).toEqual(['found', 'found']);
  expect(store.getState().scans).toEqual([]);
});

test.each([0, 1, 2])('undo puts a deleted scan back at index %i, once', async (index) => {
  const { store, scanBarcode, restartApp } = await startApp();
  for (const barcode of buildBarcodes(3)) {
    await scanBarcode(barcode);
    await advanceTime(1000);
  }
  const { scans } = store.getState();
  store.dispatch(scanDeleted(scans[index].id));
  await advanceTime(1000);
  expect(store.getState().scans).toHaveLength(2);
  store.dispatch(undoScanDeletion(scans[index]));
  store.dispatch(undoScanDeletion(scans[index]));
  expect((await restartApp()).store.getState().scans).toEqual(scans);
});

test('undo does nothing after Delete all data', async () => {
  const { store, scanBarcode } = await startApp();
  const entry = await scanBarcode();
  store.dispatch(scanDeleted(entry.id));
  store.dispatch(allDataDeleted());
  store.dispatch(undoScanDeletion(entry));
  expect(store.getState().scans).toEqual([]);
});
