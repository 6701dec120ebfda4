import type { Match } from '../matcher/createMatcher';
import { findNegations } from '../matcher/negation';
import { Boundary, type TokenizedText } from '../matcher/tokenize';
import neutralModifiers from '../ruleTable/allergens/neutralModifiers.json';

const MAXIMUM_MODIFIER_COUNT = 6;
/** Words that say nothing about what a food is made of: "cooked pasta", as opposed to "lentil pasta". */
const NEUTRAL_MODIFIERS = new Set(neutralModifiers.join(' ').split(' '));

/** Whether the label gives neither the source nor the components of the food that `match` names. */
export function isUnexplained(source: TokenizedText, { firstToken, lastToken }: Match): boolean {
  const { tokens } = source;
  const { roles } = findNegations(source);
  const isLinkingWord = (index: number): boolean =>
    roles.get(index) === 'conjunction' || roles.get(index) === 'affirmation';
  const startsIngredient = (index: number): boolean =>
    (tokens[index]?.boundary ?? Boundary.sentence) >= Boundary.line || isLinkingWord(index) || isLinkingWord(index - 1);
  const isNeutral = (index: number): boolean =>
    tokens[index]?.isNumber === true || NEUTRAL_MODIFIERS.has(tokens[index]?.word ?? '');

  let start = firstToken;
  while (!startsIngredient(start) && isNeutral(start - 1) && firstToken - start < MAXIMUM_MODIFIER_COUNT) start -= 1;
  let end = lastToken + 1;
  while (!startsIngredient(end) && isNeutral(end) && end - lastToken < MAXIMUM_MODIFIER_COUNT) end += 1;
  if (!startsIngredient(start) || !startsIngredient(end)) return false;

  // A percentage can stand before the components: "pasta (40%) (lentil flour, water)".
  while (tokens[end]?.isNumber) end += 1;
  const nextToken = tokens[end];
  return !nextToken || (nextToken.boundary !== Boundary.colon && nextToken.depth <= (tokens[firstToken]?.depth ?? 0));
}
