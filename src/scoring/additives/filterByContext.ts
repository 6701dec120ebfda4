import { findNegations } from '../matcher/negation';
import { Boundary, type TokenizedText } from '../matcher/tokenize';
import type { AdditiveTerm } from './additiveMatcher';
import type { Candidate } from './candidate';

type Span = Pick<Candidate, 'firstToken' | 'lastToken'>;

/** The additives that follow one class word: "colours: E102, caramel". */
interface AdditiveList {
  classKey: string;
  lastMember: Span;
  isEmpty: boolean;
  /** The bracket depth of the members; the list ends when that bracket closes. */
  depth: number;
}

/** Words that may stand between a class word and a name: "colorant [naturel] : [extrait de] paprika". */
const MAXIMUM_GAP_TOKENS = 3;
const SEPARATOR = /[,;.]/;
const APPOSITION = /^[\s([]+$/;
/** Sulphur dioxide is also an allergen, so trace warnings name it without its being added. */
const ALLERGEN_ID = 'e220';

function getDepth({ tokens }: TokenizedText, index: number): number {
  return tokens[index]?.depth ?? 0;
}

function getTextBetween({ text, tokens }: TokenizedText, left: Span, right: Span): string {
  return text.slice(tokens[left.lastToken]?.end, tokens[right.firstToken]?.start);
}

function satisfiesClass({ requiredClass }: Candidate, classKey: string): boolean {
  return classKey === 'colourClass' || classKey === requiredClass;
}

/** Whether at most a conjunction stands between `previous` and `candidate`, within one sentence. */
function isNextItem(source: TokenizedText, previous: Span, { firstToken }: Span): boolean {
  const gap = firstToken - previous.lastToken - 1;
  const isJoined = gap === 0 || (gap === 1 && findNegations(source).roles.get(firstToken - 1) === 'conjunction');
  return isJoined && source.tokens[firstToken]?.boundary !== Boundary.sentence;
}

/** Whether the bare number `candidate` is a whole item after `previous`: "102, [110]", but not "102, [250] pieces". */
function continuesEnumeration(source: TokenizedText, previous: Span, candidate: Candidate): boolean {
  const nextIndex = candidate.lastToken + 1;
  const isWholeItem =
    source.tokens[nextIndex]?.boundary !== Boundary.space ||
    findNegations(source).roles.get(nextIndex) === 'conjunction';
  const isInSameBracket = getDepth(source, candidate.firstToken) >= getDepth(source, previous.firstToken);
  return isWholeItem && isInSameBracket && isNextItem(source, previous, candidate);
}

function continuesList(source: TokenizedText, list: AdditiveList, candidate: Candidate): boolean {
  const { lastMember } = list;
  if (candidate.firstToken - lastMember.lastToken - 1 > MAXIMUM_GAP_TOKENS) return false;
  if (getTextBetween(source, lastMember, candidate).includes(list.isEmpty ? ',' : ';')) return false;
  // A bracket explains the member before it: "E223 (sulphites)".
  if (!list.isEmpty && !candidate.isNumber && getDepth(source, candidate.firstToken) > list.depth) return false;
  const isAdjacent = list.isEmpty ? isNextItem : continuesEnumeration;
  if (candidate.isNumber && candidate.requiredClass && !isAdjacent(source, lastMember, candidate)) return false;
  const crossedTokens = source.tokens.slice(lastMember.lastToken + 1, candidate.firstToken + 1);
  return (
    crossedTokens.every(({ boundary, depth }) => boundary < Boundary.sentence && depth >= list.depth) &&
    crossedTokens.filter(({ boundary }) => boundary >= Boundary.item).length <= 1
  );
}

/** US labels put the class last: "caramel color", "ascorbic acid (to preserve freshness)". */
function hasTrailingClass(source: TokenizedText, candidate: Candidate, next?: Candidate | AdditiveTerm): boolean {
  if (!next || !('key' in next) || candidate.isNumber || !satisfiesClass(candidate, next.key)) return false;
  if (next.firstToken - candidate.lastToken - 1 > MAXIMUM_GAP_TOKENS) return false;
  const isOpeningList = source.tokens[next.lastToken + 1]?.boundary === Boundary.colon;
  return !isOpeningList && !SEPARATOR.test(getTextBetween(source, candidate, next));
}

/** Whether an E-number says which additive the ambiguous `candidate` means: "sulphite (E223)". */
function isSpecifiedBy(source: TokenizedText, candidate: Candidate, next: Candidate): boolean {
  if (!candidate.requiredClass || candidate.isNumber || !next.isNumber || next.id.startsWith(candidate.id))
    return false;
  return APPOSITION.test(getTextBetween(source, candidate, next));
}

function findSentenceEnd({ tokens }: TokenizedText, firstIndex: number): number {
  let index = firstIndex + 1;
  while ((tokens[index]?.boundary ?? Boundary.sentence) < Boundary.sentence) index += 1;
  return index;
}

/** Keeps, in text order, the unambiguous `candidates` and those that `contextTerms` show to be additives. */
export function filterByContext(
  source: TokenizedText,
  candidates: readonly Candidate[],
  contextTerms: readonly AdditiveTerm[],
): Candidate[] {
  const spans = [...candidates, ...contextTerms].sort((left, right) => left.firstToken - right.firstToken);
  const accepted: Candidate[] = [];
  let list: AdditiveList | undefined;
  let traceStatementEnd = 0;

  spans.forEach((span, index) => {
    const depth = getDepth(source, span.firstToken);
    const previous = accepted.at(-1);
    if ('key' in span) {
      if (span.key === 'traceStatement' && span.firstToken >= traceStatementEnd) {
        traceStatementEnd = findSentenceEnd(source, span.lastToken);
      }
      const isClass = span.key === 'colourClass' || span.key === 'additiveClass';
      const isInsideName = previous !== undefined && span.lastToken <= previous.lastToken;
      if (!isInsideName) list = isClass ? { classKey: span.key, lastMember: span, isEmpty: true, depth } : undefined;
      return;
    }
    const openList = list && continuesList(source, list, span) ? list : undefined;
    if (span.id === ALLERGEN_ID && !openList && span.firstToken < traceStatementEnd) return;
    const isAdditive =
      !span.requiredClass ||
      (openList && satisfiesClass(span, openList.classKey)) ||
      (span.isNumber && previous?.isNumber && continuesEnumeration(source, previous, span)) ||
      hasTrailingClass(source, span, spans[index + 1]);
    if (!isAdditive) return;
    if (previous && isSpecifiedBy(source, previous, span)) accepted.pop();
    accepted.push(span);
    list = openList && {
      ...openList,
      lastMember: span,
      isEmpty: false,
      depth: openList.isEmpty ? depth : openList.depth,
    };
  });
  return accepted;
}
