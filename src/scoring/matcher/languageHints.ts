import commonWords from '../ruleTable/commonWords.json';
import type { TokenizedText } from './tokenize';

const MAXIMUM_DISTANCE = 30;
/** The number of common words of other languages after which the search for `language` stops. */
const FOREIGN_WORD_LIMIT = 3;

let languagesByWord: Map<string, string[]> | undefined;

/** The languages in which the folded `word` is common on labels; `undefined` for any other word. */
export function getWordLanguages(word: string): readonly string[] | undefined {
  if (!languagesByWord) {
    languagesByWord = new Map();
    for (const [language, lines] of Object.entries(commonWords)) {
      for (const commonWord of lines.join(' ').split(' ')) {
        languagesByWord.set(commonWord, [...(languagesByWord.get(commonWord) ?? []), language]);
      }
    }
  }
  return languagesByWord.get(word);
}

/**
 * Whether the text around `tokenIndex` can be in `language`. The nearest common words decide, since a record can hold
 * several languages or declare the wrong one. Without any, the declared language decides; without that, all qualify.
 */
export function isLanguageNear(source: TokenizedText, tokenIndex: number, language: string): boolean {
  let foreignWordCount = 0;
  for (let distance = 1; distance <= MAXIMUM_DISTANCE && foreignWordCount < FOREIGN_WORD_LIMIT; distance += 1) {
    for (const token of [source.tokens[tokenIndex - distance], source.tokens[tokenIndex + distance]]) {
      const languages = token && getWordLanguages(token.word);
      if (languages?.includes(language)) return true;
      if (languages) foreignWordCount += 1;
    }
  }
  if (foreignWordCount >= FOREIGN_WORD_LIMIT) return false;
  return source.language === undefined ? foreignWordCount === 0 : source.language === language;
}
