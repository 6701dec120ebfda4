import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, getInventoryRow } from './support/inventoryActions';
import { expectNotifications } from './support/notificationActions';
import { DEVELOPMENT_URL } from './support/urls';

const BARCODE = '3017620422003';

async function createData(page, productApi) {
  productApi.addProduct(BARCODE, { product_name: 'Hazelnut spread' });
  await enterBarcode(page, BARCODE);
  await expect(getVisibleText(page, 'Hazelnut spread').first()).toBeVisible();
  await addItem(page, { name: 'Honey', quantity: 1, threshold: 1, expiryDate: '2099-01-01' });
}

async function expectEmptyLists(page) {
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Scan your first product')).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(getVisibleText(page, 'Nothing tracked yet')).toBeVisible();
}

test('acceptance check 10: Delete all data', async ({ page, productApi }) => {
  await openApp(page, DEVELOPMENT_URL);
  await createData(page, productApi);
  await openTab(page, 'Settings');
  await getButton(page, /^Delete all data,/).click();
  await checkScreen(page, 'delete-all-data');
  await getButton(page, 'Cancel').click();
  await expectNotifications(page, [/Expires.*Honey/, /Expires.*Honey/], [/Running low: Honey/]);

  await getButton(page, /^Delete all data,/).click();
  await getButton(page, 'Delete all data').click();
  await expect(getVisibleText(page, 'All data deleted')).toBeVisible();
  await expectNotifications(page, [], []);
  await expectEmptyLists(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(`Honey|Hazelnut|${BARCODE}`));
  await page.reload();
  await expectEmptyLists(page);
});

test('Clear history keeps the inventory', async ({ page, productApi }) => {
  await openApp(page);
  await createData(page, productApi);
  await openTab(page, 'Settings');
  await getButton(page, /^Clear history,/).click();
  await getButton(page, 'Clear history').click();
  await expect(getVisibleText(page, 'History cleared')).toBeVisible();
  await checkScreen(page, 'history-cleared');

  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Scan your first product')).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(getInventoryRow(page, 'Honey')).toBeVisible();
});

test('Settings says that a browser schedules nothing, and opens the privacy policy', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getVisibleText(page, 'A browser cannot schedule notifications').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reminders-unavailable');

  await getButton(page, /^Privacy policy/).click();
  await expect(page.getByRole('heading', { name: 'Stays on this device' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sent to the product databases' })).toBeVisible();
  await checkScreen(page, 'privacy');
});
