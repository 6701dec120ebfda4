import type { TextRange } from './score';

export interface RuleSource {
  title: string;
  url?: string;
}

/** A source as the rule table holds it. `publisher` is a key of `sources` in the additive texts. */
export interface Citation {
  publisher: string;
  reference: string;
  url?: string;
}

/** The language-neutral part of a rule. Points are magnitudes to subtract. */
export interface RuleEvidence {
  points: number;
  childExtraPoints: number;
  pregnancyExtraPoints: number;
  /** A key of `reasons` in the additive texts. */
  reasonKey: string;
  citation: Citation;
}

/** Texts are in English; src/i18n/additiveText.ts localises them. */
interface IngredientRule extends RuleEvidence {
  code: string;
  name: string;
  reason: string;
  source: RuleSource;
}

export interface AdditiveRule extends IngredientRule {
  function?: string;
}

export interface CosmeticRule extends IngredientRule {
  isProhibitedInEu: boolean;
}

export interface AdditiveMention extends TextRange {
  tag: string;
}

export interface CosmeticMention extends TextRange {
  code: string;
}

/** One file of src/i18n/additives. */
export type AdditiveTexts = Record<'names' | 'functions' | 'reasons' | 'sources', Record<string, string>>;
