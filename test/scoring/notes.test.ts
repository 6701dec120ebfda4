import { computeScore } from '../../src/scoring/computeScore';
import { buildProduct } from '../fakes/buildProduct';

const listNotes = (overrides, profile) =>
  computeScore(buildProduct(overrides), profile).factors.filter(({ rule }) => rule.kind === 'note');

test.each([
  [{ name: 'Camembert', ingredientsText: 'lait pasteurisé, sel, présure' }, ['softCheese']],
  [{ ingredientsText: 'lait cru de chèvre, sel, présure' }, ['softCheese']],
  [{ categories: ['en:cheeses', 'en:blue-veined-cheeses'] }, ['softCheese']],
  [{ name: 'Comté', ingredientsText: 'lait cru, sel, présure' }, []],
  [{ ingredientsText: 'basilico, Grana Padano (latte crudo, sale, caglio)' }, []],
  [{ name: 'Salami', ingredientsText: 'Schweinefleisch, Salz' }, ['curedMeat']],
  [{ ingredientsText: 'harina, jamón serrano' }, ['curedMeat']],
  [{ ingredientsText: 'farina, prosciutto cotto' }, []],
  [{ name: 'Chorizo crisps', ingredientsText: 'potatoes, oil, paprika' }, []],
  [{ ingredientsText: 'wątroba wieprzowa, sól' }, ['liver']],
  [{ ingredientsText: 'Weizenkleber, Leberkäse, pâte de cacao' }, []],
  [{ ingredientsText: 'pesce spada, sale' }, ['highMercuryFish']],
  [{ ingredientsText: 'tuna, water' }, ['tuna']],
  [{ type: 'general', ingredientsText: 'Aqua, Retinyl Palmitate' }, ['retinoid']],
  [{ ingredientsText: 'milk, retinyl palmitate' }, []],
])('notes %j under Pregnancy only', (overrides, expectedKeys) => {
  expect(listNotes(overrides, 'pregnancy')).toMatchObject(
    expectedKeys.map((key) => ({ rule: { key }, points: 0, profile: 'pregnancy' })),
  );
  expect(listNotes(overrides, 'child')).toEqual([]);
});

test.each([
  [{ categories: ['en:beverages'], nutriments: { sugars: 8 } }, true],
  [{ userLabel: { nutriments: { sugars: 11 }, nutritionBasis: '100ml' } }, true],
  [{ categories: ['en:beverages'], nutriments: { sugars: 7.9 } }, false],
  [{ categories: ['en:beverages'], nutriments: { sugars: 75, energyKcal: 380 } }, false],
  [{ categories: ['en:ice-creams'], nutritionBasis: '100ml', nutriments: { sugars: 15 } }, false],
])('decides whether %j is a sugary drink', (overrides, isSugaryDrink) => {
  expect(listNotes(overrides, 'none').map(({ id }) => id)).toEqual(isSugaryDrink ? ['note:sugaryDrink'] : []);
});
