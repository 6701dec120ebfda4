import { userDataReplaced } from '../../src/store/dataEvents';
import { consumePack, increaseQuantity } from '../../src/store/inventory/packThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { getGroupKey } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { startApp } from './support';

test('acceptance check 8: Low-stock alert fires once', async () => {
  const app = await startApp();
  const item = await app.addItem({ quantity: 3, lowStockThreshold: 2 });
  expect(app.listDeliveredTitles()).toEqual([]);

  await app.dispatchAction(consumePack(getGroupKey(item)));
  expect(app.scheduler.getState().delivered).toMatchObject([
    { title: 'Running low: Milk', body: 'At home: 2 pieces', itemId: item.id },
  ]);
  await app.dispatchAction(consumePack(getGroupKey(item)));
  expect(app.listDeliveredTitles()).toHaveLength(1);
  expect(app.store.getState().inventory).toMatchObject([{ quantity: 1, lowStockNotified: true }]);
});

test('alerts again after a restock, and not after a restart', async () => {
  const firstApp = await startApp();
  const groupKey = getGroupKey(await firstApp.addItem({ quantity: 2, lowStockThreshold: 2 }));
  const app = await firstApp.restartApp();
  await app.dispatchAction(increaseQuantity(groupKey));
  expect(app.listDeliveredTitles()).toHaveLength(1);
  await app.dispatchAction(consumePack(groupKey));
  expect(app.listDeliveredTitles()).toHaveLength(2);
});

test('judges packs with different dates by their total', async () => {
  const app = await startApp();
  await app.addItem({ quantity: 2, expiryDate: '2027-04-01' });
  const item = await app.addItem({ quantity: 2, expiryDate: '2027-05-01', lowStockThreshold: 3 });
  expect(app.listDeliveredTitles()).toEqual([]);
  for (let step = 0; step < 4; step += 1) await app.dispatchAction(consumePack(getGroupKey(item)));
  expect(app.listDeliveredTitles()).toEqual(['Running low: Milk']);
});

test('sends nothing while alerts are off, and one summary when they are switched on', async () => {
  const app = await startApp();
  await app.dispatchAction(settingsChanged({ lowStockAlerts: false }));
  await app.addItem({ name: 'Milk', lowStockThreshold: 1 });
  await app.addItem({ name: 'Eggs', quantity: 0, lowStockThreshold: 0 });
  expect(app.listDeliveredTitles()).toEqual([]);
  await app.dispatchAction(settingsChanged({ lowStockAlerts: true }));
  expect(app.scheduler.getState().delivered).toMatchObject([
    { title: '2 products are running low', body: 'Milk\nEggs' },
  ]);
});

test('a restore sends one summary for its unannounced products and corrects stale flags', async () => {
  const app = await startApp();
  const lowItems = Array.from({ length: 30 }, (_, index) =>
    buildInventoryItem({ lowStockThreshold: 1, lowStockNotified: index < 10 }),
  );
  const restockedItem = buildInventoryItem({ quantity: 5, lowStockThreshold: 1, lowStockNotified: true });
  await app.dispatchAction(userDataReplaced({ inventory: [restockedItem, ...lowItems] }));
  expect(app.listDeliveredTitles()).toEqual(['20 products are running low']);
  expect(app.store.getState().inventory.filter((item) => !item.lowStockNotified)).toMatchObject([{ quantity: 5 }]);
});

test('an alert that the system rejects is sent on the retry', async () => {
  const app = await startApp();
  jest.spyOn(app.scheduler, 'presentNotification').mockRejectedValueOnce(new Error('Injected failure'));
  await app.addItem({ lowStockThreshold: 1 });
  await jest.advanceTimersByTimeAsync(100_000);
  expect(app.listDeliveredTitles()).toEqual(['Running low: Milk']);
});
