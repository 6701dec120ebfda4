import { i18n } from '../../src/i18n';
import { describeCountdown } from '../../src/i18n/inventoryText';
import { addToCalendarDate } from '../../src/utils/calendarDate';

test.each([
  ['2027-03-09', 'Expired'],
  ['2027-03-10', 'Expires today'],
  ['2027-03-11', 'Expires tomorrow'],
  ['2027-05-09', 'Expires in 60 days'],
  ['2027-06-09', 'Expires in 2 months'],
  ['2029-03-09', 'Expires in 23 months'],
  ['2029-03-10', 'Expires in 2 years'],
])('%s reads %j on 10 March 2027', (date, expected) => {
  expect(describeCountdown('expiry', date, '2027-03-10', i18n.t)).toBe(expected);
});

test('adding months or years ends on the last day of a shorter month', () => {
  expect(addToCalendarDate('2027-01-31', { months: 1 })).toBe('2027-02-28');
  expect(addToCalendarDate('2028-02-29', { years: 1 })).toBe('2029-02-28');
});
