import { memoizeByReference } from '../../utils/memoizeByReference';
import grammar from '../ruleTable/negation.json';
import { createPhraseIndex, type PhraseHit } from './phraseIndex';
import { keepLongestHits } from './spans';
import { Boundary, type Token, type TokenizedText } from './tokenize';

type Role = keyof typeof grammar;
type Direction = 1 | -1;

interface Negations {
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

function startsSentence(tokens: readonly Token[], index: number): boolean {
  return getCrossedBoundary(tokens, index, 1) === Boundary.sentence;
}

/**
 * The word after a negator, and each word that a conjunction adds: "sans [gluten] ni [lactose]". "And" continues only
 * a statement of its own, since inside a list it introduces the next ingredient.
 */
function listFollowingWords(tokens: readonly Token[], roles: Map<number, Role>, negator: PhraseHit<Role>): number[] {
  const isStatement = startsSentence(tokens, negator.firstToken);
  const indexes: number[] = [];
  let wordCount = 0;
  for (let index = negator.lastToken + 1; index <= negator.lastToken + MAXIMUM_LIST_TOKENS; index += 1) {
    if (getCrossedBoundary(tokens, index, 1) > Boundary.space || wordCount > (isStatement ? 2 : 1)) break;
    const role = roles.get(index);
    if (wordCount === 0) indexes.push(index);
    if (negator.value === 'beforeAdjective') break;
    if (role === 'negativeConjunction' || (role === 'conjunction' && isStatement && wordCount === 1)) wordCount = 0;
    else if (role !== 'filler' || wordCount > 0) wordCount += 1;
  }
  return indexes;
}

/** The word before a negator, and both words of a sentence like "[Gluten] and [dairy] free." */
function listPrecedingWords(tokens: readonly Token[], roles: Map<number, Role>, negator: PhraseHit<Role>): number[] {
  const { firstToken, lastToken } = negator;
  if (getCrossedBoundary(tokens, firstToken, 1) > Boundary.space) return [];
  const isStatement = startsSentence(tokens, firstToken - 3) && startsSentence(tokens, lastToken + 1);
  return isStatement && roles.get(firstToken - 2) === 'conjunction'
    ? [firstToken - 3, firstToken - 1]
    : [firstToken - 1];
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
export function listSuspendedWords(
  { text, tokens }: TokenizedText,
  roles: Map<number, Role>,
  lastIndex: number,
): number[] {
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
  for (const hit of hits) {
    const { value: role, firstToken, lastToken } = hit;
    if (role.startsWith('before')) starts.push(...listFollowingWords(tokens, roles, hit));
    else if (role.startsWith('after')) ends.push(...listPrecedingWords(tokens, roles, hit));
    else if (role === 'negatedWord') ends.push(lastToken, ...listSuspendedWords(source, roles, lastToken));

    // Inside a list, "libre de" describes one ingredient: "harina libre de gluten, azúcar y huevo."
    if (role === 'beforeList' || (role === 'beforeWordOrList' && startsSentence(tokens, firstToken))) {
      starts.push(...listEnumeration(tokens, roles, lastToken + 1, 1));
    }
    if (role === 'afterList') ends.push(...listEnumeration(tokens, roles, firstToken - 1, -1));
  }
  return { starts: new Set(starts), ends: new Set(ends), roles };
});
