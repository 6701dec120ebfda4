import { checkInventory } from '../../src/scoring/checkInventory';
import { userDataReplaced } from '../../src/store/dataEvents';
import { prefetchLabels } from '../../src/store/inventory/prefetchLabels';
import { groupInventory } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { advanceTime, startApp } from '../lookup/support';

jest.useFakeTimers();

test.each([
  ['a finished prefetch leaves the filters no label to read', false],
  ['an aborted prefetch leaves the labels to the filters', true],
])('%s', async (_description, isAborted) => {
  const { store } = await startApp();
  const readText = jest.fn(() => 'Water, milk');
  const product = Object.freeze(Object.defineProperty(buildProduct(), 'ingredientsText', { get: readText }));
  const products = { [product.barcode]: product };
  const inventory = [buildInventoryItem({ barcode: product.barcode })];
  store.dispatch(userDataReplaced({ products, inventory }));

  const controller = new AbortController();
  void store.dispatch(prefetchLabels(controller.signal));
  if (isAborted) controller.abort();
  await advanceTime(2000);
  readText.mockClear();

  const runCheck = (check) => checkInventory(groupInventory(inventory), products, check, 'none', async () => {});
  expect((await runCheck({ kind: 'allergen', allergen: 'milk' })).flagged).toHaveLength(1);
  expect((await runCheck({ kind: 'caution' })).unflagged).toHaveLength(1);
  expect(readText.mock.calls.length > 0).toBe(isAborted);
});
