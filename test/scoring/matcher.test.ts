import { createMatcher, escapeTerm } from '../../src/scoring/matcher/createMatcher';
import { Boundary, tokenize } from '../../src/scoring/matcher/tokenize';

const matcher = createMatcher({
  milk: {
    terms: { en: ['milk', 'butter'], de: ['*milch*', '*sahne*', '*laktos*'], fr: ['lait', 'lactose'] },
    lookalikes: { en: ['cocoa butter'], de: ['*kokosmilch*'] },
  },
  egg: { terms: { en: ['egg|eggs'], de: ['*eier'] } },
  gluten: { terms: { any: ['*gluten*'] } },
  nuts: { terms: { de: ['*nuss*'] } },
  peanuts: { terms: { de: ['*erdnuss*'] } },
  tea: { terms: { en: ['green? tea'], fr: ['@the'], tr: ['kafein*'] }, qualifiers: { en: ['decaf*'] } },
  pate: { terms: { fr: ['=pâté'] } },
  additive: { terms: { any: ['e621', 'red no. 40'] } },
});

const findConcepts = (text, language?) => matcher.findMatches(tokenize(text, language)).map((match) => match.concept);

describe('tokenize', () => {
  test('folds words and keeps their ranges in the original text', () => {
    const text = '_Süß_holz, KAFEİN';
    const { tokens } = tokenize(text);
    expect(tokens.map(({ word }) => word)).toEqual(['sussholz', 'kafein']);
    expect(tokens.map(({ start, end }) => text.slice(start, end))).toEqual(['Süß_holz', 'KAFEİN']);
  });

  test('reports boundaries and bracket depth', () => {
    const { tokens } = tokenize('a-b 1.5 - c (d). E1: f');
    const names = ['sentence', 'hyphen', 'space', 'none', 'item', 'bracket', 'sentence', 'none', 'colon'];
    expect(tokens.map(({ boundary }) => boundary)).toEqual(names.map((name) => Boundary[name]));
    expect(tokens.filter(({ depth }) => depth === 1).map(({ word }) => word)).toEqual(['d']);
  });
});

describe('createMatcher', () => {
  test.each([
    ['VOLLMILCHPULVER, Haselnüsse', ['milk', 'nuts']],
    ['Erdnüsse', ['peanuts']],
    ['Haselnussmilchcreme', ['nuts', 'milk']],
    ['E 621, e-621, E621, E6210', ['additive', 'additive', 'additive']],
    ['Red No. 40, red no 40', ['additive', 'additive']],
    ['cocoa butter, Kokosmilch', []],
    ['cocoa, butter', ['milk']],
    ['cocoa\nbutter', ['milk']],
    ['Kokosmilchsahne', ['milk']],
    ['decaffeinated green tea', []],
    ['decaffeinated coffee and tea', ['tea']],
    ['pâte de cacao', []],
    ['PÂTÉ', ['pate']],
  ])('reads %j', (text, expectedConcepts) => {
    expect(findConcepts(text)).toEqual(expectedConcepts);
  });

  test.each([
    'gluten-free',
    'sans gluten ni lactose',
    'gluten- und laktosefrei',
    'bezglutenowy',
    'kafeinsiz',
    'Gluten ve kafein içermez.',
    'Free from milk, egg and gluten.',
    'no added milk',
    'Formulated without milk, egg or gluten.',
    'Ohne Gluten und Laktose.',
    'Gluten and milk free.',
    'NÃO CONTÉM GLÚTEN',
  ])('drops the negated terms of %j', (text) => {
    expect(findConcepts(text)).toEqual([]);
  });

  test.each([
    ['farine sans gluten, lait', ['milk']],
    ['farine sans gluten et lait', ['milk']],
    ['lactose-free milk', ['milk']],
    ['non fat milk', ['milk']],
    ['non-hydrogenated oil or butter', ['milk']],
    ['No salt added margarine or butter', ['milk']],
    ['Eggs and gluten free oats', ['egg']],
    ['Flour free from gluten, sugar and eggs.', ['egg']],
    ['Contains no more than 2% milk.', ['milk']],
    ['egg free range', ['egg']],
    ['Biofreilandeier', ['egg']],
    ['milk free from gluten', ['milk']],
    ['Free from gluten but contains milk.', ['milk']],
    ['oats free from gluten, milk, eggs', ['milk', 'egg']],
    ['milk, gluten içermez', ['milk']],
  ])('limits the scope of the negation in %j', (text, expectedConcepts) => {
    expect(findConcepts(text)).toEqual(expectedConcepts);
  });

  test('applies a restricted term by the surrounding words before the declared language', () => {
    expect(findConcepts('eau, sucre, the', 'en')).toEqual(['tea']);
    expect(findConcepts('water, sugar and salt from the sea', 'fr')).toEqual([]);
    expect(findConcepts('the', 'en')).toEqual([]);
    expect(findConcepts('the')).toEqual(['tea']);
  });

  test('returns the range of the longest phrase', () => {
    expect(matcher.findMatches(tokenize('water, Green Tea'))).toMatchObject([{ start: 7, end: 16 }]);
  });

  test('matches an escaped term literally', () => {
    const userMatcher = createMatcher({ term: { terms: { any: [escapeTerm(' Palm*  oil? '), escapeTerm('*')] } } });
    expect(userMatcher.findMatches(tokenize('palm, palmito oil, palm oil'))).toMatchObject([{ start: 19 }]);
  });
});
