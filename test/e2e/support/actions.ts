import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches text on the focused screen only; screens behind it stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

/** Opens the app with empty storage and accepts the onboarding notice. */
export async function openApp(page: Page, url = '/') {
  await page.goto(url);
  await getButton(page, 'I understand').click();
  await page.getByRole('tab', { name: 'Scan' }).waitFor();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function enterBarcode(page: Page, barcode: string) {
  await openTab(page, 'Scan');
  await getButton(page, 'Enter manually').click();
  await page.getByRole('textbox', { name: 'Barcode', exact: true }).fill(barcode);
  await getButton(page, 'Look up').click();
}

export async function selectProfile(page: Page, name: 'None' | 'Child (4–12)' | 'Pregnancy') {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name, exact: true }).click();
}
