import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { checkInventory, type InventoryCheck, type InventoryCheckResult } from '../../scoring/checkInventory';
import { createYielder } from '../../store/persistence/timeSlicing';
import type { Profile } from '../../types/score';
import type { UserData } from '../../types/userData';
import type { InventoryGroup } from '../../utils/inventoryGroups';

/**
 * Runs `check` in time slices, since it reads the label of every product at home. Returns `undefined` until `check` has
 * finished under the current profile, so a partial answer is never displayed.
 */
export function useInventoryCheck(
  check: InventoryCheck | undefined,
  groups: readonly InventoryGroup[],
  products: UserData['products'],
): InventoryCheckResult | undefined {
  const profile = useAppSelector((state) => (check ? state.settings.profile : 'none'));
  const [completed, setCompleted] = useState<{
    check: InventoryCheck;
    profile: Profile;
    result: InventoryCheckResult;
  }>();

  useEffect(() => {
    if (!check) return undefined;
    let isCurrent = true;
    void checkInventory(groups, products, check, profile, createYielder()).then((result) => {
      if (isCurrent) setCompleted({ check, profile, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [check, groups, products, profile]);

  return completed && completed.check === check && completed.profile === profile ? completed.result : undefined;
}
