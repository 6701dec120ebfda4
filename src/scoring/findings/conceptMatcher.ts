import { createMatcher, type ConceptVocabulary } from '../matcher/createMatcher';
import alcoholicDrink from '../ruleTable/vocabulary/alcoholicDrink.json';
import botanicals from '../ruleTable/vocabulary/botanicals.json';
import caffeine from '../ruleTable/vocabulary/caffeine.json';
import caffeineSource from '../ruleTable/vocabulary/caffeineSource.json';
import cheese from '../ruleTable/vocabulary/cheese.json';
import context from '../ruleTable/vocabulary/context.json';
import ethanol from '../ruleTable/vocabulary/ethanol.json';
import meatAndFish from '../ruleTable/vocabulary/meatAndFish.json';
import servingSuggestions from '../ruleTable/vocabulary/servingSuggestions.json';

/** A drink named in a serving suggestion ("with a cup of tea") is not an ingredient. */
function excludeServingSuggestions(drink: ConceptVocabulary): ConceptVocabulary {
  return {
    ...drink,
    leadingQualifiers: { ...drink.leadingQualifiers, serving: Object.values(servingSuggestions).flat() },
  };
}

const vocabulary = {
  ...caffeine,
  caffeineSource: excludeServingSuggestions(caffeineSource.caffeineSource),
  ...botanicals,
  ...ethanol,
  alcoholicDrink: excludeServingSuggestions(alcoholicDrink.alcoholicDrink),
  ...cheese,
  ...meatAndFish,
  ...context,
};

export type Concept = keyof typeof vocabulary;

/** Reads the concepts behind keywords, notes and caps in one pass. */
export const conceptMatcher = createMatcher<Concept>(vocabulary);
