import * as fc from 'fast-check';
import { detectAllergens } from '../../src/scoring/allergens/detectAllergens';
import { ALLERGENS } from '../../src/types/allergen';
import { buildProduct } from '../fakes/buildProduct';

const SULPHITES = 'sulphur-dioxide-and-sulphites';

test.each([
  ['en', 'Sugar, almonds. May contain other tree nuts.', ['nuts'], []],
  ['en', 'Sugar, peanuts. May contain other tree nuts.', ['peanuts'], ['nuts']],
  ['en', 'Butternut squash, coconut milk, nutmeg, cocoa butter, buckwheat, cream of tartar, eggplant', [], []],
  ['en', 'Rice flour, water chestnuts, pine nuts, oyster mushrooms, butter beans. Gluten-free.', [], []],
  ['en', 'Hand cream: water, glycerin, shea butter', [], []],
  ['en', 'Gluten-free oats, sugar, maltodextrin', [], []],
  ['en', 'Lactose-free milk, gluten-free wheat starch', ['gluten', 'milk'], []],
  ['en', 'Almond milk, peanut butter, sugar', ['peanuts', 'nuts'], []],
  ['en', 'Chocolate (sugar, cocoa, may contain milk), wheat flour, eggs', ['gluten', 'eggs'], ['milk']],
  ['en', 'Sugar, salt. May contain sesame, contains soy', ['soybeans'], ['sesame-seeds']],
  ['en', 'Sugar, salt. Made in a factory that also handles peanuts and tree nuts.', [], ['peanuts', 'nuts']],
  ['en', 'Sugar, salt. Not suitable for nut allergy sufferers.', [], ['nuts']],
  ['en', 'Sugar, salt. Free from milk, egg and soya.', [], []],
  ['en', 'Flour, sugar, praline', [], ['gluten', 'nuts']],
  ['en', 'Flour (rice, maize), sugar', [], []],
  [
    'en',
    'Prawns, squid, anchovy, E223, celeriac, lupin',
    ['crustaceans', 'fish', 'celery', SULPHITES, 'lupin', 'molluscs'],
    [],
  ],
  ['en', 'Water, sugar, colour: sulphite ammonia caramel', [], []],
  ['de', 'Zucker, HASELNÜSSE, Mager_milch_pulver. Kann Spuren von Erdnüssen enthalten.', ['milk', 'nuts'], ['peanuts']],
  ['de', 'Buchweizenmehl, Kakaobutter, Muskatnuss, Kokosnussmilch, Milchsäure, Erbsenfaser, Erbseneiweiß', [], []],
  ['de', 'Zucker, Salz. Nüsse, z. B. Mandeln, können enthalten sein.', [], ['nuts']],
  ['de', 'Hartweizengrieß, Hühnervolleipulver, Tintenfisch, Senfsaat', ['gluten', 'eggs', 'mustard', 'molluscs'], []],
  ['fr', 'Farine de blé, œufs, beurre. Traces éventuelles de fruits à coque.', ['gluten', 'eggs', 'milk'], ['nuts']],
  ['fr', 'Farine de blé noir, noix de coco, noix de muscade, beurre de cacao, noix de Saint-Jacques', ['molluscs'], []],
  [
    'es',
    'Harina de trigo, avellanas, sal. Puede contener trazas de leche y soja.',
    ['gluten', 'nuts'],
    ['soybeans', 'milk'],
  ],
  ['es', 'Trigo sarraceno, nuez moscada, leche de coco, pasta de cacao. Sin gluten.', [], []],
  ['it', 'Semola di grano duro, uova, burro di cacao. Può contenere frutta a guscio.', ['gluten', 'eggs'], ['nuts']],
  ['nl', 'Tarwebloem, pindakaas, nootmuskaat, melkzuur. Kan noten bevatten.', ['gluten', 'peanuts'], ['nuts']],
  [
    'pl',
    'Mąka pszenna, orzeszki ziemne, kwas mlekowy. Może zawierać orzechy laskowe.',
    ['gluten', 'peanuts'],
    ['nuts'],
  ],
  ['pt', 'Leite, amêndoas, noz-moscada. Pode conter vestígios de ovo.', ['milk', 'nuts'], ['eggs']],
  [
    'tr',
    'Şeker, FINDIK, yağsız süt tozu, hindistan cevizi. Yer fıstığı ve susam içerebilir.',
    ['milk', 'nuts'],
    ['peanuts', 'sesame-seeds'],
  ],
  ['tr', 'Karabuğday unu, şeker, tuz. Gluten içermez.', [], []],
])('%s: %s', (language, ingredientsText, contains, mayContain) => {
  expect(detectAllergens(buildProduct({ language, ingredientsText }))).toEqual({ contains, mayContain, hasData: true });
});

test.each(ALLERGENS)('the tag of %s is reported whatever the text says', (allergen) => {
  expect(detectAllergens(buildProduct({ allergenTags: ['en:none', `en:${allergen}`] })).contains).toEqual([allergen]);
  expect(detectAllergens(buildProduct({ traceTags: [`en:${allergen}`] })).mayContain).toEqual([allergen]);
});

test('free-text tags and ingredient tags are read', () => {
  const product = buildProduct({
    allergenTags: ['fr:noisettes'],
    ingredientTags: ['en:oat-flakes', 'en:cocoa-butter'],
  });
  expect(detectAllergens(product).contains).toEqual(['gluten', 'nuts']);
});

test('a typed list adds to the findings of the database', () => {
  const product = buildProduct({
    allergenTags: ['en:milk'],
    userLabel: { ingredientsText: 'sugar, eggs', nutriments: {} },
  });
  expect(detectAllergens(product).contains).toEqual(['eggs', 'milk']);
});

test.each([
  ['no ingredient list', { ingredientsText: undefined }],
  ['only the tag en:none', { ingredientsText: undefined, allergenTags: ['en:none'] }],
  ['a list in another script', { ingredientsText: 'захар, лешници, мляко' }],
  ['a list in another language', { language: 'fi', ingredientsText: 'sokeri, hasselpähkinä, maitojauhe, suola' }],
  [
    'a list in another language with some recognised tags',
    {
      language: 'fi',
      ingredientsText: 'sokeri, hasselpähkinä, suola',
      ingredientTags: ['en:sugar', 'en:added-sugar', 'en:disaccharide', 'fi:hasselpahkina', 'en:salt'],
    },
  ],
  ['a truncated list', { isIngredientsTruncated: true }],
])('a product with %s has no data', (_description, overrides) => {
  expect(detectAllergens(buildProduct(overrides)).hasData).toBe(false);
});

test('no preceding text hides an allergen in a later sentence', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (prefix) => {
      const { contains, mayContain } = detectAllergens(
        buildProduct({ ingredientsText: `${prefix}. Sugar, hazelnuts` }),
      );
      expect([...contains, ...mayContain]).toContain('nuts');
    }),
    { seed: 5, numRuns: 300 },
  );
});
