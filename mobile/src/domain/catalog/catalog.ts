import { groupBy, once, uniq } from 'es-toolkit';

import { getBarcodeSuffix } from './catalogData';
import type { CatalogData, CatalogMetadata, PaintRemoval } from './catalogData';
import type { Brand, Paint, PaintType } from './paint';
import { createPaintReader, type PaintReader } from './paintReader';
import type { PaintSet } from './paintSet';
import { normalizeCode } from '../paintText/normalize';

/** The immutable catalog. */
export interface Catalog extends CatalogMetadata, PaintReader {
  removals: readonly PaintRemoval[];
  getBrand(brandId: string): Brand | undefined;
  /** Follows renames, like getPaint. */
  getType(typeId: string): PaintType | undefined;
  getTypesOfBrand(brandId: string): readonly PaintType[];
  /** Follows renames, so the id of the result can differ from paintId. */
  getPaint(paintId: string): Paint | undefined;
  /** Returns the current id for each of ids that is the former id of a paint, type or brand. */
  findRenames(ids: readonly string[]): Record<string, string>;
  /** Ordered by paintIndex. Slow until buildAllPaints has run. */
  getAllPaints(): readonly Paint[];
  getPaintsOfBrand(brandId: string): readonly Paint[];
  /** null when the standard or its color is unknown. */
  getStandardHex(standardCode: string): string | null;
  getPaintsWithStandard(standardCode: string): readonly Paint[];
  /** Accepts EAN-13, EAN-8 and UPC-A. */
  getPaintsWithBarcode(barcode: string): readonly Paint[];
  /** All sizes and releases of paint, including paint itself. */
  getVariants(paint: Paint): readonly Paint[];
  /** The ids of getVariants, the default variant first. Parses no paint. */
  getVariantIds(variantGroupId: string): string[];
  /** Empty for a custom paint. */
  getVariantIndexes(paint: Paint): readonly number[];
  getAttributeLabel(attributeKey: string, language: string): string;
  getPaintSet(paintSetId: string): PaintSet | undefined;
  getPaintSetsOfBrand(brandId: string): readonly PaintSet[];
  /** paintSet must come from this catalog. */
  getPaintsOfSet(paintSet: PaintSet): readonly Paint[];
}

export function createCatalog(data: CatalogData): Catalog {
  const { metadata, removals, paintIds } = data;
  const reader = createPaintReader(data);
  const { getPaintAt, getPaintIndex, getPaintsOfType, getPaintSets } = reader;
  const brandById = new Map(metadata.brands.map(brand => [brand.id, brand]));
  const typeById = new Map(metadata.types.map(type => [type.id, type]));
  const typesByBrandId = groupBy(metadata.types, type => type.brandId);
  const standardByCode = new Map(metadata.standards.map(standard => [standard.code, standard]));
  const newIdByOldId = new Map(removals.map(({ id, replacementId }) => [id, replacementId]));
  for (const { id, formerIds } of [...metadata.brands, ...metadata.types]) {
    for (const formerId of formerIds) newIdByOldId.set(formerId, id);
  }
  const indexesByStandard = new Map(data.standardLookup);
  const indexesByVariantGroupId = new Map(data.variantLookup);
  const indexesByBarcodeSuffix = new Map(data.barcodeLookup);

  function getPaint(paintId: string): Paint | undefined {
    const paintIndex = getPaintIndex(newIdByOldId.get(paintId) ?? paintId);
    return paintIndex === undefined ? undefined : getPaintAt(paintIndex);
  }

  function findRenames(ids: readonly string[]): Record<string, string> {
    const oldIds = ids.filter(id => newIdByOldId.has(id));
    return Object.fromEntries(oldIds.map(oldId => [oldId, newIdByOldId.get(oldId)!]));
  }

  function getTypesOfBrand(brandId: string): PaintType[] {
    return typesByBrandId[brandId] ?? [];
  }

  function getPaintsOfTypes(types: readonly PaintType[]): Paint[] {
    return types.flatMap(type => getPaintsOfType(type.id));
  }

  function getPaintsWithBarcode(barcode: string): Paint[] {
    const digits = normalizeCode(barcode);
    const ean13 = digits.padStart(13, '0');
    const ean8 = digits.padStart(8, '0');
    return uniq(indexesByBarcodeSuffix.get(getBarcodeSuffix(ean13)) ?? [])
      .map(getPaintAt)
      .filter(({ barcodes }) => barcodes.includes(ean13) || barcodes.includes(ean8));
  }

  function getVariantIndexes({ variantGroupId }: Paint): readonly number[] {
    const defaultIndex = getPaintIndex(variantGroupId);
    const otherIndexes = indexesByVariantGroupId.get(variantGroupId) ?? [];
    return defaultIndex === undefined ? otherIndexes : [defaultIndex, ...otherIndexes];
  }

  function getVariantIds(variantGroupId: string): string[] {
    const otherIndexes = indexesByVariantGroupId.get(variantGroupId);
    if (!otherIndexes) return [variantGroupId];
    return [variantGroupId].concat(otherIndexes.map(paintIndex => paintIds[paintIndex]!));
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
    ...metadata,
    ...reader,
    removals,
    getBrand: brandId => brandById.get(brandId),
    getType: typeId => typeById.get(newIdByOldId.get(typeId) ?? typeId),
    getTypesOfBrand,
    getPaint,
    findRenames,
    getAllPaints: once(() => getPaintsOfTypes(metadata.types)),
    getPaintsOfBrand: brandId => getPaintsOfTypes(getTypesOfBrand(brandId)),
    getStandardHex: code => standardByCode.get(code)?.hex ?? null,
    getPaintsWithStandard: code => (indexesByStandard.get(code) ?? []).map(getPaintAt),
    getPaintsWithBarcode,
    getVariants,
    getVariantIds,
    getVariantIndexes,
    getAttributeLabel,
    getPaintSet: paintSetId => getPaintSets().find(({ id }) => id === paintSetId),
    getPaintSetsOfBrand: brandId => getPaintSets().filter(paintSet => paintSet.brandId === brandId),
    getPaintsOfSet: paintSet => paintSet.paintIndexes.map(getPaintAt),
  };
}
