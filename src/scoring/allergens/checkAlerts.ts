import type { AlertMatch, AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { createAvoidedTermFinder, isTranslatedTerm } from './createAvoidedTermFinder';
import { detectAllergens, hasCompleteIngredientTags } from './detectAllergens';

type AlertSelection = Pick<Settings, 'allergens' | 'avoidedTerms'>;

const NO_DATA_RESULT: AlertResult = { status: 'noData', matches: [] };

/** `undefined` when a list declares no language, as a typed one does. */
function listSearchedLanguages(product: Product): string[] | undefined {
  if (product.userLabel?.ingredientsText || !product.language) return undefined;
  const tagLanguages = hasCompleteIngredientTags(product) ? ['en'] : [];
  return [product.language, ...Object.keys(product.ingredientsTranslations ?? {}), ...tagLanguages];
}

function createAlertCheck({ allergens, avoidedTerms }: AlertSelection): (product: Product) => AlertResult {
  const findAvoidedTerms = createAvoidedTermFinder(avoidedTerms);
  const hasLiteralTerm = !avoidedTerms.every(isTranslatedTerm);
  return memoizeByReference((product: Product): AlertResult => {
    const report = detectAllergens(product);
    const presenceByTerm = findAvoidedTerms(product);
    const matches = (['contains', 'mayContain'] as const).flatMap((status): AlertMatch[] => [
      ...allergens
        .filter((allergen) => report[status].includes(allergen))
        .map((allergen): AlertMatch => ({ subject: { kind: 'allergen', allergen }, status })),
      ...avoidedTerms
        .filter((term) => presenceByTerm.get(term) === status)
        .map((term): AlertMatch => ({ subject: { kind: 'avoidedTerm', term }, status })),
    ]);
    if (matches[0]) return { status: matches[0].status, matches };
    if (!report.hasData) return NO_DATA_RESULT;
    return {
      status: 'noneListed',
      matches,
      searchedLanguages: hasLiteralTerm ? listSearchedLanguages(product) : undefined,
    };
  });
}

const getAlertCheck = memoizeByReference((allergens: AlertSelection['allergens']) =>
  memoizeByReference((avoidedTerms: string[]) => createAlertCheck({ allergens, avoidedTerms })),
);

/** Returns `undefined` when nothing is selected. The result is memoised on `product` and on the two arrays. */
export function checkAlerts(
  product: Product | undefined,
  { allergens, avoidedTerms }: AlertSelection,
): AlertResult | undefined {
  if (allergens.length === 0 && avoidedTerms.length === 0) return undefined;
  return product ? getAlertCheck(allergens)(avoidedTerms)(product) : NO_DATA_RESULT;
}
