import * as fc from 'fast-check';
import { userDataReplaced } from '../../src/store/dataEvents';
import { createQuantityStepper } from '../../src/store/inventory/createQuantityStepper';
import { selectQuantityAtHome } from '../../src/store/inventory/inventorySelectors';
import { deleteItem } from '../../src/store/inventory/itemThunks';
import { addPack, consumePack, revertPackChange, setPackExpiry } from '../../src/store/inventory/packThunks';
import { inventoryItemSchema, packChangeSchema, type PackChange } from '../../src/types/inventoryItem';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { BARCODE, startInventory } from './startInventory';

const EARLY = '2027-03-01';
const LATE = '2027-03-23';

afterEach(() => jest.restoreAllMocks());

describe('the − and + buttons', () => {
  test('acceptance check 9: Quantity floor', async () => {
    const { dispatch, listPacks } = await startInventory({ quantity: 0 });
    dispatch(createQuantityStepper().stepDown(BARCODE));
    expect(listPacks()).toEqual([[0, undefined]]);
  });

  test('+ is refused at 9999', async () => {
    const { dispatch, listPacks } = await startInventory({ quantity: 9999 });
    expect(dispatch(createQuantityStepper().stepUp(BARCODE))).toEqual({ kind: 'refused' });
    expect(listPacks()).toEqual([[9999, undefined]]);
  });

  test('+ straight after − restores every date', async () => {
    const { dispatch, listPacks } = await startInventory({ expiryDate: LATE }, { expiryDate: EARLY });
    const { stepDown, stepUp } = createQuantityStepper();
    [stepDown, stepDown, stepDown, stepUp, stepUp].forEach((step) => dispatch(step(BARCODE)));
    expect(listPacks()).toEqual([
      [1, EARLY],
      [1, LATE],
    ]);
  });

  test('+ later restocks a finished product without its old date, and reports that date', async () => {
    const { dispatch, listPacks } = await startInventory({ expiryDate: EARLY });
    const { stepDown, stepUp } = createQuantityStepper();
    dispatch(stepDown(BARCODE));
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 61_000);
    expect(dispatch(stepUp(BARCODE))).toMatchObject({ kind: 'undated', previousDate: EARLY });
    expect(listPacks()).toEqual([[1, undefined]]);
  });
});

describe('consumePack', () => {
  test('takes the soonest date first and undated packs last', async () => {
    const { dispatch, listPacks } = await startInventory({}, { expiryDate: LATE }, { expiryDate: EARLY });
    expect([1, 2, 3].map(() => dispatch(consumePack(BARCODE)).expiryDate)).toEqual([EARLY, LATE, undefined]);
    expect(listPacks()).toEqual([[0, undefined]]);
  });

  test.each([{ notes: 'Gift' }, { warrantyEndDate: '2030-01-01' }])(
    'keeps an emptied pack with %j',
    async (details) => {
      const { dispatch, getGroups } = await startInventory({ expiryDate: EARLY, ...details }, { expiryDate: LATE });
      dispatch(consumePack(BARCODE));
      expect(getGroups()[0].items).toMatchObject([{ quantity: 1 }, { quantity: 0, ...details }]);
    },
  );

  test('changes nothing for a product that is not at home', async () => {
    const { dispatch, getState } = await startInventory();
    expect(dispatch(consumePack(BARCODE))).toBeUndefined();
    expect(getState().inventory).toEqual([]);
  });
});

describe('addPack', () => {
  test('joins the same date only', async () => {
    const { dispatch, listPacks } = await startInventory({ expiryDate: EARLY });
    [EARLY, LATE, undefined].forEach((expiryDate) => dispatch(addPack({ barcode: BARCODE, expiryDate })));
    expect(listPacks()).toEqual([
      [2, EARLY],
      [1, LATE],
      [1, undefined],
    ]);
  });

  test('restocks a finished product with its name and notes but not its date', async () => {
    const { dispatch, getState } = await startInventory({ quantity: 0, expiryDate: EARLY, name: 'Oat', notes: 'Blue' });
    dispatch(addPack({ barcode: BARCODE }));
    expect(getState().inventory).toMatchObject([{ quantity: 1, expiryDate: undefined, name: 'Oat', notes: 'Blue' }]);
  });

  test('does not give a new pack the warranty of an old one', async () => {
    const { dispatch, getState } = await startInventory({ warrantyEndDate: LATE });
    dispatch(addPack({ barcode: BARCODE }));
    expect(getState().inventory.map((item) => item.warrantyEndDate)).toEqual([LATE, undefined]);
  });
});

test('the low-stock flag survives added and removed packs, and resets above the threshold', async () => {
  const { dispatch, getGroups } = await startInventory({
    expiryDate: EARLY,
    lowStockThreshold: 2,
    lowStockNotified: true,
  });
  dispatch(addPack({ barcode: BARCODE }));
  dispatch(consumePack(BARCODE));
  expect(getGroups()[0].items).toMatchObject([{ lowStockNotified: true, lowStockThreshold: 2, expiryDate: undefined }]);
  dispatch(addPack({ barcode: BARCODE }));
  dispatch(addPack({ barcode: BARCODE, expiryDate: LATE }));
  expect(getGroups()[0]).toMatchObject({ total: 3, isLow: false, lowStockNotified: false });
});

test('setPackExpiry dates the added packs only, and its result can be reverted', async () => {
  const { dispatch, listPacks } = await startInventory({ quantity: 3 });
  const additions = [1, 2].map(() => dispatch(addPack({ barcode: BARCODE })));
  const changes = dispatch(setPackExpiry(dispatch(setPackExpiry(additions, EARLY)), LATE));
  expect(listPacks()).toEqual([
    [2, LATE],
    [3, undefined],
  ]);
  changes.forEach((change) => dispatch(revertPackChange(change)));
  expect(listPacks()).toEqual([[3, undefined]]);
});

describe('revertPackChange', () => {
  test('removes a new product whose additions are undone oldest first', async () => {
    const { dispatch, getState } = await startInventory();
    const changes = [EARLY, LATE].map((expiryDate) => dispatch(addPack({ barcode: BARCODE, expiryDate })));
    changes.forEach((change) => dispatch(revertPackChange(change)));
    expect(getState().inventory).toEqual([]);
  });

  test('keeps a finished product whose restock is undone', async () => {
    const { dispatch, listPacks } = await startInventory({ quantity: 0 });
    dispatch(revertPackChange(dispatch(addPack({ barcode: BARCODE }))));
    expect(listPacks()).toEqual([[0, undefined]]);
  });

  test('restores a consumed date after its item was reused', async () => {
    const { dispatch, listPacks } = await startInventory({ expiryDate: EARLY });
    const change = dispatch(consumePack(BARCODE));
    dispatch(addPack({ barcode: BARCODE, expiryDate: LATE }));
    dispatch(revertPackChange(change));
    expect(listPacks()).toEqual([
      [1, EARLY],
      [1, LATE],
    ]);
  });

  test('takes another pack when the added one was consumed', async () => {
    const { dispatch, listPacks } = await startInventory({ quantity: 2, expiryDate: LATE });
    const change = dispatch(addPack({ barcode: BARCODE, expiryDate: EARLY }));
    dispatch(consumePack(BARCODE));
    dispatch(revertPackChange(change));
    expect(listPacks()).toEqual([[1, LATE]]);
  });

  test('does not bring back a deleted product', async () => {
    const { dispatch, getState } = await startInventory({ id: 'milk' });
    const change = dispatch(consumePack(BARCODE));
    dispatch(deleteItem('milk'));
    dispatch(revertPackChange(change));
    expect(getState().inventory).toEqual([]);
  });

  test('random changes keep the total and valid records, and undoing them restores every date', async () => {
    const { dispatch, getState, listPacks } = await startInventory();
    const steps = fc.array(fc.constantFrom('consume', 'consume', EARLY, LATE, undefined), { maxLength: 20 });
    const property = fc.property(steps, (operations) => {
      const inventory = [EARLY, LATE].map((expiryDate) => buildInventoryItem({ barcode: BARCODE, expiryDate }));
      dispatch(userDataReplaced({ inventory }));
      const changes: PackChange[] = [];
      let expectedTotal = 2;
      for (const operation of operations) {
        const isConsumption = operation === 'consume';
        const change = dispatch(
          isConsumption ? consumePack(BARCODE) : addPack({ barcode: BARCODE, expiryDate: operation }),
        );
        if (change) changes.unshift(packChangeSchema.parse(JSON.parse(JSON.stringify(change))));
        expectedTotal = Math.max(0, expectedTotal + (isConsumption ? -1 : 1));
        expect(selectQuantityAtHome(getState(), BARCODE)).toBe(expectedTotal);
        expect(inventoryItemSchema.array().safeParse(getState().inventory).error).toBeUndefined();
      }
      changes.forEach((change) => dispatch(revertPackChange(change)));
      expect(listPacks()).toEqual([
        [1, EARLY],
        [1, LATE],
      ]);
    });
    fc.assert(property, { seed: 6, numRuns: 100 });
  });
});
