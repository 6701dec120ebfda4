import type { Page } from '@playwright/test';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { tr } from '../../src/i18n/locales/tr';
import { getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { buildRecord, getScore } from './support/productRecords';

const BARCODE = '3017620422003';

async function selectLanguage(page: Page, rowLabel: string, languageName: string) {
  await getButton(page, new RegExp(`^${rowLabel}`)).click();
  await page.getByRole('radio', { name: languageName, exact: true }).click();
}

async function lookUpBarcode(page: Page, { common, scan }: typeof en, barcode: string) {
  await openTab(page, common.tabs.scan);
  await getButton(page, scan.manual.open).click();
  await page.getByRole('textbox', { name: scan.manual.label, exact: true }).fill(barcode);
  await getButton(page, scan.manual.submit).click();
}

test.describe('with a Polish system language', () => {
  test.use({ locale: 'pl-PL' });

  test('the app starts in Polish, keeps a chosen language after a reload and returns to the default', async ({
    page,
  }) => {
    await page.goto('/');
    await getButton(page, 'Rozumiem').click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
    await openTab(page, 'Ustawienia');
    await selectLanguage(page, 'Język', 'Türkçe');
    await expect(page.getByRole('heading', { name: 'Ayarlar' })).toHaveCSS('font-family', /Nunito/);

    await page.reload();
    await openTab(page, 'Ayarlar');
    await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
    await checkScreen(page, 'settings-turkish');
    await selectLanguage(page, 'Dil', 'Sistem dili');
    await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible();
  });
});

test.describe('with an unsupported system language', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in English and changes its language offline', async ({ page, setOffline }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await setOffline(true);
    await selectLanguage(page, 'Language', 'Français');
    await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  });
});

test('the name and ingredients follow the language; the score and the request do not', async ({ page, productApi }) => {
  const translations = {
    ingredients_text: 'Hazelnuts, cocoa',
    product_name_de: 'Haselnusscreme',
    ingredients_text_de: 'Haselnüsse, Kakao',
  };
  productApi.addProduct(
    BARCODE,
    buildRecord('Hazelnut spread', translations, { sugars_100g: 56.3, 'energy-kcal_100g': 300 }),
  );

  for (const { texts, languageName, name, ingredients, score, sugars } of [
    {
      texts: en,
      languageName: 'English',
      name: 'Hazelnut spread',
      ingredients: 'Hazelnuts, cocoa',
      score: 'Score 85 out of 100, Good',
      sugars: '56.3 g',
    },
    {
      texts: de,
      languageName: 'Deutsch',
      name: 'Haselnusscreme',
      ingredients: 'Haselnüsse, Kakao',
      score: 'Bewertung 85 von 100, Gut',
      sugars: '56,3 g',
    },
    // The record has no Turkish text.
    {
      texts: tr,
      languageName: 'Türkçe',
      name: 'Hazelnut spread',
      ingredients: 'Hazelnuts, cocoa',
      score: '100 üzerinden 85 puan, İyi',
      sugars: '56,3 g',
    },
  ]) {
    await openApp(page);
    await openTab(page, 'Settings');
    await selectLanguage(page, 'Language', languageName);
    await lookUpBarcode(page, texts, BARCODE);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(getScore(page, score)).toBeVisible();
    await expect(getVisibleText(page, ingredients)).toBeVisible();
    await expect(getVisibleText(page, sugars)).toBeVisible();
    // Empty storage makes the next language send its own request.
    await page.addInitScript(() => localStorage.clear());
  }

  const requests = productApi.requests.map(({ request }) => ({ url: request.url(), headers: request.headers() }));
  expect(requests).toEqual([requests[0], requests[0], requests[0]]);
});
