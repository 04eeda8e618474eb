import { omit } from 'es-toolkit';

import { type ColumnField, isNumberHeader, type TableLayout } from './columns';
import { PARSING_PROGRESS_SHARE, type PaintEntry } from './paintEntry';
import { parseCode, parseFlag, parseHex, parseQuantity, parseVolumeMl } from './parseCellValues';
import { parsePaintStatus } from './parsePaintStatus';
import { readCell, selectDataRows } from './parseTable';
import type { Row } from './parseTable';
import { APPEARANCE_CATEGORIES } from '../../catalog/paint';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';

const MIN_NUMBERED_ROW_COUNT = 3;

/** A column such as "No" that counts 1, 2, 3 beside the names holds no codes. */
function omitRowNumberColumn(
  headerRow: Row,
  rows: readonly Row[],
  layout: TableLayout,
): TableLayout {
  const hasRowNumbers =
    layout.columns.name !== undefined &&
    isNumberHeader(readCell(headerRow, layout, 'code')) &&
    rows.length >= MIN_NUMBERED_ROW_COUNT &&
    rows.every((row, rowIndex) => readCell(row, layout, 'code') === String(rowIndex + 1));
  return hasRowNumbers ? { ...layout, columns: omit(layout.columns, ['code']) } : layout;
}

function readPaintEntry(row: Row, layout: TableLayout, heading: string): PaintEntry {
  const readText = (field: ColumnField): string => readCell(row, layout, field);
  const readValue = <Value>(field: ColumnField, parse: (cell: string) => Value): Value | null =>
    layout.columns[field] === undefined ? null : parse(readText(field));
  const brand = readText('brand');
  const paintId = readText('paintId');
  const code = paintId ? readText('code') : parseCode(readText('code'));
  const name = readText('name');
  const appearanceText = readText('appearanceCategory');

  return {
    sourceText: (code || name ? [brand, code, name] : row).filter(Boolean).join(' '),
    paintId,
    barcode: readText('barcode'),
    brand,
    heading,
    code,
    name,
    typeText: `${readText('range')} ${readText('type')}`.trim(),
    volumeMl: readValue('size', parseVolumeMl),
    quantity: readValue('quantity', parseQuantity) ?? 1,
    hex: readValue('hex', parseHex),
    appearanceCategory: APPEARANCE_CATEGORIES.find(category => category === appearanceText),
    storageLocation: readText('storageLocation') || null,
    isLowStock: readValue('isLowStock', parseFlag) ?? false,
    favorite: readValue('favorite', parseFlag) ?? false,
    owned: readValue('owned', parseFlag),
    toBuy: readValue('toBuy', parseFlag),
    ...readValue('status', parsePaintStatus),
  };
}

export function* readPaintEntries(
  rows: readonly Row[],
  layout: TableLayout,
): SlicedTask<PaintEntry[]> {
  const dataRows = yield* selectDataRows(rows, layout);
  const entryLayout = omitRowNumberColumn(rows[layout.headerRowIndex] ?? [], dataRows, layout);
  const entries: PaintEntry[] = [];
  // Spreadsheets often name a brand only in the first row of its group.
  let lastBrand = '';
  for (const row of dataRows) {
    const entry = readPaintEntry(row, entryLayout, lastBrand);
    lastBrand = entry.brand || lastBrand;
    entries.push(entry);
    yield (PARSING_PROGRESS_SHARE * entries.length) / dataRows.length;
  }
  return entries;
}
