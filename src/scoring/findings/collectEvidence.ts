import type { Product } from '../../types/product';
import { findAdditiveMentions } from '../additives/findAdditiveMentions';
import { getLabelTexts } from '../matcher/getLabelTexts';
import { Boundary, tokenize, type TokenizedText } from '../matcher/tokenize';
import categoryTags from '../ruleTable/categoryTags.json';
import ingredientTags from '../ruleTable/ingredientTags.json';
import { assessIngredientList, type ListStatus } from './assessIngredientList';
import { conceptMatcher, type Concept } from './conceptMatcher';

/** What each part of a record says, before the parts are weighed against each other. */
export interface Evidence {
  product: Product;
  texts: TokenizedText[];
  listStatus: ListStatus;
  /** Affirmed by any ingredient list. */
  listed: Set<Concept>;
  /** Affirmed outside brackets, so not merely as part of another ingredient. */
  listedDirectly: Set<Concept>;
  /** Affirmed by the first ingredient of a list. */
  listedFirst: Set<Concept>;
  /** Mentioned by a list in a negated or lookalike form. */
  excluded: Set<Concept>;
  /** The product's names in every language, or else the user's. */
  names: TokenizedText;
  named: Set<Concept>;
  excludedByName: Set<Concept>;
  categories: Set<keyof typeof categoryTags>;
  tagged: Set<keyof typeof ingredientTags>;
}

/** Returns a function that lists the groups of `tagsByGroup` to which any of the given tags belongs. */
function createTagClassifier<Group extends string>(
  tagsByGroup: Record<Group, string[]>,
): (tags: readonly string[]) => Set<Group> {
  const groupsByTag = new Map<string, Group[]>();
  for (const group of Object.keys(tagsByGroup) as Group[]) {
    for (const tag of tagsByGroup[group]) groupsByTag.set(tag, [...(groupsByTag.get(tag) ?? []), group]);
  }
  return (tags) => new Set(tags.flatMap((tag) => groupsByTag.get(tag) ?? []));
}

const classifyCategories = createTagClassifier(categoryTags);
const classifyIngredients = createTagClassifier(ingredientTags);

function countMatches(source: TokenizedText): number {
  return conceptMatcher.findMatches(source).length + findAdditiveMentions(source, 'food').length;
}

/** The index of the token after the first ingredient. A colon continues it, as in "Ingredients: water". */
function findFirstIngredientEnd({ tokens }: TokenizedText): number {
  const end = tokens.findIndex(
    ({ boundary }, index) => index > 0 && boundary >= Boundary.line && boundary !== Boundary.colon,
  );
  return end === -1 ? tokens.length : end;
}

export function collectEvidence(product: Product): Evidence {
  const texts = getLabelTexts(product);
  // A name can cancel a finding ("alcohol-free"), so renaming a product that the database describes has no effect.
  const isDescribed = product.categories.length > 0 || (product.name !== '' && !product.userLabel);
  const userName = isDescribed ? undefined : product.userName;
  const nameList = [userName, product.name, ...Object.values(product.nameTranslations ?? {})];
  const names = tokenize(nameList.join('. '), product.language);
  const nameAnalysis = conceptMatcher.analyzeText(names);
  const evidence: Evidence = {
    product,
    texts,
    listStatus: assessIngredientList(product, texts, countMatches),
    listed: new Set(),
    listedDirectly: new Set(),
    listedFirst: new Set(),
    excluded: new Set(),
    names,
    named: new Set(nameAnalysis.matches.map((match) => match.concept)),
    excludedByName: nameAnalysis.excludedConcepts,
    categories: classifyCategories(product.categories),
    tagged: classifyIngredients(product.ingredientTags),
  };
  for (const source of texts) {
    const { matches, excludedConcepts } = conceptMatcher.analyzeText(source);
    const firstIngredientEnd = findFirstIngredientEnd(source);
    for (const { concept, firstToken } of matches) {
      evidence.listed.add(concept);
      if (source.tokens[firstToken]?.depth === 0) evidence.listedDirectly.add(concept);
      if (firstToken < firstIngredientEnd) evidence.listedFirst.add(concept);
    }
    for (const concept of excludedConcepts) evidence.excluded.add(concept);
  }
  return evidence;
}

/** Whether the ingredients are known well enough that a missing one counts as absent. */
export function hasUsableList({ listStatus }: Evidence): boolean {
  return listStatus === 'readable' || listStatus === 'tagged';
}
