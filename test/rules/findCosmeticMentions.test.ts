import { getCosmeticIngredients } from '../../src/scoring/cosmetics/cosmeticRules';
import { findCosmeticMentions } from '../../src/scoring/cosmetics/findCosmeticMentions';
import { tokenize } from '../../src/scoring/matcher/tokenize';

const findCodes = (text) => findCosmeticMentions(tokenize(text)).map(({ code }) => code);

test('the name of each ingredient finds that ingredient alone', () => {
  for (const { code, name } of getCosmeticIngredients().values()) {
    expect(findCodes(`AQUA, ${name.toUpperCase()}, PARFUM`)).toEqual([code]);
  }
});

test.each([
  ['Active ingredient: Pyrithione Zinc 1%', ['zinc-pyrithione']],
  ['Butylphenyl\nMethylpropional', ['butylphenyl-methylpropional']],
  ['BUTYLPHENYLMETHYLPROPIONAL', ['butylphenyl-methylpropional']],
  ['Sodium Isobutylparaben, Butylparaben', ['isobutylparaben', 'butylparaben']],
  ['Methylchloroisothiazolinone/Methylisothiazolinone', ['methylchloroisothiazolinone', 'methylisothiazolinone']],
  ['2-Bromo-2-Nitropropane-1,3-Diol', ['bronopol']],
  ['Tosylamide/Formaldehyde Resin, Formaldehyde', ['formaldehyde']],
])('"%s" holds %j', (text, expected) => {
  expect(findCodes(text)).toEqual(expected);
});

test.each([
  'Polyquaternium-15, Poly-quaternium-15, Quaternium-18, Quaternium-150',
  'Tosylamide/Formaldehyde Resin, Sodium Formaldehyde Sulfoxylate',
  't-Butyl Hydroquinone, Hydroquinone Methyl Ether',
  'Toluene-2,5-Diamine Sulfate, 2-Methylresorcinol, Phenylethyl Resorcinol',
  'Cyclopentasiloxane, Diethyl Phthalate, Zinc PCA, Sorbic Acid, Camphor, Calcium Sodium Borosilicate',
  'Ethyl Trimethylbenzoyl Phenylphosphinate, Hydroxypinacolone Retinoate, Ethoxyphenyl Methylpropional',
  'Formaldehyde-free. Sans hydroquinone. Ohne Triclosan.',
  'Free from formaldehyde, toluene and dibutyl phthalate.',
])('"%s" holds no ingredient with a rule', (text) => {
  expect(findCodes(text)).toEqual([]);
});
