import { memoizeByString } from './memoizeByString';

/** `from` and `to` delimit the pattern's literal part inside the word. */
interface WordHit {
  pattern: string;
  from: number;
  to: number;
}

interface CharacterNode {
  children: Map<number, CharacterNode>;
  /** The pattern that ends here and requires the word to end too. */
  closedPattern?: string;
  /** The pattern that ends here with a wildcard. */
  openPattern?: string;
}

const CACHED_WORD_COUNT = 4000;

function insertPattern(root: CharacterNode, pattern: string): void {
  let node = root;
  for (const character of pattern.replaceAll('*', '')) {
    const code = character.charCodeAt(0);
    const child = node.children.get(code) ?? { children: new Map() };
    node.children.set(code, child);
    node = child;
  }
  node[pattern.endsWith('*') ? 'openPattern' : 'closedPattern'] = pattern;
}

function collectHits(root: CharacterNode, word: string, from: number, hits: WordHit[]): void {
  let node: CharacterNode | undefined = root;
  for (let to = from + 1; to <= word.length; to += 1) {
    node = node.children.get(word.charCodeAt(to - 1));
    if (!node) return;
    if (node.openPattern) hits.push({ pattern: node.openPattern, from, to });
    if (node.closedPattern && to === word.length) hits.push({ pattern: node.closedPattern, from, to });
  }
}

/** Indexes folded `patterns` (`word`, `stem*`, `*ending`, `*part*`) and returns a function that lists a word's hits. */
export function createWordIndex(patterns: ReadonlySet<string>): (word: string) => readonly WordHit[] {
  const anchoredRoot: CharacterNode = { children: new Map() };
  const floatingRoot: CharacterNode = { children: new Map() };
  for (const pattern of patterns) {
    if (pattern.includes('*')) insertPattern(pattern.startsWith('*') ? floatingRoot : anchoredRoot, pattern);
  }
  return memoizeByString((word) => {
    const hits: WordHit[] = patterns.has(word) ? [{ pattern: word, from: 0, to: word.length }] : [];
    collectHits(anchoredRoot, word, 0, hits);
    for (let from = 0; from < word.length; from += 1) collectHits(floatingRoot, word, from, hits);
    return hits;
  }, CACHED_WORD_COUNT);
}
