import { addAvoidedTerms } from '../../src/scoring/allergens/addAvoidedTerms';
import { checkAlerts } from '../../src/scoring/allergens/checkAlerts';
import { buildProduct } from '../fakes/buildProduct';

test.each([
  ['Sugar, hazelnuts', 'contains'],
  ['Sugar, salt. May contain nuts.', 'mayContain'],
  ['Sugar, milk', 'noneListed'],
  [undefined, 'noData'],
])('the nut alert for %s is %s', (ingredientsText, expected) => {
  expect(checkAlerts(buildProduct({ ingredientsText }), { allergens: ['nuts'], avoidedTerms: [] }, 'en').status).toBe(
    expected,
  );
});

test('there is no result without a selection, and no data without a product', () => {
  expect(checkAlerts(buildProduct(), { allergens: [], avoidedTerms: [] }, 'en')).toBeUndefined();
  expect(checkAlerts(undefined, { allergens: ['milk'], avoidedTerms: [] }, 'en').status).toBe('noData');
});

test.each([
  ['palm oil', 'Sucre, huile de palme', 'contains'],
  [' Palm-Oil ', 'Sugar, vegetable oils (rapeseed, palm)', 'contains'],
  ['Palmöl', 'Sugar, palm fat', 'contains'],
  ['palm oil', 'Sugar, sunflower oil. No palm oil.', 'noneListed'],
  ['E621', 'Salt, monosodium glutamate', 'contains'],
  ['e 621', 'Salt, flavour enhancer (E-621)', 'contains'],
  ['aspartame', 'Water, sweetener E951', 'contains'],
  ['E150', 'Water, colour E150d', 'contains'],
  ['E120', 'Water, E1200', 'noneListed'],
  ['hazelnut', 'Sugar, almonds', 'noneListed'],
  ['hazelnut', 'Sugar, salt. May contain nuts.', 'mayContain'],
  ['milk', 'Sugar, coconut milk', 'noneListed'],
  ['milk', 'Sugar, whey powder', 'contains'],
  ["cow's milk", 'Sugar, whey powder', 'mayContain'],
  ['Kuhmilch', 'Zucker, Vollmilchpulver', 'mayContain'],
  ['shellfish', 'Prawns, salt', 'contains'],
  ['salmon', 'Tuna, salt', 'noneListed'],
  ['Rohrzucker', 'Zucker, Salz', 'noneListed'],
  ['raspberry', 'Sugar, RASPBERRIES', 'contains'],
  ['Banane', 'Zucker, Bananenpüree', 'contains'],
  ['figs', 'Sugar, fig paste', 'contains'],
  ['fig', 'Sugar, salt. May contain figs.', 'mayContain'],
  ['rum', 'Durum wheat, salt', 'noneListed'],
  ['a*|b?', 'Sugar, apples', 'noneListed'],
  ['__proto__', 'Sugar, salt', 'noneListed'],
])('the avoided term %j in "%s" gives %s', (term, ingredientsText, expected) => {
  expect(checkAlerts(buildProduct({ ingredientsText }), { allergens: [], avoidedTerms: [term] }, 'en').status).toBe(
    expected,
  );
});

test.each([
  ['Himbeere', 'de', 'noData'],
  ['Palmöl', 'de', 'noneListed'],
  ['cerise', 'fr', 'noneListed'],
])('%s typed in %s gives %s for a French label', (term, language, expected) => {
  const product = buildProduct({ language: 'fr', ingredientsText: 'Sucre, framboises' });
  expect(checkAlerts(product, { allergens: [], avoidedTerms: [term] }, language).status).toBe(expected);
});

test('an English term is found through the ingredient tags of a label in another language', () => {
  const product = buildProduct({
    language: 'fr',
    ingredientsText: 'Sucre, framboises',
    ingredientTags: ['en:raspberry'],
  });
  expect(checkAlerts(product, { allergens: [], avoidedTerms: ['raspberries'] }, 'en').status).toBe('contains');
});

test.each([
  ['palm  oil , E621;', { kind: 'added', terms: ['kiwi', 'palm oil', 'E621'] }],
  ['KIWI', { kind: 'added', terms: ['KIWI'] }],
  [' , *', { kind: 'rejected', error: 'empty' }],
  ['x'.repeat(61), { kind: 'rejected', error: 'tooLong' }],
  [Array.from({ length: 100 }, (_, index) => `E${index}`).join(), { kind: 'rejected', error: 'tooMany' }],
])('addAvoidedTerms handles input %#', (input, expected) => {
  expect(addAvoidedTerms(['kiwi'], input)).toEqual(expected);
});
