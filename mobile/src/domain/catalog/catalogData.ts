import { chunk, groupBy, sortBy } from 'es-toolkit';

import type { Brand, PaintType } from './paint';
import { createPaintTableEncoder, decodePaintTable } from './paintTable';
import type { PaintRecord, PaintTable } from './paintTable';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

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

/** An id that left the catalog, and the id that the same paint or type has now. */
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
  constructor(typeId: string) {
    super(`a paint has typeId ${typeId}, which is not in the metadata`);
  }
}

const ROW_COUNT_PER_STEP = 500;

export const EMPTY_CATALOG_DATA: CatalogData = {
  metadata: { brands: [], types: [], standards: [], standardsNotice: '', attributeLabels: {} },
  table: { typeIds: [], traits: [], rows: [] },
  typePaintCounts: [],
  removals: [],
};

function sortMetadata(metadata: CatalogMetadata): CatalogMetadata {
  const brands = sortBy(metadata.brands, ['popularityRank']);
  const typesByBrandId = groupBy(metadata.types, type => type.brandId);
  return { ...metadata, brands, types: brands.flatMap(brand => typesByBrandId[brand.id] ?? []) };
}

/** Of two items with one id, the later one is kept. */
function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Applies a download. Throws if it would lose a paint whose type is not in changes.metadata. */
export function* applyCatalogChanges(
  data: CatalogData,
  changes: CatalogChanges,
): SlicedTask<CatalogData> {
  const metadata = sortMetadata(changes.metadata);
  const changedRecordById = indexById(changes.records);
  const removalById = indexById([...data.removals, ...changes.removals]);
  const typeById = indexById(metadata.types);

  const recordsByTypeId = groupBy(Array.from(changedRecordById.values()), record => record.typeId);
  for (const rows of chunk(data.table.rows, ROW_COUNT_PER_STEP)) {
    for (const record of decodePaintTable({ ...data.table, rows })) {
      const { id, typeId } = record;
      const newRecord = changedRecordById.get(removalById.get(id)?.replacementId ?? id);
      if (!newRecord && !removalById.has(id)) (recordsByTypeId[typeId] ??= []).push(record);
      // The server reports no renames of types, so a missing type follows its paints.
      if (newRecord && !typeById.has(typeId)) {
        removalById.set(typeId, { id: typeId, replacementId: newRecord.typeId });
      }
    }
    yield 0;
  }

  const unknownTypeId = Object.keys(recordsByTypeId).find(typeId => !typeById.has(typeId));
  if (unknownTypeId !== undefined) throw new UnknownPaintTypeError(unknownTypeId);

  const { table, addRecord } = createPaintTableEncoder();
  const typePaintCounts: number[] = [];
  for (const type of metadata.types) {
    const records = recordsByTypeId[type.id] ?? [];
    records.sort((first, second) => first.sortIndex - second.sortIndex).forEach(addRecord);
    typePaintCounts.push(records.length);
    yield 0.5;
  }
  const removals = Array.from(removalById.values()).filter(
    ({ id }) => !changedRecordById.has(id) && !typeById.has(id),
  );
  return { metadata, table, typePaintCounts, removals };
}
