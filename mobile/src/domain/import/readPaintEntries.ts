import { sumBy, uniq } from 'es-toolkit';

import { expandPaintSets } from './expandPaintSets';
import { type Heading, NO_HEADING, type PaintEntry } from './paintEntry';
import { parseHeading } from './parseHeading';
import { readListLine } from './readListLine';
import { getRowValues, isTotalRow, readTableRow } from './readTableRow';
import { resolveInList } from './resolveEntry';
import type { PaintResolver } from '../paintText/createPaintResolver';
import type { Table } from '../paintText/layout/findColumnRoles';
import { assertLineLength, assertRowCount } from '../paintText/layout/InputError';
import { hasContent, type Row } from '../paintText/layout/splitRows';
import { inferContext } from '../paintText/line/listContext';
import { isCheckMark } from '../paintText/parseStockStatus';
import { isCertain, isIdentified } from '../paintText/resolution';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface PaintEntries {
  entries: PaintEntry[];
  /** The titles, headings and totals. Every other row of the input has an entry. */
  headingTexts: string[];
}

const CHECKED_PATTERN = /^[\s*-]*(\[x\]|[☑✓✔])/i;
const UNCHECKED_PATTERN = /^[\s*-]*(\[ ?\]|☐)/;

/** A cell can list several paints, or hold a count, as a typed line does. */
function* readCells(
  row: Row,
  table: Table,
  heading: Heading,
  resolver: PaintResolver,
): SlicedTask<PaintEntry[]> {
  const values = getRowValues(row, table);
  table.roles.forEach(role => role && role !== 'notes' && assertLineLength(values[role]!));
  const entry = readTableRow(row, values, heading, resolver);
  const { brand, code, name } = entry.cells;
  const text = code || name || '';
  const context = brand ? resolver.resolveBrand(brand) : heading.context;
  if (
    (code && name) ||
    !context ||
    !/[,;/、]|\d\D+\d+\D+\d|\d \w*\d|\d ?[x×]|[ ][x×] ?\d/.test(text)
  )
    return [entry];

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

/** Beside check marks, an x or an empty box can mean no, and so can a line that is struck out. */
function findUnclearMark(row: Row, hasCheckMarks: boolean): string | undefined {
  if (row[0]?.includes('~~')) return '~~…~~';
  if (!hasCheckMarks) return undefined;
  return row.find(cell => /^x$/i.test(cell)) ?? UNCHECKED_PATTERN.exec(row[0] ?? '')?.[1];
}

/** Reads the rows in order, so that each has the headings above it. */
function* readRows(tables: readonly Table[], resolver: PaintResolver): SlicedTask<PaintEntries> {
  const rowCount = sumBy(tables, table => table.rows.length);
  const entries: PaintEntry[] = [];
  const headingTexts: string[] = [];
  let heading = NO_HEADING;

  for (const [tableIndex, table] of tables.entries()) {
    const { sheet, rows, roles } = table;
    const getLine = (row: Row = []): string => row.filter(hasContent).join(sheet.delimiter);
    if (sheet !== tables[tableIndex - 1]?.sheet) {
      const candidate = { line: `${sheet.name}:`, nextLine: '', isSetApart: true };
      heading = parseHeading(candidate, NO_HEADING, resolver) ?? NO_HEADING;
    }
    const isAboveHeader = table.header === null && tables[tableIndex + 1]?.sheet === sheet;
    const hasCheckMarks = rows
      .slice(0, 100)
      .some(row => CHECKED_PATTERN.test(row[0] ?? '') || row.some(isCheckMark));

    for (const [rowIndex, row] of rows.entries()) {
      const cells = row.filter(hasContent);
      if (cells.length === 0) continue;
      const isLine = roles.length === 0 || row.length === 1;
      const isSetApart = !isLine
        ? hasContent(row[0]!)
        : rowIndex > 0 && getLine(rows[rowIndex - 1]) === '';
      const nextHeading =
        cells.length === 1 &&
        parseHeading(
          { line: cells[0]!, nextLine: getLine(rows[rowIndex + 1]), isSetApart },
          heading,
          resolver,
        );
      if (nextHeading || isTotalRow(row)) {
        heading = nextHeading || heading;
        headingTexts.push(cells.join(' '));
        continue;
      }

      if (isLine) assertLineLength(getLine(row));
      const readEntries = isLine
        ? yield* readListLine(getLine(row), heading, resolver)
        : yield* readCells(row, table, heading, resolver);
      // Our own export lists only single paints.
      const rowEntries = roles.includes('paintId')
        ? readEntries
        : expandPaintSets(readEntries, resolver);
      const unknownStatus = findUnclearMark(row, hasCheckMarks);
      const isTitle = isAboveHeader && !rowEntries.some(entry => isIdentified(entry.resolution));
      if (isTitle || rowEntries.length === 0) headingTexts.push(cells.join(' '));
      else
        entries.push(
          ...rowEntries.map(entry =>
            unknownStatus ? { ...entry, stock: { ...entry.stock, unknownStatus } } : entry,
          ),
        );

      // Spreadsheets often name a brand only in the first row of its group.
      const brandText = isLine ? '' : (row[roles.indexOf('brand')] ?? '');
      if (brandText !== heading.brandText && hasContent(brandText))
        heading = { ...heading, brandText, context: resolver.resolveBrand(brandText) ?? {} };
      assertRowCount(entries.length);
      yield Math.min(entries.length / rowCount, 1);
    }
  }
  return { entries, headingTexts: uniq(headingTexts) };
}

export function* readPaintEntries(
  tables: readonly Table[],
  resolver: PaintResolver,
): SlicedTask<PaintEntries> {
  const { entries: firstEntries, headingTexts } = yield* readRows(tables, resolver);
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
