import { REQUEST_TIMEOUT_MS } from '../../src/config/productDatabases';
import { parseProductResponse } from '../../src/services/productSource/parseProductResponse';
import type { ProductSource } from '../../src/types/productSource';
import { SAMPLES } from './sampleProducts';

/** Answers the sample barcodes through the real parser, and passes any other barcode to `realSource`. */
export function createSampleSource(realSource: ProductSource): ProductSource {
  const timedOutBarcodes = new Set<string>();
  return {
    fetchProduct: async (database, barcode) => {
      const sample = SAMPLES.find((candidate) => candidate.barcode === barcode);
      if (!sample) return realSource.fetchProduct(database, barcode);
      if (sample.failureCause) return { kind: 'failed', cause: sample.failureCause };
      if (sample.isSlow && !timedOutBarcodes.has(barcode)) {
        timedOutBarcodes.add(barcode);
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        return { kind: 'failed', cause: 'timeout' };
      }
      if (!sample.record || database !== (sample.database ?? 'food')) return { kind: 'notFound' };
      const product = { product_name: sample.name, lang: 'en', ...sample.record };
      return parseProductResponse({ status: 1, product }, database);
    },
  };
}
