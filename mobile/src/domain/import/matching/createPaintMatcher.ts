import { CUSTOM_PAINT_MARKER, EMPTY_PAINT_QUERY } from './paintQuery';
import type { PaintQuery } from './paintQuery';
import { createPaintResolver } from '../../paintText/createPaintResolver';
import type { PaintResolver } from '../../paintText/createPaintResolver';
import { createMatch, isIdentified, UNKNOWN_RESOLUTION } from '../../paintText/resolution';
import type { Resolution } from '../../paintText/resolution';
import { joinText } from '../../paintText/tokenize';
import type { IndexedCatalog } from '../../search/searchIndex';

/** The resolver, with the paint ids and headings of an import. */
export interface PaintMatcher extends PaintResolver {
  /** Splits a brand name or alias off free text. */
  splitBrand(text: string): { brandText: string; remainingText: string } | null;
  /** Whether `text` names a brand, optionally with one of its ranges, and nothing else. */
  isBrand(text: string): boolean;
  /** Whether `text` names a range. An empty `brandText` stands for any brand. */
  isRange(text: string, brandText: string): boolean;
  matchQuery(query: PaintQuery): Resolution;
  /** Matches free text such as "Gunze H12", with the brand in `heading` as its context. */
  matchText(text: string, heading?: string): Resolution;
}

/** Whether the paints are one paint, or one code of one brand in several binders. */
export function isCertain({ status, reason }: Resolution): boolean {
  return status === 'matched' || reason === 'binder';
}

/** Whether the text is the code or the whole name of a paint, rather than similar to one. */
export function hasCodeOrName({ hasCode, hasName, reason }: Resolution): boolean {
  return (hasCode || hasName) && reason !== 'similarName' && reason !== 'numberInText';
}

export function createPaintMatcher(indexedCatalog: IndexedCatalog): PaintMatcher {
  const resolver = createPaintResolver(indexedCatalog);

  function splitBrand(text: string): ReturnType<PaintMatcher['splitBrand']> {
    const spans = resolver.labelSpans(text);
    const brandSpan = spans.find(span => span.kind === 'brand');
    if (!brandSpan) return null;
    return {
      brandText: brandSpan.text,
      remainingText: joinText(spans.filter(span => span !== brandSpan)),
    };
  }

  function isBrand(text: string): boolean {
    const brand = resolver.resolveBrand(text);
    return brand !== null && !brand.isImplied && !brand.hasOtherText;
  }

  function isRange(text: string, brandText: string): boolean {
    if (text === '') return false;
    const spans = resolver.labelSpans(text);
    if (brandText === '' && spans.length === 1 && spans[0]!.kind === 'range') return true;
    return Boolean(resolver.resolveBrand(`${brandText} ${text}`)?.typeIds.length);
  }

  function matchQuery(query: PaintQuery): Resolution {
    if (query.paintId === CUSTOM_PAINT_MARKER) return UNKNOWN_RESOLUTION;
    const paint = query.paintId ? indexedCatalog.catalog.getPaint(query.paintId) : undefined;
    if (paint) return createMatch(paint);

    const context =
      query.heading && !query.brand ? resolver.resolveBrand(query.heading) : undefined;
    const resolution = resolver.resolveCells({ ...query, range: query.typeText }, context ?? {});
    // An unknown heading can be a brand that the catalog lacks, with the same names and short codes.
    const hasUniqueCode =
      resolution.hasCode && /^[a-z]{2}|\d\.\d/i.test(resolution.paints[0]?.code ?? '');
    const needsBrand =
      context === null && isIdentified(resolution) && !hasUniqueCode && !splitBrand(query.name);
    return needsBrand ? { ...resolution, status: 'ambiguous', reason: 'missingBrand' } : resolution;
  }

  return {
    ...resolver,
    splitBrand,
    isBrand,
    isRange,
    matchQuery,
    matchText: (name, heading = '') => matchQuery({ ...EMPTY_PAINT_QUERY, name, heading }),
  };
}
