import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { getButton, openTab } from './support/actions';
import { saveScreenshots } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const SPREAD = {
  product_name: 'Haselnuss-Nougat-Brotaufstrich mit Kaffee',
  brands: 'Testküche',
  lang: 'de',
  ingredients_text: 'Zucker, Palmöl, HASELNÜSSE, Kaffeeextrakt, Farbstoff E102. Kann Spuren von Erdnüssen enthalten.',
  nutriments: { 'energy-kcal_100g': 539, fat_100g: 30.9, 'saturated-fat_100g': 10.6, sugars_100g: 56.3 },
  nutriscore_grade: 'e',
  nova_group: 4,
};

function translate(key: string) {
  const [namespace, ...path] = key.split('.');
  return path.reduce(
    (node, name) => node[name],
    JSON.parse(readFileSync(`src/i18n/locales/de/${namespace}.json`, 'utf8')),
  );
}

/** The texts and controls that extend beyond the viewport's sides, other than inside a horizontal scroller. */
function listOverflowingElements() {
  const isInScroller = (element) =>
    Boolean(element) && (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], button, input, select')]
    .filter((element) => !element.closest('[aria-hidden="true"]') && !isInScroller(element.parentElement))
    .filter((element) => element.getBoundingClientRect().right > innerWidth || element.getBoundingClientRect().left < 0)
    .map((element) => element.textContent);
}

async function tapButton(page: Page, key: string) {
  await page
    .getByRole('button', { name: translate(key) })
    .first()
    .click();
}

async function lookUp(page: Page, barcode: string) {
  await tapButton(page, 'scan.manual.open');
  await page.getByRole('textbox').fill(barcode);
  await page.keyboard.press('Enter');
}

test.use({ locale: 'de-DE', viewport: { width: 320, height: Number(process.env.VIEWPORT_HEIGHT ?? 640) } });

for (const [textScale, tag] of [
  [1, '@long'],
  [2, undefined],
] as const) {
  test(
    `every screen fits 320 points in German at ${textScale * 100}% text size`,
    { tag },
    async ({ page, productApi }) => {
      async function checkLayout(name: string) {
        await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 })));
        await saveScreenshots(page, `narrow-${textScale}-${name}`);
        expect.soft(await page.evaluate(listOverflowingElements), name).toEqual([]);
      }
      productApi.addProduct('4006381333931', SPREAD);
      const session = await page.context().newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });

      await page.goto('/');
      await getButton(page, translate('onboarding.accept')).waitFor();
      await checkLayout('onboarding');
      await tapButton(page, 'onboarding.accept');
      await checkLayout('scan');

      await openTab(page, translate('common.tabs.settings'));
      await page.getByRole('radio', { name: translate('common.profile.pregnancy') }).click();
      await checkLayout('settings');
      await tapButton(page, 'alerts.settings.title');
      await getButton(page, translate('alerts.allergens.nuts')).click();
      await checkLayout('alerts');

      await openTab(page, translate('common.tabs.scan'));
      await lookUp(page, '4006381333931');
      await page.getByRole('heading', { name: translate('product.nutrition.title') }).waitFor();
      await checkLayout('product');
      await tapButton(page, 'product.edit.action');
      await page.getByRole('textbox').waitFor();
      await checkLayout('edit');
      await tapButton(page, 'common.close');
      await tapButton(page, 'product.explanation.title');
      await checkLayout('explanation');
      await tapButton(page, 'common.back');
      await tapButton(page, 'product.inventory.add');
      await page.getByLabel(translate('inventory.fields.lowStockThreshold'), { exact: true }).fill('2');
      await page.getByRole('button', { name: '1 Woche' }).click();
      await page.getByRole('button', { name: '2 Jahre' }).click();
      await checkLayout('item');
      await tapButton(page, 'common.save');

      await openTab(page, translate('common.tabs.scan'));
      await lookUp(page, '96385074');
      await page.getByRole('heading', { name: translate('product.lookup.notFound.title') }).waitFor();
      await checkLayout('not-found');
      await tapButton(page, 'product.label.title');
      await checkLayout('label');
      await tapButton(page, 'common.back');

      await openTab(page, translate('common.tabs.scan'));
      await page.getByRole('radio', { name: translate('scan.modes.add') }).click();
      await lookUp(page, '4006381333931');
      await getButton(page, translate('common.done')).waitFor();
      await checkLayout('batch');
      await tapButton(page, 'common.done');
      await page.getByRole('button', { name: '1 Woche' }).waitFor();
      await checkLayout('summary');
      await tapButton(page, 'scan.summary.finish');

      await openTab(page, translate('common.tabs.history'));
      await page.getByRole('button', { name: SPREAD.product_name }).first().waitFor();
      await checkLayout('history');
      await tapButton(page, 'history.comparison.start');
      await page.getByRole('checkbox', { name: SPREAD.product_name }).first().click();
      await page.getByRole('checkbox', { checked: false }).click();
      await page.getByRole('button', { name: '2 Produkte' }).click();
      await checkLayout('comparison');

      await openTab(page, translate('common.tabs.inventory'));
      await page.getByTestId('inventory-row').waitFor();
      await checkLayout('inventory');
      await tapButton(page, 'shopping.title');
      await page.getByRole('checkbox').waitFor();
      await checkLayout('shopping');
    },
  );
}
