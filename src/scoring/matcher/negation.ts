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
  /** Token indexes of a negation that is itself denied: "cannot guarantee [nut free]". */
  doubtedTokens: Set<number>;
  /** The grammatical role of each token that has one. */
  roles: Map<number, Role>;
}

const MAXIMUM_LIST_TOKENS = 20;
const MAXIMUM_ITEM_TOKENS = 3;
const MAXIMUM_DOUBT_TOKENS = 10;
/** Claims that enclose their enumeration: "suitable for [nut] allergy sufferers", "made in a [nut] free facility". */
const CLOSING_ROLES: Partial<Record<Role, Role>> = { suitabilityClaim: 'allergy', facilityClaim: 'afterFacilityClaim' };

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
    else if (wordCount === 0 ? role !== 'filler' : tokens[index]?.boundary !== Boundary.none) wordCount += 1;
  }
  return indexes;
}

/** The word before a negator, and every word of a sentence like "[Gluten], [egg] and [dairy] free." */
function listPrecedingWords(source: TokenizedText, roles: Map<number, Role>, negator: PhraseHit<Role>): number[] {
  const { text, tokens } = source;
  const lastWord = negator.firstToken - 1;
  if (getCrossedBoundary(tokens, negator.firstToken, 1) > Boundary.space) return [];
  const hasConjunction = roles.get(lastWord - 1) === 'conjunction';
  const hasAmpersand = text.slice(tokens[lastWord - 1]?.end, tokens[lastWord]?.start).includes('&');
  if (!(hasConjunction || hasAmpersand) || !startsSentence(tokens, negator.lastToken + 1)) return [lastWord];

  let index = lastWord - (hasConjunction ? 2 : 1);
  const indexes = [lastWord, index];
  while (tokens[index]?.boundary === Boundary.item && indexes.length < MAXIMUM_LIST_TOKENS) indexes.push((index -= 1));
  const isIngredientList = index === 0 && indexes.length > 2;
  return startsSentence(tokens, index) && !isIngredientList ? indexes : [lastWord];
}

/**
 * The tokens of a short enumeration that fills the rest of its sentence: "free from [milk, egg and soya]."
 * With `closingRole`, it must end at a word of that role instead.
 * Empty when the words could be ingredients instead, since a wrong negation would hide one.
 */
function listEnumeration(
  tokens: readonly Token[],
  roles: Map<number, Role>,
  firstIndex: number,
  direction: Direction,
  closingRole?: Role,
): number[] {
  const indexes: number[] = [];
  let itemLength = 0;
  let hasSeparator = false;
  let hasConjunction = false;
  for (let index = firstIndex; indexes.length <= MAXIMUM_LIST_TOKENS; index += direction) {
    const boundary = getCrossedBoundary(tokens, index, direction);
    if (boundary === Boundary.sentence) return closingRole || (hasSeparator && !hasConjunction) ? [] : indexes;
    const role = roles.get(index);
    if (closingRole && role === closingRole) return boundary <= Boundary.space ? indexes : [];
    const isOpeningColon = index === firstIndex && direction === 1 && boundary === Boundary.colon;
    if (boundary === Boundary.item && direction === 1 && index !== firstIndex && !hasConjunction) {
      hasSeparator = true;
      itemLength = 0;
    } else if (boundary > Boundary.space && !isOpeningColon) break;
    const isConjunction = role === 'conjunction' || role === 'negativeConjunction';
    hasConjunction ||= isConjunction;
    itemLength = isConjunction ? 0 : itemLength + Number(role !== 'filler');
    if (role === 'affirmation' || role === 'doubt' || itemLength > MAXIMUM_ITEM_TOKENS) break;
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

function isNegator(role: Role | undefined): boolean {
  return role !== undefined && (role.startsWith('before') || role.startsWith('after') || role === 'negatedWord');
}

/** The rest of the clause that `doubt` starts, if it holds a negator: "[not guaranteed nut free]". */
function listDoubtedTokens(tokens: readonly Token[], roles: Map<number, Role>, doubt: PhraseHit<Role>): number[] {
  const indexes: number[] = [];
  for (let index = doubt.lastToken + 1; indexes.length < MAXIMUM_DOUBT_TOKENS; index += 1) {
    if (getCrossedBoundary(tokens, index, 1) > Boundary.line) break;
    indexes.push(index);
  }
  return indexes.some((index) => isNegator(roles.get(index))) ? [doubt.firstToken, ...indexes] : [];
}

/** The tokens of the enumeration that `hit` negates as a whole, if any. */
function listFollowingEnumeration(tokens: readonly Token[], roles: Map<number, Role>, hit: PhraseHit<Role>): number[] {
  const { value: role, firstToken, lastToken } = hit;
  // Inside a list, "libre de" describes one ingredient: "harina libre de gluten, azúcar y huevo."
  if (role !== 'beforeList' && !startsSentence(tokens, firstToken)) return [];
  const indexes = listEnumeration(tokens, roles, lastToken + 1, 1, CLOSING_ROLES[role]);
  if (role === 'beforeList' || role === 'beforeWordOrList' || role in CLOSING_ROLES) return indexes;
  // "No aspartame, saccharin or MSG." is a claim, unless it is the first sentence and so the ingredient list.
  const isClaim = firstToken > 0 && indexes.some((index) => roles.get(index) === 'negativeConjunction');
  return role === 'beforeWord' && isClaim ? indexes : [];
}

/** The "E" of "E110" or "E 110" is not the Italian and Portuguese conjunction of "INS 330 e 331". */
function startsAdditiveNumber({ text, tokens }: TokenizedText, index: number): boolean {
  const token = tokens[index];
  const nextToken = tokens[index + 1];
  if (token?.word !== 'e' || !nextToken?.isNumber) return false;
  const joinsNumbers = tokens[index - 1]?.isNumber === true && token.boundary === Boundary.space;
  return nextToken.boundary <= Boundary.hyphen || (text[token.start] === 'E' && !joinsNumbers);
}

/** Finds the tokens of `source` that a negation covers, whatever the vocabulary. */
export const findNegations = memoizeByReference((source: TokenizedText): Negations => {
  findGrammarHits ??= createPhraseIndex(
    Object.entries(grammar).map(([role, terms]) => ({ value: role as Role, terms })),
  );
  const { tokens } = source;
  const hits = keepLongestHits(findGrammarHits(source)).filter((hit) => !startsAdditiveNumber(source, hit.firstToken));
  const roles = new Map<number, Role>();
  for (const { value, firstToken, lastToken } of hits) {
    for (let index = firstToken; index <= lastToken; index += 1) roles.set(index, value);
  }
  const doubts = hits.filter((hit) => hit.value === 'doubt');
  const doubtedTokens = new Set(doubts.flatMap((doubt) => listDoubtedTokens(tokens, roles, doubt)));
  const starts: number[] = [];
  const ends: number[] = [];
  for (const hit of hits) {
    const { value: role, firstToken, lastToken } = hit;
    if (doubtedTokens.has(firstToken)) continue;
    if (role.startsWith('before')) starts.push(...listFollowingWords(tokens, roles, hit));
    else if (role.startsWith('after')) ends.push(...listPrecedingWords(source, roles, hit));
    else if (role === 'negatedWord') ends.push(lastToken, ...listSuspendedWords(source, roles, lastToken));

    starts.push(...listFollowingEnumeration(tokens, roles, hit));
    if (role === 'afterList') ends.push(...listEnumeration(tokens, roles, firstToken - 1, -1));
  }
  return { starts: new Set(starts), ends: new Set(ends), doubtedTokens, roles };
});
