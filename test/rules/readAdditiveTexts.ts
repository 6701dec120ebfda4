import { readFileSync } from 'node:fs';

export function readAdditiveTexts(language) {
  return JSON.parse(readFileSync(`src/i18n/additives/${language}.json`, 'utf8'));
}
