import type { FetchFailureCause, ProductDatabase } from '../../src/types/productSource';

interface Sample {
  /** In the range 952, which GS1 reserves for examples. */
  barcode: string;
  name: string;
  description: string;
  /** The `product` object of an API response, without its name. Absent for a miss. */
  record?: object;
  database?: ProductDatabase;
  /** The failure of every request. */
  failureCause?: FetchFailureCause;
  /** True when the first request times out and later ones succeed. */
  isSlow?: boolean;
}

const NUTRIMENT_NAMES = ['energy-kcal', 'fat', 'saturated-fat', 'sugars', 'salt', 'proteins', 'fiber'];

/** `values` follow the order of `NUTRIMENT_NAMES`. */
function buildNutriments(...values: number[]): object {
  return Object.fromEntries(values.map((value, index) => [`${NUTRIMENT_NAMES[index]}_100g`, value]));
}

const MUESLI_CATEGORIES = ['en:plant-based-foods', 'en:breakfasts', 'en:breakfast-cereals', 'en:mueslis'];

/** Invented products. */
export const SAMPLES: Sample[] = [
  {
    barcode: '9520000100018',
    name: 'Plain Oat Muesli',
    description: 'A food with a good score and a German translation',
    record: {
      brands: 'Millbrook Morning',
      product_name_de: 'Hafermüsli Natur',
      ingredients_text: 'Wholegrain _oat_ flakes (78%), _barley_ flakes, sunflower seeds, linseed, dried apple.',
      ingredients_text_de: '_Hafer_vollkornflocken (78%), _Gersten_flocken, Sonnenblumenkerne, Leinsamen, Apfelstücke.',
      allergens_tags: ['en:gluten'],
      categories_tags: MUESLI_CATEGORIES,
      nutriments: buildNutriments(372, 9.1, 1.3, 4.2, 0.02, 13, 10.5),
      nutriscore_grade: 'a',
      nova_group: 1,
    },
  },
  {
    barcode: '9520000100025',
    name: 'Honey Fruit Muesli',
    description: 'The same category, with more sugar',
    record: {
      brands: 'Millbrook Morning',
      ingredients_text: '_Oat_ flakes, raisins (18%), _wheat_ flakes, honey (7%), dried apricots, sunflower oil.',
      allergens_tags: ['en:gluten'],
      categories_tags: MUESLI_CATEGORIES,
      nutriments: buildNutriments(384, 7.4, 1.1, 24, 0.1, 9.2, 7.1),
      nutriscore_grade: 'c',
      nova_group: 3,
    },
  },
  {
    barcode: '9520000100032',
    name: 'Choco Crunch Muesli',
    description: 'Suggests the two mueslis above once they are in History',
    record: {
      brands: 'Captain Crumble',
      ingredients_text:
        '_Oat_ flakes, sugar, palm oil, _milk_ chocolate (12%), glucose syrup, emulsifier: _soya_ lecithin, salt. May contain nuts.',
      additives_tags: ['en:e322', 'en:e322i'],
      allergens_tags: ['en:gluten', 'en:milk', 'en:soybeans'],
      traces_tags: ['en:nuts'],
      categories_tags: MUESLI_CATEGORIES,
      nutriments: buildNutriments(468, 19, 9.4, 27, 0.6, 7.8, 5.2),
      nutriscore_grade: 'e',
      nova_group: 4,
    },
  },
  {
    barcode: '9520000100049',
    name: 'Rainbow Jelly Pots',
    description: 'Colours that count under the Child profile',
    record: {
      brands: 'Wobbleworks',
      ingredients_text:
        'Water, sugar, gelling agent: pectin, colours: tartrazine, sunset yellow FCF, allura red, flavourings.',
      additives_tags: ['en:e102', 'en:e110', 'en:e129', 'en:e440'],
      categories_tags: ['en:desserts', 'en:jelly-desserts'],
      nutriments: buildNutriments(68, 0, 0, 16, 0.1, 0.1, 0.4),
    },
  },
  {
    barcode: '9520000100056',
    name: 'Voltberry Energy Drink',
    description: 'Caffeine, guarana and sweeteners',
    record: {
      brands: 'Voltberry',
      ingredients_text:
        'Carbonated water, sugar, acid: citric acid, taurine, caffeine (0.03%), guarana extract, sweeteners: acesulfame K, sucralose.',
      additives_tags: ['en:e330', 'en:e950', 'en:e955'],
      categories_tags: ['en:beverages', 'en:energy-drinks'],
      nutrition_data_per: '100ml',
      nutriments: { ...buildNutriments(38, 0, 0, 9, 0.1, 0, 0), caffeine_100g: 0.032 },
    },
  },
  {
    barcode: '9520000100063',
    name: 'Harbour Amber Ale',
    description: 'An alcoholic drink',
    record: {
      brands: 'Gullwharf Brewery',
      ingredients_text: 'Water, malted _barley_, hops, yeast.',
      allergens_tags: ['en:gluten'],
      categories_tags: ['en:beverages', 'en:alcoholic-beverages', 'en:beers'],
      nutrition_data_per: '100ml',
      nutriments: { ...buildNutriments(45, 0, 0, 0.3, 0.01, 0.4), alcohol_100g: 5.2 },
    },
  },
  {
    barcode: '9520000100070',
    name: 'Hazelnut Cocoa Spread',
    description: 'Contains nuts and milk, may contain peanuts',
    record: {
      brands: 'Squirrel Pantry',
      ingredients_text: 'Sugar, _hazelnuts_ (21%), palm oil, skimmed _milk_ powder, cocoa. May contain peanuts.',
      allergens_tags: ['en:milk', 'en:nuts'],
      traces_tags: ['en:peanuts'],
      categories_tags: ['en:spreads', 'en:sweet-spreads', 'en:hazelnut-spreads'],
      nutriments: buildNutriments(548, 34, 8.9, 49, 0.1, 7.1, 4),
    },
  },
  {
    barcode: '9520000100087',
    name: 'Renewing Night Cream',
    description: 'A cosmetic from the beauty database',
    database: 'beauty',
    record: {
      brands: 'Moonfern',
      ingredients_text: 'Aqua, Glycerin, Cetyl Alcohol, Dimethicone, Retinol, Propylparaben, Parfum, Limonene.',
      categories_tags: ['en:face', 'en:facial-creams'],
    },
  },
  {
    barcode: '9520000100094',
    name: 'Rosemary Crackers',
    description: 'Partial: no ingredient list and no salt value',
    record: { brands: 'Stonegate Ovens', nutriments: buildNutriments(432, 14, 1.9, 2.4) },
  },
  { barcode: '9520000100100', name: 'Unknown product', description: 'In neither database' },
  {
    barcode: '9520000100117',
    name: 'Tomato Lentil Soup',
    description: 'Slow: the first request times out, a retry succeeds',
    isSlow: true,
    record: {
      brands: 'Ladle Lane',
      ingredients_text: 'Water, tomatoes (34%), red lentils (9%), onion, _celery_, olive oil, salt.',
      allergens_tags: ['en:celery'],
      categories_tags: ['en:meals', 'en:soups'],
      nutriments: buildNutriments(54, 1.2, 0.2, 2.6, 0.6, 2.7, 1.6),
    },
  },
  {
    barcode: '9520000100124',
    name: 'Failing lookup',
    description: 'The server always answers with an error',
    failureCause: 'server',
  },
];
