import { getFormatters } from '../../src/i18n/formatters';
import { setTimeZone } from '../support/setTimeZone';

test.each([
  ['en', '23 Mar 2027', '1.26', '10,000'],
  ['de', '23. März 2027', '1,26', '10.000'],
  ['es', '23 mar 2027', '1,26', '10.000'],
  ['fr', '23 mars 2027', '1,26', '10\u202f000'],
  ['it', '23 mar 2027', '1,26', '10.000'],
  ['pl', '23 mar 2027', '1,26', '10\u00a0000'],
  ['tr', '23 Mar 2027', '1,26', '10.000'],
] as const)('%s formats %s, %s and %s, and leaves 9999 ungrouped', (language, date, decimal, integer) => {
  const { formatDate, formatNumber } = getFormatters(language);
  expect(formatDate('2027-03-23')).toBe(date);
  expect([1.256, 10_000, 9999].map(formatNumber)).toEqual([decimal, integer, '9999']);
});

test.each([
  ['America/Los_Angeles', '23. März 2027, 16:30'],
  ['Pacific/Auckland', '24. März 2027, 12:30'],
])('in %s a calendar date keeps its day and a timestamp is local', (timeZone, expected) => {
  const { formatDate, formatDateTime } = getFormatters('de');
  setTimeZone(timeZone);
  expect(formatDate('2027-03-23')).toBe('23. März 2027');
  expect(formatDateTime('2027-03-23T23:30:00.000Z')).toBe(expected);
});
