import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Maps the dotted path of each string in `value` to that string. */
export function flattenTexts(value: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(value).flatMap(([key, child]) =>
      typeof child === 'string' ? [[prefix + key, child]] : Object.entries(flattenTexts(child, `${prefix}${key}.`)),
    ),
  );
}

export function readTextFile(relativePath: string) {
  return flattenTexts(JSON.parse(fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')));
}

/** Reads through the language's index, so a namespace that the index omits counts as missing. */
export function readInterfaceTexts(language: string) {
  return flattenTexts(jest.requireActual(`../../src/i18n/locales/${language}`)[language]);
}

export function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}
