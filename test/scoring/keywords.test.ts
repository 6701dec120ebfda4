import { readFileSync } from 'node:fs';
import { analyzeProduct } from '../../src/scoring/findings/analyzeProduct';
import { buildProduct } from '../fakes/buildProduct';

/** Model-written and model-labelled: language, product type, ingredient list and expected keywords. */
const CASES = readFileSync(require.resolve('./fixtures/keywordCases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const UNREADABLE_LIST = { language: 'ka', ingredientsText: 'წყალი, ყავა' };
const NO_LIST = { ingredientsText: undefined };

const listKeywords = (overrides) => analyzeProduct(buildProduct(overrides)).keywords;

test.each(CASES)('reads the %s %s label %j', (language, type, ingredientsText, expectedKeywords) => {
  expect(listKeywords({ language, type, ingredientsText })).toEqual(expectedKeywords);
});

test.each([
  ['a translation', { ingredientsTranslations: { fr: 'eau, réglisse' } }, ['liquorice']],
  ['a wrongly declared language', { language: 'en', ingredientsText: 'EAU, SUCRE, THE, CITRON' }, ['caffeine']],
  ['tags', { ...UNREADABLE_LIST, ingredientTags: ['en:water', 'en:coffee'] }, ['caffeine']],
  ['a decaffeinated child tag', { ...UNREADABLE_LIST, ingredientTags: ['en:decaffeinated-coffee', 'en:coffee'] }, []],
  ['a tag that the text explains', { ingredientsText: 'apple cider', ingredientTags: ['en:cider', 'en:alcohol'] }, []],
  ['measured amounts', { caffeineGrams: 0.02, alcoholPercent: 0.9 }, ['caffeine', 'alcohol']],
  ['amounts of zero', { caffeineGrams: 0, alcoholPercent: 0 }, []],
  ['a category without a list', { ...NO_LIST, categories: ['en:colas'] }, ['caffeine']],
  ['a name that negates the category', { ...NO_LIST, name: 'Cola sans caféine', categories: ['en:colas'] }, []],
  ['a herbal tea filed under teas', { ...NO_LIST, name: 'Linden flower tea', categories: ['en:teas'] }, []],
  ['a name without a list or category', { ...NO_LIST, name: 'Iced coffee' }, ['caffeine']],
  ['a name and category that agree', { name: 'Green tea', categories: ['en:teas'] }, ['caffeine']],
  ['a category that the list contradicts', { categories: ['en:teas'] }, []],
])('weighs %s', (_description, overrides, expectedKeywords) => {
  expect(listKeywords(overrides)).toEqual(expectedKeywords);
});
