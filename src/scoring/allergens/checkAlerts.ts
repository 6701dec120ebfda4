import type { AlertMatch, AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { detectAllergens } from './detectAllergens';

type AlertSelection = Pick<Settings, 'allergens' | 'avoidedTerms'>;

const NO_DATA_RESULT: AlertResult = { status: 'noData', matches: [] };

function computeAlerts(product: Product, { allergens }: AlertSelection): AlertResult {
  const report = detectAllergens(product);
  const matches = (['contains', 'mayContain'] as const).flatMap((status) =>
    report[status]
      .filter((allergen) => allergens.includes(allergen))
      .map((allergen): AlertMatch => ({ subject: { kind: 'allergen', allergen }, status })),
  );
  return { status: matches[0]?.status ?? (report.hasData ? 'noneListed' : 'noData'), matches };
}

const getMemoizedCheck = memoizeByReference((allergens: AlertSelection['allergens']) =>
  memoizeByReference((avoidedTerms: string[]) =>
    memoizeByReference((product: Product) => computeAlerts(product, { allergens, avoidedTerms })),
  ),
);

/** Returns `undefined` when nothing is selected. The result is memoised on `product` and on the two arrays. */
export function checkAlerts(
  product: Product | undefined,
  { allergens, avoidedTerms }: AlertSelection,
): AlertResult | undefined {
  if (allergens.length === 0 && avoidedTerms.length === 0) return undefined;
  return product ? getMemoizedCheck(allergens)(avoidedTerms)(product) : NO_DATA_RESULT;
}
