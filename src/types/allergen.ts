/** The 14 allergens of Regulation (EU) 1169/2011, Annex II. The database tag is `en:` followed by the id. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soybeans',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame-seeds',
  'sulphur-dioxide-and-sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export type Presence = 'contains' | 'mayContain';

export type AlertStatus = Presence | 'noneListed' | 'noData';

export type AlertSubject = { kind: 'allergen'; allergen: Allergen } | { kind: 'avoidedTerm'; term: string };

export interface AlertMatch {
  subject: AlertSubject;
  status: Presence;
}

/** One product checked against the user's selected allergens and avoided terms. */
export interface AlertResult {
  /** The most severe status over all selected subjects. */
  status: AlertStatus;
  matches: AlertMatch[];
  /** True when the status is `noData` because a term that is matched only as typed is in another language. */
  isOtherLanguage?: boolean;
}

export interface AllergenReport {
  contains: Allergen[];
  /** Excludes the members of `contains`. */
  mayContain: Allergen[];
  /** False when no readable ingredient list exists, so the absence of an allergen means nothing. */
  hasData: boolean;
}
