import type { UserData } from '../../types/userData';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { assignChanges, createChangeSet, diffRecords, type ChangeSet } from './changeSet';
import { COLLECTION_NAMES, listRecords, mapCollections, type RecordLists } from './collections';

export interface ChangeTracker {
  /** Compares `data` with the baseline, makes it the baseline, and returns a copy of every unwritten change. */
  captureChanges(data: UserData): ChangeSet;
  markWritten(changes: ChangeSet): void;
  /** Sets the baseline of slices whose records came from storage. */
  acceptSlices(slices: Partial<UserData>): void;
}

const listRecordsOnce = memoizeByReference(listRecords);

export function listAllRecords(data: UserData): RecordLists {
  return mapCollections((name) => listRecordsOnce(data[name]));
}

/**
 * A change stays unwritten until a write of it succeeds, even if the state reverts it: a rejected write may still have
 * reached the disk.
 */
export function createChangeTracker(storedData: UserData): ChangeTracker {
  const unwritten = createChangeSet();
  let baseline = storedData;
  return {
    captureChanges: (data) => {
      const previous = listAllRecords(baseline);
      const next = listAllRecords(data);
      const changes = mapCollections((name) => diffRecords(name, previous[name], next[name]));
      baseline = data;
      return assignChanges(createChangeSet(), assignChanges(unwritten, changes));
    },
    markWritten: (changes) => {
      for (const name of COLLECTION_NAMES) {
        changes[name].forEach((record, id) => unwritten[name].get(id) === record && unwritten[name].delete(id));
      }
    },
    acceptSlices: (slices) => {
      baseline = { ...baseline, ...slices };
    },
  };
}
