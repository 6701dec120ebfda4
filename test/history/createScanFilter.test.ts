import { createScanFilter } from '../../src/screens/history/createScanFilter';
import { buildProduct } from '../fakes/buildProduct';

const product = buildProduct({
  barcode: '0049000006346',
  name: 'Crème Brûlée',
  nameTranslations: { de: 'Süße Creme' },
  brand: "Nell's",
  userType: 'general',
});

function isMatch(query, { type, language = 'en' } = {}) {
  return createScanFilter({ query, type }, language).matchesProduct(product.barcode, product);
}

test.each([
  'creme',
  ' BRULEE  crè',
  'nell’s',
  'nells',
  '049000006346',
  '00049000006346',
  '0 49000-00634 6',
  '04963406',
  '049634',
  '6346',
])('%j matches', (query) => expect(isMatch(query)).toBe(true));

test.each(['creme caramel', '4006381333931', '.*', 'undefined'])('%j does not match', (query) => {
  expect(isMatch(query)).toBe(false);
});

test('a translated name matches in its language', () => {
  expect([isMatch('susse'), isMatch('susse', { language: 'de' })]).toEqual([false, true]);
});

test("the type filter uses the user's override and combines with the query", () => {
  expect([
    isMatch('', { type: 'general' }),
    isMatch('', { type: 'food' }),
    isMatch('jam', { type: 'general' }),
  ]).toEqual([true, false, false]);
});

test('the pre-check rules out only words that no product has', () => {
  const canMatch = (query) => createScanFilter({ query }, 'en').canMatchAny({ [product.barcode]: product });
  expect(['nell’s CREME', '0496 3406', 'caramel'].map(canMatch)).toEqual([true, true, false]);
});

test('a blank query without a type filters nothing', () => {
  expect(createScanFilter({ query: '  ', type: undefined }, 'en')).toBeUndefined();
});
