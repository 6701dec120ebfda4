import { array, assert, constantFrom, dictionary, integer, jsonValue, oneof, property, tuple } from 'fast-check';
import { parseProductResponse } from '../../src/services/productSource/parseProductResponse';
import { REQUESTED_FIELDS } from '../../src/services/productSource/responseSchema';
import { productSchema } from '../../src/types/product';
import { BARCODE } from './support';

const parseRecord = (product, database = 'food') => parseProductResponse({ status: 1, product }, database).product;

function buildNutriments(values, suffix = '_100g') {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name + suffix, value]));
}

test.each(['<html></html>', '', null, [], {}, { status: 1 }, { status: 'failure' }, { status: null }, { status: 404 }])(
  'the body %j is a failure, not a miss',
  (body) => expect(parseProductResponse(body, 'food')).toEqual({ kind: 'failed', cause: 'server' }),
);

test.each([
  [
    'numeric strings',
    { sugars: '15', fat: ' 1,5 ', salt: '1e-2', proteins: '0' },
    { sugars: 15, fat: 1.5, salt: 0.01, protein: 0 },
  ],
  ['blank values', { sugars: '', fat: null, salt: 'traces', proteins: [], fiber: false }, {}],
  ['kilojoules only', { energy: 418.4 }, { energyKcal: 100 }],
  ['kilojoules in the kcal field', { 'energy-kcal': 2092, energy: 2092 }, { energyKcal: 500 }],
  ['sodium only', { sodium: 0.6 }, { salt: 1.5 }],
  ['zero salt beside sodium', { salt: 0, sodium: 0.8 }, { salt: 2 }],
  ['single impossible values', { 'energy-kcal': 12000, salt: 431.8, fat: -1, sugars: 3 }, { sugars: 3 }],
  ['a table with the wrong scale', { fat: 300, sugars: 1500, 'saturated-fat': 90, salt: 0.1 }, {}],
  ['an impossible total', { 'energy-kcal': 540, fat: 60, sugars: 70, proteins: 9 }, { energyKcal: 540 }],
  ['more saturated fat than fat', { fat: 0, 'saturated-fat': 12 }, { satFat: 12 }],
  ['zero energy beside fat', { 'energy-kcal': 0, fat: 30 }, { fat: 30 }],
  ['pure oil', { 'energy-kcal': 900, fat: 100 }, { energyKcal: 900, fat: 100 }],
])('nutriments with %s', (_name, values, expectedNutriments) => {
  expect(parseRecord({ nutriments: buildNutriments(values) }).nutriments).toStrictEqual(expectedNutriments);
});

test('a table of zeros is kept only when the record makes it plausible', () => {
  const nutriments = buildNutriments({ energy: 0, fat: 0, sugars: 0, salt: 0, proteins: 0 });
  const getSugars = (record) => parseRecord({ nutriments, ...record }).nutriments.sugars;
  expect(getSugars({ categories_tags: ['en:spring-waters'] })).toBe(0);
  expect(getSugars({ ingredients_text: 'Water, aspartame' })).toBe(0);
  expect(getSugars({ categories_tags: ['en:desserts'] })).toBeUndefined();
  expect(getSugars({ ingredients_text: 'Sugar', ingredients_tags: ['en:sugar'] })).toBeUndefined();
});

test('prepared values are labelled and never mixed with values as sold or per serving', () => {
  const nutriments = { ...buildNutriments({ sugars: 4, salt: 1 }, '_prepared_100g'), fat_serving: 9 };
  expect(parseRecord({ nutriments, nutrition_data_per: '100ml' })).toEqual(
    expect.objectContaining({ nutriments: { sugars: 4, salt: 1 }, isNutritionPrepared: true, nutritionBasis: '100ml' }),
  );
  const product = parseRecord({ nutriments: { ...nutriments, sugars_100g: 60 } });
  expect([product.nutriments, product.isNutritionPrepared]).toEqual([{ sugars: 60 }, undefined]);
});

test.each([
  ['_milk_, _soy lecithin_ (_egg_s)', 'milk, soy lecithin (eggs)'],
  ['Hart_weizen_grieß, _Hafer_flocken', 'Hartweizengrieß, Haferflocken'],
  ['farine_de_BLÉ, _crème_fraîche_', 'farine de BLÉ, crème fraîche'],
  ['salt &lt;1%,&#160;&quot;herbs&quot;\r\n oil&notes', 'salt <1%, "herbs" oil&notes'],
  ['Hasel\u00adnüsse <b>', 'Haselnüsse <b>'],
  [' - ', undefined],
])('the text %j becomes %j', (text, expectedText) => {
  expect(parseRecord({ ingredients_text: text }).ingredientsText).toBe(expectedText);
});

test('a blank name or list falls back to a translation, and only distinct translations are stored', () => {
  const product = parseRecord({
    lang: 'fr',
    product_name: ' ',
    product_name_en: 'Jam',
    product_name_de: 'Konfitüre',
    ingredients_text: null,
    ingredients_text_fr: '',
    ingredients_text_de: 'Zucker',
  });
  expect(product).toMatchObject({ name: 'Jam', ingredientsText: 'Zucker', language: 'de' });
  expect([product.nameTranslations, product.ingredientsTranslations]).toEqual([{ de: 'Konfitüre' }, undefined]);
});

test.each([
  ['https://images.openfoodfacts.org/images/products/1/front_en.4.400.jpg', true],
  ['https://static.openbeautyfacts.org/images/1.jpg', true],
  ['http://images.openfoodfacts.org/1.jpg', false],
  ['https://images.openfoodfacts.org.example.com/1.jpg', false],
  ['https://images.openfoodfacts.org@example.com/1.jpg', false],
  ['https://example.com/images.openfoodfacts.org/1.jpg', false],
])('the image %s is kept: %s', (url, isKept) => {
  const { imageUrl, thumbnailUrl } = parseRecord({ image_url: url, image_front_small_url: url });
  expect([imageUrl, thumbnailUrl]).toEqual(isKept ? [url, url] : [undefined, undefined]);
});

test('beauty records, and non-food records without nutrition, are general products', () => {
  const nutriments = { sugars_100g: 40 };
  const categories = { categories_tags: ['en:non-food-products'] };
  expect(parseRecord({ nutriments }, 'beauty')).toEqual(expect.objectContaining({ type: 'general', nutriments: {} }));
  expect(parseRecord(categories).type).toBe('general');
  expect(parseRecord({ ...categories, nutriments, nova_group: '4' })).toMatchObject({ type: 'food', novaGroup: 4 });
});

test('an oversized list is marked as truncated and keeps the allergens of the removed part', () => {
  const product = parseRecord({
    lang: 'en',
    ingredients_text: `${'rice, '.repeat(3000)}hazelnuts. May contain sesame.`,
  });
  expect(product.ingredientsText).toMatch(/^rice, .{7000,8000}…$/);
  expect(product).toMatchObject({
    isIngredientsTruncated: true,
    allergenTags: ['en:nuts'],
    traceTags: ['en:sesame-seeds'],
  });
});

test('an oversized translation is dropped whole and leaves the main text intact', () => {
  const product = parseRecord({
    ingredients_text: 'Rice',
    ingredients_text_de: `${'Reis, '.repeat(3000)}Milch`,
    ingredients_text_fr: 'Riz',
  });
  expect(product).toMatchObject({ ingredientsText: 'Rice', allergenTags: ['en:milk'] });
  expect([product.ingredientsTranslations, product.isIngredientsTruncated]).toEqual([{ fr: 'Riz' }, undefined]);
});

test('a mutated response always yields a valid record of at most 16 KB', () => {
  const validRecord = { product_name: 'Jam', ingredients_text: 'Sugar, _milk_', nutriments: { sugars_100g: 50 } };
  const repeatedText = tuple(
    constantFrom('_', 'a_', '&amp;', '(', ' ', '"', '9', '🥜', '\ud83e', 'ж, '),
    integer({ min: 1, max: 12_000 }),
  ).map(([text, count]) => text.repeat(count));
  const manyTags = integer({ min: 0, max: 600 }).map((length) => Array.from({ length }, (_, index) => `en:e${index}`));
  const nutrimentKeys = Object.keys(buildNutriments({ energy: 0, fat: 0, sugars: 0, salt: 0, sodium: 0, alcohol: 0 }));
  const value = oneof(jsonValue({ maxDepth: 2 }), repeatedText, manyTags, constantFrom(1e308, '1e999', -0, 5));
  const mutation = oneof(
    { weight: 5, arbitrary: tuple(constantFrom(...REQUESTED_FIELDS), value) },
    { weight: 1, arbitrary: tuple(constantFrom('nutriments'), dictionary(constantFrom(...nutrimentKeys), value)) },
  );
  const largestMutation = REQUESTED_FIELDS.map((field, fieldIndex) => [
    field,
    field.endsWith('_tags')
      ? Array.from({ length: 900 }, (_, index) => `en:e${index}`)
      : 'ж'.repeat(field === 'ingredients_text' ? 9000 : 170 + fieldIndex),
  ]);
  assert(
    property(array(mutation, { maxLength: 12 }), constantFrom('food', 'beauty'), (mutations, database) => {
      const product = parseRecord({ ...validRecord, ...Object.fromEntries(mutations) }, database);
      const storedText = JSON.stringify({ ...product, barcode: BARCODE, status: 'found' });
      expect(productSchema.parse(JSON.parse(storedText))).toEqual(JSON.parse(storedText));
      expect(Buffer.byteLength(storedText)).toBeLessThanOrEqual(16_000);
    }),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200), examples: [[largestMutation, 'food']] },
  );
});

test.each([
  [
    'Ingredients:\r\nCocoa\r\n\r\nButter 1,5%\r\nSugar.\r\nKeep cool',
    'Ingredients: Cocoa, Butter 1,5%, Sugar. Keep cool',
  ],
  ['Sugar, cocoa\nbutter, sea\nsalt', 'Sugar, cocoa butter, sea salt'],
])('line breaks separate ingredients only in a list without commas: %j', (text, expected) => {
  expect(parseRecord({ ingredients_text: text }).ingredientsText).toBe(expected);
  expect(parseRecord({ ingredients_text_en: text }).ingredientsText).toBe(expected);
});
