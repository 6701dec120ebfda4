import { format } from 'date-fns/format';
import { saveItem } from '../../src/store/inventory/itemThunks';
import type { ItemDraft } from '../../src/types/inventoryItem';
import { addToCalendarDate } from '../../src/utils/calendarDate';
import { setTimeZone } from '../support/setTimeZone';
import { createFakeServices, startStore } from '../support/startStore';

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00') });
});
afterEach(() => jest.useRealTimers());

/** The date `days` after 10 March 2027, on which every test starts at noon in Berlin. */
export function getDateAfter(days: number) {
  return addToCalendarDate('2027-03-10', { days });
}

export function listLocalTimes(notifications: { triggerTime: number }[]) {
  return notifications.map(({ triggerTime }) => format(triggerTime, 'yyyy-MM-dd HH:mm'));
}

function waitForPass() {
  return jest.advanceTimersByTimeAsync(500);
}

/** Starts the store under fake timers. Its helpers wait for the pass that the worker starts by itself. */
export async function startApp(services = createFakeServices()) {
  const [{ store }] = await Promise.all([startStore(services), jest.advanceTimersByTimeAsync(2000)]);
  const scheduler = services.notificationScheduler;

  async function dispatchAction(action) {
    await Promise.all([store.dispatch(action), waitForPass()]);
  }

  return {
    store,
    services,
    scheduler,
    dispatchAction,
    async addItem(fields: Partial<ItemDraft>) {
      await dispatchAction(saveItem({ name: 'Milk', quantity: 1, unit: 'pcs', reminderLeadDays: 3, ...fields }));
      return store.getState().inventory.at(-1);
    },
    editItem: (item, fields: Partial<ItemDraft>) =>
      dispatchAction(saveItem({ ...item, ...fields }, { itemId: item.id })),
    async enterForeground() {
      services.device.setForeground(true);
      await waitForPass();
    },
    restartApp() {
      store.stopWorkers();
      return startApp(services);
    },
    listScheduledTimes: () => listLocalTimes(scheduler.getState().scheduled),
    listScheduledTitles: () => scheduler.getState().scheduled.map(({ title }) => title),
    listDeliveredTitles: () => scheduler.getState().delivered.map(({ title }) => title),
  };
}
