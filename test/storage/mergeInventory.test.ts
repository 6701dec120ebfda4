import * as fc from 'fast-check';
import { mergeInventory } from '../../src/store/backup/mergeInventory';
import { userDataReplaced } from '../../src/store/dataEvents';
import { deleteItem, saveItem } from '../../src/store/inventory/itemThunks';
import { addPack, consumePack, setPackExpiry } from '../../src/store/inventory/packThunks';
import { sortItems } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { BARCODE, startInventory } from '../inventory/startInventory';

const MARCH = '2027-03-01';
const APRIL = '2027-04-01';
const MILK = { barcode: undefined, name: 'Milk', quantity: 1, unit: 'pcs', reminderLeadDays: 3 };

/** Merges twice, and checks that the second merge changes nothing. */
function mergeTwice(current, restored) {
  const merged = mergeInventory(current, restored);
  expect(mergeInventory(merged, restored)).toEqual(merged);
  return merged;
}

function listStock(items) {
  return sortItems(items).flatMap(({ quantity, expiryDate }) => (quantity > 0 ? [[quantity, expiryDate]] : []));
}

test('packs that were given a date after the backup count once, in either direction', async () => {
  const { dispatch, getState } = await startInventory();
  const changes = [1, 2].map(() => dispatch(addPack({ barcode: BARCODE })));
  const backup = getState().inventory;
  dispatch(setPackExpiry(changes, MARCH));
  expect(mergeTwice(getState().inventory, backup)).toEqual(getState().inventory);
  expect(mergeTwice(backup, getState().inventory)).toMatchObject([{ quantity: 2, expiryDate: MARCH }]);
});

test('a date that was used up stays used up, and a deleted one comes back', async () => {
  const { dispatch, getState } = await startInventory({ expiryDate: MARCH }, { id: 'april', expiryDate: APRIL }, {});
  const backup = getState().inventory;
  dispatch(consumePack(BARCODE));
  dispatch(deleteItem('april'));
  expect(listStock(mergeTwice(getState().inventory, backup))).toEqual([
    [1, APRIL],
    [1, undefined],
  ]);
});

test('an item merged into another product counts once after further edits, and its notes and warranty return', async () => {
  const details = { notes: 'Receipt in the drawer', warrantyEndDate: APRIL };
  const { dispatch, getState } = await startInventory(
    { ...MILK, id: 'milk' },
    { ...MILK, ...details, id: 'misspelled', name: 'Mlk' },
  );
  const backup = getState().inventory;
  dispatch(saveItem(MILK, { itemId: 'misspelled' }));
  dispatch(saveItem({ ...MILK, quantity: 2, lowStockThreshold: 1 }, { itemId: 'milk' }));
  expect(mergeTwice(getState().inventory, backup)).toMatchObject([
    { name: 'Milk', quantity: 2 },
    { name: 'Milk', quantity: 0, ...details },
  ]);
});

test('a new phone gets the dated packs of the backup, and a pack entered again counts once', async () => {
  const product = { barcode: BARCODE, name: 'Jam', unit: 'jar', lowStockThreshold: 1 };
  const backup = [
    buildInventoryItem({ ...product, quantity: 2, expiryDate: MARCH, notes: 'Cellar' }),
    buildInventoryItem({ ...product, quantity: 3, expiryDate: APRIL }),
  ];
  const { dispatch, getState } = await startInventory();
  dispatch(addPack({ barcode: BARCODE }));
  dispatch(addPack({ barcode: BARCODE, expiryDate: MARCH }));
  expect(sortItems(mergeTwice(getState().inventory, backup))).toMatchObject([
    { ...product, quantity: 2, expiryDate: MARCH, notes: 'Cellar' },
    { quantity: 3, expiryDate: APRIL },
    { quantity: 1, expiryDate: undefined },
  ]);
});

describe('two phones that started from the same items', () => {
  const packs = [
    { id: 'march', expiryDate: MARCH, updatedAt: '2020-01-01T10:00:00.000Z' },
    { id: 'april', expiryDate: APRIL, updatedAt: '2020-01-01T10:00:00.000Z' },
  ];

  test('keep what one added while the other used up a date', async () => {
    const [first, second] = [await startInventory(...packs), await startInventory(...packs)];
    first.dispatch(addPack({ barcode: BARCODE }));
    first.dispatch(addPack({ barcode: BARCODE, expiryDate: APRIL }));
    second.dispatch(consumePack(BARCODE));
    expect(listStock(mergeTwice(second.getState().inventory, first.getState().inventory))).toEqual([
      [2, APRIL],
      [1, undefined],
    ]);
  });

  test('keep the product as finished when each used up another date', async () => {
    const [first, second] = [await startInventory(...packs), await startInventory(...packs)];
    first.dispatch(consumePack(BARCODE));
    second.dispatch(saveItem({ ...MILK, barcode: BARCODE, name: '', quantity: 0 }, { itemId: 'april' }));
    expect(mergeTwice(first.getState().inventory, second.getState().inventory)).toMatchObject([{ quantity: 0 }]);
  });
});

test('merging any earlier state of the same phone changes no stock', async () => {
  const { dispatch, getState } = await startInventory();
  const step = fc.tuple(fc.constantFrom('add', 'consume', 'setExpiry'), fc.constantFrom(undefined, MARCH, APRIL));
  const property = fc.property(fc.array(step, { maxLength: 20, size: 'max' }), (steps) => {
    dispatch(userDataReplaced({ inventory: [] }));
    let changes = [];
    const backups = steps.map(([action, expiryDate]) => {
      if (action === 'add') changes.push(dispatch(addPack({ barcode: BARCODE, expiryDate })));
      else if (action === 'consume') dispatch(consumePack(BARCODE));
      else changes = dispatch(setPackExpiry(changes.slice(-2), expiryDate));
      return getState().inventory;
    });
    const { inventory } = getState();
    for (const backup of backups) expect(listStock(mergeTwice(inventory, backup))).toEqual(listStock(inventory));
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
