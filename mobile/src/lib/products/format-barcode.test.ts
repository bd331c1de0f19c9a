import { formatBarcode } from './format-barcode';

it.each([
  ['00000096385074', '96385074'],
  ['00036000291452', '036000291452'],
  ['02000000000015', '2000000000015'],
  ['12000000000012', '12000000000012'],
])('formats %s as %s', (barcode, expectedText) => {
  expect(formatBarcode(barcode)).toBe(expectedText);
});
