import { editProduct, renameProduct } from '../../src/store/products/productThunks';
import { startStore } from '../support/startStore';

test('accepting a suggested name keeps the type that the user chose', async () => {
  const barcode = '2406024004501';
  const { store } = await startStore();
  await store.dispatch(editProduct({ barcode, name: '', type: 'general' }));
  await store.dispatch(renameProduct(barcode, 'Olive soap'));
  expect(store.getState().products[barcode]).toMatchObject({ userName: 'Olive soap', userType: 'general' });
});
