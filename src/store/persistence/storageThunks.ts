import type { AppThunk } from '../storeTypes';
import type { ReadFailureChoice } from './createValueReader';

/** Attempts a write now. Resolves with true when every earlier change is stored. */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}

export function resolveReadFailure(choice: ReadFailureChoice): AppThunk {
  return (_dispatch, _getState, { persistence }) => persistence.resolveReadFailure(choice);
}
