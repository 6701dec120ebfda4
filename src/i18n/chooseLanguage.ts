import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '../types/language';
import type { Settings } from '../types/settings';

function isInterfaceLanguage(code: string | undefined): code is InterfaceLanguage {
  return INTERFACE_LANGUAGES.some((language) => language === code);
}

/** Returns `setting`, or for `system` the first supported language in `systemLanguageTags`, else English. */
export function chooseLanguage(setting: Settings['language'], systemLanguageTags: string[]): InterfaceLanguage {
  if (setting !== 'system') return setting;
  return systemLanguageTags.map((tag) => tag.toLowerCase().split('-')[0]).find(isInterfaceLanguage) ?? 'en';
}
