import { checkAlerts } from '../../src/scoring/allergens/checkAlerts';
import { detectAllergens } from '../../src/scoring/allergens/detectAllergens';
import { createPendingProduct } from '../../src/utils/productFields';

const buildTypedProduct = (ingredientsText) => ({
  ...createPendingProduct('4006381333931'),
  userLabel: { ingredientsText, nutriments: {} },
});
const detectInTypedLabel = (ingredientsText) => detectAllergens(buildTypedProduct(ingredientsText));

/** Model-written and model-labelled: ingredient list, expected `contains` and expected `mayContain`. */
describe.each(
  Object.entries({
    'a denied free-from claim': [
      ['Raisins. We cannot guarantee that this product is nut free', [], ['nuts']],
      ['Rice. Recipe: no nuts. Ingredients: cannot guarantee nut free', [], ['nuts']],
      ['Dates, cocoa. Not made in a peanut-free facility', [], ['peanuts']],
      ['Sugar, cocoa. May not be suitable for nut allergy sufferers', [], ['nuts']],
      ['Sugar. Suitable for vegetarians not suitable for nut allergy sufferers', [], ['nuts']],
      ['Sucre, cacao. Non garanti sans fruits à coque', [], ['nuts']],
      ['Mais, Salz. Nicht glutenfrei', [], ['gluten']],
      ['Suiker, cacao. Niet gegarandeerd pindavrij', [], ['peanuts']],
    ],
    'a free-from claim': [
      ['Oats, sugar. Made in a nut-free facility', ['gluten'], []],
      ['Dates. Made in a peanut and tree nut free facility', [], []],
      ['Dates. Made in a nut-free facility that handles milk', [], ['milk']],
      ['Sugar, cocoa. Suitable for nut allergy sufferers', [], []],
      ['Sugar, milk. Suitable for people with a nut or egg allergy', ['milk'], []],
      ['Rice, salt. Gluten, dairy & egg free.', [], []],
      ['Milk, sugar and gluten free', ['milk'], []],
      ['Carne di suino, sale. Senza glutine e senza derivati del latte', [], []],
    ],
    'a declaration beside a trace warning': [
      ['Milk chocolate (sugar, cocoa butter, soya lecithin) may contain nuts', ['soybeans', 'milk'], ['nuts']],
      ['SUGAR MAY CONTAIN NUTS CONTAINS MILK', ['milk'], ['nuts']],
      ['Sugar. Made in a factory that contains nuts', [], ['nuts']],
      ['Şeker. Süt ürünü içerir, soya içerebilir', ['milk'], ['soybeans']],
    ],
    'text copied from a photo': [
      ['Cukier, odtłuszczone MLE-\nKO w proszku', ['milk'], []],
      ['sugar- milk- eggs', ['eggs', 'milk'], []],
      ['Sucre, LAlT entier, lécithine de S0JA', ['soybeans', 'milk'], []],
      ['Sucre, LAITentier', ['milk'], []],
      ['SUGAR,WHEYPOWDER,ROASTEDPEANUTS', ['peanuts', 'milk'], []],
    ],
    'a typing error': [
      ['sugar, penuts, mlik', [], ['peanuts', 'milk']],
      ['sugar, mild chilli, silk, calcium sulphate', [], []],
      ['sugar. No penuts', [], []],
    ],
    'a food that usually holds an allergen': [
      ['flour\nsugar\neggs', ['eggs'], ['gluten']],
      ['200 g flour and sugar', [], ['gluten']],
      ['Tuna, light mayonnaise, houmous', ['fish'], ['eggs', 'sesame-seeds']],
      ['Organic rice flour, cooked pasta 40% (lentils, water), farine de riz', [], []],
      ['Zucchero, cacao. Può contenere tracce di frutta secca', [], ['nuts']],
      ['Orzeszki prażone, sól', ['nuts'], ['peanuts']],
    ],
    'milk chocolate': [
      ['Hazelnut milk chocolate, rice', ['milk', 'nuts'], []],
      ['Rice milk chocolate, sugar', [], []],
    ],
  }),
)('%s', (_kind, cases) => {
  test.each(cases)('%j', (ingredientsText, contains, mayContain) => {
    expect(detectInTypedLabel(ingredientsText)).toMatchObject({ contains, mayContain });
  });
});

test.each([
  'Apples, pears',
  'Courgettes, poivrons',
  'Blumenkohl, Brokkoli',
  'Manzanas, peras',
  'Zucchine, melanzane',
  'Peren, pruimen',
  'Gruszki, śliwki',
  'Abóbora, couve',
  'Armut, erik',
])('the plain list %j is readable', (ingredientsText) => {
  expect(detectInTypedLabel(ingredientsText)).toEqual({ contains: [], mayContain: [], hasData: true });
});

test.each([
  'Vetemjöl, socker, smör, ägg, salt',
  'Peanøtter, salt',
  'Farina de blat, aigua, sal',
  'мляко, кофеин, E330',
])('the list %j has no data although it shares words with a label language', (ingredientsText) => {
  expect(detectInTypedLabel(ingredientsText).hasData).toBe(false);
});

test('a multilingual pack is readable through its English list', () => {
  const ingredientsText = 'Water, sugar, rice flour, salt. SE: vatten, socker, rismjöl. FI: vesi, sokeri, suola.';
  expect(detectInTypedLabel(ingredientsText).hasData).toBe(true);
});

test('milk chocolate matches the avoided term lactose', () => {
  const result = checkAlerts(buildTypedProduct('Milk chocolate, rice'), { allergens: [], avoidedTerms: ['lactose'] });
  expect(result?.status).toBe('contains');
});
