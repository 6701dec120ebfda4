import type { Allergen } from '../types/allergen';
import type { Product } from '../types/product';
import type { Profile, ScoreFactor, ScoreResult } from '../types/score';
import type { UserData } from '../types/userData';
import { getGroupProduct } from '../utils/inventoryFilters';
import type { InventoryGroup } from '../utils/inventoryGroups';
import { detectAllergens } from './allergens/detectAllergens';
import { getNameProduct } from './checkItemAlerts';
import { computeScore } from './computeScore';

export type InventoryCheck = { kind: 'allergen'; allergen: Allergen } | { kind: 'caution' };

export interface InventoryCheckResult {
  flagged: InventoryGroup[];
  unflagged: InventoryGroup[];
  /** Products without enough data to be either flagged or unflagged. */
  unchecked: InventoryGroup[];
}

/** The profile that triggered a factor, including a note without points. */
export function getFlaggingProfile({ factors }: ScoreResult): ScoreFactor['profile'] {
  return factors.find((factor) => factor.profile)?.profile;
}

function hasAllergen(product: Product | undefined, allergen: Allergen): boolean {
  if (!product) return false;
  const { contains, mayContain } = detectAllergens(product);
  return contains.includes(allergen) || mayContain.includes(allergen);
}

function classifyGroup(
  group: InventoryGroup,
  product: Product | undefined,
  check: InventoryCheck,
  profile: Profile,
): keyof InventoryCheckResult {
  if (check.kind === 'allergen') {
    if ([product, getNameProduct(group, product)].some((source) => hasAllergen(source, check.allergen)))
      return 'flagged';
    return product && detectAllergens(product).hasData ? 'unflagged' : 'unchecked';
  }
  if (!product) return 'unchecked';
  const result = computeScore(product, profile);
  if (result.level === 'caution' || getFlaggingProfile(result)) return 'flagged';
  return result.level === 'unknown' || result.isPartial ? 'unchecked' : 'unflagged';
}

/** Partitions the `groups` that are in stock by the outcome of `check`, awaiting `yieldIfDue` after each. */
export async function checkInventory(
  groups: readonly InventoryGroup[],
  products: UserData['products'],
  check: InventoryCheck,
  profile: Profile,
  yieldIfDue: () => Promise<void>,
): Promise<InventoryCheckResult> {
  const result: InventoryCheckResult = { flagged: [], unflagged: [], unchecked: [] };
  for (const group of groups) {
    const product = getGroupProduct(group, products);
    if (group.total > 0) result[classifyGroup(group, product, check, profile)].push(group);
    await yieldIfDue();
  }
  return result;
}
