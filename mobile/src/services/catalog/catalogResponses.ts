import type { PaintRecord } from '../../domain/catalog/applyCatalogChanges';
import type { CatalogMetadata } from '../../domain/catalog/catalogData';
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
  // The cache stores every field of the result. The metadata supplies the brand and the labels.
  const { brandId, attributes, name, ...fields } = paint;
  const { en = '', ...localizedNames } = name;
  return { ...fields, name: en, localizedNames };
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
