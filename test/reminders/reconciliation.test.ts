import { createAppStore } from '../../src/store/createAppStore';
import { userDataReplaced } from '../../src/store/dataEvents';
import { deleteItem, saveItem } from '../../src/store/inventory/itemThunks';
import { addPack, consumePack, increaseQuantity } from '../../src/store/inventory/packThunks';
import { reconcileNotifications, subscribeToNotificationTaps } from '../../src/store/notifications/notificationThunks';
import { saveScan } from '../../src/store/scans/scanThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { getGroupKey } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { setTimeZone } from '../support/setTimeZone';
import { getDateAfter, startApp } from './support';

const MILK_TIMES = ['2027-03-12 09:00', '2027-03-15 09:00'];

async function startAppWithMilk() {
  const app = await startApp();
  return { app, milk: await app.addItem({ expiryDate: '2027-03-15' }) };
}

test('acceptance check 7: Expiry reminder', async () => {
  const app = await startApp();
  app.scheduler.setPermission('granted');
  const item = await app.addItem({ expiryDate: getDateAfter(5), reminderLeadDays: 3 });

  const { scheduled } = app.scheduler.getState();
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);
  expect(scheduled).toMatchObject([
    { title: 'Expires in 3 days: Milk', body: 'Expiry date: 15 Mar 2027', itemId: item.id },
    { title: 'Expires today: Milk', body: 'Expiry date: 15 Mar 2027', itemId: item.id },
  ]);
  expect(item.notificationIds).toEqual(scheduled.map(({ id }) => id));
});

test('editing an item replaces its notifications', async () => {
  const { app, milk } = await startAppWithMilk();
  await app.editItem(milk, {
    name: 'Kettle',
    expiryDate: undefined,
    warrantyEndDate: '2029-01-01',
    reminderLeadDays: 1,
  });
  expect(app.listScheduledTimes()).toEqual(['2028-12-31 09:00', '2029-01-01 09:00']);
  expect(app.listScheduledTitles()).toEqual(['Warranty ends in 1 day: Kettle', 'Warranty ends today: Kettle']);
});

test.each([
  ['deleting the item', (item) => deleteItem(item.id)],
  ['using the last pack', (item) => consumePack(getGroupKey(item))],
  ['switching expiry reminders off', () => settingsChanged({ expiryReminders: false })],
])('%s cancels its notifications', async (_name, createAction) => {
  const { app, milk } = await startAppWithMilk();
  await app.dispatchAction(createAction(milk));
  expect(app.listScheduledTimes()).toEqual([]);
  expect(app.store.getState().inventory.flatMap(({ notificationIds }) => notificationIds)).toEqual([]);
});

test('a name appears literally in the notification', async () => {
  const app = await startApp();
  const name = "<b>M&M's</b> $& $t(common.save) {{date}}";
  await app.addItem({ name, expiryDate: '2027-03-15' });
  expect(app.listScheduledTitles()).toEqual([`Expires in 3 days: ${name}`, `Expires today: ${name}`]);
});

test('the text follows a product name that arrives later, and the language', async () => {
  const app = await startApp();
  const product = buildProduct({ nameTranslations: { de: 'Milchreis' } });
  await app.dispatchAction(addPack({ barcode: product.barcode, expiryDate: '2027-03-11' }));
  expect(app.listScheduledTitles()).toEqual([`Expires today: ${product.barcode}`]);

  app.services.productSource.addProduct(product);
  await app.dispatchAction(saveScan(product.barcode, { isOnScreen: true }));
  expect(app.listScheduledTitles()).toEqual(['Expires today: Rice pudding']);

  await app.dispatchAction(settingsChanged({ language: 'de' }));
  expect(app.scheduler.getState().scheduled).toMatchObject([
    { title: expect.stringContaining('Milchreis'), body: expect.stringContaining('11. März 2027') },
  ]);
});

test('a merged notification lists its items, warranties first, and has no itemId', async () => {
  const app = await startApp();
  const foods = Array.from({ length: 40 }, () => buildInventoryItem({ expiryDate: '2027-03-15' }));
  const kettle = buildInventoryItem({ name: 'Kettle', warrantyEndDate: '2027-03-15' });
  await app.dispatchAction(userDataReplaced({ inventory: [...foods, kettle] }));

  const { title, body, itemId } = app.scheduler.getState().scheduled[1];
  expect([title, itemId]).toEqual(['41 reminders today', undefined]);
  expect(body.split('\n')).toEqual([
    'Warranty ends today: Kettle',
    ...foods.slice(0, 6).map(({ name }) => `Expires today: ${name}`),
    '34 more in Inventory',
  ]);
});

test('foregrounding refills the schedule until every reminder of 100 items is delivered once', async () => {
  const app = await startApp();
  const inventory = Array.from({ length: 100 }, (_, index) =>
    buildInventoryItem({ expiryDate: getDateAfter(4 + index * 2) }),
  );
  await app.dispatchAction(userDataReplaced({ inventory }));
  for (let dayOffset = 30; dayOffset <= 210; dayOffset += 6) {
    jest.setSystemTime(new Date(`${getDateAfter(dayOffset)}T12:00`));
    app.scheduler.deliverDueNotifications();
    await app.enterForeground();
  }
  expect(app.listDeliveredTitles().sort()).toEqual(
    inventory.flatMap(({ name }) => [`Expires in 3 days: ${name}`, `Expires today: ${name}`]).sort(),
  );
});

test('foregrounding rebuilds a cleared schedule and follows the time zone', async () => {
  const { app } = await startAppWithMilk();
  await app.scheduler.clearNotifications();
  await app.enterForeground();
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);

  setTimeZone('America/New_York');
  expect(app.listScheduledTimes()).toEqual(['2027-03-12 03:00', '2027-03-15 04:00']);
  await app.enterForeground();
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);
});

test("today's reminder is delivered, not cancelled, when the system has delayed it", async () => {
  const { app } = await startAppWithMilk();
  jest.setSystemTime(new Date('2027-03-12T09:05'));
  await app.enterForeground();
  await app.enterForeground();
  expect(app.listDeliveredTitles()).toEqual(['Expires in 3 days: Milk']);
  expect(app.listScheduledTitles()).toEqual(['Expires today: Milk']);
});

test('a launch sets every alarm again, and a foreground sets none', async () => {
  const { app } = await startAppWithMilk();
  const scheduleSpy = jest.spyOn(app.scheduler, 'scheduleNotification');
  const restartedApp = await app.restartApp();
  const { inventory } = restartedApp.store.getState();
  await restartedApp.enterForeground();
  expect(scheduleSpy).toHaveBeenCalledTimes(2);
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);
  expect(restartedApp.store.getState().inventory).toBe(inventory);
});

test('a quantity step that changes no reminder makes no system call', async () => {
  const { app, milk } = await startAppWithMilk();
  const spies = ['getPermission', 'listScheduled'].map((method) => jest.spyOn(app.scheduler, method));
  await app.dispatchAction(increaseQuantity(getGroupKey(milk)));
  await app.dispatchAction(settingsChanged({ profile: 'child' }));
  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  expect(app.store.getState().inventory[0].notificationIds).toBe(milk.notificationIds);
});

test('a restore of identical items fills notificationIds again', async () => {
  const { app, milk } = await startAppWithMilk();
  await app.dispatchAction(userDataReplaced({ inventory: [{ ...milk, notificationIds: [] }] }));
  expect(app.store.getState().inventory).toEqual([milk]);
});

test('a change just before the app enters the background is scheduled without a timer', async () => {
  const app = await startApp();
  app.store.dispatch(saveItem(buildInventoryItem({ expiryDate: '2027-03-15' })));
  app.services.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);
});

test('requests during a pass wait for it and share the next pass', async () => {
  const { app, milk } = await startAppWithMilk();
  const { scheduled } = app.scheduler.getState();
  const listSpy = jest
    .spyOn(app.scheduler, 'listScheduled')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, scheduled)));
  await app.enterForeground();
  for (const name of ['Cream', 'Kefir']) {
    await app.editItem(milk, { name });
    void app.store.dispatch(reconcileNotifications());
  }
  expect(listSpy).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(5000);
  expect(listSpy).toHaveBeenCalledTimes(2);
  expect(app.listScheduledTitles()).toEqual(['Expires in 3 days: Kefir', 'Expires today: Kefir']);
});

test.each(['configureChannel', 'getPermission', 'listScheduled', 'cancelNotification', 'scheduleNotification'])(
  'a failed %s call is retried',
  async (method) => {
    const { app, milk } = await startAppWithMilk();
    const spy = jest.spyOn(app.scheduler, method).mockRejectedValueOnce(new Error('Injected failure'));
    await app.editItem(milk, { expiryDate: '2027-03-20' });
    spy.mockClear();
    await jest.advanceTimersByTimeAsync(1000);
    expect(spy).toHaveBeenCalledTimes(1);
    expect(app.listScheduledTimes()).toEqual(['2027-03-17 09:00', '2027-03-20 09:00']);
  },
);

test('a call that always fails blocks no other, stays out of notificationIds and is retried three times', async () => {
  const app = await startApp();
  const { scheduleNotification } = app.scheduler;
  const rejectCall = jest.fn().mockRejectedValue(new Error('Injected failure'));
  app.scheduler.scheduleNotification = (notification) =>
    notification.title.includes('today') ? scheduleNotification(notification) : rejectCall();
  const item = await app.addItem({ expiryDate: '2027-03-15' });
  await jest.advanceTimersByTimeAsync(600_000);
  expect(item.notificationIds).toEqual([app.scheduler.getState().scheduled[0].id]);
  expect(rejectCall).toHaveBeenCalledTimes(4);
});

test('a launch that cannot read the inventory leaves the schedule alone', async () => {
  const { app } = await startAppWithMilk();
  app.store.stopWorkers();
  app.services.keyValueStore.injectFault = (operation) => (operation === 'read' ? 'reject' : undefined);
  const store = createAppStore(app.services);
  await app.enterForeground();
  await jest.advanceTimersByTimeAsync(10_000);
  store.stopWorkers();
  expect(store.getState().inventory).toEqual([]);
  expect(app.listScheduledTimes()).toEqual(MILK_TIMES);
});

test('a tap reports its item, also from a cold start, and no item after its deletion', async () => {
  const { app, milk } = await startAppWithMilk();
  const [notification] = app.scheduler.getState().scheduled;
  const listener = jest.fn();
  app.scheduler.tapNotification(notification);
  const restartedApp = await app.restartApp();
  restartedApp.store.dispatch(subscribeToNotificationTaps(listener));
  await restartedApp.dispatchAction(deleteItem(milk.id));
  app.scheduler.tapNotification(notification);
  expect(listener.mock.calls).toEqual([[milk.id], [undefined]]);
});
