import { ALLERGENS, type Presence } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { TextRange } from '../../types/score';
import { normalizeAdditiveTags } from '../additives/additiveTags';
import { findAdditiveMentions } from '../additives/findAdditiveMentions';
import { createMatcher, type Match } from '../matcher/createMatcher';
import { getLabelTexts } from '../matcher/getLabelTexts';
import { tokenize, type TokenizedText } from '../matcher/tokenize';
import { findIngredients, getMatchPresence, tokenizeTags } from './findIngredients';
import { INGREDIENT_CONCEPTS, ingredientMatcher } from './ingredientVocabulary';

interface AvoidedTerm {
  term: string;
  /** The ingredient or the additive that the whole term names, if the rule table knows one. */
  concept?: string;
  additiveTag?: string;
  /** The allergen of which the term names one kind: a label that says "milk" may mean "cow's milk". */
  broaderAllergen?: string;
}

/** A shorter word occurs inside too many unrelated words to be matched as part of a compound. */
const MINIMUM_STEM_LENGTH = 5;
const INFLECTION = /(ies|es|en|[aeiosy])$/;

/** The matcher pattern for the words of `source`, with their inflections and compounds. */
function buildPattern({ tokens }: TokenizedText): string {
  const patterns = tokens.map(({ word, isNumber }, index) => {
    const stem = word.replace(INFLECTION, '');
    if (!isNumber && stem.length >= MINIMUM_STEM_LENGTH) return `*${stem}*`;
    // Alternatives multiply across the words of a phrase, so only the last word has them.
    return isNumber || index < tokens.length - 1
      ? word
      : [word, `${word}s`, `${word}es`, word.replace(/(...)s$/, '$1')].join('|');
  });
  return patterns.join(' ');
}

function getParents(concept: string): string[] {
  return INGREDIENT_CONCEPTS[concept]?.parents ?? [];
}

function isAllergenic(concept: string): boolean {
  return getParents(concept).length > 0 || ALLERGENS.some((allergen) => allergen === concept);
}

function findConceptMatch(source: TokenizedText): Match | undefined {
  return ingredientMatcher.findMatches(source).find(({ concept }) => !INGREDIENT_CONCEPTS[concept]?.isGroup);
}

/** A word that still names `concept` without its first letter is a narrower compound, such as "Ziegenmilch". */
function isCompound({ tokens }: TokenizedText, concept: string): boolean {
  return tokens.length === 1 && findConceptMatch(tokenize(tokens[0]?.word.slice(1) ?? ''))?.concept === concept;
}

function resolveTerm(term: string): AvoidedTerm {
  const source = tokenize(term);
  const coversTerm = ({ start, end }: TextRange): boolean =>
    start <= (source.tokens[0]?.start ?? 0) && end >= (source.tokens.at(-1)?.end ?? 0);
  const additiveTag = findAdditiveMentions(source, 'food').find(coversTerm)?.tag;
  const match = findConceptMatch(source);
  if (!match) return { term, additiveTag };
  if (coversTerm(match) && !isCompound(source, match.concept)) return { term, additiveTag, concept: match.concept };
  return { term, additiveTag, broaderAllergen: isAllergenic(match.concept) ? match.concept : undefined };
}

/** Whether the rule table knows `term`, so that it is found in every label language. */
export function isTranslatedTerm(term: string): boolean {
  const { concept, additiveTag, broaderAllergen } = resolveTerm(term);
  return (concept ?? additiveTag ?? broaderAllergen) !== undefined;
}

function getConceptPresence(product: Product, concept: string): Presence | undefined {
  const { presenceByConcept, namedConcepts } = findIngredients(product);
  const parents = getParents(concept);
  // A concept with several parents is their union, as "shellfish" is.
  const presences = (parents.length > 1 ? parents : [concept]).map((key) => presenceByConcept.get(key));
  if (presences.includes('contains')) return 'contains';
  // A label that says only "nuts" may contain hazelnuts.
  return presences.includes('mayContain') || parents.some((key) => namedConcepts.has(key)) ? 'mayContain' : undefined;
}

/** Every additive of `product`, whatever its type, and the family of each: E150d also gives E150. */
function listAdditiveTags(product: Product): Set<string> {
  const mentions = getLabelTexts(product).flatMap((source) => findAdditiveMentions(source, 'food'));
  const tags = normalizeAdditiveTags([...product.additives, ...mentions.map(({ tag }) => tag)]);
  return new Set(tags.flatMap((tag) => [tag, tag.replace(/(\d)[a-z]$/, '$1')]));
}

/** Returns a function that maps each of `terms` that a product holds to its presence. */
export function createAvoidedTermFinder(terms: readonly string[]): (product: Product) => Map<string, Presence> {
  const resolvedTerms = terms.map(resolveTerm);
  const hasAdditiveTerm = resolvedTerms.some(({ additiveTag }) => additiveTag);
  const literalMatcher = createMatcher(
    Object.fromEntries(terms.map((term, index) => [index, { terms: { any: [buildPattern(tokenize(term))] } }])),
  );

  return (product) => {
    const presenceByTerm = new Map<string, Presence>();
    if (terms.length === 0) return presenceByTerm;
    const addFinding = (term: string | undefined, presence: Presence | undefined): void => {
      if (term && presence && presenceByTerm.get(term) !== 'contains') presenceByTerm.set(term, presence);
    };

    const additiveTags = hasAdditiveTerm ? listAdditiveTags(product) : undefined;
    for (const { term, concept, additiveTag, broaderAllergen } of resolvedTerms) {
      if (broaderAllergen && getConceptPresence(product, broaderAllergen)) addFinding(term, 'mayContain');
      if (concept) addFinding(term, getConceptPresence(product, concept));
      if (additiveTag && additiveTags?.has(additiveTag)) addFinding(term, 'contains');
    }
    for (const source of [...getLabelTexts(product), tokenizeTags(product.ingredientTags)]) {
      for (const match of literalMatcher.findMatches(source)) {
        const { term, concept } = resolvedTerms[Number(match.concept)] ?? {};
        // A known ingredient has lookalikes that its literal spelling would match: "milk" in "coconut milk".
        if (!concept) addFinding(term, getMatchPresence(source, match));
      }
    }
    return presenceByTerm;
  };
}
