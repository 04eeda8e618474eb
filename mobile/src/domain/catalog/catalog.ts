import { groupBy, once, range, sum } from 'es-toolkit';

import type { CatalogData, ColorStandard } from './catalogData';
import type { Brand, Paint, PaintType } from './paint';
import { createPaintBlockReader } from './paintBlocks';
import { COLUMN } from './paintTable';
import type { PaintTraits } from './paintTable';
import { createIdLookup, createListLookup } from './rowLookup';
import { normalizeCode } from '../paintText/normalize';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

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
  /** Returns the current id for each of ids that is the former id of a paint or a type. */
  findRenames(ids: readonly string[]): Record<string, string>;
  /** Builds every paint on the first call. */
  getAllPaints(): readonly Paint[];
  getPaintsOfType(typeId: string): readonly Paint[];
  getPaintsOfBrand(brandId: string): readonly Paint[];
  /** null when the standard or its color is unknown. */
  getStandardHex(standardCode: string): string | null;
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
  /** Empty for a custom paint. */
  getVariantIndexes(paint: Paint): readonly number[];
  /** Does the work of the first look-up by id, variant, barcode and standard in short steps. */
  buildLookups(): SlicedTask<void>;
}

const EMPTY_RANGE: IndexRange = { start: 0, end: 0 };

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
  const { metadata } = data;
  const reader = createPaintBlockReader(data.blocks);
  const paintCount = sum(data.typePaintCounts);
  const rangeByTypeId = computeTypeRanges(data);
  const types = metadata.types.filter(type => rangeByTypeId.has(type.id));
  const typesByBrandId = groupBy(types, type => type.brandId);
  const brandById = new Map(metadata.brands.map(brand => [brand.id, brand]));
  const standardByCode = new Map(metadata.standards.map(standard => [standard.code, standard]));
  const typeById = new Map(metadata.types.map(type => [type.id, type]));
  const newIdByOldId = new Map(data.removals.map(({ id, replacementId }) => [id, replacementId]));
  const paintCache = new Array<Paint | undefined>(paintCount).fill(undefined);

  const idLookup = createIdLookup(reader, paintCount);
  const groupLookup = createListLookup(reader, paintCount, COLUMN.variantGroupId);
  const barcodeLookup = createListLookup(reader, paintCount, COLUMN.barcodes);
  const standardLookup = createListLookup(reader, paintCount, COLUMN.standards);

  function* buildLookups(): SlicedTask<void> {
    for (const lookup of [idLookup, groupLookup, barcodeLookup, standardLookup]) {
      for (const { end } of rangeByTypeId.values()) {
        lookup.indexRows(end);
        yield 0;
      }
    }
  }

  function decodePaint(paintIndex: number): Paint {
    const record = reader.decodeRecord(paintIndex);
    const type = typeById.get(record.typeId)!;
    return Object.assign(record, { type, brand: brandById.get(type.brandId)! });
  }

  function getPaintAt(paintIndex: number): Paint {
    return (paintCache[paintIndex] ??= decodePaint(paintIndex));
  }

  function getPaint(paintId: string): Paint | undefined {
    const paintIndex = idLookup.getValue(newIdByOldId.get(paintId) ?? paintId);
    return paintIndex === undefined ? undefined : getPaintAt(paintIndex);
  }

  function findRenames(ids: readonly string[]): Record<string, string> {
    const oldIds = ids.filter(id => newIdByOldId.has(id));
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
    const paintIndexes =
      barcodeLookup.getValue(digits.padStart(13, '0')) ??
      barcodeLookup.getValue(digits.padStart(8, '0'));
    return (paintIndexes ?? []).map(getPaintAt);
  }

  function getVariantIndexes({ variantGroupId }: Paint): number[] {
    // The default variant, whose id is the variantGroupId, stores no group id in its row.
    const defaultIndex = idLookup.getValue(variantGroupId);
    const otherIndexes = groupLookup.getValue(variantGroupId) ?? [];
    return defaultIndex === undefined ? otherIndexes : [defaultIndex, ...otherIndexes];
  }

  function getVariants(paint: Paint): Paint[] {
    const variants = getVariantIndexes(paint).map(getPaintAt);
    return variants.length > 0 ? variants : [paint];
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
    getStandardHex: code => standardByCode.get(code)?.hex ?? null,
    getPaintsWithStandard: code => (standardLookup.getValue(code) ?? []).map(getPaintAt),
    getPaintsWithBarcode,
    getVariants,
    getAttributeLabel,
    getPaintAt,
    getTraitsAt: reader.getTraits,
    getPaintIndex: idLookup.getValue,
    getIndexRangeOfType,
    getVariantIndexes,
    buildLookups,
  };
}
