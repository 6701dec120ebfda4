import { foldText } from '../../src/utils/foldText';

test.each([
  ['Crème BRÛLÉE', 'creme brulee'],
  ['Süßholz', 'sussholz'],
  ['Żółty', 'zolty'],
  ['FINDIK fındık İNCİR', 'findik findik incir'],
  ['Œuf', 'oeuf'],
  ['cafe\u0301', 'cafe'],
])('foldText(%s) returns %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
