import { MAX_AVOIDED_TERM_COUNT, MAX_AVOIDED_TERM_LENGTH } from '../../config/limits';
import { tokenize } from '../matcher/tokenize';

export type AvoidedTermError = 'empty' | 'tooLong' | 'tooMany';

type AdditionResult = { kind: 'added'; terms: string[] } | { kind: 'rejected'; error: AvoidedTermError };

function getTermKey(term: string): string {
  return tokenize(term)
    .tokens.map(({ word }) => word)
    .join(' ');
}

/** Appends the terms in `input`, which commas, semicolons, slashes or line breaks separate, and skips duplicates. */
export function addAvoidedTerms(existingTerms: readonly string[], input: string): AdditionResult {
  const typedTerms = input.split(/[,;/\n]/).map((term) => term.replace(/\s+/g, ' ').trim());
  if (typedTerms.some((term) => term.length > MAX_AVOIDED_TERM_LENGTH)) return { kind: 'rejected', error: 'tooLong' };
  const newTerms = typedTerms.filter(getTermKey);
  if (newTerms.length === 0) return { kind: 'rejected', error: 'empty' };

  const terms = [...new Map([...existingTerms, ...newTerms].map((term) => [getTermKey(term), term])).values()];
  return terms.length > MAX_AVOIDED_TERM_COUNT ? { kind: 'rejected', error: 'tooMany' } : { kind: 'added', terms };
}
