import { findNegations } from '../matcher/negation';
import { Boundary, type Token, type TokenizedText } from '../matcher/tokenize';
import context from '../ruleTable/additiveVocabulary/context.json';
import { isCataloguedAdditive } from './additiveCatalogue';
import type { Candidate } from './candidate';

/** Latin, Cyrillic and Greek E, and the Codex prefixes. Thai labels join the prefix to the preceding word. */
const PREFIX = /^(?:e|\u0435|\u03b5|ins|sin)$|[\u0e00-\u0e7f](?:e|ins)$/;
const PREFIX_SEPARATOR = /^[\s\-‐‑–.:]{0,3}$/;
const ATTACHED_SUFFIX = /^([a-h]?)(?:i{1,3}|iv|vi{0,3}|ix)?$/;
const ROMAN_NUMERAL = /^(?:i{1,3}|iv|vi{0,3}|ix)$/;
const UNIT_SYMBOL = /^\s*[%°]/;
const UNITS = new Set(context.units);

/** Whether the number at token `index` is an amount: "100 mg", "3 %", "102.5". */
export function isAmount({ text, tokens }: TokenizedText, index: number): boolean {
  const token = tokens[index];
  if (!token?.isNumber) return false;
  if (UNIT_SYMBOL.test(text.slice(token.end, token.end + 3))) return true;
  const nextToken = tokens[index + 1];
  if (!nextToken || nextToken.boundary > Boundary.space) return false;
  // The tokeniser reads the comma of "102,110" as a decimal mark too.
  const isDecimal = nextToken.isNumber && nextToken.boundary === Boundary.none && nextToken.word.length < 3;
  return isDecimal || UNITS.has(nextToken.word);
}

/** The token index of the "E" or "INS" that introduces `numberToken`, at token `index`. */
function findPrefixIndex(source: TokenizedText, index: number, numberToken: Token): number | undefined {
  const { text, tokens } = source;
  const prefix = tokens[index - 1];
  const precedingWord = tokens[index - 2]?.word ?? '';
  if (prefix?.word === 'no' && precedingWord.endsWith('ins')) return index - 2;
  if (!prefix || !PREFIX.test(prefix.word)) return undefined;
  if (!PREFIX_SEPARATOR.test(text.slice(prefix.end, numberToken.start))) return undefined;
  if (numberToken.boundary <= Boundary.hyphen || prefix.boundary > Boundary.space) return index - 1;
  // Inside a phrase, a detached "e" or "sin" is an Italian, Portuguese or Spanish word, unless it follows a conjunction.
  const followsConjunction = findNegations(source).roles.get(index - 2) === 'conjunction';
  const isWord = !followsConjunction && ['e', 'sin'].includes(text.slice(prefix.start, prefix.end));
  return isWord || precedingWord.includes('itamin') ? undefined : index - 1;
}

/** A detached letter ("E150 d") must end its ingredient: in "E472 e E471" it is a conjunction. */
function readSuffix(tokens: readonly Token[], index: number, parentId: string): Pick<Candidate, 'id' | 'lastToken'> {
  const suffix = tokens[index + 1];
  const followingToken = tokens[index + 2];
  const followingBoundary = followingToken?.boundary ?? Boundary.sentence;
  const letter = suffix && ATTACHED_SUFFIX.exec(suffix.word)?.[1];
  const unsuffixed = { id: parentId, lastToken: index };
  if (!suffix || letter === undefined || followingBoundary === Boundary.none) return unsuffixed;

  const id = isCataloguedAdditive(parentId + letter) ? parentId + letter : parentId;
  const isBracketed = suffix.boundary === Boundary.bracket && suffix.depth > (tokens[index]?.depth ?? 0);
  const isDetached = (isBracketed || suffix.boundary <= Boundary.space) && followingBoundary > Boundary.space;
  if (suffix.boundary !== Boundary.none && !isDetached) return unsuffixed;
  const hasSubtype = followingBoundary === Boundary.bracket && ROMAN_NUMERAL.test(followingToken?.word ?? '');
  return { id, lastToken: index + (hasSubtype ? 2 : 1) };
}

/** Finds catalogued E-numbers: "E102", "E 150d", "INS 322(i)", and the bare numbers of "colours (102, 110)". */
export function findNumberCandidates(source: TokenizedText): Candidate[] {
  const candidates: Candidate[] = [];
  source.tokens.forEach((token, index) => {
    if (!token.isNumber || token.word.length < 3 || token.word.length > 4) return;
    const { id, lastToken } = readSuffix(source.tokens, index, `e${token.word}`);
    if (!isCataloguedAdditive(id)) return;
    const prefixIndex = findPrefixIndex(source, index, token);
    const isAttached = prefixIndex !== undefined && token.boundary <= Boundary.hyphen;
    if (!isAttached && isAmount(source, index)) return;
    const firstToken = prefixIndex ?? index;
    const { starts, ends } = findNegations(source);
    if (starts.has(firstToken) || ends.has(lastToken)) return;
    const requiredClass = prefixIndex === undefined ? 'additiveClass' : undefined;
    candidates.push({ id, firstToken, lastToken, isNumber: true, requiredClass });
  });
  return candidates;
}
