import type { Page } from '@playwright/test';

const PLAIN_NUTRIMENTS = {
  'energy-kcal_100g': 90,
  fat_100g: 1,
  'saturated-fat_100g': 0.2,
  sugars_100g: 2,
  salt_100g: 0.1,
  proteins_100g: 2,
  fiber_100g: 1,
};

/** The `product` of an API response: a complete food with no score factor, unless `overrides` adds one. */
export function buildRecord(name: string, overrides: object = {}, nutriments: object = {}) {
  return {
    product_name: name,
    brands: 'Test Kitchen',
    lang: 'en',
    ingredients_text: 'Water, rice',
    nutriments: { ...PLAIN_NUTRIMENTS, ...nutriments },
    ...overrides,
  };
}

/** The score ring or badge whose spoken description is `name`. */
export function getScore(page: Page, name: string | RegExp) {
  return page.getByRole('img', { name, exact: true });
}
