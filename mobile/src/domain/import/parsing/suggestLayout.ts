import { range } from 'es-toolkit';

import { assignColumn } from './columns';
import type { ColumnField, Columns, TableLayout } from './columns';
import type { Row } from './parseTable';

const SAMPLE_ROW_COUNT = 30;

export function countColumns(rows: readonly Row[]): number {
  return Math.max(...rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.length));
}

/** Infers columns from their contents, as the initial value of the user's column assignment. */
export function suggestLayout(
  rows: readonly Row[],
  isBrand: (text: string) => boolean,
): TableLayout {
  const cellTests: [ColumnField, (cell: string) => boolean][] = [
    ['scale', cell => /^1[:/]\d{2,4}$/.test(cell)],
    ['brand', isBrand],
    ['code', cell => /^[a-z.\- ]{0,6}\d[\w.-]*( \w)?$/i.test(cell) && !/^\d$/.test(cell)],
    ['quantity', cell => /^\d{1,2}$/.test(cell)],
    ['name', cell => /\D{3}/.test(cell)],
  ];
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  let columns: Columns = {};
  for (const [field, isMatch] of cellTests) {
    const columnIndex = range(countColumns(rows)).find(
      index =>
        !Object.values(columns).includes(index) &&
        sampleRows.filter(row => isMatch(row[index]?.trim() ?? '')).length >= sampleRows.length / 2,
    );
    if (columnIndex !== undefined) columns = assignColumn(columns, columnIndex, field);
  }

  const isDataRow = (row: Row): boolean =>
    row.filter(Boolean).length > 1 && row.some(cell => /\d/.test(cell) || isBrand(cell));
  return {
    kind: columns.scale === undefined ? 'paints' : 'models',
    columns,
    headerRowIndex: Math.max(0, sampleRows.findIndex(isDataRow)) - 1,
  };
}
