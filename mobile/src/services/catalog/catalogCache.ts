import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { FileStore } from '../../adapters/FileStore';
import type { CatalogData } from '../../domain/catalog/catalogData';
import type { PaintTable } from '../../domain/catalog/paintTable';
import { parseStoredJson } from '../../domain/parseStoredJson';
import type { SearchIndex } from '../../domain/search/searchIndex';

export interface CachedCatalog {
  /** The server's catalogUpdatedAt, which the next refresh sends as updatedSince. */
  updatedAt: string;
  data: CatalogData;
}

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

/** Increment for any change to CatalogData, to SearchIndex or to the terms that are indexed. */
const FORMAT_VERSION = 1;
const CATALOG_PATH = 'catalog/catalog.json';
const SEARCH_INDEX_PATH = 'catalog/search-index.json';
const PAGE_DIRECTORY = 'catalog/download';

export function createCatalogCache(fileStore: FileStore): CatalogCache {
  async function readFile<Content>(path: string): Promise<Content | null> {
    // Validating each of the 54,000 rows would take several times as long as parsing them.
    const schema = z.object({
      formatVersion: z.literal(FORMAT_VERSION),
      content: z.custom<Content>(isPlainObject),
    });
    const text = await fileStore.readText(path).catch(() => null);
    return parseStoredJson(schema, text)?.content ?? null;
  }

  function writeFile(path: string, content: object): Promise<void> {
    return fileStore.writeText(path, JSON.stringify({ formatVersion: FORMAT_VERSION, content }));
  }

  return {
    readCatalog: () => readFile(CATALOG_PATH),
    writeCatalog: catalog => writeFile(CATALOG_PATH, catalog),
    readSearchIndex: () => readFile(SEARCH_INDEX_PATH),
    writeSearchIndex: index => writeFile(SEARCH_INDEX_PATH, index),
    readPage: pageIndex => readFile(`${PAGE_DIRECTORY}/${pageIndex}.json`),
    writePage: (pageIndex, page) => writeFile(`${PAGE_DIRECTORY}/${pageIndex}.json`, page),
    removePages: () => fileStore.removeDirectory(PAGE_DIRECTORY),
  };
}
