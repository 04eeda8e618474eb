import { sumBy } from 'es-toolkit';

import { hasKind, type InstructionTokenizer } from './tokenizeInstruction';

interface InstructionRow {
  /** The row as the user pasted it. */
  text: string;
  /** The letter that the sheet assigns to the row's color. */
  label: string | null;
  /** text without its label or list number. */
  content: string;
}

const PUNCTUATED_LABEL =
  /^(?:[([]?(?:[A-Z]|\d{1,2})[)\]]|[A-Z] ?[:=]|(?:[A-Z]|\d{1,2})\. |[A-Z] [–-] )/;
const BARE_LABEL = /^[A-Z]\s/;
/** No paint code has these prefixes, so the sheet uses labels and "C 91" is not Mr. Color C91. */
const UNAMBIGUOUS_BARE_LABEL = /^[ABD-G]\s(?![:=–-]).*\d/;
/** In "A 50% + B 50%" and "A:2 + B:1", the first letter refers to a label and defines none. */
const LEADING_REFERENCE = /^[A-Z](?::\d+| ?\(?\d+ ?%\)?)? ?\+/;
const LABEL_ON_OWN_LINE = /^[A-Z](?:\t|$)/;
const LABELED_LINE = /^[A-Z](?:[\s:=)]|$)/;

function sumPercentages(text: string): number {
  return sumBy(text.match(/[\d.]+(?= ?%)/g) ?? [], Number);
}

/** A mix, and a color below a label that has its own line, can span several lines. */
function continuesRow(row: string, line: string, tokenize: InstructionTokenizer): boolean {
  if (row === '' || line === '') return false;
  if (row.endsWith('+')) return true;
  // A list can also use "+" as its bullet.
  if (line.startsWith('+')) return /^[^+].*\d/.test(row);
  if (LABELED_LINE.test(line)) return false;
  if (row.includes('%') && line.includes('%')) {
    const total = sumPercentages(`${row} ${line}`);
    return total === 100 || (total < 100 && LABELED_LINE.test(row));
  }
  const hasCode = (text: string): boolean => hasKind(tokenize(text), 'code', 'number');
  const lastComponent = row.slice(row.lastIndexOf('+') + 1);
  return LABEL_ON_OWN_LINE.test(row) && !(hasCode(line) && hasCode(lastComponent));
}

function appendLine(row: string, line: string): string {
  const hasPlus = row.endsWith('+') || line.startsWith('+');
  const isNextComponent = row.includes('%') && line.includes('%');
  return isNextComponent && !hasPlus ? `${row} + ${line}` : `${row}\t${line}`;
}

function joinContinuedLines(lines: readonly string[], tokenize: InstructionTokenizer): string[] {
  const rows: string[] = [];
  for (const line of lines) {
    const previousRow = rows.at(-1) ?? '';
    if (continuesRow(previousRow, line, tokenize))
      rows.splice(-1, 1, appendLine(previousRow, line));
    else rows.push(line);
  }
  return rows.filter(row => row !== '');
}

function splitLabel(text: string, hasBareLabels: boolean): InstructionRow {
  const labelMatch = PUNCTUATED_LABEL.exec(text) ?? (hasBareLabels ? BARE_LABEL.exec(text) : null);
  const prefix = labelMatch && !LEADING_REFERENCE.test(text) ? labelMatch[0] : '';
  return { text, label: /[A-Z]/.exec(prefix)?.[0] ?? null, content: text.slice(prefix.length) };
}

export function splitInstructionRows(
  input: string,
  tokenize: InstructionTokenizer,
): InstructionRow[] {
  const lines = input
    .normalize('NFKC')
    .split(/\r\n?|\n/)
    .map(line => line.trim());
  const rows = joinContinuedLines(lines, tokenize);
  const hasBareLabels = rows.some(row => UNAMBIGUOUS_BARE_LABEL.test(row));
  return rows.map(row => splitLabel(row, hasBareLabels));
}
