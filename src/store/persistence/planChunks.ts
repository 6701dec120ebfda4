import type { StoredRecord } from './collections';

/** In characters. Decoding one chunk is the longest task of a background load. */
const TARGET_CHUNK_LENGTH = 64_000;
/** Chunks of a large collection are longer, which limits the number of keys in the iOS manifest. */
const LONG_CHUNK_LENGTH = 256_000;
const LARGE_COLLECTION_LENGTH = 8_000_000;
const LENGTH_SAMPLE_COUNT = 64;

export interface Chunk {
  key: string;
  records: readonly StoredRecord[];
  textLength: number;
}

function chooseChunkLength(records: readonly StoredRecord[]): number {
  const stride = Math.ceil(records.length / LENGTH_SAMPLE_COUNT);
  const estimatedLength = JSON.stringify(records.filter((_record, index) => index % stride === 0)).length * stride;
  return estimatedLength > LARGE_COLLECTION_LENGTH ? LONG_CHUNK_LENGTH : TARGET_CHUNK_LENGTH;
}

/**
 * Partitions `records`, in order, into stored chunks that are unchanged and arrays of records that need a new chunk.
 * A short stored chunk is rewritten with its neighbours, so checkpoints do not accumulate short chunks.
 */
export function* planChunks(
  records: readonly StoredRecord[],
  storedChunks: readonly Chunk[],
): Generator<Chunk | StoredRecord[]> {
  const chunksByFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
  const chunkLength = chooseChunkLength(records);
  let run: StoredRecord[] = [];
  let runLength = 0;
  let index = 0;

  for (let record = records[0]; record; record = records[index]) {
    const chunk = chunksByFirstRecord.get(record);
    const isReusable =
      chunk !== undefined &&
      (chunk.textLength >= chunkLength / 2 || chunk.records.length === records.length) &&
      chunk.records.every((storedRecord, offset) => storedRecord === records[index + offset]);
    if (run.length > 0 && (isReusable || runLength >= chunkLength)) {
      yield run;
      run = [];
      runLength = 0;
    }
    if (isReusable) {
      yield chunk;
      index += chunk.records.length;
    } else {
      run.push(record);
      runLength += JSON.stringify(record).length;
      index += 1;
    }
  }
  if (run.length > 0) yield run;
}
