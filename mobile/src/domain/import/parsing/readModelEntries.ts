import type { ColumnField, TableLayout } from './columns';
import { parseFlag, parseScaleCell } from './parseCellValues';
import { parseDate } from './parseDate';
import type { DateOrder } from './parseDate';
import { parseModelStatus } from './parseModelStatus';
import { readCell, selectDataRows } from './parseTable';
import type { Row } from './parseTable';
import { MAX_NOTES_LENGTH } from '../../inventory/fields';
import { MAX_MODEL_NAME_LENGTH } from '../../inventory/model';
import type { ModelFields, ModelStatus } from '../../inventory/model';
import { parseCurrencyCode, parsePrice } from '../../parseNumbers';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import { unescapeFormula } from '../formulaEscape';
import { parseRequiredPaints, type RequiredPaints } from '../requiredPaintsCell';

export interface ModelEntry {
  index: number;
  sourceText: string;
  /** name is empty for a row that names no kit. */
  fields: Omit<ModelFields, 'status' | 'shop' | 'purchaseDate' | 'coverAttachmentId'> & {
    notes: string;
  };
  shopId: string | null;
  requiredPaints: RequiredPaints | null;
  status: ModelStatus | null;
  /** Day-first and month-first order give different dates for a cell such as 01/03/2026. */
  purchaseDateByOrder: Record<DateOrder, string | null>;
}

/** Scalemates writes 0000-00-00 for no date and 0 for no price. */
const ZEROS = /^[0./ -]+$/;

function readModelEntry(row: Row, layout: TableLayout, headerRow: Row): Omit<ModelEntry, 'index'> {
  const storedColumnIndexes = new Set([layout.columns.notes]);
  function readValue<Value>(
    field: ColumnField,
    parse: (cell: string) => Value | null,
  ): Value | null {
    const cell = readCell(row, layout, field);
    const value = cell === '' ? null : parse(cell);
    if (value !== null) storedColumnIndexes.add(layout.columns[field]);
    return value;
  }
  const readText = (field: ColumnField): string | null => readValue(field, cell => cell);

  const price = readValue('price', parsePrice);
  const currency = readValue('currency', parseCurrencyCode);
  const hasPrice = price !== null && (price.amount > 0 || (currency ?? price.currency) !== null);
  const fields = {
    name:
      readValue('name', cell => (cell.length <= MAX_MODEL_NAME_LENGTH ? cell : null)) ??
      readCell(row, layout, 'name').slice(0, MAX_MODEL_NAME_LENGTH),
    maker: readText('brand'),
    kitNumber: readText('code'),
    scaleDenominator: readValue('scale', parseScaleCell),
    purchaseSource: readText('purchaseSource'),
    price: hasPrice ? price.amount : null,
    currency: currency ?? price?.currency ?? null,
  };
  const shopId = readText('shopId');
  const requiredPaints = readValue('requiredPaints', parseRequiredPaints);
  const status = readValue('status', parseModelStatus);
  const purchaseDateByOrder = {
    dayFirst: readValue('purchaseDate', cell => parseDate(cell, 'dayFirst')),
    monthFirst: readValue('purchaseDate', cell => parseDate(cell, 'monthFirst')),
  };

  // A cell that no field holds goes to the notes, so that the import loses nothing.
  const otherLines = row.flatMap((rawCell, columnIndex) => {
    const cell = rawCell.trim();
    if (storedColumnIndexes.has(columnIndex) || !parseFlag(cell) || ZEROS.test(cell)) return [];
    const header = headerRow[columnIndex]?.trim();
    return header ? `${header}: ${cell}` : cell;
  });
  const ownNotes = unescapeFormula(row[layout.columns.notes ?? -1] ?? '');
  const notes = [ownNotes, ...otherLines].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
  const sourceText = row.filter(Boolean).join(' ');
  return {
    sourceText,
    fields: { ...fields, notes },
    shopId,
    requiredPaints,
    status,
    purchaseDateByOrder,
  };
}

export function* readModelEntries(
  rows: readonly Row[],
  layout: TableLayout,
): SlicedTask<ModelEntry[]> {
  const headerRow = rows[layout.headerRowIndex] ?? [];
  const dataRows = yield* selectDataRows(rows, layout);
  const entries: ModelEntry[] = [];
  for (const row of dataRows) {
    entries.push({ index: entries.length, ...readModelEntry(row, layout, headerRow) });
    yield entries.length / dataRows.length;
  }
  return entries;
}
