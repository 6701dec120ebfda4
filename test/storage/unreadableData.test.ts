import { restoreBackup } from '../../src/store/backup/restoreThunks';
import { deleteAllData } from '../../src/store/deleteAllData';
import { damageNoticeDismissed } from '../../src/store/persistence/storageSlice';
import { resolveReadFailure } from '../../src/store/persistence/storageThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { addShoppingLine } from '../../src/store/shopping/shoppingThunks';
import type { UserData } from '../../src/types/userData';
import { startStore } from '../support/startStore';
import {
  buildBackup,
  buildUserData,
  copyServices,
  getUserData,
  launchStore,
  restartStore,
  startStoreWith,
  waitForPendingPromises,
} from './support';

let storedValues: Map<string, string>;
let storedData: UserData;

beforeAll(async () => {
  const { store, services } = await startStoreWith(buildUserData(5, 3, 4));
  store.dispatch(addShoppingLine('Milk'));
  await waitForPendingPromises();
  storedValues = new Map(services.keyValueStore.values);
  storedData = getUserData(store);
});

function findKey(kind: string) {
  return [...storedValues.keys()].find((key) => key.includes(`:${kind}:`))!;
}

function editStoredValue(kind: string, edit: (text: string) => string) {
  return copyServices(new Map(storedValues).set(findKey(kind), edit(storedValues.get(findKey(kind))!)));
}

describe.each([
  ['root', 'settings', { settings: expect.objectContaining({ allergens: [] }) }],
  ['log', 'records', { shoppingLines: [expect.objectContaining({ text: 'Candles' })] }],
  ['scans', 'records', { scans: [] }],
  ['inventory', 'records', { inventory: [] }],
])('the value "%s"', (kind, notice, expectedLoss) => {
  test('is kept aside when it is not JSON, the rest loads, and the notice stays until dismissed', async () => {
    const first = await startStore(editStoredValue(kind, () => '{"formatVersion":1,"rec'));
    expect(getUserData(first.store)).toEqual({ ...storedData, ...expectedLoss });

    const second = await restartStore(first);
    expect(getUserData(second.store)).toEqual(getUserData(first.store));
    expect(second.store.getState().storage.damageNotice).toBe(notice);
    second.store.dispatch(damageNoticeDismissed());
    await second.store.dispatch(restoreBackup(buildBackup(storedData), 'replace'));

    const { store, services } = await restartStore(second);
    expect(store.getState().storage.damageNotice).toBeUndefined();
    expect(services.keyValueStore.values.get(findKey(kind))).toBe('{"formatVersion":1,"rec');
    await store.dispatch(deleteAllData());
    expect(services.keyValueStore.values.has(findKey(kind))).toBe(false);
  });

  test('suspends loading and writing while its read fails, and loads whole after a retry', async () => {
    const services = copyServices(storedValues);
    services.keyValueStore.injectFault = (_operation, key) => (key === findKey(kind) ? 'reject' : undefined);
    const { store } = await launchStore(services);
    expect(store.getState().storage.loadFailure).toBe('value');
    expect(store.getState().storage.loadPhase).not.toBe('complete');
    expect(services.keyValueStore.values).toEqual(storedValues);

    services.keyValueStore.injectFault = undefined;
    store.dispatch(resolveReadFailure('retry'));
    await waitForPendingPromises();
    expect(getUserData(store)).toEqual(storedData);
    expect(store.getState().storage).toEqual({ loadPhase: 'complete', hasWriteFailed: false });
  });

  test('is kept aside when the user continues without it', async () => {
    const app = await launchStore(editStoredValue(kind, (text) => text.padEnd(2_100_000)));
    app.store.dispatch(resolveReadFailure('skip'));
    await waitForPendingPromises();
    const { store, services } = await restartStore(app);
    expect(getUserData(store)).toEqual({ ...storedData, ...expectedLoss });
    expect(store.getState().storage.damageNotice).toBe(notice);
    expect(services.keyValueStore.values.get(findKey(kind))).toHaveLength(2_100_000);
  });
});

test('an invalid record is kept aside, and its neighbours load', async () => {
  const app = await startStore(editStoredValue('inventory', (text) => text.replace('"quantity":5', '"quantity":-5')));
  const { store, services } = await restartStore(app);
  expect(store.getState().inventory).toEqual(storedData.inventory.slice(1));
  expect(store.getState().storage.damageNotice).toBe('records');
  expect(services.keyValueStore.values.get(findKey('inventory'))).toContain('"quantity":-5');
});

test('an invalid setting drops no valid allergen', async () => {
  const { store } = await startStore(
    editStoredValue('root', (text) => text.replace('"theme":"system"', '"theme":7').replace('["pea', '["sand","pea')),
  );
  expect(getUserData(store)).toEqual(storedData);
  expect(store.getState().storage.damageNotice).toBe('settings');
});

test('a listed key that reads as null is a failed read, as on iOS after a read error', async () => {
  const services = copyServices(storedValues);
  services.keyValueStore.multiGet = async (keys) => keys.map((key) => [key, null]);
  const { store } = await launchStore(services);
  expect(store.getState().storage).toMatchObject({ loadPhase: 'starting', loadFailure: 'value' });
});

test('a failed key listing cannot be skipped', async () => {
  const services = copyServices(storedValues);
  services.keyValueStore.injectFault = (operation) => (operation === 'list' ? 'reject' : undefined);
  const { store } = await launchStore(services);
  store.dispatch(resolveReadFailure('skip'));
  await waitForPendingPromises();
  expect(store.getState().storage).toMatchObject({ loadPhase: 'starting', loadFailure: 'keyList' });
});

test.each(['root', 'log'])('nothing is written when the %s has a newer format version', async (kind) => {
  const services = editStoredValue(kind, (text) => text.replace(/"formatVersion":\d+/, '"formatVersion":99'));
  const { store } = await launchStore(services);
  store.dispatch(settingsChanged({ theme: 'dark' }));
  await waitForPendingPromises();
  expect(store.getState().storage).toMatchObject({ loadPhase: 'starting', loadFailure: 'newerFormat' });
  expect(services.keyValueStore.writtenByteCount).toBe(0);
});
