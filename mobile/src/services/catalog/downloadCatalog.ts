import { fetchCatalogMetadata, fetchPaintPage } from './catalogApi';
import type { CachedPage, CatalogCache } from './catalogCache';
import type { CachedCatalog } from './catalogFiles';
import { convertPaintResponse } from './catalogResponses';
import { applyCatalogChanges, EMPTY_CATALOG_DATA } from '../../domain/catalog/catalogData';
import { decodePaintTable, encodePaintTable } from '../../domain/catalog/paintTable';
import { runInTimeSlices } from '../../domain/scheduling/runInTimeSlices';
import type { ApiClient } from '../api/apiClient';

export interface DownloadProgress {
  paintCount: number;
  totalCount: number;
}

type PageCache = Pick<CatalogCache, 'readPage' | 'writePage'>;

interface Dependencies {
  apiClient: ApiClient;
  pageCache: PageCache;
  onProgress: (progress: DownloadProgress) => void;
}

async function readPages(pageCache: PageCache, updatedSince: string | null): Promise<CachedPage[]> {
  const pages: CachedPage[] = [];
  let page = await pageCache.readPage(0);
  while (page?.updatedSince === updatedSince) {
    pages.push(page);
    page = await pageCache.readPage(pages.length);
  }
  return pages;
}

/**
 * Downloads what changed since current, or everything if it is null, and continues after the pages
 * that an interrupted call left in pageCache. Resolves with current itself if nothing changed.
 */
export async function downloadCatalog(
  { apiClient, pageCache, onProgress }: Dependencies,
  current: CachedCatalog | null,
): Promise<CachedCatalog> {
  const updatedSince = current?.updatedAt ?? null;
  const cachedPages = await readPages(pageCache, updatedSince);
  const records = cachedPages.flatMap(({ table }) => decodePaintTable(table));

  let page = await fetchPaintPage(apiClient, updatedSince, cachedPages.at(-1)?.nextCursor ?? null);
  for (let pageIndex = cachedPages.length; page.nextCursor !== null; pageIndex++) {
    const { items, nextCursor, totalCount } = page;
    const pageRecords = items.map(convertPaintResponse);
    records.push(...pageRecords);
    onProgress({ paintCount: records.length, totalCount });
    [page] = await Promise.all([
      fetchPaintPage(apiClient, updatedSince, nextCursor),
      pageCache.writePage(pageIndex, {
        updatedSince,
        table: encodePaintTable(pageRecords),
        nextCursor,
      }),
    ]);
  }
  records.push(...page.items.map(convertPaintResponse));
  onProgress({ paintCount: records.length, totalCount: records.length });

  // Only the last page carries the removals, and the metadata must be at least as new as that page.
  const { removals, catalogUpdatedAt: updatedAt } = page;
  if (current && updatedAt === current.updatedAt) return current;
  const metadata = await fetchCatalogMetadata(apiClient);
  const data = await runInTimeSlices(
    applyCatalogChanges(current?.data ?? EMPTY_CATALOG_DATA, {
      metadata,
      records,
      removals,
    }),
  );
  // runInTimeSlices resolves with null only when a signal aborts it.
  return { updatedAt, data: data! };
}
