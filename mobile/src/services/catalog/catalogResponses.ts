import type { CatalogMetadata } from '../../domain/catalog/catalogData';
import type { PaintRecord } from '../../domain/catalog/paintTable';
import type { components } from '../api/schema.generated';

type Schemas = components['schemas'];

export type PaintPageResponse = Schemas['PaintPage'];

export interface MetadataResponses {
  brands: Schemas['Brand'][];
  types: Schemas['PaintType'][];
  standards: Schemas['StandardList'];
  attributes: Schemas['Attribute'][];
}

export function convertPaintResponse(paint: Schemas['Paint']): PaintRecord {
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
