import { chunk, isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { CatalogData } from '../../domain/catalog/catalogData';
import { parseStoredJson } from '../../domain/parseStoredJson';

export interface CachedCatalog {
  /** The server's catalogUpdatedAt, which the next refresh sends as updatedSince. */
  updatedAt: string;
  data: CatalogData;
}

type CatalogSummary = Omit<CatalogData, 'blocks'> & Pick<CachedCatalog, 'updatedAt'>;

/** Increment for any change to CatalogData, to SearchIndex or to the terms that are indexed. */
const FORMAT_VERSION = 2;

// Validating each of the 54,000 rows would take several times as long as parsing them.
const cacheFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  content: z.custom(isPlainObject),
});

/** One character outside ASCII would double the size of the whole string in memory. */
export function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    text => `\\u${text.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatCacheFile(content: object): string {
  return escapeNonAscii(JSON.stringify({ formatVersion: FORMAT_VERSION, content }));
}

/** Returns null for text that is corrupt or of another formatVersion. */
export function parseCacheFile<Content>(text: string): Content | null {
  return (parseStoredJson(cacheFileSchema, text)?.content as Content | undefined) ?? null;
}

/** Two lines for each block, then the summary. A truncated file therefore has no valid summary. */
export function formatCatalogFile({ updatedAt, data: { blocks, ...rest } }: CachedCatalog): string {
  const summary: CatalogSummary = { updatedAt, ...rest };
  const blockLines = blocks.flatMap(({ idsJson, tableJson }) => [idsJson, tableJson]);
  return [...blockLines.map(escapeNonAscii), formatCacheFile(summary)].join('\n');
}

/** Parses only the summary, so that a launch does not wait for the paints that it does not show. */
export function parseCatalogFile(text: string): CachedCatalog | null {
  const lines = text.split('\n');
  const summary = parseCacheFile<CatalogSummary>(lines.pop()!);
  if (summary === null) return null;
  const { updatedAt, ...rest } = summary;
  const blocks = chunk(lines, 2).map(pair => ({ idsJson: pair[0]!, tableJson: pair[1]! }));
  return { updatedAt, data: { ...rest, blocks } };
}
