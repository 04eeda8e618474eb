import { uniq } from 'es-toolkit';

import type { PaintResolver } from '../paintText/createPaintResolver';
import { type ColumnRole, isKitHeader } from '../paintText/layout/columnHeaders';
import { findColumnRoles, type Table } from '../paintText/layout/findColumnRoles';
import { assertCellCount } from '../paintText/layout/InputError';
import { splitBlocks, splitSideBySide } from '../paintText/layout/splitBlocks';
import { hasContent, type Sheet } from '../paintText/layout/splitRows';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export type ImportKind = 'paints' | 'models';

export interface ImportLayout {
  kind: ImportKind;
  tables: Table[];
}

/** The excluded columns occur only in our own export, so the user never assigns them. */
export type AssignableRole = Exclude<
  ColumnRole,
  'paintId' | 'appearanceCategory' | 'shopId' | 'requiredPaints' | 'toBuyQuantity'
>;

export const ASSIGNABLE_ROLES: Record<ImportKind, readonly AssignableRole[]> = {
  paints: [
    'brand',
    'code',
    'name',
    'range',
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
    'startDate',
    'finishDate',
    'notes',
  ],
};

/** A model needs a name; a paint needs a name, a code or a barcode. */
export function hasRequiredColumns({ kind, tables }: ImportLayout): boolean {
  const requiredRoles: ColumnRole[] = kind === 'models' ? ['name'] : ['name', 'code', 'barcode'];
  return tables.every(
    ({ roles }) => roles.length === 0 || requiredRoles.some(role => roles.includes(role)),
  );
}

/** Returns the header, or else the first value, of each column whose values no paint gets. */
export function getIgnoredColumns({ tables }: ImportLayout): string[] {
  const readRoles = new Set<ColumnRole | null>(ASSIGNABLE_ROLES.paints);
  const titles = tables
    .filter(({ roles }) => !roles.includes('paintId'))
    .flatMap(({ header, rows, roles }) =>
      roles.flatMap((role, index) => {
        const filledRow = !readRoles.has(role) && rows.find(row => hasContent(row[index] ?? ''));
        return filledRow ? header?.[index] || filledRow[index]! : [];
      }),
    );
  return uniq(titles);
}

/** In the header "Vallejo, Qty", the brand is a heading of all rows. */
function addBrandHeading(table: Table, resolver: PaintResolver): Table {
  const brand = table.header?.find(resolver.isBrand);
  return brand && !table.roles.includes('brand')
    ? { ...table, rows: [[brand], ...table.rows] }
    : table;
}

export function* findImportLayout(
  sheets: readonly Sheet[],
  resolver: PaintResolver,
): SlicedTask<ImportLayout> {
  const tables: Table[] = [];
  for (const sheet of sheets) {
    sheet.rows.forEach(assertCellCount);
    for (const side of yield* splitSideBySide(sheet, resolver)) {
      for (const block of yield* splitBlocks(side, resolver)) {
        tables.push(addBrandHeading(yield* findColumnRoles(block, resolver), resolver));
      }
    }
  }
  const hasKits = tables.some(
    ({ header, roles }) => roles.includes('scale') || header?.some(isKitHeader),
  );
  return { kind: hasKits ? 'models' : 'paints', tables };
}
