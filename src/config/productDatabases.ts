import type { ProductDatabase } from '../types/productSource';

export const DATABASE_ORIGINS: Record<ProductDatabase, string> = {
  food: 'https://world.openfoodfacts.org',
  beauty: 'https://world.openbeautyfacts.org',
};

/** The only addresses from which the app loads images. */
export const IMAGE_URL_PATTERN = /^https:\/\/(images|static|world)\.open(food|beauty)facts\.org\/[\w./-]{1,200}$/;

export const REQUEST_TIMEOUT_MS = 8_000;
