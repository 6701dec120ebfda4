import { i18n } from '../../src/i18n';
import { describePack, describeQuantity, getUnitName } from '../../src/i18n/inventoryText';
import { buildInventoryItem } from '../fakes/buildInventoryItem';

test('a stored unit that the form does not offer is displayed as stored', () => {
  expect(describeQuantity(500, 'g', i18n.t)).toBe('500 g');
  expect(getUnitName('g', i18n.t)).toBe('g');
});

test.each([
  [{}, '1 piece · no date'],
  [{ expiryDate: '2027-03-23' }, '1 piece · 23 Mar 2027'],
  [{ warrantyEndDate: '2029-01-02' }, '1 piece · warranty until 2 Jan 2029'],
  [{ expiryDate: '2027-03-23', warrantyEndDate: '2029-01-02' }, '1 piece · 23 Mar 2027 · warranty until 2 Jan 2029'],
])('an item with the dates %j reads %j', (dates, expected) => {
  expect(describePack(buildInventoryItem(dates), 'en', i18n.t)).toBe(expected);
});
