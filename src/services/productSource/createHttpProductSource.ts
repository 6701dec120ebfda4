import { create as createHttpClient } from 'axios';
import type { ProductDatabase, ProductSource } from '../../types/productSource';
import { parseProductResponse } from './parseProductResponse';
import { REQUESTED_FIELDS } from './responseSchema';

interface Options {
  origins: Record<ProductDatabase, string>;
  timeoutMs: number;
  platformHeaders: Record<string, string>;
}

export function createHttpProductSource({ origins, timeoutMs, platformHeaders }: Options): ProductSource {
  const client = createHttpClient({
    validateStatus: null,
    // React Native stores and sends cookies unless this is false.
    withCredentials: false,
    // iOS and browsers send the user's languages unless Accept-Language is set.
    headers: { Accept: 'application/json', 'Accept-Language': '*', ...platformHeaders },
  });
  const fields = REQUESTED_FIELDS.join(',');

  return {
    fetchProduct: async (database, barcode) => {
      const path = `/api/v2/product/${encodeURIComponent(barcode)}.json?fields=${fields}`;
      // On iOS the `timeout` option limits only the idle time, so a slow response could outlast it.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const { status, data } = await client.get<unknown>(origins[database] + path, { signal: controller.signal });
        if (status === 200 || status === 404) return parseProductResponse(data, database);
        return { kind: 'failed', cause: status === 429 ? 'rateLimited' : 'server' };
      } catch {
        return { kind: 'failed', cause: controller.signal.aborted ? 'timeout' : 'network' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
