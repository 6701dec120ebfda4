import { ALLERGENS, type AllergenReport } from '../../types/allergen';
import type { Product } from '../../types/product';

export function detectAllergens(product: Product): AllergenReport {
  const contains = ALLERGENS.filter((allergen) => product.allergenTags.includes(`en:${allergen}`));
  const mayContain = ALLERGENS.filter(
    (allergen) => product.traceTags.includes(`en:${allergen}`) && !contains.includes(allergen),
  );
  return { contains, mayContain, hasData: product.ingredientsText !== undefined };
}
