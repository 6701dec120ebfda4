import { INTERFACE_LANGUAGES } from '../../src/types/language';

const NativePluralRules = Intl.PluralRules;

afterEach(() => Object.assign(Intl, { PluralRules: NativePluralRules }));

function loadI18n(language = 'en') {
  jest.resetModules();
  const { i18n } = jest.requireActual('../../src/i18n');
  void i18n.changeLanguage(language);
  return i18n;
}

function describeBottles(i18n, counts: number[]) {
  return counts.map((count) => i18n.t('inventory.quantity.bottle', { count }));
}

test('a language is evaluated when it is selected, and applies synchronously', () => {
  const evaluateFrench = jest.fn(() => jest.requireActual('../../src/i18n/locales/fr'));
  jest.doMock('../../src/i18n/locales/fr', evaluateFrench);
  const i18n = loadI18n('de');
  expect(i18n.t('common.save')).toBe('Speichern');
  expect(evaluateFrench).not.toHaveBeenCalled();

  void i18n.changeLanguage('fr');
  expect(i18n.t('common.save')).toBe('Enregistrer');
  expect(evaluateFrench).toHaveBeenCalledTimes(1);
});

test.each([
  ['en', 'May contain'],
  ['de', 'Kann enthalten'],
  ['es', 'Puede contener'],
  ['fr', 'Peut contenir'],
  ['it', 'Può contenere'],
  ['pl', 'Może zawierać'],
  ['tr', 'İçerebilir'],
])('%s loads its own texts', (language, expected) => {
  expect(loadI18n(language).t('alerts.status.mayContain')).toBe(expected);
});

test('Polish selects one, few, many and other, and formats the count', () => {
  expect(describeBottles(loadI18n('pl'), [0, 1, 2, 5, 12, 22, 1.5, 10_000])).toEqual([
    '0 butelek',
    '1 butelka',
    '2 butelki',
    '5 butelek',
    '12 butelek',
    '22 butelki',
    '1,5 butelki',
    '10\u00a0000 butelek',
  ]);
});

test.each(['3017620422003', 'M&M’s <b>', '$& $1', '$t(common.back)', '{{quantity}}', '{{count}}'])(
  'the name %s is inserted literally',
  (name) => {
    expect(loadI18n('de').t('shopping.restocked.done', { name, quantity: '2 Stück' })).toBe(
      `${name}: 2 Stück zum Vorrat hinzugefügt.`,
    );
  },
);

test.each(INTERFACE_LANGUAGES)('%s has the same plurals without a native Intl.PluralRules', (language) => {
  const counts = [...Array(126).keys(), 1.5, 1000, 1001, 1002, 1012, 9999, 10_000, 1_000_000];
  const expected = describeBottles(loadI18n(language), counts);

  Reflect.deleteProperty(Intl, 'PluralRules');
  const i18n = loadI18n(language);
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  expect(describeBottles(i18n, counts)).toEqual(expected);
});
