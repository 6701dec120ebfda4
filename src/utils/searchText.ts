import { foldText } from './foldText';

/** Phone keyboards replace the straight apostrophe with a typographic one. */
const APOSTROPHES = /['‘’´`]/g;

/** Removes case, accents and apostrophes from `text`. */
export function foldSearchText(text: string): string {
  return foldText(text.replace(APOSTROPHES, ''));
}

export function listSearchWords(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}
