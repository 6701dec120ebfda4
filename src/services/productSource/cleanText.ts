import { decodeHTMLStrict } from 'entities/decode';

/** Soft hyphens, zero-width spaces, byte order marks and bidirectional overrides. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const WORDS = /[^\s,;:.()[\]]+/g;
/** Underscores that stand for spaces: `_fromage_frais_`, `farine_de_BLÉ`. */
const UNDERSCORE_SEPARATED_WORDS = /^_.*_$|[a-zß-ÿ]_[A-ZÀ-Þ]/;
const LIST_SEPARATOR = /[;،、，]|,\D/;
const MIN_LIST_LINE_COUNT = 3;

/** Underscores mark allergens, also inside a compound: `Hart_weizen_grieß` is one word. */
function removeUnderscores(word: string): string {
  if (!word.includes('_')) return word;
  const parts = word.split('_').filter(Boolean);
  return parts.join(UNDERSCORE_SEPARATED_WORDS.test(word) ? ' ' : '');
}

/** Converts a text field of the database to one line of plain text. */
export function cleanText(rawText: string): string {
  const text = decodeHTMLStrict(rawText).replace(INVISIBLE_CHARACTERS, '');
  const textWithoutMarkup = text.includes('_') ? text.replace(WORDS, removeUnderscores) : text;
  return textWithoutMarkup.replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ').trim();
}

/** Puts commas into a list with one ingredient per line, so that "cocoa" above "butter" is not read as cocoa butter. */
export function separateListLines(rawText: string): string {
  const lines = rawText
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length < MIN_LIST_LINE_COUNT || LIST_SEPARATOR.test(rawText)) return rawText;
  return lines.reduce((text, line) => `${text}${'.:'.includes(text.slice(-1)) ? '' : ','} ${line}`);
}
