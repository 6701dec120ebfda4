import { resumePendingLookup } from '../../src/store/lookup/resumePendingLookup';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';

test('opening a product looks it up only while it has no result', async () => {
  const { store, services } = await startStore();
  const product = buildProduct();
  services.productSource.addProduct(product);
  for (let openCount = 0; openCount < 2; openCount += 1) {
    await store.dispatch(resumePendingLookup(product.barcode));
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  expect(store.getState().products[product.barcode].status).toBe('found');
  expect(services.productSource.requests).toHaveLength(1);
});
