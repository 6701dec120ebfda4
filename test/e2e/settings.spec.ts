import { getButton, getVisibleText, openApp, openTab, selectProfile } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('onboarding shows the disclaimer and the data-source notice, then opens Scan', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('not medical, dietary, pediatric or professional advice')).toBeVisible();
  await expect(page.getByText('missing or incomplete depending on the product and region')).toBeVisible();
  await checkScreen(page, 'onboarding');
  await getButton(page, 'I understand').click();
  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
});

test('Settings explains the profile, credits the databases and applies the theme', async ({ page }) => {
  await openApp(page);
  await selectProfile(page, 'Pregnancy');
  await expect(getVisibleText(page, 'intake limits are commonly advised')).toBeVisible();
  await checkScreen(page, 'settings');

  await getButton(page, /^Language/).click();
  await expect(page.getByRole('radio', { name: 'System default' })).toBeInViewport();
  await checkScreen(page, 'settings-language');
  await getButton(page, 'Close').click();

  await page.getByRole('link', { name: 'CC BY-SA 3.0' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('link', { name: 'Open Food Facts' })).toHaveAttribute(
    'href',
    'https://world.openfoodfacts.org',
  );
  await checkScreen(page, 'settings-about');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await openTab(page, 'History');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(27, 19, 48)');
});

test('a render error shows the recovery screen, which reopens the app with its data', async ({ page }) => {
  await openApp(page);
  await selectProfile(page, 'Child (4–12)');
  const restoreMethod = await page.evaluateHandle(() => {
    const { toLocaleUpperCase } = String.prototype;
    Object.assign(String.prototype, { toLocaleUpperCase: undefined });
    return () => void Object.assign(String.prototype, { toLocaleUpperCase });
  });
  await page.getByRole('radio', { name: 'Pregnancy' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await restoreMethod.evaluate((restore) => restore());
  await checkScreen(page, 'recovery');

  await getButton(page, 'Reopen Shelfpeek').click();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Pregnancy' })).toBeChecked();
});
