export const PROFILES = ['none', 'child', 'pregnancy'] as const;
export type Profile = (typeof PROFILES)[number];

export const SCORE_LEVELS = ['good', 'moderate', 'caution', 'unknown'] as const;
export type ScoreLevel = (typeof SCORE_LEVELS)[number];

/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface ScoreFactor {
  id: string;
  label: string;
  /** Signed: negative values lower the score. */
  points: number;
  reason: string;
  /** The profile that triggered the factor; absent when it applies to everyone. */
  profile?: Exclude<Profile, 'none'>;
}

/** The values that a score badge displays. */
export interface ScoreSummary {
  /** `null` exactly when `level` is `unknown`. */
  score: number | null;
  level: ScoreLevel;
  isPartial: boolean;
}

export interface ScoreResult extends ScoreSummary {
  factors: ScoreFactor[];
}
