import { memoize, uniq } from 'es-toolkit';

import { buildBrandIndex, findCandidates } from './brandIndex';
import type { BrandIndex } from './brandIndex';
import type { BrandMatch } from './createBrandResolver';
import { decideMatch, NO_MATCH } from './decideMatch';
import type { MatchResult } from './decideMatch';
import { EVIDENCE } from './evidence';
import { getPaintKeys, getQueryKeys } from './paintKeys';
import type { PaintKeys } from './paintKeys';
import type { PaintQuery } from './paintQuery';
import { splitCodeAndName } from './splitCodeAndName';
import type { CodeAndName } from './splitCodeAndName';
import { splitMatchWords } from './splitMatchWords';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import { normalizeCode } from '../../search/normalize';
import { queryCatalog } from '../../search/searchPaints';
import type { IndexedCatalog } from '../../search/searchPaints';

/** Matches within `brand`, or within the whole catalog when it is null. */
type ScopeMatcher = (query: PaintQuery, brand: BrandMatch | null) => SlicedTask<MatchResult>;

const MAX_SEARCH_RESULT_COUNT = 40;
/** XF-71 and 70.950 identify their brand; a brand that the catalog lacks may well use N18 or 33. */
const DISTINCTIVE_CODE_KEY = /^[a-z]{2}|\d{5}/;

export function selectStrongerMatch(first: MatchResult, second: MatchResult): MatchResult {
  return second.evidence > first.evidence ? second : first;
}

/** Whether the text around a code may name a brand other than the one that was searched. */
function isDoubtfulCode(split: CodeAndName, query: PaintQuery, indexes: BrandIndex[]): boolean {
  if (DISTINCTIVE_CODE_KEY.test(normalizeCode(split.code))) return false;
  if (indexes.length === 0 && (query.heading !== '' || /^\d/.test(split.code))) return true;
  return splitMatchWords(split.leadingText).some(
    word => !indexes.some(index => index.typeWords.has(word)),
  );
}

export function createScopeMatcher(indexedCatalog: IndexedCatalog): ScopeMatcher {
  const { catalog } = indexedCatalog;
  const indexByBrandId = new Map<string, BrandIndex>();
  const getKeysAt = memoize((paintIndex: number) => getPaintKeys(catalog.getPaintAt(paintIndex)));
  const searchCandidates = memoize((text: string): PaintKeys[] =>
    queryCatalog(indexedCatalog, text)
      .paintIndexes.slice(0, MAX_SEARCH_RESULT_COUNT)
      .map(getKeysAt),
  );

  function* getIndexes(brandIds: string[]): SlicedTask<BrandIndex[]> {
    const indexes: BrandIndex[] = [];
    for (const brandId of brandIds) {
      const index = indexByBrandId.get(brandId) ?? (yield* buildBrandIndex(catalog, brandId));
      indexByBrandId.set(brandId, index);
      indexes.push(index);
    }
    return indexes;
  }

  return function* matchInScope(query, brand) {
    const indexes = yield* getIndexes(brand?.brandIds ?? []);
    const typeWords = splitMatchWords(query.typeText).concat(brand?.typeWords ?? []);
    const unsplit = { code: query.code, name: query.name, leadingText: '' };
    const splits = query.code ? [unsplit] : [unsplit, ...splitCodeAndName(query.name)];

    let bestMatch = NO_MATCH;
    for (const split of splits) {
      // The number in a known name, such as "Blue 3", is not a code.
      if (bestMatch.evidence === EVIDENCE.name && !/^\S*\d/.test(query.name)) break;
      const keys = getQueryKeys(split, typeWords, query.volumeMl);
      const candidates = brand
        ? indexes.flatMap(index => findCandidates(index, keys))
        : uniq([split.code, split.name].flatMap(text => searchCandidates(text)));
      const match = decideMatch(keys, candidates, indexes);
      const isCodeOnly = match.evidence === EVIDENCE.code || match.evidence === EVIDENCE.shortCode;
      const isDoubtful = isCodeOnly && isDoubtfulCode(split, query, indexes);
      bestMatch = selectStrongerMatch(
        bestMatch,
        isDoubtful ? { ...match, isCertain: false, evidence: EVIDENCE.weak } : match,
      );
      if (!brand) yield 0;
    }
    return bestMatch;
  };
}
