import { getImpliedRangeWords, getStatedBrandIds } from './labelSpans';
import type { Span } from './labelSpans';
import { removeLeadingZeros } from './normalize';
import { getNameKey } from './parseName';
import { isPaintDescriptor } from './tokenize';
import { PREPOSITION_WORDS } from './vocabulary';

/** What the text around a paint suggests: a heading, a column, a kit's maker or the other rows. */
export interface PaintContext {
  brandIds?: readonly string[];
  /** Decides between paints that fit equally well. */
  typeIds?: readonly string[];
}

/** The cells of a table row. code and name may each hold both a code and a name. */
export interface PaintCells {
  brand?: string;
  /** A range or a binder, in the user's words. */
  range?: string;
  code?: string;
  name?: string;
  barcode?: string;
  volumeMl?: number | null;
}

/** A span that can describe a paint. */
export interface QueryTerm {
  span: Span;
  /** The key without leading zeros for a code or a number, and otherwise empty. */
  unpaddedKey: string;
  /** The span's part of a name key. Empty for a finish and for a standard. */
  nameKey: string;
  /** Punctuation, a preposition and the start of a cell each begin a new clause. */
  clauseIndex: number;
  /** Whether the span is a code by its form, or a number in a column of codes. */
  isCode: boolean;
}

export interface PaintQuery {
  terms: QueryTerm[];
  /** The brands that the text names. */
  brandIds: string[];
  /** Words of a range cell or of a nickname. Those that no range has are ignored. */
  rangeWords: string[];
  volumeMl: number | null;
  context: PaintContext;
}

/** What the cells of a table row state beyond their text. */
interface CellValues {
  codeSpan?: Span;
  rangeWords?: string[];
  volumeMl?: number | null;
}

const CLAUSE_SEPARATOR_PATTERN = /[,:;()[\]|\t–—=*、]| - /;

function startsClause(span: Span, previousSpan: Span | undefined): boolean {
  return (
    span.start === 0 ||
    PREPOSITION_WORDS.has(span.key) ||
    PREPOSITION_WORDS.has(previousSpan?.key ?? '') ||
    (span.separator !== ' ' && CLAUSE_SEPARATOR_PATTERN.test(span.separator))
  );
}

function findVolumeMl(spans: readonly Span[]): number | null {
  const span = spans.find(({ kind, key }) => kind === 'volume' && key.endsWith('ml'));
  return span ? parseFloat(span.text) : null;
}

export function parseQuery(
  spans: readonly Span[],
  context: PaintContext,
  { codeSpan, rangeWords = [], volumeMl }: CellValues = {},
): PaintQuery {
  const terms: QueryTerm[] = [];
  let clauseIndex = 0;
  spans.forEach((span, index) => {
    if (startsClause(span, spans[index - 1])) clauseIndex++;
    if (!isPaintDescriptor(span)) return;
    const nameKey = span.kind === 'standard' ? '' : getNameKey(span.words);
    const unpaddedKey = isCodeOrNumber(span) ? removeLeadingZeros(span.key) : '';
    terms.push({
      span,
      unpaddedKey,
      nameKey,
      clauseIndex,
      isCode: span.kind === 'code' || span === codeSpan,
    });
  });
  return {
    terms,
    brandIds: getStatedBrandIds(spans),
    rangeWords: rangeWords.concat(spans.flatMap(getImpliedRangeWords)),
    volumeMl: volumeMl ?? findVolumeMl(spans),
    context,
  };
}

export function isCodeOrNumber({ kind }: Span): boolean {
  return kind === 'code' || kind === 'number';
}
