import Papa from 'papaparse';

import { FORMULA_PATTERN } from '../import/formulaEscape';

type CellValue = string | number | null | undefined;
/** For each header, the function that reads its cell. */
export type CsvColumns<Item> = Record<string, (item: Item) => CellValue>;

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

export function formatCsv<Item>(columns: CsvColumns<Item>, items: readonly Item[]): string {
  const cellReaders = Object.values(columns);
  const rows = items.map(item => cellReaders.map(readCell => readCell(item)));
  const options = { escapeFormulae: FORMULA_PATTERN, quotes: true };
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...rows], options);
}
