import type { PaintMatcher } from '@tinlet/mobile/src/domain/import/matching/createPaintMatcher';
import type { PaintImportRow } from '@tinlet/mobile/src/domain/import/matchPaintEntries';
import { getRowOutcome, NO_ANSWERS } from '@tinlet/mobile/src/domain/import/paintReview';
import type { ImportKind } from '@tinlet/mobile/src/domain/import/parsing/columns';
import type { ModelEntry } from '@tinlet/mobile/src/domain/import/parsing/readModelEntries';
import { readTable, type ImportContent } from '@tinlet/mobile/src/domain/import/readImport';
import { runToCompletion } from '@tinlet/mobile/src/domain/scheduling/runToCompletion';

interface RowDescription {
  status: 'matched' | 'ambiguous' | 'custom' | 'skipped';
  brand: string | null;
  code: string | null;
  name: string;
}

function describePaintRow(row: PaintImportRow): RowDescription {
  const { status } = getRowOutcome(row, { kind: 'stash' }, NO_ANSWERS);
  // The binder is asked once for a brand; it does not change a row's brand, code or name.
  if (status === 'matched' || status === 'needsBinder') {
    const { brand, code, name } = row.candidates[0]!;
    return { status: 'matched', brand: brand.name, code, name };
  }
  const { brandName, code, name } = row.customPaint;
  return { status, brand: brandName || null, code, name };
}

function describeModelEntry({ fields: { maker, kitNumber, name } }: ModelEntry): RowDescription {
  return { status: name ? 'matched' : 'skipped', brand: maker, code: kitNumber, name };
}

/** Accepts the suggested columns of a table without a known header. */
export function describeImport(
  content: ImportContent,
  matcher: PaintMatcher,
): { kind: ImportKind; rows: RowDescription[] } {
  switch (content.kind) {
    case 'paints':
      return { kind: 'paints', rows: content.rows.map(describePaintRow) };
    case 'models':
      return { kind: 'models', rows: content.entries.map(describeModelEntry) };
    case 'unassignedTable':
      return describeImport(runToCompletion(readTable(content.table, matcher)), matcher);
  }
}
