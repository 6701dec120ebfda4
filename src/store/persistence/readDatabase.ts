import { DEFAULT_SETTINGS } from '../../types/settings';
import { assignChanges, createChangeSet, type ChangeSet } from './changeSet';
import { mapCollections } from './collections';
import type { ValueReader } from './createValueReader';
import { filterKeys, getSequence } from './storageKeys';
import { decodeRoot, decodeSegment, type Header, type Layout } from './valueFormat';

/** The stored state at launch, without the contents of the chunks. */
export interface DatabaseSnapshot {
  keys: string[];
  /** Absent when the root is missing or damaged. */
  rootKey?: string;
  header: Header;
  layout: Layout;
  loggedChanges: ChangeSet;
  segmentCount: number;
}

/** Reads the root and replays the log. Throws `NewerFormatError` when a later release wrote either. */
export async function readDatabase(reader: ValueReader): Promise<DatabaseSnapshot> {
  const keys = await reader.readKeys();
  const rootKeys = filterKeys(keys, 'root');
  const [rootKey] = rootKeys.slice(-1);
  const root = decodeRoot(rootKey && (await reader.readValues([rootKey])).get(rootKey));
  const header: Header = root?.content.header ?? { settings: DEFAULT_SETTINGS };
  // Obsolete values are removed after each checkpoint, so without a root the remaining keys are the current ones.
  const layout: Layout = root?.content.layout ?? {
    chunkKeys: mapCollections((name) => filterKeys(keys, name)),
    firstLogSequence: 0,
    keptAsideKeys: rootKeys.slice(0, -1),
  };
  // The root is the first value ever written, so any key implies that there was one.
  if (keys.length > 0 && !root?.isIntact) {
    header.damageNotice = 'settings';
    if (rootKey) layout.keptAsideKeys.push(rootKey);
  }

  const loggedChanges = createChangeSet();
  const segmentKeys = filterKeys(keys, 'log').filter((key) => getSequence(key) >= layout.firstLogSequence);
  const segmentTexts = await reader.readValues(segmentKeys);
  for (const key of segmentKeys) {
    const { content, isIntact } = decodeSegment(segmentTexts.get(key));
    assignChanges(loggedChanges, content);
    if (isIntact || layout.keptAsideKeys.includes(key)) continue;
    layout.keptAsideKeys.push(key);
    header.damageNotice ??= 'records';
  }

  return {
    keys,
    rootKey: root?.isIntact ? rootKey : undefined,
    header,
    layout,
    loggedChanges,
    segmentCount: segmentKeys.length,
  };
}
