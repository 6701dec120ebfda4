import { describeAdditive } from '../scoring/additives/additiveCatalogue';
import { getAdditiveRule } from '../scoring/additives/additiveRules';
import { describeEvidence } from '../scoring/additives/ruleEvidence';
import { getCosmeticRule } from '../scoring/cosmetics/cosmeticRules';
import type { AdditiveTexts, RuleSource } from '../types/ingredientRule';
import type { InterfaceLanguage } from '../types/language';
import type { ProductType } from '../types/product';

interface IngredientText {
  /** The E-number, where there is one. */
  code?: string;
  name: string;
  /** The code and the name: "E102 Tartrazine". */
  label: string;
  function?: string;
  /** Absent, like `source`, for an additive without a rule. */
  reason?: string;
  source?: RuleSource;
}

/** `require` defers the evaluation of a language until it is displayed. */
const TEXT_LOADERS: Record<InterfaceLanguage, () => AdditiveTexts> = {
  en: () => require('./additives/en.json'),
  de: () => require('./additives/de.json'),
  es: () => require('./additives/es.json'),
  fr: () => require('./additives/fr.json'),
  it: () => require('./additives/it.json'),
  pl: () => require('./additives/pl.json'),
  tr: () => require('./additives/tr.json'),
};

export function getAdditiveText(tag: string, productType: ProductType, language: InterfaceLanguage): IngredientText {
  const texts = TEXT_LOADERS[language]();
  const description = describeAdditive(tag, texts);
  const { code, name } = description;
  const rule = getAdditiveRule(tag, productType);
  return {
    ...description,
    label: code && code !== name ? `${code} ${name}` : name,
    ...(rule && describeEvidence(rule, texts)),
  };
}

export function getCosmeticText(code: string, language: InterfaceLanguage): IngredientText {
  const rule = getCosmeticRule(code);
  return { name: rule.name, label: rule.name, ...describeEvidence(rule, TEXT_LOADERS[language]()) };
}
