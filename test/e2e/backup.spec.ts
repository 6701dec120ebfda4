import { readFile, truncate, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { enterBarcode, getButton, getVisibleText, openApp, openTab, selectProfile } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, getInventoryRow } from './support/inventoryActions';
import { DEVELOPMENT_URL } from './support/urls';

const BACKUP_FIXTURE_PATH = 'test/storage/fixtures/backup-1.json';

async function downloadFile(page: Page, rowName: RegExp) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, rowName).click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

async function chooseFile(page: Page, file: { text: string } | string, buttonName = /^Restore backup,/) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'a.json', mimeType: 'application/json', buffer: Buffer.from(file.text) },
  );
}

/** The dev scheduler forgets its permission on reload, like a new phone. */
async function grantNotifications(page: Page) {
  await getButton(page, 'Dev panel').click();
  await page.getByRole('switch', { name: 'Deny notifications', checked: false }).click();
  await page.getByRole('switch', { name: 'Deny notifications', checked: true }).click();
  await getButton(page, 'Close').click();
}

/** The accessibility tree of each screen that displays user data, and the scheduled notifications. */
async function describeScreens(page: Page) {
  const screens = {};
  async function captureScreen(name: string, expectedText: string) {
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    screens[name] = (await page.getByRole('main').ariaSnapshot()).replace(/- status.*/g, '');
  }
  await openTab(page, 'History');
  await captureScreen('history', 'Hazelnut Cocoa Spread');
  await getButton(page, /Hazelnut Cocoa Spread/)
    .first()
    .click();
  await captureScreen('product', 'Fetched today');
  await getButton(page, 'Back').click();
  await openTab(page, 'Inventory');
  await captureScreen('inventory', 'Crème fraîche');
  await getButton(page, /^Shopping list/).click();
  await captureScreen('shopping', 'Tick what you bought');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await captureScreen('settings', 'Last backup: 2 Mar 2030');
  await getButton(page, 'Dev panel').click();
  const reminders = page.getByRole('group', { name: 'Scheduled notifications' }).getByRole('button');
  await expect(reminders).toHaveText([
    /7 Mar 2030, 09:00/,
    /10 Mar 2030, 09:00/,
    /29 Jul 2031, 09:00/,
    /1 Aug 2031, 09:00/,
  ]);
  screens['reminders'] = await reminders.allInnerTexts();
  await getButton(page, 'Close').click();
  return screens;
}

test('after backup, deletion and restore, screens and reminders are as before, also in another time zone', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.clock.setSystemTime('2030-03-02T12:00:00Z');
  await openApp(page, DEVELOPMENT_URL);
  await selectProfile(page, 'Child (4–12)');
  await enterBarcode(page, '9520000100070');
  await expect(getVisibleText(page, 'Why this?')).toBeVisible();
  await addItem(page, { name: 'Crème fraîche', quantity: 0, threshold: 1 });
  await addItem(page, { name: 'Batteries', expiryDate: '2030-03-10', warrantyEndDate: '2031-08-01' });
  const backup = await downloadFile(page, /^Create backup, No backup yet/);
  expect(backup.name).toBe('shelfpeek-backup-2030-03-02.json');
  await page.reload();
  await grantNotifications(page);
  const expectedScreens = await describeScreens(page);

  await getButton(page, /^Delete all data,/).click();
  await getButton(page, 'Delete all data').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Batteries|Hazelnut/);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.reload();
  await grantNotifications(page);
  await openTab(page, 'Settings');
  await chooseFile(page, {
    text: `\uFEFF${JSON.stringify(JSON.parse(backup.text), null, 4).replaceAll('\n', '\r\n')}`,
  });
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  // The scan happened at 21:00 in Tokyo, which is 04:00 in Los Angeles.
  expect(await describeScreens(page)).toEqual(JSON.parse(JSON.stringify(expectedScreens).replaceAll('21:0', '04:0')));
});

test('restore previews the counts, merges without duplicates and asks before it replaces', async ({ page }) => {
  await openApp(page);
  await addItem(page, { name: '=1+1', warrantyEndDate: '2090-01-31' });
  await openTab(page, 'Settings');
  await getButton(page, /^Export warranties/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'backup-section');

  await chooseFile(page, BACKUP_FIXTURE_PATH);
  await expect(page.getByLabel('Inventory items: 3 in the backup, 1 on this device')).toBeInViewport();
  await checkScreen(page, 'restore-preview');
  await getButton(page, 'Merge').click();
  await chooseFile(page, BACKUP_FIXTURE_PATH);
  await getButton(page, 'Merge').click();

  expect((await downloadFile(page, /^Export inventory/)).text).toMatch(/^\uFEFF"Name",.*\r\n"'=1\+1",/s);
  expect((await downloadFile(page, /^Export history/)).text).toContain('"Crème brûlée"');
  expect((await downloadFile(page, /^Export warranties/)).text).toContain('DTSTART;VALUE=DATE:20900131');

  const text = (await readFile(BACKUP_FIXTURE_PATH, 'utf8')).replace('"scannedAt"', '"scanned"');
  await chooseFile(page, { text });
  await expect(page.getByLabel('Inventory items: 3 in the backup, 4 on this device')).toBeInViewport();
  await expect(page.getByRole('alert')).toContainText('1 entry in this file is damaged');
  await checkScreen(page, 'restore-damaged');
  await getButton(page, 'Replace').click();
  await checkScreen(page, 'restore-confirm');
  await getButton(page, 'Replace all data').click();
  await openTab(page, 'Inventory');
  await expect(getInventoryRow(page)).toHaveCount(3);
});

test('a file that cannot be restored gets a message with the cause and changes nothing', async ({ page }, testInfo) => {
  await openApp(page);
  await openTab(page, 'Settings');
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  const expectedStorage = await readStorage();
  const text = await readFile(BACKUP_FIXTURE_PATH, 'utf8');
  const backup = JSON.parse(text);
  const oversizedPath = testInfo.outputPath('oversized.json');
  await writeFile(oversizedPath, '');
  await truncate(oversizedPath, 150_000_001);

  await chooseFile(page, { text: text.slice(0, 900) });
  await expect(page.getByText('This backup is incomplete')).toBeInViewport();
  await checkScreen(page, 'restore-truncated');
  for (const [file, message] of [
    [{ text: '{"name":"other"}' }, 'This is not a Shelfpeek backup'],
    [{ text: JSON.stringify({ ...backup, formatVersion: 99 }) }, 'from a newer version'],
    [oversizedPath, 'up to 150 MB'],
  ] as const) {
    await chooseFile(page, file, /^Choose another file/);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  // These scans exceed the quota of localStorage.
  const scans = Array.from({ length: 60_000 }, (_, index) => ({ ...backup.scans[0], id: String(index) }));
  await chooseFile(page, { text: JSON.stringify({ ...backup, scans }) }, /^Choose another file/);
  await expect(page.getByLabel('Scans: 60,000 in the backup')).toBeVisible();
  const progress = page.waitForFunction(() => Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= 0);
  await Promise.all([progress, getButton(page, 'Merge').click()]);
  await expect(page.getByRole('alert')).toContainText('The backup could not be saved');
  expect(await readStorage()).toEqual(expectedStorage);
});
