/**
 * Text that a spreadsheet would evaluate. The export prefixes it with an apostrophe; matching
 * existing apostrophes too keeps that reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
