import { createMatcher, type ConceptVocabulary, type Match, type Matcher } from '../matcher/createMatcher';
import type { TokenizedText } from '../matcher/tokenize';
import acidsAndPreservatives from '../ruleTable/additiveVocabulary/acidsAndPreservatives.json';
import colours from '../ruleTable/additiveVocabulary/colours.json';
import context from '../ruleTable/additiveVocabulary/context.json';
import contextual from '../ruleTable/additiveVocabulary/contextual.json';
import numberedColours from '../ruleTable/additiveVocabulary/numberedColours.json';
import salts from '../ruleTable/additiveVocabulary/salts.json';
import sweeteners from '../ruleTable/additiveVocabulary/sweeteners.json';
import texturisers from '../ruleTable/additiveVocabulary/texturisers.json';

type TermKind = 'name' | 'firstOfPair' | 'inColourList' | 'inAdditiveList' | 'anion' | 'cation' | 'context';
type TermEntry = readonly [key: string, terms: readonly string[]];

/** `key` is a key of salts.json or context.json for the last three kinds, and an additive id otherwise. */
export interface AdditiveTerm extends Pick<Match, 'firstToken' | 'lastToken'> {
  kind: TermKind;
  key: string;
}

let matcher: Matcher | undefined;

/** "Yellow 5 Lake", "Yellow No. 5" and "FD&C #5 Yellow". */
function listUsColourTerms(): TermEntry[] {
  return numberedColours.usColours.flatMap(({ words, numbers }) =>
    Object.entries(numbers).map(([number, id]): TermEntry => [
      id,
      [`${words} dye|lake? ${number} lake?`, `${words} no.|n|nr|number ${number} lake?`, `fd&c no? ${number} ${words}`],
    ]),
  );
}

/** "Yellow 5 & 6", listed under the colour at `position`. */
function listUsColourPairTerms(position: 'first' | 'second'): TermEntry[] {
  return numberedColours.usColours.flatMap(({ words, numbers }) =>
    Object.entries(numbers).flatMap(([number, id]): TermEntry[] => {
      const otherNumbers = Object.keys(numbers)
        .filter((otherNumber) => otherNumber !== number)
        .join('|');
      const [first, second] = position === 'first' ? [number, otherNumbers] : [otherNumbers, number];
      return otherNumbers ? [[id, [`${words} no.|nos? ${first} lake? and|y? no? ${second}`]]] : [];
    }),
  );
}

/** Text recognition often reads "CI" as "Cl". */
function listColourIndexTerms(): TermEntry[] {
  return Object.entries(numberedColours.colourIndex).map(([number, id]) => [id, [`ci|cl|c.i. no? ${number}`]]);
}

function buildVocabulary(): Record<string, ConceptVocabulary> {
  const vocabulary: Record<string, { terms: { any: string[] } }> = {};
  const addTerms = (kind: TermKind, entries: readonly TermEntry[]): void => {
    for (const [key, terms] of entries) {
      (vocabulary[`${kind}:${key}`] ??= { terms: { any: [] } }).terms.any.push(...terms);
    }
  };
  for (const names of [colours, sweeteners, acidsAndPreservatives, texturisers])
    addTerms('name', Object.entries(names));
  addTerms('name', [...listUsColourTerms(), ...listUsColourPairTerms('second'), ...listColourIndexTerms()]);
  addTerms('firstOfPair', listUsColourPairTerms('first'));
  addTerms('inColourList', Object.entries(contextual.inColourList));
  addTerms('inAdditiveList', Object.entries(contextual.inAdditiveList));
  for (const [anion, { terms }] of Object.entries(salts.anions)) addTerms('anion', [[anion, terms]]);
  addTerms('cation', Object.entries(salts.cations));
  addTerms('context', Object.entries(context.terms));
  return vocabulary;
}

/** Every affirmed additive name, part of a salt's name and context word of `source`, in text order. */
export function findAdditiveTerms(source: TokenizedText): AdditiveTerm[] {
  matcher ??= createMatcher(buildVocabulary());
  return matcher.findMatches(source).map(({ concept, firstToken, lastToken }) => {
    const [kind, key] = concept.split(':') as [TermKind, string];
    return { kind, key, firstToken, lastToken };
  });
}
