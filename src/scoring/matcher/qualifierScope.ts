import { findNegations, listSuspendedWords } from './negation';
import { Boundary, type TokenizedText } from './tokenize';

/** The number of words that each kind of qualifier covers before and after itself. */
const DISTANCES = {
  qualifiers: { before: 6, after: 4 },
  leadingQualifiers: { before: 0, after: 7 },
  trailingQualifiers: { before: 2, after: 0 },
};
const BRACKET_DISTANCE = 2;

/** The inclusive token range that a qualifier covers. It ends at punctuation, a conjunction or a word like "with". */
export function getQualifierScope(
  source: TokenizedText,
  { firstToken, lastToken }: { firstToken: number; lastToken: number },
  kind: keyof typeof DISTANCES,
): [first: number, last: number] {
  const { tokens } = source;
  const { roles } = findNegations(source);
  const { before, after } = DISTANCES[kind];
  const getBoundary = (index: number): number => tokens[index]?.boundary ?? Boundary.sentence;
  const isJoined = (index: number): boolean => getBoundary(index) <= Boundary.space;
  const opensBracket = (index: number): boolean => (tokens[index]?.depth ?? 0) > (tokens[index - 1]?.depth ?? 0);
  const isPlain = (index: number): boolean => roles.get(index) !== 'conjunction' && roles.get(index) !== 'affirmation';

  let first = firstToken;
  // A qualifier that stands alone describes the previous ingredient: "coffee (decaffeinated)".
  const isAlone = !isJoined(firstToken) && !isJoined(lastToken + 1);
  if (kind === 'qualifiers' && isAlone && (opensBracket(first) || getBoundary(first) === Boundary.item)) first -= 1;
  while (firstToken - first < before && isJoined(first) && isPlain(first - 1)) first -= 1;
  first = Math.min(first, ...listSuspendedWords(source, roles, firstToken));

  let last = lastToken;
  // A repeated preposition continues the scope: "vinaigre d'alcool et de vin".
  const continues = (index: number): boolean =>
    isPlain(index) || (roles.get(index) === 'conjunction' && roles.get(index + 1) === 'filler');
  while (last - lastToken < after && isJoined(last + 1) && continues(last + 1)) last += 1;
  // The first words in a following bracket name what the ingredient is made from: "vinegar (white wine, sulphites)".
  if (opensBracket(last + 1) && isPlain(last + 1)) {
    const bracketLimit = last + BRACKET_DISTANCE;
    last += 1;
    while (last < bracketLimit && isJoined(last + 1)) last += 1;
  }
  return [first, last];
}
