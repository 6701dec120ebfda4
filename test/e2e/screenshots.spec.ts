import { SAMPLES } from '../../dev/samples/sampleProducts';
import { enterBarcode, getButton, getVisibleText, openApp, openTab, selectProfile } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addItem, getInventoryRow, submitItemForm } from './support/inventoryActions';

const SCANNED_NAMES = [
  'Renewing Night Cream',
  'Rosemary Crackers',
  'Hazelnut Cocoa Spread',
  'Voltberry Energy Drink',
  'Rainbow Jelly Pots',
  'Plain Oat Muesli',
];

test.use({ deviceScaleFactor: 1.5 });

test(
  'a household with a child and a nut alert, as pictured in the README',
  { tag: '@long' },
  async ({ page, productApi }) => {
    await page.clock.install({ time: new Date('2027-03-10T09:30:00') });
    await openApp(page);
    await selectProfile(page, 'Child (4–12)');
    await getButton(page, /^Allergens and ingredients to avoid/).click();
    await getButton(page, 'Nuts').click();

    for (const name of SCANNED_NAMES) {
      const { barcode, record, database } = SAMPLES.find((sample) => sample.name === name);
      productApi.addProduct(barcode, { product_name: name, lang: 'en', ...record }, database);
      await enterBarcode(page, barcode);
      await expect(page.getByRole('heading', { name })).toBeVisible();
    }
    await getButton(page, 'Add to inventory').click();
    await submitItemForm(page, { quantity: 1, unit: 'Boxes', threshold: 1, expiryDate: '2027-06-01' });
    await addItem(page, { name: 'Whole milk', quantity: 2, unit: 'Bottles', expiryDate: '2027-03-12' });
    await addItem(page, { name: 'Kettle', warrantyEndDate: '2029-03-10' });
    await addItem(page, { name: 'Nappies', quantity: 3, unit: 'Packs' });
    await expect(getInventoryRow(page)).toHaveCount(4);
    await expect(getVisibleText(page, 'Saved to your inventory')).toBeHidden();
    await checkScreen(page, 'readme-inventory');

    await openTab(page, 'History');
    await getButton(page, /^Rainbow Jelly Pots/).waitFor();
    await checkScreen(page, 'readme-history');
    await getButton(page, /^Hazelnut Cocoa Spread/).click();
    await page.getByRole('heading', { name: 'Nutrition' }).waitFor();
    await checkScreen(page, 'readme-product');
    await getButton(page, 'Back').click();
    await getButton(page, /^Rainbow Jelly Pots/).click();
    await getButton(page, 'Why this?').click();
    await checkScreen(page, 'readme-explanation');
  },
);
