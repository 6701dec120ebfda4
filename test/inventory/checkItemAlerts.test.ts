import { i18n } from '../../src/i18n';
import { describeAlert } from '../../src/i18n/describeAlert';
import { checkItemAlerts } from '../../src/scoring/checkItemAlerts';
import { buildGroup } from '../../src/utils/inventoryGroups';
import { createPendingProduct } from '../../src/utils/productFields';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';

const SELECTION = { allergens: ['nuts', 'milk', 'gluten'], avoidedTerms: ['coriander'] };

function describeMark(fields, product = undefined) {
  const group = buildGroup([buildInventoryItem({ barcode: product?.barcode, name: '', ...fields })]);
  return describeAlert(checkItemAlerts(group, product, SELECTION, 'en'), i18n.t);
}

test.each([
  [{ name: 'Hazelnuts' }, 'Contains: Nuts'],
  [{ name: 'HASELNÜSSE' }, 'Contains: Nuts'],
  [{ name: 'Fresh coriander' }, 'Contains: coriander'],
  [{ name: 'Kettle' }, undefined],
  [{ name: 'Nutmeg' }, undefined],
  [{ name: 'Coconut milk' }, undefined],
  [{ name: 'Milk frother', warrantyEndDate: '2029-01-01' }, undefined],
])('an item %j without a barcode has the mark %j', (fields, expected) => {
  expect(describeMark(fields)).toBe(expected);
});

test.each([
  [{ userName: 'Walnuts' }, 'Contains: Nuts'],
  [{ name: 'Nut-free bar' }, 'Your alerts: No data'],
  [{ name: 'Nut-free bar', traceTags: ['en:nuts'] }, 'May contain: Nuts'],
  [{ name: 'Almonds', traceTags: ['en:nuts', 'en:milk'] }, 'Contains: Nuts. May contain: Milk'],
])('a product %j without ingredient data has the mark %j', (fields, expected) => {
  expect(describeMark({}, { ...createPendingProduct('4006381333931'), ...fields })).toBe(expected);
});

test('the name is not read when the product has an ingredient list', () => {
  expect(describeMark({ name: 'Hazelnut style' }, buildProduct())).toBeUndefined();
});
