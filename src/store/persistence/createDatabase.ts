import type { KeyValueStore } from '../../types/keyValueStore';
import { assignChanges, countChanges, createChangeSet, hasDeletion, type ChangeSet } from './changeSet';
import { COLLECTION_NAMES, getRecordId, mapCollections, type RecordLists } from './collections';
import { planChunks, type Chunk } from './planChunks';
import type { DatabaseSnapshot } from './readDatabase';
import { filterKeys, formatKey, getSequence, isAppKey, type ValueKind } from './storageKeys';
import { encodeChunk, encodeRoot, encodeSegment, type Header, type Layout } from './valueFormat';

/** In characters. A commit rewrites the open segment while the result fits, and otherwise starts a new one. */
const MAX_OPEN_SEGMENT_LENGTH = 4096;
const MAX_COMMIT_LENGTH = 128_000;
const MAX_COMMIT_CHANGE_COUNT = 300;
const CHECKPOINT_SEGMENT_COUNT = 8;

/** The write side of the stored format. Calls that return a promise must not overlap. */
export interface Database {
  /** Registers an intact chunk, which checkpoints reuse while its records are unchanged. */
  registerChunk(chunk: Chunk): void;
  /** Exempts `key` from removal. Returns false when it already was exempt. */
  keepKeyAside(key: string): boolean;
  commitChanges(header: Header, changes: ChangeSet): Promise<void>;
  /** Replaces the contents with `lists` in one root write. `onProgress` receives the fraction of records done. */
  writeCheckpoint(header: Header, lists: RecordLists, onProgress?: (fraction: number) => Promise<void>): Promise<void>;
  /** Removes the chunks whose records `changes` all deletes. Needs no free space. */
  dropDeletedChunks(changes: ChangeSet): Promise<void>;
  deleteAllValues(header: Header): Promise<void>;
  isCheckpointDue(): boolean;
}

export function fitsInLog(changes: ChangeSet): boolean {
  return countChanges(changes) <= MAX_COMMIT_CHANGE_COUNT && encodeSegment(changes).length <= MAX_COMMIT_LENGTH;
}

export function createDatabase(keyValueStore: KeyValueStore, snapshot: DatabaseSnapshot): Database {
  let { header, layout, segmentCount } = snapshot;
  let nextSequence = [...snapshot.keys, ...Object.values(layout.chunkKeys).flat(), ...layout.keptAsideKeys].reduce(
    (sequence, key) => Math.max(sequence, getSequence(key) + 1),
    layout.firstLogSequence,
  );
  const rootKey = snapshot.rootKey ?? allocateKey('root');
  /** `unknown` follows a rejected write, which may still have reached the disk. */
  let rootStatus: 'absent' | 'stored' | 'unknown' = snapshot.rootKey ? 'stored' : 'absent';
  let chunksByKey = new Map<string, Chunk>();
  let openSegment: { key: string; changes: ChangeSet } | undefined;
  /** True while a deleted record, an obsolete value or a reference to a damaged value is stored. */
  let needsCleanup =
    header.damageNotice !== undefined ||
    hasDeletion(snapshot.loggedChanges) ||
    filterObsoleteKeys(snapshot.keys).length > 0;

  function allocateKey(kind: ValueKind): string {
    nextSequence += 1;
    return formatKey(kind, nextSequence - 1);
  }

  function filterObsoleteKeys(keys: readonly string[]): string[] {
    const currentKeys = new Set([
      rootKey,
      ...layout.keptAsideKeys,
      ...Object.values(layout.chunkKeys).flat(),
      ...filterKeys(keys, 'log').filter((key) => getSequence(key) >= layout.firstLogSequence),
    ]);
    return keys.filter((key) => isAppKey(key) && !currentKeys.has(key));
  }

  async function removeObsoleteValues(): Promise<void> {
    const keys = filterObsoleteKeys(await keyValueStore.getAllKeys());
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  async function writeRoot(nextHeader: Header, nextLayout: Layout): Promise<void> {
    const previousLayout = layout;
    rootStatus = 'unknown';
    await keyValueStore.multiSet([[rootKey, encodeRoot(nextHeader, nextLayout)]]);
    rootStatus = 'stored';
    header = nextHeader;
    layout = nextLayout;
    if (nextLayout.firstLogSequence === previousLayout.firstLogSequence) return;
    openSegment = undefined;
    segmentCount = 0;
  }

  async function appendToLog(changes: ChangeSet): Promise<void> {
    let segment = openSegment && {
      key: openSegment.key,
      changes: assignChanges(createChangeSet(), openSegment.changes, changes),
    };
    let text = segment ? encodeSegment(segment.changes) : '';
    if (!segment || text.length > MAX_OPEN_SEGMENT_LENGTH) {
      segment = { key: allocateKey('log'), changes };
      text = encodeSegment(changes);
      segmentCount += 1;
    }
    // A retry needs a new key: iOS saves its manifest only for a key that its in-memory copy lacks.
    openSegment = undefined;
    await keyValueStore.multiSet([[segment.key, text]]);
    openSegment = segment;
    needsCleanup ||= hasDeletion(changes);
  }

  async function writeChunk(key: string, records: Chunk['records']): Promise<Chunk> {
    const text = encodeChunk(records);
    await keyValueStore.multiSet([[key, text]]);
    return { key, records, textLength: text.length };
  }

  const replaceContents: Database['writeCheckpoint'] = async (nextHeader, lists, onProgress) => {
    const recordCount = COLLECTION_NAMES.reduce((count, name) => count + lists[name].length, 0);
    const chunkKeys = mapCollections((): string[] => []);
    const nextChunksByKey = new Map<string, Chunk>();
    let doneCount = 0;
    for (const name of COLLECTION_NAMES) {
      const storedChunks = layout.chunkKeys[name].flatMap((key) => chunksByKey.get(key) ?? []);
      for (const planned of planChunks(lists[name], storedChunks)) {
        const chunk = Array.isArray(planned) ? await writeChunk(allocateKey(name), planned) : planned;
        chunkKeys[name].push(chunk.key);
        nextChunksByKey.set(chunk.key, chunk);
        doneCount += chunk.records.length;
        await onProgress?.(doneCount / recordCount);
      }
    }
    await writeRoot(nextHeader, { ...layout, chunkKeys, firstLogSequence: nextSequence });
    chunksByKey = nextChunksByKey;
  };

  async function ensureRootStored(): Promise<void> {
    if (rootStatus !== 'stored') await writeRoot(header, layout);
  }

  return {
    registerChunk: (chunk) => void chunksByKey.set(chunk.key, chunk),
    keepKeyAside: (key) => {
      if (layout.keptAsideKeys.includes(key)) return false;
      layout.keptAsideKeys.push(key);
      needsCleanup = true;
      return true;
    },
    commitChanges: async (nextHeader, changes) => {
      const hasChanges = countChanges(changes) > 0;
      const isHeaderChanged =
        nextHeader.settings !== header.settings || nextHeader.damageNotice !== header.damageNotice;
      if (isHeaderChanged || rootStatus === 'unknown' || (rootStatus === 'absent' && hasChanges)) {
        await writeRoot(nextHeader, layout);
      }
      if (hasChanges) await appendToLog(changes);
    },
    writeCheckpoint: async (nextHeader, lists, onProgress) => {
      await ensureRootStored();
      try {
        await replaceContents(nextHeader, lists, onProgress);
        needsCleanup = false;
      } finally {
        // Removes the old values after a success, and the new values after a failure.
        await ensureRootStored()
          .then(removeObsoleteValues)
          .catch(() => (needsCleanup = true));
      }
    },
    dropDeletedChunks: async (changes) => {
      const chunkKeys = mapCollections((name) =>
        layout.chunkKeys[name].filter(
          (key) => !chunksByKey.get(key)?.records.every((record) => changes[name].get(getRecordId(record)) === null),
        ),
      );
      await writeRoot(header, { ...layout, chunkKeys });
      await removeObsoleteValues();
    },
    deleteAllValues: async (nextHeader) => {
      const chunkKeys = mapCollections(() => []);
      await writeRoot(nextHeader, { chunkKeys, firstLogSequence: nextSequence, keptAsideKeys: [] });
      chunksByKey = new Map();
      await removeObsoleteValues();
      needsCleanup = false;
    },
    isCheckpointDue: () => needsCleanup || segmentCount >= CHECKPOINT_SEGMENT_COUNT,
  };
}
