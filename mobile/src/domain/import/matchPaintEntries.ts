import { isCertain, type PaintMatcher } from './matching/createPaintMatcher';
import { isCodeOrNumber } from '../paintText/parseQuery';
import { UNKNOWN_RESOLUTION } from '../paintText/resolution';
import { PARSING_PROGRESS_SHARE, type PaintEntry } from './parsing/paintEntry';
import type { Paint } from '../catalog/paint';
import type { CustomPaint } from '../inventory/customPaint';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export type CustomPaintFields = Omit<CustomPaint, 'id'>;

export interface PaintImportRow {
  index: number;
  entry: PaintEntry;
  candidates: readonly Paint[];
  /** If true, the candidates are one paint, or one code of one brand in several binders. */
  isCertain: boolean;
  /** What the row becomes when it is kept as a custom paint. */
  customPaint: CustomPaintFields;
}

export function hasPaintFields({ code, name, barcode, paintId }: PaintEntry): boolean {
  return Boolean(code || name || barcode || paintId);
}

const OUTER_SEPARATOR_PATTERN = /^[\s,:;–—-]+|[\s,:;–—-]+$/g;

function removeText(text: string, part: string): string {
  return text.replace(part, '').replace('  ', ' ').replace(OUTER_SEPARATOR_PATTERN, '');
}

function describeCustomPaint(entry: PaintEntry, matcher: PaintMatcher): CustomPaintFields {
  const { brand, code, hex, appearanceCategory } = entry;
  if (brand || code || entry.paintId) {
    const brandName = entry.paintId ? brand : brand || entry.heading;
    const name = entry.name || code || entry.barcode;
    return { brandName, code: code || null, name, hex, appearanceCategory };
  }
  const text = entry.name || entry.barcode;
  const spans = matcher.labelSpans(text);
  const brandText = spans.find(span => span.kind === 'brand')?.text ?? '';
  const codeText = spans.find(isCodeOrNumber)?.text ?? '';
  const title = removeText(text, brandText) || text;
  const name = removeText(title, codeText);
  return {
    brandName: brandText || entry.heading,
    code: (name && codeText) || null,
    name: name || title,
    hex,
  };
}

export function* matchPaintEntries(
  entries: readonly PaintEntry[],
  matcher: PaintMatcher,
): SlicedTask<PaintImportRow[]> {
  const rows: PaintImportRow[] = [];
  for (const entry of entries) {
    const resolution = hasPaintFields(entry) ? matcher.matchQuery(entry) : UNKNOWN_RESOLUTION;
    const customPaint = describeCustomPaint(entry, matcher);
    rows.push({
      index: rows.length,
      entry,
      candidates: resolution.paints,
      isCertain: isCertain(resolution),
      customPaint,
    });
    yield PARSING_PROGRESS_SHARE + ((1 - PARSING_PROGRESS_SHARE) * rows.length) / entries.length;
  }
  return rows;
}
