import { intersection, memoize, once, sortBy } from 'es-toolkit';

import { getCodeFormat } from './paintKeys';
import type { QueryKeys } from './paintKeys';
import { getWordSpellings, splitMatchWords } from './splitMatchWords';
import type { IndexRange } from '../../catalog/paintReader';
import { normalizeCode, removeLeadingZeros } from '../../paintText/normalize';
import { SCORE_BIT_COUNT, SCORE_MASK } from '../../search/matchScore';
import type { IndexedCatalog } from '../../search/searchPaints';
import { findPostingRange } from '../../search/termTable';

interface WordScope {
  /** The words of the names of the scope's types. */
  typeWords: Set<string>;
  /** Returns the indexes of the paints that have any spelling of `word`. */
  findWord: (word: string) => number[];
}

/** The part of the catalog that belongs to one brand. */
export interface BrandScope extends IndexRange, WordScope {
  /** The words of each type's name. */
  wordsOfTypes: string[][];
  usesCodeFormat(codeKey: string): boolean;
}

/** Returns the indexes within `range` of the paints for which the search index holds `term`. */
export function findTerm(
  { index }: IndexedCatalog,
  term: string,
  range: IndexRange,
  minScore = 0,
): number[] {
  const { start, wholeEnd } = findPostingRange(index.paintTerms, removeLeadingZeros(term));
  const { postings } = index.paintTerms;
  const paintIndexes: number[] = [];
  for (let offset = start; offset < wholeEnd; offset++) {
    const posting = postings[offset]!;
    const paintIndex = posting >> SCORE_BIT_COUNT;
    if (paintIndex >= range.end) break;
    if (paintIndex >= range.start && (posting & SCORE_MASK) >= minScore)
      paintIndexes.push(paintIndex);
  }
  return paintIndexes;
}

export function createWordFinder(
  indexedCatalog: IndexedCatalog,
  range: IndexRange,
): WordScope['findWord'] {
  return memoize((word: string) =>
    getWordSpellings(word).flatMap(spelling => findTerm(indexedCatalog, spelling, range)),
  );
}

export function createBrandScope(indexedCatalog: IndexedCatalog, brandId: string): BrandScope {
  const { catalog } = indexedCatalog;
  const types = catalog.getTypesOfBrand(brandId);
  const typeRanges = types.map(type => catalog.getIndexRangeOfType(type.id));
  const range = { start: typeRanges[0]!.start, end: typeRanges[typeRanges.length - 1]!.end };
  const wordsOfTypes = types.map(type => splitMatchWords(type.name));

  const getCodeFormats = once((): Set<string> => {
    // A type is in code order, so three of its paints show its formats without building thousands.
    const codes = typeRanges
      .flatMap(({ start, end }) => [start, Math.floor((start + end) / 2), end - 1])
      .map(paintIndex => catalog.getPaintAt(paintIndex).code ?? '');
    return new Set(codes.map(code => getCodeFormat(normalizeCode(code))));
  });

  return {
    ...range,
    wordsOfTypes,
    typeWords: new Set(wordsOfTypes.flat()),
    usesCodeFormat: codeKey => getCodeFormats().has(getCodeFormat(codeKey)),
    findWord: createWordFinder(indexedCatalog, range),
  };
}

/** A word that the brand uses in no name, or in a type's name, does not restrict the result. */
function findName({ findWord, typeWords }: WordScope, words: string[]): number[] {
  const indexLists = words
    .filter(word => !typeWords.has(word))
    .map(word => findWord(word))
    .filter(indexes => indexes.length > 0);
  if (indexLists.length === 0) return words.flatMap(word => findWord(word));
  return sortBy(indexLists, ['length']).reduce((remaining, indexes) => {
    const shared = intersection(indexes, remaining);
    return shared.length > 0 ? shared : remaining;
  });
}

/** Returns the indexes of the paints that share the number of the code, or words of the name. */
export function findCandidateIndexes(scope: WordScope, query: QueryKeys): number[] {
  return query.nameAlternatives
    .flatMap(words => findName(scope, words).concat(scope.findWord(words.join(''))))
    .concat(query.code?.digits ? scope.findWord(query.code.digits) : []);
}
