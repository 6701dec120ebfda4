import * as fc from 'fast-check';
import { computeScore } from '../../src/scoring/computeScore';
import { findHighlights } from '../../src/scoring/findHighlights';
import { conceptMatcher } from '../../src/scoring/findings/conceptMatcher';
import { tokenize } from '../../src/scoring/matcher/tokenize';
import { PROFILES } from '../../src/types/score';
import { buildProduct } from '../fakes/buildProduct';

const OPTIONS = { seed: 20270107, numRuns: 300 };
const FRAGMENTS =
  'water|sugar|Koffein|guaraná|réglisse|quinine|rum|wine|vinegar|the|sans|free from|free|içermez|und|gluten-|laktosefrei|decaffeinated|taurine|hops|E102|E 250|aspartame|Red 40|brie|liver|Retinol|Butylphenyl Methylpropional|(|)|,|.|_|\n'.split(
    '|',
  );
const CATEGORIES = ['en:beverages', 'en:alcoholic-beverages', 'en:energy-drinks', 'en:snacks', 'en:coffees'];
const ADDITIVES = ['en:e102', 'en:e110', 'en:e129', 'en:e171', 'en:e250', 'en:e322i', 'en:e951', 'en:e14xx', 'fr:x'];

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const amount = (max) => optional(fc.double({ min: 0, max, noNaN: true }));
const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })), { maxLength: 30, size: 'max' })
  .map((parts) => parts.join(' '));
const productArbitrary = fc
  .record({
    type: fc.constantFrom('food', 'general'),
    ingredientsText: optional(textArbitrary),
    categories: fc.subarray(CATEGORIES),
    additives: fc.subarray(ADDITIVES),
    alcoholPercent: amount(50),
    nutriments: fc.dictionary(fc.constantFrom('sugars', 'salt', 'satFat', 'energyKcal', 'fibre'), fc.nat(600)),
  })
  .map(buildProduct);

test('the factors add up to a score from 0 to 100, and each has its own id and a text', () => {
  const property = fc.property(productArbitrary, fc.constantFrom(...PROFILES), (product, profile) => {
    const { score, factors } = computeScore(product, profile);
    fc.pre(score !== null);
    expect(factors.reduce((total, { points }) => total + points, 100)).toBe(score);
    expect(score).toBeGreaterThanOrEqual(0);
    expect(score).toBeLessThanOrEqual(100);
    expect(new Set(factors.map(({ id }) => id)).size).toBe(factors.length);
    expect(factors.filter(({ label, reason }) => !label || !reason || /undefined|{{/.test(reason))).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test('a profile never raises the score', () => {
  const property = fc.property(productArbitrary, (product) => {
    const [none, child, pregnancy] = PROFILES.map((profile) => computeScore(product, profile).score ?? 100);
    expect(Math.max(child, pregnancy)).toBeLessThanOrEqual(none);
  });
  fc.assert(property, OPTIONS);
});

test('any text gives ordered, disjoint highlights inside the text', () => {
  const property = fc.property(productArbitrary, textArbitrary, (product, text) => {
    const highlights = findHighlights({ ...product, ingredientsText: text }, text, 'pregnancy');
    const offsets = [0, ...highlights.flatMap(({ start, end }) => [start, end]), text.length];
    expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
  });
  fc.assert(property, OPTIONS);
});

function countTokenReads(text) {
  let readCount = 0;
  const tokens = new Proxy(tokenize(text).tokens, {
    get(target, key) {
      readCount += 1;
      return target[key];
    },
  });
  conceptMatcher.findMatches({ text, tokens });
  return readCount;
}

test('the number of token reads grows linearly with any repeated text', () => {
  const unitArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 });
  const property = fc.property(unitArbitrary, (parts) => {
    const unit = `${parts.join(' ')} `;
    expect(countTokenReads(unit.repeat(400))).toBeLessThanOrEqual(5 * countTokenReads(unit.repeat(100)));
  });
  fc.assert(property, { ...OPTIONS, numRuns: 40 });
});

test.each(['a', '(', '_', 'kaffee', 'sans ', '1,'])('finds a keyword after 20,000 repetitions of %j', (unit) => {
  expect(conceptMatcher.findMatches(tokenize(`${unit.repeat(20_000)}, quinine`)).at(-1)?.concept).toBe('quinine');
});
