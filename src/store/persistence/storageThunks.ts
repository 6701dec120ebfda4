import type { AppThunk } from '../storeTypes';
import type { ReadFailureChoice } from './createValueReader';

export function retryWrites(): AppThunk {
  return (_dispatch, _getState, { persistence }) => void persistence.flushWrites();
}

export function resolveReadFailure(choice: ReadFailureChoice): AppThunk {
  return (_dispatch, _getState, { persistence }) => persistence.resolveReadFailure(choice);
}
