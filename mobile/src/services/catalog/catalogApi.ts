import { convertMetadataResponses } from './catalogResponses';
import type { MetadataResponses, PaintPageResponse } from './catalogResponses';
import type { CatalogMetadata } from '../../domain/catalog/catalogData';
import type { ApiClient } from '../api/apiClient';

/** About 130 KB compressed, which arrives within the request timeout on a slow connection. */
const PAGE_SIZE = 2000;

export async function fetchPaintPage(
  apiClient: ApiClient,
  updatedSince: string | null,
  cursor: string | null,
): Promise<PaintPageResponse> {
  const params = { updatedSince, cursor, limit: PAGE_SIZE };
  return (await apiClient.get<PaintPageResponse>('/paints', { params })).data;
}

export async function fetchCatalogMetadata(apiClient: ApiClient): Promise<CatalogMetadata> {
  async function fetchResource<Name extends keyof MetadataResponses>(
    name: Name,
  ): Promise<MetadataResponses[Name]> {
    return (await apiClient.get<MetadataResponses[Name]>(`/${name}`)).data;
  }
  const [brands, types, standards, attributes] = await Promise.all([
    fetchResource('brands'),
    fetchResource('types'),
    fetchResource('standards'),
    fetchResource('attributes'),
  ]);
  return convertMetadataResponses({ brands, types, standards, attributes });
}
