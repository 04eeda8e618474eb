describe('without a native Intl.PluralRules, as on Hermes', () => {
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ i18n } = jest.requireActual('./i18n'));
  });

  it.each([
    ['en', 0, '0 paints'],
    ['en', 1, '1 paint'],
    ['de', 1, '1 Farbe'],
    ['de', 1001, '1.001 Farben'],
    ['fr', 0, '0 peinture'],
    ['fr', 1001, '1\u202F001 peintures'],
    ['es', 50_000, '50.000 pinturas'],
    ['ja', 1, '1色'],
  ])('formats a count in %s: %d as %s', (language, count, expectedText) => {
    expect(i18n.t('common.paintCount', { lng: language, count })).toBe(expectedText);
  });

  it('keeps the fraction of an interpolated number', () => {
    expect(i18n.t('catalog.detail.volume', { lng: 'de', volumeMl: 14.8 })).toBe('14,8 ml');
  });
});
