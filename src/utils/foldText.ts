const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^\u0000-\u007f]/;

/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', ł: 'l', ı: 'i', œ: 'oe', æ: 'ae', ø: 'o', đ: 'd' };
const REPLACED_LETTERS = /[ßłıœæøđ]/g;

/** Removes case and accents from `text`, for comparison. The length of the result can differ from the input's. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
