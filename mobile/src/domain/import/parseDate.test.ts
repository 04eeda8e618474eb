import { parseDate } from './parseDate';

it.each([
  '2026-03-01',
  '2026/3/1 14:30',
  '2026年3月1日',
  '01.03.2026',
  '3/1/26',
  '46082',
  '1 Mar 2026',
  'March 1, 2026',
  '1. März 2026',
])('reads "%s"', cell => {
  expect(parseDate(cell, 'monthFirst')).toBe('2026-03-01');
});

it.each(['0000-00-00', '2026-02-30', 'March 2026', 'last year'])('rejects "%s"', cell => {
  expect(parseDate(cell, 'dayFirst')).toBeNull();
});
