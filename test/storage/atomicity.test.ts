import { restoreBackup } from '../../src/store/backup/restoreThunks';
import { deleteAllData } from '../../src/store/deleteAllData';
import { clearHistory } from '../../src/store/scans/scanThunks';
import { addShoppingLine } from '../../src/store/shopping/shoppingThunks';
import { startStore } from '../support/startStore';
import {
  buildBackup,
  buildUserData,
  copyServices,
  getUserData,
  restartStore,
  startStoreWith,
  waitForPendingPromises,
} from './support';

const restoredData = buildUserData(420, 12, 6);
restoredData.settings.allergens = ['milk'];
const backup = buildBackup(restoredData);
let storedValues: Map<string, string>;

beforeAll(async () => {
  const { store, services } = await startStoreWith(buildUserData(310, 5, 3));
  store.dispatch(addShoppingLine('Only in the log'));
  await waitForPendingPromises();
  storedValues = new Map(services.keyValueStore.values);
});

test.each([
  ['a merge', restoreBackup(backup, 'merge')],
  ['a replacement', restoreBackup(backup, 'replace')],
  ['Clear history', clearHistory()],
  ['Delete all data', deleteAllData()],
])('%s that stops at any write leaves the old data or the new, whole', async (_name, thunk) => {
  const { store, services } = await startStore(copyServices(storedValues));
  const { keyValueStore } = services;
  const oldData = getUserData(store);
  const diskStates = [];
  keyValueStore.injectFault = () => void diskStates.push(new Map(keyValueStore.values));
  await store.dispatch(thunk);
  await waitForPendingPromises();
  const newData = getUserData(store);

  let outcomes = '';
  for (const values of [...diskStates, keyValueStore.values]) {
    const data = getUserData((await startStore(copyServices(values))).store);
    const isOld = data.scans.length === oldData.scans.length;
    expect(data).toEqual(isOld ? oldData : newData);
    outcomes += isOld ? 'old ' : 'new ';
  }
  expect(outcomes).toMatch(/^(old )+(new )+$/);
});

test.each(['reject', 'rejectAfter'] as const)(
  'a restore with the fault "%s" at any write changes nothing',
  async (fault) => {
    for (let failingIndex = 0; ; failingIndex += 1) {
      const app = await startStore(copyServices(storedValues));
      const oldData = getUserData(app.store);
      let writeIndex = 0;
      app.services.keyValueStore.injectFault = (operation) =>
        operation === 'write' && writeIndex++ === failingIndex ? fault : undefined;
      if (await app.store.dispatch(restoreBackup(backup, 'replace'))) return expect(failingIndex).toBeGreaterThan(4);

      expect(getUserData(app.store)).toEqual(oldData);
      expect((await restartStore(app)).services.keyValueStore.values).toEqual(storedValues);
    }
  },
);
