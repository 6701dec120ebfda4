import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

const CONTROL_SELECTOR = 'button, a, input, select, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]';

/**
 * Asserts that the current screen has no axe violation in either theme and no control smaller than 44 points.
 * With `SCREENSHOT_DIRECTORY` set, also saves `<name>-dark.png` and `<name>-light.png` there.
 */
export async function checkScreen(page: Page, name: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
    }
    const violations = await page.evaluate(async () => {
      const results = await window.axe.run({ resultTypes: ['violations'] });
      return results.violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      );
    });
    expect.soft(violations, `axe violations on ${name} (${colorScheme})`).toEqual([]);
  }

  const smallControls = await page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      // WCAG exempts controls that are inline in a sentence.
      .filter((control) => !control.closest('[aria-hidden="true"]') && !control.parentElement.closest('[dir="auto"]'))
      .filter((control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.getAttribute('aria-label') ?? control.textContent),
  );
  expect.soft(smallControls, `controls under 44 points on ${name}`).toEqual([]);
}
