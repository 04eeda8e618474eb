import { intersection, memoize, uniq } from 'es-toolkit';

import { removeLeadingZeros } from './normalize';
import { PHRASE_MARKER } from './phraseTerms';
import type { PaintType } from '../catalog/paint';
import type { IndexRange } from '../catalog/paintReader';
import { memoizeByReference } from '../memoizeByReference';
import { MATCH_SCORE, SCORE_BIT_COUNT, SCORE_MASK } from '../search/matchScore';
import type { IndexedCatalog } from '../search/searchIndex';
import { findPostingRange, getPostings, hasTermWithPrefix } from '../search/termTable';

export type PhraseKind = 'brand' | 'range';

/** The catalog's part of the vocabulary, read from the search index. */
export interface CatalogLookup {
  hasPhrasePrefix(kind: PhraseKind, keyPrefix: string): boolean;
  /** Returns the types of the brand, or the types, whose whole name has key. */
  findTypes(kind: PhraseKind, key: string): readonly PaintType[];
  /** Returns the types in whose name or brand each of wordPrefixes starts a word. */
  findTypesWithWords(wordPrefixes: readonly string[]): PaintType[];
  getTypesOfBrand(brandId: string): readonly PaintType[];
  hasCode(key: string): boolean;
  hasNamePrefix(keyPrefix: string): boolean;
  getBrandRange(brandId: string): IndexRange;
  /** The next three return paint indexes within range, the most popular brand first. */
  findByCode(key: string, range: IndexRange): number[];
  /** Also finds a number that is only a part of a code, a name or a standard. */
  findByTerm(term: string, range: IndexRange): number[];
  findByName(nameKey: string, range: IndexRange): number[];
}

export const getBrandIds = memoizeByReference((types: readonly PaintType[]) =>
  uniq(types.map(type => type.brandId)),
);

export function createCatalogLookup({ catalog, index }: IndexedCatalog): CatalogLookup {
  const { paintTerms, typeTerms } = index;
  const wholeCatalog = { start: 0, end: catalog.paintCount };

  function getType(posting: number): PaintType {
    return catalog.types[posting >> SCORE_BIT_COUNT]!;
  }
  const hasTypeTermPrefix = memoize((prefix: string) => hasTermWithPrefix(typeTerms, prefix));
  const findTypesOfTerm = memoize((term: string) => getPostings(typeTerms, term).map(getType));

  function findTypesWithWords(wordPrefixes: readonly string[]): PaintType[] {
    const typeLists = wordPrefixes.map(prefix => {
      const { start, prefixEnd } = findPostingRange(typeTerms, prefix);
      return typeTerms.postings.slice(start, prefixEnd).map(getType);
    });
    return typeLists.reduce((first, second) => intersection(first, second), typeLists[0] ?? []);
  }

  function findPaintIndexes(term: string, { start, end }: IndexRange, minScore = 0): number[] {
    return getPostings(paintTerms, term, start << SCORE_BIT_COUNT, end << SCORE_BIT_COUNT)
      .filter(posting => (posting & SCORE_MASK) >= minScore)
      .map(posting => posting >> SCORE_BIT_COUNT);
  }

  function findByCode(key: string, range: IndexRange): number[] {
    return findPaintIndexes(removeLeadingZeros(key), range, MATCH_SCORE.codeAlias);
  }

  function getBrandRange(brandId: string): IndexRange {
    const ranges = catalog
      .getTypesOfBrand(brandId)
      .map(({ id }) => catalog.getIndexRangeOfType(id));
    return { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 };
  }

  return {
    hasPhrasePrefix: (kind, keyPrefix) => hasTypeTermPrefix(PHRASE_MARKER[kind] + keyPrefix),
    findTypes: (kind, key) => findTypesOfTerm(PHRASE_MARKER[kind] + key),
    findTypesWithWords,
    getTypesOfBrand: catalog.getTypesOfBrand,
    hasCode: key => findByCode(key, wholeCatalog).length > 0,
    hasNamePrefix: keyPrefix => hasTermWithPrefix(paintTerms, PHRASE_MARKER.name + keyPrefix),
    getBrandRange: memoize(getBrandRange),
    findByCode,
    findByTerm: (term, range) => findPaintIndexes(removeLeadingZeros(term), range),
    findByName: (nameKey, range) => findPaintIndexes(PHRASE_MARKER.name + nameKey, range),
  };
}
