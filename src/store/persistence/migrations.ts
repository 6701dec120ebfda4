import type { UserData } from '../../types/userData';

/** Converts unvalidated records of one format version to the next. An absent key leaves that entity unchanged. */
type Migration = Partial<Record<keyof UserData, (record: object) => object>>;

/** `MIGRATIONS[n - 1]` converts format version `n` to `n + 1`. Append an entry for every change to an entity schema. */
const MIGRATIONS: readonly Migration[] = [];

/** The version of both the stored values and the backup file. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateRecord(
  name: keyof UserData,
  input: unknown,
  formatVersion: number,
  migrations = MIGRATIONS,
): unknown {
  if (formatVersion > migrations.length || typeof input !== 'object' || input === null) return input;
  return migrations.slice(formatVersion - 1).reduce<object>((record, step) => step[name]?.(record) ?? record, input);
}
