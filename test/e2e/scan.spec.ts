import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { buildRecord } from './support/productRecords';
import { openAppWithoutCamera, setPageVisibility, spyOnDevice, turnOnCamera } from './support/scanActions';

test('acceptance check 2: Invalid manual code', async ({ page, productApi }) => {
  productApi.addProduct('036000291452', buildRecord('Rice pudding'));
  await openApp(page);
  await enterBarcode(page, '036000291453');
  await expect(page.getByText('Check the number')).toBeVisible();
  await checkScreen(page, 'scan-manual-invalid');
  expect(productApi.requests).toEqual([]);

  await page.getByRole('textbox', { name: 'Barcode' }).fill(' 0 36000-29145 2 ');
  await expect(page.getByText('Check the number')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
  expect(productApi.requests).toHaveLength(1);
});

test('acceptance check 11: Camera denied', async ({ page, context, productApi }) => {
  productApi.addProduct('4006381333931', buildRecord('Rice pudding'));
  // Chromium denies every permission that a grant does not list.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(page.getByText('Select the icon beside the address')).toBeVisible();
  await checkScreen(page, 'scan-denied');

  await page.getByRole('textbox', { name: 'Barcode' }).fill('4006381333931');
  await getButton(page, 'Look up').click();
  await expect(page.getByRole('heading', { name: 'Rice pudding' })).toBeVisible();
  await getButton(page, 'Back').click();

  await setPageVisibility(page, 'hidden');
  await context.grantPermissions(['camera']);
  await setPageVisibility(page, 'visible');
  await expect(getVisibleText(page, 'Ready to scan')).toBeVisible();
});

test('the camera starts on request, and stops on another tab and in the background', async ({ page }) => {
  const device = await spyOnDevice(page);
  await openAppWithoutCamera(page);
  await checkScreen(page, 'scan-permission');
  expect(await device.getTrackStates()).toEqual([]);

  await turnOnCamera(page);
  await expect(page.getByText('Ready to scan')).toBeVisible();
  await expect(page.getByTestId('sweep-line'), 'under reduced motion').toHaveCount(0);
  await getButton(page, 'Turn torch on').click();
  await expect(getButton(page, 'Turn torch off')).toBeVisible();
  await checkScreen(page, 'scan-camera');

  await setPageVisibility(page, 'hidden');
  await expect.poll(device.getTrackStates).not.toContain('live');
  await setPageVisibility(page, 'visible');
  await expect.poll(device.getTrackStates).toContain('live');
  await openTab(page, 'History');
  await expect.poll(device.getTrackStates).not.toContain('live');
});

test('a camera that opens after the user has left the tab is released', { tag: '@long' }, async ({ page }) => {
  const device = await spyOnDevice(page, { cameraDelayMs: 1000 });
  await openApp(page);
  await page.locator('video').waitFor();
  await openTab(page, 'History');
  await expect.poll(device.getTrackStates).toEqual(['ended']);
});

test('a decoder that fails to download and a busy camera are reported, and can be retried', async ({ page }) => {
  await page.route('**/zxing_reader.wasm', (route) => route.abort());
  await openApp(page);
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toBeVisible();
  await checkScreen(page, 'scan-failed');

  await page.unroute('**/zxing_reader.wasm');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Ready to scan')).toBeVisible();

  await openTab(page, 'History');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await openTab(page, 'Scan');
  await expect(page.getByText('The camera did not start')).toBeVisible();
});
