import { Boundary, type Token } from '../matcher/tokenize';
import salts from '../ruleTable/additiveVocabulary/salts.json';
import type { AdditiveTerm } from './additiveMatcher';
import type { Candidate } from './candidate';

type IdsByCation = Partial<Record<string, string>>;

interface SaltText {
  tokens: readonly Token[];
  cationsByToken: Map<number, AdditiveTerm[]>;
  /** Tokens that belong to an anion or to another additive's name. */
  occupiedTokens: Set<number>;
}

const ANIONS: Partial<Record<string, { additives: IdsByCation }>> = salts.anions;
const DOUBLE_SALTS: Partial<Record<string, IdsByCation>> = salts.doubleSalts;
const MAXIMUM_CATION_DISTANCE = 6;

/** The cations reached from token `origin` across linking words: "nitrates [de sodium et de potassium]". */
function collectCations(text: SaltText, origin: number, direction: 1 | -1): AdditiveTerm[] {
  const cations: AdditiveTerm[] = [];
  for (let distance = 1; distance <= MAXIMUM_CATION_DISTANCE; distance += 1) {
    const index = origin + distance * direction;
    const word = text.tokens[index]?.word ?? '';
    const boundary = text.tokens[direction === 1 ? index : index + 1]?.boundary ?? Boundary.sentence;
    if (boundary > Boundary.line || text.occupiedTokens.has(index)) break;
    const tokenCations = text.cationsByToken.get(index);
    if (tokenCations) cations.push(...tokenCations);
    else if (!salts.linkingWords.includes(word) && !salts.prepositions.includes(word)) {
      const hasCation = cations.length > 0 || text.cationsByToken.has(origin);
      if (!hasCation || !salts.conjunctions.includes(word)) break;
    }
  }
  return cations;
}

/** A salt has its cations on one side, so "sodium benzoate and potassium sorbate" holds no potassium benzoate. */
function findCations(text: SaltText, { firstToken, lastToken }: AdditiveTerm): AdditiveTerm[] {
  const preceding = [...(text.cationsByToken.get(firstToken) ?? []), ...collectCations(text, firstToken, -1)];
  const following = collectCations(text, lastToken, 1);
  const hasPreposition = salts.prepositions.includes(text.tokens[lastToken + 1]?.word ?? '');
  return preceding.length === 0 || (hasPreposition && following.length > 0) ? following : preceding;
}

/** The anion beside `anion` that a conjunction joins to it, and whose cation it shares: "sodium nitrite and nitrate". */
function findCoordinatedAnion(
  text: SaltText,
  anion: AdditiveTerm,
  neighbours: readonly AdditiveTerm[],
): AdditiveTerm | undefined {
  return neighbours.find(({ kind, firstToken }) => {
    const middleWord = text.tokens[(firstToken + anion.firstToken) / 2]?.word ?? '';
    return kind === 'anion' && Math.abs(firstToken - anion.firstToken) === 2 && salts.conjunctions.includes(middleWord);
  });
}

/** A dominant cation absorbs the others ("sodium aluminium phosphate"); otherwise each cation forms its own salt. */
function listSaltIds(idsByCation: IdsByCation, cationKeys: readonly string[]): string[] {
  const dominantId = idsByCation[cationKeys.find((key) => salts.dominantCations.includes(key)) ?? ''];
  if (!dominantId) return cationKeys.flatMap((key) => idsByCation[key] ?? []);
  return [cationKeys.map((key) => DOUBLE_SALTS[dominantId]?.[key]).find(Boolean) ?? dominantId];
}

/**
 * Pairs anions with cations in any word order: "sodium nitrite", "Natriumnitrit", "nitrite de sodium".
 * The names of sorbitan esters have the same grammar.
 */
export function findSaltCandidates(tokens: readonly Token[], terms: readonly AdditiveTerm[]): Candidate[] {
  const text: SaltText = { tokens, cationsByToken: new Map(), occupiedTokens: new Set() };
  for (const term of terms) {
    const { kind, firstToken, lastToken } = term;
    if (kind === 'cation') text.cationsByToken.set(lastToken, [...(text.cationsByToken.get(lastToken) ?? []), term]);
    else if (kind !== 'context') text.occupiedTokens.add(firstToken).add(lastToken);
  }
  const nameTokens = new Set(terms.filter(({ kind }) => kind === 'name').map(({ lastToken }) => lastToken));
  return terms.flatMap((anion, index): Candidate[] => {
    const idsByCation = anion.kind === 'anion' && ANIONS[anion.key]?.additives;
    if (!idsByCation || nameTokens.has(anion.firstToken)) return [];
    const cations = findCations(text, anion);
    const firstToken = Math.min(anion.firstToken, ...cations.map((cation) => cation.firstToken));
    const lastToken = Math.max(anion.lastToken, ...cations.map((cation) => cation.lastToken));
    const partner =
      cations.length === 0 && findCoordinatedAnion(text, anion, terms.slice(Math.max(0, index - 1), index + 2));
    const cationKeys = (partner ? findCations(text, partner) : cations).map((cation) => cation.key);
    return listSaltIds(idsByCation, cationKeys.length > 0 ? cationKeys : ['unspecified']).map((id) => {
      const isAmbiguous = cationKeys.length === 0 || salts.nutrients.includes(id);
      return { id, firstToken, lastToken, requiredClass: isAmbiguous ? 'additiveClass' : undefined };
    });
  });
}
