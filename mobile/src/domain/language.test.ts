import { selectLanguage } from './language';

it('selects the first supported language', () => {
  expect(selectLanguage(['nl', 'de', 'en'])).toBe('de');
});

it('selects English when no language is supported', () => {
  expect(selectLanguage(['nl'])).toBe('en');
});
