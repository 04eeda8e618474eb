import { memoize, uniqBy } from 'es-toolkit';

import { createBrandScope } from './brandScope';
import { createBrandResolver } from './createBrandResolver';
import type { BrandMatch, BrandResolver } from './createBrandResolver';
import { createScopeMatcher, listSplits, selectStrongerMatch } from './createScopeMatcher';
import { MAX_CANDIDATE_COUNT, NO_MATCH } from './decideMatch';
import type { MatchResult } from './decideMatch';
import { EVIDENCE } from './evidence';
import { CUSTOM_PAINT_MARKER, EMPTY_PAINT_QUERY } from './paintQuery';
import type { PaintQuery } from './paintQuery';
import { parseBarcode } from '../../barcode/barcode';
import { normalizeCode } from '../../paintText/normalize';
import { searchPaints } from '../../search/searchPaints';
import type { IndexedCatalog } from '../../search/searchPaints';

export interface PaintMatcher {
  brands: BrandResolver;
  matchQuery(query: PaintQuery): MatchResult;
  /** Matches free text such as "Gunze H12" or "XF-71 Cockpit green", trying `brandText` first. */
  matchText(text: string, brandText?: string): MatchResult;
}

const STANDARD = /^(RLM|RAL|FS|BS|ANA) ?\d/i;
const TRAILING_REMARK = / (\(.*\)|[-–] .*)$/;
const MAX_SUGGESTION_COUNT = 4;

export function createPaintMatcher(indexedCatalog: IndexedCatalog): PaintMatcher {
  const { catalog } = indexedCatalog;
  const brands = createBrandResolver(catalog);
  const getScope = memoize((brandId: string) => createBrandScope(indexedCatalog, brandId));
  const matchInScope = createScopeMatcher(indexedCatalog, getScope);

  function matchIdentifier({ paintId, barcode, code, name }: PaintQuery): MatchResult | null {
    if (paintId === CUSTOM_PAINT_MARKER) return NO_MATCH;
    const paintWithId = paintId ? catalog.getPaint(paintId) : undefined;
    const digits = [barcode, code, name].find(text => /^\d{8}/.test(text) && parseBarcode(text));
    const paintsWithBarcode = digits ? catalog.getPaintsWithBarcode(digits) : [];
    const candidates = paintWithId
      ? [paintWithId]
      : uniqBy(paintsWithBarcode, paint => paint.variantGroupId);
    return candidates.length === 1
      ? { candidates, isCertain: true, evidence: EVIDENCE.codeAndName }
      : null;
  }

  /** The search forgives typing errors, so its results are suggestions only. */
  function addSuggestions(match: MatchResult, query: PaintQuery, brandText: string): MatchResult {
    if (query.code || match.evidence > EVIDENCE.weak) return match;
    const text = `${brandText} ${query.name.replace(TRAILING_REMARK, '')}`;
    const { paints, isCorrected } = searchPaints(indexedCatalog, text, {
      maxResultCount: MAX_SUGGESTION_COUNT,
    });
    if (match.candidates.length > 0 && !isCorrected) return match;
    const candidates = uniqBy(paints.concat(match.candidates), paint => paint.variantGroupId);
    return { ...match, candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
  }

  function matchInBrand(query: PaintQuery, brandText: string): MatchResult {
    const brand = brands.resolveBrand(brandText);
    if (!brand) return NO_MATCH;
    const match = matchInScope(query, brand);
    return addSuggestions(match, query, brandText);
  }

  function matchWithoutBrand(query: PaintQuery): MatchResult {
    // Many brands sell a paint for one standard.
    const isStandard = !query.code && STANDARD.test(query.name);
    return addSuggestions(isStandard ? NO_MATCH : matchInScope(query, null), query, '');
  }

  /** Whether the query has a code such as SM04, whose letters brand uses too. */
  function hasCodePrefixOf({ brandIds }: BrandMatch, query: PaintQuery): boolean {
    return listSplits(query).some(
      ({ code }) =>
        /^[a-z]/i.test(code) &&
        brandIds.some(brandId => getScope(brandId).usesCodeFormat(normalizeCode(code))),
    );
  }

  /** A heading may not apply to the row. Another brand's code overrules it; a name does not. */
  function matchBelowHeading(query: PaintQuery): MatchResult {
    const brand = brands.resolveBrand(query.heading);
    if (!brand) return matchWithoutBrand(query);
    const headingMatch = matchInBrand(query, query.heading);
    const hasCandidate = headingMatch.candidates.length > 0;
    const hasCodeOfHeading = headingMatch.isCertain && headingMatch.evidence !== EVIDENCE.name;
    if (hasCodeOfHeading || (hasCandidate && !/\d/.test(query.code || query.name))) {
      return headingMatch;
    }
    const match = matchInScope(query, null);
    if (match.evidence >= EVIDENCE.code && !hasCodePrefixOf(brand, query)) {
      return selectStrongerMatch(headingMatch, match);
    }
    return hasCandidate && match.evidence < EVIDENCE.codeAndName
      ? headingMatch
      : { ...match, isCertain: false };
  }

  function matchQuery(query: PaintQuery): MatchResult {
    const identifierMatch = matchIdentifier(query);
    if (identifierMatch) return identifierMatch;
    if (query.brand) return matchInBrand(query, query.brand);

    const inline = brands.findInText(query.name);
    if (!inline) return matchBelowHeading(query);
    const match = matchInBrand({ ...query, name: inline.remainingText }, inline.brandText);
    const isModelPaint =
      match.evidence >= EVIDENCE.name && match.candidates[0]?.section === 'model';
    if (isModelPaint || /\d/.test(query.name)) return match;
    // In "Golden Yellow" the art brand Golden can be a word of the name.
    const nameMatch = matchInScope(query, brands.resolveBrand(query.heading));
    return nameMatch.evidence >= Math.max(EVIDENCE.name, match.evidence) ? nameMatch : match;
  }

  return {
    brands,
    matchQuery,
    matchText: (name, heading = '') => matchQuery({ ...EMPTY_PAINT_QUERY, name, heading }),
  };
}
