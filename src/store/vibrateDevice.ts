import type { VibrationPattern } from '../types/appServices';
import type { AppThunk } from './storeTypes';

export function vibrateDevice(pattern: VibrationPattern): AppThunk {
  return (_dispatch, _getState, { services }) => services.device.vibrate(pattern);
}
