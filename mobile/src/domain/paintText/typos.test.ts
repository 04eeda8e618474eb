import { isTypoOf } from './typos';

it.each(['valejo', 'vallej', 'vallejoo', 'vellejo', 'valeljo'])('accepts %s for vallejo', word => {
  expect(isTypoOf(word, 'vallejo')).toBe(true);
});

it('rejects two typing errors', () => {
  expect(isTypoOf('velejo', 'vallejo')).toBe(false);
});

it('rejects another digit', () => {
  expect(isTypoOf('scale76', 'scale75')).toBe(false);
});
