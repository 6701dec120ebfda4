import { planReminders } from '../../src/reminders/planReminders';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { setTimeZone } from '../support/setTimeZone';
import { getDateAfter, listLocalTimes } from './support';

function planNotifications(items, now = new Date()) {
  return planReminders(items, DEFAULT_SETTINGS, now, 64).notifications;
}

function buildDatedItems(count: number, getDayOffset: (index: number) => number, field = 'expiryDate') {
  return Array.from({ length: count }, (_, index) =>
    buildInventoryItem({ [field]: getDateAfter(getDayOffset(index)) }),
  );
}

function listAnnouncedItems(notifications) {
  return new Set(notifications.flatMap(({ reminders }) => reminders.map(({ item }) => item)));
}

test.each([
  ['lead 0 gives one notification', { expiryDate: '2027-03-15', reminderLeadDays: 0 }, ['2027-03-15']],
  ['a lead day in the past leaves the date itself', { expiryDate: '2027-03-11' }, ['2027-03-11']],
  ['a lead day of today, after 09:00, leaves the date itself', { expiryDate: '2027-03-13' }, ['2027-03-13']],
  ['past dates give none', { expiryDate: '2027-03-09', warrantyEndDate: '2020-01-01' }, []],
  ['quantity 0 gives no expiry reminder', { expiryDate: '2027-03-15', quantity: 0 }, []],
  ['quantity 0 keeps the warranty', { warrantyEndDate: '2028-03-02', quantity: 0 }, ['2028-02-28', '2028-03-02']],
])('%s', (_name, fields, expectedDates) => {
  const notifications = planNotifications([buildInventoryItem(fields)]);
  expect(listLocalTimes(notifications)).toEqual(expectedDates.map((date) => `${date} 09:00`));
});

test("plans today's reminder only before 09:00", () => {
  const items = [buildInventoryItem({ expiryDate: '2027-03-10' })];
  expect(listLocalTimes(planNotifications(items, new Date('2027-03-10T08:59')))).toEqual(['2027-03-10 09:00']);
  expect(planNotifications(items, new Date('2027-03-10T09:00'))).toEqual([]);
});

test.each([
  ['Europe/Berlin', ['2027-03-25T08:00:00.000Z', '2027-03-28T07:00:00.000Z']],
  ['Pacific/Honolulu', ['2027-03-25T19:00:00.000Z', '2027-03-28T19:00:00.000Z']],
  ['Pacific/Auckland', ['2027-03-24T20:00:00.000Z', '2027-03-27T20:00:00.000Z']],
])('triggers at 09:00 in %s, with the offset of each day', (timeZone, expectedTimes) => {
  setTimeZone(timeZone);
  const notifications = planNotifications([buildInventoryItem({ expiryDate: '2027-03-28' })]);
  expect(notifications.map(({ triggerTime }) => new Date(triggerTime).toISOString())).toEqual(expectedTimes);
});

test('merges the reminders of one day only past the limit', () => {
  expect(planNotifications(buildDatedItems(32, () => 10))).toHaveLength(64);
  expect(planNotifications(buildDatedItems(33, () => 10)).map(({ reminders }) => reminders.length)).toEqual([33, 33]);
});

test.each([
  ['in one fortnight', (index) => 4 + (index % 14)],
  ['on consecutive days', (index) => 4 + index],
  ['with no reminder day in common', (index) => 4 + index * 7],
])('announces each of 55 foods %s and a three-year warranty without a refill', (_name, getDayOffset) => {
  const items = [...buildDatedItems(55, getDayOffset), buildInventoryItem({ warrantyEndDate: '2030-03-10' })];
  const notifications = planNotifications(items);
  expect(notifications.length).toBeLessThanOrEqual(64);
  expect(listAnnouncedItems(notifications).size).toBe(56);
  expect(listLocalTimes(notifications).slice(-2)).toEqual(['2030-03-07 09:00', '2030-03-10 09:00']);
});

test('keeps the soonest days and the warranty when not every item fits', () => {
  const items = [...buildDatedItems(300, (index) => 1 + index), buildInventoryItem({ warrantyEndDate: '2030-03-10' })];
  const soonestDates = Array.from({ length: 62 }, (_, index) => getDateAfter(1 + index));
  expect(listLocalTimes(planNotifications(items))).toEqual(
    [...soonestDates, '2030-03-07', '2030-03-10'].map((date) => `${date} 09:00`),
  );
});

test('distant warranties do not displace the next expiry reminders', () => {
  const foods = buildDatedItems(16, (index) => 4 + index * 7);
  const warranties = buildDatedItems(80, (index) => 400 + index * 7, 'warrantyEndDate');
  const notifications = planNotifications([...warranties, ...foods]);
  expect(notifications.filter(({ reminders }) => reminders[0].kind === 'expiry')).toHaveLength(32);
  expect(listAnnouncedItems(notifications)).toEqual(new Set([...foods, ...warranties.slice(0, 32)]));
});
