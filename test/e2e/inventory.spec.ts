import { enterBarcode, getButton, getVisibleText, openApp, openTab, selectProfile } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, getInventoryRow, getItemField, openItem, submitItemForm } from './support/inventoryActions';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-03-10T12:00:00Z' });
  await openApp(page);
  await openTab(page, 'Inventory');
});

test.use({ timezoneId: 'UTC' });

test('acceptance check 9: Quantity floor', async ({ page }) => {
  await expect(getVisibleText(page, 'Nothing tracked yet')).toBeVisible();
  await checkScreen(page, 'inventory-empty');
  await addItem(page, { name: 'Rice', quantity: 0 });
  await getButton(page, 'Decrease quantity, Rice').click();
  await expect(getInventoryRow(page, 'Rice').getByText('0 pieces', { exact: true })).toBeVisible();
  await getButton(page, 'Increase quantity, Rice').click();
  await expect(getInventoryRow(page, 'Rice').getByText('1 piece', { exact: true })).toBeVisible();
});

test('the list groups dates, sorts, filters, searches and holds its order while stepping', async ({ page }) => {
  await addItem(page, { name: 'Kettle', warrantyEndDate: '2029-03-10' });
  await addItem(page, { name: 'Milk', quantity: 2, unit: 'Bottles', expiryDate: '2027-03-23' });
  await addItem(page, { name: 'Milk', unit: 'Bottles', expiryDate: '2027-03-12', threshold: 3 });
  await addItem(page, { name: 'Crème fraîche', expiryDate: '2027-03-09' });
  await expect(getInventoryRow(page)).toHaveText([/Crème/, /Milk/, /Kettle/]);
  await page.reload();
  await openTab(page, 'Inventory');
  const rows = getInventoryRow(page);
  await expect(rows).toHaveText([
    /Crème fraîche.*Expired/,
    /1 bottle · 12 Mar 2027\s2 bottles · 23 Mar 2027.*Expires in 2 days.*Low stock.*3 bottles/,
    /Kettle.*Warranty: 2 years/,
  ]);
  await checkScreen(page, 'inventory-list');

  const creamRow = getInventoryRow(page, 'Crème fraîche');
  const increaseButton = getButton(creamRow, /^Increase quantity/);
  const buttonBounds = await increaseButton.boundingBox();
  await getButton(creamRow, /^Decrease quantity/).click();
  await expect(creamRow).toContainText('Finished');
  expect(await increaseButton.boundingBox()).toEqual(buttonBounds);
  await increaseButton.click();
  await expect(creamRow).toContainText('9 Mar 2027');

  const expectedRows = { 'Expiring soon': /Milk/, Expired: /Crème/, 'Low stock': /Milk/, Warranties: /Kettle/ };
  for (const [filter, expectedRow] of Object.entries(expectedRows)) {
    await getButton(page, filter).click();
    await expect(rows).toHaveText([expectedRow]);
  }
  await page.getByRole('textbox', { name: 'Search inventory' }).pressSequentially('CREME');
  await expect(getVisibleText(page, 'No matching items')).toBeVisible();
  await checkScreen(page, 'inventory-no-match');
  await getButton(page, 'All').click();
  await expect(rows).toHaveText([/Crème/]);
});

test('a list that a form covers mounts no further rows @long', async ({ page }) => {
  for (let index = 0; index < 25; index += 1) await addItem(page, { name: `Tin ${index}` });
  await openItem(page, 'Tin 24');
  await checkScreen(page, 'item-edit');
  expect(await page.getByTestId('inventory-row').count()).toBeLessThan(15);
});

test('the allergen and caution checks list matches and count what has no data', async ({ page, productApi }) => {
  productApi.addProduct('4006381333931', {
    product_name: 'Hazelnut wafers',
    lang: 'en',
    ingredients_text: 'Rice flour, hazelnuts, colour: E102',
    additives_tags: ['en:e102'],
    allergens_tags: ['en:nuts'],
    nutriments: { 'energy-kcal_100g': 380, fat_100g: 9, 'saturated-fat_100g': 1, sugars_100g: 9, salt_100g: 0.2 },
  });
  await addItem(page, { name: 'Birthday cake' });
  await addItem(page, { name: 'Walnuts' });
  await enterBarcode(page, '4006381333931');
  await getButton(page, 'Add to inventory').click();
  await expect(getItemField(page, 'name')).toHaveValue('Hazelnut wafers');
  await submitItemForm(page, { expiryDate: '2027-09-01' });
  await openTab(page, 'Inventory');

  await getButton(page, 'Contains…').click();
  await expect(getVisibleText(page, 'Peanuts are a separate choice')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'inventory-allergen-sheet');
  await getButton(page, 'Nuts').click();
  await expect(getVisibleText(page, 'Nuts: listed on 2 items')).toBeVisible();
  await expect(getInventoryRow(page, 'Walnuts')).toContainText('Contains: Nuts');
  await expect(getInventoryRow(page, 'Birthday cake')).not.toContainText('No data');
  await expect(getVisibleText(page, '1 item could not be checked')).toBeVisible();
  await expect(getInventoryRow(page, 'wafers').getByRole('button').first()).toHaveAccessibleName(
    /Hazelnut wafers.*Score 100 out of 100, Good.*Contains: Nuts/,
  );
  await checkScreen(page, 'inventory-allergen');

  await selectProfile(page, 'Child (4–12)');
  await openTab(page, 'Inventory');
  await getButton(page, 'Needs caution').click();
  await expect(getInventoryRow(page, 'wafers')).toContainText('Caution for children');
  await checkScreen(page, 'inventory-caution');

  await openItem(page, 'wafers');
  await checkScreen(page, 'item-product');
  await getButton(page, 'View product').click();
  await expect(getButton(page, 'Why this?')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getInventoryRow(page, 'wafers')).toBeVisible();
});

test('the shopping list derives lines, takes typed ones, restocks with undo and is copied', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => delete Navigator.prototype.share);
  await getButton(page, 'Shopping list').click();
  await expect(getVisibleText(page, 'Nothing to buy')).toBeVisible();
  await checkScreen(page, 'shopping-empty');
  await page.getByRole('textbox', { name: 'Add to the list' }).fill('Bananas');
  await page.keyboard.press('Enter');
  await getButton(page, 'Buy more, Bananas').click();
  await getButton(page, 'Back').click();
  await addItem(page, { name: 'Yoghurt', expiryDate: '2027-03-01' });
  await addItem(page, { name: 'Nappies', unit: 'Packs', threshold: 2 });
  await getButton(page, 'Shopping list').click();
  await checkScreen(page, 'shopping-list');

  await getButton(page, 'Share list').click();
  await expect(getVisibleText(page, 'List copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Shopping list\n- Bananas (2 pieces)\n- Yoghurt (1 piece)\n- Nappies (2 packs)',
  );

  await page.getByRole('checkbox', { name: 'Bananas' }).click();
  await getButton(page, 'Undo').click();
  await page.getByRole('checkbox', { name: 'Nappies' }).click();
  await page.getByRole('checkbox', { name: 'Yoghurt' }).click();
  await expect(getVisibleText(page, 'What expired is still in your inventory')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/Bananas/]);
  await getButton(page, 'Back').click();
  await expect(getInventoryRow(page, 'Nappies')).toContainText('3 packs');
  await expect(getInventoryRow(page)).toHaveCount(2);
});

test('the shopping list omits a finished warranty item, and a dismissed line stays off it', async ({ page }) => {
  await addItem(page, { name: 'Drill', quantity: 0, warrantyEndDate: '2029-03-10' });
  await addItem(page, { name: 'Rice', quantity: 0, threshold: 2 });
  await getButton(page, 'Shopping list').click();
  await getButton(page, 'Remove Rice').click();
  await expect(getVisibleText(page, 'Rice: off the list, still in your inventory.')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Rice/]);
  await getButton(page, 'Remove Rice').click();
  await checkScreen(page, 'shopping-dismissed');
  await page.reload();
  await openTab(page, 'Inventory');
  await expect(getInventoryRow(page)).toHaveCount(2);
  await getButton(page, 'Shopping list').click();
  await expect(getVisibleText(page, 'Nothing to buy')).toBeVisible();
});
