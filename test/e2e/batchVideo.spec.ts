import type { Page } from '@playwright/test';
import { parseBarcode } from '../../src/utils/barcode';
import { getButton } from './support/actions';
import { test } from './support/cameraFixtures';
import { expect } from './support/fixtures';
import { getInventoryRow } from './support/inventoryActions';
import { buildRecord } from './support/productRecords';
import { openAppWithoutCamera, selectScanMode, turnOnCamera } from './support/scanActions';

const RATE_LIMIT = { requestCount: 15, windowMs: 60_000 };
const LOOKUP_TIMEOUT_MS = 180_000;

/** 28 products in 30 packs. One of every ten consecutive numbers has a valid check digit. */
const PRODUCTS = Array.from({ length: 280 }, (_, index) => parseBarcode(String(9_521_234_501_000 + index)))
  .filter(Boolean)
  .map((barcode, index) => ({ barcode, name: `Grocery ${101 + index}`, packCount: index === 10 ? 3 : 1 }));

async function scanAllPacks(page: Page) {
  await selectScanMode(page, 'Add to home');
  await turnOnCamera(page);
  await page.getByText('30 added').waitFor({ timeout: 150_000 });
  await getButton(page, 'Done').click();
  await getButton(page, 'Finish').click();
  // The list mounts only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 6000 });
}

async function expectInventory(page: Page, titleField: 'name' | 'barcode') {
  await expect(getInventoryRow(page)).toHaveCount(PRODUCTS.length);
  for (const product of PRODUCTS) {
    const quantity = getInventoryRow(page, product[titleField]).getByText(new RegExp(`^${product.packCount} piece`));
    await expect(quantity).toBeVisible({ timeout: LOOKUP_TIMEOUT_MS });
  }
}

test.describe('one video of 30 packs, three of them identical and consecutive', { tag: '@long' }, () => {
  test.describe.configure({ timeout: 360_000 });

  test.beforeEach(async ({ page, camera, productApi }) => {
    for (const { barcode, name } of PRODUCTS) productApi.addProduct(barcode, buildRecord(name));
    const packScenes = PRODUCTS.flatMap(({ barcode, packCount }) =>
      Array.from({ length: packCount }, (_, packIndex) => [
        { symbols: [], seconds: packIndex > 0 ? 3 : 0.5 },
        { symbols: [{ bcid: 'ean13', text: barcode }], seconds: 2.5 },
      ]).flat(),
    );
    await camera.setVideo([{ symbols: [], seconds: 2 }, ...packScenes, { symbols: [], seconds: 20 }]);
    await openAppWithoutCamera(page);
  });

  test('gives the right inventory online', async ({ page, productApi }) => {
    await scanAllPacks(page);
    await expectInventory(page, 'name');
    expect(productApi.requests).toHaveLength(PRODUCTS.length);
  });

  test('gives the right inventory offline', async ({ page, setOffline }) => {
    await page.waitForLoadState('networkidle');
    await setOffline(true);
    await scanAllPacks(page);
    await expectInventory(page, 'barcode');
  });

  test('gets every name without a 429 from a host that allows 15 requests a minute', async ({ page, productApi }) => {
    const requestTimes: number[] = [];
    let refusalCount = 0;
    productApi.override = (route, respondNormally) => {
      requestTimes.push(Date.now());
      const recentCount = requestTimes.filter((time) => Date.now() - time < RATE_LIMIT.windowMs).length;
      if (recentCount <= RATE_LIMIT.requestCount) return respondNormally();
      refusalCount += 1;
      return route.fulfill({ status: 429, headers: { 'access-control-allow-origin': '*' } });
    };
    await scanAllPacks(page);
    await expectInventory(page, 'name');
    expect(refusalCount).toBe(0);
  });
});
