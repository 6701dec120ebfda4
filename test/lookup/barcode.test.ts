import { assert, constantFrom, integer, property, stringMatching } from 'fast-check';
import { compressToUpcE, formatBarcode, isInStoreBarcode, parseBarcode } from '../../src/utils/barcode';
import { appendCheckDigit } from './support';

test.each([
  ['042563008123', '0042563008123'],
  ['0042563008123', '0042563008123'],
  ['00042563008123', '0042563008123'],
  ['42563008123', '0042563008123'],
  ['04963406', '0049000006346'],
  ['049000006346', '0049000006346'],
  ['04252614', '0042100005264'],
  ['96385074', '96385074'],
  ['0000096385074', '96385074'],
  ['10042563008120', '10042563008120'],
  [' 4 006381-333931\n', '4006381333931'],
  ['\u202a4\u00a0006381\u2011333931\u202c', '4006381333931'],
  ['４００６３８１３３３９３１', '4006381333931'],
])('%j has the key %s', (input, expectedKey) => {
  expect(parseBarcode(input)).toBe(expectedKey);
});

test.each([
  '',
  '1234565',
  '042563008124',
  '12345678',
  '000042563008123',
  '40063813339e1',
  '4006381.333931',
  '00000000',
])('%j is invalid', (input) => expect(parseBarcode(input)).toBeUndefined());

test('the camera format decides for 8 digits that are valid as both EAN-8 and UPC-E', () => {
  expect(parseBarcode('06782900', 'ean8')).toBe('06782900');
  expect(parseBarcode('06782900', 'upc_e')).toBe('0067000008290');
  expect(parseBarcode('0067000008290', 'upc_e')).toBe('0067000008290');
  expect(parseBarcode('04963406', 'ean8')).toBeUndefined();
});

test('the prefix decides when such digits are typed', () => {
  expect(parseBarcode('06782900')).toBe('0067000008290');
  expect(parseBarcode('00123457')).toBe('00123457');
  expect(parseBarcode('12345670')).toBe('12345670');
});

test('every UPC-A code with suppressible zeros has the same key in both forms', () => {
  const patterns = [
    /^0[1-9]\d[0-2]0000\d{3}$/,
    /^0[1-9]\d[3-9]00000\d\d$/,
    /^0[1-9]\d\d[1-9]00000\d$/,
    /^0[1-9]\d{3}[1-9]0000[5-9]$/,
  ];
  assert(
    property(
      constantFrom(...patterns).chain((pattern) => stringMatching(pattern)),
      (digits) => {
        const key = parseBarcode(appendCheckDigit(digits));
        const upcE = compressToUpcE(key);
        expect([parseBarcode(upcE), parseBarcode(upcE, 'upc_e')]).toEqual([key, key]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('one wrong digit invalidates an EAN-13 code', () => {
  assert(
    property(
      stringMatching(/^[1-9]\d{11}$/),
      integer({ min: 0, max: 12 }),
      integer({ min: 1, max: 9 }),
      (body, index, offset) => {
        const digits = [...appendCheckDigit(body)];
        digits[index] = String((Number(digits[index]) + offset) % 10);
        expect(parseBarcode(digits.join(''))).toBeUndefined();
      },
    ),
    { seed: 1 },
  );
});

test('formatBarcode prints a UPC-A key with 12 digits', () => {
  expect(['0042563008123', '4006381333931', '00123457'].map(formatBarcode)).toEqual([
    '042563008123',
    '4006381333931',
    '00123457',
  ]);
});

test.each([
  ['20450489', true],
  ['2406024003177', true],
  ['0212345678909', true],
  ['00123457', true],
  ['0021000658831', false],
  ['0049000006346', false],
  ['96385074', false],
])('isInStoreBarcode(%s) is %s', (barcode, expected) => expect(isInStoreBarcode(barcode)).toBe(expected));
