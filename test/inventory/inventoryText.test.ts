import { i18n } from '../../src/i18n';
import { describeQuantity, getUnitName } from '../../src/i18n/inventoryText';

test('a stored unit that the form does not offer is displayed as stored', () => {
  expect(describeQuantity(500, 'g', i18n.t)).toBe('500 g');
  expect(getUnitName('g', i18n.t)).toBe('g');
});
