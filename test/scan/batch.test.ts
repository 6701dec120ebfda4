import {
  buildBatchRows,
  selectBarcodesByCheck,
  selectBatchCounts,
  selectPackName,
} from '../../src/store/batch/batchSelectors';
import { batchFinished } from '../../src/store/batch/batchSlice';
import { applyPrintedDate, saveBatchRead, setBatchExpiry, undoBatchEntry } from '../../src/store/batch/batchThunks';
import type { AppStore } from '../../src/store/createAppStore';
import { editProduct } from '../../src/store/products/productThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { buildProduct } from '../fakes/buildProduct';
import { getPersistence } from '../storage/support';
import { startStore } from '../support/startStore';

const MILK = { barcode: '4006381333931' };
const SPREAD = { barcode: '3017620422003' };
const SWEETS = { barcode: '9521234543213' };

function getQuantitiesByDate(store: AppStore) {
  return Object.fromEntries(store.getState().inventory.map((item) => [item.expiryDate ?? 'undated', item.quantity]));
}

function waitUntilLookedUp(store: AppStore) {
  return new Promise<void>((resolve) =>
    store.subscribe(() => {
      const { batch, products } = store.getState();
      if (batch.every(({ barcode }) => (products[barcode]?.status ?? 'pending') !== 'pending')) resolve();
    }),
  );
}

test('each read changes the quantity at once and is saved to the history, offline too', async () => {
  const { store, services } = await startStore();
  services.device.setConnected(false);
  for (const mode of ['add', 'add', 'add', 'consume'] as const) store.dispatch(saveBatchRead(mode, MILK));
  expect(getQuantitiesByDate(store)).toEqual({ undated: 2 });
  expect(selectBatchCounts(store.getState())).toEqual({ added: 3, consumed: 1, notAtHome: 0 });
  await getPersistence(store).flushWrites();
  expect(store.getState().scans).toHaveLength(4);
});

test('using up a product that is not at home changes nothing', async () => {
  const { store } = await startStore();
  const entry = store.dispatch(saveBatchRead('consume', MILK));
  expect(selectBatchCounts(store.getState())).toEqual({ added: 0, consumed: 0, notAtHome: 1 });
  store.dispatch(undoBatchEntry(entry.id));
  expect(store.getState().inventory).toEqual([]);
});

test('undo returns a consumed pack with its date, once', async () => {
  const { store } = await startStore();
  store.dispatch(saveBatchRead('add', { ...MILK, expiryDate: '2027-03-01' }));
  store.dispatch(saveBatchRead('add', { ...MILK, expiryDate: '2027-02-05' }));
  const entry = store.dispatch(saveBatchRead('consume', MILK));
  expect(getQuantitiesByDate(store)).toEqual({ '2027-03-01': 1 });
  store.dispatch(undoBatchEntry(entry.id));
  store.dispatch(undoBatchEntry(entry.id));
  expect(getQuantitiesByDate(store)).toEqual({ '2027-02-05': 1, '2027-03-01': 1 });
});

test('a date chosen for a row leaves older packs and printed dates unchanged', async () => {
  const { store } = await startStore();
  store.dispatch(saveBatchRead('add', MILK));
  store.dispatch(batchFinished());
  for (const code of [MILK, { ...MILK, expiryDate: '2027-02-05' }, MILK]) store.dispatch(saveBatchRead('add', code));
  const [undatedRow] = buildBatchRows(store.getState());
  store.dispatch(setBatchExpiry(undatedRow.entryIds, '2027-02-05'));
  store.dispatch(setBatchExpiry(undatedRow.entryIds, '2027-04-01'));
  expect(getQuantitiesByDate(store)).toEqual({ undated: 1, '2027-02-05': 1, '2027-04-01': 2 });
});

test('a date read after the retail code dates that pack only', async () => {
  const { store } = await startStore();
  store.dispatch(saveBatchRead('add', MILK));
  store.dispatch(saveBatchRead('add', MILK));
  store.dispatch(applyPrintedDate({ ...MILK, expiryDate: '2027-02-05' }));
  expect(getQuantitiesByDate(store)).toEqual({ undated: 1, '2027-02-05': 1 });
});

test('a batch survives a restart, and can still be dated and undone', async () => {
  const { store: firstStore, services } = await startStore();
  const entries = [MILK, SPREAD].map((code) => firstStore.dispatch(saveBatchRead('add', code)));
  entries.push(firstStore.dispatch(saveBatchRead('consume', SWEETS)));
  await getPersistence(firstStore).flushWrites();
  firstStore.stopWorkers();

  const { store } = await startStore(services);
  expect(store.getState().batch).toEqual(entries);
  store.dispatch(setBatchExpiry([entries[0].id], '2027-02-05'));
  store.dispatch(undoBatchEntry(entries[1].id));
  expect(store.getState().inventory).toMatchObject([{ ...MILK, quantity: 1, expiryDate: '2027-02-05' }]);
});

test('a product is unchecked until data arrives, and warnings lead the summary', async () => {
  const { store, services } = await startStore();
  store.dispatch(settingsChanged({ allergens: ['peanuts'], profile: 'child' }));
  const unlabelledPack = { barcode: '96385074' };
  const colours = ['en:e102', 'en:e104', 'en:e110', 'en:e122', 'en:e124', 'en:e129'];
  services.productSource.addProduct(buildProduct(MILK));
  services.productSource.addProduct(buildProduct({ ...unlabelledPack, ingredientsText: undefined }));
  services.productSource.addProduct(buildProduct({ ...SPREAD, traceTags: ['en:peanuts'] }));
  services.productSource.addProduct(buildProduct({ ...SWEETS, additives: colours }));
  for (const code of [MILK, unlabelledPack, SPREAD, SWEETS]) store.dispatch(saveBatchRead('add', code));
  expect(selectBarcodesByCheck(store.getState()).unchecked).toHaveLength(4);

  await waitUntilLookedUp(store);
  expect(selectBarcodesByCheck(store.getState())).toEqual({
    warning: [SPREAD.barcode, SWEETS.barcode],
    unchecked: [unlabelledPack.barcode],
    noWarning: [MILK.barcode],
  });
  expect(buildBatchRows(store.getState())).toMatchObject([SPREAD, SWEETS, MILK, unlabelledPack]);
});

test('a name that arrives later does not replace the typed one', async () => {
  const { store, services } = await startStore();
  services.productSource.addProduct(buildProduct(MILK));
  services.device.setConnected(false);
  store.dispatch(saveBatchRead('add', MILK));
  await store.dispatch(editProduct({ ...MILK, name: 'Dessert' }));
  services.device.setConnected(true);
  await waitUntilLookedUp(store);
  expect(selectPackName(store.getState(), MILK.barcode, 'en')).toBe('Dessert');
});
