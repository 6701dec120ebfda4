import type { CalendarDate } from '../../types/fields';
import type { PackChange } from '../../types/inventoryItem';
import type { AppThunk } from '../storeTypes';
import { selectGroup } from './inventorySelectors';
import { consumePack, increaseQuantity, revertPackChange } from './packThunks';

/** An increase this soon after a decrease of the same product is a correction, not a purchase. */
const CORRECTION_TIMEOUT_MS = 60_000;

type IncreaseResult =
  | { kind: 'increased' }
  | { kind: 'refused' }
  /** A finished product was restocked, and `previousDate` was removed from it. */
  | { kind: 'undated'; change: PackChange; previousDate: CalendarDate };

interface QuantityStepper {
  stepDown(groupKey: string): AppThunk;
  stepUp(groupKey: string): AppThunk<IncreaseResult>;
}

/** Creates the thunks of the − and + buttons, which remember recent decreases so that + restores their dates. */
export function createQuantityStepper(): QuantityStepper {
  let decreases: { change: PackChange; time: number }[] = [];

  function removeStaleDecreases(): void {
    decreases = decreases.filter(({ time }) => Date.now() - time < CORRECTION_TIMEOUT_MS);
  }

  return {
    stepDown: (groupKey) => (dispatch) => {
      removeStaleDecreases();
      const change = dispatch(consumePack(groupKey));
      if (change) decreases.unshift({ change, time: Date.now() });
    },
    stepUp: (groupKey) => (dispatch, getState) => {
      removeStaleDecreases();
      const decrease = decreases.find(({ change }) => change.groupKey === groupKey);
      if (decrease) {
        decreases = decreases.filter((other) => other !== decrease);
        dispatch(revertPackChange(decrease.change));
        return { kind: 'increased' };
      }
      const group = selectGroup(getState(), groupKey);
      const previousDate = group?.total === 0 ? group.items[0].expiryDate : undefined;
      const change = dispatch(increaseQuantity(groupKey));
      if (!change) return { kind: 'refused' };
      return previousDate ? { kind: 'undated', change, previousDate } : { kind: 'increased' };
    },
  };
}
