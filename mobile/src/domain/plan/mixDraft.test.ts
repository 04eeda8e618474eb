import { convertMixUnit, parseAmount, parseMixDraft } from './mixDraft';

describe('parseAmount', () => {
  it.each([
    ['12,5', 12.5],
    ['33.333', 33.333],
    ['.5', 0.5],
    ['２', 2],
    ['0', null],
    ['', null],
    ['.', null],
    ['-1', null],
    ['1e2', null],
    ['1001', null],
  ])('reads %j as %j', (text, expectedAmount) => {
    expect(parseAmount(text)).toBe(expectedAmount);
  });
});

describe('parseMixDraft', () => {
  const trace = { component: { parts: 1, isTrace: true }, amountText: '1' };

  it.each([
    ['no paint', []],
    ['only traces', [trace, trace]],
    ['an empty amount', [trace, { component: { parts: 1 }, amountText: '' }]],
  ])('rejects a draft with %s', (_, ingredients) => {
    expect(parseMixDraft({ ingredients })).toBeNull();
  });
});

describe('convertMixUnit', () => {
  it.each([
    [[3, 1], 'percent', [75, 25]],
    [[2, 1], 'percent', [66.7, 33.3]],
    [[66.7, 33.3], 'parts', [2, 1]],
    [[87.5, 12.5], 'parts', [7, 1]],
    [[99.95, 0.05], 'parts', [99.95, 0.05]],
  ])('converts %j to %s', (amounts, mixUnit, expectedAmounts) => {
    const mix = convertMixUnit({ components: amounts.map(parts => ({ parts })) }, mixUnit);

    expect(mix.components.map(({ parts }) => parts)).toEqual(expectedAmounts);
  });
});
