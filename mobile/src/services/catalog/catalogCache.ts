import {
  type CachedCatalog,
  formatCacheFile,
  formatCatalogFile,
  parseCacheFile,
  parseCatalogFile,
} from './catalogFiles';
import {
  type CachedSearchIndex,
  formatSearchIndexFile,
  parseSearchIndexFile,
} from './searchIndexFile';
import type { FileStore } from '../../adapters/FileStore';
import type { Logger } from '../../adapters/Logger';
import type { PaintTable } from '../../domain/catalog/paintTable';
import { runInTimeSlices } from '../../domain/scheduling/runInTimeSlices';

/** A page of an unfinished download. */
export interface CachedPage {
  updatedSince: string | null;
  table: PaintTable;
  nextCursor: string;
}

/** Each read resolves with null for a file that is missing, corrupt or of another formatVersion. */
export interface CatalogCache {
  readCatalog(): Promise<CachedCatalog | null>;
  writeCatalog(catalog: CachedCatalog): Promise<void>;
  readSearchIndex(): Promise<CachedSearchIndex | null>;
  writeSearchIndex(index: CachedSearchIndex): Promise<void>;
  readPage(pageIndex: number): Promise<CachedPage | null>;
  writePage(pageIndex: number, page: CachedPage): Promise<void>;
  removePages(): Promise<void>;
}

const CACHE_DIRECTORY = 'catalog';
const CATALOG_PATH = `${CACHE_DIRECTORY}/catalog.json`;
const SEARCH_INDEX_PATH = `${CACHE_DIRECTORY}/search-index.json`;
const PAGE_DIRECTORY = `${CACHE_DIRECTORY}/download`;

function getPagePath(pageIndex: number): string {
  return `${PAGE_DIRECTORY}/${pageIndex}.json`;
}

export function createCatalogCache(fileStore: FileStore, logger: Logger): CatalogCache {
  async function readText(path: string): Promise<string> {
    try {
      return (await fileStore.readText(path)) ?? '';
    } catch (error) {
      logger.logError('readCatalogCache', error);
      return '';
    }
  }

  return {
    readCatalog: async () => parseCatalogFile(await readText(CATALOG_PATH)),
    writeCatalog: catalog => fileStore.writeText(CATALOG_PATH, formatCatalogFile(catalog)),
    readSearchIndex: async () =>
      runInTimeSlices(parseSearchIndexFile(await readText(SEARCH_INDEX_PATH))),
    writeSearchIndex: index => fileStore.writeText(SEARCH_INDEX_PATH, formatSearchIndexFile(index)),
    readPage: async pageIndex => parseCacheFile(await readText(getPagePath(pageIndex))),
    writePage: (pageIndex, page) =>
      fileStore.writeText(getPagePath(pageIndex), formatCacheFile(page)),
    removePages: () => fileStore.removeDirectory(PAGE_DIRECTORY),
  };
}
