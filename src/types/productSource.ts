import type { FetchedProduct } from './product';

export type ProductDatabase = 'food' | 'beauty';

export type FetchFailureCause = 'network' | 'timeout' | 'rateLimited' | 'server';

export type FetchOutcome =
  { kind: 'found'; product: FetchedProduct } | { kind: 'notFound' } | { kind: 'failed'; cause: FetchFailureCause };

export interface ProductSource {
  /** Sends one request to one database. Never rejects. */
  fetchProduct(database: ProductDatabase, barcode: string): Promise<FetchOutcome>;
}
