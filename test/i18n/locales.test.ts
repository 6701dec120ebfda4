import { INTERFACE_LANGUAGES } from '../../src/types/language';
import { readInterfaceTexts, readTextFile, removePluralSuffix } from './support';

const CATALOGUES = [
  { name: 'interface texts', readTexts: readInterfaceTexts },
  { name: 'score reasons', readTexts: (language) => readTextFile(`src/i18n/scoring/${language}.json`) },
  { name: 'additive texts', readTexts: (language) => readTextFile(`src/i18n/additives/${language}.json`) },
  { name: 'permission prompts', readTexts: (language) => readTextFile(`locales/${language}.json`) },
];

const SAFETY_CLAIM_PATTERNS = {
  en: /\bsafe|harmless/i,
  de: /\bsicher(e[mnrs]?)?\b|unbedenklich|harmlos/i,
  es: /\bsegur[oa]s?\b|inocu|inofensiv/i,
  fr: /\bsûr|sans (danger|risque)|inoffensi/i,
  it: /\bsicur[oaie]\b|innocu/i,
  pl: /\bbezpieczn|nieszkodliw/i,
  tr: /güvenli|zararsız/i,
};

function listPlaceholders(text: string) {
  return (text.match(/{+[^{}]*}+/g) ?? []).sort();
}

describe.each(INTERFACE_LANGUAGES)('%s', (language) => {
  describe.each(CATALOGUES)('$name', ({ readTexts }) => {
    const englishTexts = readTexts('en');
    const texts = readTexts(language);

    test('have the English keys, with each plural category of the language', () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = new Set(
        Object.keys(englishTexts).flatMap((key) => {
          const baseKey = removePluralSuffix(key);
          return baseKey === key ? [key] : pluralCategories.map((category) => `${baseKey}_${category}`);
        }),
      );
      expect({
        missingKeys: [...expectedKeys].filter((key) => !texts[key]?.trim()),
        extraKeys: Object.keys(texts).filter((key) => !expectedKeys.has(key)),
      }).toEqual({ missingKeys: [], extraKeys: [] });
    });

    test('have the English placeholders', () => {
      const mismatches = Object.entries(texts).filter(([key, text]) => {
        const englishText = englishTexts[`${removePluralSuffix(key)}_other`] ?? englishTexts[key] ?? '';
        return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
      });
      expect(mismatches).toEqual([]);
    });
  });

  test('no interface text calls anything safe', () => {
    const texts = Object.values(readInterfaceTexts(language));
    expect(texts.filter((text) => SAFETY_CLAIM_PATTERNS[language].test(text))).toEqual([]);
  });

  test('tab names fit 320 points: at most 10 characters', () => {
    const tabNames = Object.entries(readInterfaceTexts(language)).filter(([key]) => key.startsWith('common.tabs.'));
    expect(tabNames.filter(([, name]) => name.length > 10)).toEqual([]);
  });

  test.each([
    ['privacy.choices.removal.message', 'privacy.deletion.allData.label'],
    ['inventory.check.cautionScope.none', 'common.level.caution'],
    ['alerts.summary.contains', 'alerts.status.contains'],
    ['alerts.summary.mayContain', 'alerts.status.mayContain'],
  ])('%s quotes %s exactly', (key, labelKey) => {
    const texts = readInterfaceTexts(language);
    expect(texts[key]).toContain(texts[labelKey]);
  });
});
