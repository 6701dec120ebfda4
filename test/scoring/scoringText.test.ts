import { getScoringText } from '../../src/i18n/scoringText';
import { computeScore } from '../../src/scoring/computeScore';
import { RULE_TABLE_VERSION, SCORE_RULES } from '../../src/scoring/scoreRules';
import { INTERFACE_LANGUAGES } from '../../src/types/language';
import { KEYWORDS } from '../../src/types/score';
import { buildProduct } from '../fakes/buildProduct';

const loadTexts = (language) => jest.requireActual(`../../src/i18n/scoring/${language}.json`);

/** Replaces each text with its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return node && (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]));
}

test.each(INTERFACE_LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every key and placeholder',
  (language) => {
    expect(extractPlaceholders(loadTexts(language))).toEqual(extractPlaceholders(loadTexts('en')));
  },
);

test('the rule table names only known keywords and rules that have a text', () => {
  const keywords = SCORE_RULES.keywords.flatMap((rule) => rule.keywords);
  expect(new Set(keywords)).toEqual(new Set(KEYWORDS));
  const keys = [...keywords, ...Object.keys(SCORE_RULES.notes), ...Object.keys(SCORE_RULES.caps)];
  expect(Object.keys(loadTexts('en').reasons)).toEqual(expect.arrayContaining(keys));
});

test('localises the text, the numbers and the source of a factor', () => {
  const [factor] = computeScore(buildProduct({ nutriments: { sugars: 56.3 } }), 'none').factors;
  expect(factor.reason).toBe('56.3\u00a0g per 100\u00a0g, above the threshold of 22.5\u00a0g.');
  expect(getScoringText(factor, 'de')).toEqual({
    label: 'Viel Zucker',
    reason: '56,3\u00a0g pro 100\u00a0g, über dem Schwellenwert von 22,5\u00a0g.',
    source: { title: `Shelfpeek-Regeltabelle, Version ${RULE_TABLE_VERSION}` },
  });
});
