import type { AdditiveMention } from '../../types/ingredientRule';
import type { ProductType } from '../../types/product';
import type { TokenizedText } from '../matcher/tokenize';
import { findAdditiveTerms, type AdditiveTerm } from './additiveMatcher';
import { getAdditiveRule } from './additiveRules';
import type { Candidate } from './candidate';
import { filterByContext } from './filterByContext';
import { findNumberCandidates, isAmount } from './findNumberCandidates';
import { findSaltCandidates } from './findSaltCandidates';

function findNameCandidates(source: TokenizedText, terms: readonly AdditiveTerm[]): Candidate[] {
  return terms.flatMap(({ kind, key: id, firstToken, lastToken }): Candidate[] => {
    if (kind === 'inColourList') return [{ id, firstToken, lastToken, requiredClass: 'colourClass' }];
    if (kind === 'inAdditiveList') return [{ id, firstToken, lastToken, requiredClass: 'additiveClass' }];
    // "Peppers, red 3%" is not Red 3, and "Red 40, 2% or less" is Red 40 without Red 2.
    const isName = kind === 'firstOfPair' || (kind === 'name' && !isAmount(source, lastToken));
    return isName ? [{ id, firstToken, lastToken }] : [];
  });
}

function toMention({ text, tokens }: TokenizedText, { id, firstToken, lastToken }: Candidate): AdditiveMention {
  const { start = 0, depth: firstDepth = 0 } = tokens[firstToken] ?? {};
  const { end = 0, depth: lastDepth = 0 } = tokens[lastToken] ?? {};
  const hasOpenBracket = lastDepth > firstDepth && text[end] === ')';
  return { tag: `en:${id}`, start, end: hasOpenBracket ? end + 1 : end };
}

/**
 * Finds the additives that `source` names, in text order. Words that name two additives ("Yellow 5 & 6") give two
 * mentions with one range. In a general product only additives with a rule count: the citric acid of a shampoo is
 * not a food additive.
 */
export function findAdditiveMentions(source: TokenizedText, productType: ProductType): AdditiveMention[] {
  const terms = findAdditiveTerms(source);
  const candidates = [
    ...findNumberCandidates(source),
    ...findNameCandidates(source, terms),
    ...findSaltCandidates(source.tokens, terms),
  ];
  const contextTerms = terms.filter(({ kind }) => kind === 'context');
  const mentions = filterByContext(source, candidates, contextTerms).map((candidate) => toMention(source, candidate));
  return productType === 'food' ? mentions : mentions.filter(({ tag }) => getAdditiveRule(tag, productType));
}
