import { parsePrice, parseScaleDenominator } from './parseNumbers';

it.each([
  ['1:72', 72],
  ['1/35', 35],
  ['01:48', 48],
  ['1:1,200', 1200],
  ['7.2E+01', 72],
  ['1:Egg', null],
  ['1:0', null],
  ['28mm', null],
])('parseScaleDenominator("%s") is %s', (cell, expectedDenominator) => {
  expect(parseScaleDenominator(cell)).toBe(expectedDenominator);
});

it.each([
  ['EUR 18,50', { amount: 18.5, currency: 'EUR' }],
  ['1.299,00 €', { amount: 1299, currency: 'EUR' }],
  ['3,300円', { amount: 3300, currency: 'JPY' }],
  ['6.5', { amount: 6.5, currency: null }],
  ['gift', null],
])('parsePrice("%s") is %j', (cell, expectedPrice) => {
  expect(parsePrice(cell)).toEqual(expectedPrice);
});
