import { retryLookup } from '../../src/store/lookup/retryLookup';
import { buildProduct } from '../fakes/buildProduct';
import { advanceTime, BARCODE, buildBarcodes, DAY_MS, startApp } from './support';

jest.useFakeTimers();

function getMaxRequestsPerMinute(requests) {
  return Math.max(
    ...requests.map((first) => requests.filter(({ time }) => time >= first.time && time <= first.time + 60_000).length),
  );
}

async function scanKnownProducts(app, barcodes, options) {
  for (const barcode of barcodes) {
    app.source.addProduct(buildProduct({ barcode }));
    await app.scanBarcode(barcode, options);
  }
}

test('a batch of 30 resolves within the rate limit, and the scan on screen goes first', async () => {
  const app = await startApp();
  const barcodes = buildBarcodes(30);
  await scanKnownProducts(app, barcodes, { isOnScreen: false });
  expect(app.source.requests).toHaveLength(11);
  expect(app.getProgress(barcodes[29])).toEqual({ phase: 'queued' });

  await scanKnownProducts(app, [BARCODE], { isOnScreen: true });
  expect(app.getProduct().status).toBe('found');

  await advanceTime(125_000);
  expect(barcodes.filter((barcode) => app.getProduct(barcode).status !== 'found')).toEqual([]);
  expect(getMaxRequestsPerMinute(app.source.requests)).toBeLessThanOrEqual(14);
});

test('the rate limit holds across a restart', async () => {
  const app = await startApp();
  const barcodes = buildBarcodes(20);
  await scanKnownProducts(app, barcodes, { isOnScreen: true });
  const restartedApp = await app.restartApp();
  await restartedApp.scanBarcode();
  expect(app.source.requests).toHaveLength(14);
  await advanceTime(62_000);
  expect(restartedApp.getProduct(barcodes[19]).status).toBe('found');
});

test('slow background requests do not delay the scan on screen', async () => {
  const app = await startApp();
  app.source.latencyMs = 9000;
  await scanKnownProducts(app, buildBarcodes(5), { isOnScreen: false });
  app.source.latencyMs = 200;
  await scanKnownProducts(app, [BARCODE], { isOnScreen: true });
  await advanceTime(200);
  expect(app.getProduct().status).toBe('found');
});

test('nothing is sent for 60 s after HTTP 429, whatever the user does', async () => {
  const app = await startApp();
  app.source.failures.set('*', 'rateLimited');
  await scanKnownProducts(app, [BARCODE], { isOnScreen: true });
  app.source.failures.clear();
  const { store, services, getProduct, getProgress } = await app.restartApp();
  services.device.setForeground(true);
  await store.dispatch(retryLookup(BARCODE));
  await advanceTime(59_000);
  expect(app.source.requests).toHaveLength(1);
  expect(getProgress()).toEqual({ phase: 'failed', cause: 'rateLimited' });
  await advanceTime(1000);
  expect(getProduct().status).toBe('found');
});

test('the retry delay doubles up to five minutes', async () => {
  const { source, scanBarcode } = await startApp();
  source.failures.set('*', 'server');
  await scanBarcode();
  await advanceTime(910_000);
  const delays = source.requests.slice(1).map(({ time }, index) => (time - source.requests[index].time) / 1000);
  expect(delays).toEqual([10, 20, 40, 80, 160, 300, 300]);
});

test.each([
  ['the foreground', async (app) => app.services.device.setForeground(true)],
  ['the retry button', (app) => app.store.dispatch(retryLookup(BARCODE))],
  ['a reconnection', async (app) => [false, true].forEach(app.services.device.setConnected)],
  ['a launch', (app) => app.restartApp()],
])('%s retries a timed-out lookup at once', async (_name, triggerRetry) => {
  const app = await startApp();
  app.source.latencyMs = 9000;
  await scanKnownProducts(app, [BARCODE], { isOnScreen: true });
  await advanceTime(8000);
  expect(app.getProgress()).toEqual({ phase: 'failed', cause: 'timeout' });
  app.source.latencyMs = 0;
  const currentApp = (await triggerRetry(app)) ?? app;
  await advanceTime();
  expect(currentApp.store.getState().scans).toMatchObject([{ level: 'good' }]);
});

test('products that always fail do not block the others', async () => {
  const app = await startApp();
  const barcodes = buildBarcodes(30);
  barcodes.slice(0, 15).forEach((barcode) => app.source.failures.set(barcode, 'server'));
  await scanKnownProducts(app, barcodes, { isOnScreen: false });
  await advanceTime(125_000);
  expect(barcodes.filter((barcode) => app.getProduct(barcode).status === 'found')).toEqual(barcodes.slice(15));
  expect(getMaxRequestsPerMinute(app.source.requests)).toBeLessThanOrEqual(11);
});

test('setting the clock back does not suspend lookups', async () => {
  const app = await startApp();
  await scanKnownProducts(app, buildBarcodes(14), { isOnScreen: true });
  jest.setSystemTime(Date.now() - DAY_MS);
  await scanKnownProducts(app, [BARCODE], { isOnScreen: true });
  await advanceTime(62_000);
  expect(app.getProduct().status).toBe('found');
});

test('a damaged request log and a full disk do not prevent a lookup', async () => {
  const app = await startApp();
  app.services.keyValueStore.values.set('requestLog', '{"requests":');
  const restartedApp = await app.restartApp();
  app.services.keyValueStore.multiSet = () => Promise.reject(new Error('Disk full'));
  await scanKnownProducts(restartedApp, [BARCODE], { isOnScreen: true });
  expect(restartedApp.getProduct().status).toBe('found');
});
