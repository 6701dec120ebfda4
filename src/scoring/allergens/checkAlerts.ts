import type { AlertMatch, AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { createAvoidedTermFinder } from './createAvoidedTermFinder';
import { detectAllergens } from './detectAllergens';

type AlertSelection = Pick<Settings, 'allergens' | 'avoidedTerms'>;

const NO_DATA_RESULT: AlertResult = { status: 'noData', matches: [] };

function createAlertCheck({ allergens, avoidedTerms }: AlertSelection): (product: Product) => AlertResult {
  const findAvoidedTerms = createAvoidedTermFinder(avoidedTerms);
  return memoizeByReference((product: Product) => {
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
    return { status: matches[0]?.status ?? (report.hasData ? 'noneListed' : 'noData'), matches };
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
