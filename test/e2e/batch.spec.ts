import type { Page } from '@playwright/test';
import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { getInventoryRow } from './support/inventoryActions';
import { buildRecord } from './support/productRecords';
import { selectScanMode, spyOnDevice } from './support/scanActions';

const PUDDING = '4006381333931';
const PEANUT_BUTTER = '3017620422003';

function getPanel(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

test.beforeEach(({ productApi }) => {
  productApi.addProduct(PUDDING, buildRecord('Rice pudding'));
  productApi.addProduct(
    PEANUT_BUTTER,
    buildRecord('Crunchy spread', { ingredients_text: 'Peanuts, salt', allergens_tags: ['en:peanuts'] }),
  );
});

test('an allergen that arrives after the next pack vibrates, and stays in the summary after a restart', async ({
  page,
  setOffline,
}) => {
  const device = await spyOnDevice(page);
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Allergens and ingredients to avoid/).click();
  await getButton(page, 'Peanuts').click();
  await openTab(page, 'Scan');
  await selectScanMode(page, 'Add to home');

  await enterBarcode(page, PUDDING);
  await expect(getPanel(page, 'Rice pudding')).toContainText('Added. At home: 1');
  await setOffline(true);
  await enterBarcode(page, PEANUT_BUTTER);
  await expect(getPanel(page, PEANUT_BUTTER)).toContainText('Not checked yet');
  await checkScreen(page, 'batch-pending');
  await enterBarcode(page, PUDDING);
  await expect(page.getByText('1 product not checked')).toBeVisible();

  await setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Contains: Peanuts – Crunchy spread');
  await expect.poll(device.getVibrations).toEqual(['scan', 'scan', 'scan', 'alert']);
  await enterBarcode(page, PEANUT_BUTTER);
  await expect(getPanel(page, 'Crunchy spread')).toContainText('Contains: Peanuts');
  await checkScreen(page, 'batch-warning');
  expect((await device.getVibrations()).slice(4)).toEqual(['scan', 'alert']);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Check' })).toBeChecked();
  await expect(page.getByText('4 added')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getPanel(page, 'Crunchy spread')).toContainText('Contains: Peanuts');
  await getButton(getPanel(page, 'Rice pudding'), '3 days').click();
  await getButton(getPanel(page, 'Rice pudding'), 'Other date').click();
  await checkScreen(page, 'batch-summary');
  expect(await device.getVibrations()).toEqual([]);

  await getButton(page, 'Undo, Rice pudding').click();
  await getButton(page, 'Finish').click();
  await expect(getInventoryRow(page, 'Rice pudding')).toContainText('1 piece');
  await expect(getVisibleText(page, 'Expires in 3 days')).toBeVisible();
  await openTab(page, 'Scan');
  await expect(getButton(page, 'Done')).toBeHidden();
});

test('Use up says when a product is not at home, and a read can be undone', async ({ page }) => {
  await openApp(page);
  await selectScanMode(page, 'Add to home');
  await enterBarcode(page, PUDDING);
  await selectScanMode(page, 'Use up');
  await enterBarcode(page, PUDDING);
  await expect(getPanel(page, 'Rice pudding')).toContainText('Used up. At home: 0');
  await getButton(page, 'Undo, Rice pudding').click();
  await expect(page.getByText('Undone: Rice pudding')).toBeVisible();
  await enterBarcode(page, PEANUT_BUTTER);
  await expect(getPanel(page, 'Crunchy spread')).toContainText('Not at home. Nothing changed.');
  await expect(page.getByText('0 used up')).toBeVisible();
  await checkScreen(page, 'batch-not-at-home');

  await getButton(page, 'Done').click();
  await getButton(page, /^Rice pudding/).click();
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Finish').click();
  await expect(getInventoryRow(page, 'Rice pudding')).toContainText('1 piece');
  await expect(getInventoryRow(page)).toHaveCount(1);
  await openTab(page, 'Scan');
  await expect(page.getByRole('radio', { name: 'Check' })).toBeChecked();
});

test('the name given to a weighed label is offered for the next pack', async ({ page }) => {
  await openApp(page);
  await selectScanMode(page, 'Add to home');
  await enterBarcode(page, '2406024003177');
  await getButton(page, 'Done').click();
  await getButton(page, 'Name this product').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gouda');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await enterBarcode(page, '2406024004501');
  await expect(getButton(page, 'Use “Gouda”')).toBeVisible();
  await getButton(page, 'Done').click();
  await checkScreen(page, 'batch-unnamed');
  await getButton(page, 'Use “Gouda”').click();
  await expect(getPanel(page, 'Gouda')).toHaveCount(2);

  await getButton(page, 'Undo, Gouda').last().click();
  await getButton(page, 'Undo, Gouda').click();
  await expect(page.getByText('No packs scanned')).toBeVisible();
  await checkScreen(page, 'batch-empty');
});

test(
  'the display stays on during a batch, until three minutes after the last read',
  { tag: '@long' },
  async ({ page }) => {
    const device = await spyOnDevice(page);
    await page.clock.install();
    await openApp(page);
    expect(await device.getWakeLockCount()).toBe(0);
    await selectScanMode(page, 'Add to home');
    await expect.poll(device.getWakeLockCount).toBe(1);
    await page.clock.fastForward('03:00');
    await expect.poll(device.getWakeLockCount).toBe(0);
    await enterBarcode(page, PUDDING);
    await expect.poll(device.getWakeLockCount).toBe(1);
    await openTab(page, 'History');
    await expect.poll(device.getWakeLockCount).toBe(0);
  },
);
