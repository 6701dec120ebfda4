import { saveItem } from '../../src/store/inventory/itemThunks';
import { addPack, consumePack } from '../../src/store/inventory/packThunks';
import {
  addShoppingLine,
  dismissEntry,
  restockEntry,
  revertDismissal,
  revertRestock,
  setEntryCount,
} from '../../src/store/shopping/shoppingThunks';
import { buildShoppingList, parseLineText } from '../../src/utils/shoppingList';
import { BARCODE, startInventory } from './startInventory';

const YESTERDAY = '2027-03-09';

async function startShopping(...packs) {
  const inventory = await startInventory(...packs);
  const listEntries = () =>
    buildShoppingList(
      inventory.getGroups(),
      inventory.getState().shoppingLines,
      '2027-03-10',
      ({ name }) => name || 'Milk',
    );
  return { ...inventory, listEntries };
}

test.each([
  ['low', { quantity: 1, lowStockThreshold: 3 }, [[4, undefined]]],
  ['finished', { quantity: 0, expiryDate: YESTERDAY }, [[1, undefined]]],
  [
    'expired',
    { quantity: 2, expiryDate: YESTERDAY },
    [
      [2, YESTERDAY],
      [1, undefined],
    ],
  ],
])('ticking a line for a product that is %s restocks it and removes the line', async (reason, pack, expectedPacks) => {
  const { dispatch, listEntries, listPacks } = await startShopping(pack);
  const [entry] = listEntries();
  const change = dispatch(restockEntry(entry));
  expect(listEntries()).toEqual([]);
  expect(listPacks()).toEqual(expectedPacks);
  dispatch(revertRestock(entry, change));
  expect(listEntries()).toMatchObject([{ reason, group: { total: pack.quantity } }]);
});

test('an expired pack beside enough fresh stock makes no line', async () => {
  const { listEntries } = await startShopping({ expiryDate: YESTERDAY }, { expiryDate: '2027-03-10' });
  expect(listEntries()).toEqual([]);
});

test('a finished product with a warranty is listed only if it has a threshold', async () => {
  const pack = { barcode: undefined, quantity: 0, warrantyEndDate: '2029-01-01' };
  const { listEntries } = await startShopping(
    { ...pack, name: 'Drill' },
    { ...pack, name: 'Bulb', lowStockThreshold: 0 },
  );
  expect(listEntries()).toMatchObject([{ name: 'Bulb' }]);
});

test.each([
  ['finished', { quantity: 0 }],
  ['low', { quantity: 1, lowStockThreshold: 3 }],
  ['expired', { quantity: 2, expiryDate: '2020-01-01' }],
])('dismissing a product that is %s keeps the item, and undo lists it again', async (reason, pack) => {
  const { dispatch, getState, listEntries } = await startShopping(pack);
  const [entry] = listEntries();
  dispatch(dismissEntry(entry));
  expect(listEntries()).toEqual([]);
  expect(getState().inventory).toMatchObject([pack]);
  dispatch(revertDismissal(entry));
  expect(listEntries()).toMatchObject([{ reason, count: entry.count }]);
});

test('a dismissal lasts through edits and a partial restock, until the product runs short again', async () => {
  const draft = { barcode: BARCODE, name: '', unit: 'pcs', quantity: 1, lowStockThreshold: 1, reminderLeadDays: 3 };
  const { dispatch, listEntries } = await startShopping({ ...draft, id: 'milk' });
  dispatch(dismissEntry(listEntries()[0]));
  const edit = saveItem({ ...draft, notes: 'Whole' }, { itemId: 'milk' });
  for (const action of [edit, consumePack(BARCODE), addPack(draft), addPack(draft)]) {
    dispatch(action);
    expect(listEntries()).toEqual([]);
  }
  dispatch(consumePack(BARCODE));
  expect(listEntries()).toMatchObject([{ reason: 'low' }]);
});

test('one dismissal removes a line that is both typed and automatic', async () => {
  const { dispatch, listEntries } = await startShopping({ quantity: 0 });
  dispatch(addShoppingLine('milk'));
  const [entry] = listEntries();
  dispatch(dismissEntry(entry));
  expect(listEntries()).toEqual([]);
  dispatch(revertDismissal(entry));
  expect(listEntries()).toMatchObject([{ reason: 'finished', line: { text: 'milk' } }]);
});

test('a ticked typed line becomes an item, and undo restores the line and removes the item', async () => {
  const { dispatch, getState, listEntries } = await startShopping();
  dispatch(addShoppingLine('Bananas'));
  dispatch(setEntryCount(listEntries()[0], 6));
  const [entry] = listEntries();
  const change = dispatch(restockEntry(entry));
  expect(getState()).toMatchObject({ inventory: [{ name: 'Bananas', quantity: 6 }], shoppingLines: [] });
  dispatch(revertRestock(entry, change));
  expect(getState()).toMatchObject({ inventory: [], shoppingLines: [{ text: 'Bananas', count: 6 }] });
});

test('a typed line with the name of a product is one line that restocks that product', async () => {
  const { dispatch, getState, listEntries } = await startShopping({ quantity: 0 });
  dispatch(addShoppingLine('milk'));
  expect(listEntries()).toHaveLength(1);
  dispatch(restockEntry(listEntries()[0]));
  expect(getState()).toMatchObject({ inventory: [{ barcode: BARCODE, quantity: 1 }], shoppingLines: [] });
});

test('a typed line that differs from a product by an accent is a separate line', async () => {
  const { dispatch, listEntries } = await startShopping({ name: 'Pâte', quantity: 0 });
  expect(parseLineText('Pâté', listEntries())).toEqual({ kind: 'valid', text: 'Pâté' });
  dispatch(addShoppingLine('Pâté'));
  expect(listEntries().map(({ name }) => name)).toEqual(['Pâté', 'Pâte']);
});

test('the number chosen for a product is suggested again', async () => {
  const { dispatch, listEntries } = await startShopping({ expiryDate: YESTERDAY });
  dispatch(setEntryCount(listEntries()[0], 2));
  dispatch(restockEntry(listEntries()[0]));
  [1, 2, 3].forEach(() => dispatch(consumePack(BARCODE)));
  expect(listEntries()).toMatchObject([{ reason: 'finished', count: 2 }]);
});

test.each([
  ['empty', '  '],
  ['tooLong', 'x'.repeat(81)],
  ['duplicate', ' MILK '],
])('typed text is refused as %s', (error, text) => {
  expect(parseLineText(text, [{ key: 'milk', name: 'Milk', unit: 'pcs', count: 1 }])).toEqual({
    kind: 'invalid',
    error,
  });
});
