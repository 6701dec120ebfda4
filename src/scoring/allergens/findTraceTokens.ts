import { memoizeByReference } from '../../utils/memoizeByReference';
import { createMatcher, type Match } from '../matcher/createMatcher';
import { findNegations } from '../matcher/negation';
import { Boundary, type Token, type TokenizedText } from '../matcher/tokenize';
import statements from '../ruleTable/allergens/statements.json';

const statementMatcher = createMatcher(statements);

/** A longer sentence that ends in "may be present" is an ingredient list without its full stop. */
const MAXIMUM_PRECEDING_TOKENS = 14;
const MAXIMUM_ABBREVIATION_LENGTH = 1;

function startsSentence(tokens: readonly Token[], index: number): boolean {
  const previousToken = tokens[index - 1];
  const isAbbreviation =
    previousToken && !previousToken.isNumber && previousToken.word.length <= MAXIMUM_ABBREVIATION_LENGTH;
  return tokens[index]?.boundary === Boundary.sentence && !isAbbreviation;
}

/** The first token that a verb-final statement covers: its whole clause if short and not the first, else its item. */
function findStatementStart(tokens: readonly Token[], markers: Map<number, Match>, { firstToken }: Match): number {
  let itemStart: number | undefined;
  for (let index = firstToken; index >= Math.max(0, firstToken - MAXIMUM_PRECEDING_TOKENS); index -= 1) {
    if ((index > 0 && startsSentence(tokens, index)) || markers.get(index - 1)?.concept === 'declaration') return index;
    if ((tokens[index]?.boundary ?? 0) >= Boundary.line) itemStart ??= index;
  }
  return itemStart ?? firstToken;
}

/**
 * The indexes of the tokens inside precautionary statements such as "may contain". A statement ends with its sentence,
 * with the bracket that holds it, or where "contains" or "ingredients" starts a new clause.
 */
export const findTraceTokens = memoizeByReference((source: TokenizedText): ReadonlySet<number> => {
  const { tokens } = source;
  const markers = new Map(statementMatcher.findMatches(source).map((match) => [match.firstToken, match]));
  const traceTokens = new Set(findNegations(source).doubtedTokens);
  let statementDepth: number | undefined;

  tokens.forEach((token, index) => {
    const marker = markers.get(index);
    const startsClause = token.boundary >= Boundary.line || tokens[index + 1]?.boundary === Boundary.colon;
    const endsStatement =
      startsSentence(tokens, index) ||
      token.depth < (statementDepth ?? 0) ||
      marker?.concept === 'declaration' ||
      (marker?.concept === 'ingredientsFollow' && startsClause);
    if (endsStatement) statementDepth = undefined;
    if (marker?.concept === 'tracesFollow') statementDepth ??= token.depth;
    if (marker?.concept === 'tracesPrecede') {
      for (let covered = findStatementStart(tokens, markers, marker); covered < index; covered += 1)
        traceTokens.add(covered);
    }
    if (statementDepth !== undefined) traceTokens.add(index);
  });
  return traceTokens;
});
