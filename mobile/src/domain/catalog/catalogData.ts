import { groupBy, sortBy } from 'es-toolkit';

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

/** An id that left the catalog, and the id that the same paint has now. */
export interface PaintRemoval {
  id: string;
  replacementId: string;
}

export interface CatalogChanges {
  metadata: CatalogMetadata;
  records: readonly PaintRecord[];
  removals: readonly PaintRemoval[];
}

/** The catalog as one JSON value. */
export interface CatalogData {
  metadata: CatalogMetadata;
  /** Ordered by brand popularity, then type, then code. */
  table: PaintTable;
  /** The number of paints for each element of metadata.types. */
  typePaintCounts: readonly number[];
  removals: readonly PaintRemoval[];
}

export class UnknownPaintTypeError extends Error {
  constructor({ id, typeId }: PaintRecord) {
    super(`paint ${id} has typeId ${typeId}, which is not in the metadata`);
  }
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

function sortMetadata(metadata: CatalogMetadata): CatalogMetadata {
  const brands = sortBy(metadata.brands, ['popularityRank']);
  const typesByBrandId = groupBy(metadata.types, type => type.brandId);
  return { ...metadata, brands, types: brands.flatMap(brand => typesByBrandId[brand.id] ?? []) };
}

/** Applies a download. Throws if it would lose a paint whose type is not in changes.metadata. */
export function applyCatalogChanges(data: CatalogData, changes: CatalogChanges): CatalogData {
  const metadata = sortMetadata(changes.metadata);
  const changedIds = new Set(changes.records.map(record => record.id));
  const removals = mergeById(data.removals, changes.removals).filter(
    ({ id }) => !changedIds.has(id),
  );
  const removedIds = new Set(removals.map(removal => removal.id));
  const keptRecords = decodePaintTable(data.table).filter(({ id }) => !removedIds.has(id));
  const records = mergeById(keptRecords, changes.records);

  const typeIds = new Set(metadata.types.map(type => type.id));
  const orphan = records.find(record => !typeIds.has(record.typeId));
  if (orphan) throw new UnknownPaintTypeError(orphan);

  const recordsByTypeId = groupBy(records, record => record.typeId);
  const recordGroups = metadata.types.map(type =>
    (recordsByTypeId[type.id] ?? []).sort((first, second) => first.sortIndex - second.sortIndex),
  );
  return {
    metadata,
    table: encodePaintTable(recordGroups.flat()),
    typePaintCounts: recordGroups.map(group => group.length),
    removals,
  };
}
