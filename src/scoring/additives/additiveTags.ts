import { foldText } from '../../utils/foldText';

/** Captures the number and the letter suffix; a roman suffix only marks a subtype. */
const E_NUMBER_TAG = /^(?:[a-z]{2}:)?e(\d{3,4}|\d\dx{1,2})([a-hj]?)(?:i{1,3}|iv|vi{0,3}|ix|xi{0,3})?$/;
const LETTERED_TAG = /^en:e\d+[a-j]$/;

/** The database's tags for wordings that stand for E-numbers, without the language prefix. */
const TAGS_BY_WORDING = new Map([
  ['quellkohlensaure', ['en:e290']],
  ['naturliche-quellkohlensaure', ['en:e290']],
  ['garungskohlensaure', ['en:e290']],
  ['mono-and-diglycerides-of-vegetable-fatty-acids', ['en:e471']],
  ['di-and-triphosphates', ['en:e450', 'en:e451']],
  ['diphosphates-and-sodium-carbonates', ['en:e450', 'en:e500']],
  ['carbonat-acid-de-sodi-i-difosfat-de-disodi', ['en:e450', 'en:e500']],
  ['ammonium-and-sodium-carbonates', ['en:e500', 'en:e503']],
]);

/** Lettered additives that are not a kind of the additive with the same number. */
const INDEPENDENT_TAGS = new Set(['en:e407a', 'en:e924b']);

function normalizeTag(tag: string): string[] {
  const foldedTag = foldText(tag.trim());
  const match = E_NUMBER_TAG.exec(foldedTag);
  if (match) return [`en:e${match[1]}${match[2]}`];
  return TAGS_BY_WORDING.get(getAdditiveId(foldedTag)) ?? (foldedTag ? [tag] : []);
}

/** `tag` without its language prefix: the key of an additive in the rule table and the texts. */
export function getAdditiveId(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1);
}

/**
 * Returns one tag per additive, in order of first occurrence. Roman subtypes become their parent (`en:e322i` is
 * `en:e322`), and a family is dropped when one of its lettered members is present (`en:e150` with `en:e150d`).
 */
export function normalizeAdditiveTags(tags: readonly string[]): string[] {
  const distinctTags = new Set(tags.flatMap(normalizeTag));
  for (const tag of distinctTags) {
    if (LETTERED_TAG.test(tag) && !INDEPENDENT_TAGS.has(tag)) distinctTags.delete(tag.slice(0, -1));
  }
  return [...distinctTags];
}

/** `en:e150d` gives "E150d"; `undefined` when `tag` is not an E-number. */
export function formatAdditiveCode(tag: string): string | undefined {
  const match = E_NUMBER_TAG.exec(tag);
  return match ? `E${match[1]}${match[2]}` : undefined;
}
