import { unescapeFormula } from './formulaEscape';
import { applyRemarks, createStock, CUSTOM_PAINT_MARKER } from './paintEntry';
import type { EntryStock, Heading, PaintEntry } from './paintEntry';
import { parseCode, parseHex, parseQuantity, parseVolumeMl } from './parseCellValues';
import { parseStockRemark } from './parseStockRemark';
import { resolveEntry } from './resolveEntry';
import { APPEARANCE_CATEGORIES } from '../catalog/paint';
import { MAX_NOTES_LENGTH } from '../inventory/fields';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { type ColumnRole, isFlagHeader } from '../paintText/layout/columnHeaders';
import type { Table } from '../paintText/layout/findColumnRoles';
import { hasContent, type Row } from '../paintText/layout/splitRows';
import { parseStockStatus, type StockStatus } from '../paintText/parseStockStatus';
import { createMatch, UNKNOWN_RESOLUTION } from '../paintText/resolution';

/** The cell of each role that the table has. */
export type RowValues = Partial<Record<ColumnRole, string>>;

const STATUS_ROLES = ['status', 'owned', 'quantity', 'toBuy'] as const;

export function isTotalRow(row: Row): boolean {
  return /^\t*(total|sum|summe|gesamt|合計)[^a-z]*$/i.test(row.join('\t'));
}

/** A mark below a header such as "Empty" or "Built" stands for that header. */
function readStatusCell(cell: string, header: string): string {
  const mark = isFlagHeader(header) ? parseStatusCell(cell) : null;
  if (mark === 'yes') return header;
  return mark === 'no' ? '' : cell;
}

export function getRowValues(row: Row, { header, roles }: Table): RowValues {
  const values: RowValues = {};
  roles.forEach((role, index) => {
    if (!role) return;
    const text = unescapeFormula(row[index] ?? '');
    const cell = role === 'status' ? readStatusCell(text, header?.[index] ?? '') : text;
    values[role] = values[role] ? `${values[role]} ${cell}` : cell;
  });
  return values;
}

/** A count also answers "Owned?". Returns null for an empty cell and for an unknown text. */
function parseStatusCell(cell: string | undefined): StockStatus | null {
  if (!cell) return null;
  const quantity = parseQuantity(cell);
  if (quantity === null) return parseStockStatus(cell);
  // "need 2" and "1 (empty)" count no owned pots.
  const remarkStatus = /\D/.test(cell) && parseStockRemark(cell.replace(/[\d.,]+/, ''));
  if (remarkStatus) return remarkStatus === 'unclear' ? null : remarkStatus;
  return quantity > 0 ? 'yes' : 'no';
}

function readStock(values: RowValues, heading: Heading): EntryStock {
  const statuses = STATUS_ROLES.map(role => parseStatusCell(values[role]));
  const [status, ownedStatus, quantityStatus, toBuyStatus] = statuses;
  const isToBuy = toBuyStatus === 'yes' || statuses.includes('toBuy');
  // An empty cell below "Owned" means no. Below "Quantity" it means one, unless the row is to buy.
  const isUnmarked = values.owned === '' || (isToBuy && !quantityStatus);
  const rowStatus =
    status === 'notOwned' ? status : (ownedStatus ?? status ?? (isUnmarked ? 'no' : null));
  const stock = rowStatus ? createStock(rowStatus) : heading.stock;
  const unknownRole = STATUS_ROLES.find((role, index) => values[role] && !statuses[index]);
  const hasToBuyColumn = values.toBuy !== undefined || status === 'owned';
  return {
    quantity: parseQuantity(values.quantity || values.owned || '1') || 1,
    owned: stock.owned && createStock(quantityStatus ?? 'yes').owned,
    toBuy: isToBuy || (hasToBuyColumn ? false : stock.toBuy),
    toBuyQuantity: parseQuantity(values.toBuyQuantity || values.toBuy || '1') || 1,
    note: values.paintId ? (values.notes ?? '').slice(0, MAX_NOTES_LENGTH) : '',
    favorite: parseStatusCell(values.favorite) === 'yes' || /[★⭐♥❤]/.test(values.favorite ?? ''),
    isLowStock:
      stock.isLowStock ||
      statuses.includes('low') ||
      ['yes', 'low'].includes(parseStatusCell(values.isLowStock) ?? ''),
    storageLocation: values.storageLocation || null,
    unknownStatus: unknownRole ? values[unknownRole]! : stock.unknownStatus,
  };
}

function readText(cell = ''): string {
  return hasContent(cell) ? cell : '';
}

export function readTableRow(
  row: Row,
  values: RowValues,
  heading: Heading,
  resolver: PaintResolver,
): PaintEntry {
  const { paintId, range, barcode = '' } = values;
  const brand = readText(values.brand);
  const name = paintId ? (values.name ?? '') : readText(values.name);
  const code = paintId ? (values.code ?? '') : parseCode(readText(values.code));
  const volumeMl = values.size ? parseVolumeMl(values.size) : null;
  const cells = { brand, code, name, range, barcode, volumeMl };
  const isText = !(code || name || barcode || paintId);
  const exportedPaint = paintId ? resolver.catalog.getPaint(paintId) : undefined;
  const isCustom = isText || paintId === CUSTOM_PAINT_MARKER;
  const knownResolution = exportedPaint
    ? createMatch(exportedPaint)
    : isCustom && UNKNOWN_RESOLUTION;
  const stock = readStock(values, heading);
  const hasStatusInNotes =
    values.notes && (values.owned ?? values.status ?? values.toBuy) === undefined && stock.owned;

  return {
    sourceText: (code || name ? [brand, code, name] : row).filter(Boolean).join(' '),
    cells,
    heading,
    resolution: knownResolution || resolveEntry(cells, heading, resolver),
    stock: hasStatusInNotes ? applyRemarks(stock, [values.notes!]) : stock,
    customPaint: {
      brandName: paintId ? (values.brand ?? '') : brand || heading.brandText,
      code: code || null,
      name: name || code || barcode || row.filter(Boolean).join(' '),
      hex: values.hex ? parseHex(values.hex) : null,
      appearanceCategory: APPEARANCE_CATEGORIES.find(value => value === values.appearanceCategory),
    },
    isText,
  };
}
