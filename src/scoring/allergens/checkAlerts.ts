import type { AlertMatch, AlertResult } from '../../types/allergen';
import type { InterfaceLanguage } from '../../types/language';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { createAvoidedTermFinder, isTranslatedTerm } from './createAvoidedTermFinder';
import { detectAllergens, hasCompleteIngredientTags } from './detectAllergens';

type AlertSelection = Pick<Settings, 'allergens' | 'avoidedTerms'>;

const NO_DATA_RESULT: AlertResult = { status: 'noData', matches: [] };
const OTHER_LANGUAGE_RESULT: AlertResult = { ...NO_DATA_RESULT, isOtherLanguage: true };

/** Whether a word typed in `language` can be found in `product`. A typed list declares no language and counts. */
function isSearchableIn(product: Product, language: InterfaceLanguage): boolean {
  if (product.userLabel?.ingredientsText || (product.language ?? language) === language) return true;
  return (
    Boolean(product.ingredientsTranslations?.[language]) || (language === 'en' && hasCompleteIngredientTags(product))
  );
}

function createAlertCheck({
  allergens,
  avoidedTerms,
}: AlertSelection): (product: Product, language: InterfaceLanguage) => AlertResult {
  const findAvoidedTerms = createAvoidedTermFinder(avoidedTerms);
  const hasLiteralTerm = !avoidedTerms.every(isTranslatedTerm);
  const matchProduct = memoizeByReference((product: Product): AlertResult => {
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
    return report.hasData ? { status: 'noneListed', matches } : NO_DATA_RESULT;
  });
  return (product, language) => {
    const result = matchProduct(product);
    const isUnsearched = result.status === 'noneListed' && hasLiteralTerm && !isSearchableIn(product, language);
    return isUnsearched ? OTHER_LANGUAGE_RESULT : result;
  };
}

const getAlertCheck = memoizeByReference((allergens: AlertSelection['allergens']) =>
  memoizeByReference((avoidedTerms: string[]) => createAlertCheck({ allergens, avoidedTerms })),
);

/** Returns `undefined` when nothing is selected. The result is memoised on `product` and on the two arrays. */
export function checkAlerts(
  product: Product | undefined,
  { allergens, avoidedTerms }: AlertSelection,
  language: InterfaceLanguage,
): AlertResult | undefined {
  if (allergens.length === 0 && avoidedTerms.length === 0) return undefined;
  return product ? getAlertCheck(allergens)(avoidedTerms)(product, language) : NO_DATA_RESULT;
}
