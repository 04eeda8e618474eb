import { sumBy, uniq } from 'es-toolkit';

import { expandPaintSets } from './expandPaintSets';
import { mergeOrderLines } from './lineCounts';
import { type Heading, NO_HEADING, type PaintEntry } from './paintEntry';
import { applyProse, type HeadingCandidate, parseHeading } from './parseHeading';
import { readListLine } from './readListLine';
import { getRowValues, isTotalRow, readTableRow } from './readTableRow';
import { resolveInList } from './resolveEntry';
import type { PaintResolver } from '../paintText/createPaintResolver';
import type { Table } from '../paintText/layout/findColumnRoles';
import { assertLineLength, assertRowCount } from '../paintText/layout/InputError';
import { hasContent, type Row, type Sheet } from '../paintText/layout/splitRows';
import { inferContext } from '../paintText/line/listContext';
import { isCheckMark } from '../paintText/parseStockStatus';
import { isCertain, isIdentified } from '../paintText/resolution';
import { hasColorWord } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface PaintEntries {
  entries: PaintEntry[];
  /** The titles, headings and totals. Every other row of the input has an entry. */
  headingTexts: string[];
}

const CHECKED_PATTERN = /^[\s*-]*(\[x\]|[☑✓✔])/i;
const UNCHECKED_PATTERN = /^[\s*-]*(\[ ?\]|☐)/;
/** A cross or a cart anywhere in a typed line, or a question mark or "no" at its end. */
const LINE_MARK_PATTERN = /[✕✖✗✘❌]|🛒|(?<= \(?)\?+(?=\)?$)|(?<=[-–:(] ?)(?:no|nein|non)(?=\)?$)/i;
/** A list's punctuation, more numbers than one code has, or a count. */
const LIST_CELL_PATTERN = /[,;/、]|\d\D+\d+\D+\d|\d \w*\d|\d ?[x×]|[ ][x×] ?\d/;
const CHECK_MARK_SAMPLE_ROW_COUNT = 100;

/** A cell can list several paints, or hold a count, as a typed line does. */
function* readCells(
  row: Row,
  table: Table,
  heading: Heading,
  resolver: PaintResolver,
): SlicedTask<PaintEntry[]> {
  const values = getRowValues(row, table);
  for (const role of table.roles) if (role && role !== 'notes') assertLineLength(values[role]!);
  const entry = readTableRow(row, values, heading, resolver);
  const { brand, code, name } = entry.cells;
  const text = code || name || '';
  const context = brand ? resolver.resolveBrand(brand) : heading.context;
  if ((code && name) || !context || !LIST_CELL_PATTERN.test(text)) return [entry];

  const items = yield* readListLine(
    text,
    { ...heading, brandText: brand || heading.brandText, context },
    resolver,
  );
  const isList = items.filter(item => isIdentified(item.resolution)).length > 1;
  return (isList ? items : [entry]).map((item, index) => ({
    ...item,
    stock: {
      ...entry.stock,
      quantity: Math.max(entry.stock.quantity, items[index]?.stock.quantity ?? 1),
    },
  }));
}

function joinCells(row: Row, { sheet }: Table): string {
  return row.filter(hasContent).join(sheet.delimiter);
}

function isTypedLine(row: Row, { roles }: Table): boolean {
  return roles.length === 0 || row.length === 1;
}

/** Beside check marks, an x or an empty box can mean no, and so can a line that is struck out. */
function findUnclearMark(row: Row, table: Table, hasCheckMarks: boolean): string | undefined {
  if (row[0]?.includes('~~')) return '~~…~~';
  const lineMark = isTypedLine(row, table) && LINE_MARK_PATTERN.exec(joinCells(row, table));
  if (lineMark) return lineMark[0];
  if (!hasCheckMarks) return undefined;
  return row.find(cell => /^x$/i.test(cell)) ?? UNCHECKED_PATTERN.exec(row[0] ?? '')?.[1];
}

function* readRow(
  row: Row,
  table: Table,
  heading: Heading,
  resolver: PaintResolver,
): SlicedTask<PaintEntry[]> {
  if (isTypedLine(row, table)) {
    const line = joinCells(row, table);
    assertLineLength(line);
    return yield* expandPaintSets(yield* readListLine(line, heading, resolver), resolver);
  }
  const entries = yield* readCells(row, table, heading, resolver);
  // Our own export lists only single paints.
  return table.roles.includes('paintId') ? entries : yield* expandPaintSets(entries, resolver);
}

function mayBePaint({ resolution, customPaint, isText }: PaintEntry): boolean {
  const hasCode = resolution.hasCode && resolution.reason !== 'numberInText';
  return !isText && (hasCode || resolution.hasName || hasColorWord(customPaint.name));
}

/** Returns null for a row of several cells, which is no heading. */
function getHeadingCandidate(
  table: Table,
  rowIndex: number,
  followsPaint: boolean,
): HeadingCandidate | null {
  const row = table.rows[rowIndex]!;
  const cells = row.filter(hasContent);
  if (cells.length !== 1) return null;
  const followsEmptyLine = rowIndex > 0 && !table.rows[rowIndex - 1]!.some(hasContent);
  return {
    line: cells[0]!,
    nextLine: joinCells(table.rows[rowIndex + 1] ?? [], table),
    isSetApart: isTypedLine(row, table) ? followsEmptyLine : hasContent(row[0]!),
    followsPaint,
  };
}

function parseSheetHeading({ name }: Sheet, resolver: PaintResolver): Heading {
  const candidate = { line: `${name}:`, nextLine: '', isSetApart: true, followsPaint: false };
  return parseHeading(candidate, NO_HEADING, resolver) ?? NO_HEADING;
}

/** Spreadsheets often name a brand only in the first row of its group. */
function applyBrandCell(
  row: Row,
  table: Table,
  heading: Heading,
  resolver: PaintResolver,
): Heading {
  const brandText = isTypedLine(row, table) ? '' : (row[table.roles.indexOf('brand')] ?? '');
  if (brandText === heading.brandText || !hasContent(brandText)) return heading;
  return { ...heading, brandText, context: resolver.resolveBrand(brandText) ?? {} };
}

/** Reads the rows in order, so that each has the headings above it. */
function* readRows(tables: readonly Table[], resolver: PaintResolver): SlicedTask<PaintEntries> {
  const rowCount = sumBy(tables, table => table.rows.length);
  const entries: PaintEntry[] = [];
  const headingTexts: string[] = [];
  let heading = NO_HEADING;
  let followsPaint = false;

  for (const [tableIndex, table] of tables.entries()) {
    const { sheet, rows } = table;
    if (sheet !== tables[tableIndex - 1]?.sheet) {
      heading = parseSheetHeading(sheet, resolver);
      followsPaint = false;
    }
    const isAboveHeader = table.header === null && tables[tableIndex + 1]?.sheet === sheet;
    const hasCheckMarks = rows
      .slice(0, CHECK_MARK_SAMPLE_ROW_COUNT)
      .some(row => CHECKED_PATTERN.test(row[0] ?? '') || row.some(isCheckMark));

    for (const [rowIndex, row] of rows.entries()) {
      yield Math.min(entries.length / rowCount, 1);
      const cells = row.filter(hasContent);
      if (cells.length === 0) continue;
      const candidate = getHeadingCandidate(table, rowIndex, followsPaint);
      const nextHeading = candidate && parseHeading(candidate, heading, resolver);
      if (nextHeading) {
        heading = nextHeading;
        followsPaint = false;
        headingTexts.push(cells.join(' '));
        continue;
      }

      const rowEntries = isTotalRow(row) ? [] : yield* readRow(row, table, heading, resolver);
      const isTitle = isAboveHeader && !rowEntries.some(entry => isIdentified(entry.resolution));
      const unknownStatus = findUnclearMark(row, table, hasCheckMarks);
      const applyMark = (entry: PaintEntry): PaintEntry =>
        unknownStatus ? { ...entry, stock: { ...entry.stock, unknownStatus } } : entry;
      if (isTitle || rowEntries.length === 0) headingTexts.push(cells.join(' '));
      else entries.push(...rowEntries.map(applyMark));

      const hasPaint = !isTitle && rowEntries.some(mayBePaint);
      heading =
        candidate && !hasPaint
          ? applyProse(candidate.line, heading, followsPaint && candidate.isSetApart)
          : applyBrandCell(row, table, heading, resolver);
      followsPaint ||= hasPaint;
      assertRowCount(entries.length);
    }
  }
  return { entries: mergeOrderLines(entries), headingTexts: uniq(headingTexts) };
}

export function* readPaintEntries(
  tables: readonly Table[],
  resolver: PaintResolver,
): SlicedTask<PaintEntries> {
  const { entries: firstEntries, headingTexts } = yield* readRows(tables, resolver);
  yield 1;
  const listContext = inferContext(
    firstEntries.filter(entry => isCertain(entry.resolution)).map(entry => entry.resolution.paints),
  );
  const entries: PaintEntry[] = [];
  for (const entry of firstEntries) {
    const resolution = resolveInList(entry, listContext, resolver);
    entries.push(resolution === entry.resolution ? entry : { ...entry, resolution });
    yield 1;
  }
  return { entries, headingTexts };
}
