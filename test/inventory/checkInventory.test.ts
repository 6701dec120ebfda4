import { checkInventory } from '../../src/scoring/checkInventory';
import { groupInventory } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';

const products = [
  { name: 'Spread', allergenTags: ['en:nuts'] },
  { name: 'Biscuits', traceTags: ['en:nuts'] },
  { name: 'Sweets', additives: ['en:e102'] },
  { name: 'Pâté', ingredientsText: 'Pork liver, salt' },
  { name: 'Rice' },
  { name: 'No list', ingredientsText: undefined },
  { name: 'Finished', allergenTags: ['en:nuts'] },
].map((fields, index) => buildProduct({ ...fields, barcode: `1000000${index}` }));
const groups = groupInventory([
  ...products.map(({ name, barcode }) => buildInventoryItem({ name, barcode, quantity: name === 'Finished' ? 0 : 1 })),
  buildInventoryItem({ name: 'Manual' }),
]);

async function runCheck(check, profile, checkedGroups = groups) {
  const productsByBarcode = Object.fromEntries(products.map((product) => [product.barcode, product]));
  const { flagged, unchecked } = await checkInventory(
    checkedGroups,
    productsByBarcode,
    check,
    profile,
    async () => undefined,
  );
  return { flagged: flagged.map(({ name }) => name).sort(), unchecked: unchecked.map(({ name }) => name).sort() };
}

test('the allergen check includes traces, skips finished products and reports those without data', async () => {
  expect(await runCheck({ kind: 'allergen', allergen: 'nuts' }, 'none')).toEqual({
    flagged: ['Biscuits', 'Spread'],
    unchecked: ['Manual', 'No list'],
  });
});

test('the name of an item without ingredient data can flag it and cannot clear it', async () => {
  const manualGroups = groupInventory(
    ['Hazelnuts', 'Kettle', 'Nut-free cake'].map((name) => buildInventoryItem({ name })),
  );
  expect(await runCheck({ kind: 'allergen', allergen: 'nuts' }, 'none', manualGroups)).toEqual({
    flagged: ['Hazelnuts'],
    unchecked: ['Kettle', 'Nut-free cake'],
  });
});

test('the caution check follows the profile and never clears a partial score', async () => {
  expect(await runCheck({ kind: 'caution' }, 'none')).toEqual({ flagged: [], unchecked: ['Manual', 'No list'] });
  expect((await runCheck({ kind: 'caution' }, 'child')).flagged).toEqual(['Sweets']);
  expect((await runCheck({ kind: 'caution' }, 'pregnancy')).flagged).toEqual(['Pâté']);
});
