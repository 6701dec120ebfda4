import { createMatcher } from '../matcher/createMatcher';
import alcoholicDrink from '../ruleTable/vocabulary/alcoholicDrink.json';
import botanicals from '../ruleTable/vocabulary/botanicals.json';
import caffeine from '../ruleTable/vocabulary/caffeine.json';
import caffeineSource from '../ruleTable/vocabulary/caffeineSource.json';
import cheese from '../ruleTable/vocabulary/cheese.json';
import context from '../ruleTable/vocabulary/context.json';
import ethanol from '../ruleTable/vocabulary/ethanol.json';
import meatAndFish from '../ruleTable/vocabulary/meatAndFish.json';

const vocabulary = {
  ...caffeine,
  ...caffeineSource,
  ...botanicals,
  ...ethanol,
  ...alcoholicDrink,
  ...cheese,
  ...meatAndFish,
  ...context,
};

export type Concept = keyof typeof vocabulary;

/** Reads the concepts behind keywords, notes and caps in one pass. */
export const conceptMatcher = createMatcher<Concept>(vocabulary);
