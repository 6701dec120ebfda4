import { chooseLanguage } from '../../src/i18n/chooseLanguage';

test.each([
  [['de-AT'], 'de'],
  [['es-419', 'en-US'], 'es'],
  [['IT-CH'], 'it'],
  [['tr'], 'tr'],
  [['en-PL', 'pl-PL'], 'en'],
  [['zh-Hans-FR', 'nl-BE', 'fr-BE'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('the system languages %j select %s', (tags, expected) => {
  expect(chooseLanguage('system', tags)).toBe(expected);
});

test('a chosen language overrides the system languages', () => {
  expect(chooseLanguage('pl', ['de-DE'])).toBe('pl');
});
