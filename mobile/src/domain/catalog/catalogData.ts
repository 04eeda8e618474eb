import { groupBy, partition, sortBy } from 'es-toolkit';

import type { Brand, PaintType } from './paint';
import { decodePaintTable, encodePaintTable } from './paintTable';
import type { PaintRecord, PaintTable } from './paintTable';

export interface ColorStandard {
  /** Such as `RAL 7028`. */
  code: string;
  hex: string | null;
}

/** Everything in the catalog except the paints. */
export interface CatalogMetadata {
  brands: readonly Brand[];
  types: readonly PaintType[];
  standards: readonly ColorStandard[];
  standardsNotice: string;
  /** Labels by attribute key, then by language. */
  attributeLabels: Readonly<Record<string, Readonly<Record<string, string>>>>;
}

/** An id that left the catalog. replacementId is the paint's new id if it was renamed. */
export interface PaintRemoval {
  id: string;
  replacementId: string | null;
}

export interface CatalogChanges {
  metadata: CatalogMetadata;
  records: readonly PaintRecord[];
  removals: readonly PaintRemoval[];
}

/** The catalog as one JSON value. */
export interface CatalogData {
  metadata: CatalogMetadata;
  /** The listed paints by brand popularity, type and code, followed by the removed paints. */
  table: PaintTable;
  /** The number of listed paints for each element of metadata.types. */
  typePaintCounts: readonly number[];
  removals: readonly PaintRemoval[];
}

export const EMPTY_CATALOG_DATA: CatalogData = {
  metadata: { brands: [], types: [], standards: [], standardsNotice: '', attributeLabels: {} },
  table: { typeIds: [], traits: [], rows: [] },
  typePaintCounts: [],
  removals: [],
};

/** Returns newItems, followed by the oldItems whose id is not among them. */
function mergeById<Item extends { id: string }>(
  oldItems: readonly Item[],
  newItems: readonly Item[],
): Item[] {
  const newItemById = new Map(newItems.map(item => [item.id, item]));
  return Array.from(newItemById.values()).concat(oldItems.filter(({ id }) => !newItemById.has(id)));
}

/** Keeps brands and types that the server no longer lists, because removed paints refer to them. */
function mergeMetadata(oldMetadata: CatalogMetadata, metadata: CatalogMetadata): CatalogMetadata {
  const brands = sortBy(mergeById(oldMetadata.brands, metadata.brands), ['popularityRank']);
  const typesByBrandId = groupBy(
    mergeById(oldMetadata.types, metadata.types),
    type => type.brandId,
  );
  return { ...metadata, brands, types: brands.flatMap(brand => typesByBrandId[brand.id] ?? []) };
}

/** Applies a download. A removed paint keeps its row, so that it stays in the user's lists. */
export function applyCatalogChanges(data: CatalogData, changes: CatalogChanges): CatalogData {
  const metadata = mergeMetadata(data.metadata, changes.metadata);
  const changedIds = new Set(changes.records.map(record => record.id));
  const unchangedRemovals = data.removals.filter(removal => !changedIds.has(removal.id));
  const removals = mergeById(unchangedRemovals, changes.removals);

  const typeIds = new Set(metadata.types.map(type => type.id));
  const orphan = changes.records.find(record => !typeIds.has(record.typeId));
  if (orphan) throw new Error(`Paint ${orphan.id} has the unknown typeId ${orphan.typeId}`);

  const removedIds = new Set(removals.map(removal => removal.id));
  const [removedRecords, listedRecords] = partition(
    mergeById(decodePaintTable(data.table), changes.records),
    record => removedIds.has(record.id),
  );
  const recordsByTypeId = groupBy(listedRecords, record => record.typeId);
  const recordGroups = metadata.types.map(type =>
    (recordsByTypeId[type.id] ?? []).sort((first, second) => first.sortIndex - second.sortIndex),
  );
  return {
    metadata,
    table: encodePaintTable(recordGroups.flat().concat(removedRecords)),
    typePaintCounts: recordGroups.map(records => records.length),
    removals,
  };
}
