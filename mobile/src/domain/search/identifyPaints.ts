import { uniq } from 'es-toolkit';

import type { IndexedCatalog } from './searchIndex';
import type { Brand, Paint } from '../catalog/paint';
import { memoizeByReference } from '../memoizeByReference';
import { isBareName, isDistinctiveName } from './distinctiveName';
import { comparePaint, hasName } from '../paintText/comparePaint';
import { createPaintResolver } from '../paintText/createPaintResolver';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { getStatedBrandIds } from '../paintText/labelSpans';
import type { Span } from '../paintText/labelSpans';
import { buildPaintKeys } from '../paintText/paintKeys';
import { isCodeOrNumber, parseQuery } from '../paintText/parseQuery';
import { isIdentified } from '../paintText/resolution';

interface Identification {
  /** The paints that the whole query means, one for each variant group. */
  paints: Paint[];
  /** The paints of a query that contradicts itself, as "XF-56 Flat Aluminum" does. */
  conflictingPaints: Paint[];
  /** The brands of which the query is the name. */
  brands: Brand[];
}

/** The digits below a barcode are printed in groups. */
const SPACED_BARCODE_PATTERN = /^\d \d{5,6} \d{5,6}( \d)?$|^\d{4} \d{4}$/;

const getResolver = memoizeByReference((indexedCatalog: IndexedCatalog) =>
  createPaintResolver(indexedCatalog, { includesSimilarNames: false }),
);
const getCustomPaintKeys = memoizeByReference(buildPaintKeys);

/** Resolves each code of "H12/C33 flat black" with the other words. All must identify a paint. */
function identifyEachCode(resolver: PaintResolver, spans: Span[]): Paint[] {
  const codeSpans = spans.filter(isCodeOrNumber);
  if (codeSpans.length < 2) return [];
  const paints: Paint[] = [];
  for (const codeSpan of codeSpans) {
    const resolution = resolver.resolveSpans(
      spans.filter(span => span === codeSpan || !isCodeOrNumber(span)),
      // The second code of HTK-A041/C041 omits the brand's prefix.
      { brandIds: codeSpan.kind === 'code' ? paints.slice(0, 1).map(({ brand }) => brand.id) : [] },
    );
    if (!isIdentified(resolution) || !resolution.hasCode) return [];
    paints.push(...resolution.paints);
  }
  return uniq(paints);
}

/** A name that many brands share identifies a custom paint only together with its brand. */
function identifyCustomPaints(
  customPaints: readonly Paint[],
  spans: Span[],
  isSharedName: boolean,
): Paint[] {
  const query = parseQuery(spans, {});
  return customPaints.filter(paint => {
    const candidate = comparePaint(query, getCustomPaintKeys(paint));
    const isNameEnough =
      !isSharedName ||
      candidate.nameTerms.length < query.terms.filter(term => term.nameKey !== '').length;
    return (
      candidate.otherTerms.length === 0 &&
      (candidate.codeTerm !== undefined || (hasName(candidate) && isNameEnough))
    );
  });
}

/** Resolves query independently of any filter and of the stash. */
export function identifyPaints(
  indexedCatalog: IndexedCatalog,
  query: string,
  customPaints: readonly Paint[],
): Identification {
  const resolver = getResolver(indexedCatalog);
  const spans = resolver.labelSpans(
    SPACED_BARCODE_PATTERN.test(query) ? query.replace(/ /g, '') : query,
  );
  const brandIds = spans.length === 1 ? getStatedBrandIds(spans) : [];
  if (brandIds.length > 0) {
    return {
      paints: [],
      conflictingPaints: [],
      brands: brandIds.map(brandId => indexedCatalog.catalog.getBrand(brandId)!),
    };
  }

  const resolution = resolver.resolveSpans(spans);
  const isCertain = isBareName(resolution, spans)
    ? isDistinctiveName(resolution, spans, indexedCatalog)
    : isIdentified(resolution);
  const catalogPaints = isCertain ? resolution.paints : identifyEachCode(resolver, spans);
  const isSharedName = resolution.reason === 'missingBrand' && !isCertain;
  return {
    paints: identifyCustomPaints(customPaints, spans, isSharedName).concat(catalogPaints),
    conflictingPaints:
      resolution.reason === 'conflict' && catalogPaints.length === 0 ? resolution.paints : [],
    brands: [],
  };
}
