import type { CollectionName } from './collections';

/** Short, because iOS rewrites the list of all keys whenever one is added. */
const KEY_PREFIX = 'sp';

export type ValueKind = 'root' | 'log' | CollectionName;

/** `sequence` increases across all kinds. */
export function formatKey(kind: ValueKind, sequence: number): string {
  return `${KEY_PREFIX}:${kind}:${sequence}`;
}

export function isAppKey(key: string): boolean {
  return key.startsWith(`${KEY_PREFIX}:`);
}

export function getSequence(key: string): number {
  return Number(key.split(':')[2]) || 0;
}

/** The members of `keys` that have `kind`, oldest first. */
export function filterKeys(keys: readonly string[], kind: ValueKind): string[] {
  return keys
    .filter((key) => key.startsWith(`${KEY_PREFIX}:${kind}:`))
    .sort((first, second) => getSequence(first) - getSequence(second));
}
