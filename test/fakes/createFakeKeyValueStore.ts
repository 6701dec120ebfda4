const MAX_READABLE_BYTES = 2_000_000;
const MAX_INLINE_LENGTH = 1024;

type StorageOperation = 'list' | 'read' | 'write' | 'remove';

/** `rejectAfter` applies a write or removal and then reports a failure. */
type StorageFault = 'reject' | 'rejectAfter' | undefined;

/**
 * Combines the phones' weaknesses: `multiSet` and `multiRemove` are not atomic, a value over 2 MB cannot be read back,
 * and `writtenByteCount` includes the manifest that iOS rewrites.
 */
export function createFakeKeyValueStore(values = new Map<string, string>()) {
  function countManifestBytes() {
    const entries = [...values].map(([key, value]) => [key, value.length > MAX_INLINE_LENGTH ? null : value]);
    return Buffer.byteLength(JSON.stringify(Object.fromEntries(entries)));
  }

  async function runOperation<Result>(operation: StorageOperation, key: string, applyOperation: () => Result) {
    const fault = store.injectFault && (await store.injectFault(operation, key));
    if (fault === 'rejectAfter') applyOperation();
    if (fault) throw new Error(`Injected fault: ${operation} ${key}`);
    return applyOperation();
  }

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) throw new Error(`Row too big: ${key}`);
    return value;
  }

  function writeValue(key: string, value: string) {
    const previousLength = values.get(key)?.length ?? 0;
    const growth = value.length - previousLength;
    if (growth > 0 && store.capacity < Infinity && store.getUsedLength() + growth > store.capacity) {
      throw new Error(`Disk full: ${key}`);
    }
    values.set(key, value);
    if (value.length > MAX_INLINE_LENGTH) store.writtenByteCount += Buffer.byteLength(value);
    if (Math.min(value.length, previousLength) <= MAX_INLINE_LENGTH) store.writtenByteCount += countManifestBytes();
  }

  const store = {
    values,
    /** The limit on the total length of the values, in characters. */
    capacity: Infinity,
    writtenByteCount: 0,
    /** Runs before the operation on each key. A pending promise suspends the operation. */
    injectFault: undefined as
      ((operation: StorageOperation, key: string) => StorageFault | Promise<StorageFault>) | undefined,
    getUsedLength: () => [...values.values()].reduce((length, value) => length + value.length, 0),
    getAllKeys: () => runOperation('list', '', () => [...values.keys()]),
    async multiGet(keys: readonly string[]) {
      const entries: [string, string | null][] = [];
      for (const key of keys) entries.push([key, await runOperation('read', key, () => readValue(key))]);
      return entries;
    },
    async multiSet(entries: readonly (readonly [string, string])[]) {
      for (const [key, value] of entries) await runOperation('write', key, () => writeValue(key, value));
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) await runOperation('remove', key, () => values.delete(key));
      store.writtenByteCount += countManifestBytes();
    },
  };
  return store;
}
