import { sortBy } from 'es-toolkit';

import { findPartialMatches } from './findPartialMatches';
import { identifyPaints } from './identifyPaints';
import { queryIndex } from './queryIndex';
import type { IndexMatches } from './queryIndex';
import { queryPaints, removeRedundantCorrections } from './queryPaints';
import { EMPTY_SEARCH_FILTER, matchesFilter } from './searchFilter';
import type { SearchFilter } from './searchFilter';
import type { IndexedCatalog, SearchIndex } from './searchIndex';
import type { Catalog } from '../catalog/catalog';
import type { Brand, Paint } from '../catalog/paint';

/** The user's paints in the form that a search reads for every match. */
interface SearchInventory {
  customPaints: readonly Paint[];
  ownedPaints: ReadonlySet<Paint>;
  /** For the index of each variant of an owned paint, the variant that is owned. */
  ownedVariantByIndex: ReadonlyMap<number, Paint>;
}

export interface SearchOptions {
  maxResultCount: number;
  filter?: SearchFilter;
  inventory?: SearchInventory;
  /** Puts owned paints first among the exact codes, and first among the other matches. */
  isStashFirst?: boolean;
}

export interface SearchResult {
  /** The matches that pass the filter, one for each variant group: the owned variant if any. */
  paints: Paint[];
  /** The paints that the query identifies, whatever the filter. Those that pass it lead paints. */
  exactPaints: Paint[];
  /** The brands of which the query is the name. */
  brands: Brand[];
  isCorrected: boolean;
}

type GetIndexes = (matches: IndexMatches) => readonly number[];

const EMPTY_SEARCH_INVENTORY: SearchInventory = {
  customPaints: [],
  ownedPaints: new Set(),
  ownedVariantByIndex: new Map(),
};

export function buildSearchInventory(
  catalog: Catalog,
  ownedPaints: readonly Paint[],
  customPaints: readonly Paint[],
): SearchInventory {
  const ownedVariantByIndex = new Map<number, Paint>();
  ownedPaints.forEach(paint =>
    catalog.getVariantIndexes(paint).forEach(index => ownedVariantByIndex.set(index, paint)),
  );
  return { customPaints, ownedPaints: new Set(ownedPaints), ownedVariantByIndex };
}

/** A query that identifies a paint needs no correction. */
function findMatches(
  index: SearchIndex,
  customPaints: readonly Paint[],
  query: string,
  isIdentified: boolean,
): [catalogMatches: IndexMatches, customMatches: IndexMatches] {
  const options = { corrections: isIdentified ? 'none' : 'wordsAndCodes' } as const;
  const fullMatches = queryIndex(index, query, options);
  const needsPartialMatches = !isIdentified && fullMatches.paintIndexes.length === 0;
  return removeRedundantCorrections(
    needsPartialMatches ? findPartialMatches(index, query) : fullMatches,
    queryPaints(customPaints, query, options),
  );
}

/** Searches the catalog and the custom paints by name, code, brand, type, standard or barcode. */
export function searchPaints(
  indexedCatalog: IndexedCatalog,
  query: string,
  options: SearchOptions,
): SearchResult {
  const { catalog, index } = indexedCatalog;
  const { maxResultCount, filter = EMPTY_SEARCH_FILTER, isStashFirst = false } = options;
  const { customPaints, ownedPaints, ownedVariantByIndex } =
    options.inventory ?? EMPTY_SEARCH_INVENTORY;
  const {
    paints: identifiedPaints,
    conflictingPaints,
    brands,
  } = identifyPaints(indexedCatalog, query, customPaints);
  const exactPaints = sortBy(
    identifiedPaints.map(
      paint => ownedVariantByIndex.get(catalog.getPaintIndex(paint.id) ?? -1) ?? paint,
    ),
    [paint => (isStashFirst && ownedPaints.has(paint) ? 0 : 1)],
  );
  const [catalogMatches, customMatches] = findMatches(
    index,
    customPaints,
    query,
    exactPaints.length > 0,
  );

  const paintByGroupId = new Map<string, Paint>();
  function addPaint(paint: Paint): void {
    if (!paintByGroupId.has(paint.variantGroupId)) paintByGroupId.set(paint.variantGroupId, paint);
  }
  function addMatches(getIndexes: GetIndexes, isOwnedRequired: boolean): void {
    for (const paint of getIndexes(customMatches).map(paintIndex => customPaints[paintIndex]!)) {
      const isOwned = ownedPaints.has(paint);
      if ((isOwned || !isOwnedRequired) && matchesFilter(filter, paint, isOwned)) addPaint(paint);
    }
    for (const paintIndex of getIndexes(catalogMatches)) {
      if (paintByGroupId.size >= maxResultCount) return;
      const ownedVariant = ownedVariantByIndex.get(paintIndex);
      if (isOwnedRequired && !ownedVariant) continue;
      const paint = catalog.getPaintAt(paintIndex);
      if (matchesFilter(filter, paint, ownedVariant !== undefined)) addPaint(ownedVariant ?? paint);
    }
  }
  function addTier(getIndexes: GetIndexes): void {
    if (isStashFirst || filter.ownership === 'owned') addMatches(getIndexes, true);
    if (filter.ownership !== 'owned') addMatches(getIndexes, false);
  }

  exactPaints
    .concat(conflictingPaints)
    .filter(paint => matchesFilter(filter, paint, ownedPaints.has(paint)))
    .forEach(addPaint);
  addTier(matches => matches.paintIndexes.slice(0, matches.exactCodeCount));
  addTier(matches => matches.paintIndexes);
  return {
    paints: Array.from(paintByGroupId.values()).slice(0, maxResultCount),
    exactPaints,
    brands,
    isCorrected:
      conflictingPaints.length > 0 || catalogMatches.isCorrected || customMatches.isCorrected,
  };
}
