import noteSources from '../scoring/ruleTable/noteSources.json';
import { RULE_TABLE_VERSION } from '../scoring/scoreRules';
import type { InterfaceLanguage } from '../types/language';
import type { RuleReference } from '../types/score';
import { getAdditiveText, getCosmeticText } from './additiveText';
import { getFormatters } from './formatters';
import type englishTexts from './scoring/en.json';

type IngredientReference = Extract<RuleReference, { kind: 'additive' | 'cosmetic' }>;

export interface ScoringText {
  label: string;
  /** For an additive without a concern, its function. */
  reason: string;
  /** The rule table itself where a rule has no external source. */
  source: { title: string; url?: string };
}

/** `require` defers the evaluation of a language until it is displayed. */
const TEXT_LOADERS: Record<InterfaceLanguage, () => typeof englishTexts> = {
  en: () => require('./scoring/en.json'),
  de: () => require('./scoring/de.json'),
  es: () => require('./scoring/es.json'),
  fr: () => require('./scoring/fr.json'),
  it: () => require('./scoring/it.json'),
  pl: () => require('./scoring/pl.json'),
  tr: () => require('./scoring/tr.json'),
};

/** Replaces each `{{name}}` in `template`. */
function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_placeholder, name: string) => String(values[name]));
}

function joinSentences(...sentences: (string | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function formatReason(rule: Exclude<RuleReference, IngredientReference>, language: InterfaceLanguage): string {
  const texts = TEXT_LOADERS[language]();
  switch (rule.kind) {
    case 'nutrition': {
      const { formatNumber } = getFormatters(language);
      const unit = rule.key === 'energyKcal' ? 'kcal' : 'g';
      return fillTemplate(texts.reasons[rule.key === 'fibre' ? 'fibre' : 'aboveThreshold'], {
        amount: `${formatNumber(rule.amount)}\u00a0${unit}`,
        threshold: `${formatNumber(rule.threshold)}\u00a0${unit}`,
        basis: rule.basis === '100ml' ? '100\u00a0ml' : '100\u00a0g',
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
  const texts = TEXT_LOADERS[language]();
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
