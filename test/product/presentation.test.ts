import { i18n } from '../../src/i18n';
import { formatNutriment } from '../../src/i18n/formatNutriment';
import { findHighestScoring, findLowestAmount } from '../../src/screens/comparison/rankProducts';
import { layOutWaterfall } from '../../src/screens/explanation/layOutWaterfall';
import { listMainFindings } from '../../src/screens/product/listMainFindings';
import { computeScore } from '../../src/scoring/computeScore';
import type { Product } from '../../src/types/product';
import type { ScoreFactor } from '../../src/types/score';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { productNameSchema } from '../../src/utils/productName';
import { buildProduct } from '../fakes/buildProduct';

const plain = buildProduct();
const sweet = buildProduct({ nutriments: { ...plain.nutriments, sugars: 40 } });

test('Comparison marks the highest score only when it is unique, complete and free of alerts', () => {
  const milky = buildProduct({ allergenTags: ['en:milk'] });
  expect(findHighestScoring([sweet, plain], DEFAULT_SETTINGS)).toBe(plain);
  expect(findHighestScoring([milky, plain], DEFAULT_SETTINGS)).toBeUndefined();
  expect(findHighestScoring([sweet, buildProduct({ nutriments: {} })], DEFAULT_SETTINGS)).toBeUndefined();
  expect(findHighestScoring([sweet, milky], { ...DEFAULT_SETTINGS, allergens: ['milk'] })).toBeUndefined();
});

test('Comparison marks the lowest amount only when every product states it on one basis', () => {
  expect(findLowestAmount([sweet, plain], 'sugars')).toBe(plain);
  expect(findLowestAmount([sweet, buildProduct({ nutriments: {} })], 'sugars')).toBeUndefined();
  expect(findLowestAmount([sweet, buildProduct({ nutritionBasis: '100ml' })], 'sugars')).toBeUndefined();
  expect(findLowestAmount([sweet, buildProduct({ isNutritionPrepared: true })], 'sugars')).toBeUndefined();
});

test('the waterfall omits notes and keeps a running total below zero on its axis', () => {
  const { steps, toPercent } = layOutWaterfall([-75, 0, -50, 25].map((points) => ({ points }) as ScoreFactor));
  expect(steps.map(({ from, to }) => [from, to])).toEqual([
    [100, 25],
    [25, -25],
    [-25, 0],
  ]);
  expect([-25, 0, 100].map(toPercent)).toEqual([0, 20, 100]);
});

test('the main findings put the profile first, add large deductions and omit clamping', () => {
  const listLabels = (product: Product) =>
    listMainFindings(computeScore(product, 'child'), i18n.t, 'en').map(({ label }) => label);
  expect(listLabels({ ...sweet, ingredientsText: 'Sugar, caffeine' })).toEqual(['Caffeine', 'High in sugars']);
  expect(listLabels(buildProduct({ nutriments: { ...plain.nutriments, fibre: 10 } }))).toEqual([]);
});

test('a small amount is not displayed as zero', () => {
  expect([0, 0.004, 1.5].map((amount) => formatNutriment('salt', amount, 'de'))).toEqual(['0 g', '<0,01 g', '1,5 g']);
});

test('a product name has 1 to 80 characters after its whitespace is collapsed', () => {
  expect(productNameSchema.parse(' Oat\n drink ')).toBe('Oat drink');
  const names = [' ', 'a'.repeat(80), 'a'.repeat(81)];
  expect(names.map((name) => productNameSchema.safeParse(name).success)).toEqual([false, true, false]);
});
