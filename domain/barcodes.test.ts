import fc from 'fast-check';
import { expect, test } from 'vitest';
import { barcodeKey, checkDigit, gtinOf, productCode, skuKey } from './barcodes';

const GTIN = '00036000291452';

test.each([
  '036000291452',
  '0036000291452',
  '00036000291452',
  ' 036000291452\n',
  ']E00036000291452',
  '(01)00036000291452',
  '(01)00036000291452(17)300630(10)A1',
  '(17)300630(01)00036000291452',
  '01000360002914521730063010A1',
  ']d201000360002914521730063010A1',
  '\u001d010003600029145210A1\u001d17300630',
  '173006300100036000291452',
  '10A1\u001d0100036000291452',
  'https://id.example.com/01/00036000291452/10/A1?17=300630',
])('%j holds the GTIN', (code) => expect(gtinOf(code)).toBe(GTIN));

test('an EAN-8 is a GTIN too', () => expect(gtinOf('96385074')).toBe('00000096385074'));

test.each([
  ['04252614', '042100005264'],
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('the UPC-E %s is the UPC-A %s', (short, long) => {
  expect([short, long, `0${long}`].map(barcodeKey)).toEqual(Array(3).fill(`00${long}`));
  expect(productCode(short)).toBe(short);
});

test.each([
  '04252615',
  '036000291453',
  '36000291452',
  '(01)00036000291453',
  'INV-000012',
  'ab-12',
  '0',
  '',
])('%j matches only as typed', (code) => expect(barcodeKey(code)).toBe(code));

test('an item keeps the product of a GS1 code, and any other code as it is', () => {
  expect(productCode('(01)00036000291452(17)300630(10)A1')).toBe('0036000291452');
  expect(productCode('036000291452')).toBe('036000291452');
  expect(productCode('FR-1')).toBe('FR-1');
});

test('SKUs match whatever their case', () => {
  expect(skuKey(' ÉTUI-Σ1 ')).toBe(skuKey('e\u0301tui-ς1'));
});

test('every spelling of a GTIN has one key, and a wrong digit has another', () => {
  const digits = fc.stringMatching(/^\d{11}$/);
  const property = fc.property(digits, fc.integer({ min: 1, max: 9 }), (body, slip) => {
    const upc = `${body}${checkDigit(body)}`;
    const spellings = [upc, `0${upc}`, `00${upc}`, `(01)00${upc}(10)X`, `0100${upc}10X`];
    expect(new Set(spellings.map(barcodeKey))).toEqual(new Set([`00${upc}`]));
    expect(gtinOf(`${body}${(checkDigit(body) + slip) % 10}`)).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});

test('any text has a key, which is its own key', () => {
  const piece = fc.constantFrom(...'0123456789()/]\u001d', '01', '(01)', '17', 'https://', GTIN);
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 200 }));
  const property = fc.property(text, (code) => {
    expect(barcodeKey(barcodeKey(code))).toBe(barcodeKey(code));
    expect(barcodeKey(productCode(code))).toBe(barcodeKey(code));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
