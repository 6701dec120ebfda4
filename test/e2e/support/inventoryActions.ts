import type { Page } from '@playwright/test';
import { getButton, openTab } from './actions';

interface ItemInput {
  name?: string;
  quantity?: number | string;
  /** The label of an option, such as "Packs". */
  unit?: string;
  threshold?: number | string;
  /** YYYY-MM-DD. */
  expiryDate?: string;
  warrantyEndDate?: string;
  leadDays?: number | string;
  notes?: string;
}

const FIELD_LABELS: Record<keyof ItemInput, string> = {
  name: 'Name',
  quantity: 'Quantity',
  unit: 'Unit',
  threshold: 'Low-stock threshold',
  expiryDate: 'Expiry date',
  warrantyEndDate: 'Warranty end date',
  leadDays: 'Reminder lead days',
  notes: 'Notes',
};

export function getItemField(page: Page, field: keyof ItemInput) {
  return page.getByLabel(FIELD_LABELS[field], { exact: true }).filter({ visible: true });
}

/** Fills the given fields of the open Inventory Item form. */
export async function fillItemForm(page: Page, input: ItemInput) {
  for (const [field, value] of Object.entries(input)) {
    const control = getItemField(page, field as keyof ItemInput);
    await (field === 'unit' ? control.selectOption({ label: value }) : control.fill(String(value)));
  }
}

/** Fills and saves the open form, and waits until it has closed. */
export async function submitItemForm(page: Page, input: ItemInput = {}) {
  await fillItemForm(page, input);
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

/** Adds an item without a barcode, and ends on the Inventory tab. */
export async function addItem(page: Page, input: ItemInput & { name: string }) {
  await openTab(page, 'Inventory');
  await getButton(page, 'Add item').click();
  await submitItemForm(page, input);
}

export function getInventoryRow(page: Page, name = '') {
  return page.getByTestId('inventory-row').filter({ hasText: name, visible: true });
}

export async function openItem(page: Page, name: string) {
  await getInventoryRow(page, name).getByRole('button').first().click();
}
