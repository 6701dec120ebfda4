import { getProductType } from '../../utils/productFields';
import type { Evidence } from './collectEvidence';

/** "40% vol", "5,2 % ABV" or "4.5% alc". */
const STRENGTH = String.raw`(\d{1,2}(?:[.,]\d{1,2})?) ?% ?(?:vol|abv|alc)\b`;
const STRENGTH_IN_NAME = new RegExp(String.raw`(?:^|[^\d.,])${STRENGTH}`, 'i');
/** In a list it must start a sentence, because "rum (alc. 40% vol)" describes one ingredient. */
const STRENGTH_IN_LIST = new RegExp(String.raw`(?:^|\n|\. )(?:al[ck][a-z]{0,10}:? ?)?${STRENGTH}`, 'i');
const ABBREVIATION = /\b(al[ck]|min|ca)\./gi;

/** The percentage of alcohol by volume that the name or the label text of a food states for the whole product. */
export function findDeclaredStrength({ product, names, texts }: Evidence): number | undefined {
  if (getProductType(product) !== 'food') return undefined;
  const match =
    STRENGTH_IN_NAME.exec(names.text) ??
    texts.map(({ text }) => STRENGTH_IN_LIST.exec(text.replace(ABBREVIATION, '$1'))).find(Boolean);
  return match?.[1] ? Number(match[1].replace(',', '.')) : undefined;
}
