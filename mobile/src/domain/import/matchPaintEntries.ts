import type { PaintMatcher } from './matching/createPaintMatcher';
import { NO_MATCH } from './matching/decideMatch';
import { splitCodeAndName } from './matching/splitCodeAndName';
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

export function namesPaint({ code, name, barcode, paintId }: PaintEntry): boolean {
  return Boolean(code || name || barcode || paintId);
}

function describeCustomPaint(entry: PaintEntry, { brands }: PaintMatcher): CustomPaintFields {
  const { brand, code, hex, appearanceCategory } = entry;
  if (brand || code || entry.paintId) {
    const brandName = entry.paintId ? brand : brand || entry.heading;
    const name = entry.name || code || entry.barcode;
    return { brandName, code: code || null, name, hex, appearanceCategory };
  }
  const inline = brands.findInText(entry.name);
  const text = inline?.remainingText || entry.name || entry.barcode;
  const split = splitCodeAndName(text).find(candidate => !/[a-z]{3} /.test(candidate.code));
  const brandName = inline?.brandText ?? entry.heading;
  return { brandName, code: split?.name ? split.code : null, name: split?.name || text, hex };
}

export function* matchPaintEntries(
  entries: readonly PaintEntry[],
  matcher: PaintMatcher,
): SlicedTask<PaintImportRow[]> {
  const rows: PaintImportRow[] = [];
  for (const entry of entries) {
    const { candidates, isCertain } = namesPaint(entry) ? matcher.matchQuery(entry) : NO_MATCH;
    const customPaint = describeCustomPaint(entry, matcher);
    rows.push({ index: rows.length, entry, candidates, isCertain, customPaint });
    yield PARSING_PROGRESS_SHARE + ((1 - PARSING_PROGRESS_SHARE) * rows.length) / entries.length;
  }
  return rows;
}
