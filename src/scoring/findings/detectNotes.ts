import type { NoteId } from '../../types/score';
import { getProductType } from '../../utils/productFields';
import { isSugaryDrink } from './classifyDrink';
import { hasUsableList, type Evidence } from './collectEvidence';
import type { Concept } from './conceptMatcher';

/** The concepts to highlight for each note. */
export const NOTE_CONCEPTS: Record<NoteId, readonly Concept[]> = {
  softCheese: ['mouldRipenedCheese', 'rawMilk'],
  curedMeat: ['curedMeat'],
  liver: ['liver'],
  highMercuryFish: ['highMercuryFish'],
  tuna: ['tuna'],
  retinoid: ['retinoid'],
  sugaryDrink: [],
};

/** Lists the zero-point notes that apply to a product under any profile. */
export function detectNotes(evidence: Evidence): NoteId[] {
  const { product, listed, listedDirectly, named, categories, tagged } = evidence;
  const sources: ReadonlySet<string>[] = [listed, tagged, categories];
  const isRecorded = (concept: Concept): boolean => sources.some((source) => source.has(concept));
  if (getProductType(product) === 'general') return isRecorded('retinoid') ? ['retinoid'] : [];

  const isMentioned = (concept: Concept): boolean => isRecorded(concept) || named.has(concept);
  // A salami lists only pork, so the name counts too, unless a usable list lacks the base: "chorizo flavour crisps".
  const isPresent = (concept: Concept, base: Concept = concept): boolean =>
    isRecorded(concept) || (named.has(concept) && (isRecorded(base) || !hasUsableList(evidence)));
  // Raw milk inside brackets belongs to a cheese of unknown kind in a dish, which is most often a grated hard one.
  const isMadeOfRawMilk = categories.has('cheese') ? isMentioned('rawMilk') : listedDirectly.has('rawMilk');
  const isRawSoftCheese = isMadeOfRawMilk && isMentioned('cheese') && !isMentioned('hardCheese');
  const conditions: Record<NoteId, boolean> = {
    softCheese: isPresent('mouldRipenedCheese', 'cheese') || isRawSoftCheese,
    curedMeat: isPresent('curedMeat', 'meat'),
    liver: isPresent('liver', 'meat'),
    highMercuryFish: isPresent('highMercuryFish'),
    tuna: isPresent('tuna') && !isPresent('highMercuryFish'),
    // Ordinary food is fortified with far smaller amounts.
    retinoid: isRecorded('retinoid') && categories.has('supplement'),
    sugaryDrink: isSugaryDrink(evidence),
  };
  return (Object.keys(conditions) as NoteId[]).filter((note) => conditions[note]);
}
