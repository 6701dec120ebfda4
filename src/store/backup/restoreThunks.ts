import { createYielder, waitForTimeout } from '../persistence/timeSlicing';
import type { AppThunk } from '../storeTypes';
import { MAX_BACKUP_MEGABYTES, parseBackup, type Backup, type ParsedBackup } from './backupFormat';
import { combineUserData, type RestoreMode } from './combineUserData';

type ProgressListener = (fraction: number) => void;

/** In characters. Parsing a longer text blocks noticeably, so the progress indicator is rendered first. */
const LARGE_FILE_LENGTH = 1_000_000;
const PROGRESS_INTERVAL_MS = 200;

/** Each report renders the sheet, which takes longer than writing a chunk. */
function throttleProgress(onProgress: ProgressListener | undefined): ProgressListener {
  let reportTime = performance.now();
  return (fraction) => {
    if (fraction < 1 && performance.now() - reportTime < PROGRESS_INTERVAL_MS) return;
    reportTime = performance.now();
    onProgress?.(fraction);
  };
}

/** Lets the user choose a backup file and validates it, changing nothing. Resolves with `undefined` on cancel. */
export function openBackupFile(onProgress?: ProgressListener): AppThunk<Promise<ParsedBackup | undefined>> {
  return async (_dispatch, _getState, { services }) => {
    const selection = await services.fileExchange.selectJsonFile(MAX_BACKUP_MEGABYTES * 1e6).catch(() => undefined);
    if (!selection) return { kind: 'rejected', cause: 'unreadable' };
    if (selection.kind === 'cancelled') return undefined;
    if (selection.kind === 'oversized') return { kind: 'rejected', cause: 'oversized' };
    if (selection.text.length <= LARGE_FILE_LENGTH) return parseBackup(selection.text);
    onProgress?.(0);
    await waitForTimeout(0);
    return parseBackup(selection.text, throttleProgress(onProgress));
  };
}

/** Resolves with false when the result could not be stored; the previous data is then unchanged. */
export function restoreBackup(
  backup: Backup,
  mode: RestoreMode,
  onProgress?: ProgressListener,
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => {
    const yieldIfDue = createYielder();
    const reportProgress = throttleProgress(onProgress);
    return persistence.replaceUserData(
      (current) => combineUserData(current, backup.data, mode),
      onProgress &&
        ((fraction) => {
          reportProgress(fraction);
          return yieldIfDue();
        }),
    );
  };
}
