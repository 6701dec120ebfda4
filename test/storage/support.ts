import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import type { UserData } from '../../src/types/userData';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeServices, startStore } from '../support/startStore';

const FIRST_SCAN_TIME = Date.UTC(2024, 0, 1);
const launchedStores: AppStore[] = [];

afterEach(() => launchedStores.splice(0).forEach((store) => store.stopWorkers()));

export function getPersistence(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { persistence }) => persistence);
}

export function getUserData(store: AppStore): UserData {
  const { settings, products, scans, inventory, shoppingLines, batch } = store.getState();
  return { settings, products, scans, inventory, shoppingLines, batch };
}

export function buildBarcode(index: number) {
  return String(4_000_000_000_000 + index);
}

export function buildUserData(scanCount: number, productCount: number, itemCount: number): UserData {
  const createdAt = new Date(FIRST_SCAN_TIME).toISOString();
  const products = Array.from({ length: productCount }, (_, index) =>
    buildProduct({
      barcode: buildBarcode(index),
      name: `Crème ${index}`,
      ingredientsText: 'Water, rice, '.repeat(60),
      ...(index % 10 === 0 && { userName: `Edited ${index}`, editedAt: createdAt }),
    }),
  );
  return {
    settings: { ...DEFAULT_SETTINGS, disclaimerAccepted: true, allergens: ['peanuts'], avoidedTerms: ['palm oil'] },
    products: Object.fromEntries(products.map((product) => [product.barcode, product])),
    scans: Array.from({ length: scanCount }, (_, index) => ({
      id: `scan-${index}`.padEnd(36, 'x'),
      barcode: buildBarcode(index % productCount),
      scannedAt: new Date(FIRST_SCAN_TIME + index * 60_000).toISOString(),
      profileAtScan: 'none' as const,
      score: 100,
      level: 'good' as const,
    })).reverse(),
    inventory: Array.from({ length: itemCount }, (_, index) =>
      buildInventoryItem({ id: `item-${index}`, name: `Item ${index}`, quantity: 5, createdAt, updatedAt: createdAt }),
    ),
    shoppingLines: [{ id: 'line-0', text: 'Candles', createdAt }],
    batch: [],
  };
}

/** Fresh services over a copy of `values`, as after the process was killed. */
export function copyServices(values: Map<string, string>) {
  return { ...createFakeServices(), keyValueStore: createFakeKeyValueStore(new Map(values)) };
}

export async function startStoreWith(data: UserData) {
  const app = await startStore();
  expect(await getPersistence(app.store).replaceUserData(() => data)).toBe(true);
  await getPersistence(app.store).flushWrites();
  return app;
}

/** Starts a second store on what `app` has stored once its writes have settled. */
export async function restartStore({ store, services }: Awaited<ReturnType<typeof startStore>>) {
  await getPersistence(store).flushWrites();
  return startStore(copyServices(services.keyValueStore.values));
}

export function waitForPendingPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Like `startStore`, but returns as soon as the load has to wait for a timer or for the user. */
export async function launchStore(services: ReturnType<typeof createFakeServices>) {
  const store = createAppStore(services);
  launchedStores.push(store);
  await waitForPendingPromises();
  return { store, services };
}

export function buildBackup(data: UserData) {
  return { data, createdAt: undefined, invalidRecordCount: 0, areSettingsIntact: true };
}
