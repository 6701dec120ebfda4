import * as fc from 'fast-check';
import { formatAdditiveCode, normalizeAdditiveTags } from '../../src/scoring/additives/additiveTags';

const toTags = (ids) => ids.split(' ').map((id) => (id.includes(':') ? id : `en:${id}`));

test.each([
  ['e322 e322i', 'e322'],
  ['e500ii e500i', 'e500'],
  ['e450vii e452vi e450ix', 'e450 e452'],
  ['e160a e160ai e160b', 'e160a e160b'],
  ['e150 e150d e150a', 'e150d e150a'],
  ['e553b e553', 'e553b'],
  ['e407 e407a', 'e407 e407a'],
  ['e14xx e1422 e110 e1100', 'e14xx e1422 e110 e1100'],
  ['EN:E102 fr:e102', 'e102'],
  ['e290 de:gärungskohlensäure', 'e290'],
  ['e450 di-and-triphosphates', 'e450 e451'],
  ['potassium-iodide constructor', 'potassium-iodide constructor'],
])('normalizeAdditiveTags turns %s into %s', (input, expected) => {
  expect(normalizeAdditiveTags(toTags(input))).toEqual(toTags(expected));
});

test('normalizeAdditiveTags is idempotent and independent of order', () => {
  const tag = fc
    .tuple(fc.constantFrom(150, 160, 407, 450), fc.constantFrom('', 'a', 'd'), fc.constantFrom('', 'i', 'iv'))
    .map((parts) => `en:e${parts.join('')}`);
  fc.assert(
    fc.property(fc.array(tag), (tags) => {
      const normalizedTags = normalizeAdditiveTags(tags);
      expect(normalizeAdditiveTags(normalizedTags)).toEqual(normalizedTags);
      expect(normalizeAdditiveTags([...tags].reverse()).sort()).toEqual([...normalizedTags].sort());
    }),
    { seed: 1 },
  );
});

test.each([
  ['en:e150d', 'E150d'],
  ['en:e322i', 'E322'],
  ['en:e14xx', 'E14xx'],
  ['en:potassium-iodide', undefined],
])('formatAdditiveCode formats %s as %s', (tag, expected) => {
  expect(formatAdditiveCode(tag)).toBe(expected);
});
