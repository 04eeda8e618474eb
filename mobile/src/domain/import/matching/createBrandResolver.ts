import { groupBy, isSubset, memoize, uniq } from 'es-toolkit';

import { splitMatchWords } from './splitMatchWords';
import type { Catalog } from '../../catalog/catalog';
import { isTypoOf } from '../../paintText/typos';

export interface BrandMatch {
  /** Several when brands share an alias. */
  brandIds: string[];
  /** The words that may name a range, such as `model air` in "Vallejo Model Air". */
  typeWords: string[];
}

export interface BrandResolver {
  /** Resolves a brand cell or a heading by name, alias, range name or with one typing error. */
  resolveBrand(text: string): BrandMatch | null;
  /** Splits a brand name or alias off free text. */
  findInText(text: string): { brandText: string; remainingText: string } | null;
  /** Whether `text` names a brand, optionally with one of its ranges, and nothing else. */
  isBrand(text: string): boolean;
  /** Whether a range name has all words of `text`. An empty `brandText` stands for any brand. */
  isRange(text: string, brandText: string): boolean;
}

/** The tokens from start up to, but not including, end, which join to key. */
interface BrandSpan {
  start: number;
  end: number;
  key: string;
}

const MAX_BRAND_WORD_COUNT = 4;
const MIN_LENGTH_FOR_TYPO = 5;

function removeSpan(tokens: string[], { start, end }: BrandSpan): string[] {
  return tokens.slice(0, start).concat(tokens.slice(end));
}

export function createBrandResolver(catalog: Catalog): BrandResolver {
  const getWords = memoize(splitMatchWords);
  const allBrandIds = catalog.brands.map(brand => brand.id);
  const spellings = catalog.brands.flatMap(brand =>
    [brand.name, ...brand.aliases].map(name => ({ brand, key: getWords(name).join('') })),
  );
  const spellingsByKey = new Map(Object.entries(groupBy(spellings, spelling => spelling.key)));
  const spellingsByInitial = groupBy(spellings, spelling => spelling.key.charAt(0));
  const getWordsOfTypes = memoize((brandId: string) =>
    catalog.getTypesOfBrand(brandId).map(type => getWords(type.name)),
  );

  /** Returns the words of each range name that has all of `words`. */
  function findRangeNames(words: string[], brandIds: string[] = []): string[][] {
    if (words.length === 0) return [];
    return brandIds
      .flatMap(brandId => getWordsOfTypes(brandId))
      .filter(typeWords => words.every(word => typeWords.includes(word)));
  }

  /** Returns the first and longest run of tokens that spells a brand. */
  function findBrandSpan(tokens: string[]): BrandSpan | null {
    for (let start = 0; start < tokens.length; start++) {
      for (let end = Math.min(tokens.length, start + MAX_BRAND_WORD_COUNT); end > start; end--) {
        const key = tokens.slice(start, end).join('');
        if (spellingsByKey.has(key)) return { start, end, key };
      }
    }
    return null;
  }

  function findMisspelledKey(words: string[]): string | undefined {
    const typedKeys = uniq([words.join(''), words[0] ?? '']).filter(
      key => key.length >= MIN_LENGTH_FOR_TYPO,
    );
    return spellingsByInitial[typedKeys[0]?.charAt(0) ?? '']?.find(({ key }) =>
      typedKeys.some(typedKey => isTypoOf(typedKey, key)),
    )?.key;
  }

  function resolveByName(text: string): BrandMatch | null {
    const textWords = getWords(text);
    const span = findBrandSpan(textWords);
    const key = span?.key ?? findMisspelledKey(textWords) ?? '';
    const brands = uniq(spellingsByKey.get(key)?.map(spelling => spelling.brand) ?? []);
    if (brands.length === 0) return null;
    // An alias such as "Mr Color" can be a range name; the words of the brand's name are not.
    const spanWords = textWords.slice(span?.start, span?.end);
    const isBrandName = brands.some(brand => isSubset(getWords(brand.name), spanWords));
    return {
      brandIds: brands.map(brand => brand.id),
      typeWords: span && isBrandName ? removeSpan(textWords, span) : textWords,
    };
  }

  function resolveByRange(text: string): BrandMatch | null {
    const typeWords = getWords(text);
    const brandIds = allBrandIds.filter(id => findRangeNames(typeWords, [id]).length > 0);
    return brandIds.length === 1 ? { brandIds, typeWords } : null;
  }

  function findInText(text: string): ReturnType<BrandResolver['findInText']> {
    const tokens = text.split(' ');
    const span = findBrandSpan(tokens.map(token => getWords(token).join('')));
    if (!span) return null;
    const brandTokens = tokens.slice(span.start, span.end);
    return { brandText: brandTokens.join(' '), remainingText: removeSpan(tokens, span).join(' ') };
  }

  function isBrand(text: string): boolean {
    const textWords = getWords(text).filter(word => word !== 'the');
    const span = findBrandSpan(textWords);
    if (!span)
      return textWords.length <= 2 && findMisspelledKey([textWords.join('')]) !== undefined;
    const otherWords = removeSpan(textWords, span);
    if (otherWords.some(word => /^\d+$/.test(word))) return false;
    const brandIds = spellingsByKey.get(span.key)?.map(({ brand }) => brand.id);
    return otherWords.length === 0 || findRangeNames(otherWords, brandIds).length > 0;
  }

  const resolveBrand = memoize((text: string) => resolveByName(text) ?? resolveByRange(text));

  return {
    resolveBrand,
    findInText,
    isBrand,
    isRange: (text, brandText) =>
      findRangeNames(getWords(text), brandText ? resolveBrand(brandText)?.brandIds : allBrandIds)
        .length > 0,
  };
}
