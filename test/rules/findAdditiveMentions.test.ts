import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { isCataloguedAdditive } from '../../src/scoring/additives/additiveCatalogue';
import { getAdditiveRule } from '../../src/scoring/additives/additiveRules';
import { normalizeAdditiveTags } from '../../src/scoring/additives/additiveTags';
import { findAdditiveMentions } from '../../src/scoring/additives/findAdditiveMentions';
import { tokenize } from '../../src/scoring/matcher/tokenize';
import { INTERFACE_LANGUAGES } from '../../src/types/language';
import { readAdditiveTexts } from './readAdditiveTexts';

const findMentions = (text, productType = 'food') => findAdditiveMentions(tokenize(text), productType);

function findIds(text, productType) {
  const tags = normalizeAdditiveTags(findMentions(text, productType).map(({ tag }) => tag));
  return tags
    .map((tag) => tag.slice('en:e'.length))
    .sort()
    .join(' ');
}

describe.each(
  Object.entries({
    'E-numbers': [
      ['E102, E 110, E-122, e150d, E322(i), E450iii', '102 110 122 150d 322 450'],
      ['INS 211, INS No. 621, SIN 481 (i), E.330', '211 330 481 621'],
      ['краситель Е129, консервант Е 211', '129 211'],
      ['E150 d, E160(b), E472 e', '150d 160b 472e'],
      ['E472 e E471, E160 a base de carotte', '160 471 472'],
      ['E102/E110,E471E322', '102 110 322 471'],
      ['colours (102, 110 and 133), acidity regulator (338), preservatives (211,223)', '102 110 133 211 223 338'],
      ['INS 330 e 331', '330 331'],
      ['sugar, e 102 and e 110', '102 110'],
      ['E211 0.1%', '211'],
      ['vitamin E 100 mg, vitamine E 200, vitamins A, D, E 400 IU', ''],
      ['tra 50 e 100, e 250 g, 500 ml e', ''],
      ['colour (102), 250 pieces. Sweetener 100%, acid 200 mg, lot 211', '102'],
      ['E330, 250 pieces', '330'],
      ['preservative 220 added', '220'],
      ['E199, E12345', ''],
    ],
    'US names and Colour Index numbers': [
      ['FD&C Red No. 40 Lake, FD&C Blue #1, red dye 3', '127 129 133'],
      ['Yellow 5 & 6', '102 110'],
      ['yellows 5, 6', '102 110'],
      ['FD&C yellow nos. 5 and 6, FD&C #40 red', '102 110 129'],
      ['red 40, 2% or less of salt, blue 1, 2% milk', '129 133'],
      ['yellow 6 lake and 5, blue 1 & 2', '102 110 132 133'],
      ['rojo 40, amarillo n° 5', '102 129'],
      ['CI 19140, C.I. 16035, Cl15985, CI 14720:1', '102 110 122 129'],
      ['peppers red 3%, lentils yellow 5.5%, beans (red), 40 g, 19140 Uzerche', ''],
    ],
    salts: [
      ['sodium benzoate and potassium sorbate', '202 211'],
      ['benzoate de sodium sorbate de potassium', '202 211'],
      ['nitrates de sodium et de potassium', '251 252'],
      ['Natrium- und Kaliumnitrit', '249 250'],
      ['natriumbenzoaat, kaliumpolyfosfaat, natriumtripolyfosfaat', '211 451 452'],
      ['metabissulfito de sódio, Kaliummetabisulfit', '223 224'],
      ['sodium aluminum phosphate, sodium acid pyrophosphate, sodium aluminum sulfate', '450 521 541'],
      ['acesulfame potassium and sodium benzoate', '211 950'],
      ['azotan(III) sodu', '250'],
      ['sodium nitrite and nitrate, sorbato y benzoato de potasio', '202 212 250 251'],
      ['Di- und Triphosphate, Nitritpökelsalz', '250 450 451'],
      ['polyoxyethylene (20) sorbitan monooleate, sorbitan tristearate', '433 492'],
      ['Calcium 80, Nitrates 3,8 Sodium 6,5, nitrites < 0,01', ''],
      ['thiamine mononitrate, ferric pyrophosphate, riboflavin-5-phosphate sodium', ''],
      ['preservative: methyl p-hydroxybenzoate', ''],
    ],
    'other names': [
      ['zoetstoffen: aspartaam, acesulfaam-K; zonnegeel, carrageen', '110 407 950 951'],
      ['amarelo crepúsculo, vermelho 40, ciclamato de sódio, ácido fosfórico', '110 129 338 952'],
      ['z dodatkiem aspartamu i tartrazyny', '102 951'],
      ['isomalto-oligosaccharides, isomaltulose, lactic acid bacteria, sorbet, Saccharina latissima', ''],
      ['corante caramelo IV, caramel colour class III', '150c 150d'],
      ['Cochenillerot A, indigo carmine', '124 132'],
    ],
    'names that need a class word': [
      ['amaranth, caramel, turmeric, paprika', ''],
      ['colours: amaranth, caramel', '123 150'],
      ['caramel color, turmeric (for color)', '100 150'],
      ['colour (annatto), amaranth', '160b'],
      ['barwnik: annato; kurkuma', '160b'],
      ['emulsifier: lecithin, minerals (calcium carbonate)', '322'],
      ['preservative: sulphites', '220'],
      ['preservative: E223 (sulphites)', '223'],
      ['preservative: sulphite (E223)', '223'],
    ],
    'negations and trace warnings': [
      ['no sodium nitrite, sans aspartame, ohne Natriumglutamat, MSG-free', ''],
      ['no nitrites or nitrates added', ''],
      ['sans E102, ohne E 621, E171-free', ''],
      ['Kann Spuren von Senf und Schwefeldioxid enthalten.', ''],
      ['may contain nuts. Apricots, sulphur dioxide', '220'],
      ['no added sugar, aspartame', '951'],
    ],
  }),
)('%s', (_, cases) => {
  test.each(cases)('"%s" holds [%s]', (text, expected) => {
    expect(findIds(text)).toBe(expected);
  });
});

test.each(INTERFACE_LANGUAGES)('the %s name of a scored additive finds that additive alone', (language) => {
  // Labels declare these by number or by their English name; E217, E960a and E960d read as E216 and E960.
  const exemptIds = ['e121', 'e143', 'e173', 'e217', 'e960a', 'e960d', 'e1452'];
  const mismatches = Object.entries(readAdditiveTexts(language).names)
    .filter(([id]) => getAdditiveRule(`en:${id}`, 'food') && !exemptIds.includes(id))
    .filter(([id, name]) => `e${findIds(`colour: ${name}`)}` !== id);
  expect(mismatches).toEqual([]);
});

test('the vocabulary refers only to catalogued additives', () => {
  const directory = 'src/scoring/ruleTable/additiveVocabulary';
  const ids = readdirSync(directory).flatMap(
    (name) => readFileSync(`${directory}/${name}`, 'utf8').match(/\be\d\w+/g) ?? [],
  );
  expect(ids).toContain('e102');
  expect(ids.filter((id) => !isCataloguedAdditive(id))).toEqual([]);
});

test('a range covers the whole name', () => {
  const text = 'Sucre, émulsifiant E322(i), nitrite de sodium, Red 40 Lake, colours (102), E 150 d.';
  expect(findMentions(text).map(({ start, end }) => text.slice(start, end))).toEqual([
    'E322(i)',
    'nitrite de sodium',
    'Red 40 Lake',
    '102',
    'E 150 d',
  ]);
});

test('a general product has only additives with a rule, and none that a cosmetic rule scores', () => {
  const text = 'Aqua, Glycerin, Citric Acid, Sodium Stearoyl Glutamate, BHT, Propylparaben, CI 19140/Yellow 5';
  expect(findIds(text, 'general')).toBe('102');
});

test('any text gives ordered ranges inside it', () => {
  const fragment = fc.constantFrom(
    ...'E|102|e|150|d|(|)|ii|,|.|:| |colour|no|red|40|sodium|nitrite|de|and|%'.split('|'),
  );
  const text = fc.array(
    fc.oneof(
      fragment,
      fragment.map((word) => `${word} `),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(
      text.map((parts) => parts.join('')),
      (input) => {
        let previousStart = 0;
        for (const { start, end } of findMentions(input)) {
          expect(previousStart <= start && start < end && end <= input.length).toBe(true);
          previousStart = start;
        }
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
