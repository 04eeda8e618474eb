import { compact } from 'es-toolkit';

import { getPercentTotal } from './mixAmounts';
import { normalizeAmounts } from './normalizeAmounts';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { isNumberHeader, matchHeader } from '../paintText/layout/columnHeaders';
import {
  findColumnRoles,
  isRowNumbering,
  sampleColumns,
  type Table,
} from '../paintText/layout/findColumnRoles';
import { assertLineLength } from '../paintText/layout/InputError';
import { splitBlocks } from '../paintText/layout/splitBlocks';
import { hasContent, type Row, splitRows } from '../paintText/layout/splitRows';
import { removeListMarker } from '../paintText/line/readPhrases';
import { normalizeWidth } from '../paintText/normalize';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** One paint or mix with its usage. Tabs separate the cells of a table's row. */
export interface KitLine {
  /** The letter by which the drawings refer to it, or empty. */
  label: string;
  text: string;
  sourceText: string;
}

const LABEL_PATTERN = /^[([]?([A-Z])(?: ?[:=)\]] ?|[.] | [-–] |\t|$)/;
const BARE_LABEL_PATTERN = /^([A-Z]) (?!\+)/;
/** The other letters also start codes, as in "C 33", or are words. */
const UNAMBIGUOUS_LABEL_PATTERN = /^[([]?[BDEFG]([\s:=)\]]|$)|^A [A-Z\d]|^[A-Z] \d+ ?%/;
/** A first line that holds only a label, or a label and its percentages. */
const LONE_LABEL_PATTERN = /^\W*[A-Z][^a-z\d\n]*(\d+ ?%[ +]*)*(\n|$)/i;
const ONLY_AMOUNTS_PATTERN = /^\(?(\d+( ?%| parts)[\s+:/)]*)+$|^\(?\d(:\d)+\)?$/;
const MAX_JOINED_LENGTH = 600;

/** Gives a cell the header of its column: "Humbrol 53", "FS 36375", "Step 3". */
function qualifyCell(
  cell: string,
  header: string,
  hasBrands: boolean,
  resolver: PaintResolver,
): string {
  if (resolver.isBrand(header)) return /^n\/?a$/i.test(cell) ? '' : `${header} ${cell}`;
  const role = matchHeader(header)?.role;
  if (
    role === 'price' ||
    ((role === 'quantity' || (hasBrands && isNumberHeader(header))) && /^\d+$/.test(cell))
  )
    return '';
  const isPaintColumn = (role === 'code' || role === 'name') && !hasBrands;
  return !isPaintColumn && /^\d+$/.test(cell) ? `${header} ${cell}`.trim() : cell;
}

function formatRows(table: Table, resolver: PaintResolver): string[] {
  const { header, rows, roles, sheet } = table;
  const isNumbered =
    !resolver.isBrand(header?.[0] ?? '') && isRowNumbering(sampleColumns(table)[0] ?? []);
  const hasBrands = header?.some(resolver.isBrand) ?? false;
  function formatRow(row: Row): string {
    // A header can omit the column of names that precedes its brands.
    const offset = header && row.length > header.length && /^\D{4,}$/.test(row[0]!) ? 1 : 0;
    const cells = row.map((cell, index) => {
      if (!hasContent(cell) || (isNumbered && index === 0 && /^\d+\.?$/.test(cell))) return '';
      return qualifyCell(cell, header?.[index - offset] ?? '', hasBrands, resolver);
    });
    return compact(cells).join('\t');
  }
  const isTable = roles.length > 0 || /[\t|]/.test(sheet.delimiter);
  return rows.map(row => (isTable && row.length > 1 ? formatRow(row) : row.join(sheet.delimiter)));
}

/** A mix can run over several lines, and Revell prints a label and its percentages above the paints. */
function continuesLine({ label, text, sourceText }: KitLine, nextText: string): boolean {
  if (text.length > MAX_JOINED_LENGTH) return false;
  const isBelowLabel = label !== '' && LONE_LABEL_PATTERN.test(sourceText);
  const total = getPercentTotal(text);
  const nextTotal = getPercentTotal(nextText);
  const isMixOpen = total > 0 && nextTotal > 0 && total + nextTotal <= 100;
  const hasOnlyAmounts =
    ONLY_AMOUNTS_PATTERN.test(text) ||
    (text.includes('+') && total === 0 && ONLY_AMOUNTS_PATTERN.test(nextText));
  return (
    isBelowLabel || isMixOpen || hasOnlyAmounts || text.endsWith('+') || nextText.startsWith('+')
  );
}

function* joinLines(sourceTexts: readonly string[]): SlicedTask<KitLine[]> {
  const isPlusBullet = sourceTexts[0]?.startsWith('+');
  const hasLabels = sourceTexts.some(text => UNAMBIGUOUS_LABEL_PATTERN.test(text));
  const lines: KitLine[] = [];
  const labels = new Set<string>();
  for (const sourceText of sourceTexts) {
    const line =
      sourceText.startsWith('+') && !isPlusBullet ? sourceText : removeListMarker(sourceText);
    const match = LABEL_PATTERN.exec(line) ?? (hasLabels ? BARE_LABEL_PATTERN.exec(line) : null);
    // In "A 75% + B 25%", A refers to an earlier line.
    const isReference = match !== null && line.includes('+') && labels.has(match[1]!);
    const [labelText = '', label = ''] = isReference ? [] : (match ?? []);
    const text = normalizeAmounts(line.slice(labelText.length)).trim();
    const previous = lines.at(-1);
    if (previous && !match && continuesLine(previous, text)) {
      previous.text = compact([previous.text, text]).join(' - ');
      previous.sourceText += `\n${sourceText}`;
    } else {
      lines.push({ label, text, sourceText });
      labels.add(label);
    }
    yield 0;
  }
  return lines;
}

export function* splitKitLines(sourceText: string, resolver: PaintResolver): SlicedTask<KitLine[]> {
  sourceText.split('\n').forEach(assertLineLength);
  // Hasegawa prints its numbers in boxes, as in H[12] [33], and RLM 70/71 is two standards.
  const text = normalizeWidth(sourceText)
    .replace(/\[(\d+)\]/g, '$1')
    .replace(/RLM ?\d\d(\/\d\d)+/gi, standards => standards.replaceAll('/', '/RLM '))
    .replaceAll('"', '');
  const rowTexts: string[] = [];
  for (const block of yield* splitBlocks(yield* splitRows(text), resolver)) {
    rowTexts.push(...formatRows(yield* findColumnRoles(block, resolver), resolver));
  }
  return yield* joinLines(compact(rowTexts));
}
