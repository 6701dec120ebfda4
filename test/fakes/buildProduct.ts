import type { Product } from '../../src/types/product';
import { createPendingProduct } from '../../src/utils/productFields';

/** A complete food with no score factor, unless `overrides` adds one. */
export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...createPendingProduct('4006381333931'),
    status: 'found',
    source: 'food',
    name: 'Rice pudding',
    language: 'en',
    ingredientsText: 'Water, rice',
    nutriments: { energyKcal: 90, fat: 1, satFat: 0.2, sugars: 2, salt: 0.1, protein: 2, fibre: 1 },
    fetchedAt: new Date().toISOString(),
    ...overrides,
  };
}
