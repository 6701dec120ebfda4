import { omitUndefined } from '../../utils/omitUndefined';
import { getRecordId, type StoredRecord } from '../persistence/collections';

/** Returns `current` when `next` has the same fields, so that storage does not rewrite an unchanged record. */
export function reuseIfEqual<Value extends object>(current: Value, next: Value): Value {
  const keys = Object.keys({ ...current, ...next }) as (keyof Value)[];
  return keys.every((key) => current[key] === next[key]) ? current : omitUndefined(next);
}

export function mergeRecords<Value extends StoredRecord>(
  current: Value[],
  restored: Value[],
  mergePair: (current: Value, restored: Value) => Value = (record) => record,
): Value[] {
  const recordsById = new Map(current.map((record) => [getRecordId(record), record]));
  for (const record of restored) {
    const id = getRecordId(record);
    const currentRecord = recordsById.get(id);
    recordsById.set(id, currentRecord ? mergePair(currentRecord, record) : record);
  }
  return [...recordsById.values()];
}
