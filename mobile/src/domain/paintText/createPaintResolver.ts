import { memoize } from 'es-toolkit';

import { createCatalogLookup } from './catalogLookup';
import { createCandidateFinder } from './createCandidateFinder';
import { decideResolution } from './decideResolution';
import { findVerbatimPaint } from './findVerbatimPaint';
import { labelSpans } from './labelSpans';
import type { Span } from './labelSpans';
import { getCanonicalWords } from './parseName';
import { parseQuery } from './parseQuery';
import type { PaintCells, PaintContext, PaintQuery } from './parseQuery';
import { createMatch, isIdentified, UNKNOWN_RESOLUTION } from './resolution';
import type { Resolution } from './resolution';
import { resolveBrand } from './resolveBrand';
import type { BrandResolution } from './resolveBrand';
import { addRenamedPaints, addSimilarNames } from './similarPaints';
import type { Catalog } from '../catalog/catalog';
import type { IndexedCatalog } from '../search/searchIndex';

interface ResolvedSpans {
  spans: readonly Span[];
  context: PaintContext;
  resolution: Resolution;
}

export interface PaintResolver {
  catalog: Catalog;
  labelSpans(text: string): Span[];
  /** Whether text names a brand, optionally with one of its ranges, and nothing else. */
  isBrand(text: string): boolean;
  /** Returns null unless text names a brand of the catalog, or a range of only one brand. */
  resolveBrand(text: string): BrandResolution | null;
  /** Resolves the text of one paint. Quantities, prices and ratios in it are ignored. */
  resolveText(text: string, context?: PaintContext): Resolution;
  /**
   * Like resolveText for a part of a line's spans, but never searches for similar names. codeSpan is
   * a number that the caller knows to be a code.
   */
  resolveSpans(spans: readonly Span[], context?: PaintContext, codeSpan?: Span): Resolution;
  /** Completes a result of resolveSpans with the search for similar names that resolveText makes. */
  searchSimilarNames(resolved: ResolvedSpans): Resolution;
  /** A brand cell that resolveBrand rejects makes the row unknown, unless its barcode is known. */
  resolveCells(cells: PaintCells, context?: PaintContext): Resolution;
}

interface ResolverOptions {
  /** Whether an unresolved name is searched for, which takes about as long as 30 resolutions. */
  includesSimilarNames?: boolean;
}

/** A longer text is prose or a list. The limit bounds the time of one resolution. */
const MAX_TERM_COUNT = 40;
const MAX_BRAND_LENGTH = 60;

/** The resolver caches what it has compared, so create one for each import or screen. */
export function createPaintResolver(
  indexedCatalog: IndexedCatalog,
  { includesSimilarNames = true }: ResolverOptions = {},
): PaintResolver {
  const { catalog } = indexedCatalog;
  const lookup = createCatalogLookup(indexedCatalog);
  const findCandidates = createCandidateFinder(catalog, lookup);
  const resolveBrandText = memoize((text: string) => resolveBrand(labelText(text), lookup));
  const getRangeWords = memoize(getCanonicalWords);
  let lastLabelled: { text: string; spans: Span[] } = { text: '', spans: [] };

  /** Caches the last result, because a line is read in turn as a heading, a paint and a set. */
  function labelText(text = ''): Span[] {
    if (text !== lastLabelled.text) lastLabelled = { text, spans: labelSpans(text, lookup) };
    return lastLabelled.spans;
  }

  /** An empty brandIds stands for the whole catalog. */
  function resolveInBrands(query: PaintQuery, brandIds: readonly string[]): Resolution {
    const resolution = decideResolution(query, findCandidates(query, brandIds), catalog);
    if (brandIds.length > 0 || !isIdentified(resolution) || resolution.otherSpans.length === 0) {
      return resolution;
    }
    // Only a search within the brand compares all of its names with otherSpans.
    const brandResolution = resolveInBrands(query, [resolution.paints[0]!.brand.id]);
    return isIdentified(brandResolution) ? resolution : brandResolution;
  }

  /** Tries the stated brands, then the context's, then the whole catalog. */
  function resolveQuery(query: PaintQuery): Resolution {
    if (query.terms.length === 0 || query.terms.length > MAX_TERM_COUNT) return UNKNOWN_RESOLUTION;
    const brandScopes = [query.brandIds, query.context.brandIds ?? []].filter(
      ids => ids.length > 0,
    );
    const resolutions: Resolution[] = [];
    for (const brandIds of [...brandScopes, []]) {
      const resolution = resolveInBrands(query, brandIds);
      if (isIdentified(resolution)) return addRenamedPaints(resolution, query, catalog, lookup);
      resolutions.push(resolution);
    }
    return resolutions.find(({ status }) => status !== 'unknown') ?? UNKNOWN_RESOLUTION;
  }

  function completeResolution(resolution: Resolution, query: PaintQuery): Resolution {
    const needsSearch =
      includesSimilarNames && !isIdentified(resolution) && query.terms.length <= MAX_TERM_COUNT;
    return needsSearch ? addSimilarNames(resolution, query, indexedCatalog, lookup) : resolution;
  }

  /** In "Golden Yellow" the art brand Golden is the first word of a model paint's name. */
  function isStartOfName(span: Span, nextSpan: Span | undefined): boolean {
    if (span.kind !== 'brand' || nextSpan?.kind !== 'word') return false;
    const nameKey = span.words.concat(nextSpan.words).join('');
    return catalog.getSectionOfType(span.types[0]!.id) !== 'model' && lookup.hasNamePrefix(nameKey);
  }

  function unlabelBrandsInNames(spans: readonly Span[]): Span[] {
    return spans.map((span, index) =>
      isStartOfName(span, spans[index + 1]) ? { ...span, kind: 'word', types: [] } : span,
    );
  }

  function resolveSpans(
    spans: readonly Span[],
    context: PaintContext = {},
    codeSpan?: Span,
  ): Resolution {
    return resolveQuery(parseQuery(unlabelBrandsInNames(spans), context, { codeSpan }));
  }

  function isBrand(text: string): boolean {
    const brand = text.length <= MAX_BRAND_LENGTH ? resolveBrandText(text) : null;
    if (!brand || brand.isImplied || brand.hasOtherText) return false;
    // "Vallejo Gold" is a paint, although a range is called Liquid Gold.
    const spans = labelText(text);
    return spans.every(span => span.kind !== 'word') || !resolveSpans(spans).hasName;
  }

  function resolveCells(cells: PaintCells, context: PaintContext = {}): Resolution {
    const barcodeResolution = cells.barcode ? resolveSpans(labelText(cells.barcode)) : null;
    if (barcodeResolution?.status === 'matched') return barcodeResolution;
    const brand = cells.brand ? resolveBrandText(cells.brand) : undefined;
    if (brand === null) return UNKNOWN_RESOLUTION;
    const paint = brand && findVerbatimPaint(cells, brand.brandIds, catalog, lookup);
    if (paint) return createMatch(paint);

    const codeSpans = cells.code ? labelSpans(cells.code, lookup) : [];
    const spans = unlabelBrandsInNames(codeSpans.concat(labelText(cells.name)));
    const query = parseQuery(brand ? [brand.span, ...spans] : spans, context, {
      codeSpan:
        codeSpans.length === 1 && codeSpans[0]!.kind === 'number' ? codeSpans[0] : undefined,
      rangeWords: getRangeWords(cells.range ?? '').concat(brand?.rangeWords ?? []),
      volumeMl: cells.volumeMl,
    });
    return completeResolution(resolveQuery(query), query);
  }

  return {
    catalog,
    labelSpans: labelText,
    isBrand: memoize(isBrand),
    resolveBrand: resolveBrandText,
    resolveText: (text, context) => resolveCells({ name: text }, context),
    resolveSpans,
    searchSimilarNames: ({ spans, context, resolution }) =>
      completeResolution(resolution, parseQuery(unlabelBrandsInNames(spans), context)),
    resolveCells,
  };
}
