import { flattenObject, mapValues, pick } from 'es-toolkit';

import { translationByLanguage } from './translations';
import { LANGUAGES } from '../domain/language';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

/** The English text for each key that language needs, with one key for each plural category. */
function getSourceTextByKey(language) {
  // eslint-disable-next-line no-restricted-properties -- Node implements it.
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const englishTextByKey = flattenObject(translationByLanguage.en);
  const entries = Object.entries(englishTextByKey).flatMap(([key, text]) => {
    if (!PLURAL_SUFFIX_PATTERN.test(key)) return [[key, text]];
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    return pluralCategories.map(category => [
      `${baseKey}_${category}`,
      englishTextByKey[`${baseKey}_${category}`] ?? englishTextByKey[`${baseKey}_other`],
    ]);
  });
  return Object.fromEntries(entries);
}

function findPlaceholders(text) {
  return new Set(text.match(PLACEHOLDER_PATTERN));
}

describe.each(LANGUAGES)('the %s translation', language => {
  const textByKey = flattenObject(translationByLanguage[language]);
  const sourceTextByKey = getSourceTextByKey(language);
  const keys = Object.keys(textByKey);

  it('has exactly the English keys, in its own plural categories', () => {
    expect([...keys].sort()).toEqual(Object.keys(sourceTextByKey).sort());
  });

  it('has the placeholders of the English text', () => {
    const expectedPlaceholders = mapValues(pick(sourceTextByKey, keys), findPlaceholders);

    expect(mapValues(textByKey, findPlaceholders)).toEqual(expectedPlaceholders);
  });

  it('has no empty text', () => {
    expect(keys.filter(key => textByKey[key].trim() === '')).toEqual([]);
  });
});
