import { getLanguage } from '../../i18n';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import type { UserData } from '../../types/userData';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getProductType } from '../../utils/productFields';
import { findSpecificCategory } from './findSpecificCategory';

const MAX_SUGGESTION_COUNT = 3;
/** Bounds the number of products that are scored, whatever the size of the history. */
const MAX_CANDIDATE_COUNT = 50;

const listScannedBarcodes = memoizeByReference((scans: UserData['scans']) => [
  ...new Set(scans.map((entry) => entry.barcode)),
]);

/** Whether the app may point to `product` as the better choice. */
export function isRecommendable(product: Product, settings: Settings): boolean {
  const { level, isPartial } = computeScore(product, settings.profile);
  if (isPartial || level === 'unknown' || level === 'caution') return false;
  return (checkAlerts(product, settings, getLanguage())?.status ?? 'noneListed') === 'noneListed';
}

/** The other products of `category` in the history, most recently scanned first. */
function listCandidates(product: Product, category: string, history: Pick<UserData, 'products' | 'scans'>): Product[] {
  const candidates: Product[] = [];
  for (const barcode of listScannedBarcodes(history.scans)) {
    const candidate = history.products[barcode];
    if (!candidate?.categories.includes(category) || barcode === product.barcode) continue;
    if (findSpecificCategory(candidate.categories) !== category) continue;
    if (getProductType(candidate) === getProductType(product)) candidates.push(candidate);
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}

/** Products from the history that score higher than `product` in its specific category, the highest first. */
export async function findSuggestions(
  product: Product,
  { settings, ...history }: Pick<UserData, 'products' | 'scans' | 'settings'>,
  yieldIfDue: () => Promise<void>,
): Promise<Product[]> {
  const category = findSpecificCategory(product.categories);
  const { score, findings } = computeScore(product, settings.profile);
  if (category === undefined || score === null) return [];

  const getScore = (candidate: Product): number => computeScore(candidate, settings.profile).score ?? 0;
  // A note takes no points, so a higher score alone could trade sugar for unpasteurised milk.
  const addsFinding = (candidate: Product): boolean =>
    computeScore(candidate, settings.profile).findings.some(({ id }) => !findings.some((own) => own.id === id));

  const suggestions: Product[] = [];
  for (const candidate of listCandidates(product, category, history)) {
    await yieldIfDue();
    if (getScore(candidate) > score && !addsFinding(candidate) && isRecommendable(candidate, settings)) {
      suggestions.push(candidate);
    }
  }
  return suggestions.sort((left, right) => getScore(right) - getScore(left)).slice(0, MAX_SUGGESTION_COUNT);
}
