import { saveScan } from '../../src/store/scans/scanThunks';
import { createFakeServices, startStore } from '../support/startStore';

export const BARCODE = '4006381333931';
export const DAY_MS = 24 * 60 * 60_000;

export function appendCheckDigit(digits: string) {
  const sum = [...digits].reverse().reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export function buildBarcodes(count: number) {
  return Array.from({ length: count }, (_, index) => appendCheckDigit(String(952_111_111_000 + index)));
}

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the store. Requires fake timers. */
export async function startApp(services = createFakeServices()) {
  const startup = startStore(services);
  await advanceTime(100);
  const { store } = await startup;
  return {
    store,
    services,
    source: services.productSource,
    getProduct: (barcode = BARCODE) => store.getState().products[barcode],
    getProgress: (barcode = BARCODE) => store.getState().lookups[barcode],
    async scanBarcode(barcode = BARCODE, { isOnScreen = true } = {}) {
      const entry = await store.dispatch(saveScan(barcode, { isOnScreen }));
      await advanceTime();
      return entry;
    },
    async restartApp() {
      await advanceTime(100);
      store.stopWorkers();
      return startApp(services);
    },
  };
}
