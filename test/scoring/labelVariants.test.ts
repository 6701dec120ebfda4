import { computeScore } from '../../src/scoring/computeScore';
import { listAdditives } from '../../src/scoring/listAdditives';
import { buildProduct } from '../fakes/buildProduct';

const UNSCORED_TAGS = ['en:e300', 'en:e330', 'en:e415', 'en:e422', 'en:e440'];
const UNSCORED_LIST = 'Water, E300, E330, E415, E422, E440';

test.each([
  ['Sugar. Free from E102, E110 and E129', []],
  ['Sugar. Contains no E102, E104, E110, E122, E124 or E129.', []],
  ['Zucchero. Non contiene E102, E110 e E129.', []],
  ['Sucre, arôme sans E102 ni E110', []],
  ['Sugar. No aspartame, saccharin or MSG', []],
  ['No added sugar squash, aspartame or sucralose', ['en:e951', 'en:e955']],
  ['Sugar, flavouring free from E102, E110', ['en:e110']],
  ['Sugar, colours: El02, E11O', ['en:e102', 'en:e110']],
  ['Water, aspar- tame', ['en:e951']],
])('lists the additives of %j', (ingredientsText, expectedTags) => {
  expect(listAdditives(buildProduct({ ingredientsText }))).toEqual(expectedTags);
});

test.each([
  ['Seltzer', 'Carbonated water, alcohol, sugar. 5% ABV', 39],
  ['Kräuterbitter', 'Wasser, Zucker, Alkohol, Kräuter. alc. 35% vol.', 39],
  ['Tripel 8,5% vol', 'Water, gerstemout, gist', 39],
  ['Vino tinto', 'Uvas, sulfitos', 39],
  ['Gin & Tonic', 'Carbonated water, gin, sugar', 39],
  ['Lager 0.5% ABV', 'Water, barley, hops', 100],
  ['Rum truffles', 'Sugar, cream, rum (alc. 40% vol.), cocoa', 100],
  ['Red wine sauce', 'Water, red wine, starch, salt', 100],
  ['Madeira', 'Wheat flour, sugar, eggs, butter, milk, salt', 100],
])('scores the uncategorised product %j with the list %j under Child', (name, ingredientsText, expectedScore) => {
  expect(computeScore(buildProduct({ name, ingredientsText }), 'child').score).toBe(expectedScore);
});

test('ignores the alcoholic strength of a perfume', () => {
  const product = buildProduct({ type: 'general', name: 'Cologne 80% vol', ingredientsText: 'Alcohol denat., Parfum' });
  expect(computeScore(product, 'child').score).toBe(100);
});

test.each([
  ['a cosmetic', { source: 'beauty', type: 'general' }, 100],
  ['a food that the user changed to general', { userType: 'general' }, 96],
] as const)('scores %s alike with and without additive tags', (_description, overrides, expectedScore) => {
  for (const additives of [UNSCORED_TAGS, []]) {
    const product = buildProduct({ ...overrides, ingredientsText: UNSCORED_LIST, additives });
    expect(computeScore(product, 'none').score).toBe(expectedScore);
  }
});

test.each([
  ['E-number tags', { ingredientsText: 'ข้าว, ไก่, INS 300', ingredientTags: ['th:ข้าว', 'th:ไก่', ...UNSCORED_TAGS] }],
  ['one keyword', { ingredientsText: 'сахар, краситель тартразин, кофеин' }],
])('marks a list in another script as partial when only %s can be read', (_description, overrides) => {
  expect(computeScore(buildProduct(overrides), 'none').missingData).toEqual(['readableIngredients']);
});
