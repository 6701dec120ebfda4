const REPAIRS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // A word broken at a line end ("Erd- nüsse"), but not a suspended compound ("mono- and diglycerides").
  [/([a-zß-ž])-\s{1,3}(?!(?:and|und|oder|en|of|et|y|e|i|ve|og|och)\s)(?=[a-zß-ž])/gi, '$1'],
  // Characters that text recognition confuses: "LAlT", "S0JA", "El02", "E1O2".
  [/([A-Z])[l1](?=[A-Z])/g, '$1I'],
  [/([A-Z])0(?=[A-Z])/g, '$1O'],
  [/\bE[lI](?=\d\d)/g, 'E1'],
  [/\b(E\d\d?)O/g, '$010'], // Group 01, then a zero.
  // A lost space after an allergen in capitals: "LAITentier".
  [/([A-ZÀ-Þ]{3})(?=[a-z]{2})/g, '$1 '],
];

/** Undoes the usual damage of text copied from a photo. A repair can be wrong, so callers read the original too. */
export function repairText(text: string): string {
  return REPAIRS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}
