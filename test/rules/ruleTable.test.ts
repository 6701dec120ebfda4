import { readFileSync } from 'node:fs';
import { getAdditiveText, getCosmeticText } from '../../src/i18n/additiveText';
import englishTexts from '../../src/i18n/additives/en.json';
import { getAdditiveRule } from '../../src/scoring/additives/additiveRules';
import { getCosmeticIngredients, getCosmeticRule } from '../../src/scoring/cosmetics/cosmeticRules';
import additiveFunctions from '../../src/scoring/ruleTable/additiveFunctions.json';
import additiveRules from '../../src/scoring/ruleTable/additiveRules.json';
import evidenceTiers from '../../src/scoring/ruleTable/evidenceTiers.json';
import { INTERFACE_LANGUAGES } from '../../src/types/language';
import { readAdditiveTexts } from './readAdditiveTexts';

const catalogueIds = Object.values(additiveFunctions).flatMap((ids) => ids.split(' '));
const ruledIds = additiveRules.flatMap(({ additives }) => additives.split(' '));
const foodRules = ruledIds.map((id) => getAdditiveRule(`en:${id}`, 'food'));
const ruleEntries = [...additiveRules, ...getCosmeticIngredients().values()];
const cosmeticRules = [...getCosmeticIngredients().keys()].map(getCosmeticRule);
const listCodes = (predicate) =>
  foodRules
    .filter(predicate)
    .map(({ code }) => code)
    .sort();

describe('rules', () => {
  test('each additive has one name, one function and at most one rule', () => {
    expect([...catalogueIds].sort()).toEqual(Object.keys(englishTexts.names).sort());
    expect(Object.keys(additiveFunctions)).toEqual(Object.keys(englishTexts.functions));
    expect(new Set(ruledIds).size).toBe(ruledIds.length);
    expect(catalogueIds).toEqual(expect.arrayContaining(ruledIds));
  });

  test('profile points are those of the six colours and three sweeteners', () => {
    const colours = ['E102', 'E104', 'E110', 'E122', 'E124', 'E129'];
    expect(listCodes(({ points }) => points === 0)).toEqual(colours);
    expect(listCodes(({ childExtraPoints }) => childExtraPoints === 10)).toEqual(colours);
    expect(listCodes(({ childExtraPoints }) => childExtraPoints === 5)).toEqual(['E950', 'E951', 'E955']);
    const profileRules = [...foodRules, ...cosmeticRules].filter(
      (rule) => rule.childExtraPoints || rule.pregnancyExtraPoints,
    );
    expect(profileRules).toHaveLength(9);
  });

  test('every rule has at most 15 points, a reason and a source', () => {
    for (const { points, reason, source } of [...foodRules, ...cosmeticRules]) {
      expect(points).toBeLessThanOrEqual(15);
      expect(reason).toMatch(/\.$/);
      expect(source.title).not.toBe('');
    }
  });

  test('the documented rubric gives the points of each tier and the tier of each reason', () => {
    const rubricRows = readFileSync('docs/rule-table.md', 'utf8').split('\n');
    for (const { tier, reason } of ruleEntries) {
      const row = rubricRows.find((line) => line.startsWith(`| \`${tier}\``));
      expect(Number(row.split('|')[2])).toBe(evidenceTiers[tier]);
      expect(row).toContain(`\`${reason}\``);
    }
  });

  test.each([
    ['en:e450iii', 'en:e450'],
    ['en:e960b', 'en:e960'],
    ['en:e924a', 'en:e924'],
  ])('%s inherits the rule of %s', (tag, parentTag) => {
    const { points, reason } = getAdditiveRule(parentTag, 'food');
    expect(getAdditiveRule(tag, 'food')).toMatchObject({ points, reason });
  });

  test.each(['en:e322', 'en:e330', 'en:e927b', 'en:e9999', 'en:constructor'])('%s has no rule', (tag) => {
    expect(getAdditiveRule(tag, 'food')).toBeUndefined();
  });

  test('a food finding counts the minimum in a general product and is not its reason', () => {
    expect(getAdditiveRule('en:e171', 'food')).toMatchObject({ points: 15, reasonKey: 'withdrawnInEu' });
    expect(getAdditiveRule('en:e171', 'general')).toMatchObject({ points: 1, reasonKey: 'foodOnly' });
    expect(getAdditiveRule('en:e102', 'general')).toMatchObject({ points: 0, childExtraPoints: 10 });
  });

  test('exactly the cosmetic ingredients of Annex II are prohibited, at 15 points', () => {
    for (const { isProhibitedInEu, points } of cosmeticRules) expect(isProhibitedInEu).toBe(points === 15);
    expect(getCosmeticRule('zinc-pyrithione').isProhibitedInEu).toBe(true);
    expect(getCosmeticRule('salicylic-acid').isProhibitedInEu).toBe(false);
  });
});

describe('texts', () => {
  test.each(INTERFACE_LANGUAGES)('%s has every key and placeholder', (language) => {
    const texts = readAdditiveTexts(language);
    for (const [section, englishSection] of Object.entries(englishTexts)) {
      expect(Object.keys(texts[section])).toEqual(Object.keys(englishSection));
      expect(Object.values(texts[section])).not.toContain('');
    }
    for (const title of Object.values(texts.sources)) expect(title).toContain('{{reference}}');
  });

  test('every reason is used, and none gives advice', () => {
    const usedKeys = new Set(['foodOnly', 'childFoodOnly', ...ruleEntries.map(({ reason }) => reason)]);
    expect(new Set(Object.keys(englishTexts.reasons))).toEqual(usedKeys);
    for (const reason of Object.values(englishTexts.reasons)) {
      expect(reason).not.toMatch(/\b(you|your|avoid|should|consult|unsafe|dangerous|toxic)\b/i);
    }
  });

  test('an additive is described in the chosen language', () => {
    expect(getAdditiveText('en:e250', 'food', 'de')).toEqual({
      code: 'E250',
      name: 'Natriumnitrit',
      label: 'E250 Natriumnitrit',
      function: expect.stringContaining('Konservierungsstoff'),
      reason: expect.stringContaining('Nitrosamine'),
      source: {
        title: 'Europäische Behörde für Lebensmittelsicherheit, 2017',
        url: 'https://doi.org/10.2903/j.efsa.2017.4786',
      },
    });
  });

  test('a cosmetic ingredient keeps its INCI name and cites its annex entry', () => {
    const { label, source } = getCosmeticText('quaternium-15', 'fr');
    expect(label).toBe('Quaternium-15');
    expect(source.title).toContain('annexe II/1386');
  });

  test.each([
    ['en:e9999', 'E9999'],
    ['en:amino-acids', 'amino acids'],
    ['en:constructor', 'constructor'],
  ])('%s, outside the catalogue, is labelled "%s" without a reason', (tag, expected) => {
    const { label, reason } = getAdditiveText(tag, 'food', 'en');
    expect([label, reason]).toEqual([expected, undefined]);
  });
});
