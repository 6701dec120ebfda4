import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

const CONTROL_SELECTOR = 'button, a, input, select, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]';

const COLOR_SCHEMES = ['dark', 'light'] as const;

async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
}

/** With `SCREENSHOT_DIRECTORY` set, saves `<name>-dark.png` and `<name>-light.png` there. */
export async function saveScreenshots(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
  }
}

/** Asserts that the current screen has no axe violation in either theme and no control smaller than 44 points. */
export async function checkScreen(page: Page, name: string) {
  await saveScreenshots(page, name);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);

  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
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
