// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type BackendModule, type FormatterModule, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { InterfaceLanguage } from '../types/language';
import { getFormatters } from './formatters';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluation and, unlike `import()`, is synchronous. */
const LOCALE_LOADERS: Record<InterfaceLanguage, () => ResourceKey> = {
  en: () => require('./locales/en').en,
  de: () => require('./locales/de').de,
  es: () => require('./locales/es').es,
  fr: () => require('./locales/fr').fr,
  it: () => require('./locales/it').it,
  pl: () => require('./locales/pl').pl,
  tr: () => require('./locales/tr').tr,
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** Calls back synchronously, so `t` returns the new language as soon as `changeLanguage` returns. */
const bundleBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => callback(null, LOCALE_LOADERS[language as InterfaceLanguage]()),
};

/** Formats every numeric placeholder value in the active language. Texts use no named formats. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value) => (typeof value === 'number' ? getFormatters(getLanguage()).formatNumber(value) : value),
};

export const i18n = createInstance();

void i18n
  .use(bundleBackend)
  .use(numberFormatter)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Text components and notifications render strings literally, so HTML escaping would be visible.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export function getLanguage(): InterfaceLanguage {
  return i18n.language as InterfaceLanguage;
}
