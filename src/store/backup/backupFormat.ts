import { z } from 'zod';
import { timestampSchema } from '../../types/fields';
import type { UserData } from '../../types/userData';
import {
  buildSlice,
  COLLECTION_NAMES,
  getRecordId,
  listRecords,
  mapCollections,
  type StoredRecord,
} from '../persistence/collections';
import { FORMAT_VERSION } from '../persistence/migrations';
import { parseJson, parseRecord, parseSettings, versionedSchema } from '../persistence/recordFormat';
import { processInBatches } from '../persistence/timeSlicing';

export const MAX_BACKUP_MEGABYTES = 150;

/** In characters; larger than any record that the app creates, and keeps every stored value readable on Android. */
const MAX_RECORD_LENGTH = 200_000;
const FORMAT_NAME = 'shelfpeek-backup';
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;

export interface Backup {
  createdAt: string | undefined;
  data: UserData;
  invalidRecordCount: number;
  areSettingsIntact: boolean;
}

export type BackupRejection = 'truncated' | 'foreign' | 'newer' | 'oversized' | 'unreadable';

export type ParsedBackup = { kind: 'valid'; backup: Backup } | { kind: 'rejected'; cause: BackupRejection };

const formatNameSchema = z.object({ format: z.literal(FORMAT_NAME) });
const backupSchema = versionedSchema.extend({
  createdAt: timestampSchema.optional().catch(undefined),
  settings: z.looseObject({}),
  ...mapCollections(() => z.array(z.unknown())),
});

/** Returns the consecutive parts of one JSON document, with one record per line. */
export async function formatBackup(data: UserData, createdAt: string): Promise<string[]> {
  const settings = JSON.stringify({ ...data.settings, lastBackupAt: createdAt });
  const parts = [
    `${FILE_PREFIX},"formatVersion":${FORMAT_VERSION},"createdAt":"${createdAt}",\n"settings":${settings}`,
  ];
  for (const name of COLLECTION_NAMES) {
    parts.push(`,\n"${name}":[`);
    let separator = '\n';
    await processInBatches(listRecords(data[name]), (records) => {
      parts.push(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
    });
    parts.push(']');
  }
  return [...parts, '}\n'];
}

function isWithinLengthLimit(record: object): boolean {
  return JSON.stringify(record).length <= MAX_RECORD_LENGTH;
}

function rejectBackup(cause: BackupRejection): ParsedBackup {
  return { kind: 'rejected', cause };
}

/** Validates each record by itself. `onProgress` receives the fraction of records done. */
export async function parseBackup(fileText: string, onProgress?: (fraction: number) => void): Promise<ParsedBackup> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined && (text.includes(FORMAT_NAME) || FILE_PREFIX.startsWith(text))) {
    return rejectBackup('truncated');
  }
  if (!formatNameSchema.safeParse(json).success) return rejectBackup('foreign');
  if ((versionedSchema.safeParse(json).data?.formatVersion ?? 0) > FORMAT_VERSION) return rejectBackup('newer');
  const file = backupSchema.safeParse(json).data;
  if (!file) return rejectBackup('truncated');

  const inputCount = COLLECTION_NAMES.reduce((count, name) => count + file[name].length, 0);
  const recordsById = mapCollections(() => new Map<string, StoredRecord>());
  let doneCount = 0;
  let invalidRecordCount = 0;
  for (const name of COLLECTION_NAMES) {
    await processInBatches(file[name], (inputs) => {
      for (const input of inputs) {
        const record = parseRecord(name, input, file.formatVersion);
        if (record && isWithinLengthLimit(record)) recordsById[name].set(getRecordId(record), record);
        else invalidRecordCount += 1;
      }
      doneCount += inputs.length;
      onProgress?.(doneCount / inputCount);
    });
  }

  let parsedSettings = parseSettings(file.settings, file.formatVersion);
  if (!isWithinLengthLimit(parsedSettings.settings)) {
    parsedSettings = parseSettings({ ...parsedSettings.settings, avoidedTerms: undefined }, FORMAT_VERSION);
  }
  const slices = mapCollections((name) => buildSlice(name, [...recordsById[name].values()]));
  const data = { ...slices, settings: parsedSettings.settings } as UserData;
  return {
    kind: 'valid',
    backup: { createdAt: file.createdAt, data, invalidRecordCount, areSettingsIntact: parsedSettings.isIntact },
  };
}
