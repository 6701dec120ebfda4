import * as fc from 'fast-check';
import { filterGroups, getWarrantyEndDate, searchGroups } from '../../src/utils/inventoryFilters';
import { buildGroup, getGroupKey, getItemName, groupInventory } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';

const TODAY = '2027-03-10';
const buildGroups = (...items) => groupInventory(items.map(buildInventoryItem));
const listNames = (groups) => groups.map((group) => group.name);

test('items without a barcode are grouped by folded name and unit', () => {
  const groups = buildGroups(
    { name: 'Crème  fraîche' },
    { name: 'crème fraîche' },
    { name: 'Crème fraîche', unit: 'jar' },
  );
  expect(groups.map((group) => `${group.total} ${group.unit}`).sort()).toEqual(['1 jar', '2 pcs']);
});

test.each([
  ['Pâte', 'Pâté', 2],
  ['Sıra', 'Şıra', 2],
  ['Pâté', ' PÂTÉ ', 1],
  ['Pâté', 'Pa\u0302te\u0301', 1],
  ['İncir', 'incir', 1],
  ['Ispanak', 'ıspanak', 1],
  ['Soße', 'SOSSE', 1],
])('the names %j and %j form %i group(s)', (first, second, expectedCount) => {
  expect(buildGroups({ name: first }, { name: second })).toHaveLength(expectedCount);
});

test('the soonest expiry sorts first, then undated and then finished products', () => {
  const groups = buildGroups(
    { name: 'Finished', quantity: 0, expiryDate: '2020-01-01' },
    { name: 'Undated' },
    { name: 'Late', expiryDate: '2028-01-01' },
    { name: 'Soon', expiryDate: '2027-01-01' },
  );
  expect(listNames(groups)).toEqual(['Soon', 'Late', 'Undated', 'Finished']);
});

test('a change to one item leaves the references of the other groups', () => {
  const items = [1, 2, 3].map((day) => buildInventoryItem({ expiryDate: `2027-03-0${day}` }));
  const previousGroups = groupInventory(items);
  const groups = groupInventory([{ ...items[1], quantity: 5 }, items[2]]);
  expect(groups[0].total).toBe(5);
  expect(groups[1]).toBe(previousGroups[2]);
});

test('incremental grouping equals grouping from nothing after any edit, removal or reordering', () => {
  const item = fc
    .record({
      id: fc.constantFrom(...'abcdef'),
      name: fc.constantFrom('Milk', 'Rice', 'Tea'),
      quantity: fc.nat(2),
      expiryDate: fc.constantFrom(undefined, '2027-03-01', '2027-03-02'),
    })
    .map(buildInventoryItem);
  const versions = fc
    .array(item, { minLength: 10 })
    .chain((pool) => fc.array(fc.uniqueArray(fc.constantFrom(...pool), { selector: ({ id }) => id })));
  const property = fc.property(versions, (inventories) => {
    const incrementalGroups = inventories.map((items) => groupInventory(items));
    inventories.forEach((items, index) => {
      const groups = incrementalGroups[index];
      expect(groups.flatMap((group) => group.items)).toHaveLength(items.length);
      expect(groups).toEqual(
        groups.map(({ key }) => buildGroup(items.filter((member) => getGroupKey(member) === key))),
      );
      groupInventory([]);
      expect(groups).toEqual(groupInventory([...items]));
    });
  });
  fc.assert(property, { seed: 8, numRuns: 60 });
});

describe('filters', () => {
  const groups = buildGroups(
    { name: 'Milk', expiryDate: '2027-03-09', lowStockThreshold: 1 },
    { name: 'Milk', expiryDate: '2027-03-17', lowStockThreshold: 1 },
    { name: 'Ham', expiryDate: TODAY },
    { name: 'Eggs', expiryDate: '2027-03-18', lowStockThreshold: 1 },
    { name: 'Jam', expiryDate: '2027-03-01', quantity: 0 },
    { name: 'Kettle', warrantyEndDate: '2026-01-01' },
    { name: 'Kettle', warrantyEndDate: '2029-01-01' },
  );

  test.each([
    ['expired', ['Milk']],
    ['expiringSoon', ['Milk', 'Ham']],
    ['lowStock', ['Eggs', 'Jam']],
    ['warranties', ['Kettle']],
  ])('%s', (filter, expected) => {
    expect(listNames(filterGroups(groups, filter, TODAY))).toEqual(expected);
  });

  test('a running warranty is shown in preference to an expired one', () => {
    expect(getWarrantyEndDate(filterGroups(groups, 'warranties', TODAY)[0], TODAY)).toBe('2029-01-01');
  });
});

test('search ignores case, accents and word order, and finds a product name that arrives later', () => {
  const product = buildProduct({ name: 'Crème dessert', brand: 'Bonne' });
  const groups = buildGroups({ name: '', barcode: product.barcode }, { name: 'Tea' });
  expect(searchGroups(groups, 'creme', {}, 'en')).toEqual([]);
  const matches = searchGroups(groups, ' bonne CREME ', { [product.barcode]: product }, 'en');
  expect(matches.map((group) => getItemName(group, product, 'en'))).toEqual(['Crème dessert']);
});

test.each(["baker's", 'baker’s', 'bakers'])('the search for %s finds names with either apostrophe', (query) => {
  const groups = buildGroups({ name: "Baker's yeast" }, { name: 'Baker’s flour' }, { name: 'Tea' });
  const names = searchGroups(groups, query, {}, 'en').map(({ name }) => name);
  expect(names.sort()).toEqual(["Baker's yeast", 'Baker’s flour']);
});
