import { LABEL_LANGUAGES } from '../../types/language';
import type { Product } from '../../types/product';
import { getWordLanguages } from '../matcher/languageHints';
import type { TokenizedText } from '../matcher/tokenize';
import readability from '../ruleTable/readability.json';

/** `tagged`: the matcher cannot read the list, but the database's ingredient tags cover it. */
export type ListStatus = 'readable' | 'tagged' | 'unreadable' | 'absent';

const MINIMUM_KNOWN_WORD_SHARE = 0.08;
/** Higher for a text declared in another language, which shares some words ("salt", "olej") by coincidence. */
const MINIMUM_KNOWN_WORD_SHARE_IF_FOREIGN = 0.25;
/** This many distinct common words of one label language show that a multilingual text has a list in it. */
const CONCLUSIVE_WORD_COUNT = 5;
/** About half of the ingredients, because a recognised ingredient also adds its parents' tags. */
const MINIMUM_RECOGNIZED_TAG_SHARE = 0.6;
const ADDITIVE_TAG = /^en:e\d/;
const NON_LATIN_WORD = /^[\u0370-\uffff]{3}/;
const RECOGNIZED_TAG = /^en:[a-z0-9-]+$/;
const REPEATED_LETTER = /^([a-z])\1*$/;

const neutralWords = new Set(readability.words.join(' ').split(' '));
const foreignWords = new Set(readability.foreignWords.join(' ').split(' '));

function listWords({ tokens }: TokenizedText): string[] {
  return tokens.filter((token) => !token.isNumber).map((token) => token.word);
}

function isPlaceholder(source: TokenizedText): boolean {
  const phrase = listWords(source).join(' ');
  return phrase === '' || readability.placeholders.includes(phrase) || (phrase !== 'e' && REPEATED_LETTER.test(phrase));
}

/** Whether the text is in another language, whatever it declares: Swedish "mjölk, salt" must not pass as English. */
function isInForeignLanguage(source: TokenizedText): boolean {
  const words = [...new Set(listWords(source))];
  const foreignWordCount = words.filter((word) => foreignWords.has(word) || NON_LATIN_WORD.test(word)).length;
  if (foreignWordCount === 0) return false;
  const requiredCount = Math.min(foreignWordCount + 1, CONCLUSIVE_WORD_COUNT);
  return LABEL_LANGUAGES.every(
    (language) => words.filter((word) => getWordLanguages(word)?.includes(language)).length < requiredCount,
  );
}

function isReadable({ tokens, language }: TokenizedText, matchCount: number): boolean {
  let wordCount = 0;
  let knownWordCount = matchCount;
  for (const { word, isNumber } of tokens) {
    if (isNumber) continue;
    wordCount += 1;
    if (getWordLanguages(word) || neutralWords.has(word)) knownWordCount += 1;
  }
  const isForeign = language !== undefined && !LABEL_LANGUAGES.some((supported) => supported === language);
  return knownWordCount >= wordCount * (isForeign ? MINIMUM_KNOWN_WORD_SHARE_IF_FOREIGN : MINIMUM_KNOWN_WORD_SHARE);
}

/**
 * The database prefixes an unrecognised ingredient with the record's language, which can be `en:` too. A tag that
 * is not a copy of the text (a parent or a translation) shows that it recognised something.
 */
function hasCoveringTags({ ingredientTags }: Product, texts: readonly TokenizedText[]): boolean {
  // E-numbers are recognised in any language, so they do not show that the other ingredients were.
  const foodTags = ingredientTags.filter((tag) => !ADDITIVE_TAG.test(tag));
  const recognizedTags = foodTags.filter((tag) => RECOGNIZED_TAG.test(tag));
  const words = new Set(texts.flatMap(({ tokens }) => tokens.map((token) => token.word)));
  return (
    recognizedTags.length >= foodTags.length * MINIMUM_RECOGNIZED_TAG_SHARE &&
    recognizedTags.some((tag) =>
      tag
        .slice('en:'.length)
        .split('-')
        .some((word) => !words.has(word)),
    )
  );
}

/**
 * Decides whether the absence of a finding means anything. `countMatches` gives the number of rule terms in a text,
 * and is called only for a text that has too few common words.
 */
export function assessIngredientList(
  product: Product,
  texts: readonly TokenizedText[],
  countMatches: (source: TokenizedText) => number,
): ListStatus {
  const lists = texts.filter((source) => !isPlaceholder(source));
  const candidates = lists.filter((source) => !isInForeignLanguage(source));
  if (candidates.some((source) => isReadable(source, 0) || isReadable(source, countMatches(source)))) return 'readable';
  if (lists.length === 0 && texts.length > 0) return 'absent';
  if (hasCoveringTags(product, lists)) return 'tagged';
  return lists.length > 0 ? 'unreadable' : 'absent';
}
