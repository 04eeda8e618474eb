import type {
  CatalogMetadata,
  ColorStandard,
  PaintRemoval,
} from '../../domain/catalog/catalogData';
import type { Brand, PaintType } from '../../domain/catalog/paint';
import type { PaintRecord } from '../../domain/catalog/paintTable';

type PaintResponse = Omit<PaintRecord, 'name'> & { name: Record<string, string> };

export interface PaintPageResponse {
  items: PaintResponse[];
  removals: PaintRemoval[];
  nextCursor: string | null;
  totalCount: number;
  catalogUpdatedAt: string | null;
}

export interface MetadataResponses {
  brands: Brand[];
  types: PaintType[];
  standards: { notice: string; items: ColorStandard[] };
  attributes: { key: string; labels: Record<string, string> }[];
}

export function convertPaintResponse(paint: PaintResponse): PaintRecord {
  // A pot carries one name in every country, and the server files it under English.
  return { ...paint, name: paint.name.en ?? '' };
}

export function convertMetadataResponses(responses: MetadataResponses): CatalogMetadata {
  const { brands, types, standards, attributes } = responses;
  return {
    brands,
    types,
    standards: standards.items,
    standardsNotice: standards.notice,
    attributeLabels: Object.fromEntries(attributes.map(({ key, labels }) => [key, labels])),
  };
}
