import type { AppServices, Unsubscribe } from '../../types/appServices';
import type { UserData } from '../../types/userData';
import { allDataDeleted, userDataReplaced } from '../dataEvents';
import type { ActionListener, BackgroundWorker, StoreAccess } from '../storeTypes';
import type { ChangeSet } from './changeSet';
import { COLLECTION_NAMES } from './collections';
import { createChangeTracker, listAllRecords, type ChangeTracker } from './createChangeTracker';
import { createDatabase, fitsInLog, type Database } from './createDatabase';
import { createRecordLoader, type RecordLoader } from './createRecordLoader';
import { createValueReader, type ReadFailureChoice } from './createValueReader';
import { createWriteScheduler } from './createWriteScheduler';
import { readDatabase } from './readDatabase';
import { launchDataLoaded, loadCompleted, loadFailureChanged, writeFailureChanged } from './storageSlice';
import { NewerFormatError, type Header } from './valueFormat';

export interface Persistence extends BackgroundWorker {
  /** Resolves when the stored product with `barcode`, if any, is in the state. Await it before creating a product. */
  loadProduct(barcode: string): Promise<void>;
  /** Resolves when every stored record is in the state. */
  waitUntilLoaded(): Promise<void>;
  /** Resolves after the next write attempt: true when every earlier change is stored. */
  flushWrites(): Promise<boolean>;
  /**
   * Stores the result of `buildData` atomically and then puts it into the state. Resolves with false, and changes
   * neither, when a write fails. `buildData` runs again if the state changed during the write.
   */
  replaceUserData(
    buildData: (current: UserData) => UserData,
    onProgress?: (fraction: number) => Promise<void>,
  ): Promise<boolean>;
  /** Resumes a load that `state.storage.loadFailure` suspended. `skip` keeps the unreadable values aside. */
  resolveReadFailure(choice: ReadFailureChoice): void;
}

function isSameUserData(first: UserData, second: UserData): boolean {
  return first.settings === second.settings && COLLECTION_NAMES.every((name) => first[name] === second[name]);
}

/** Loads the `UserData` slices and stores every change to them. docs/data-formats.md describes the format. */
export function createPersistence({ keyValueStore, device }: AppServices, store: StoreAccess): Persistence {
  const reader = createValueReader(keyValueStore, (failure) => store.dispatch(loadFailureChanged(failure)));
  const scheduler = createWriteScheduler({ writeChanges, onWriteSettled: reportWriteResult, onIdle: queueCompaction });
  let tracker: ChangeTracker;
  let database: Database;
  /** Set while records are loading. */
  let loader: RecordLoader | undefined;
  let launchLoad: Promise<void>;
  let completeLoad: Promise<void>;
  let isDeletionPending = false;
  let subscriptions: Unsubscribe[] = [];

  function getHeader(): Header {
    const { settings, storage } = store.getState();
    return { settings, damageNotice: storage.damageNotice };
  }

  function reportWriteResult(hasFailed: boolean): void {
    if (hasFailed !== store.getState().storage.hasWriteFailed) store.dispatch(writeFailureChanged(hasFailed));
  }

  async function loadLaunchData(): Promise<void> {
    try {
      const snapshot = await readDatabase(reader);
      database = createDatabase(keyValueStore, snapshot);
      loader = createRecordLoader({ snapshot, database, reader, tracker, store });
    } catch (error) {
      if (!(error instanceof NewerFormatError)) throw error;
      store.dispatch(loadFailureChanged('newerFormat'));
      // Every write awaits this promise, so nothing is ever written.
      return new Promise(() => undefined);
    }
    await loader.loadLaunchData();
    store.dispatch(launchDataLoaded());
    // A deletion that preceded the read also applies to what was just read.
    if (isDeletionPending) store.dispatch(allDataDeleted());
  }

  async function loadRemainingRecords(): Promise<void> {
    await loader?.loadRemainingRecords();
    loader?.cancelLoad();
    loader = undefined;
    store.dispatch(loadCompleted());
    if (subscriptions.length > 0) queueCompaction();
  }

  function captureChanges(): ChangeSet {
    const changes = tracker.captureChanges(store.getState());
    loader?.overlayChanges(changes);
    return changes;
  }

  async function writeCheckpoint(): Promise<void> {
    const changes = captureChanges();
    await database.writeCheckpoint(getHeader(), listAllRecords(store.getState()));
    tracker.markWritten(changes);
  }

  async function writeChanges(): Promise<void> {
    await launchLoad;
    // iOS drops a key that it failed to read from its in-memory manifest; a write would make that permanent.
    await reader.waitUntilIdle();
    while (isDeletionPending) {
      isDeletionPending = false;
      await database.deleteAllValues(getHeader()).catch((error: unknown) => {
        isDeletionPending = true;
        throw error;
      });
    }

    const changes = captureChanges();
    if (fitsInLog(changes)) {
      await database.commitChanges(getHeader(), changes);
      tracker.markWritten(changes);
      // A cleared history leaves the disk at once; other deleted records leave it in idle time.
      if (changes.scans.size > 0 && store.getState().scans.length === 0) await compactLog();
      return;
    }
    await completeLoad;
    if (isDeletionPending) return writeChanges();
    await writeCheckpoint().catch(async (error: unknown) => {
      // On a full disk, this frees the space that the retry of a large deletion needs.
      await database.dropDeletedChunks(changes);
      throw error;
    });
  }

  async function compactLog(): Promise<void> {
    // After a failure the log is still complete, so there is nothing to report.
    if (!loader && !isDeletionPending && database.isCheckpointDue()) await writeCheckpoint().catch(() => undefined);
  }

  function queueCompaction(): void {
    void scheduler.runExclusive(compactLog);
  }

  const replaceUserData: Persistence['replaceUserData'] = async (buildData, onProgress) => {
    try {
      if (isDeletionPending) await writeChanges();
      const initialState = store.getState();
      const data = buildData(initialState);
      await database.writeCheckpoint({ ...getHeader(), settings: data.settings }, listAllRecords(data), onProgress);
      if (isDeletionPending) return false;
      tracker = createChangeTracker(data);
      const state = store.getState();
      store.dispatch(userDataReplaced(isSameUserData(state, initialState) ? data : buildData(state)));
      return true;
    } catch {
      // Restores the previous root if the rejected write reached the disk.
      void scheduler.requestWrite();
      return false;
    }
  };

  const handleAction: ActionListener = (action, state, previousState) => {
    const isDeletion = allDataDeleted.match(action);
    isDeletionPending ||= isDeletion;
    if (isDeletion && state.storage.loadPhase !== 'starting') {
      loader?.cancelLoad();
      tracker = createChangeTracker(state);
    }
    const isNoticeChanged = state.storage.damageNotice !== previousState.storage.damageNotice;
    if (isDeletion || isNoticeChanged || !isSameUserData(state, previousState)) void scheduler.requestWrite();
  };

  function retryFailedWrite(): void {
    if (store.getState().storage.hasWriteFailed) void scheduler.requestWrite();
  }

  return {
    start: () => {
      tracker = createChangeTracker(store.getState());
      subscriptions = [store.subscribeToActions(handleAction), device.subscribeToAppState(retryFailedWrite)];
      launchLoad = loadLaunchData();
      completeLoad = launchLoad.then(loadRemainingRecords);
    },
    stop: () => {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      scheduler.stopTimers();
    },
    loadProduct: async (barcode) => {
      await launchLoad;
      await loader?.loadProduct(barcode);
    },
    waitUntilLoaded: () => completeLoad,
    flushWrites: scheduler.requestWrite,
    replaceUserData: async (buildData, onProgress) => {
      await completeLoad;
      return scheduler.runExclusive(() => replaceUserData(buildData, onProgress));
    },
    resolveReadFailure: reader.resolveFailure,
  };
}
