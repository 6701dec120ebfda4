import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../../types/keyValueStore';
import { isAppKey } from './storageKeys';
import type { LoadFailure } from './storageSlice';

export type ReadFailureChoice = 'retry' | 'skip';

export interface ValueReader {
  readKeys(): Promise<string[]>;
  /** The result lacks a key only if `readKeys` did not list it or the user chose to skip it. */
  readValues(keys: readonly string[]): Promise<Map<string, string>>;
  resolveFailure(choice: ReadFailureChoice): void;
  /** Skips the current failure and every later one. */
  cancelReads(): void;
  waitUntilIdle(): Promise<void>;
}

const ATTEMPT_COUNT = 2;

/** A read that keeps failing stays pending until `resolveFailure` is called, so it is never mistaken for no data. */
export function createValueReader(
  keyValueStore: KeyValueStore,
  onFailureChange: (failure: LoadFailure | undefined) => void,
): ValueReader {
  // AsyncStorage batches concurrent reads and rejects all of them when one fails.
  const mutex = new Mutex();
  let listedKeys = new Set<string>();
  let resolveChoice: ((choice: ReadFailureChoice) => void) | undefined;
  let isCancelled = false;

  async function repeatRead(failure: LoadFailure, attemptRead: () => Promise<boolean>): Promise<void> {
    for (;;) {
      for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
        if ((await attemptRead().catch(() => false)) || isCancelled) return;
      }
      const choice = await new Promise<ReadFailureChoice>((resolve) => {
        resolveChoice = resolve;
        onFailureChange(failure);
      });
      onFailureChange(undefined);
      if (choice === 'skip' && failure === 'value') return;
    }
  }

  async function readValues(keys: readonly string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    // After a failed read, iOS answers `null` for that key until the app restarts, so `null` is a failure too.
    const listUnreadKeys = (): string[] => keys.filter((key) => listedKeys.has(key) && !values.has(key));
    async function readBatch(batchKeys: string[]): Promise<void> {
      const entries = batchKeys.length > 0 ? await keyValueStore.multiGet(batchKeys).catch(() => []) : [];
      for (const [key, value] of entries) if (typeof value === 'string') values.set(key, value);
    }

    await readBatch(listUnreadKeys());
    await repeatRead('value', async () => {
      for (const key of listUnreadKeys()) await readBatch([key]);
      return listUnreadKeys().length === 0;
    });
    return values;
  }

  return {
    readKeys: async () => {
      await repeatRead('keyList', async () => {
        listedKeys = new Set((await keyValueStore.getAllKeys()).filter(isAppKey));
        return true;
      });
      return [...listedKeys];
    },
    readValues: (keys) => mutex.runExclusive(() => readValues(keys)),
    resolveFailure: (choice) => resolveChoice?.(choice),
    cancelReads: () => {
      isCancelled = true;
      resolveChoice?.('skip');
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
