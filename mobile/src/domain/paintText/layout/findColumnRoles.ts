import { range } from 'es-toolkit';

import { classifyCell, classifyColumn } from './classifyColumn';
import { type ColumnRole, isFinishedHeader, isNumberHeader, matchHeader } from './columnHeaders';
import type { Block } from './splitBlocks';
import { hasContent, isRegular, type Row } from './splitRows';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import type { PaintResolver } from '../createPaintResolver';

type Roles = (ColumnRole | null)[];

export interface Table extends Block {
  /** One for each column, null for an ignored one. Empty if the rows are lines of text. */
  roles: Roles;
  /** False if a role is a guess, so that the user has to confirm it. */
  isCertain: boolean;
}

const SAMPLE_ROW_COUNT = 12;
const MAX_COLUMN_COUNT = 60;
/** The values of other roles, such as yes or 2, do not tell what they mean. */
const EVIDENT_ROLES: Roles = [
  'brand',
  'name',
  'range',
  'size',
  'scale',
  'barcode',
  'hex',
  'price',
  'purchaseDate',
  'status',
];

/** Whether cells count 1, 2, 3. */
export function isRowNumbering(cells: readonly string[]): boolean {
  return cells.length >= 3 && cells.every((cell, index) => Number(cell) === index + 1);
}

/** Returns the cells with content of each column, from the first rows that are no headings. */
export function sampleColumns({ header, rows }: Block): string[][] {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT * 4)
    .filter(row => row.filter(hasContent).length > 1)
    .slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header?.length ?? 0, ...sampleRows.map(row => row.length));
  return range(Math.min(columnCount, MAX_COLUMN_COUNT)).map(index =>
    sampleRows.map(row => row[index] ?? '').filter(hasContent),
  );
}

/** Only a range can have several columns, such as Series and Finish. */
function isAvailable(role: ColumnRole, roles: Roles): boolean {
  return role === 'range' || !roles.includes(role);
}

/** Gives role to the column at columnIndex, and takes it from any other. */
export function assignRole(roles: Roles, columnIndex: number, role: ColumnRole | null): Roles {
  return roles.map((other, index) => {
    if (index === columnIndex) return role;
    return other === role && role !== 'range' ? null : other;
  });
}

function findHeaderRoles(header: Row, columns: string[][]): Roles {
  const roles: Roles = columns.map(() => null);
  const matches = columns.flatMap((cells, index) => {
    const text = header[index] ?? '';
    const match = isNumberHeader(text) && isRowNumbering(cells) ? undefined : matchHeader(text);
    return match ? { ...match, index } : [];
  });
  for (const { role, index } of matches.sort((first, second) => first.rank - second.rank)) {
    if (isAvailable(role, roles)) roles[index] = role;
  }
  return roles;
}

/** "XF-1, XF-2" and "Black, White" are enumerations, whose cells are all of one kind. */
function isTable({ rows }: Block, valueRoles: Roles): boolean {
  const counts = ['code', 'name', 'scale'].map(
    role => valueRoles.filter(other => other === role).length,
  );
  return isRegular(rows) && Math.max(...counts) === 1;
}

/** Whether the first row is a header in unknown words: no cell has the kind of its column. */
function startsWithHeader({ rows }: Block, valueRoles: Roles, resolver: PaintResolver): boolean {
  const cells = rows[0]!;
  return (
    cells.filter(hasContent).length > 1 &&
    !/\d/.test(cells.join()) &&
    valueRoles.every((role, index) => !role || classifyCell(cells[index] ?? '', resolver) !== role)
  );
}

/** The header is a hint: the values fill in what it leaves open, and can overrule it. */
function combineRoles(
  block: Block,
  columns: string[][],
  valueRoles: Roles,
  resolver: PaintResolver,
): Table {
  const header = block.header ?? [];
  const headerRoles = findHeaderRoles(header, columns);
  const brandHeaderRole = headerRoles[valueRoles.indexOf('brand')];
  const isShifted = brandHeaderRole === 'name' || brandHeaderRole === 'code';
  const roles = headerRoles.map((role, index) => {
    // "Finished" can head dates instead of marks.
    if (valueRoles[index] === 'purchaseDate' && isFinishedHeader(header[index] ?? ''))
      return 'finishDate';
    // "Number" and the French "Nombre" can head counts, and "Color" can head hex values.
    const isVague = role === 'name' || isNumberHeader(header[index] ?? '');
    const isCount = valueRoles[index] === 'quantity' && !headerRoles.includes('quantity');
    return isShifted || (isVague && (isCount || valueRoles[index] === 'hex')) ? null : role;
  });

  // Numbers such as 17 and 75 below "Amount" are more likely sizes or percentages than pots.
  const hasLargeCounts =
    valueRoles[roles.indexOf('quantity')] === 'code' && !roles.includes('paintId');
  let isCertain = !isShifted && !hasLargeCounts;
  for (const [index, role] of valueRoles.entries()) {
    if (!role || roles[index] || !isAvailable(role, roles)) continue;
    if (index === 0 && isRowNumbering(columns[index]!)) continue;
    const isEvident =
      role === 'code' &&
      (header[index] ? resolver.isBrand(header[index]) : /\D/.test(columns[index]!.join('')));
    isCertain &&= isEvident || EVIDENT_ROLES.includes(role);
    roles[index] = role;
  }
  return { ...block, roles, isCertain };
}

export function* findColumnRoles(block: Block, resolver: PaintResolver): SlicedTask<Table> {
  const columns = sampleColumns(block);
  const valueRoles: Roles = [];
  for (const cells of columns) valueRoles.push(yield* classifyColumn(cells, resolver));
  if (block.header) return combineRoles(block, columns, valueRoles, resolver);
  if (!isTable(block, valueRoles)) return { ...block, roles: [], isCertain: true };
  if (!startsWithHeader(block, valueRoles, resolver))
    return combineRoles(block, columns, valueRoles, resolver);
  const [header = null, ...rows] = block.rows;
  return yield* findColumnRoles({ ...block, header, rows }, resolver);
}
