import { REQUEST_TIMEOUT_MS } from '../../src/config/productDatabases';
import { fetchedProductSchema, type Product } from '../../src/types/product';
import type { FetchFailureCause, FetchOutcome, ProductDatabase } from '../../src/types/productSource';

/** Reports a miss for every barcode that `addProduct` has not received. */
export function createFakeProductSource() {
  const products = new Map<string, Product>();
  const source = {
    requests: [] as { database: ProductDatabase; barcode: string; time: number }[],
    /** Delay of every response. A value above the request timeout ends in a `timeout` failure. */
    latencyMs: 0,
    /** Failures by barcode, by database, or under `*` for every request. */
    failures: new Map<string, FetchFailureCause>(),
    /** Serves the fetched fields of `product` from the database that `product.source` names. */
    addProduct(product: Product) {
      products.set(product.barcode, product);
    },
    removeProduct(barcode: string) {
      products.delete(barcode);
    },
    async fetchProduct(database: ProductDatabase, barcode: string): Promise<FetchOutcome> {
      const { latencyMs, failures, requests } = source;
      requests.push({ database, barcode, time: Date.now() });
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, REQUEST_TIMEOUT_MS)));
      if (latencyMs > REQUEST_TIMEOUT_MS) return { kind: 'failed', cause: 'timeout' };
      const cause = failures.get(barcode) ?? failures.get(database) ?? failures.get('*');
      if (cause) return { kind: 'failed', cause };
      const product = products.get(barcode);
      if (product?.source !== database) return { kind: 'notFound' };
      return { kind: 'found', product: fetchedProductSchema.parse(product) };
    },
  };
  return source;
}
