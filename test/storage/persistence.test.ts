import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { addPack } from '../../src/store/inventory/packThunks';
import { buildUserData, getUserData, restartStore, startStoreWith } from './support';

test('round trip', async () => {
  const app = await startStoreWith(buildUserData(2000, 300, 100));
  app.store.dispatch(settingsChanged({ profile: 'child' }));
  await app.store.dispatch(addPack({ barcode: '4000000000001' }));
  expect(getUserData((await restartStore(app)).store)).toEqual(getUserData(app.store));
});
