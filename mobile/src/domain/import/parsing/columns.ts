import { HEADERS_BY_FIELD, KIT_HEADERS, NUMBER_HEADERS } from './columnHeaders';
import { normalizeCode } from '../../paintText/normalize';

export type ColumnField = keyof typeof HEADERS_BY_FIELD;
export type ImportKind = 'paints' | 'models';
/** The column index of each field that the table has. */
export type Columns = Partial<Record<ColumnField, number>>;

export interface TableLayout {
  kind: ImportKind;
  columns: Columns;
  /** -1 for a table without a header. Rows above the header are titles. */
  headerRowIndex: number;
}

/** The excluded columns occur only in our own export, so the user never assigns them. */
export type AssignableField = Exclude<
  ColumnField,
  'paintId' | 'appearanceCategory' | 'shopId' | 'requiredPaints'
>;

export const ASSIGNABLE_FIELDS: Record<ImportKind, readonly AssignableField[]> = {
  paints: [
    'brand',
    'code',
    'name',
    'range',
    'type',
    'size',
    'quantity',
    'storageLocation',
    'barcode',
    'hex',
    'status',
    'owned',
    'toBuy',
    'favorite',
    'isLowStock',
  ],
  models: [
    'name',
    'brand',
    'code',
    'scale',
    'status',
    'price',
    'currency',
    'purchaseDate',
    'purchaseSource',
    'notes',
  ],
};

/** Ignores a unit or remark in parentheses, as in `Size (ml)`. */
function normalizeHeader(header: string): string {
  return normalizeCode(header.replace(/\(.*\)/, ''));
}

const FIELD_HEADER_KEYS = Object.entries(HEADERS_BY_FIELD).map(([field, headers]) => ({
  field: field as ColumnField,
  headerKeys: headers.split('|').map(normalizeHeader),
}));
const KIT_HEADER_KEYS = new Set(KIT_HEADERS.split('|').map(normalizeHeader));
const NUMBER_HEADER_KEYS = new Set(NUMBER_HEADERS.split('|').map(normalizeHeader));

/** Assigns each column to at most one field. */
export function findColumns(headerRow: readonly string[]): Columns {
  const unassignedKeys = headerRow.map(normalizeHeader);
  const columns: Columns = {};
  for (const { field, headerKeys } of FIELD_HEADER_KEYS) {
    const headerKey = headerKeys.find(key => unassignedKeys.includes(key));
    if (headerKey === undefined) continue;
    const columnIndex = unassignedKeys.indexOf(headerKey);
    columns[field] = columnIndex;
    unassignedKeys[columnIndex] = '';
  }
  return columns;
}

export function detectKind(headerRow: readonly string[]): ImportKind {
  return headerRow.some(header => KIT_HEADER_KEYS.has(normalizeHeader(header)))
    ? 'models'
    : 'paints';
}

export function isNumberHeader(header: string): boolean {
  return NUMBER_HEADER_KEYS.has(normalizeHeader(header));
}

export function countFields(columns: Columns): number {
  return Object.keys(columns).length;
}

/** A model needs a name; a paint needs a name, a code or a barcode. */
export function hasRequiredColumns({ kind, columns }: TableLayout): boolean {
  const columnIndex =
    kind === 'models' ? columns.name : (columns.name ?? columns.code ?? columns.barcode);
  return columnIndex !== undefined;
}

/** Moves `field` to `columnIndex`; a null field leaves that column unassigned. */
export function assignColumn(
  columns: Columns,
  columnIndex: number,
  field: ColumnField | null,
): Columns {
  const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}
