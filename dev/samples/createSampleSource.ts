import type { ProductSource } from '../../src/types/productSource';

export function createSampleSource(realSource: ProductSource): ProductSource {
  return realSource;
}
