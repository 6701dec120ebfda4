import { deleteAllData } from '../../src/store/deleteAllData';
import { saveScan } from '../../src/store/scans/scanThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { buildProduct } from '../fakes/buildProduct';
import { startApp } from './support';

const EMPTY_DATA = { scans: [], inventory: [], settings: { disclaimerAccepted: true, allergens: [] } };

async function startAppWithData(latencyMs = 0) {
  const app = await startApp();
  const product = buildProduct();
  Object.assign(app.services.productSource, { latencyMs }).addProduct(product);
  await app.dispatchAction(settingsChanged({ disclaimerAccepted: true, allergens: ['peanuts'] }));
  await app.addItem({ expiryDate: '2027-03-15', lowStockThreshold: 1 });
  await app.dispatchAction(saveScan(product.barcode, { isOnScreen: true }));
  return app;
}

test('acceptance check 10: Delete all data', async () => {
  const app = await startAppWithData();
  const removeFilesSpy = jest.spyOn(app.services.fileExchange, 'removeTemporaryFiles');
  expect(app.store.getState().scans).toHaveLength(1);
  expect(app.scheduler.getState()).toMatchObject({ scheduled: [{}, {}], delivered: [{}] });

  expect(await app.store.dispatch(deleteAllData())).toBe(true);
  expect(app.store.getState()).toMatchObject(EMPTY_DATA);
  expect(app.scheduler.getState()).toMatchObject({ scheduled: [], delivered: [] });
  expect(app.services.device.imageCacheClearCount).toBe(1);
  expect(removeFilesSpy).toHaveBeenCalledTimes(1);
  expect((await app.restartApp()).store.getState()).toMatchObject(EMPTY_DATA);
});

test('neither a lookup nor a pass in flight brings anything back', async () => {
  const app = await startAppWithData(3000);
  const { presentNotification } = app.scheduler;
  app.scheduler.presentNotification = (notification) =>
    new Promise((resolve) => setTimeout(() => resolve(presentNotification(notification)), 2000));
  await app.addItem({ name: 'Eggs', expiryDate: '2027-03-20', lowStockThreshold: 1 });

  await Promise.all([app.store.dispatch(deleteAllData()), jest.advanceTimersByTimeAsync(10_000)]);
  expect(app.store.getState().products).toEqual({});
  expect(app.scheduler.getState()).toMatchObject({ scheduled: [], delivered: [] });
  expect([...app.services.keyValueStore.values].join()).not.toMatch(/Milk|Eggs|Rice|peanuts|4006381333931/);
});

test.each([
  ['storage', (services) => (services.keyValueStore.injectFault = () => 'reject')],
  ['the image cache', (services) => (services.device.clearImageCache = () => Promise.reject(new Error('Injected')))],
])('reports a failure of %s and still cancels the notifications', async (_name, injectFailure) => {
  const app = await startAppWithData();
  injectFailure(app.services);
  expect(await app.store.dispatch(deleteAllData())).toBe(false);
  expect(app.listScheduledTimes()).toEqual([]);
});
