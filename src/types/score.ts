import type { NutrimentKey, NutritionBasis, ProductType } from './product';

export const PROFILES = ['none', 'child', 'pregnancy'] as const;
export type Profile = (typeof PROFILES)[number];
export type ActiveProfile = Exclude<Profile, 'none'>;

export const SCORE_LEVELS = ['good', 'moderate', 'caution', 'unknown'] as const;
export type ScoreLevel = (typeof SCORE_LEVELS)[number];

/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export const KEYWORDS = ['caffeine', 'guarana', 'liquorice', 'quinine', 'alcohol'] as const;
export type Keyword = (typeof KEYWORDS)[number];

export type NoteId = 'softCheese' | 'curedMeat' | 'liver' | 'highMercuryFish' | 'tuna' | 'retinoid' | 'sugaryDrink';
export type CapId = 'alcoholicProduct' | 'energyDrink' | 'prohibitedIngredient';
export type ScoredNutriment = Exclude<NutrimentKey, 'fat' | 'protein'>;

/** A rule of the rule table, with the values that its text needs in any language. */
export type RuleReference = { profile?: ActiveProfile } & (
  | { kind: 'nutrition'; key: ScoredNutriment; amount: number; threshold: number; basis: NutritionBasis }
  /** `key` is the additive's tag. */
  | { kind: 'additive'; key: string; productType: ProductType }
  /** `key` is the cosmetic rule's code. */
  | { kind: 'cosmetic'; key: string }
  | { kind: 'count'; key: 'additives'; count: number }
  | { kind: 'keyword'; key: Keyword; productType: ProductType }
  | { kind: 'note'; key: NoteId }
  | { kind: 'clamp'; key: 'minimum' | 'maximum'; limit: number }
  | { kind: 'cap'; key: CapId; limit: number }
);

/** `readableIngredients`: the list is cut short, or neither the matcher nor the database's tags cover it. */
export type MissingData = 'ingredients' | 'readableIngredients' | Exclude<ScoredNutriment, 'fibre'>;

export interface ScoreFactor {
  /** Unique within one result. */
  id: string;
  /** English; `getScoringText` localises `label` and `reason`. */
  label: string;
  /** Signed: negative values lower the score. */
  points: number;
  reason: string;
  /** The profile that triggered the factor; absent when it applies to everyone. */
  profile?: ActiveProfile;
  rule: RuleReference;
}

/** The values that a score badge displays. */
export interface ScoreSummary {
  /** `null` exactly when `level` is `unknown`. */
  score: number | null;
  level: ScoreLevel;
  isPartial: boolean;
}

export interface ScoreResult extends ScoreSummary {
  /** In order of application, with clamping and caps last. The base score plus all points equals `score`. */
  factors: ScoreFactor[];
  /** The factors to show as chips, most severe first: caps, the profile's factors and notes. */
  findings: ScoreFactor[];
  /** Not empty exactly when `isPartial` is true. */
  missingData: MissingData[];
}

/** A range of an ingredient list that a rule explains. */
export interface Highlight extends TextRange {
  rule: RuleReference;
  /** The signed sum of the factors for this ingredient; 0 for a note or an additive without points. */
  points: number;
  /** Set when the active profile has a factor for this ingredient. */
  profile?: ActiveProfile;
}
