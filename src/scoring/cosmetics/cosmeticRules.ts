import englishTexts from '../../i18n/additives/en.json';
import type { CosmeticRule, RuleEvidence } from '../../types/ingredientRule';
import { describeEvidence, getTierPoints } from '../additives/ruleEvidence';
import prohibitedCosmetics from '../ruleTable/prohibitedCosmetics.json';
import restrictedCosmetics from '../ruleTable/restrictedCosmetics.json';

interface CosmeticIngredient {
  code: string;
  /** The INCI name, which labels use in every language. */
  name: string;
  /** The annex of Regulation (EC) 1223/2009 and, where known, its entry: `II/1666`. */
  entry: string;
  /** Other spellings, in the matcher's term syntax. */
  terms?: string[];
  tier: string;
  reason: string;
}

const REGULATION_URL = 'https://eur-lex.europa.eu/eli/reg/2009/1223';
const PROHIBITED_ANNEX = 'II';

let ingredientsByCode: Map<string, CosmeticIngredient> | undefined;

export function getCosmeticIngredients(): ReadonlyMap<string, CosmeticIngredient> {
  ingredientsByCode ??= new Map(
    [...prohibitedCosmetics, ...restrictedCosmetics].flatMap(({ tier, reason, ingredients }) =>
      ingredients.map((ingredient) => {
        const code = ingredient.name.toLowerCase().replaceAll(' ', '-');
        return [code, { ...ingredient, code, tier, reason }] as const;
      }),
    ),
  );
  return ingredientsByCode;
}

/** `code` comes from `findCosmeticMentions`. */
export function getCosmeticRule(code: string): CosmeticRule {
  const ingredient = getCosmeticIngredients().get(code);
  if (!ingredient) throw new RangeError(`No cosmetic rule has code "${code}".`);
  const evidence: RuleEvidence = {
    points: getTierPoints(ingredient.tier),
    childExtraPoints: 0,
    pregnancyExtraPoints: 0,
    reasonKey: ingredient.reason,
    citation: { publisher: 'euCosmetics', reference: ingredient.entry, url: REGULATION_URL },
  };
  return {
    code,
    name: ingredient.name,
    isProhibitedInEu: ingredient.entry.split('/')[0] === PROHIBITED_ANNEX,
    ...evidence,
    ...describeEvidence(evidence, englishTexts),
  };
}
