import { createMatcher, type ConceptVocabulary } from '../matcher/createMatcher';
import animalProducts from '../ruleTable/allergens/animalProducts.json';
import cereals from '../ruleTable/allergens/cereals.json';
import nutsAndSeeds from '../ruleTable/allergens/nutsAndSeeds.json';
import plants from '../ruleTable/allergens/plants.json';
import seafood from '../ruleTable/allergens/seafood.json';

interface IngredientConcept extends ConceptVocabulary {
  /** The allergens that the ingredient belongs to. */
  parents?: string[];
  /** True when the terms name different foods, so that they are not translations of one another. */
  isGroup?: boolean;
  /** True for foods that usually hold their parents ("flour", "praline") unless the label says what they are made of. */
  isImplied?: boolean;
}

/** Keyed by concept. Each of the 14 allergen ids is a concept. */
export const INGREDIENT_CONCEPTS: Readonly<Record<string, IngredientConcept>> = {
  ...cereals,
  ...animalProducts,
  ...seafood,
  ...nutsAndSeeds,
  ...plants,
};

export const ingredientMatcher = createMatcher(INGREDIENT_CONCEPTS);
