import {
  type CachedCatalog,
  CATALOG_FORMAT_VERSION,
  formatCacheFile,
  formatCatalogFile,
  parseCacheFile,
  parseCatalogFile,
  SEARCH_INDEX_FORMAT_VERSION,
} from './catalogFiles';
import { migrateCatalogFile } from './migrateCatalogFile';
import type { FileStore } from '../../adapters/FileStore';
import type { Logger } from '../../adapters/Logger';
import type { PaintRecord } from '../../domain/catalog/applyCatalogChanges';
import { runInTimeSlices } from '../../domain/scheduling/runInTimeSlices';
import type { SearchIndex } from '../../domain/search/searchIndex';
import { CATALOG_DIRECTORY } from '../cacheDirectories';

interface CachedSearchIndex {
  /** The updatedAt of the catalog that was indexed. */
  updatedAt: string | null;
  index: SearchIndex;
}

/** A page of an unfinished download. */
export interface CachedPage {
  updatedSince: string | null;
  records: PaintRecord[];
  nextCursor: string;
}

/** Each read resolves with null for a file that is missing, corrupt or of an unknown format. */
export interface CatalogCache {
  readCatalog(): Promise<CachedCatalog | null>;
  writeCatalog(catalog: CachedCatalog): Promise<void>;
  readSearchIndex(): Promise<CachedSearchIndex | null>;
  writeSearchIndex(index: CachedSearchIndex): Promise<void>;
  readPage(pageIndex: number): Promise<CachedPage | null>;
  writePage(pageIndex: number, page: CachedPage): Promise<void>;
  removePages(): Promise<void>;
}

const CATALOG_PATH = `${CATALOG_DIRECTORY}/catalog.json`;
const SEARCH_INDEX_PATH = `${CATALOG_DIRECTORY}/search-index.json`;
const PAGE_DIRECTORY = `${CATALOG_DIRECTORY}/download`;

function getPagePath(pageIndex: number): string {
  return `${PAGE_DIRECTORY}/${pageIndex}.json`;
}

export function createCatalogCache(fileStore: FileStore, logger: Logger): CatalogCache {
  async function readFile<Content>(
    path: string,
    parseText: (text: string) => Content | null | Promise<Content | null>,
  ): Promise<Content | null> {
    try {
      const text = await fileStore.readText(path);
      return text === null ? null : await parseText(text);
    } catch (error) {
      logger.logError('readCatalogCache', error);
      return null;
    }
  }

  function writeCatalog(catalog: CachedCatalog): Promise<void> {
    return fileStore.writeText(CATALOG_PATH, formatCatalogFile(catalog));
  }

  async function migrateCatalog(text: string): Promise<CachedCatalog | null> {
    const catalog = await runInTimeSlices(migrateCatalogFile(text));
    if (catalog === null) return null;
    // After a failed write, the next launch migrates the file again.
    await writeCatalog(catalog).catch(error => logger.logError('writeMigratedCatalog', error));
    return catalog;
  }

  return {
    readCatalog: () =>
      readFile(CATALOG_PATH, text => parseCatalogFile(text) ?? migrateCatalog(text)),
    writeCatalog,
    readSearchIndex: () =>
      readFile(SEARCH_INDEX_PATH, text => parseCacheFile(SEARCH_INDEX_FORMAT_VERSION, text)),
    writeSearchIndex: index =>
      fileStore.writeText(SEARCH_INDEX_PATH, formatCacheFile(SEARCH_INDEX_FORMAT_VERSION, index)),
    readPage: pageIndex =>
      readFile(getPagePath(pageIndex), text => parseCacheFile(CATALOG_FORMAT_VERSION, text)),
    writePage: (pageIndex, page) =>
      fileStore.writeText(getPagePath(pageIndex), formatCacheFile(CATALOG_FORMAT_VERSION, page)),
    removePages: () => fileStore.removeDirectory(PAGE_DIRECTORY),
  };
}
