import { findHighlights } from '../../src/scoring/findHighlights';
import { buildProduct } from '../fakes/buildProduct';

const TEXT = 'Wasser, Weißweinessig, Süßholzextrakt, E 102, KOFFEIN, Guarana';

test.each([
  ['none', [['E 102', 'en:e102', 0]]],
  [
    'child',
    [
      ['E 102', 'en:e102', -10],
      ['KOFFEIN', 'caffeine', -20],
      ['Guarana', 'guarana', -20],
    ],
  ],
  [
    'pregnancy',
    [
      ['Süßholzextrakt', 'liquorice', -10],
      ['E 102', 'en:e102', 0],
      ['KOFFEIN', 'caffeine', -10],
      ['Guarana', 'guarana', -10],
    ],
  ],
])('highlights the ingredients of a translation under %s', (profile, expectedHighlights) => {
  const highlights = findHighlights(buildProduct({ ingredientsTranslations: { de: TEXT } }), TEXT, profile);
  expect(highlights.map(({ start, end, rule, points }) => [TEXT.slice(start, end), rule.key, points])).toEqual(
    expectedHighlights,
  );
});
