import { buildGroup } from '../../src/utils/inventoryGroups';
import { applyEdits, getInitialValues, INVALID_DATE_INPUT, parseItemForm } from '../../src/utils/itemForm';
import { buildInventoryItem } from '../fakes/buildInventoryItem';

function parseValues(values, source = {}) {
  const result = parseItemForm({ ...getInitialValues(source), name: 'Milk', ...values }, source);
  return result.kind === 'valid' ? result.draft : Object.fromEntries(result.errors);
}

test.each([
  [' 12 ', 12],
  ['0', 0],
  ['007', 7],
  ['9999', 9999],
  ['1 000', 1000],
  ['2,0', 2],
])('quantity %j is %d', (quantity, expected) => {
  expect(parseValues({ quantity }).quantity).toBe(expected);
});

test.each(['1,5', '1.5', '0.500', '', '-1', '10000', '1e3', '1 5', '12 eggs', '9'.repeat(400)])(
  'quantity %# is refused with its range',
  (quantity) => {
    expect(parseValues({ quantity })).toEqual({ quantity: { code: 'wholeNumber', min: 0, max: 9999 } });
  },
);

test.each(['1.000', '1,000', '2.500'])('quantity %j is ambiguous', (quantity) => {
  expect(parseValues({ quantity }).quantity).toMatchObject({ code: 'ambiguousNumber' });
});

test('a blank threshold is absent and 0 is a threshold', () => {
  expect(parseValues({ lowStockThreshold: ' ' })).toEqual({
    name: 'Milk',
    quantity: 1,
    unit: 'pcs',
    reminderLeadDays: 3,
  });
  expect(parseValues({ lowStockThreshold: '0' }).lowStockThreshold).toBe(0);
});

test('every invalid field is reported at once', () => {
  const values = {
    name: ' ',
    reminderLeadDays: '61',
    expiryDate: INVALID_DATE_INPUT,
    warrantyEndDate: '2027-02-30',
    notes: 'x'.repeat(2001),
  };
  expect(parseValues(values)).toMatchObject({
    name: { code: 'nameRequired' },
    reminderLeadDays: { code: 'wholeNumber', max: 60 },
    expiryDate: { code: 'date' },
    warrantyEndDate: { code: 'date' },
    notes: { code: 'tooLong', max: 2000 },
  });
});

test('restocking a finished item does not keep its old expiry date', () => {
  const initialValues = getInitialValues({ item: buildInventoryItem({ quantity: 0, expiryDate: '2027-03-01' }) });
  expect(applyEdits(initialValues, { notes: 'Blue' }).expiryDate).toBe('2027-03-01');
  expect(applyEdits(initialValues, { quantity: '2' }).expiryDate).toBe('');
  expect(applyEdits(initialValues, { quantity: '2', expiryDate: '2027-04-01' }).expiryDate).toBe('2027-04-01');
});

describe('the name of an item with a barcode', () => {
  const source = { barcode: '4006381333931', productName: 'Long name '.repeat(10).trim() };

  test('follows the product while it is untouched or empty', () => {
    expect(parseValues(getInitialValues(source), source).name).toBe('');
    expect(parseValues({ name: '' }, source).name).toBe('');
  });

  test('stays as the user typed it', () => {
    const typedSource = { ...source, group: buildGroup([buildInventoryItem({ name: 'Lunch' })]) };
    expect(parseValues(getInitialValues(typedSource), typedSource).name).toBe('Lunch');
  });
});
