import { COLLECTION_NAMES, getRecordId, mapCollections, type CollectionName, type StoredRecord } from './collections';

/** Records by id, oldest insertion first. `null` marks a deletion. */
type RecordChanges = Map<string, StoredRecord | null>;

export type ChangeSet = Record<CollectionName, RecordChanges>;

export function createChangeSet(): ChangeSet {
  return mapCollections(() => new Map());
}

export function countChanges(changes: ChangeSet): number {
  return COLLECTION_NAMES.reduce((count, name) => count + changes[name].size, 0);
}

export function hasDeletion(changes: ChangeSet): boolean {
  return COLLECTION_NAMES.some((name) => [...changes[name].values()].includes(null));
}

/** Copies each of `sources` into `target`, later entries winning, and returns `target`. */
export function assignChanges(target: ChangeSet, ...sources: ChangeSet[]): ChangeSet {
  for (const source of sources) {
    for (const name of COLLECTION_NAMES) source[name].forEach((record, id) => target[name].set(id, record));
  }
  return target;
}

/** Converts between slice order and insertion order, in place: scans are prepended, other records are appended. */
function reverseIfPrepended(name: CollectionName, records: StoredRecord[]): StoredRecord[] {
  return name === 'scans' ? records.reverse() : records;
}

/** Compares records by reference. The common prefix and suffix cost one comparison per record and no allocation. */
export function diffRecords(
  name: CollectionName,
  previous: readonly StoredRecord[],
  next: readonly StoredRecord[],
): RecordChanges {
  const changes: RecordChanges = new Map();
  if (previous === next) return changes;

  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < nextEnd && previous[start] === next[start]) start += 1;
  while (previousEnd > start && nextEnd > start && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }

  const unmatched = new Map(previous.slice(start, previousEnd).map((record) => [getRecordId(record), record]));
  for (const record of reverseIfPrepended(name, next.slice(start, nextEnd))) {
    const id = getRecordId(record);
    if (unmatched.get(id) !== record) changes.set(id, record);
    unmatched.delete(id);
  }
  unmatched.forEach((_record, id) => changes.set(id, null));
  return changes;
}

export function applyChanges(
  name: CollectionName,
  records: readonly StoredRecord[],
  changes: RecordChanges,
): StoredRecord[] {
  const recordsById = new Map<string, StoredRecord>();
  for (const record of reverseIfPrepended(name, [...records])) recordsById.set(getRecordId(record), record);
  changes.forEach((record, id) => (record ? recordsById.set(id, record) : recordsById.delete(id)));
  return reverseIfPrepended(name, [...recordsById.values()]);
}
