import { memoize, uniq } from 'es-toolkit';

import { createWordFinder, findCandidateIndexes, findTerm } from './brandScope';
import type { BrandScope } from './brandScope';
import type { BrandMatch } from './createBrandResolver';
import { decideMatch, NO_MATCH } from './decideMatch';
import type { MatchResult } from './decideMatch';
import { isDoubtfulInBrand, isDoubtfulWithoutBrand } from './doubtfulMatches';
import { EVIDENCE } from './evidence';
import { getPaintKeys, getQueryKeys } from './paintKeys';
import type { QueryKeys } from './paintKeys';
import type { PaintQuery } from './paintQuery';
import { splitCodeAndName } from './splitCodeAndName';
import type { CodeAndName } from './splitCodeAndName';
import { splitMatchWords } from './splitMatchWords';
import { MATCH_SCORE } from '../../search/matchScore';
import { queryCatalog } from '../../search/searchPaints';
import type { IndexedCatalog } from '../../search/searchPaints';

/** Matches within `brand`, or within the whole catalog when it is null. */
type ScopeMatcher = (query: PaintQuery, brand: BrandMatch | null) => MatchResult;

const MAX_SEARCH_RESULT_COUNT = 40;
const MAX_UNRANKED_PAINT_COUNT = 100;

export function selectStrongerMatch(first: MatchResult, second: MatchResult): MatchResult {
  return second.evidence > first.evidence ? second : first;
}

/** Lists the readings of a query, likeliest first. The number in "Blue 3" need not be a code. */
export function listSplits({ code, name }: PaintQuery): CodeAndName[] {
  const unsplit = { code, name, leadingText: '' };
  if (code || !/\d/.test(name)) return [unsplit];
  const splits = splitCodeAndName(name);
  return /^\S*\d/.test(name) ? [...splits, unsplit] : [unsplit, ...splits];
}

export function createScopeMatcher(
  indexedCatalog: IndexedCatalog,
  getScope: (brandId: string) => BrandScope,
): ScopeMatcher {
  const { catalog } = indexedCatalog;
  const wholeCatalog = { start: 0, end: catalog.paintCount };
  const getTypeWords = memoize(splitMatchWords);
  const getKeysAt = memoize((paintIndex: number) => {
    const paint = catalog.getPaintAt(paintIndex);
    return getPaintKeys(paint, getTypeWords(paint.type?.name ?? ''));
  });
  const searchCatalog = memoize((text: string) =>
    queryCatalog(indexedCatalog, text).paintIndexes.slice(0, MAX_SEARCH_RESULT_COUNT),
  );
  const catalogScope = {
    findWord: createWordFinder(indexedCatalog, wholeCatalog),
    typeWords: new Set<string>(),
  };

  /** The search is slower, but it ranks the thousands of paints that share a name such as Black. */
  function findSimilarInCatalog({ code, name }: CodeAndName, keys: QueryKeys): number[] {
    const paintIndexes = findCandidateIndexes(catalogScope, keys);
    return paintIndexes.length <= MAX_UNRANKED_PAINT_COUNT
      ? paintIndexes
      : [code, name].flatMap(text => searchCatalog(text));
  }

  function matchSplit(split: CodeAndName, keys: QueryKeys, scopes: BrandScope[]): MatchResult {
    const hasBrand = scopes.length > 0;
    const matchAmong = (paintIndexes: number[]): MatchResult =>
      decideMatch(
        keys,
        uniq(paintIndexes)
          .sort((first, second) => first - second)
          .map(getKeysAt),
        paint => (hasBrand ? scopes : [getScope(paint.brand.id)]),
      );
    const codeIndexes = (hasBrand ? scopes : [wholeCatalog]).flatMap(range =>
      keys.code ? findTerm(indexedCatalog, keys.code.key, range, MATCH_SCORE.codeAlias) : [],
    );
    const codeMatch = matchAmong(codeIndexes);
    if (codeMatch.evidence === EVIDENCE.codeAndName) return codeMatch;

    const similarIndexes = hasBrand
      ? scopes.flatMap(scope => findCandidateIndexes(scope, keys))
      : findSimilarInCatalog(split, keys);
    return matchAmong(codeIndexes.concat(similarIndexes));
  }

  return function matchInScope(query, brand) {
    const scopes = brand?.brandIds.map(getScope) ?? [];
    const typeWords = getTypeWords(query.typeText).concat(brand?.typeWords ?? []);

    let bestMatch = NO_MATCH;
    for (const split of listSplits(query)) {
      const match = matchSplit(split, getQueryKeys(split, typeWords, query.volumeMl), scopes);
      const isDoubtful = brand
        ? isDoubtfulInBrand(match, split, scopes)
        : isDoubtfulWithoutBrand(match, split, query.heading);
      bestMatch = selectStrongerMatch(
        bestMatch,
        isDoubtful && match !== NO_MATCH
          ? { ...match, isCertain: false, evidence: EVIDENCE.weak }
          : match,
      );
      if (bestMatch.evidence >= EVIDENCE.name && (bestMatch.isCertain || !split.code)) break;
    }
    return bestMatch;
  };
}
