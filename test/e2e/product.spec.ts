import type { Route } from '@playwright/test';
import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { buildRecord, getScore } from './support/productRecords';

const BARCODE = '4006381333931';
const OFFLINE_MESSAGE = "You're offline – saved to history, retry later";
const DAY_MS = 86_400_000;

test('acceptance check 3: Profile changes the score', async ({ page, productApi }) => {
  const ingredients = { ingredients_text: 'Water, rice, colour (E102)', additives_tags: ['en:e102'] };
  productApi.addProduct(BARCODE, buildRecord('Lemon jelly', ingredients));
  await openApp(page);
  await enterBarcode(page, BARCODE);
  await expect(getScore(page, 'Score 100 out of 100, Good')).toBeVisible();

  await getButton(page, 'Profile: None').click();
  await expect(page.getByRole('radio', { name: 'Pregnancy' })).toBeInViewport();
  await checkScreen(page, 'product-profile-sheet');
  await page.getByRole('radio', { name: 'Child (4–12)' }).click();
  await expect(getScore(page, 'Score 90 out of 100, Good')).toBeVisible();
  await expect(getVisibleText(page, 'E102 Tartrazine').first()).toBeInViewport();

  await getButton(page, 'Why this?').click();
  await expect(page.getByRole('listitem')).toHaveText([/^E102 TartrazineChild−10.+Source/]);
  await expect(getVisibleText(page, 'Base score').locator('../..')).toHaveText(
    'Base score100All factors−10Final score90',
  );
});

test('acceptance check 4: Unknown barcode', async ({ page }) => {
  await openApp(page);
  await enterBarcode(page, BARCODE);
  await expect(getVisibleText(page, 'Product not in database')).toBeVisible();
  await expect(getButton(page, 'Add to inventory')).toBeVisible();
  await checkScreen(page, 'product-not-found');

  await getButton(page, 'Save with a name').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name of 1 to 80 characters.');
  await page.getByRole('textbox', { name: 'Name' }).fill('a'.repeat(81));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use 1 to 80 characters. This name has 81.');
  await checkScreen(page, 'product-edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Market honey');
  await getButton(page, 'Save').click();
  await expect(getScore(page, 'No score, Unknown')).toBeVisible();
  await checkScreen(page, 'product-named');

  await openTab(page, 'History');
  await expect(getButton(page, /^Market honey.*Unknown/)).toBeVisible();
});

test('acceptance check 5: Offline scan', async ({ page, productApi, setOffline }) => {
  productApi.addProduct(BARCODE, buildRecord('Rice pudding'));
  await openApp(page);
  await setOffline(true);
  await enterBarcode(page, BARCODE);
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await checkScreen(page, 'product-offline');

  await setOffline(false);
  await expect(getScore(page, 'Score 100 out of 100, Good')).toBeVisible();
  await expect(page.getByRole('status').getByRole('note')).toHaveAccessibleName(
    'Rice pudding. Score 100 out of 100, Good',
  );
  await openTab(page, 'History');
  await expect(getButton(page, /^Rice pudding.*100/)).toHaveCount(1);
});

test('acceptance check 6: Edit survives refetch', async ({ page, productApi }) => {
  productApi.addProduct(BARCODE, buildRecord('HAFER DRNK 1L'));
  await openApp(page);
  await enterBarcode(page, BARCODE);
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Oat drink');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('general');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  productApi.addProduct(BARCODE, buildRecord('Haferdrink', { brands: 'Refetched brand' }));
  await enterBarcode(page, BARCODE);
  await expect(getVisibleText(page, 'Refetched brand')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Oat drink' })).toBeVisible();
  await expect(getVisibleText(page, /^General$/)).toBeVisible();
});

test('a server error takes the offline path, and a name saved meanwhile does not fix the type', async ({
  page,
  productApi,
}) => {
  productApi.addProduct(BARCODE, { product_name: 'Savon', ingredients_text: 'Aqua, glycerin' }, 'beauty');
  const heldRoute = new Promise<Route>((resolve) => (productApi.override = resolve));
  await openApp(page);
  await enterBarcode(page, BARCODE);
  await expect(getVisibleText(page, 'Looking it up…')).toBeVisible();
  await checkScreen(page, 'product-loading');

  productApi.override = (route) => route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } });
  await (await heldRoute).abort();
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'The database has a problem')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await getButton(page, 'Save with a name').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hand soap');
  await getButton(page, 'Save').click();

  await getButton(page, 'Retry').hover();
  productApi.override = undefined;
  await page.mouse.down();
  await page.mouse.up();
  await expect(getVisibleText(page, /^General$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hand soap' })).toBeVisible();
});

test('Product Detail shows the alert above the score and explains each part', async ({ page, productApi, context }) => {
  const record = {
    ingredients_text:
      'Sugar, palm oil, hazelnuts 13%, milk powder, lecithin, tartrazine, E250, caffeine. May contain peanuts.',
    additives_tags: ['en:e322', 'en:e102', 'en:e250'],
    allergens_tags: ['en:nuts', 'en:milk'],
    nutriscore_grade: 'e',
    nova_group: 4,
  };
  const nutriments = {
    'energy-kcal_100g': 539,
    fat_100g: 31,
    'saturated-fat_100g': 4,
    sugars_100g: 56.3,
    salt_100g: '',
  };
  productApi.addProduct(BARCODE, buildRecord('Hazelnut spread', record, nutriments));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Child (4–12)' }).click();
  await getButton(page, /^Allergens and ingredients to avoid/).click();
  await getButton(page, 'Nuts').click();
  await enterBarcode(page, BARCODE);

  await expect(page.getByRole('alert')).toContainText('Contains: Nuts');
  await expect(getVisibleText(page, 'Missing data: salt.')).toBeVisible();
  const orderedElements = [
    page.getByRole('alert'),
    getScore(page, /Partial data$/),
    getVisibleText(page, /^Caffeine$/),
    getButton(page, 'Why this?'),
    page.getByRole('tab', { name: 'Scan' }),
  ];
  const boxes = await Promise.all(orderedElements.map((element) => element.boundingBox()));
  boxes.slice(1).forEach((box, index) => expect(box.y).toBeGreaterThanOrEqual(boxes[index].y + boxes[index].height));
  await checkScreen(page, 'product-detail');

  await getButton(page, 'caffeine').click();
  await expect(page.getByRole('dialog')).toContainText(/−20 points.*Child.*Source/);
  await getButton(page, 'Close').click();
  await getButton(page, /^E102 Tartrazine/).click();
  await expect(page.getByRole('dialog')).toContainText(/What it does.+What is known.+Source/);
  await expect(page.getByRole('link', { name: 'Source' })).toBeInViewport();
  await checkScreen(page, 'product-additive');
  await getButton(page, 'Close').click();

  await expect(getVisibleText(page, /^Salt$/).locator('..')).toHaveText('SaltNot available for this product');
  await expect(getVisibleText(page, /^Sugars$/).locator('../..')).toHaveText('SugarsHigh56.3 gHigh above 22.5 g');
  await expect(getVisibleText(page, /^(Nutri-Score E|NOVA 4|Fetched today)$/)).toHaveCount(3);

  await getButton(page, 'Why this?').click();
  await expect(getVisibleText(page, /^Rule table \d/)).toBeVisible();
  await checkScreen(page, 'explanation');
  await getButton(page, 'Back').click();

  await getButton(page, `Copy barcode ${BARCODE}`).click();
  await expect(getVisibleText(page, 'Barcode copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(BARCODE);
  await getButton(page, 'Add to inventory').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '1 piece at home')).toBeVisible();
});
