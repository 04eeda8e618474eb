import { uniqBy } from 'es-toolkit';

import { createBrandResolver } from './createBrandResolver';
import type { BrandResolver } from './createBrandResolver';
import { createScopeMatcher, selectStrongerMatch } from './createScopeMatcher';
import { NO_MATCH } from './decideMatch';
import type { MatchResult } from './decideMatch';
import { EVIDENCE } from './evidence';
import { CUSTOM_PAINT_MARKER, EMPTY_PAINT_QUERY } from './paintQuery';
import type { PaintQuery } from './paintQuery';
import { searchPaints } from '../../search/searchPaints';
import type { IndexedCatalog } from '../../search/searchPaints';

export interface PaintMatcher {
  brands: BrandResolver;
  matchQuery(query: PaintQuery): MatchResult;
  /** Matches free text such as "Gunze H12" or "XF-71 Cockpit green", trying `brandText` first. */
  matchText(text: string, brandText?: string): MatchResult;
}

const BARCODE = /^(\d{8}|\d{12,13})$/;
const STANDARD = /^(RLM|RAL|FS|BS|ANA) ?\d/i;
const MAX_SUGGESTION_COUNT = 4;

export function createPaintMatcher(indexedCatalog: IndexedCatalog): PaintMatcher {
  const { catalog } = indexedCatalog;
  const brands = createBrandResolver(catalog);
  const matchInScope = createScopeMatcher(indexedCatalog);

  function matchIdentifier({ paintId, barcode, code, name }: PaintQuery): MatchResult | null {
    if (paintId === CUSTOM_PAINT_MARKER) return NO_MATCH;
    const paintWithId = paintId ? catalog.getPaint(paintId) : undefined;
    const digits = [barcode, code, name].find(text => BARCODE.test(text));
    const paintsWithBarcode = digits ? catalog.getPaintsWithBarcode(digits) : [];
    const candidates = paintWithId
      ? [paintWithId]
      : uniqBy(paintsWithBarcode, paint => paint.variantGroupId);
    return candidates.length === 1
      ? { candidates, isCertain: true, evidence: EVIDENCE.codeAndName }
      : null;
  }

  /** The search forgives typing errors, so its results are suggestions only. */
  function suggestPaints(text: string): MatchResult {
    const { paints } = searchPaints(indexedCatalog, text, { maxResultCount: MAX_SUGGESTION_COUNT });
    return { ...NO_MATCH, candidates: paints };
  }

  function matchInBrand(query: PaintQuery, brandText: string): MatchResult {
    const brand = brands.resolve(brandText);
    if (!brand) return NO_MATCH;
    const match = matchInScope(query, brand);
    return match === NO_MATCH && !query.code ? suggestPaints(`${brandText} ${query.name}`) : match;
  }

  function matchWithoutBrand(query: PaintQuery): MatchResult {
    // Many brands sell a paint for one standard.
    if (!query.code && STANDARD.test(query.name)) return suggestPaints(query.name);
    const match = matchInScope(query, null);
    if (query.code || match.evidence > EVIDENCE.weak) return match;
    const suggestion = suggestPaints(query.name);
    return suggestion.candidates.length > 0 ? suggestion : match;
  }

  /** A heading may not apply to the row, but then only a code overrules it. */
  function matchBelowHeading(query: PaintQuery): MatchResult {
    if (!brands.resolve(query.heading)) return matchWithoutBrand(query);
    const headingMatch = matchInBrand(query, query.heading);
    if (headingMatch.isCertain || !/\d/.test(query.code || query.name)) return headingMatch;
    const match = matchInScope(query, null);
    return match.evidence >= EVIDENCE.code
      ? selectStrongerMatch(headingMatch, match)
      : headingMatch;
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
    const nameMatch = matchInScope(query, brands.resolve(query.heading));
    return nameMatch.evidence >= Math.max(EVIDENCE.name, match.evidence) ? nameMatch : match;
  }

  return {
    brands,
    matchQuery,
    matchText: (name, heading = '') => matchQuery({ ...EMPTY_PAINT_QUERY, name, heading }),
  };
}
