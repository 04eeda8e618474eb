// As on Hermes. The module installs its polyfill on load, so it is loaded after the deletion.
// eslint-disable-next-line no-restricted-properties -- Node implements it.
delete Intl.PluralRules;
const { applyLocale, i18n } = jest.requireActual('./i18n');

it.each([
  ['en', 0, '0 paints'],
  ['en', 1, '1 paint'],
  ['de', 1, '1 Farbe'],
  ['de', 1001, '1.001 Farben'],
  ['fr', 0, '0 peinture'],
  ['fr', 1001, '1\u202F001 peintures'],
  ['es', 50_000, '50.000 pinturas'],
  ['ja', 1, '1色'],
])('applies the plural rule of %s to %d', (language, count, expectedText) => {
  applyLocale(language, null);

  expect(i18n.t('common.paintCount', { count })).toBe(expectedText);
});

it('groups the digits of an interpolated number as the region does', () => {
  applyLocale('es', 'MX');

  expect(i18n.t('common.paintCount', { count: 50_000 })).toBe('50,000 pinturas');
});

it('keeps the fraction of an interpolated number', () => {
  applyLocale('de', 'DE');

  expect(i18n.t('catalog.detail.volume', { volumeMl: 14.8 })).toBe('14,8 ml');
});
