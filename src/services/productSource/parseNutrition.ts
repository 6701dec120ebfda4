import type { FetchedProduct, Nutriments } from '../../types/product';
import { omitUndefined } from '../../utils/omitUndefined';
import { numberSchema, type DatabaseRecord } from './responseSchema';

const KILOJOULES_PER_KCAL = 4.184;
const SALT_PER_SODIUM = 2.5;
const MAX_GRAMS = 100;
// Both limits exceed the physical ones (900 kcal, 100 g), because values scaled up from a serving carry its rounding.
const MAX_KCAL = 950;
const MAX_TOTAL_GRAMS = 115;

const ZERO_ENERGY_CATEGORIES = /^en:(.+-)?(waters|teas|tea-bags|coffees|diet-beverages|sweeteners|vinegars|spices)$/;
const CALORIC_INGREDIENTS = /^en:(sugar|added-sugar|oil-and-fat|flour|cereal|dairy|meat|fish|egg|fruit|nut|alcohol)$/;

type Nutrition = Pick<
  FetchedProduct,
  'nutriments' | 'nutritionBasis' | 'isNutritionPrepared' | 'alcoholPercent' | 'caffeineGrams'
>;

function discardAbove(value: number | undefined, maximum: number): number | undefined {
  return value !== undefined && value <= maximum ? value : undefined;
}

function convertUnit(value: number | undefined, factor: number): number | undefined {
  return value === undefined ? undefined : Number((value * factor).toPrecision(6));
}

function parseMasses(readValue: (name: string) => number | undefined): Nutriments {
  const declaredMasses = [
    readValue('fat'),
    readValue('saturated-fat'),
    readValue('carbohydrates'),
    readValue('sugars'),
    readValue('salt') || (convertUnit(readValue('sodium'), SALT_PER_SODIUM) ?? readValue('salt')),
    readValue('proteins'),
    readValue('fiber'),
  ];
  const [fat, satFat, carbohydrates, sugars, salt, protein, fibre] = declaredMasses.map((grams) =>
    discardAbove(grams, MAX_GRAMS),
  );
  const impossibleCount = declaredMasses.filter((grams = 0) => grams > MAX_GRAMS).length;
  const totalGrams = (fat ?? satFat ?? 0) + Math.max(carbohydrates ?? 0, sugars ?? 0) + (protein ?? 0) + (salt ?? 0);
  // One impossible value is a typing error. Several, or an impossible total, mean that the table has the wrong scale.
  if (impossibleCount > 1 || totalGrams > MAX_TOTAL_GRAMS) return {};
  // Of two values that contradict each other, the higher one is kept, so that the error cannot raise the score.
  const isFatUnderstated = (satFat ?? 0) > (fat ?? 0) + 1;
  return { fat: isFatUnderstated ? undefined : fat, satFat, sugars, salt, protein, fibre };
}

function parseTable(values: DatabaseRecord['nutriments'], suffix: string): Nutriments {
  const readValue = (name: string): number | undefined => numberSchema.parse(values[name + suffix]);
  const masses = parseMasses(readValue);
  const impliedKcal = 9 * (masses.fat ?? 0) + 4 * ((masses.sugars ?? 0) + (masses.protein ?? 0));
  const minKcal = impliedKcal / 2 - 10;
  const energyKcal = [
    readValue('energy-kcal'),
    convertUnit(readValue('energy') ?? readValue('energy-kj'), 1 / KILOJOULES_PER_KCAL),
  ].find((kcal) => kcal !== undefined && kcal >= minKcal && kcal <= MAX_KCAL);
  return omitUndefined({ energyKcal, ...masses });
}

/** True for a table filled with zeros, unless the category or the ingredient list makes that plausible. */
function isPlaceholderTable(table: Nutriments, record: DatabaseRecord): boolean {
  const values = Object.values(table);
  if (values.length < 4 || values.some((value) => value !== 0)) return false;
  if (record.categories_tags.some((tag) => ZERO_ENERGY_CATEGORIES.test(tag))) return false;
  return !record.ingredients_text || record.ingredients_tags.some((tag) => CALORIC_INGREDIENTS.test(tag));
}

/** Reads the values per 100 g or ml as sold, or else as prepared. A missing or impossible value is omitted. */
export function parseNutrition(record: DatabaseRecord): Nutrition {
  const substances = {
    alcoholPercent: discardAbove(numberSchema.parse(record.nutriments.alcohol_100g), 100),
    caffeineGrams: discardAbove(numberSchema.parse(record.nutriments.caffeine_100g), MAX_GRAMS),
  };
  for (const isPrepared of [false, true]) {
    const nutriments = parseTable(record.nutriments, isPrepared ? '_prepared_100g' : '_100g');
    if (Object.keys(nutriments).length === 0 || isPlaceholderTable(nutriments, record)) continue;
    return {
      ...substances,
      nutriments,
      nutritionBasis: record.nutrition_data_per,
      isNutritionPrepared: isPrepared || undefined,
    };
  }
  return { ...substances, nutriments: {} };
}
