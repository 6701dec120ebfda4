import { enterBarcode, getButton, getVisibleText, openApp } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { buildRecord, getScore } from './support/productRecords';

const categories_tags = ['en:snacks', 'en:sweet-snacks', 'en:biscuits'];
const RECORDS = {
  '4006381333931': buildRecord('Plain rice biscuits', { categories_tags }, { fiber_100g: undefined }),
  '4006381333948': buildRecord(
    'Honey biscuits',
    {
      categories_tags,
      ingredients_text: 'Wheat flour, honey',
      allergens_tags: ['en:gluten'],
      traces_tags: ['en:nuts'],
    },
    { sugars_100g: 25 },
  ),
  '4006381333955': buildRecord(
    'Double chocolate sandwich biscuits',
    { categories_tags, ingredients_text: 'Sugar, butter, cocoa', allergens_tags: ['en:milk'] },
    { 'energy-kcal_100g': 510, fat_100g: 26, 'saturated-fat_100g': 14, sugars_100g: 38 },
  ),
};

test('suggestions come from the history and open a comparison, offline and at 320 points', async ({
  page,
  productApi,
  setOffline,
}) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp(page);
  for (const [barcode, record] of Object.entries(RECORDS)) {
    productApi.addProduct(barcode, record);
    await enterBarcode(page, barcode);
    await expect(page.getByRole('heading', { name: record.product_name })).toBeVisible();
  }
  await setOffline(true);
  await expect(getButton(page, /biscuits/)).toHaveText([/Plain rice biscuits.*100/, /Honey biscuits.*85/]);
  await getButton(page, 'Compare side by side').scrollIntoViewIfNeeded();
  await checkScreen(page, 'product-suggestions');

  await getButton(page, 'Compare side by side').click();
  await expect(getScore(page, /^Score/)).toHaveText(['70Good', '100Good', '85Good']);
  await expect(getVisibleText(page, 'Highest score').locator('..')).toContainText('100');
  await expect(page.getByRole('group', { name: ', Contains:' })).toHaveText(['Milk', 'None listed', 'Gluten']);
  await expect(page.getByRole('group', { name: ', May contain:' })).toHaveText(['None listed', 'None listed', 'Nuts']);
  await expect(page.getByRole('group', { name: ', Sugars:' })).toHaveText(['38 gHigh', '2 gLowest', '25 gHigh']);
  await expect(page.getByRole('group', { name: ', Fibre:' })).toHaveText(['1 g', 'Not available', '1 g']);
  await checkScreen(page, 'comparison');

  await getButton(page, /^Honey biscuits/).click();
  await expect(page.getByRole('heading', { name: 'Honey biscuits' })).toBeVisible();
  expect(productApi.requests).toHaveLength(3);
});
