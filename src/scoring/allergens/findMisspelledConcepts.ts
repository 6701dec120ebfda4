import { findNegations } from '../matcher/negation';
import type { TokenizedText } from '../matcher/tokenize';
import spellings from '../ruleTable/allergens/spellings.json';

interface AllergenName {
  name: string;
  concept: string;
}

/** In a shorter name only swapped letters count, because any other change gives too many real words. */
const MINIMUM_EDITABLE_LENGTH = 6;
const CORRECT_WORDS = new Set([spellings.lookalikes, ...Object.values(spellings.names)].join(' ').split(' '));

const namesByInitial = new Map<string, AllergenName[]>();
for (const [concept, names] of Object.entries(spellings.names)) {
  for (const name of names.split(' ')) {
    namesByInitial.set(name.charAt(0), [...(namesByInitial.get(name.charAt(0)) ?? []), { name, concept }]);
  }
}

/** Whether `word` is `name` with two adjacent letters swapped, or with one letter added, dropped or replaced. */
function isMisspelling(word: string, name: string): boolean {
  if (Math.abs(word.length - name.length) > 1) return false;
  let index = 0;
  while (index < name.length && word[index] === name[index]) index += 1;
  const isSwapped = word[index] === name[index + 1] && word[index + 1] === name[index];
  if (isSwapped && word.slice(index + 2) === name.slice(index + 2)) return true;
  const wordRest = word.slice(word.length < name.length ? index : index + 1);
  const nameRest = name.slice(word.length > name.length ? index : index + 1);
  return name.length >= MINIMUM_EDITABLE_LENGTH && wordRest === nameRest;
}

/** The allergenic ingredients whose name `source` holds with one typing error: "penuts", "mlik". */
export function findMisspelledConcepts(source: TokenizedText): string[] {
  const concepts: string[] = [];
  source.tokens.forEach(({ word }, index) => {
    if (CORRECT_WORDS.has(word)) return;
    const concept = namesByInitial.get(word.charAt(0))?.find(({ name }) => isMisspelling(word, name))?.concept;
    if (!concept) return;
    const { starts, ends } = findNegations(source);
    if (!starts.has(index) && !ends.has(index)) concepts.push(concept);
  });
  return concepts;
}
