import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

export function getNotificationRows(page: Page, list: 'Scheduled' | 'Delivered') {
  return page.getByRole('group', { name: `${list} notifications` }).getByRole('button');
}

/** Asserts the contents of the dev entry's scheduler, through the dev panel. */
export async function expectNotifications(page: Page, scheduled: RegExp[], delivered: RegExp[] = []) {
  await getButton(page, 'Dev panel').click();
  await page.getByRole('group', { name: 'Scheduled notifications' }).waitFor();
  await expect(getNotificationRows(page, 'Scheduled')).toHaveText(scheduled);
  await expect(getNotificationRows(page, 'Delivered')).toHaveText(delivered);
  await getButton(page, 'Close').click();
}

export async function tapNotification(page: Page, title: string) {
  await getButton(page, 'Dev panel').click();
  await page.getByRole('button', { name: title }).click();
}
