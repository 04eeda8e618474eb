import { memoize, uniq } from 'es-toolkit';

import type { CatalogLookup } from './catalogLookup';
import { CODE_MATCH, comparePaint, hasName } from './comparePaint';
import type { Candidate } from './comparePaint';
import { hasBrandConflict } from './conflicts';
import { getImpliedTypes } from './labelSpans';
import { buildPaintKeys } from './paintKeys';
import { isCodeOrNumber } from './parseQuery';
import type { PaintQuery } from './parseQuery';
import type { Catalog } from '../catalog/catalog';
import type { IndexRange } from '../catalog/paintReader';

export interface CandidateSet {
  /** The paints that share a code or a whole name with the query, in the catalog's order. */
  candidates: Candidate[];
  /** Whether so many paints have the longest name in the query that only the first were compared. */
  isTruncated: boolean;
}

/** Searches the given brands, or the whole catalog if brandIds is empty. */
type FindCandidates = (query: PaintQuery, brandIds: readonly string[]) => CandidateSet;

const MIN_BARCODE_LENGTH = 7;
const MAX_NAME_TERM_COUNT = 10;
const MAX_UNBRANDED_NAME_COUNT = 24;

function isRelevant(candidate: Candidate, query: PaintQuery): boolean {
  if (hasBrandConflict(candidate, query)) return candidate.codeTerm?.span.kind === 'code';
  return candidate.codeTerm !== undefined || hasName(candidate);
}

/** Whether no name can describe the query better. */
function isConclusive({ codeMatch, otherTerms }: Candidate): boolean {
  return codeMatch > CODE_MATCH.number && otherTerms.length === 0;
}

function isNameWholeQuery({ nameTerms }: Candidate, { terms }: PaintQuery): boolean {
  return terms.every(term => (term.span.kind === 'brand') !== nameTerms.includes(term));
}

export function createCandidateFinder(catalog: Catalog, lookup: CatalogLookup): FindCandidates {
  const wholeCatalog = { start: 0, end: catalog.paintCount };
  const getPaintKeys = memoize((paintIndex: number) =>
    buildPaintKeys(catalog.getPaintAt(paintIndex)),
  );

  function findByBarcode(digits: string): number[] {
    if (digits.length < MIN_BARCODE_LENGTH) return [];
    return catalog.getPaintsWithBarcode(digits).map(paint => catalog.getPaintIndex(paint.id)!);
  }

  /** The number of a code, such as 12 for H12, counts only within scopes. */
  function findByCodes({ terms }: PaintQuery, scopes: IndexRange[], hasBrand: boolean): number[] {
    return terms
      .filter(term => isCodeOrNumber(term.span))
      .flatMap(({ span: { kind, key } }) => [
        ...(kind === 'number' ? findByBarcode(key) : []),
        ...(hasBrand ? [] : lookup.findByCode(key, wholeCatalog)),
        ...scopes.flatMap(scope => lookup.findByTerm(key, scope)),
      ]);
  }

  /** Returns the key of each run of terms that is a name in the catalog, longest first. */
  function findNameKeys({ terms }: PaintQuery): string[] {
    const termKeys = terms.map(term => term.nameKey).filter(key => key !== '');
    const nameKeys: string[] = [];
    termKeys.forEach((_, start) => {
      let nameKey = '';
      for (const termKey of termKeys.slice(start, start + MAX_NAME_TERM_COUNT)) {
        nameKey += termKey;
        if (!lookup.hasNamePrefix(nameKey)) break;
        nameKeys.push(nameKey);
      }
    });
    return nameKeys.sort((first, second) => second.length - first.length);
  }

  /** Returns one non-empty list for each name and standard in query, the longest name first. */
  function findByNames(query: PaintQuery, ranges: IndexRange[]): number[][] {
    const standards = query.terms.filter(({ span }) => span.kind === 'standard');
    return [
      ...findNameKeys(query).map(key => ranges.flatMap(range => lookup.findByName(key, range))),
      ...standards.map(({ span }) => ranges.flatMap(range => lookup.findByTerm(span.key, range))),
    ].filter(paintIndexes => paintIndexes.length > 0);
  }

  return function findCandidates(query, brandIds) {
    const getCandidate = memoize((paintIndex: number) =>
      comparePaint(query, getPaintKeys(paintIndex)),
    );
    function comparePaints(paintIndexes: number[]): Candidate[] {
      return uniq(paintIndexes)
        .sort((first, second) => first - second)
        .map(getCandidate)
        .filter(candidate => isRelevant(candidate, query));
    }

    const hasBrand = brandIds.length > 0;
    const scopes = hasBrand
      ? brandIds.map(brandId => lookup.getBrandRange(brandId))
      : query.terms
          .flatMap(term => getImpliedTypes(term.span))
          .map(type => catalog.getIndexRangeOfType(type.id));
    const codeIndexes = findByCodes(query, scopes, hasBrand);
    const candidates = comparePaints(codeIndexes);
    if (candidates.some(isConclusive)) return { candidates, isTruncated: false };

    const indexLists = findByNames(query, hasBrand ? scopes : [...scopes, wholeCatalog]);
    const maxCount = hasBrand ? Infinity : MAX_UNBRANDED_NAME_COUNT;
    const isTruncated = (indexLists[0]?.length ?? 0) > maxCount;
    const compareNames = (lists: number[][]): Candidate[] =>
      comparePaints(
        codeIndexes.concat(lists.flatMap(list => list.slice(0, maxCount)).slice(0, maxCount)),
      );
    // If the longest name leaves no other text, the many paints with a shorter name are irrelevant.
    const longestNameCandidates = compareNames(indexLists.slice(0, 1));
    const isComplete =
      indexLists.length < 2 ||
      longestNameCandidates.some(candidate => isNameWholeQuery(candidate, query));
    return {
      candidates: isComplete ? longestNameCandidates : compareNames(indexLists),
      isTruncated,
    };
  };
}
