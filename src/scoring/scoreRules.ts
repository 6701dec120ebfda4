import type { ActiveProfile, CapId, Keyword, NoteId, Profile } from '../types/score';
import scoreRulesJson from './ruleTable/scoreRules.json';

/** Narrows the strings of the JSON file, which a test checks. All `points` are signed. */
interface ScoreRules extends Omit<typeof scoreRulesJson, 'keywords' | 'notes' | 'caps'> {
  /** A rule applies once, however many of its keywords are found. */
  keywords: { keywords: Keyword[]; profile: ActiveProfile; points: number }[];
  notes: Record<NoteId, { profile?: ActiveProfile }>;
  /** The highest score by profile; a cap does not apply under a profile that it omits. */
  caps: Record<CapId, Partial<Record<Profile, number>>>;
}

export const SCORE_RULES = scoreRulesJson as ScoreRules;
export const BASE_SCORE = SCORE_RULES.baseScore;
/** The version of every file under ruleTable/. */
export const RULE_TABLE_VERSION = SCORE_RULES.version;
