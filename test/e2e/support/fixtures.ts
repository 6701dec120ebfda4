import { test as base, expect, type Request, type Route } from '@playwright/test';

type Database = 'food' | 'beauty';

/** The two product databases, answered in the test process. Every other non-loopback request is aborted. */
class ProductApiStub {
  readonly requests: { database: Database; barcode: string; request: Request }[] = [];
  readonly abortedUrls: string[] = [];
  /** When set, answers every product request instead of the stored records. */
  override?: (route: Route, respondNormally: () => Promise<void>) => Promise<void> | void;
  isOffline = false;
  private readonly records = new Map<string, object>();

  /** Stores `product`, the `product` object of an API v2 response. Leading zeros in `barcode` are ignored. */
  addProduct(barcode: string, product: object, database: Database = 'food') {
    this.records.set(`${database}/${Number(barcode)}`, product);
  }

  async handleRoute(route: Route) {
    const url = route.request().url();
    const match = /^https:\/\/world\.open(food|beauty)facts\.org\/api\/v2\/product\/(\d+)\.json/.exec(url);
    if (!match) this.abortedUrls.push(url);
    if (!match || this.isOffline) return route.abort('internetdisconnected');

    const [, database, barcode] = match;
    this.requests.push({ database: database as Database, barcode, request: route.request() });
    const respondNormally = () => {
      const product = this.records.get(`${database}/${Number(barcode)}`);
      return route.fulfill({
        status: product ? 200 : 404,
        headers: { 'access-control-allow-origin': '*' },
        json: product
          ? { code: barcode, status: 1, product }
          : { code: barcode, status: 0, status_verbose: 'product not found' },
      });
    };
    return this.override ? this.override(route, respondNormally) : respondNormally();
  }
}

export const test = base.extend<{ productApi: ProductApiStub; setOffline: (isOffline: boolean) => Promise<void> }>({
  productApi: [
    async ({ context }, runTest) => {
      const stub = new ProductApiStub();
      const uncaughtErrors: string[] = [];
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().message));
      await context.route(
        (url) => url.protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(url.hostname),
        (route) => stub.handleRoute(route),
      );
      await runTest(stub);
      expect(uncaughtErrors).toEqual([]);
      expect(
        stub.abortedUrls.filter((url) => !/^https:\/\/(images|static)\.open(food|beauty)facts\.org\//.test(url)),
      ).toEqual([]);
    },
    { auto: true },
  ],
  setOffline: async ({ context, productApi }, runTest) => {
    await runTest(async (isOffline) => {
      productApi.isOffline = isOffline;
      await context.setOffline(isOffline);
    });
  },
});

export { expect };
