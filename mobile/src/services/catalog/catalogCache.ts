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
  async function readText(path: string): Promise<string> {
    try {
      return (await fileStore.readText(path)) ?? '';
    } catch (error) {
      logger.logError('readCatalogCache', error);
      return '';
    }
  }

  function writeCatalog(catalog: CachedCatalog): Promise<void> {
    return fileStore.writeText(CATALOG_PATH, formatCatalogFile(catalog));
  }

  async function migrateCatalog(text: string): Promise<CachedCatalog | null> {
    try {
      const catalog = await runInTimeSlices(migrateCatalogFile(text));
      if (catalog === null) return null;
      // After a failed write, the next launch migrates the file again.
      await writeCatalog(catalog).catch(error => logger.logError('writeMigratedCatalog', error));
      return catalog;
    } catch (error) {
      logger.logError('migrateCatalogFile', error);
      return null;
    }
  }

  return {
    async readCatalog() {
      const text = await readText(CATALOG_PATH);
      return parseCatalogFile(text) ?? migrateCatalog(text);
    },
    writeCatalog,
    readSearchIndex: async () =>
      parseCacheFile(SEARCH_INDEX_FORMAT_VERSION, await readText(SEARCH_INDEX_PATH)),
    writeSearchIndex: index =>
      fileStore.writeText(SEARCH_INDEX_PATH, formatCacheFile(SEARCH_INDEX_FORMAT_VERSION, index)),
    readPage: async pageIndex =>
      parseCacheFile(CATALOG_FORMAT_VERSION, await readText(getPagePath(pageIndex))),
    writePage: (pageIndex, page) =>
      fileStore.writeText(getPagePath(pageIndex), formatCacheFile(CATALOG_FORMAT_VERSION, page)),
    removePages: () => fileStore.removeDirectory(PAGE_DIRECTORY),
  };
}
