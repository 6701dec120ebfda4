import type { Allergen } from '../types/allergen';
import type { Product } from '../types/product';
import type { Profile, ScoreFactor, ScoreResult } from '../types/score';
import type { UserData } from '../types/userData';
import { getGroupProduct } from '../utils/inventoryFilters';
import type { InventoryGroup } from '../utils/inventoryGroups';
import { detectAllergens } from './allergens/detectAllergens';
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

function classifyProduct(product: Product, check: InventoryCheck, profile: Profile): keyof InventoryCheckResult {
  if (check.kind === 'allergen') {
    const { contains, mayContain, hasData } = detectAllergens(product);
    if (contains.includes(check.allergen) || mayContain.includes(check.allergen)) return 'flagged';
    return hasData ? 'unflagged' : 'unchecked';
  }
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
    if (group.total > 0) result[product ? classifyProduct(product, check, profile) : 'unchecked'].push(group);
    await yieldIfDue();
  }
  return result;
}
