import * as fc from 'fast-check';
import { restoreBackup } from '../../src/store/backup/restoreThunks';
import { saveBatchRead, undoBatchEntry } from '../../src/store/batch/batchThunks';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { deleteAllData } from '../../src/store/deleteAllData';
import { deleteItem } from '../../src/store/inventory/itemThunks';
import { addPack, consumePack } from '../../src/store/inventory/packThunks';
import { editProduct, rejectFetchedData } from '../../src/store/products/productThunks';
import { rootReducer, type RootState } from '../../src/store/rootReducer';
import { scanDeleted } from '../../src/store/scans/scansSlice';
import { clearHistory, saveScan } from '../../src/store/scans/scanThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { shoppingLineRemoved } from '../../src/store/shopping/shoppingLinesSlice';
import { addShoppingLine } from '../../src/store/shopping/shoppingThunks';
import { ALLERGENS } from '../../src/types/allergen';
import type { UserData } from '../../src/types/userData';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';
import { createDurabilityModel } from './createDurabilityModel';
import {
  buildBackup,
  buildBarcode,
  buildUserData,
  copyServices,
  getPersistence,
  getUserData,
  startStoreWith,
} from './support';

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const BARCODES = Array.from({ length: 12 }, (_, index) => buildBarcode(index));
const BACKUP = buildBackup(buildUserData(6, 4, 3));

function pickId(records: { id: string }[], index: number) {
  return records[index % records.length]?.id ?? 'absent';
}

const USER_ACTIONS = {
  scan: (index: number) => saveScan(BARCODES[index], { isOnScreen: true }),
  editProduct: (index: number) => editProduct({ barcode: BARCODES[index], name: `At ${Date.now()}`, type: 'general' }),
  rejectProduct: (index: number) => rejectFetchedData(BARCODES[index]),
  deleteScan: (index: number, state: RootState) => scanDeleted(pickId(state.scans, index)),
  addPack: (index: number) => addPack({ barcode: BARCODES[index % 3], expiryDate: `2030-01-1${index % 4}` }),
  consumePack: (index: number) => consumePack(BARCODES[index % 3]),
  readIntoBatch: (index: number) => saveBatchRead(index % 2 ? 'add' : 'consume', { barcode: BARCODES[index % 3] }),
  undoBatchEntry: (index: number, state: RootState) => undoBatchEntry(pickId(state.batch, index)),
  deleteItem: (index: number, state: RootState) => deleteItem(pickId(state.inventory, index)),
  addLine: (index: number) => addShoppingLine(`Line ${index}`),
  removeLine: (index: number, state: RootState) => shoppingLineRemoved(pickId(state.shoppingLines, index)),
  selectAllergen: (index: number) => settingsChanged({ allergens: [ALLERGENS[index]] }),
  clearHistory: () => clearHistory(),
  restore: (index: number) => restoreBackup(BACKUP, index % 2 ? 'merge' : 'replace'),
  deleteAllData: () => deleteAllData(),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('scan', 'scan', 'editProduct', 'addPack', ...Object.keys(USER_ACTIONS)),
  index: fc.nat(BARCODES.length - 1),
  /** Until the next action: `undefined` lets every pending operation finish, and a count interrupts them. */
  microtaskCount: fc.option(fc.nat(80), { nil: undefined, freq: 2 }),
  elapsedMs: fc.constantFrom(0, 0, 0, 400, 31_000),
});

/** One process. `faults[n]` applies to its storage operation `n`, and the process dies at the first one beyond. */
const processArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12 }),
  faults: fc.array(fc.constantFrom(...Array(12).fill(undefined), 'reject', 'rejectAfter'), {
    minLength: 5,
    maxLength: 70,
    size: 'max',
  }),
  /** The first of four consecutive reads that fail, which exceeds the automatic attempts. */
  failingReadIndex: fc.nat(30),
  freeSpace: fc.constantFrom(Infinity, Infinity, Infinity, 0, 3000),
});

const initialStates: { data: UserData; values: Map<string, string> }[] = [];
const totals = { processCount: 0, killCount: 0, faultCount: 0, acknowledgementCount: 0, suspendedLoadCount: 0 };

beforeAll(async () => {
  const chunkedData = buildUserData(310, 8, 3);
  for (const product of Object.values(chunkedData.products)) product.brand = 'x'.repeat(33_000);
  for (const app of [
    await startStore(),
    await startStoreWith(buildUserData(8, 6, 2)),
    await startStoreWith(chunkedData),
  ]) {
    app.store.stopWorkers();
    initialStates.push({ data: getUserData(app.store), values: app.services.keyValueStore.values });
  }
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

afterAll(() => jest.useRealTimers());

async function runPendingOperations(store: AppStore) {
  for (;;) {
    await new Promise((resolve) => setImmediate(resolve));
    if (!store.getState().storage.loadFailure) return;
    totals.suspendedLoadCount += 1;
    getPersistence(store).resolveReadFailure('retry');
  }
}

function startProcess(values: Map<string, string>, model, plan?) {
  const services = copyServices(values);
  const { keyValueStore } = services;
  for (const barcode of BARCODES.slice(2)) services.productSource.addProduct(buildProduct({ barcode }));
  let isAlive = true;
  let operationIndex = 0;
  let readIndex = 0;
  if (plan) {
    keyValueStore.capacity = keyValueStore.getUsedLength() + plan.freeSpace;
    keyValueStore.injectFault = (operation) => {
      if (isAlive && operationIndex === plan.faults.length) totals.killCount += 1;
      isAlive &&= operationIndex < plan.faults.length;
      if (!isAlive) return new Promise(() => undefined);
      const isFailingRead = operation === 'read' && Math.floor((readIndex++ - plan.failingReadIndex) / 4) === 0;
      const fault = isFailingRead ? 'reject' : plan.faults[operationIndex++];
      if (fault) totals.faultCount += 1;
      return fault;
    };
  }

  model.observeRestart();
  totals.processCount += 1;
  const store = createAppStore(services);
  store.replaceReducer((previousState, action) => {
    const state = rootReducer(previousState, action);
    if (isAlive) model.observeAction(action, previousState, state);
    return state;
  });
  const persistence = getPersistence(store);
  const { replaceUserData } = persistence;
  persistence.replaceUserData = (buildData) =>
    replaceUserData((current) => {
      const data = buildData(current);
      if (isAlive) model.observeRestoreAttempt(data);
      return data;
    });

  async function awaitAcknowledgement() {
    const flushTime = model.getTime();
    if (!(await persistence.flushWrites()) || !isAlive) return;
    model.acknowledgeWrites(flushTime);
    totals.acknowledgementCount += 1;
  }

  function killProcess() {
    isAlive = false;
    store.stopWorkers();
    jest.clearAllTimers();
    return new Map(keyValueStore.values);
  }
  return { store, awaitAcknowledgement, killProcess };
}

async function runSchedule(initialStateIndex: number, plans) {
  let { data, values } = initialStates[initialStateIndex];
  const model = createDurabilityModel(data);
  for (const plan of plans) {
    const { store, awaitAcknowledgement, killProcess } = startProcess(values, model, plan);
    await runPendingOperations(store);
    for (const { action, index, microtaskCount, elapsedMs } of plan.steps) {
      if (store.getState().storage.loadPhase === 'starting') break;
      void Promise.resolve(store.dispatch(USER_ACTIONS[action](index, store.getState()))).then(awaitAcknowledgement);
      if (microtaskCount === undefined) await runPendingOperations(store);
      for (let count = 0; count < microtaskCount; count += 1) await undefined;
      jest.advanceTimersByTime(elapsedMs);
    }
    values = killProcess();
  }

  const { store, killProcess } = startProcess(values, model);
  while (store.getState().storage.loadPhase !== 'complete') {
    await runPendingOperations(store);
    jest.advanceTimersByTime(400);
  }
  killProcess();
  expect(model.violations).toEqual([]);
  expect(store.getState().storage.damageNotice).toBeUndefined();
}

test(
  'no fault schedule loses an acknowledged change or brings back a deleted record',
  async () => {
    const plansArbitrary = fc.array(processArbitrary, { minLength: 2, maxLength: 4 });
    const initialStateArbitrary = fc.constantFrom(0, 0, 1, 1, 1, 2);
    await fc.assert(fc.asyncProperty(initialStateArbitrary, plansArbitrary, runSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      unbiased: true,
    });
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(SCHEDULE_COUNT / 10);
    if (process.env.FAULT_SCHEDULE_COUNT) console.log(totals);
  },
  60_000 + SCHEDULE_COUNT * 200,
);
