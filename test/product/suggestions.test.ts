import { editProduct } from '../../src/store/products/productThunks';
import { findSpecificCategory } from '../../src/store/suggestions/findSpecificCategory';
import { findSuggestions } from '../../src/store/suggestions/findSuggestions';
import { selectSuggestedName } from '../../src/store/suggestions/selectSuggestedName';
import type { Product } from '../../src/types/product';
import type { ScanEntry } from '../../src/types/scanEntry';
import { DEFAULT_SETTINGS, type Settings } from '../../src/types/settings';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';

const { nutriments } = buildProduct();
const categories = ['en:snacks', 'en:sweet-snacks', 'en:biscuits'];
const viewedProduct = buildProduct({ categories, nutriments: { ...nutriments, sugars: 40, fat: 20, satFat: 9 } });

async function listSuggestedNames(
  history: Partial<Product>[],
  settings: Partial<Settings> = {},
  unscannedName?: string,
) {
  const products = [
    viewedProduct,
    ...history.map((overrides, index) => buildProduct({ barcode: String(40000000 + index), categories, ...overrides })),
  ];
  const scans = products.filter(({ name }) => name !== unscannedName).map(({ barcode }) => ({ barcode }) as ScanEntry);
  const userData = {
    products: Object.fromEntries(products.map((product) => [product.barcode, product])),
    scans: [...scans, ...scans],
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  return (await findSuggestions(viewedProduct, userData, async () => {})).map((product) => product.name);
}

test.each([
  [['en:beverages', 'en:sodas', 'en:colas', 'en:sweetened-beverages'], 'en:colas'],
  [['en:condiments', 'en:sauces', 'en:mayonnaises', 'en:groceries'], 'en:mayonnaises'],
  [['en:snacks', 'en:chocolates', 'fr:epicerie'], 'en:chocolates'],
  [['en:snacks', 'en:sweet-snacks'], undefined],
  [['en:beverages', 'en:null'], undefined],
])('the specific category of %j is %s', (tags, expectedCategory) => {
  expect(findSpecificCategory(tags)).toBe(expectedCategory);
});

describe('findSuggestions', () => {
  test('lists the three highest of the better scores, once each', async () => {
    const history = [
      { name: 'equal', nutriments: viewedProduct.nutriments },
      { name: '85', nutriments: { ...nutriments, sugars: 40 } },
      { name: '90', nutriments: { ...nutriments, fat: 20, satFat: 9 } },
      { name: '100' },
      { name: '95', nutriments: { ...nutriments, energyKcal: 450 } },
    ];
    expect(await listSuggestedNames(history)).toEqual(['100', '95', '90']);
  });

  test.each<[string, Partial<Product>, Partial<Settings>]>([
    ['shares only broad categories', { categories: ['en:snacks', 'en:sweet-snacks', 'en:candies'] }, {}],
    ['has a narrower category', { categories: [...categories, 'en:wafers'] }, {}],
    ['is partial', { nutriments: { ...nutriments, salt: undefined } }, {}],
    ['has no ingredient list to check', { ingredientsText: undefined }, { allergens: ['milk'] }],
    ['contains a selected allergen', { allergenTags: ['en:milk'] }, { allergens: ['milk'] }],
    ['may contain a selected allergen', { traceTags: ['en:milk'] }, { allergens: ['milk'] }],
    ['is of another type', { userType: 'general' }, {}],
    ['adds a finding for the profile', { ingredientsText: 'Rice, liquorice' }, { profile: 'pregnancy' }],
  ])('omits a product that %s', async (_description, overrides, settings) => {
    expect(await listSuggestedNames([{ name: 'omitted', ...overrides }, { name: 'listed' }], settings)).toEqual([
      'listed',
    ]);
  });

  test('omits a product that is no longer in the history', async () => {
    expect(await listSuggestedNames([{ name: 'deleted' }, { name: 'listed' }], {}, 'deleted')).toEqual(['listed']);
  });
});

describe('selectSuggestedName', () => {
  test.each([
    ['2406024003177', '2406024004501', 'Gouda'],
    ['0212345001506', '0212345003258', 'Gouda'],
    ['2406024003177', '2406025004500', undefined],
    ['2406024003177', '2406024003177', undefined],
    ['4006381333931', '4006381333948', undefined],
    ['20450489', '20450496', undefined],
  ])('after naming %s, offers for %s: %s', async (namedBarcode, barcode, expectedName) => {
    const { store } = await startStore();
    await store.dispatch(editProduct({ barcode: namedBarcode, name: 'Gouda' }));
    expect(selectSuggestedName(store.getState(), barcode)).toBe(expectedName);
  });
});
