import { createFakeServices } from '../support/startStore';
import { startApp } from './support';

test('asks for permission once, when the first reminder is needed', async () => {
  const services = createFakeServices();
  const requestSpy = jest.spyOn(services.notificationScheduler, 'requestPermission');
  const app = await startApp(services);
  await app.addItem({ name: 'Salt' });
  await app.addItem({ name: 'Old yoghurt', expiryDate: '2027-01-01' });
  expect(requestSpy).not.toHaveBeenCalled();

  await app.addItem({ name: 'Milk', expiryDate: '2027-03-15' });
  await app.addItem({ name: 'Eggs', expiryDate: '2027-03-20' });
  expect(requestSpy).toHaveBeenCalledTimes(1);
  expect(app.store.getState().settings.notificationPermission).toBe('granted');
});

test('schedules nothing while the permission is denied, and everything once it is granted', async () => {
  const app = await startApp();
  await app.addItem({ expiryDate: '2027-03-15' });
  app.scheduler.setPermission('denied');
  await app.enterForeground();
  await app.addItem({ name: 'Eggs', expiryDate: '2027-03-20', lowStockThreshold: 1 });
  expect(app.store.getState().settings.notificationPermission).toBe('denied');
  expect(app.scheduler.getState()).toMatchObject({ scheduled: [], delivered: [] });

  app.scheduler.setPermission('granted');
  await app.enterForeground();
  expect(app.listScheduledTimes()).toHaveLength(4);
  expect(app.listDeliveredTitles()).toEqual(['Running low: Eggs']);
});

test('asks on Android 13, which reports denied before the first request, and not again after a refusal', async () => {
  const services = createFakeServices();
  const requestPermission = jest.fn();
  const getPermission = async () => ({ status: 'denied', canRequest: true });
  Object.assign(services.notificationScheduler, { getPermission, requestPermission });
  const app = await startApp(services);
  expect(app.store.getState().settings.notificationPermission).toBe('unknown');

  await app.addItem({ expiryDate: '2027-03-15' });
  const restartedApp = await app.restartApp();
  await restartedApp.addItem({ name: 'Eggs', expiryDate: '2027-03-20' });
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(restartedApp.store.getState().settings.notificationPermission).toBe('denied');
});
