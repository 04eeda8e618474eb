import { draftCustomPaint } from './draftCustomPaint';

it('splits a query into a known brand, a code and a name', () => {
  expect(draftCustomPaint('zero paints rosso corsa zp-1007', ['Zero Paints'])).toEqual({
    brandName: 'Zero Paints',
    code: 'ZP-1007',
    name: 'Rosso Corsa',
  });
});

it('leaves the brand empty when the query starts with none', () => {
  expect(draftCustomPaint('rosso', ['Tamiya'])).toEqual({ brandName: '', code: '', name: 'Rosso' });
});

it('takes the words before the code as an unknown brand', () => {
  expect(draftCustomPaint('zero paints zp-1007 rosso corsa', [])).toEqual({
    brandName: 'Zero Paints',
    code: 'ZP-1007',
    name: 'Rosso Corsa',
  });
});
