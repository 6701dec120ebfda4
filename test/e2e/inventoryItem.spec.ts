import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  addItem,
  fillItemForm,
  getInventoryRow,
  getItemField,
  openItem,
  submitItemForm,
} from './support/inventoryActions';

test('the form refuses a fraction and a partly typed date, and keeps what was typed', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Inventory');
  await getButton(page, 'Add item').click();
  await checkScreen(page, 'item-new');
  await fillItemForm(page, { name: 'Flour', quantity: '1,5' });
  await getItemField(page, 'expiryDate').pressSequentially('0303');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a whole number from 0 to 9999.',
    'Enter a complete date between 1990 and 2099, or clear the field.',
  ]);
  await checkScreen(page, 'item-errors');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getItemField(page, 'quantity')).toHaveValue('1,5');
  await getButton(page, '1 week').click();
  await getItemField(page, 'warrantyEndDate').pressSequentially('03');
  await getButton(page, '2 years').click();
  await checkScreen(page, 'item-dates');
  await submitItemForm(page, { quantity: ' 12 ' });
  await expect(getInventoryRow(page, 'Flour')).toHaveText(/Expires in 7 days.*Warranty: 2 years.*12 pieces/);
});

test('each date of a product can be added, cleared and deleted', async ({ page }) => {
  await openApp(page);
  await addItem(page, { name: 'Beans', quantity: 2, expiryDate: '2040-03-01' });
  await openItem(page, 'Beans');
  await getButton(page, 'Add another date').click();
  await getItemField(page, 'expiryDate').pressSequentially('04042041');
  await submitItemForm(page);
  await openItem(page, 'Beans');
  await getButton(page, '1 piece · 4 Apr 2041').click();
  await checkScreen(page, 'item-packs');
  await getButton(page, 'Clear Expiry date').click();
  await submitItemForm(page);
  await expect(getInventoryRow(page)).toHaveText([/2 pieces · 1 Mar 2040\s1 piece · no date/]);

  await openItem(page, 'Beans');
  await getButton(page, 'Delete item').click();
  await expect(page.getByRole('dialog')).toContainText('Only this entry is deleted: 2 pieces · 1 Mar 2040');
  await checkScreen(page, 'item-delete');
  await getButton(page, 'Delete').click();
  await expect(getInventoryRow(page, 'Beans').getByText('1 piece', { exact: true })).toBeVisible();
});

test('items of one product are told apart by their warranties', async ({ page }) => {
  await openApp(page);
  await addItem(page, { name: 'Phone', warrantyEndDate: '2040-03-01' });
  await addItem(page, { name: 'Phone', warrantyEndDate: '2041-04-02' });
  await expect(getInventoryRow(page)).toHaveText([/warranty until 1 Mar 2040\s1 piece · warranty until 2 Apr 2041/]);
  await checkScreen(page, 'inventory-warranties');
  await openItem(page, 'Phone');
  await getButton(page, '1 piece · warranty until 2 Apr 2041').click();
  await expect(getItemField(page, 'warrantyEndDate')).toHaveValue('2041-04-02');
  await checkScreen(page, 'item-warranties');
});

test('only countable units are offered, and added packs keep the unit at home', async ({ page, productApi }) => {
  productApi.addProduct('4006381333931', { product_name: 'Plain flour' });
  await openApp(page);
  await enterBarcode(page, '4006381333931');
  await getButton(page, 'Add to inventory').click();
  const expectedUnits = ['Pieces', 'Packs', 'Bottles', 'Cans', 'Jars', 'Boxes', 'Bags', 'Rolls'];
  await expect(getItemField(page, 'unit').getByRole('option')).toHaveText(expectedUnits);
  await submitItemForm(page, { quantity: 2, unit: 'Packs' });
  await getButton(page, 'Add to inventory').click();
  await expect(getVisibleText(page, 'At home: 2 packs')).toBeVisible();
  await expect(getItemField(page, 'unit')).toHaveCount(0);
  await checkScreen(page, 'item-fixed-unit');
  await submitItemForm(page);
  await expect(getVisibleText(page, '3 packs at home')).toBeVisible();
  await checkScreen(page, 'product-at-home');
});

for (const [timezoneId, offset] of [
  ['Pacific/Honolulu', '-10:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('23 March stays 23 March, and the countdown updates at midnight and on foreground', async ({ page }) => {
      await page.clock.install({ time: `2027-03-22T23:30:00${offset}` });
      await openApp(page);
      await addItem(page, { name: 'Milk', expiryDate: '2027-03-23' });
      const row = getInventoryRow(page, 'Milk');
      await expect(row).toHaveText(/23 Mar 2027.*Expires tomorrow/);
      await page.clock.fastForward('31:00');
      await expect(row).toContainText('Expires today');
      await page.clock.setSystemTime(`2027-03-24T00:01:00${offset}`);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(row).toContainText('Expired');

      await openItem(page, 'Milk');
      await expect(getItemField(page, 'expiryDate')).toHaveValue('2027-03-23');
      await getButton(page, '3 days').click();
      await expect(getItemField(page, 'expiryDate')).toHaveValue('2027-03-27');
    });
  });
}
