import type { UserData } from '../../types/userData';
import { userDataReplaced } from '../dataEvents';
import type { StoreAccess } from '../storeTypes';
import { applyChanges, assignChanges, type ChangeSet } from './changeSet';
import { buildSlice, getRecordId, type CollectionName, type StoredRecord } from './collections';
import type { ChangeTracker } from './createChangeTracker';
import type { Database } from './createDatabase';
import type { ValueReader } from './createValueReader';
import type { DatabaseSnapshot } from './readDatabase';
import { damageFound } from './storageSlice';
import { BACKGROUND_SLICE_MS, createYielder, waitForTimeout } from './timeSlicing';
import { decodeChunk } from './valueFormat';

const LAUNCH_COLLECTIONS = ['inventory', 'shoppingLines', 'batch'] as const;
const READ_BATCH_SIZE = 8;
/** Up to this many chunks of scans and products load without yielding. */
const MAX_IMMEDIATE_CHUNK_COUNT = 4;
/** Lets the first screen render before a background load competes with it. */
const BACKGROUND_LOAD_DELAY_MS = 300;

export interface RecordLoader {
  loadLaunchData(): Promise<void>;
  loadRemainingRecords(): Promise<void>;
  loadProduct(barcode: string): Promise<void>;
  /** Makes `changes` override the chunks that load later. */
  overlayChanges(changes: ChangeSet): void;
  cancelLoad(): void;
}

interface Dependencies {
  snapshot: DatabaseSnapshot;
  database: Database;
  reader: ValueReader;
  tracker: ChangeTracker;
  store: StoreAccess;
}

/** Moves stored records into the state. A slice is always its loaded chunks with every later change applied. */
export function createRecordLoader({ snapshot, database, reader, tracker, store }: Dependencies): RecordLoader {
  const { chunkKeys } = snapshot.layout;
  const overlay = snapshot.loggedChanges;
  const newestProductKeys = [...chunkKeys.products].reverse();
  const readsByKey = new Map<string, Promise<Map<string, string>>>();
  const recordsByKey = new Map<string, StoredRecord[]>();
  let isCancelled = false;

  function startRead(keys: string[]): void {
    const read = reader.readValues(keys);
    keys.forEach((key) => readsByKey.set(key, read));
  }

  /** Reads `key` in one batch with its successors in `orderedKeys`. */
  async function readText(key: string, orderedKeys: string[]): Promise<string | undefined> {
    if (!readsByKey.has(key)) startRead(orderedKeys.slice(orderedKeys.indexOf(key)).slice(0, READ_BATCH_SIZE));
    return (await readsByKey.get(key))?.get(key);
  }

  function decodeRecords(name: CollectionName, key: string, text = ''): StoredRecord[] {
    const decodedRecords = isCancelled ? [] : recordsByKey.get(key);
    if (decodedRecords) return decodedRecords;
    const { content: records, isIntact } = decodeChunk(name, text);
    recordsByKey.set(key, records);
    if (isIntact) database.registerChunk({ key, records, textLength: text.length });
    else if (database.keepKeyAside(key)) store.dispatch(damageFound('records'));
    return records;
  }

  function publishSlices(names: readonly CollectionName[], otherSlices?: Partial<UserData>): void {
    if (isCancelled) return;
    assignChanges(overlay, tracker.captureChanges(store.getState()));
    const entries = names.map((name) => {
      const records = chunkKeys[name].flatMap((key) => recordsByKey.get(key) ?? []);
      return [name, Object.freeze(buildSlice(name, applyChanges(name, records, overlay[name])))];
    });
    const slices: Partial<UserData> = { ...otherSlices, ...Object.fromEntries(entries) };
    tracker.acceptSlices(slices);
    store.dispatch(userDataReplaced(slices));
  }

  return {
    loadLaunchData: async () => {
      const { settings, damageNotice } = snapshot.header;
      if (damageNotice) store.dispatch(damageFound(damageNotice));
      startRead(LAUNCH_COLLECTIONS.flatMap((name) => chunkKeys[name]));
      for (const name of LAUNCH_COLLECTIONS) {
        for (const key of chunkKeys[name]) decodeRecords(name, key, await readText(key, chunkKeys[name]));
      }
      publishSlices([...LAUNCH_COLLECTIONS, 'scans', 'products'], { settings });
    },
    loadRemainingRecords: async () => {
      const chunkCount = chunkKeys.scans.length + chunkKeys.products.length;
      const isSliced = chunkCount > MAX_IMMEDIATE_CHUNK_COUNT;
      if (isSliced) await waitForTimeout(BACKGROUND_LOAD_DELAY_MS);
      const yieldIfDue = createYielder(BACKGROUND_SLICE_MS);
      for (const name of ['scans', 'products'] as const) {
        const keys = name === 'scans' ? chunkKeys.scans : newestProductKeys;
        for (const key of keys) {
          if (isCancelled) return;
          decodeRecords(name, key, await readText(key, keys));
          // Publishing copies the whole slice, so only the newest scans are published before the end.
          if (isSliced && key === chunkKeys.scans[0]) publishSlices(['scans']);
          if (isSliced) await yieldIfDue();
        }
      }
      if (chunkCount > 0) publishSlices(['scans', 'products']);
    },
    loadProduct: async (barcode) => {
      const isKnown = (): boolean => overlay.products.has(barcode) || barcode in store.getState().products;
      for (const key of newestProductKeys) {
        if (isCancelled || isKnown()) return;
        // A substring search rules a chunk out without decoding it.
        const text = await readText(key, newestProductKeys);
        const records = text?.includes(barcode) ? decodeRecords('products', key, text) : [];
        if (!isKnown() && records.some((record) => getRecordId(record) === barcode)) publishSlices(['products']);
      }
    },
    overlayChanges: (changes) => void assignChanges(overlay, changes),
    cancelLoad: () => {
      isCancelled = true;
      reader.cancelReads();
    },
  };
}
