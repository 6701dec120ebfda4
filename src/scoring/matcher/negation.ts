import { memoizeByReference } from '../../utils/memoizeByReference';
import grammar from '../ruleTable/negation.json';
import { createPhraseIndex, type PhraseHit } from './phraseIndex';
import { keepLongestHits } from './spans';
import { Boundary, type Token, type TokenizedText } from './tokenize';

type Role = keyof typeof grammar;
type Direction = 1 | -1;

export interface Negations {
  /** Token indexes at which a negated phrase starts: "sans [alcool]". */
  starts: Set<number>;
  /** Token indexes at which a negated phrase ends: "palm [oil] free". */
  ends: Set<number>;
  /** The grammatical role of each token that has one. */
  roles: Map<number, Role>;
}

const MAXIMUM_LIST_TOKENS = 12;
const MAXIMUM_ITEM_TOKENS = 3;

let findGrammarHits: ((source: TokenizedText) => PhraseHit<Role>[]) | undefined;

/** The boundary that is crossed on reaching `index` in `direction`. */
function getCrossedBoundary(tokens: readonly Token[], index: number, direction: Direction): number {
  return tokens[direction === 1 ? index : index + 1]?.boundary ?? Boundary.sentence;
}

/** The word after a negator, and each word that "or" or "nor" adds: "sans [gluten] ni [lactose]". */
function listFollowingWords(tokens: readonly Token[], roles: Map<number, Role>, firstIndex: number): number[] {
  const indexes: number[] = [];
  let wordCount = 0;
  for (let index = firstIndex; index < firstIndex + MAXIMUM_LIST_TOKENS; index += 1) {
    if (getCrossedBoundary(tokens, index, 1) > Boundary.space || wordCount > MAXIMUM_ITEM_TOKENS) break;
    const role = roles.get(index);
    if (wordCount === 0) indexes.push(index);
    if (role === 'negativeConjunction') wordCount = 0;
    else if (role !== 'filler') wordCount += 1;
  }
  return indexes;
}

/**
 * The tokens of a short enumeration that fills the rest of its sentence: "free from [milk, egg and soya]."
 * Empty when the words could be ingredients instead, since a wrong negation would hide one.
 */
function listEnumeration(
  tokens: readonly Token[],
  roles: Map<number, Role>,
  firstIndex: number,
  direction: Direction,
): number[] {
  const indexes: number[] = [];
  let itemLength = 0;
  let hasSeparator = false;
  let hasConjunction = false;
  for (let index = firstIndex; indexes.length <= MAXIMUM_LIST_TOKENS; index += direction) {
    const boundary = getCrossedBoundary(tokens, index, direction);
    if (boundary === Boundary.sentence) return hasSeparator && !hasConjunction ? [] : indexes;
    const role = roles.get(index);
    const isOpeningColon = index === firstIndex && direction === 1 && boundary === Boundary.colon;
    if (boundary === Boundary.item && direction === 1 && index !== firstIndex && !hasConjunction) {
      hasSeparator = true;
      itemLength = 0;
    } else if (boundary > Boundary.space && !isOpeningColon) break;
    const isConjunction = role === 'conjunction' || role === 'negativeConjunction';
    hasConjunction ||= isConjunction;
    itemLength = isConjunction ? 0 : itemLength + Number(role !== 'filler');
    if (role === 'affirmation' || itemLength > MAXIMUM_ITEM_TOKENS) break;
    indexes.push(index);
  }
  return [];
}

/** The words that share the suffix of the token at `lastIndex`: "[gluten]- und laktosefrei". */
function listSuspendedWords({ text, tokens }: TokenizedText, roles: Map<number, Role>, lastIndex: number): number[] {
  const indexes: number[] = [];
  if (roles.get(lastIndex - 1) !== 'conjunction') return indexes;
  for (let index = lastIndex - 2; indexes.length < MAXIMUM_LIST_TOKENS; index -= 1) {
    const token = tokens[index];
    if (!token || text[token.end] !== '-') break;
    indexes.push(index);
  }
  return indexes;
}

/** Finds the tokens of `source` that a negation covers, whatever the vocabulary. */
export const findNegations = memoizeByReference((source: TokenizedText): Negations => {
  findGrammarHits ??= createPhraseIndex(
    Object.entries(grammar).map(([role, terms]) => ({ value: role as Role, terms })),
  );
  const { tokens } = source;
  const hits = keepLongestHits(findGrammarHits(source));
  const roles = new Map<number, Role>();
  for (const { value, firstToken, lastToken } of hits) {
    for (let index = firstToken; index <= lastToken; index += 1) roles.set(index, value);
  }
  const starts: number[] = [];
  const ends: number[] = [];
  for (const { value: role, firstToken, lastToken } of hits) {
    if (role === 'beforeWord' || role === 'beforeList')
      starts.push(...listFollowingWords(tokens, roles, lastToken + 1));
    if (role === 'beforeList') starts.push(...listEnumeration(tokens, roles, lastToken + 1, 1));
    if (role === 'afterList') ends.push(...listEnumeration(tokens, roles, firstToken - 1, -1));
    if (role === 'negatedWord') ends.push(lastToken, ...listSuspendedWords(source, roles, lastToken));
    if ((role === 'afterWord' || role === 'afterList') && getCrossedBoundary(tokens, firstToken, 1) <= Boundary.space) {
      ends.push(firstToken - 1);
    }
  }
  return { starts: new Set(starts), ends: new Set(ends), roles };
});
