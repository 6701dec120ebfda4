import { assert, property, string } from 'fast-check';
import { parseGs1 } from '../../src/utils/gs1';

const GTIN = '09521234543213';

test.each([
  ['a weight, a best-before date and a batch', '01095212345432133103001224152702051042', '2027-02-05'],
  ['brackets', `(01)${GTIN}(3103)001224(15)270205(10)42`, '2027-02-05'],
  ['a leading group separator', `\x1d01${GTIN}17270205`, '2027-02-05'],
  ['the GS1-128 identifier', `]C101${GTIN}17270205`, '2027-02-05'],
  ['the DataMatrix identifier', `]d201${GTIN}17270205`, '2027-02-05'],
  ['the QR identifier', `]Q301${GTIN}17270205`, '2027-02-05'],
  ['a date after a variable-length batch', `01${GTIN}10AB17\x1d17270205`, '2027-02-05'],
  ['the date before the GTIN', `1727020501${GTIN}`, '2027-02-05'],
  ['both dates', `01${GTIN}1527020517270301`, '2027-03-01'],
  ['day 00', `01${GTIN}17270200`, '2027-02-28'],
  ['day 00 in a leap year', `01${GTIN}17280200`, '2028-02-29'],
  ['day 00 in December', `01${GTIN}15271200`, '2027-12-31'],
  ['a batch that resembles a date', `01${GTIN}1017270205`, undefined],
  ['a production date only', `01${GTIN}11270205`, undefined],
  ['30 February', `01${GTIN}17270230`, undefined],
  ['month 13', `01${GTIN}17271300`, undefined],
  ['a date of zeros', `01${GTIN}17000000`, undefined],
  ['a Digital Link', `https://id.gs1.org/01/${GTIN}/10/42?3103=001224&15=270205`, '2027-02-05'],
  ['a path prefix and a fragment', `https://example.com/p/01/${GTIN}/?source=pack&17=270200#top`, '2027-02-28'],
  ['an upper-case link', `HTTPS://EXAMPLE.COM/01/${GTIN}?17=270205`, '2027-02-05'],
  ['a link with a 13-digit GTIN', 'https://example.com/01/9521234543213', undefined],
])('reads the GTIN and the date of a code with %s', (_description, text, expiryDate) => {
  expect(parseGs1(text)).toEqual({ gtin: GTIN, expiryDate });
});

test.each([
  '',
  'https://',
  'https://example.com/menu',
  `https://example.com/2027/01/${GTIN}/photo.jpg`,
  `https://example.com/?next=/01/${GTIN}`,
  `myapp://example.com/01/${GTIN}`,
  'WIFI:S:Home;T:WPA;P:password;;',
  'PARCEL-12345',
  '00009999991306917902',
  '4006381333931',
  '010952123454',
  '01ABCDEFGHIJKLMN',
])('ignores %j', (text) => {
  expect(parseGs1(text)).toBeUndefined();
});

test('arbitrary text after the GTIN never yields another GTIN', () => {
  assert(
    property(string(), (suffix) => {
      expect([GTIN, undefined]).toContain(parseGs1(`01${GTIN}${suffix}`)?.gtin);
    }),
    { seed: 1 },
  );
});
