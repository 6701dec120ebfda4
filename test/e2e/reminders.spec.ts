import { getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, fillItemForm, getInventoryRow, getItemField } from './support/inventoryActions';
import { expectNotifications, getNotificationRows, tapNotification } from './support/notificationActions';
import { DEVELOPMENT_URL } from './support/urls';

const MILK = { name: 'Milk', expiryDate: '2027-03-15', leadDays: 3 };
const MILK_REMINDERS = [/Expires in 3 days: Milk12 Mar 2027, 09:00/, /Expires today: Milk15 Mar 2027, 09:00/];

// Daylight saving time starts there on 14 March, between the two reminders.
test.use({ timezoneId: 'America/New_York' });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-03-10T17:00:00Z' });
  await openApp(page, DEVELOPMENT_URL);
});

test('acceptance check 7: Expiry reminder', async ({ page }) => {
  await addItem(page, MILK);
  await getButton(page, 'Dev panel').click();
  await expect(getNotificationRows(page, 'Scheduled')).toHaveText(MILK_REMINDERS);
  await checkScreen(page, 'dev-panel-notifications');
});

test('acceptance check 8: Low-stock alert fires once', async ({ page }) => {
  await addItem(page, { name: 'Soap', quantity: 3, threshold: 2 });
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await getButton(page, /^Decrease quantity/).click();
    await page.clock.fastForward(1000);
    await expectNotifications(page, [], [/Running low: Soap.*2/]);
  }
});

test('Settings reports a denied permission, and its switches change the schedule', async ({ page }) => {
  async function togglePermission() {
    await getButton(page, 'Dev panel').click();
    await page.getByRole('switch', { name: 'Deny notifications' }).click();
    await getButton(page, 'Close').click();
  }
  const notice = getVisibleText(page, 'Notifications are off in system settings');

  await togglePermission();
  await addItem(page, MILK);
  await page.clock.fastForward(5000);
  await expectNotifications(page, []);
  await openTab(page, 'Settings');
  await notice.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await checkScreen(page, 'reminders-denied');
  await getButton(page, 'Open settings').click();
  await expect(getVisibleText(page, 'allow notifications for Shelfpeek')).toBeVisible();

  await togglePermission();
  await expect(notice).toBeHidden();
  await expectNotifications(page, MILK_REMINDERS);
  await page.getByRole('switch', { name: 'Expiry reminders' }).uncheck();
  await expectNotifications(page, []);
});

test('a tapped reminder opens its item above an unsaved form, which keeps its text', async ({ page }) => {
  await addItem(page, MILK);
  await getButton(page, 'Add item').click();
  await fillItemForm(page, { name: 'Draft' });
  await tapNotification(page, 'Expires today: Milk');
  await expect(getItemField(page, 'name')).toHaveValue('Milk');
  await tapNotification(page, 'Expires in 3 days: Milk');
  await getButton(page, 'Back').click();
  await expect(getItemField(page, 'name')).toHaveValue('Draft');
});

test('a tapped summary opens the Inventory list, and asks before it closes an unsaved form', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Low-stock alerts' }).uncheck();
  for (const name of ['Soap', 'Rice']) await addItem(page, { name, quantity: 1, threshold: 1 });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Low-stock alerts' }).check();

  await tapNotification(page, '2 products are running low');
  await expect(page.getByRole('tab', { name: 'Inventory', selected: true })).toBeVisible();
  await getButton(page, /^Shopping list/).click();
  await tapNotification(page, '2 products are running low');

  await getButton(page, 'Add item').click();
  await fillItemForm(page, { name: 'Draft' });
  await tapNotification(page, '2 products are running low');
  await getButton(page, 'Discard').click();
  await expect(getInventoryRow(page)).toHaveCount(2);
});
