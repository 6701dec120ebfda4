import { getButton, getVisibleText, openApp, openTab } from './support/actions';
import { test } from './support/cameraFixtures';
import { expect } from './support/fixtures';
import { buildRecord } from './support/productRecords';
import { openAppWithoutCamera, selectScanMode, spyOnDevice, turnOnCamera } from './support/scanActions';

const EAN_13 = { bcid: 'ean13', text: '9521234543213' };
const DATA_MATRIX = { bcid: 'gs1datamatrix', text: '(01)09521234543213(3103)001224(15)270205(10)42' };
const HOLDING_STATUS = 'Scanned. Move this pack away';

test.beforeEach(({ productApi }) => productApi.addProduct(EAN_13.text, buildRecord('Rice pudding')));

test('acceptance check 1: Known product, which does not reopen while it stays in view', async ({
  page,
  camera,
  productApi,
}) => {
  await camera.setStillImage(EAN_13);
  const device = await spyOnDevice(page);
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
  await expect(getVisibleText(page, 'Water, rice')).toBeVisible();
  await expect(getVisibleText(page, /90\skcal/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 100 out of 100, Good' })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, HOLDING_STATUS)).toBeVisible();
  // Longer than the repeat timeout plus two reads.
  await page.waitForTimeout(3500);
  await expect(getVisibleText(page, HOLDING_STATUS)).toBeVisible();
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Rice pudding')).toHaveCount(1);
  expect(await device.getVibrations()).toEqual(['scan']);
  expect(productApi.requests).toHaveLength(1);
});

test('a GS1 date prefills the inventory form, with the connection lost after the page loaded', async ({
  page,
  camera,
  setOffline,
}) => {
  await camera.setStillImage(DATA_MATRIX);
  const decoderDownload = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm'));
  await page.goto('/');
  await decoderDownload;
  await getButton(page, 'I understand').waitFor();
  await setOffline(true);
  await getButton(page, 'I understand').click();
  await expect(getVisibleText(page, 'saved to history, retry later').first()).toBeVisible();
  await setOffline(false);
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
  await getButton(page, 'Add to inventory').click();
  await expect(page.getByLabel('Expiry date', { exact: true })).toHaveValue('2027-02-05');
});

test('a batch video of every format counts each pack once and ignores other codes', async ({
  page,
  camera,
  productApi,
}) => {
  const packs = [
    { name: 'Mints', barcode: '96385074', bcid: 'ean8', text: '96385074' },
    { name: 'Tissues', barcode: '036000291452', bcid: 'upca', text: '036000291452' },
    { name: 'Juice', barcode: '042100005264', bcid: 'upce', text: '04252614' },
    { name: 'Ham', barcode: '4006381333931', bcid: 'gs1-128', text: '(01)04006381333931(10)42(17)270200' },
    {
      name: 'Spread',
      barcode: '3017620422003',
      bcid: 'qrcode',
      text: 'https://example.com/01/03017620422003?17=270301',
    },
  ];
  const otherCodes = [
    { bcid: 'qrcode', text: 'https://example.com/offer' },
    { bcid: 'code128', text: '5449000000996' },
  ];
  for (const { barcode, name } of packs) productApi.addProduct(barcode, buildRecord(name));
  await camera.setVideo([
    { symbols: otherCodes, seconds: 2 },
    { symbols: [EAN_13, DATA_MATRIX], seconds: 3 },
    { symbols: packs.slice(0, 2), seconds: 3 },
    { symbols: packs.slice(2, 4), seconds: 3 },
    { symbols: [packs[4], EAN_13], seconds: 30 },
  ]);
  await openAppWithoutCamera(page);
  await selectScanMode(page, 'Add to home');
  await turnOnCamera(page);
  await page.getByText('7 added').waitFor({ timeout: 40_000 });
  await getButton(page, 'Done').click();

  const getRow = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(getRow('Rice pudding')).toHaveText([/1 added.*Expires on 5 Feb 2027/, /1 added.*Expires in/]);
  for (const { name } of packs) {
    await getRow(name).scrollIntoViewIfNeeded();
    await expect(getRow(name)).toContainText('1 added');
  }
  await expect(getRow('Ham')).toContainText('Expires on 28 Feb 2027');
  await expect(getRow('Spread')).toContainText('Expires on 1 Mar 2027');
  expect(productApi.requests).toHaveLength(6);
});

test(
  'a held pack counts once through a stall, an open sheet and a slow camera restart',
  { tag: '@long' },
  async ({ page, camera }) => {
    await camera.setStillImage(EAN_13);
    const device = await spyOnDevice(page, { cameraDelayMs: 4000 });
    await openAppWithoutCamera(page);
    await selectScanMode(page, 'Add to home');
    await turnOnCamera(page);
    await page.getByText('1 added').waitFor({ timeout: 40_000 });
    await page.evaluate(() => {
      for (const deadline = performance.now() + 4000; performance.now() < deadline;);
    });
    await page.waitForTimeout(3000);
    await getButton(page, 'Enter manually').click();
    await page.waitForTimeout(4000);
    await getButton(page, 'Close').click();
    await page.waitForTimeout(3000);
    await openTab(page, 'History');
    await openTab(page, 'Scan');
    await expect(page.getByText(HOLDING_STATUS)).toBeVisible();
    await page.waitForTimeout(3000);
    await expect(page.getByText('1 added')).toBeVisible();
    expect(await device.getVibrations()).toEqual(['scan']);
  },
);

test('nothing is read behind the manual entry sheet', { tag: '@long' }, async ({ page, camera, productApi }) => {
  await camera.setStillImage(EAN_13);
  const device = await spyOnDevice(page, { cameraDelayMs: 5000 });
  await openApp(page);
  await getButton(page, 'Enter manually').click();
  await expect.poll(device.getTrackStates).toEqual(['live']);
  await page.waitForTimeout(3000);
  expect(productApi.requests).toEqual([]);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
});
