import type { UserData } from '../../types/userData';
import { toCalendarDate } from '../../utils/calendarDate';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../storeTypes';
import { formatBackup } from './backupFormat';
import type * as ExportContents from './exportContents';

const FILE_TYPES = {
  backup: { extension: 'json', mimeType: 'application/json' },
  history: { extension: 'csv', mimeType: 'text/csv' },
  inventory: { extension: 'csv', mimeType: 'text/csv' },
  warranties: { extension: 'ics', mimeType: 'text/calendar' },
};

export type ExportKind = keyof typeof FILE_TYPES;

/** Evaluates the CSV and calendar libraries on first use. `import()` would make a browser fetch a second bundle. */
function loadExportContents(): typeof ExportContents {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./exportContents');
}

/** Returns no parts when `data` has nothing to export. */
async function buildParts(kind: ExportKind, data: UserData, now: Date, regionTag?: string): Promise<string[]> {
  switch (kind) {
    case 'backup':
      return formatBackup(data, now.toISOString());
    case 'history':
      return data.scans.length > 0 ? [await loadExportContents().formatHistoryCsv(data, regionTag)] : [];
    case 'inventory':
      return data.inventory.length > 0 ? [loadExportContents().formatInventoryCsv(data, regionTag)] : [];
    case 'warranties': {
      const calendar = loadExportContents().formatWarrantyCalendar(data, toCalendarDate(now), now);
      return calendar ? [calendar] : [];
    }
  }
}

/** Builds a file from the state, which includes changes that could not be stored, and hands it to the user. */
export function exportFile(kind: ExportKind): AppThunk<Promise<'shared' | 'empty' | 'failed'>> {
  return async (dispatch, getState, { services, persistence }) => {
    await persistence.waitUntilLoaded();
    const now = new Date();
    const { extension, mimeType } = FILE_TYPES[kind];
    try {
      const parts = await buildParts(kind, getState(), now, services.device.getLanguageTags()[0]);
      if (parts.length === 0) return 'empty';
      const name = `shelfpeek-${kind}-${toCalendarDate(now)}.${extension}`;
      await services.fileExchange.shareFile({ name, mimeType, parts });
    } catch {
      return 'failed';
    }
    if (kind === 'backup') dispatch(settingsChanged({ lastBackupAt: now.toISOString() }));
    return 'shared';
  };
}
