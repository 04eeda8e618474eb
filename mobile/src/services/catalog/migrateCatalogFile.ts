import { chunk } from 'es-toolkit';

import { type CachedCatalog, parseCacheFile } from './catalogFiles';
import { applyCatalogChanges, type PaintRecord } from '../../domain/catalog/applyCatalogChanges';
import { EMPTY_PAINT_SET_CHANGES } from '../../domain/catalog/applyPaintSetChanges';
import {
  type CatalogMetadata,
  EMPTY_METADATA,
  type PaintRemoval,
} from '../../domain/catalog/catalogData';
import { DEFAULT_PAINT_FIELDS, type Paint } from '../../domain/catalog/paint';
import type { SlicedTask } from '../../domain/scheduling/runInTimeSlices';

// Format 2 has two lines for each block of paints, their ids and a Format2Table, then the summary.
const OLD_FORMAT_VERSION = 2;

interface Format2Summary {
  metadata: {
    brands: { id: string; name: string; aliases: string[]; popularityRank: number }[];
    types: { id: string; brandId: string; name: string }[];
    standards: { code: string; hex: string | null }[];
    standardsNotice: string;
    attributeLabels: Record<string, Record<string, string>>;
  };
  removals: PaintRemoval[];
}

type Format2Row = [
  typeIndex: number,
  traitIndex: number,
  variantGroupId: string | null,
  standards: string,
  barcodes: string,
  codeAliases: string,
  code: string | null,
  name: string,
  replacementId: string | null,
  sortIndex: number,
  hex: string | null,
  lightness: number,
  a: number,
  b: number,
];

interface Format2Table {
  typeIds: string[];
  traits: Pick<
    Paint,
    'binder' | 'attributeKeys' | 'appearanceCategory' | 'section' | 'volumeMl' | 'isDiscontinued'
  >[];
  rows: Format2Row[];
}

function splitList(text: string): string[] {
  return text === '' ? [] : text.split('\t');
}

function parseBlock(idsJson: string, tableJson: string): PaintRecord[] {
  const ids: string[] = JSON.parse(idsJson);
  const { typeIds, traits, rows }: Format2Table = JSON.parse(tableJson);
  return rows.map((row, rowIndex) => ({
    ...DEFAULT_PAINT_FIELDS,
    id: ids[rowIndex]!,
    typeId: typeIds[row[0]]!,
    ...traits[row[1]]!,
    variantGroupId: row[2] ?? ids[rowIndex]!,
    standards: splitList(row[3]),
    barcodes: splitList(row[4]),
    codeAliases: splitList(row[5]),
    code: row[6],
    name: row[7],
    replacementId: row[8],
    sortIndex: row[9],
    hex: row[10],
    lab: row[10] === null ? null : [row[11], row[12], row[13]],
  }));
}

function migrateMetadata(metadata: Format2Summary['metadata']): CatalogMetadata {
  const newTypeFields = { aliases: [], formerIds: [], codePrefixes: [], isMain: true };
  return {
    ...EMPTY_METADATA,
    ...metadata,
    brands: metadata.brands.map(brand => ({ ...brand, formerIds: [] })),
    types: metadata.types.map(type => ({ ...type, ...newTypeFields })),
  };
}

/** Converts the catalog file of an earlier release. Returns null if text is no such file. */
export function* migrateCatalogFile(text: string): SlicedTask<CachedCatalog | null> {
  const lines = text.split('\n');
  const summary = parseCacheFile<Format2Summary>(OLD_FORMAT_VERSION, lines.at(-1)!);
  if (summary === null) return null;

  const records: PaintRecord[] = [];
  for (const [idsJson, tableJson] of chunk(lines.slice(0, -1), 2)) {
    records.push(...parseBlock(idsJson!, tableJson!));
    yield 0;
  }
  const data = yield* applyCatalogChanges(null, {
    metadata: migrateMetadata(summary.metadata),
    records,
    removals: summary.removals,
    paintSets: EMPTY_PAINT_SET_CHANGES,
    isComplete: true,
  });
  return { updatedAt: null, data };
}
