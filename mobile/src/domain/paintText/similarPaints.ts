import { intersection, isSubset, range, uniqBy } from 'es-toolkit';

import type { CatalogLookup } from './catalogLookup';
import { getCanonicalWords } from './parseName';
import type { PaintQuery } from './parseQuery';
import type { Resolution } from './resolution';
import { joinText } from './tokenize';
import { COLOR_WORDS } from './vocabulary';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import { queryIndex } from '../search/queryIndex';
import type { IndexedCatalog } from '../search/searchIndex';

const MAX_SUGGESTION_COUNT = 6;

function uniqByVariantGroup(paints: Paint[]): Paint[] {
  return uniqBy(paints, paint => paint.variantGroupId);
}

/**
 * A brand renames a color in its main range and keeps the old name elsewhere: Russian Uniform is
 * now only a Vallejo spray, and the pot is Russian Uniform WWII. Such a name can mean either.
 */
export function addRenamedPaints(
  resolution: Resolution,
  { terms, rangeWords, context }: PaintQuery,
  catalog: Catalog,
  lookup: CatalogLookup,
): Resolution {
  const { paints, hasCode } = resolution;
  if (hasCode || rangeWords.length > 0) return resolution;
  const mainType = catalog.getTypesOfBrand(paints[0]!.brand.id)[0]!;
  if (paints.some(({ type }) => type === mainType || context.typeIds?.includes(type!.id)))
    return resolution;

  const spans = terms
    .map(term => term.span)
    .filter(span => span.kind !== 'brand' && !resolution.otherSpans.includes(span));
  const queryWords = spans.flatMap(span => span.words);
  const mainRange = catalog.getIndexRangeOfType(mainType.id);
  const indexLists = spans
    .filter(span => !COLOR_WORDS.has(span.key))
    .map(span => lookup.findByTerm(span.key, mainRange));
  const renamedPaints = indexLists
    .reduce((first, second) => intersection(first, second), indexLists[0] ?? [])
    .map(catalog.getPaintAt)
    .filter(paint => {
      const nameWords = getCanonicalWords(paint.name);
      const isShorter = isSubset(queryWords, nameWords);
      const isLonger = isSubset(nameWords, queryWords);
      return isShorter !== isLonger;
    });
  if (renamedPaints.length === 0) return resolution;
  return {
    ...resolution,
    status: 'ambiguous',
    reason: 'severalPaints',
    paints: uniqByVariantGroup(renamedPaints.concat(paints)),
  };
}

/** Searches for a misspelled or incomplete name. A code is never completed or corrected. */
export function addSimilarNames(
  resolution: Resolution,
  query: PaintQuery,
  { catalog, index }: IndexedCatalog,
  lookup: CatalogLookup,
): Resolution {
  const terms = query.terms.filter(({ span }) => span.kind !== 'brand');
  const brandIds = query.brandIds.length > 0 ? query.brandIds : (query.context.brandIds ?? []);
  const isSharedName = resolution.reason === 'missingBrand' && brandIds.length === 0;
  const isName =
    terms.some(({ span }) => span.kind === 'word' || span.kind === 'range') &&
    !terms.some(term => term.isCode);
  if (!isName || isSharedName || resolution.hasCode) return resolution;

  const text = joinText(
    terms.filter(term => term.clauseIndex === terms[0]!.clauseIndex).map(term => term.span),
  );
  const indexLists = brandIds
    .map(brandId => lookup.getBrandRange(brandId))
    .map(({ start, end }) => range(start, end));
  const scope = ([] as number[]).concat(...indexLists);
  const { paintIndexes } = queryIndex(index, text, scope.length > 0 ? { scope } : {});
  if (paintIndexes.length === 0) return resolution;
  const similarPaints = paintIndexes.slice(0, MAX_SUGGESTION_COUNT).map(catalog.getPaintAt);
  const paints = uniqByVariantGroup(similarPaints.concat(resolution.paints));
  if (paints[0] === resolution.paints[0]) return { ...resolution, paints };
  return { ...resolution, status: 'ambiguous', reason: 'similarName', paints, hasName: false };
}
