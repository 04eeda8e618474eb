import { findImportLayout, hasRequiredColumns, type ImportLayout } from './importLayout';
import { isOrderDetail } from './lineCounts';
import type { PaintEntry } from './paintEntry';
import { type ModelEntry, readModelEntries } from './readModelEntries';
import { type PaintEntries, readPaintEntries } from './readPaintEntries';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { isKitMaker } from '../paintText/kitMakers';
import { assertByteCount, InputError } from '../paintText/layout/InputError';
import { type Sheet, splitRows } from '../paintText/layout/splitRows';
import { isIdentified } from '../paintText/resolution';
import { hasColorWord } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface PaintImport extends PaintEntries {
  kind: 'paints';
  layout: ImportLayout;
}

export type ImportContent =
  | PaintImport
  | { kind: 'models'; layout: ImportLayout; entries: ModelEntry[] }
  /** layout is a suggestion that the user has to confirm. */
  | { kind: 'columns'; layout: ImportLayout };

const BACKUP_FILE_START = /^\s*\{\s*"formatVersion"/;
const MIN_PAINT_SHARE = 0.25;
/** A few rows that resemble no paint can still be the user's own mixes. */
const MIN_JUDGED_ENTRY_COUNT = 5;
const MAX_JUDGED_ENTRY_COUNT = 300;

function resemblesPaint({ resolution, isText, cells, customPaint }: PaintEntry): boolean {
  if (isText) return false;
  const isWholeMatch =
    (resolution.hasCode || resolution.hasName) && resolution.otherSpans.length === 0;
  return (
    isIdentified(resolution) ||
    isWholeMatch ||
    Boolean(cells.volumeMl || customPaint.hex || customPaint.appearanceCategory) ||
    hasColorWord(customPaint.name)
  );
}

/** Reads the rows with the roles that layout gives their columns. */
export function* readLayout(
  layout: ImportLayout,
  resolver: PaintResolver,
): SlicedTask<ImportContent> {
  const content =
    layout.kind === 'models'
      ? { kind: layout.kind, layout, entries: yield* readModelEntries(layout.tables) }
      : { kind: layout.kind, layout, ...(yield* readPaintEntries(layout.tables, resolver)) };
  if (content.entries.length === 0) throw new InputError('empty');
  return content;
}

/** Reads a file's content or pasted text. Throws InputError for unusable input. */
export function* readImport(
  source: string | Sheet[],
  resolver: PaintResolver,
): SlicedTask<ImportContent> {
  if (typeof source === 'string') {
    assertByteCount(source.length);
    if (BACKUP_FILE_START.test(source)) throw new InputError('backupFile');
    if (source.includes('\0')) throw new InputError('unsupportedFormat');
    return yield* readImport([yield* splitRows(source)], resolver);
  }
  const layout = yield* findImportLayout(source, resolver);
  if (!hasRequiredColumns(layout)) return { kind: 'columns', layout };
  const content = yield* readLayout(layout, resolver);
  if (content.kind !== 'paints') return content;

  const entries = content.entries.slice(0, MAX_JUDGED_ENTRY_COUNT);
  const itemCount = Math.max(entries.filter(entry => !isOrderDetail(entry)).length, 1);
  if (entries.filter(resemblesPaint).length < itemCount * MIN_PAINT_SHARE) {
    const kitCount = entries.filter(entry => isKitMaker(entry.cells.brand ?? '')).length;
    if (kitCount >= 2 && kitCount * 2 > entries.length)
      return { kind: 'columns', layout: { ...layout, kind: 'models' } };
    if (entries.length >= MIN_JUDGED_ENTRY_COUNT || entries.every(entry => entry.isText))
      throw new InputError('notPaints');
  }
  return layout.tables.every(table => table.isCertain) ? content : { kind: 'columns', layout };
}
