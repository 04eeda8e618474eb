import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { countFields, detectKind, findColumns } from './columns';
import type { ColumnField, TableLayout } from './columns';
import { assertRowCount, ImportError } from './ImportError';
import { hasContent } from './parseCellValues';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import { unescapeFormula } from '../formulaEscape';

export type Row = readonly string[];

interface Table {
  /** Without empty rows. */
  rows: Row[];
  /** null when no row is a known header. */
  layout: TableLayout | null;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 30;
const BATCH_ROW_COUNT = 200;
// fastMode splits all remaining text into lines for each batch.
const PARSER_OPTIONS = { newline: '\n', skipEmptyLines: 'greedy', fastMode: false } as const;
const TOTAL_LABEL = /^(total|sum|summe|gesamt|合計):?$/i;
const CODE = /^ ?([a-z]+-?\d+|\d\d\.\d{3}|)$/i;
const MIN_REGULAR_ROW_SHARE = 0.6;

/** Parses in batches; Papa reports the offset at which each batch ended. */
function* parseRows(text: string, delimiter: string): SlicedTask<Row[]> {
  const rows: Row[] = [];
  for (let offset = 0, isTruncated = true; isTruncated;) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), {
      ...PARSER_OPTIONS,
      delimiter,
      preview: BATCH_ROW_COUNT,
    });
    // After a quote error the parser reads the following rows into one cell, which drops them.
    const quoteError = errors.find(error => error.type === 'Quotes');
    if (quoteError) {
      const precedingText = text.slice(0, offset + (quoteError.index ?? 0));
      throw new ImportError('unclosedQuote', precedingText.split('\n').length);
    }
    rows.push(...data);
    if (rows.length > SAMPLE_LINE_COUNT) assertRowCount(rows.length - SAMPLE_LINE_COUNT);
    offset += meta.cursor;
    isTruncated = meta.truncated;
    yield 0;
  }
  return rows;
}

function findLayout(rows: readonly Row[]): TableLayout | undefined {
  const layouts = rows
    .map((row, headerRowIndex) => ({
      kind: detectKind(row),
      columns: findColumns(row),
      headerRowIndex,
    }))
    .filter(layout => countFields(layout.columns) >= 2);
  return maxBy(layouts, layout => countFields(layout.columns));
}

function isTabular(rows: readonly Row[], delimiter: string): boolean {
  // A typed enumeration has a space after each separator, or nothing but codes: "XF-1,XF-2".
  const isEnumeration = (row: Row): boolean =>
    /[,;]/.test(delimiter) &&
    (row.slice(1).every(cell => cell.startsWith(' ')) || row.every(cell => CODE.test(cell)));
  const tabularRows = rows.filter(row => row.length > 1 && !isEnumeration(row));
  const regularRowCount = Math.max(0, ...Object.values(countBy(tabularRows, row => row.length)));
  return regularRowCount >= Math.max(2, rows.length * MIN_REGULAR_ROW_SHARE);
}

/** Returns null when `text`, whose lines end in LF, is not a table. */
export function* parseTable(text: string): SlicedTask<Table | null> {
  // Papa's own delimiter detection fails on title rows, so the delimiter that reveals a header wins.
  const sampleText = text.trimStart().split('\n', SAMPLE_LINE_COUNT).join('\n');
  const parseSample = (delimiter: string): Row[] =>
    Papa.parse<string[]>(sampleText, { ...PARSER_OPTIONS, delimiter }).data;
  for (const delimiter of DELIMITERS) {
    yield 0;
    const layout = findLayout(parseSample(delimiter));
    if (layout) return { rows: yield* parseRows(text, delimiter), layout };
  }
  const delimiter = DELIMITERS.find(candidate => isTabular(parseSample(candidate), candidate));
  return delimiter ? { rows: yield* parseRows(text, delimiter), layout: null } : null;
}

function isTotalRow(row: Row): boolean {
  const cells = row.filter(Boolean);
  return TOTAL_LABEL.test(cells[0] ?? '') && cells.slice(1).every(cell => !/[a-z]/i.test(cell));
}

/** Omits titles, totals, the header and repetitions of the header. */
export function* selectDataRows(
  rows: readonly Row[],
  { headerRowIndex }: TableLayout,
): SlicedTask<Row[]> {
  const headerRow = rows[headerRowIndex];
  const dataRows: Row[] = [];
  for (const row of rows.slice(headerRowIndex + 1)) {
    const isHeader = headerRow?.every((header, columnIndex) => header === row[columnIndex]);
    if (row.some(hasContent) && !isTotalRow(row) && !isHeader) dataRows.push(row);
    yield 0;
  }
  assertRowCount(dataRows.length);
  return dataRows;
}

export function readCell(row: Row, { columns }: TableLayout, field: ColumnField): string {
  const columnIndex = columns[field];
  return columnIndex === undefined ? '' : unescapeFormula(row[columnIndex]?.trim() ?? '');
}
