import fs from 'node:fs';
import path from 'node:path';
import { en } from '../../src/i18n/locales/en';
import { flattenTexts, PROJECT_DIRECTORY, removePluralSuffix } from './support';

const KEY_LITERAL = new RegExp(`(['"\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');

/** One pattern per string or template literal that starts with a namespace. A `${}` matches any text. */
function listKeyPatterns() {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap((fileName) => [...fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8').matchAll(KEY_LITERAL)])
    .map(([, , literal]) => new RegExp(`^${literal.replace(/\${.+?}/g, '\\S+').replaceAll('.', '\\.')}$`));
}

test('every English key matches a key literal in src', () => {
  const patterns = listKeyPatterns();
  const keys = Object.keys(flattenTexts(en)).map(removePluralSuffix);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
