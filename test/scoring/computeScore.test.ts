import { computeScore } from '../../src/scoring/computeScore';
import { PROFILES } from '../../src/types/score';
import { createPendingProduct } from '../../src/utils/productFields';
import { buildProduct } from '../fakes/buildProduct';

const PLAIN_NUTRIMENTS = buildProduct().nutriments;
const NO_DATA = { ingredientsText: undefined, nutriments: {} };
const ALCOHOLIC = ['en:beverages', 'en:alcoholic-beverages'];
const ENERGY = ['en:beverages', 'en:energy-drinks'];
const CHILD_COLOURS = ['en:e102', 'en:e104', 'en:e110', 'en:e122', 'en:e124', 'en:e129'];

const scoreProduct = (overrides, profile = 'none') => computeScore(buildProduct(overrides), profile);
/** The scores under None, Child and Pregnancy. */
const listScores = (overrides) => PROFILES.map((profile) => scoreProduct(overrides, profile).score);
const listPoints = (overrides, profile?) =>
  scoreProduct(overrides, profile).factors.map(({ id, points }) => [id, points]);

describe('the rules of the specification', () => {
  test('acceptance check 3: Profile changes the score', () => {
    expect(scoreProduct({ additives: ['en:e102'] })).toMatchObject({ score: 100, level: 'good', factors: [] });
    expect(scoreProduct({ additives: ['en:e102'] }, 'child')).toMatchObject({
      score: 90,
      factors: [{ label: expect.stringContaining('E102'), points: -10, profile: 'child' }],
    });
  });

  test.each([
    [{ sugars: 22.5, salt: 1.5, satFat: 5, energyKcal: 400 }, 100],
    [{ sugars: 22.6 }, 85],
    [{ salt: 1.51 }, 85],
    [{ satFat: 5.1 }, 90],
    [{ energyKcal: 401 }, 95],
    [{ salt: 2, fibre: 5.9 }, 85],
    [{ salt: 2, fibre: 6 }, 90],
  ])('scores the nutriments %j as %i', (nutriments, expectedScore) => {
    expect(scoreProduct({ nutriments }).score).toBe(expectedScore);
  });

  test('ignores the nutriments of a product that the user typed as general', () => {
    expect(scoreProduct({ nutriments: { sugars: 60 }, userType: 'general' })).toMatchObject({
      score: 100,
      isPartial: false,
    });
  });

  test('subtracts 2 points for each additive beyond the third, counting a parent and its child once', () => {
    const additives = ['en:e300', 'en:e330', 'en:e322', 'en:e322i', 'en:e440', 'en:e500'];
    expect(listPoints({ additives })).toEqual([['count:additives', -4]]);
  });

  test.each([...CHILD_COLOURS.map((tag) => [tag, 10]), ['en:e950', 5], ['en:e951', 5], ['en:e955', 5]])(
    'subtracts for %s an extra %i points under Child',
    (tag, extraPoints) => {
      const [none, child] = listScores({ additives: [tag] });
      expect(none - child).toBe(extraPoints);
    },
  );

  test.each([
    ['water, caffeine', [100, 80, 90]],
    ['water, guarana', [100, 80, 90]],
    ['water, coffee, caffeine, guarana', [100, 80, 80]],
    ['water, liquorice, quinine, rum', [100, 100, 70]],
  ])('scores the keywords of %j', (ingredientsText, expectedScores) => {
    expect(listScores({ ingredientsText })).toEqual(expectedScores);
    for (const { reason } of scoreProduct({ ingredientsText }, 'pregnancy').factors) {
      expect(reason).toMatch(/intake limits are commonly advised/i);
    }
  });

  test.each([
    [{ nutriments: { sugars: 30, salt: 2 } }, 'none', 70, 'good'],
    [{ alcoholPercent: 5 }, 'none', 69, 'moderate'],
    [{ nutriments: { sugars: 30, salt: 2, satFat: 9 }, ingredientsText: 'coffee' }, 'child', 40, 'moderate'],
    [{ alcoholPercent: 5 }, 'child', 39, 'caution'],
  ])('assigns the level of %j under %s', (overrides, profile, score, level) => {
    expect(scoreProduct(overrides, profile)).toMatchObject({ score, level });
  });
});

describe('clamping and caps', () => {
  test('keeps a finding visible when the fibre bonus offsets it', () => {
    const overrides = { nutriments: { ...PLAIN_NUTRIMENTS, fibre: 9 }, ingredientsText: 'oats, liquorice' };
    expect(listPoints(overrides)).toEqual([
      ['nutrition:fibre', 5],
      ['clamp:maximum', -5],
    ]);
    expect(scoreProduct(overrides, 'pregnancy')).toMatchObject({ score: 95, findings: [{ label: 'Liquorice' }] });
  });

  test('lists a cap with zero points when the score is already lower', () => {
    const overrides = { nutriments: { sugars: 60, salt: 3, satFat: 9 }, additives: CHILD_COLOURS, alcoholPercent: 4 };
    expect(listPoints(overrides, 'child').slice(-2)).toEqual([
      ['clamp:minimum', 6],
      ['cap:alcoholicProduct:child', 0],
    ]);
  });

  test.each([
    ['a percentage', { alcoholPercent: 1.3 }],
    ['a category alone', { ...NO_DATA, categories: ALCOHOLIC }],
    ['a zero entered for a wine', { ...NO_DATA, name: 'Vin rouge', categories: ALCOHOLIC, alcoholPercent: 0 }],
    ['a beer', { categories: ALCOHOLIC, ingredientsText: 'Wasser, Gerstenmalz, Hopfen' }],
    [
      'a cream liqueur',
      { categories: ALCOHOLIC, ingredientsText: 'cream, whiskey', nutriments: { fat: 13, protein: 3 } },
    ],
    [
      'a typed beer',
      { ...NO_DATA, userName: 'Beer', userLabel: { ingredientsText: 'water, malt, hops', nutriments: {} } },
    ],
  ])('caps an alcoholic product known from %s', (_description, overrides) => {
    expect(listScores(overrides)).toEqual([69, 39, 39]);
  });

  test.each([
    ['a low percentage', { alcoholPercent: 0.4 }],
    ['an alcohol-free name', { name: 'Pils alkoholfrei', ingredientsText: 'Wasser, Gerstenmalz, Hopfen' }],
    ['0.0 in the name', { name: 'Lager 0.0', ingredientsText: 'water, barley malt, hops' }],
    ['the nutriments of a solid', { ingredientsText: undefined, nutriments: { fat: 35, protein: 15 } }],
    ['a food category', { categories: [...ALCOHOLIC, 'en:snacks'], ingredientsText: 'oats, barley malt' }],
    ['the nutriments of bread', { ingredientsText: 'wheat, water, yeast', nutriments: { protein: 7, salt: 1 } }],
    ['its ingredients', { ingredientsText: 'orange juice' }],
  ])('ignores an alcoholic category that %s contradicts', (_description, overrides) => {
    expect(listScores({ categories: ALCOHOLIC, ...overrides })).toEqual([100, 100, 100]);
  });

  test.each([
    [{ categories: ENERGY, ingredientsText: 'water, guarana' }, [100, 39, 39]],
    [{ categories: ENERGY, ingredientsText: undefined }, [100, 39, 39]],
    [{ categories: ENERGY, ingredientsText: 'წყალი, შაქარი', language: 'ka' }, [100, 39, 39]],
    [{ categories: ENERGY, ...NO_DATA }, [null, 39, 39]],
    [{ ingredientsText: 'Carbonated water, taurine, caffeine' }, [100, 39, 39]],
    [{ categories: ENERGY, ingredientsText: 'water, apple juice' }, [100, 100, 100]],
  ])('caps an energy drink unless its list shows no caffeine: %j', (overrides, expectedScores) => {
    expect(listScores(overrides)).toEqual(expectedScores);
  });

  test('caps a cosmetic with a prohibited ingredient', () => {
    expect(listScores({ type: 'general', ingredientsText: 'Aqua, Butylphenyl Methylpropional' })).toEqual([39, 39, 39]);
  });
});

describe('incomplete data', () => {
  test.each([
    ['no ingredients and no nutriments', NO_DATA],
    ['only a name', { ...createPendingProduct('4006381333931'), ...NO_DATA, userName: 'Red Bull energy drink' }],
    ['a placeholder as its list', { nutriments: {}, ingredientsText: 'N/A' }],
    ['no letter in its list', { nutriments: {}, ingredientsText: '- 123 ?' }],
    ['only nutriments and the type general', { ingredientsText: undefined, userType: 'general' }],
  ])('gives no score to a product with %s', (_description, overrides) => {
    expect(listScores(overrides)).toEqual([null, null, null]);
    expect(scoreProduct(overrides).level).toBe('unknown');
  });

  test.each([
    [{}, []],
    [{ ingredientsText: undefined }, ['ingredients']],
    [{ ingredientsText: 'xxx' }, ['ingredients']],
    [{ nutriments: { sugars: 0, energyKcal: 0 } }, ['salt', 'satFat']],
    [{ ingredientsText: 'asdf qwer' }, ['readableIngredients']],
    [{ isIngredientsTruncated: true }, ['readableIngredients']],
    [{ ingredientsText: 'вода, ориз', ingredientTags: ['bg:вода', 'bg:ориз'] }, ['readableIngredients']],
    [{ ingredientsText: 'вода, ориз', ingredientTags: ['en:water', 'en:rice'] }, []],
    [{ type: 'general', ingredientsText: '水、グリセリン' }, ['readableIngredients']],
  ])('reports what %j lacks', (overrides, missingData) => {
    expect(scoreProduct(overrides)).toMatchObject({ score: 100, missingData, isPartial: missingData.length > 0 });
  });

  test('combines a typed label with the record and keeps the findings of both', () => {
    const overrides = {
      ingredientsText: 'water, quinine',
      nutriments: { salt: 2 },
      userLabel: { ingredientsText: 'water, liquorice', nutriments: { sugars: 30, satFat: 0, energyKcal: 120 } },
    };
    expect(scoreProduct(overrides, 'pregnancy')).toMatchObject({ score: 50, isPartial: false });
  });
});

test('returns the same result object for the same product object', () => {
  const product = buildProduct();
  expect(computeScore(product, 'child')).toBe(computeScore(product, 'child'));
});

test.each(['Lager (not the alcohol-free one)', 'Lager, not 0.0'])(
  'renaming a beer to "%s" keeps its cap',
  (userName) => {
    const beer = { name: 'Lager', categories: [...ALCOHOLIC, 'en:beers'], ingredientsText: 'Water, barley malt, hops' };
    expect(listScores({ ...beer, userName })).toEqual([69, 39, 39]);
  },
);
