import * as fc from 'fast-check';
import { planReminders } from '../../src/reminders/planReminders';
import { userDataReplaced } from '../../src/store/dataEvents';
import { deleteItem } from '../../src/store/inventory/itemThunks';
import { consumePack, increaseQuantity } from '../../src/store/inventory/packThunks';
import { composeReminder } from '../../src/store/notifications/composeNotification';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { getGroupKey } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { setTimeZone } from '../support/setTimeZone';
import { getDateAfter, startApp } from './support';

const NAMES = ['Milk', 'Eggs', 'Soap'];
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Pacific/Honolulu', 'Pacific/Auckland', 'Asia/Kathmandu'];

const dateArbitrary = fc.option(fc.integer({ min: -2, max: 40 }).map(getDateAfter), { nil: undefined });
const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...['add', 'add', 'edit', 'delete', 'decrease', 'decrease', 'increase', 'increase'],
    ...['toggle', 'setPermission', 'clearSchedule', 'restart', 'changeTimeZone', 'advanceClock'],
  ),
  name: fc.constantFrom(...NAMES),
  fields: fc.record({
    quantity: fc.nat(3),
    lowStockThreshold: fc.option(fc.nat(3), { nil: undefined }),
    expiryDate: dateArbitrary,
    warrantyEndDate: dateArbitrary,
    reminderLeadDays: fc.nat(7),
  }),
  setting: fc.constantFrom('expiryReminders', 'warrantyReminders', 'lowStockAlerts'),
  permission: fc.constantFrom('granted', 'granted', 'denied'),
  timeZone: fc.constantFrom(...TIME_ZONES),
  hourCount: fc.integer({ min: 1, max: 120 }),
});

/** Returns the running app, which a restart replaces. */
async function applyStep(app, { operation, name, fields, setting, permission, timeZone, hourCount }) {
  const { inventory, settings } = app.store.getState();
  const item = inventory.find((candidate) => candidate.name === name);
  const userOperations = {
    add: () => app.addItem({ name, ...fields }),
    edit: () => item && app.editItem(item, fields),
    delete: () => item && app.dispatchAction(deleteItem(item.id)),
    decrease: () => item && app.dispatchAction(consumePack(getGroupKey(item))),
    increase: () => item && app.dispatchAction(increaseQuantity(getGroupKey(item))),
    toggle: () => app.dispatchAction(settingsChanged({ [setting]: !settings[setting] })),
  };
  const systemOperations = {
    setPermission: () => app.scheduler.setPermission(permission),
    clearSchedule: () => app.scheduler.getState().scheduled.forEach(({ id }) => app.scheduler.cancelNotification(id)),
    changeTimeZone: () => setTimeZone(timeZone),
    advanceClock: () => {
      jest.setSystemTime(Date.now() + hourCount * 3_600_000);
      app.scheduler.deliverDueNotifications();
    },
  };
  if (operation === 'restart') return app.restartApp();
  systemOperations[operation]?.();
  await (userOperations[operation] ?? app.enterForeground)();
  return app;
}

function expectScheduleToEqualPlan(app) {
  const state = app.store.getState();
  const { permission, scheduled } = app.scheduler.getState();
  const { notifications } = planReminders(
    permission === 'denied' ? [] : state.inventory,
    state.settings,
    new Date(),
    64,
  );
  const indexById = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));
  expect(indexById(scheduled)).toEqual(indexById(notifications.map((planned) => composeReminder(state, planned))));
  expect(scheduled.filter(({ triggerTime }) => !new Date(triggerTime).toTimeString().startsWith('09:00'))).toEqual([]);
  expect(state.inventory.map(({ notificationIds }) => notificationIds)).toEqual(
    state.inventory.map((item) =>
      notifications.filter(({ reminders }) => reminders.some((reminder) => reminder.item === item)).map(({ id }) => id),
    ),
  );
}

/** A reference model of the low-stock rule. Returns the names that must be announced in the current state. */
function advanceLowStockModel(app, announcedNames: Set<string>) {
  const { inventory, settings } = app.store.getState();
  const canAlert = settings.lowStockAlerts && app.scheduler.getState().permission !== 'denied';
  const newNames = NAMES.filter((name) => {
    const items = inventory.filter((item) => item.name === name);
    const isLow = items.reduce((total, { quantity }) => total + quantity, 0) <= items[0]?.lowStockThreshold;
    if (!isLow) announcedNames.delete(name);
    return isLow && canAlert && !announcedNames.has(name);
  });
  newNames.forEach((name) => announcedNames.add(name));
  return newNames;
}

function listAlertedNames(app) {
  const alerts = app.scheduler.getState().delivered.filter(({ title }) => /running low/i.test(title));
  return alerts.flatMap(({ title, body }) => NAMES.filter((name) => `${title} ${body}`.includes(name)));
}

test('after every random step the schedule equals the plan, and each crossing has one alert', async () => {
  const startTime = Date.now();
  let alertCount = 0;
  const property = fc.asyncProperty(
    fc.constantFrom(0, 0, 30, 45),
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (initialItemCount, steps) => {
      setTimeZone('Europe/Berlin');
      jest.setSystemTime(startTime);
      let app = await startApp();
      const inventory = Array.from({ length: initialItemCount }, (_, index) =>
        buildInventoryItem({ expiryDate: getDateAfter(4 + index * 2) }),
      );
      await app.dispatchAction(userDataReplaced({ inventory }));

      const announcedNames = new Set<string>();
      const expectedNames: string[] = [];
      for (const step of steps) {
        app = await applyStep(app, step);
        expectScheduleToEqualPlan(app);
        expectedNames.push(...advanceLowStockModel(app, announcedNames));
        expect(listAlertedNames(app)).toEqual(expectedNames);
      }
      alertCount += expectedNames.length;
      app.store.stopWorkers();
    },
  );
  await fc.assert(property, { seed: 20270310, numRuns: 25 });
  expect(alertCount).toBeGreaterThan(20);
});
