import { groupBy, sortBy } from 'es-toolkit';

import type { Brand, PaintType } from './paint';
import { encodePaintBlocks, type PaintBlock, parsePaintBlock } from './paintBlocks';
import { decodePaintTable } from './paintTable';
import type { PaintRecord } from './paintTable';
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
  blocks: readonly PaintBlock[];
  /** The number of paints for each element of metadata.types. */
  typePaintCounts: readonly number[];
  removals: readonly PaintRemoval[];
}

export class UnknownPaintTypeError extends Error {
  constructor(typeId: string) {
    super(`a paint has typeId ${typeId}, which is not in the metadata`);
  }
}

export const EMPTY_CATALOG_DATA: CatalogData = {
  metadata: { brands: [], types: [], standards: [], standardsNotice: '', attributeLabels: {} },
  blocks: [],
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
  for (const block of data.blocks) {
    for (const record of decodePaintTable(parsePaintBlock(block))) {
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

  const sortedRecords: PaintRecord[] = [];
  const typePaintCounts: number[] = [];
  for (const type of metadata.types) {
    const records = recordsByTypeId[type.id] ?? [];
    sortedRecords.push(...records.sort((first, second) => first.sortIndex - second.sortIndex));
    typePaintCounts.push(records.length);
    yield 0;
  }
  const removals = Array.from(removalById.values()).filter(
    ({ id }) => !changedRecordById.has(id) && !typeById.has(id),
  );
  return { metadata, blocks: yield* encodePaintBlocks(sortedRecords), typePaintCounts, removals };
}
