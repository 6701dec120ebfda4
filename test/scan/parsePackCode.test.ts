import { parsePackCode } from '../../src/utils/parsePackCode';

test.each([
  ['UPC-A in a browser', '0036000291452', 'ean13', '0036000291452'],
  ['UPC-A on iOS', '036000291452', 'ean13', '0036000291452'],
  ['UPC-A on Android', '036000291452', 'upc_a', '0036000291452'],
  ['UPC-A inside a DataMatrix', '0100036000291452', 'datamatrix', '0036000291452'],
  ['UPC-E in a browser', '0042100005264', 'upc_e', '0042100005264'],
  ['UPC-E as printed', '04252614', 'upc_e', '0042100005264'],
  ['EAN-8', '96385074', 'ean8', '96385074'],
  ['EAN-8 inside a Digital Link', 'https://example.com/01/96385074', 'qr', '96385074'],
])('%s gives the product key', (_description, text, format, barcode) => {
  expect(parsePackCode(text, format)).toEqual({ barcode });
});

test('a GS1 code gives the product key and the date', () => {
  expect(parsePackCode('01095212345432133103001224152702051042', 'code128')).toEqual({
    barcode: '9521234543213',
    expiryDate: '2027-02-05',
  });
});

test.each([
  ['4006381333932', 'ean13'],
  ['0109521234543214', 'datamatrix'],
  ['4006381333931', 'qr'],
  ['4006381333931', 'code128'],
])('ignores %s as %s', (text, format) => {
  expect(parsePackCode(text, format)).toBeUndefined();
});
