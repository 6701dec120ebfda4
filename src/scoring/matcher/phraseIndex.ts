import { isLanguageNear } from './languageHints';
import { Boundary, tokenize, type TokenizedText } from './tokenize';
import { createWordIndex } from './wordIndex';

/** Terms by ISO 639-1 code, or under any other key (`any`, `inci`). `createMatcher` documents the term syntax. */
export type TermsByLanguage = Readonly<Partial<Record<string, readonly string[]>>>;

export interface PhraseHit<Value> {
  value: Value;
  firstToken: number;
  lastToken: number;
  /** The ends of the term's literal part, as positions that are comparable within one text. */
  from: number;
  to: number;
}

interface Phrase<Value> {
  value: Value;
  strongestBoundary: number;
  requiredLanguage?: string;
  requiredSpelling?: string;
}

interface PhraseNode<Value> {
  children?: Map<string, PhraseNode<Value>>;
  phrases?: Phrase<Value>[];
}

interface PhraseGroup<Value> {
  value: Value;
  terms: TermsByLanguage | undefined;
  /** Whether a phrase may continue after a line break, which can also separate two ingredients. */
  spansLines?: boolean;
}

const PLAIN_PATTERN = /^\*?[a-z]+\*?$/;
const PUNCTUATION = /[.,;:/&+()[\]]| - /;
/** Exceeds the length of any word, so that `tokenIndex * TOKEN_STRIDE + offset` orders positions. */
const TOKEN_STRIDE = 2 ** 30;

/** Converts one word of a term into token patterns: `*E150d` gives `*e`, `150` and `d`. */
function parsePatterns(termWord: string): string[] {
  if (PLAIN_PATTERN.test(termWord)) return [termWord];
  return tokenize(termWord).tokens.map(({ word }, index, tokens) => {
    const prefix = index === 0 && termWord.startsWith('*') ? '*' : '';
    const suffix = index === tokens.length - 1 && termWord.endsWith('*') ? '*' : '';
    return prefix + word + suffix;
  });
}

/** Builds a trie over the words of all terms and returns a function that lists every hit, ordered by first token. */
export function createPhraseIndex<Value>(
  groups: readonly PhraseGroup<Value>[],
): (source: TokenizedText) => PhraseHit<Value>[] {
  const root: PhraseNode<Value> = {};
  const patterns = new Set<string>();

  function addChild(node: PhraseNode<Value>, pattern: string): PhraseNode<Value> {
    patterns.add(pattern);
    const child = node.children?.get(pattern) ?? {};
    (node.children ??= new Map()).set(pattern, child);
    return child;
  }

  function addTerm(term: string, language: string, { value, spansLines }: PhraseGroup<Value>): void {
    const body = term.replace(/^[@=]/, '');
    let nodes = [root];
    for (const termWord of body.split(' ')) {
      const isOptional = termWord.endsWith('?');
      const alternatives = (isOptional ? termWord.slice(0, -1) : termWord).split('|').map(parsePatterns);
      const children = nodes.flatMap((node) => alternatives.map((sequence) => sequence.reduce(addChild, node)));
      nodes = isOptional ? [...nodes, ...children] : children;
    }
    const defaultBoundary = spansLines ? Boundary.line : Boundary.space;
    const phrase: Phrase<Value> = {
      value,
      strongestBoundary: PUNCTUATION.test(body) ? Boundary.sentence : defaultBoundary,
      requiredLanguage: term.startsWith('@') ? language : undefined,
      requiredSpelling: term.startsWith('=') ? body.replaceAll('*', '').toLowerCase() : undefined,
    };
    for (const node of nodes) (node.phrases ??= []).push(phrase);
  }

  for (const group of groups) {
    for (const [language, terms] of Object.entries(group.terms ?? {})) {
      for (const term of terms ?? []) addTerm(term, language, group);
    }
  }
  const findWordHits = createWordIndex(patterns);

  return (source) => {
    const hits: PhraseHit<Value>[] = [];

    function extendPhrase(node: PhraseNode<Value>, firstToken: number, lastToken: number, from = 0, crossed = 0): void {
      const token = source.tokens[lastToken];
      if (!token || !node.children) return;
      const boundary = node === root ? Boundary.none : Math.max(crossed, token.boundary);
      const wordHits = findWordHits(token.word);
      if (wordHits.length === 0) return;
      for (const wordHit of wordHits) {
        const child = node.children.get(wordHit.pattern);
        if (!child) continue;
        const start = node === root ? firstToken * TOKEN_STRIDE + wordHit.from : from;
        for (const phrase of child.phrases ?? []) {
          if (boundary > phrase.strongestBoundary || !meetsConditions(phrase, source, firstToken, lastToken)) continue;
          hits.push({
            value: phrase.value,
            firstToken,
            lastToken,
            from: start,
            to: lastToken * TOKEN_STRIDE + wordHit.to,
          });
        }
        extendPhrase(child, firstToken, lastToken + 1, start, boundary);
      }
    }

    for (let index = 0; index < source.tokens.length; index += 1) extendPhrase(root, index, index);
    return hits;
  };
}

function meetsConditions(
  { requiredLanguage, requiredSpelling }: Phrase<unknown>,
  source: TokenizedText,
  firstToken: number,
  lastToken: number,
): boolean {
  if (requiredLanguage) return isLanguageNear(source, firstToken, requiredLanguage);
  if (!requiredSpelling) return true;
  const spelling = source.text.slice(source.tokens[firstToken]?.start, source.tokens[lastToken]?.end);
  return spelling.toLowerCase().normalize('NFC').includes(requiredSpelling);
}
