import { enterBarcode, getButton, getVisibleText, openApp, openTab } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { buildRecord, getScore } from './support/productRecords';

test('a label typed offline is scored, survives the lookup and can be removed', async ({
  page,
  productApi,
  setOffline,
}) => {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  productApi.addProduct('4006381333931', buildRecord('Rice crackers'));
  await openApp(page);
  await setOffline(true);
  await enterBarcode(page, '4006381333931');
  await getButton(page, 'Type the label').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Type the ingredients or at least one nutrition value.');

  await getField('Ingredients').fill('Rice, sesame seeds, salt');
  await getField('Energy (kcal)').fill('1569');
  await getField('Sugars (g)').fill('<0.5');
  await getField('Salt (g)').fill('1,600');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/0 to 900 kcal/, /decimal or thousands/, /Not saved yet/]);
  await checkScreen(page, 'typed-label');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await getField('Energy (kcal)').fill('1569 kJ');
  await getField('Salt (g)').fill('1,6 g');
  await getButton(page, 'Save').click();
  await expect(getScore(page, 'Score 85 out of 100, Good, Partial data')).toBeVisible();
  await expect(getVisibleText(page, 'Missing data: saturated fat.')).toBeVisible();
  await expect(getVisibleText(page, /^Your entry$/).first()).toBeInViewport();
  await expect(getVisibleText(page, /^Sesame$/)).toBeVisible();
  await checkScreen(page, 'product-own-entry');

  await setOffline(false);
  await expect(page.getByRole('heading', { name: 'Rice crackers' })).toBeVisible();
  await expect(getScore(page, 'Score 85 out of 100, Good')).toBeVisible();
  await getButton(page, 'Change entry').click();
  await expect(getField('Salt (g)')).toHaveValue('1.6');
  await getButton(page, 'Back').click();

  await getButton(page, 'Remove entry').click();
  await getButton(page, 'Remove').click();
  await expect(getScore(page, 'Score 100 out of 100, Good')).toBeVisible();
  await expect(getVisibleText(page, /^Your entry$/)).toHaveCount(0);
});

test('"Not my product" drops the data of an in-store code for good', async ({ page, productApi }) => {
  productApi.addProduct('20450489', buildRecord('Walnut kernels'));
  await openApp(page);
  await enterBarcode(page, '20450489');
  await expect(getVisibleText(page, "another shop's product")).toBeInViewport();
  await checkScreen(page, 'product-in-store');
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Edit')).toBeFocused();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save').click();
  await openTab(page, 'History');
  await checkScreen(page, 'history-in-store');
  await getButton(page, /^Walnut kernels.*In-store code: may be another product/).click();
  await getButton(page, 'Not my product').click();
  await getButton(page, 'Remove data').click();
  await getButton(page, 'Back').click();

  await enterBarcode(page, '20450489');
  await expect(getVisibleText(page, 'no longer looked up')).toBeVisible();
  await expect(getVisibleText(page, 'Walnut kernels')).toHaveCount(0);
  expect(productApi.requests).toHaveLength(1);
});

test('the name of one weighed pack is offered for the next', async ({ page }) => {
  await openApp(page);
  await enterBarcode(page, '2406024003177');
  await getButton(page, 'Save with a name').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Young Gouda');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await enterBarcode(page, '2406024004501');
  await expect(getButton(page, 'Use “Young Gouda”')).toBeInViewport();
  await checkScreen(page, 'product-weighed');
  await getButton(page, 'Use “Young Gouda”').click();
  await expect(page.getByRole('heading', { name: 'Young Gouda' })).toBeVisible();
});

test('a typed cosmetic is scored by the cosmetic rules', async ({ page }) => {
  await openApp(page);
  await enterBarcode(page, '4006381333931');
  await getButton(page, 'Type the label').click();
  await page.getByRole('radio', { name: 'Cosmetic or other' }).click();
  await page.getByRole('textbox').fill('Aqua, Glycerin, Parfum, Butylphenyl Methylpropional');
  await getButton(page, 'Save').click();
  await expect(getScore(page, 'Score 39 out of 100, Caution')).toBeVisible();
});
