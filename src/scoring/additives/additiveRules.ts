import englishTexts from '../../i18n/additives/en.json';
import type { AdditiveRule, RuleEvidence } from '../../types/ingredientRule';
import type { ProductType } from '../../types/product';
import ruleGroups from '../ruleTable/additiveRules.json';
import { describeAdditive, findCatalogueId } from './additiveCatalogue';
import { describeEvidence, getTierPoints } from './ruleEvidence';

/** Propylparaben and BHT have cosmetic rules, which replace their food rules in a general product. */
const IDS_WITH_COSMETIC_RULE = new Set(['e216', 'e217', 'e321']);

let evidenceById: Map<string, RuleEvidence> | undefined;

function getFoodEvidence(id: string): RuleEvidence | undefined {
  evidenceById ??= new Map(
    ruleGroups.flatMap(({ additives, tier, childExtraPoints = 0, reason, source }) => {
      const points = getTierPoints(tier);
      const evidence = { points, childExtraPoints, pregnancyExtraPoints: 0, reasonKey: reason, citation: source };
      return additives.split(' ').map((memberId) => [memberId, evidence] as const);
    }),
  );
  return evidenceById.get(id);
}

/** A finding about eating an additive is weak evidence for a product that is not eaten. Profile points stay. */
function getGeneralEvidence(id: string): RuleEvidence | undefined {
  const evidence = getFoodEvidence(id);
  if (!evidence || IDS_WITH_COSMETIC_RULE.has(id)) return undefined;
  return {
    ...evidence,
    points: Math.min(evidence.points, getTierPoints('weak')),
    reasonKey: evidence.childExtraPoints > 0 ? 'childFoodOnly' : 'foodOnly',
  };
}

/** `undefined` for an additive without evidence of concern. A subtype inherits its parent's rule. */
export function getAdditiveRule(tag: string, productType: ProductType): AdditiveRule | undefined {
  const id = findCatalogueId(tag);
  const evidence = id && (productType === 'food' ? getFoodEvidence(id) : getGeneralEvidence(id));
  if (!evidence) return undefined;
  const description = describeAdditive(tag, englishTexts);
  return { ...description, code: description.code ?? id, ...evidence, ...describeEvidence(evidence, englishTexts) };
}
