import {
  type CachedCatalog,
  formatCacheFile,
  formatCatalogFile,
  parseCacheFile,
  parseCatalogFile,
} from './catalogFiles';
import type { FileStore } from '../../adapters/FileStore';
import type { PaintTable } from '../../domain/catalog/paintTable';
import type { SearchIndex } from '../../domain/search/searchIndex';

interface CachedSearchIndex {
  /** The updatedAt of the catalog that was indexed. */
  updatedAt: string;
  index: SearchIndex;
}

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

const CATALOG_PATH = 'catalog/catalog.json';
const SEARCH_INDEX_PATH = 'catalog/search-index.json';
const PAGE_DIRECTORY = 'catalog/download';

function getPagePath(pageIndex: number): string {
  return `${PAGE_DIRECTORY}/${pageIndex}.json`;
}

export function createCatalogCache(fileStore: FileStore): CatalogCache {
  async function readText(path: string): Promise<string> {
    return (await fileStore.readText(path).catch(() => null)) ?? '';
  }

  return {
    readCatalog: async () => parseCatalogFile(await readText(CATALOG_PATH)),
    writeCatalog: catalog => fileStore.writeText(CATALOG_PATH, formatCatalogFile(catalog)),
    readSearchIndex: async () => parseCacheFile(await readText(SEARCH_INDEX_PATH)),
    writeSearchIndex: index => fileStore.writeText(SEARCH_INDEX_PATH, formatCacheFile(index)),
    readPage: async pageIndex => parseCacheFile(await readText(getPagePath(pageIndex))),
    writePage: (pageIndex, page) =>
      fileStore.writeText(getPagePath(pageIndex), formatCacheFile(page)),
    removePages: () => fileStore.removeDirectory(PAGE_DIRECTORY),
  };
}
