import { deleteItem, saveItem } from '../../src/store/inventory/itemThunks';
import { BARCODE, startInventory } from './startInventory';

const MILK = { barcode: undefined, name: 'Milk', quantity: 1, unit: 'pcs', reminderLeadDays: 3 };

test('name, unit and threshold apply to every date of the product', async () => {
  const { dispatch, getState } = await startInventory({ ...MILK, id: 'first' }, { ...MILK, expiryDate: '2027-03-23' });
  const productFields = { name: 'Oat drink', unit: 'bottle', lowStockThreshold: 4 };
  dispatch(saveItem({ ...MILK, ...productFields }, { itemId: 'first' }));
  expect(getState().inventory).toMatchObject([productFields, { ...productFields, expiryDate: '2027-03-23' }]);
  dispatch(saveItem(MILK, { itemId: 'first' }));
  expect(getState().inventory.map((item) => item.lowStockThreshold)).toEqual([undefined, undefined]);
});

test.each([{ groupKey: BARCODE }, {}])('adding to existing stock with target %j keeps its unit', async (target) => {
  const { dispatch, getGroups } = await startInventory({ quantity: 2, unit: 'pack' });
  dispatch(saveItem({ ...MILK, barcode: BARCODE, unit: 'box' }, target));
  expect(getGroups()).toMatchObject([{ total: 3, unit: 'pack' }]);
});

test('a new item joins the product of the same name and keeps its threshold and notes', async () => {
  const { dispatch, getGroups } = await startInventory({ ...MILK, lowStockThreshold: 5, notes: 'Whole' });
  dispatch(saveItem({ ...MILK, name: 'milk' }));
  dispatch(saveItem({ ...MILK, quantity: 2 }));
  expect(getGroups()).toMatchObject([{ total: 4, threshold: 5 }]);
  expect(
    getGroups()[0]
      .items.map((item) => [item.quantity, item.notes])
      .sort(),
  ).toEqual([
    [1, 'Whole'],
    [3, undefined],
  ]);
});

test('renaming a product to the name of another merges them and loses no pack', async () => {
  const { dispatch, getGroups, listPacks } = await startInventory(
    { ...MILK, expiryDate: '2027-03-01' },
    { ...MILK, name: 'Mlk', expiryDate: '2027-03-02' },
    { ...MILK, name: 'Mlk', id: 'misspelled' },
  );
  dispatch(saveItem(MILK, { itemId: 'misspelled' }));
  expect(getGroups()).toHaveLength(1);
  expect(listPacks()).toEqual([
    [1, '2027-03-01'],
    [1, '2027-03-02'],
    [1, undefined],
  ]);
});

test('deleting one date keeps the others and the low-stock flag', async () => {
  const { dispatch, getState } = await startInventory(
    { id: 'first', lowStockThreshold: 2, lowStockNotified: true },
    { id: 'second', lowStockThreshold: 2 },
  );
  dispatch(deleteItem('first'));
  expect(getState().inventory).toMatchObject([{ id: 'second', lowStockNotified: true }]);
});
