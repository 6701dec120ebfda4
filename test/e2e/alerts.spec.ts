import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const nutriments = { 'energy-kcal_100g': 200, 'saturated-fat_100g': 1, sugars_100g: 5, salt_100g: 0.2 };

const CASES = [
  { barcode: '4006381333931', text: 'Zucker, HASELNÜSSE, Palmfett, Milch', expected: 'Contains: Nuts, palm oil' },
  { barcode: '5901234123457', text: 'Sugar, peanuts. May contain other tree nuts.', expected: 'May contain: Nuts' },
  { barcode: '036000291452', text: 'Butternut squash, coconut, nutmeg, salt', expected: 'Your alerts: None listed' },
  { barcode: '96385074', text: undefined, expected: 'Your alerts: No data' },
  { barcode: '73513537', text: 'Sucre, framboises', lang: 'fr', expected: 'This label is in another language.*' },
];

test('selected allergens and terms give the four results, offline too, and leave the score alone', async ({
  page,
  productApi,
  setOffline,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Allergens and ingredients to avoid/).click();
  await getButton(page, 'Nuts').click();
  await getButton(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('Type a word or an E-number.');
  await page.getByRole('textbox', { name: 'Ingredient or E-number' }).fill(' palm oil, E621; raspberry ');
  await getButton(page, 'Add').click();
  await expect(getButton(page, 'Remove E621')).toBeVisible();
  await checkScreen(page, 'alert-settings');

  for (const [index, { barcode, text, lang, expected }] of CASES.entries()) {
    productApi.addProduct(barcode, { product_name: `Spread ${index}`, ingredients_text: text, lang, nutriments });
    await enterBarcode(page, barcode);
    await expect(page.getByRole('img', { name: /^Score 100/ })).toBeVisible();
    await expect(getVisibleText(page, new RegExp(`^${expected}$`))).toBeInViewport();
    await checkScreen(page, `alert-result-${index}`);
  }

  await setOffline(true);
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /^Spread 0.*Contains: Nuts, palm oil/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Spread 1.*May contain: Nuts/ })).toBeVisible();
  await expect(page.getByText(/\bsafe\b/i)).toHaveCount(0);
});
