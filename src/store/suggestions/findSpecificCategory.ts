import specificCategories from './specificCategories.json';

const SPECIFIC_TAGS = new Set(specificCategories.map((category) => `en:${category}`));

/**
 * The narrowest of `categories` whose products can replace one another. The database orders tags from general to
 * specific, but appends broad ones ("en:groceries", "en:sweetened-beverages"), so only listed tags are considered.
 */
export function findSpecificCategory(categories: readonly string[]): string | undefined {
  return categories.findLast((tag) => SPECIFIC_TAGS.has(tag));
}
