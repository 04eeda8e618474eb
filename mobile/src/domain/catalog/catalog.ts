import { compact, groupBy, once, range } from 'es-toolkit';

import type { CatalogData, ColorStandard } from './catalogData';
import type { Brand, Paint, PaintType } from './paint';
import { COLUMN, decodeList, decodePaintRow } from './paintTable';
import type { PaintRow, PaintTraits } from './paintTable';
import { normalizeCode } from '../search/normalize';

/** Paint indexes from start up to, but not including, end. */
export interface IndexRange {
  start: number;
  end: number;
}

/**
 * The immutable catalog. Paints and look-up tables are built on first use, and one paint is always
 * the same object.
 */
export interface Catalog {
  paintCount: number;
  /** Most popular first. */
  brands: readonly Brand[];
  types: readonly PaintType[];
  standards: readonly ColorStandard[];
  standardsNotice: string;
  getBrand(brandId: string): Brand | undefined;
  getType(typeId: string): PaintType | undefined;
  getTypesOfBrand(brandId: string): readonly PaintType[];
  /** Follows renames, so the id of the result can differ from paintId. */
  getPaint(paintId: string): Paint | undefined;
  /** Returns the current id for each of paintIds that is a former id. */
  findRenames(paintIds: readonly string[]): Record<string, string>;
  /** Builds every paint on the first call. */
  getAllPaints(): readonly Paint[];
  getPaintsOfType(typeId: string): readonly Paint[];
  getPaintsOfBrand(brandId: string): readonly Paint[];
  getPaintsWithStandard(standardCode: string): readonly Paint[];
  /** Accepts EAN-13, EAN-8 and UPC-A. */
  getPaintsWithBarcode(barcode: string): readonly Paint[];
  /** All sizes and releases of paint, including paint itself. */
  getVariants(paint: Paint): readonly Paint[];
  getAttributeLabel(attributeKey: string, language: string): string;
  /** paintIndex is an index into getAllPaints(), here and below. */
  getPaintAt(paintIndex: number): Paint;
  getTraitsAt(paintIndex: number): PaintTraits;
  getPaintIndex(paintId: string): number | undefined;
  getIndexRangeOfType(typeId: string): IndexRange;
}

const EMPTY_RANGE: IndexRange = { start: 0, end: 0 };

function groupRowIndexes(
  rows: readonly PaintRow[],
  column: (typeof COLUMN)['standards' | 'barcodes' | 'variantGroupId'],
): Map<string, number[]> {
  const indexesByValue = new Map<string, number[]>();
  rows.forEach((row, rowIndex) => {
    const text = row[column];
    if (!text) return;
    for (const value of decodeList(text)) {
      const indexes = indexesByValue.get(value);
      if (indexes) indexes.push(rowIndex);
      else indexesByValue.set(value, [rowIndex]);
    }
  });
  return indexesByValue;
}

function computeTypeRanges({ metadata, typePaintCounts }: CatalogData): Map<string, IndexRange> {
  const rangeByTypeId = new Map<string, IndexRange>();
  let start = 0;
  metadata.types.forEach((type, typeIndex) => {
    const end = start + typePaintCounts[typeIndex]!;
    if (end > start) rangeByTypeId.set(type.id, { start, end });
    start = end;
  });
  return rangeByTypeId;
}

export function createCatalog(data: CatalogData): Catalog {
  const { metadata, table } = data;
  const paintCount = table.rows.length;
  const rangeByTypeId = computeTypeRanges(data);
  const types = metadata.types.filter(type => rangeByTypeId.has(type.id));
  const typesByBrandId = groupBy(types, type => type.brandId);
  const brandById = new Map(metadata.brands.map(brand => [brand.id, brand]));
  const typeById = new Map(metadata.types.map(type => [type.id, type]));
  const newIdByOldId = new Map(data.removals.map(({ id, replacementId }) => [id, replacementId]));
  const paintCache = new Array<Paint | undefined>(table.rows.length).fill(undefined);

  const getIndexesByStandard = once(() => groupRowIndexes(table.rows, COLUMN.standards));
  const getIndexesByBarcode = once(() => groupRowIndexes(table.rows, COLUMN.barcodes));
  const getIndexesByGroupId = once(() => groupRowIndexes(table.rows, COLUMN.variantGroupId));
  const getIndexById = once(() => {
    const indexById = new Map<string, number>();
    table.rows.forEach((row, rowIndex) => indexById.set(row[COLUMN.id], rowIndex));
    return indexById;
  });

  function decodePaint(paintIndex: number): Paint {
    const record = decodePaintRow(table, table.rows[paintIndex]!);
    const type = typeById.get(record.typeId)!;
    return Object.assign(record, { type, brand: brandById.get(type.brandId)! });
  }

  function getPaintAt(paintIndex: number): Paint {
    return (paintCache[paintIndex] ??= decodePaint(paintIndex));
  }

  function getPaint(paintId: string): Paint | undefined {
    const paintIndex = getIndexById().get(newIdByOldId.get(paintId) ?? paintId);
    return paintIndex === undefined ? undefined : getPaintAt(paintIndex);
  }

  function findRenames(paintIds: readonly string[]): Record<string, string> {
    const oldIds = paintIds.filter(paintId => newIdByOldId.has(paintId));
    return Object.fromEntries(oldIds.map(oldId => [oldId, newIdByOldId.get(oldId)!]));
  }

  function getIndexRangeOfType(typeId: string): IndexRange {
    return rangeByTypeId.get(typeId) ?? EMPTY_RANGE;
  }

  function getPaintsOfType(typeId: string): Paint[] {
    const { start, end } = getIndexRangeOfType(typeId);
    return range(start, end).map(getPaintAt);
  }

  function getTypesOfBrand(brandId: string): PaintType[] {
    return typesByBrandId[brandId] ?? [];
  }

  function getPaintsWithBarcode(barcode: string): Paint[] {
    const digits = normalizeCode(barcode);
    const indexesByBarcode = getIndexesByBarcode();
    const paintIndexes =
      indexesByBarcode.get(digits.padStart(13, '0')) ??
      indexesByBarcode.get(digits.padStart(8, '0'));
    return (paintIndexes ?? []).map(getPaintAt);
  }

  function getVariants(paint: Paint): Paint[] {
    const otherIndexes = getIndexesByGroupId().get(paint.variantGroupId);
    if (!otherIndexes) return [paint];
    // The default variant, whose id is the variantGroupId, stores no group id in its row.
    return compact([getPaint(paint.variantGroupId), ...otherIndexes.map(getPaintAt)]);
  }

  function getAttributeLabel(attributeKey: string, language: string): string {
    const labels = metadata.attributeLabels[attributeKey];
    return labels?.[language] ?? labels?.en ?? attributeKey;
  }

  return {
    paintCount,
    brands: metadata.brands.filter(brand => brand.id in typesByBrandId),
    types,
    standards: metadata.standards,
    standardsNotice: metadata.standardsNotice,
    getBrand: brandId => brandById.get(brandId),
    getType: typeId => typeById.get(typeId),
    getTypesOfBrand,
    getPaint,
    findRenames,
    getAllPaints: once(() => range(paintCount).map(getPaintAt)),
    getPaintsOfType,
    getPaintsOfBrand: brandId => getTypesOfBrand(brandId).flatMap(({ id }) => getPaintsOfType(id)),
    getPaintsWithStandard: code => (getIndexesByStandard().get(code) ?? []).map(getPaintAt),
    getPaintsWithBarcode,
    getVariants,
    getAttributeLabel,
    getPaintAt,
    getTraitsAt: paintIndex => table.traits[table.rows[paintIndex]![COLUMN.traitsIndex]]!,
    getPaintIndex: paintId => getIndexById().get(paintId),
    getIndexRangeOfType,
  };
}
