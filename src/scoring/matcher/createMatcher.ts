import type { TextRange } from '../../types/score';
import { findNegations } from './negation';
import { createPhraseIndex, type PhraseHit, type TermsByLanguage } from './phraseIndex';
import { getQualifierScope } from './qualifierScope';
import { containsStrictly, keepLongestHits } from './spans';
import type { TokenizedText } from './tokenize';

export interface ConceptVocabulary {
  terms: TermsByLanguage;
  /** Mask the terms of this concept that they overlap, and nothing else: "cocoa butter", `*kokosmilch*`. */
  lookalikes?: TermsByLanguage;
  /** Cancel the terms of this concept that stand nearby in the same ingredient: "decaffeinated". */
  qualifiers?: TermsByLanguage;
  /** Qualifiers that cancel only the terms after them: "vinaigre". */
  leadingQualifiers?: TermsByLanguage;
  /** Qualifiers that cancel only the terms just before them: "vinegar". */
  trailingQualifiers?: TermsByLanguage;
}

type Vocabulary<Concept extends string = string> = Readonly<Record<Concept, ConceptVocabulary>>;

/** The range covers whole tokens, also where the term is one part of a compound. Token indexes are inclusive. */
export interface Match<Concept extends string = string> extends TextRange {
  concept: Concept;
  firstToken: number;
  lastToken: number;
}

export interface Matcher<Concept extends string = string> {
  /** The terms that the text affirms, in text order. */
  findMatches(source: TokenizedText): Match<Concept>[];
  /** The same, with the concepts of which a mention was negated, masked or cancelled. */
  analyzeText(source: TokenizedText): { matches: Match<Concept>[]; excludedConcepts: Set<Concept> };
}

type Hit<Concept> = PhraseHit<{ concept: Concept; role: keyof ConceptVocabulary }>;

const ROLES = ['terms', 'lookalikes', 'qualifiers', 'leadingQualifiers', 'trailingQualifiers'] as const;

/** Lists, for each token, the lookalikes and qualifiers that can exclude a term there. */
function indexExclusions(source: TokenizedText, hits: readonly Hit<string>[]): Map<number, Hit<string>[]> {
  const exclusionsByToken = new Map<number, Hit<string>[]>();
  for (const hit of hits) {
    const { role } = hit.value;
    if (role === 'terms') continue;
    const [first, last] =
      role === 'lookalikes' ? [hit.firstToken, hit.lastToken] : getQualifierScope(source, hit, role);
    for (let index = first; index <= last; index += 1) {
      const exclusions = exclusionsByToken.get(index) ?? [];
      exclusions.push(hit);
      exclusionsByToken.set(index, exclusions);
    }
  }
  return exclusionsByToken;
}

function isExcluded(source: TokenizedText, hit: Hit<string>, exclusionsByToken: Map<number, Hit<string>[]>): boolean {
  const { starts, ends } = findNegations(source);
  if (starts.has(hit.firstToken) || ends.has(hit.lastToken)) return true;
  for (let index = hit.firstToken; index <= hit.lastToken; index += 1) {
    for (const exclusion of exclusionsByToken.get(index) ?? []) {
      if (exclusion.value.concept !== hit.value.concept || containsStrictly(hit, exclusion)) continue;
      if (exclusion.value.role !== 'lookalikes' || (exclusion.from < hit.to && hit.from < exclusion.to)) return true;
    }
  }
  return false;
}

/**
 * Creates a matcher for `vocabulary`. It is compiled on first use, and matching is linear in the text's length.
 *
 * A term ignores case and accents, treats hyphens as spaces, and applies to text in any language:
 *
 * | Term                 | Matches                                                                    |
 * | -------------------- | -------------------------------------------------------------------------- |
 * | `palm oil`, `e621`   | These whole words, with no punctuation between them: also "E 621", "E-621" |
 * | `red no. 40`         | A term that holds punctuation matches with any punctuation or none         |
 * | `kofein*`, `*milch*` | `*` stands for the rest of a word: inflections and compounds               |
 * | `vin de? table|pays` | `|` separates alternatives for one word; `?` makes that word optional      |
 * | `@the`               | Only where the surrounding text is in the language that lists the term     |
 * | `=pâté`              | Only with exactly these accents                                            |
 *
 * A term that lies inside a longer term of any concept is dropped: `*erdnuss*` wins over `*nuss*`.
 * Negated terms ("sans alcool", "gluten-free", "kafeinsiz") are dropped; ruleTable/negation.json holds that grammar.
 */
export function createMatcher<Concept extends string>(vocabulary: Vocabulary<Concept>): Matcher<Concept> {
  let findHits: ((source: TokenizedText) => Hit<Concept>[]) | undefined;

  const analyzeText: Matcher<Concept>['analyzeText'] = (source) => {
    findHits ??= createPhraseIndex(
      (Object.keys(vocabulary) as Concept[]).flatMap((concept) =>
        ROLES.map((role) => ({
          value: { concept, role },
          terms: vocabulary[concept][role],
          spansLines: role === 'terms',
        })),
      ),
    );
    const hits = findHits(source);
    const termHits = keepLongestHits(hits.filter((hit) => hit.value.role === 'terms'));
    const matches: Match<Concept>[] = [];
    const excludedConcepts = new Set<Concept>();
    if (termHits.length === 0) return { matches, excludedConcepts };

    const exclusionsByToken = indexExclusions(source, hits);
    const lastMatches = new Map<Concept, Match<Concept>>();
    for (const hit of termHits) {
      const { firstToken, lastToken } = hit;
      const { concept } = hit.value;
      const end = source.tokens[lastToken]?.end ?? 0;
      const lastMatch = lastMatches.get(concept);
      if (isExcluded(source, hit, exclusionsByToken)) {
        excludedConcepts.add(concept);
      } else if (lastMatch && lastMatch.lastToken >= firstToken) {
        Object.assign(lastMatch, { lastToken, end });
      } else {
        const match = { concept, firstToken, lastToken, start: source.tokens[firstToken]?.start ?? 0, end };
        matches.push(match);
        lastMatches.set(concept, match);
      }
    }
    return { matches, excludedConcepts };
  };

  return { analyzeText, findMatches: (source) => analyzeText(source).matches };
}

/** Removes the term syntax from `text`, so that a user's words match literally. */
export function escapeTerm(text: string): string {
  return text.replace(/[\s*|?@=]+/g, ' ').trim();
}
