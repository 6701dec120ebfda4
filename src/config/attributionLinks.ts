export const ATTRIBUTION_LINKS = [
  { id: 'food', name: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
  { id: 'beauty', name: 'Open Beauty Facts', url: 'https://world.openbeautyfacts.org' },
  { id: 'databaseLicence', name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  { id: 'contentsLicence', name: 'DbCL 1.0', url: 'https://opendatacommons.org/licenses/dbcl/1-0/' },
  { id: 'photoLicence', name: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
] as const;
