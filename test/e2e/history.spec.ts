import { createPendingProduct } from '../../src/utils/productFields';
import { buildProduct } from '../fakes/buildProduct';
import { enterBarcode, getButton, getVisibleText, openApp, openTab, selectProfile } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { seedHistory } from './support/seedHistory';

const PRODUCTS = [
  buildProduct({ barcode: '0049000006346', name: 'Crème brûlée', brand: 'Nell’s Dairy', additives: ['en:e102'] }),
  buildProduct({
    barcode: '9520000100025',
    name: 'Extra smooth hazelnut and cocoa spread with caramelised pieces, family jar',
    brand: 'Squirrel Pantry',
    allergenTags: ['en:nuts'],
    traceTags: ['en:peanuts'],
    nutriments: { energyKcal: 548, satFat: 9, sugars: 49, salt: 1.6 },
  }),
  buildProduct({ barcode: '9520000100032', name: 'Hand soap', type: 'general', ingredientsText: 'Aqua, Glycerin' }),
  buildProduct({ barcode: '9520000100049', name: 'Rosemary crackers', ingredientsText: undefined }),
  { ...createPendingProduct('9520000100056'), status: 'notFound', userName: 'Farm honey' },
  createPendingProduct('9520000100063'),
];

const getRows = (page) => page.getByRole('button', { name: /Score \d+|No score/ });
const getSearchField = (page) => page.getByRole('textbox', { name: 'Search by name or barcode' });

async function openHistory(page, { products = PRODUCTS, scanCount = products.length, settings = {} } = {}) {
  await seedHistory(page, products, scanCount, settings);
  await page.goto('/');
  await openTab(page, 'History');
  await getRows(page).first().waitFor();
}

async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ productApi }) => {
  productApi.isOffline = true;
});

test('an empty history leads to Scan, and each new scan appears at the top', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Scan your first product')).toBeVisible();
  await checkScreen(page, 'history-empty');
  await getButton(page, 'Start scanning').click();
  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
  for (const barcode of ['9520000100018', '9520000100025']) {
    await enterBarcode(page, barcode);
    await openTab(page, 'History');
    await expect(getButton(page, new RegExp(`^${barcode}`))).toBeInViewport({ ratio: 1 });
  }
  await expect(getRows(page)).toHaveText([/9520000100025/, /9520000100018/]);
});

test('a history that is still loading never appears empty', async ({ page }) => {
  await seedHistory(page, PRODUCTS, 2500);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.goto('/');
  await expect(async () => {
    await page.clock.runFor(2);
    expect(await page.getByRole('tab').count()).toBe(4);
  }).toPass({ intervals: [100] });
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Loading…')).toBeVisible();
  await page.clock.resume();
  await expect(getRows(page).first()).toBeVisible();
});

test('rows show the status, the alerts and the score under the current profile', async ({ page }) => {
  await openHistory(page, { settings: { allergens: ['nuts', 'peanuts'] } });
  await expect(getButton(page, /^Crème brûlée.*23 Dec 2026.*Score 100 out of 100, Good/)).toBeVisible();
  await expect(getButton(page, /^Extra smooth.*Moderate.*Contains: Nuts.*May contain: Peanuts/)).toBeVisible();
  await expect(getButton(page, /^Rosemary crackers.*Partial.*No data/)).toBeVisible();
  await expect(getButton(page, /^Farm honey.*Not in database.*Unknown/)).toBeVisible();
  await expect(getButton(page, /^9520000100063.*Lookup pending/)).toBeVisible();
  await checkScreen(page, 'history');

  await selectProfile(page, 'Child (4–12)');
  await page.setViewportSize({ width: 320, height: 640 });
  await openTab(page, 'History');
  await expect(getButton(page, /^Crème brûlée.*Score 90/)).toBeVisible();
  await checkScreen(page, 'history-narrow');
  await getButton(page, /^Crème brûlée/).click();
  await expect(getButton(page, 'Why this?')).toBeVisible();
});

test('search and the type filter narrow the list', async ({ page }) => {
  await openHistory(page);
  for (const [query, expectedText] of [
    ['CREME', /Crème/],
    ['honey', /Farm honey/],
    ['0496 3406', /Crème/],
  ]) {
    await getSearchField(page).fill(query);
    await expect(getRows(page)).toHaveText([expectedText]);
  }
  await getButton(page, 'General').click();
  await expect(getVisibleText(page, 'No matching scans')).toBeVisible();
  await checkScreen(page, 'history-no-match');
  await getButton(page, 'Show all scans').click();
  await expect(getRows(page)).toHaveCount(6);
  await getButton(page, 'General').click();
  await expect(getRows(page)).toHaveText([/Hand soap/]);
});

test('a scan is deleted by a swipe or a button, with undo', async ({ page }) => {
  await openHistory(page);
  await getButton(page, /^Hand soap/).click();
  await getButton(page, 'Back').click();
  await swipeLeft(page, getButton(page, /^Crème/), 30);
  await swipeLeft(page, getButton(page, /^Hand soap/), 220);
  await expect(getRows(page)).toHaveCount(5);
  await expect(page.getByText('Deleted from history: Hand soap')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Hand soap/)).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Delete scans').click();
  await getButton(page, /^Delete Crème brûlée/).dblclick();
  await checkScreen(page, 'history-delete');
  await page.reload();
  await openTab(page, 'History');
  await expect(getRows(page)).toHaveText([/hazelnut/, /Hand soap/, /crackers/, /honey/, /9520000100063/]);
});

test('two or three distinct products open the comparison', async ({ page }) => {
  await openHistory(page, { products: PRODUCTS.slice(0, 4), scanCount: 5 });
  const getCheckbox = (name) => page.getByRole('checkbox', { name });
  await getButton(page, 'Compare').click();
  await getCheckbox('Crème brûlée').first().click();
  await expect(getCheckbox('Crème brûlée').last()).toBeChecked();
  await expect(page.getByText('Pick one or two more')).toBeVisible();
  await checkScreen(page, 'history-compare-one');
  await getCheckbox('hazelnut').click();
  await getCheckbox('crackers').click();
  await expect(getCheckbox('Hand soap')).toBeDisabled();
  await checkScreen(page, 'history-compare-three');
  await getButton(page, 'Compare 3 products').click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getVisibleText(page, 'Rosemary crackers').first()).toBeVisible();
});

test('10,000 scans scroll to the end with few rows mounted, and search reaches old ones', async ({ page }) => {
  const products = Array.from({ length: 3000 }, (_, index) =>
    buildProduct({ barcode: String(9_521_111_110_000 + index), name: `Product #${index}.` }),
  );
  await openHistory(page, { products, scanCount: 10_000 });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    await expect(getButton(page, /^Product #999\..* 2023/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await getRows(page).count()).toBeLessThan(40);

  await getSearchField(page).pressSequentially('#2999.');
  await expect(getRows(page)).toHaveCount(3);
  await expect(getRows(page).first()).toBeInViewport();
});
