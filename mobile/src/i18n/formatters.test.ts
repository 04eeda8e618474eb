import { createFormatters } from './formatters';

it('formats a number with the separators of the language', () => {
  expect(createFormatters('de', null).formatNumber(1072.91, 1)).toBe('1.072,9');
});

it('orders a date as the region does', () => {
  expect(createFormatters('en', 'GB').formatDate('2027-03-01')).toBe('1 Mar 2027');
});

it.each([
  [0, '0 KB'],
  [18, '1 KB'],
  [640_000, '640 KB'],
  [999_900, '1 MB'],
  [1_200_000_000, '1.2 GB'],
  [5_000_000_000, '5 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(createFormatters('en', null).formatBytes(byteCount)).toBe(expectedText);
});

it('formats a relative time in the language', () => {
  expect(createFormatters('de', null).formatRelativeTime(240_000, 0)).toBe('in 4 Minuten');
});
