import { useTranslation } from 'react-i18next';
import type { InterfaceLanguage } from '../types/language';

export function useLanguage(): InterfaceLanguage {
  return useTranslation().i18n.language as InterfaceLanguage;
}
