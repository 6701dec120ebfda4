import noteSources from '../scoring/ruleTable/noteSources.json';
import { RULE_TABLE_VERSION } from '../scoring/scoreRules';
import type { InterfaceLanguage } from '../types/language';
import type { RuleReference } from '../types/score';
import { getAdditiveText, getCosmeticText } from './additiveText';
import { getFormatters } from './formatters';
import de from './scoring/de.json';
import en from './scoring/en.json';
import es from './scoring/es.json';
import fr from './scoring/fr.json';
import it from './scoring/it.json';
import pl from './scoring/pl.json';
import tr from './scoring/tr.json';

type IngredientReference = Extract<RuleReference, { kind: 'additive' | 'cosmetic' }>;

export interface ScoringText {
  label: string;
  /** For an additive without a concern, its function. */
  reason: string;
  /** The rule table itself where a rule has no external source. */
  source: { title: string; url?: string };
}

const TEXTS: Record<InterfaceLanguage, typeof en> = { en, de, es, fr, it, pl, tr };

/** Replaces each `{{name}}` in `template`. */
function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_placeholder, name: string) => String(values[name]));
}

function joinSentences(...sentences: (string | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function formatReason(rule: Exclude<RuleReference, IngredientReference>, language: InterfaceLanguage): string {
  const texts = TEXTS[language];
  switch (rule.kind) {
    case 'nutrition': {
      const { formatNumber } = getFormatters(language);
      const unit = rule.key === 'energyKcal' ? 'kcal' : 'g';
      return fillTemplate(texts.reasons[rule.key === 'fibre' ? 'fibre' : 'aboveThreshold'], {
        amount: `${formatNumber(rule.amount)} ${unit}`,
        threshold: `${formatNumber(rule.threshold)} ${unit}`,
        basis: rule.basis === '100ml' ? '100 ml' : '100 g',
      });
    }
    case 'keyword': {
      const { intakeLimits } = texts;
      const foodSentence = rule.key === 'alcohol' ? intakeLimits.alcohol : undefined;
      const lastSentence = rule.productType === 'general' ? intakeLimits.general : foodSentence;
      return joinSentences(texts.reasons[rule.key], rule.profile && intakeLimits[rule.profile], lastSentence);
    }
    case 'count':
      return fillTemplate(texts.reasons[rule.key], { count: rule.count });
    case 'note':
      return texts.reasons[rule.key];
    case 'clamp':
    case 'cap':
      return fillTemplate(texts.reasons[rule.key], { limit: rule.limit });
  }
}

/** The text of a factor, a highlight or a rule in `language`. */
export function getScoringText(
  subject: RuleReference | { rule: RuleReference },
  language: InterfaceLanguage,
): ScoringText {
  const rule = 'rule' in subject ? subject.rule : subject;
  const texts = TEXTS[language];
  const ruleTableSource = { title: fillTemplate(texts.ruleTableSource, { version: RULE_TABLE_VERSION }) };
  if (rule.kind === 'additive' || rule.kind === 'cosmetic') {
    const text =
      rule.kind === 'additive'
        ? getAdditiveText(rule.key, rule.productType, language)
        : getCosmeticText(rule.key, language);
    const reason = joinSentences(text.reason ?? text.function, rule.profile && texts.profileExtra[rule.profile]);
    return { label: text.label, reason, source: text.source ?? ruleTableSource };
  }
  const source = noteSources.find(({ notes }) => notes.includes(rule.key)) ?? ruleTableSource;
  return { label: texts.labels[rule.key], reason: formatReason(rule, language), source };
}
