import { retryLookup } from '../../src/store/lookup/retryLookup';
import { editProduct, parseTypedBarcode, saveUserLabel } from '../../src/store/products/productThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { createPendingProduct, getNutriments, getProductName, getProductType } from '../../src/utils/productFields';
import { buildProduct } from '../fakes/buildProduct';
import { advanceTime, BARCODE, DAY_MS, startApp } from './support';

jest.useFakeTimers();

test('acceptance check 1: Known product', async () => {
  const { store, source, scanBarcode, getProduct, getProgress } = await startApp();
  source.addProduct(buildProduct());
  await scanBarcode();
  expect(getProduct()).toMatchObject({
    status: 'found',
    name: 'Rice pudding',
    ingredientsText: 'Water, rice',
    nutriments: { sugars: 2 },
  });
  expect(store.getState().scans).toMatchObject([{ barcode: BARCODE, score: 100, level: 'good' }]);
  expect(source.requests).toMatchObject([{ database: 'food', barcode: BARCODE }]);
  expect(getProgress()).toBeUndefined();
});

test('acceptance check 4: Unknown barcode', async () => {
  const { store, source, scanBarcode, getProduct } = await startApp();
  await scanBarcode();
  expect(source.requests.map(({ database }) => database)).toEqual(['food', 'beauty']);
  await store.dispatch(editProduct({ barcode: BARCODE, name: ' Farm honey ', type: 'food' }));
  expect(getProduct()).toMatchObject({ status: 'notFound', userName: 'Farm honey' });
  expect(store.getState().scans).toMatchObject([{ level: 'unknown' }]);
  expect(store.getState().scans[0]).not.toHaveProperty('score');
});

test('acceptance check 5: Offline scan', async () => {
  const { store, services, source, scanBarcode, getProduct, getProgress } = await startApp();
  source.addProduct(buildProduct());
  services.device.setConnected(false);
  await scanBarcode();
  await advanceTime(DAY_MS);
  expect(getProduct().status).toBe('pending');
  expect(getProgress()).toEqual({ phase: 'failed', cause: 'network' });
  expect(source.requests).toEqual([]);

  services.device.setConnected(true);
  await advanceTime();
  expect(getProduct().status).toBe('found');
  expect(store.getState().scans).toMatchObject([{ score: 100, level: 'good' }]);
});

test('acceptance check 6: Edit survives refetch', async () => {
  const { store, source, scanBarcode, getProduct } = await startApp();
  source.addProduct(buildProduct());
  await scanBarcode();
  await store.dispatch(editProduct({ barcode: BARCODE, name: 'Oat drink', type: 'general' }));
  source.addProduct(buildProduct({ name: 'Renamed pudding' }));
  await advanceTime(8 * DAY_MS);
  await scanBarcode();
  expect(getProduct().name).toBe('Renamed pudding');
  expect([getProductName(getProduct(), 'en'), getProductType(getProduct())]).toEqual(['Oat drink', 'general']);
});

test('the scan is in storage before its request is sent', async () => {
  const { services, source, scanBarcode } = await startApp();
  let storedText = '';
  source.fetchProduct = () => {
    storedText = [...services.keyValueStore.values.values()].join();
    return new Promise(() => undefined);
  };
  const entry = await scanBarcode();
  expect(storedText).toContain(entry.id);
});

test('a cached product is scored at once, and is refreshed only after 7 days', async () => {
  const { source, scanBarcode, getProduct } = await startApp();
  source.addProduct(buildProduct());
  await scanBarcode();
  await advanceTime(7 * DAY_MS - 1000);
  await scanBarcode();
  expect(source.requests).toHaveLength(1);

  await advanceTime(2000);
  source.latencyMs = 5000;
  expect(await scanBarcode()).toMatchObject({ score: 100 });
  expect(getProduct().status).toBe('found');
  expect(source.requests).toHaveLength(2);
});

test.each([
  ['a failure', (source) => source.failures.set('*', 'server')],
  ['a placeholder list', (source) => source.addProduct(buildProduct({ ingredientsText: 'n/a' }))],
  [
    'one nutrition value',
    (source) => source.addProduct(buildProduct({ ingredientsText: undefined, nutriments: { protein: 2 } })),
  ],
  ['a miss', (source) => source.removeProduct(BARCODE)],
  ['an empty record', (source) => source.addProduct({ ...createPendingProduct(BARCODE), source: 'food' })],
  [
    'an empty beauty record',
    (source) => source.addProduct({ ...createPendingProduct(BARCODE), source: 'beauty', type: 'general' }),
  ],
])('a refresh that ends in %s removes nothing', async (_name, changeSource) => {
  const { source, scanBarcode, getProduct } = await startApp();
  source.addProduct(buildProduct({ brand: 'Paddy', allergenTags: ['en:milk'], alcoholPercent: 2 }));
  await scanBarcode();
  const cachedProduct = getProduct();
  changeSource(source);
  await advanceTime(8 * DAY_MS);
  await scanBarcode();
  expect(source.requests.length).toBeGreaterThan(1);
  expect(getProduct()).toEqual({ ...cachedProduct, fetchedAt: expect.any(String) });
});

test('a new ingredient list replaces the tags and translations of the previous one', async () => {
  const { source, scanBarcode, getProduct } = await startApp();
  source.addProduct(buildProduct({ additives: ['en:e102'], ingredientsTranslations: { de: 'Reis, E102' } }));
  await scanBarcode();
  source.addProduct(buildProduct({ ingredientsText: 'Rice, milk', nutriments: {} }));
  await advanceTime(8 * DAY_MS);
  await scanBarcode();
  expect(getProduct()).toMatchObject({ ingredientsText: 'Rice, milk', additives: [], nutriments: { sugars: 2 } });
  expect(getProduct()).not.toHaveProperty('ingredientsTranslations');
});

test.each([
  ['food', '0049000006346', 1],
  ['food', '04963406', 2],
  ['beauty', '0049000006346', 3],
  ['beauty', '04963406', 4],
])('a UPC-E product that the %s database holds as %s is stored under its key', async (database, code, requestCount) => {
  const { store, source, scanBarcode } = await startApp();
  source.addProduct(buildProduct({ barcode: code, source: database }));
  await scanBarcode('0049000006346');
  expect(Object.values(store.getState().products)).toMatchObject([{ barcode: '0049000006346', status: 'found' }]);
  expect(source.requests).toHaveLength(requestCount);
});

test('typed digits that are valid as EAN-8 and as UPC-E get the key that the camera gave them', async () => {
  const { store, scanBarcode } = await startApp();
  expect(store.dispatch(parseTypedBarcode('0678 2900'))).toBe('0067000008290');
  await scanBarcode('06782900');
  expect(store.dispatch(parseTypedBarcode('0678 2900'))).toBe('06782900');
});

describe.each(['food', 'beauty'])('a failure of the %s database', (database) => {
  test.each(['network', 'timeout', 'rateLimited', 'server'])('leaves the product pending: %s', async (cause) => {
    const { source, scanBarcode, getProduct, getProgress } = await startApp();
    source.failures.set(database, cause);
    await scanBarcode();
    expect(getProduct().status).toBe('pending');
    expect(getProgress()).toEqual({ phase: 'failed', cause });
    expect(source.requests.at(-1).database).toBe(database);
  });
});

test('a missing product is looked up again on a rescan, but once for identical packs in a batch', async () => {
  const { store, source, scanBarcode, getProduct } = await startApp();
  await scanBarcode(BARCODE, { isOnScreen: false });
  await scanBarcode(BARCODE, { isOnScreen: false });
  expect(source.requests).toHaveLength(2);
  source.addProduct(buildProduct());
  await scanBarcode();
  expect(getProduct().status).toBe('found');
  expect(store.getState().scans.map(({ level }) => level)).toEqual(['good', 'unknown', 'unknown']);
});

test('scans and retries during a request share it, and each scan is scored under its own profile', async () => {
  const { store, source, scanBarcode } = await startApp();
  source.addProduct(buildProduct({ additives: ['en:e102'] }));
  source.latencyMs = 1000;
  await scanBarcode();
  store.dispatch(settingsChanged({ profile: 'child' }));
  await scanBarcode();
  await store.dispatch(retryLookup(BARCODE));
  await advanceTime(1000);
  expect(source.requests).toHaveLength(1);
  expect(store.getState().scans).toMatchObject([
    { profileAtScan: 'child', score: 90 },
    { profileAtScan: 'none', score: 100 },
  ]);
});

test('a label typed during a lookup overlays the result and can be removed', async () => {
  const { store, source, scanBarcode, getProduct } = await startApp();
  source.addProduct(buildProduct());
  source.latencyMs = 1000;
  await scanBarcode();
  await store.dispatch(saveUserLabel({ barcode: BARCODE, label: { nutriments: { sugars: 30, salt: undefined } } }));
  await advanceTime(1000);
  expect(getNutriments(getProduct())).toMatchObject({ sugars: 30, salt: 0.1 });
  await store.dispatch(saveUserLabel({ barcode: BARCODE, label: undefined }));
  expect(getProduct()).not.toHaveProperty('userLabel');
});
