import type { TextRange } from '../../types/score';
import { foldText } from '../../utils/foldText';
import { memoizeByString } from './memoizeByString';

/** What stands between two tokens, ordered by strength so that callers can compare with `>=`. */
export const Boundary = {
  /** A change between letters and digits ("E150d"), or a decimal mark ("1,5"). */
  none: 0,
  /** A hyphen or an apostrophe without whitespace. */
  hyphen: 1,
  space: 2,
  line: 3,
  /** A comma, semicolon, slash, ampersand, bullet or spaced dash. */
  item: 4,
  bracket: 5,
  colon: 6,
  /** A full stop, or the start of the text. */
  sentence: 7,
} as const;

/** A run of letters or a run of digits. `start` and `end` index the original text. */
export interface Token extends TextRange {
  /** Lower case, without accents. */
  word: string;
  /** The strongest `Boundary` between the previous token and this one. */
  boundary: number;
  /** The number of open brackets. */
  depth: number;
  isNumber: boolean;
}

export interface TokenizedText {
  text: string;
  tokens: readonly Token[];
  /** The declared ISO 639-1 code; only a hint. */
  language?: string;
}

const LETTER = -1;
const DIGIT = -2;
/** Markup and invisible characters, which can stand inside a word. */
const IGNORED = -3;
const IGNORED_CHARACTERS = /[_\u00ad\u200b-\u200d\ufeff]/g;
const RECENT_TEXT_COUNT = 32;
/** A longer run is split, which bounds the work per token. */
const MAXIMUM_TOKEN_LENGTH = 100;

const CHARACTER_CLASSES = new Map<number, number>();
for (const [characters, characterClass] of [
  ['_\u00ad\u200b\u200c\u200d\ufeff', IGNORED],
  ["-‐‑–—'’`´", Boundary.hyphen],
  ['×÷', Boundary.space],
  ['\n\r\t', Boundary.line],
  [',;/\\&+|•·●،、，；', Boundary.item],
  ['()[]{}（）', Boundary.bracket],
  [':：=', Boundary.colon],
  ['.!?。', Boundary.sentence],
] as const) {
  for (const character of characters) CHARACTER_CLASSES.set(character.charCodeAt(0), characterClass);
}

/** Returns `LETTER`, `DIGIT`, `IGNORED` or a `Boundary`. `NaN`, as read beyond the text, is a space. */
function classifyCharacter(code: number): number {
  if ((code >= 97 && code <= 122) || (code >= 65 && code <= 90)) return LETTER;
  if (code === 32) return Boundary.space;
  if (code >= 48 && code <= 57) return DIGIT;
  const isSymbol = (code >= 0x2000 && code <= 0x303f) || (code >= 0xd800 && code <= 0xf8ff) || code === 0xfe0f;
  return CHARACTER_CLASSES.get(code) ?? (code >= 0xc0 && !isSymbol ? LETTER : Boundary.space);
}

/** Resolves the punctuation at `index` whose meaning depends on the adjacent characters. */
function resolveBoundary(text: string, index: number, characterClass: number): number {
  if (characterClass === Boundary.space) return characterClass;
  const previousClass = classifyCharacter(text.charCodeAt(index - 1));
  if (previousClass !== classifyCharacter(text.charCodeAt(index + 1))) return characterClass;
  if (previousClass === DIGIT && '.,'.includes(text.charAt(index))) return Boundary.none;
  return previousClass === Boundary.space && characterClass === Boundary.hyphen ? Boundary.item : characterClass;
}

const splitTokens = memoizeByString((text): Token[] => {
  const tokens: Token[] = [];
  let boundary: number = Boundary.sentence;
  let depth = 0;
  let index = 0;
  while (index < text.length) {
    const characterClass = classifyCharacter(text.charCodeAt(index));
    if (characterClass !== LETTER && characterClass !== DIGIT) {
      if (characterClass === Boundary.bracket) {
        depth = '([{（'.includes(text.charAt(index)) ? depth + 1 : Math.max(0, depth - 1);
      }
      boundary = Math.max(boundary, resolveBoundary(text, index, characterClass));
      index += 1;
      continue;
    }
    const start = index;
    let end = index;
    for (; index < start + MAXIMUM_TOKEN_LENGTH; index += 1) {
      const nextClass = classifyCharacter(text.charCodeAt(index));
      if (nextClass === characterClass) end = index + 1;
      else if (nextClass !== IGNORED) break;
    }
    const word = foldText(text.slice(start, end).replace(IGNORED_CHARACTERS, ''));
    tokens.push({ word, start, end, boundary, depth, isNumber: characterClass === DIGIT });
    boundary = Boundary.none;
  }
  return tokens;
}, RECENT_TEXT_COUNT);

/** Splits `text` in one pass. Recent texts are cached, so every vocabulary that reads a text shares its tokens. */
export function tokenize(text: string, language?: string): TokenizedText {
  return { text, tokens: splitTokens(text), language };
}
