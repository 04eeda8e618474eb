import { findPartialMatches } from './findPartialMatches';
import { queryIndex } from './queryIndex';
import type { IndexMatches } from './queryIndex';
import { queryPaints, removeRedundantCorrections } from './queryPaints';
import { EMPTY_SEARCH_FILTER, matchesFilter } from './searchFilter';
import type { SearchFilter } from './searchFilter';
import type { SearchIndex } from './searchIndex';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import { normalizeCode } from '../paintText/normalize';

export interface IndexedCatalog {
  catalog: Catalog;
  /** Indexes catalog.getAllPaints(). */
  index: SearchIndex;
}

/** The user's paints in the form that a search reads for every match. */
interface SearchInventory {
  customPaints: readonly Paint[];
  ownedCustomPaints: ReadonlySet<Paint>;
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
  /** One paint for each variant group: the owned variant, or else the best match. */
  paints: Paint[];
  /** How many of the first paints the query identifies by a whole code, standard or barcode. */
  exactCodeCount: number;
  isCorrected: boolean;
}

type GetIndexes = (matches: IndexMatches) => readonly number[];

const BARCODE_PATTERN = /^\d{7,13}$/;

const EMPTY_SEARCH_INVENTORY: SearchInventory = {
  customPaints: [],
  ownedCustomPaints: new Set(),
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
  const ownedCustomPaints = new Set(ownedPaints.filter(paint => paint.type === null));
  return { customPaints, ownedCustomPaints, ownedVariantByIndex };
}

export function queryCatalog(
  { catalog, index }: IndexedCatalog,
  query: string,
  scope?: readonly number[],
): IndexMatches {
  const barcodeIndexes = BARCODE_PATTERN.test(normalizeCode(query))
    ? catalog.getPaintsWithBarcode(query).map(paint => catalog.getPaintIndex(paint.id)!)
    : [];
  if (barcodeIndexes.length === 0) return queryIndex(index, query, scope);
  const paintIndexes = barcodeIndexes.filter(paintIndex => scope?.includes(paintIndex) ?? true);
  return { paintIndexes, exactCodeCount: paintIndexes.length, isCorrected: false };
}

/** Searches the catalog and the custom paints by name, code, brand, type, standard or barcode. */
export function searchPaints(
  indexedCatalog: IndexedCatalog,
  query: string,
  options: SearchOptions,
): SearchResult {
  const { catalog, index } = indexedCatalog;
  const { maxResultCount, filter = EMPTY_SEARCH_FILTER, isStashFirst = false } = options;
  const { customPaints, ownedCustomPaints, ownedVariantByIndex } =
    options.inventory ?? EMPTY_SEARCH_INVENTORY;
  const fullMatches = queryCatalog(indexedCatalog, query);
  const [catalogMatches, customMatches] = removeRedundantCorrections(
    fullMatches.paintIndexes.length > 0 ? fullMatches : findPartialMatches(index, query),
    queryPaints(customPaints, query),
  );

  const paintByGroupId = new Map<string, Paint>();
  function addPaint(paint: Paint): void {
    if (!paintByGroupId.has(paint.variantGroupId)) paintByGroupId.set(paint.variantGroupId, paint);
  }
  function addMatches(getIndexes: GetIndexes, isOwnedRequired: boolean): void {
    for (const paint of getIndexes(customMatches).map(paintIndex => customPaints[paintIndex]!)) {
      const isOwned = ownedCustomPaints.has(paint);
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

  addTier(matches => matches.paintIndexes.slice(0, matches.exactCodeCount));
  const exactCodeCount = paintByGroupId.size;
  addTier(matches => matches.paintIndexes);
  return {
    paints: Array.from(paintByGroupId.values()).slice(0, maxResultCount),
    exactCodeCount,
    isCorrected: catalogMatches.isCorrected || customMatches.isCorrected,
  };
}
