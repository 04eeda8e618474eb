import { range, sumBy } from 'es-toolkit';

import type { Catalog } from './catalog';
import type { Brand, CatalogSection, Paint, PaintType } from './paint';

/** The part of a brand that belongs to one section. */
export interface BrandSummary {
  brand: Brand;
  types: readonly PaintType[];
  /** Counts the sizes and releases of one paint once. */
  paintCount: number;
}

export function getTypesInSection(
  catalog: Catalog,
  brandId: string,
  section: CatalogSection,
): PaintType[] {
  return catalog
    .getTypesOfBrand(brandId)
    .filter(({ id }) => catalog.getSectionOfType(id) === section);
}

/** Returns the brands that have paints in section, most popular first. */
export function summarizeBrands(catalog: Catalog, section: CatalogSection): BrandSummary[] {
  return catalog.brands.flatMap(brand => {
    const types = getTypesInSection(catalog, brand.id, section);
    const paintCount = sumBy(types, type => catalog.getGroupCountOfType(type.id));
    return types.length === 0 ? [] : { brand, types, paintCount };
  });
}

/** Returns about sampleCount evenly spaced paints of a brand. */
export function sampleBrandPaints(
  catalog: Catalog,
  summary: BrandSummary,
  sampleCount: number,
): Paint[] {
  const step = Math.ceil(summary.paintCount / sampleCount);
  return summary.types.flatMap(type => {
    const { start, end } = catalog.getIndexRangeOfType(type.id);
    return range(start, end, step).map(catalog.getPaintAt);
  });
}
