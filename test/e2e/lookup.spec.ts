import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { DEVELOPMENT_URL } from './support/urls';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

test('a request differs only in its barcode, and a known product takes one', async ({ page, productApi }) => {
  productApi.addProduct('042563008123', { product_name: 'Peanut butter', image_url: 'https://example.com/pixel.png' });
  productApi.addProduct('04963406', { product_name: 'Cola' });
  await openApp(page);
  for (const [input, name] of [
    ['0 42563-00812 3', 'Peanut butter'],
    ['049000006346', 'Cola'],
    ['00042563008123', 'Peanut butter'],
    ['04963406', 'Cola'],
  ]) {
    await enterBarcode(page, input);
    await expect(getVisibleText(page, name).first()).toBeVisible();
  }

  expect(productApi.requests.map(({ database, barcode }) => `${database}/${barcode}`)).toEqual([
    'food/0042563008123',
    'food/0049000006346',
    'food/04963406',
  ]);
  const urls = productApi.requests.map(({ request }) => new URL(request.url()));
  expect(new Set(urls.map((url) => url.search)).size).toBe(1);
  expect([...urls[0].searchParams.keys()]).toEqual(['fields']);
  const headers = await productApi.requests[0].request.allHeaders();
  expect(headers['accept-language']).toBe('*');
  const browserHeaders = /^(accept(-language)?|origin|referer|user-agent|sec-.*)$/;
  expect(Object.keys(headers).filter((name) => !browserHeaders.test(name))).toEqual([]);
});

test('HTML, 5xx and 429 leave scans pending, and they resolve after the pause', async ({ page, productApi }) => {
  const statusesByBarcode = { '9520000100018': 200, '9520000100025': 503, '9520000100032': 429 };
  await page.clock.install();
  await openApp(page);
  for (const [barcode, status] of Object.entries(statusesByBarcode)) {
    productApi.addProduct(barcode, { product_name: `Muesli ${status}` });
    productApi.override = (route) => route.fulfill({ status, headers: CORS_HEADERS, body: '<html>Error</html>' });
    const response = page.waitForResponse((candidate) => candidate.url().includes(barcode));
    await enterBarcode(page, barcode);
    await response;
  }
  await openTab(page, 'History');
  await expect(getButton(page, /Lookup pending/)).toHaveCount(3);

  productApi.override = undefined;
  await page.clock.fastForward(61_000);
  await expect(getButton(page, /^Muesli/)).toHaveCount(3);
  expect(productApi.requests.filter(({ database }) => database === 'beauty')).toEqual([]);
});

test('the dev panel copies a sample barcode, which resolves without a request', async ({
  page,
  context,
  productApi,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, DEVELOPMENT_URL);
  await getButton(page, 'Dev panel').click();
  await expect(getButton(page, /^Plain Oat Muesli/)).toBeInViewport();
  await checkScreen(page, 'dev-samples');
  await getButton(page, /^Plain Oat Muesli/).click();
  await expect(page.getByText('Copied 9520000100018')).toBeVisible();
  await enterBarcode(page, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(getVisibleText(page, 'Millbrook Morning')).toBeVisible();
  expect(productApi.requests).toEqual([]);
});
