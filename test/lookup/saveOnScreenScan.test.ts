import { MAX_OPENING_DELAY_MS } from '../../src/config/lookupTiming';
import { saveOnScreenScan } from '../../src/store/scans/scanThunks';
import { buildProduct } from '../fakes/buildProduct';
import { advanceTime, BARCODE, startApp } from './support';

jest.useFakeTimers();

/** Returns the fake time that passes before the product opens, and the requests sent by then. */
async function openProduct({ store, services, source }: Awaited<ReturnType<typeof startApp>>, writeDelayMs: number) {
  services.keyValueStore.injectFault = () => new Promise((resolve) => setTimeout(resolve, writeDelayMs));
  const startTime = Date.now();
  const opening = store
    .dispatch(saveOnScreenScan(BARCODE))
    .then(() => ({ delayMs: Date.now() - startTime, requestCount: source.requests.length }));
  await advanceTime(1000);
  return opening;
}

test('a new product opens as soon as its request has left', async () => {
  const app = await startApp();
  app.source.addProduct(buildProduct());
  const { delayMs, requestCount } = await openProduct(app, 10);
  expect(requestCount).toBe(1);
  expect(delayMs).toBeLessThan(MAX_OPENING_DELAY_MS);
});

test('stalled storage does not keep a new product from opening', async () => {
  expect(await openProduct(await startApp(), 60_000)).toEqual({ delayMs: MAX_OPENING_DELAY_MS, requestCount: 0 });
});

test('a cached product opens without waiting for the write', async () => {
  const app = await startApp();
  app.source.addProduct(buildProduct());
  await app.scanBarcode();
  expect((await openProduct(app, 60_000)).delayMs).toBe(0);
});
