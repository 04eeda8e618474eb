import { getFractionDigitCount } from './scaleConversion';
import { evaluateScaleInput } from './scaleInput';

function evaluateInput(overrides = {}, groupSeparator = ',') {
  const input = {
    sizeKind: 'model',
    sizeText: '100',
    unit: 'mm',
    sourceText: '35',
    targetText: '48',
  };
  return evaluateScaleInput({ ...input, ...overrides }, groupSeparator);
}

it('converts 100 mm at 1/35 to 72.9 mm at 1/48', () => {
  expect(evaluateInput().result.size).toEqual({ value: expect.closeTo(72.917), unit: 'mm' });
});

it('gives the print percentage without a size', () => {
  expect(evaluateInput({ sizeText: '' }).result).toMatchObject({
    printPercentage: expect.closeTo(72.917),
    size: null,
  });
});

it.each([
  ['m', { value: 250, unit: 'mm' }],
  ['cm', { value: 0.25, unit: 'cm' }],
  ['ft', { value: 3, unit: 'in' }],
])('converts a real size of 12 %s to %j', (unit, expectedSize) => {
  expect(evaluateInput({ sizeKind: 'real', sizeText: '12', unit }).result.size).toEqual(
    expectedSize,
  );
});

it('ignores the source scale for a real size', () => {
  expect(evaluateInput({ sizeKind: 'real', sourceText: '0' }).isInvalid.source).toBe(false);
});

it.each([
  ['6,316', ',', 6316],
  ['6.316', ',', 6.316],
  ['6,316.5', ',', 6316.5],
  ['9,12', ',', 9.12],
  ['0,125', ',', 0.125],
  [' １．１２５ ', ',', 1.125],
  ['6,316', '.', 6.316],
  ['6.316,5', '.', 6316.5],
  ['6 316,5', '\u202F', 6316.5],
  ['6.316', '\u202F', 6.316],
])('reads the size %j with the group separator %j as %d', (sizeText, separator, expectedSize) => {
  expect(evaluateInput({ sizeText, targetText: '35' }, separator).result.size.value).toBeCloseTo(
    expectedSize,
    6,
  );
});

it.each(['-5', '1.2.3', '1e3', 'ten'])('rejects the size "%s"', sizeText => {
  expect(evaluateInput({ sizeText }).isInvalid.size).toBe(true);
});

it.each(['', '0', '0,', '.'])('reports no error for the incomplete size "%s"', sizeText => {
  expect(evaluateInput({ sizeText }).isInvalid.size).toBe(false);
});

it.each(['1', '10000'])('accepts the denominator %s', targetText => {
  expect(evaluateInput({ targetText }).isInvalid.target).toBe(false);
});

it.each(['', '0', '10001', '35.5', '-35', 'HO'])('rejects the denominator "%s"', targetText => {
  expect(evaluateInput({ targetText })).toMatchObject({
    isInvalid: { target: true },
    result: null,
  });
});

it('shows at least one decimal and three significant digits', () => {
  expect([1371.4, 72.9, 2.86, 0.0125].map(getFractionDigitCount)).toEqual([1, 1, 2, 4]);
});
