import { z } from 'zod';
import type { Settings } from '../../types/settings';
import { createChangeSet, type ChangeSet } from './changeSet';
import { COLLECTION_NAMES, getRecordId, type CollectionName, type StoredRecord } from './collections';
import { FORMAT_VERSION } from './migrations';
import { parseJson, parseRecord, parseSettings, versionedSchema } from './recordFormat';
import { DAMAGE_KINDS, type DamageKind } from './storageSlice';

/**
 * iOS keeps values of up to 1,024 characters in one manifest that it rewrites whole, and deletes the file of a value
 * that shrinks to that length before it saves the manifest. A longer value is one file, replaced atomically.
 */
export const MIN_VALUE_LENGTH = 1025;

/** The part of the root that comes from the state. */
export interface Header {
  settings: Settings;
  damageNotice?: DamageKind;
}

/** The part of the root that says which values are current. */
export interface Layout {
  chunkKeys: Record<CollectionName, string[]>;
  firstLogSequence: number;
  keptAsideKeys: string[];
}

interface Decoded<Content> {
  /** The valid part of the value. */
  content: Content;
  isIntact: boolean;
}

export class NewerFormatError extends Error {}

const collectionNameSchema = z.enum(COLLECTION_NAMES);
const rootSchema = versionedSchema.extend({
  settings: z.unknown().optional(),
  damageNotice: z.enum(DAMAGE_KINDS).optional(),
  chunkKeys: z.record(collectionNameSchema, z.array(z.string())),
  firstLogSequence: z.int().nonnegative(),
  keptAsideKeys: z.array(z.string()),
});
const chunkSchema = versionedSchema.extend({ records: z.array(z.unknown()) });
const segmentSchema = versionedSchema.extend({ changes: z.partialRecord(collectionNameSchema, z.array(z.unknown())) });

function encodeValue(content: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...content }).padEnd(MIN_VALUE_LENGTH);
}

function decodeValue<Value>(schema: z.ZodType<Value>, text = ''): Value | undefined {
  const json = parseJson(text);
  const formatVersion = versionedSchema.safeParse(json).data?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${formatVersion} is greater than ${FORMAT_VERSION}.`);
  }
  return schema.safeParse(json).data;
}

export function encodeRoot(header: Header, layout: Layout): string {
  return encodeValue({ ...header, ...layout });
}

export function decodeRoot(text: string | undefined): Decoded<{ header: Header; layout: Layout }> | undefined {
  const root = decodeValue(rootSchema, text);
  if (!root) return undefined;
  const { formatVersion, settings: input, damageNotice, ...layout } = root;
  const { settings, isIntact } = parseSettings(input, formatVersion);
  return { content: { header: { settings, damageNotice }, layout }, isIntact };
}

export function encodeChunk(records: readonly StoredRecord[]): string {
  return encodeValue({ records });
}

export function decodeChunk(name: CollectionName, text: string | undefined): Decoded<StoredRecord[]> {
  const chunk = chunkSchema.safeParse(parseJson(text ?? '')).data;
  // A root is never older than its chunks, so a chunk with a newer version is damaged.
  if (!chunk || chunk.formatVersion > FORMAT_VERSION) return { content: [], isIntact: false };
  const content = chunk.records.flatMap((input) => parseRecord(name, input, chunk.formatVersion) ?? []);
  return { content, isIntact: content.length === chunk.records.length };
}

/** Each change is a whole record, or the id of a deleted record. */
export function encodeSegment(changes: ChangeSet): string {
  const entries = COLLECTION_NAMES.filter((name) => changes[name].size > 0).map((name) => [
    name,
    Array.from(changes[name], ([id, record]) => record ?? id),
  ]);
  return encodeValue({ changes: Object.fromEntries(entries) });
}

export function decodeSegment(text: string | undefined): Decoded<ChangeSet> {
  const content = createChangeSet();
  const segment = decodeValue(segmentSchema, text);
  if (!segment) return { content, isIntact: false };
  let isIntact = true;
  for (const name of COLLECTION_NAMES) {
    for (const input of segment.changes[name] ?? []) {
      if (typeof input === 'string') {
        content[name].set(input, null);
        continue;
      }
      const record = parseRecord(name, input, segment.formatVersion);
      if (record) content[name].set(getRecordId(record), record);
      else isIntact = false;
    }
  }
  return { content, isIntact };
}
