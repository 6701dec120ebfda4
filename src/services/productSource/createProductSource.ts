import type { ProductSource } from '../../types/productSource';

export function createProductSource(): ProductSource {
  return { fetchProduct: async () => ({ kind: 'failed', cause: 'network' }) };
}
