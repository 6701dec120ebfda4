import { createAppStore } from '../../src/store/createAppStore';
import { deleteAllData } from '../../src/store/deleteAllData';
import { addPack } from '../../src/store/inventory/packThunks';
import { migrateRecord } from '../../src/store/persistence/migrations';
import { editProduct } from '../../src/store/products/productThunks';
import { scanDeleted, scanDeletionUndone } from '../../src/store/scans/scansSlice';
import { clearHistory, saveScan } from '../../src/store/scans/scanThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { addShoppingLine } from '../../src/store/shopping/shoppingThunks';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';
import {
  buildBarcode,
  buildUserData,
  copyServices,
  getPersistence,
  getUserData,
  launchStore,
  restartStore,
  startStoreWith,
  waitForPendingPromises,
} from './support';

let largeValues: Map<string, string>;

beforeAll(async () => {
  largeValues = (await startStoreWith(buildUserData(10_000, 3000, 1000))).services.keyValueStore.values;
});

afterEach(() => jest.useRealTimers());

function getStoredText({ keyValueStore }) {
  return [...keyValueStore.values.values()].join('');
}

test('chunks and the log together restore every slice in order', async () => {
  const app = await startStoreWith(buildUserData(900, 40, 20));
  const { dispatch, getState } = app.store;
  const [deletedScan, undoneScan] = getState().scans.slice(500);
  dispatch(settingsChanged({ profile: 'child' }));
  dispatch(addPack({ barcode: buildBarcode(1) }));
  dispatch(addShoppingLine('Zażółć 🍎'));
  dispatch(scanDeleted(deletedScan.id));
  dispatch(scanDeleted(undoneScan.id));
  await dispatch(saveScan(buildBarcode(2), { isOnScreen: true }));
  await dispatch(editProduct({ barcode: buildBarcode(3), name: 'Oat drink', type: 'general' }));
  dispatch(scanDeletionUndone(undoneScan));

  const restarted = await restartStore(app);
  expect(getUserData(restarted.store)).toEqual(getUserData(app.store));
  const compacted = await restartStore(restarted);
  expect(getUserData(compacted.store)).toEqual(getUserData(app.store));
  expect(getStoredText(compacted.services)).not.toContain(deletedScan.id);
});

describe('at 10,000 scans, 3,000 products and 1,000 items', () => {
  test('no value nears 2 MB, a launch writes nothing, and each scan writes at most 32 KB', async () => {
    expect(Math.max(...[...largeValues.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(300_000);
    const { store, services } = await startStore(copyServices(largeValues));
    await waitForPendingPromises();
    expect(services.keyValueStore.writtenByteCount).toBe(0);

    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    for (let index = 0; index < 40; index += 1) {
      const barcode = buildBarcode(5000 + index);
      services.productSource.addProduct(buildProduct({ barcode, ingredientsText: 'Zucker, Käse, '.repeat(index * 8) }));
      services.keyValueStore.writtenByteCount = 0;
      await store.dispatch(saveScan(barcode, { isOnScreen: true }));
      await jest.advanceTimersByTimeAsync(6000);
      expect(store.getState().products[barcode].status).toBe('found');
      expect(services.keyValueStore.writtenByteCount).toBeLessThanOrEqual(32_000);
    }
  });

  test('scanning and editing during the background load lose nothing', async () => {
    const app = await launchStore(copyServices(largeValues));
    const { dispatch, getState } = app.store;
    expect(getState().storage.loadPhase).toBe('ready');
    expect([getState().inventory.length, getState().scans.length, getState().products]).toEqual([1000, 0, {}]);

    const scan = await dispatch(saveScan(buildBarcode(10), { isOnScreen: true }));
    await dispatch(editProduct({ barcode: buildBarcode(1501), name: 'Oat drink', type: 'food' }));
    expect(await getPersistence(app.store).flushWrites()).toBe(true);
    expect(getState().storage.loadPhase).toBe('ready');

    const [restarted] = await Promise.all([restartStore(app), getPersistence(app.store).waitUntilLoaded()]);
    for (const { scans, products } of [getState(), restarted.store.getState()]) {
      expect([scans.length, scans[0], Object.keys(products).length]).toEqual([10_001, scan, 3000]);
      expect(products[buildBarcode(10)].userName).toBe('Edited 10');
      expect(products[buildBarcode(1501)]).toMatchObject({ userName: 'Oat drink', name: 'Crème 1501' });
    }
  });

  test.each(['starting', 'ready'])('deleting all data in the phase "%s" leaves only the root', async (phase) => {
    const services = copyServices(largeValues);
    const store = createAppStore(services);
    if (phase === 'ready') await waitForPendingPromises();
    expect(store.getState().storage.loadPhase).toBe(phase);
    expect(await store.dispatch(deleteAllData())).toBe(true);
    await getPersistence(store).waitUntilLoaded();
    store.stopWorkers();

    const expected = { scans: [], inventory: [], settings: { disclaimerAccepted: true, allergens: [] } };
    expect(getUserData(store)).toMatchObject(expected);
    expect(store.getState().products).toEqual({});
    expect([...services.keyValueStore.values.keys()]).toEqual(['sp:root:0']);
    expect(getUserData((await restartStore({ store, services })).store)).toMatchObject(expected);
  });
});

test('a checkpoint in idle time empties the log and keeps the unchanged chunks', async () => {
  const { store, services } = await startStoreWith(buildUserData(1200, 10, 0));
  const listKeys = (kind) => [...services.keyValueStore.values.keys()].filter((key) => key.includes(`:${kind}:`));
  const previousKeys = listKeys('scans');
  jest.useFakeTimers();
  store.dispatch(scanDeleted(store.getState().scans[0].id));
  await jest.advanceTimersByTimeAsync(1000);
  expect(listKeys('log')).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(listKeys('log')).toEqual([]);
  expect(listKeys('scans')).toEqual(expect.arrayContaining(previousKeys.slice(1, -1)));
  expect(listKeys('scans')).not.toContain(previousKeys[0]);
});

test('Clear history removes even a short history from the disk at once', async () => {
  const { store, services } = await startStoreWith(buildUserData(2, 2, 1));
  expect(getStoredText(services)).toContain(buildBarcode(1));
  await store.dispatch(clearHistory());
  expect(getStoredText(services)).not.toContain(buildBarcode(1));
});

test('a failed write is reported, and retried with backoff until it succeeds', async () => {
  const app = await startStoreWith(buildUserData(1, 1, 1));
  const { keyValueStore } = app.services;
  jest.useFakeTimers({ now: 0 });
  const attemptTimes = [];
  keyValueStore.injectFault = () => (attemptTimes.push(Date.now()) <= 4 ? 'reject' : undefined);
  app.store.dispatch(addShoppingLine('Milk'));
  await jest.advanceTimersByTimeAsync(14_000);
  expect(app.store.getState().storage.hasWriteFailed).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000]);
  expect(app.store.getState().storage.hasWriteFailed).toBe(false);
  expect(getUserData((await restartStore(app)).store)).toEqual(getUserData(app.store));
});

test.each([
  ['Clear history', clearHistory],
  ['Delete all data', deleteAllData],
])('%s frees space on a full disk', async (_name, deleteData) => {
  const app = await startStoreWith(buildUserData(2000, 200, 10));
  const { keyValueStore } = app.services;
  keyValueStore.capacity = keyValueStore.getUsedLength();
  await app.store.dispatch(deleteData());
  expect(await getPersistence(app.store).flushWrites()).toBe(true);
  expect(keyValueStore.getUsedLength()).toBeLessThan(keyValueStore.capacity / 10);
  expect(getUserData((await restartStore(app)).store)).toEqual(getUserData(app.store));
});

test('a record passes through every migration after its version, in order', () => {
  const migrations = [
    { scans: (record) => ({ steps: [...record.steps, 2] }) },
    {},
    { scans: (record) => ({ steps: [...record.steps, 4] }) },
  ];
  const results = [1, 2, 4].map((version) => migrateRecord('scans', { steps: [] }, version, migrations));
  expect(results).toEqual([{ steps: [2, 4] }, { steps: [4] }, { steps: [] }]);
});
