// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { InterfaceLanguage } from '../types/language';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en } },
  // Text components and notifications render strings literally, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});

export function getLanguage(): InterfaceLanguage {
  return i18n.language as InterfaceLanguage;
}
