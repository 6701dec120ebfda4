import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeFileExchange } from '../fakes/createFakeFileExchange';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeProductSource } from '../fakes/createFakeProductSource';
import { createFakeScheduler } from '../fakes/createFakeScheduler';

const runningStores: AppStore[] = [];

afterEach(() => runningStores.splice(0).forEach((store) => store.stopWorkers()));

export function createFakeServices() {
  return {
    keyValueStore: createFakeKeyValueStore(),
    productSource: createFakeProductSource(),
    notificationScheduler: createFakeScheduler(),
    fileExchange: createFakeFileExchange(),
    device: createFakeDevice(),
  };
}

/** Starts the real store and waits until it has loaded. To restart, call `stopWorkers` and pass the same `services`. */
export async function startStore(services = createFakeServices()) {
  const store = createAppStore(services);
  runningStores.push(store);
  await store.dispatch((_dispatch, _getState, { persistence }) => persistence.waitUntilLoaded());
  return { store, services };
}
