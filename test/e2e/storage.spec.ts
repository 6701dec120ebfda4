import type { Page } from '@playwright/test';
import { getButton, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, getInventoryRow } from './support/inventoryActions';

async function expectItems(page: Page, names: string[]) {
  await openTab(page, 'Inventory');
  await expect(getInventoryRow(page)).toHaveText(names.map((name) => new RegExp(name)));
}

test('a failed write is shown until a retry succeeds; a damaged value is kept aside', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    for (let length = 2 ** 22; length >= 1; length /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(length);
      } catch {}
    }
  });
  await addItem(page, { name: 'Kettle' });
  await expect(page.getByRole('alert')).toContainText('Your latest changes are not saved');
  await checkScreen(page, 'storage-write-failure');
  await page.evaluate(() => addEventListener('pointerup', () => localStorage.removeItem('filler'), true));
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('alert')).toBeHidden();

  await page.reload();
  await addItem(page, { name: 'Toaster' });
  await expect(getInventoryRow(page)).toHaveCount(2);
  const damagedKey = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => localStorage[candidate].includes('Toaster'));
    localStorage[key] = '{"cut off';
    return key;
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Some saved data could not be read');
  await checkScreen(page, 'storage-damage');
  await getButton(page, 'Got it').click();
  await expectItems(page, ['Kettle']);
  expect(await page.evaluate((key) => localStorage[key], damagedKey)).toBe('{"cut off');
});

test('a failed read and a newer format each block the app and change nothing', async ({ page }) => {
  await openApp(page);
  await addItem(page, { name: 'Kettle' });
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (location.search && key.startsWith('sp:')) throw new Error('Injected read failure');
      return getItem.call(this, key);
    };
  });
  await page.goto('/?failReads');
  await expect(page.getByText('Your data could not be opened')).toBeVisible();
  await checkScreen(page, 'storage-read-failure');
  await getButton(page, 'Open only what can be read').click();
  await checkScreen(page, 'storage-skip');
  await getButton(page, 'Cancel').click();
  await page.evaluate(() => history.replaceState(null, '', '/'));
  await getButton(page, 'Retry').click();
  await expectItems(page, ['Kettle']);

  await page.evaluate(() => localStorage.setItem('sp:root:0', '{"formatVersion":99}'));
  await page.reload();
  await expect(page.getByText('Update Shelfpeek')).toBeVisible();
  await checkScreen(page, 'storage-newer');
  expect(await page.evaluate(() => localStorage['sp:root:0'])).toBe('{"formatVersion":99}');
});

test('an earlier tab stops writing, and shows the changes of a later tab when it regains the focus', async ({
  page,
  context,
}) => {
  await openApp(page);
  const laterPage = await context.newPage();
  await laterPage.goto('/');
  await addItem(laterPage, { name: 'Kettle' });
  await laterPage.close();
  await Promise.all([page.waitForEvent('load'), page.evaluate(() => dispatchEvent(new Event('focus')))]);
  await expectItems(page, ['Kettle']);
});
