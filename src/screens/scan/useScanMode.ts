import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { applyPrintedDate, saveBatchRead } from '../../store/batch/batchThunks';
import { vibrateDevice } from '../../store/vibrateDevice';
import type { BatchEntry, ScanMode } from '../../types/batchEntry';
import type { PackCode } from '../../types/packCode';
import { parsePackCode } from '../../utils/parsePackCode';
import { useReadGate } from './useReadGate';

interface Options {
  isFocused: boolean;
  /** False while the camera is starting, stopped or behind a sheet. */
  isDecoding: boolean;
  /** Receives each code accepted in Check mode. */
  onCheck: (code: PackCode) => void;
}

interface ScanModeState {
  mode: ScanMode;
  hasBatch: boolean;
  /** The latest read since the mode was selected. */
  latestEntry: BatchEntry | undefined;
  hasAcceptedPackInView: boolean;
  selectMode: (mode: ScanMode) => void;
  submitSymbol: (text: string, format: string) => void;
  submitTypedBarcode: (barcode: string) => void;
}

/** Passes camera reads through the read gate, and applies the selected mode to each accepted or typed code. */
export function useScanMode({ isFocused, isDecoding, onCheck }: Options): ScanModeState {
  const dispatch = useAppDispatch();
  const { readGate, hasAcceptedPackInView } = useReadGate(isDecoding);
  const hasBatch = useAppSelector((state) => state.batch.length > 0);
  const [{ mode, latestEntry }, setSelection] = useState<{ mode: ScanMode; latestEntry?: BatchEntry }>({
    mode: 'check',
  });
  // A batch mode ends with its batch, so that the next scan in a shop does not change the inventory.
  if (mode !== 'check' && !hasBatch && !isFocused) setSelection({ mode: 'check' });

  function acceptCode(code: PackCode): void {
    dispatch(vibrateDevice('scan'));
    if (mode === 'check') onCheck(code);
    else setSelection({ mode, latestEntry: dispatch(saveBatchRead(mode, code)) });
  }

  function selectMode(nextMode: ScanMode): void {
    if (nextMode === mode) return;
    // The pack in view has not been counted in the new batch mode.
    if (nextMode !== 'check') readGate.clearPacks();
    setSelection({ mode: nextMode });
  }

  function submitSymbol(text: string, format: string): void {
    const code = isDecoding ? parsePackCode(text, format) : undefined;
    const outcome = code && readGate.submitRead(code);
    if (outcome?.kind === 'accepted') acceptCode(outcome.code);
    if (outcome?.kind === 'dated' && mode === 'add') dispatch(applyPrintedDate(outcome.code));
  }

  function submitTypedBarcode(barcode: string): void {
    readGate.markAccepted(barcode);
    acceptCode({ barcode });
  }

  return { mode, hasBatch, latestEntry, hasAcceptedPackInView, selectMode, submitSymbol, submitTypedBarcode };
}
