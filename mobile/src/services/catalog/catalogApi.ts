import { convertMetadataResponses } from './catalogResponses';
import type { PaintPageResponse } from './catalogResponses';
import type { PaintSetChanges } from '../../domain/catalog/applyPaintSetChanges';
import type { CatalogMetadata } from '../../domain/catalog/catalogData';
import type { ApiClient } from '../api/apiClient';

/** About 130 KB compressed, which arrives within the request timeout on a slow connection. */
const PAGE_SIZE = 2000;

export async function fetchPaintPage(
  apiClient: ApiClient,
  updatedSince: string | null,
  cursor: string | null,
): Promise<PaintPageResponse> {
  const query = { updatedSince, cursor, limit: PAGE_SIZE };
  return (await apiClient.get('/paints', { query })).data;
}

export async function fetchPaintSetChanges(
  apiClient: ApiClient,
  updatedSince: string | null,
  cursor: string | null = null,
): Promise<PaintSetChanges> {
  const query = { updatedSince, cursor, limit: PAGE_SIZE };
  const { items, removedIds, nextCursor } = (await apiClient.get('/paint-sets', { query })).data;
  if (nextCursor === null) return { records: items, removedIds };
  const laterChanges = await fetchPaintSetChanges(apiClient, updatedSince, nextCursor);
  return { ...laterChanges, records: [...items, ...laterChanges.records] };
}

export async function fetchCatalogMetadata(apiClient: ApiClient): Promise<CatalogMetadata> {
  const [brands, types, standards, attributes] = await Promise.all([
    apiClient.get('/brands'),
    apiClient.get('/types'),
    apiClient.get('/standards'),
    apiClient.get('/attributes'),
  ]);
  return convertMetadataResponses({
    brands: brands.data,
    types: types.data,
    standards: standards.data,
    attributes: attributes.data,
  });
}
