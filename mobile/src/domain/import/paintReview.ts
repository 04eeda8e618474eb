import { groupBy, uniq } from 'es-toolkit';

import { hasPaintFields } from './matchPaintEntries';
import type { PaintImportRow } from './matchPaintEntries';
import type { PaintEntry } from './parsing/paintEntry';
import type { Binder, Brand, Paint } from '../catalog/paint';

export type ImportDestination = { kind: 'stash' | 'toBuy' } | { kind: 'list'; listId: string };

type SkipReason = 'noPaint' | 'notOwned' | 'notToBuy' | 'byUser';

export type RowAnswer =
  | { status: 'matched'; paint: Paint }
  | { status: 'custom' }
  | { status: 'skipped'; reason: SkipReason };

export type RowOutcome = RowAnswer | { status: 'ambiguous' } | { status: 'needsBinder' };

export interface ReviewRow {
  row: PaintImportRow;
  outcome: RowOutcome;
  /** A row that raised a question stays under `ambiguous` after it is answered. */
  section: RowOutcome['status'];
}

export interface PaintAnswers {
  answerByRowIndex: Readonly<Record<number, RowAnswer>>;
  binderByBrandId: Readonly<Record<string, Binder>>;
}

/** Asked once for all rows of a brand whose code exists in several binders. */
export interface BinderQuestion {
  brand: Brand;
  binders: Binder[];
  rows: PaintImportRow[];
}

export const NO_ANSWERS: PaintAnswers = { answerByRowIndex: {}, binderByBrandId: {} };

export function isOwnedEntry(entry: PaintEntry): boolean {
  return (entry.owned ?? !entry.toBuy) && entry.quantity > 0;
}

function getSkipReason(entry: PaintEntry, destination: ImportDestination): SkipReason | null {
  if (!hasPaintFields(entry)) return 'noPaint';
  if (destination.kind === 'toBuy' && entry.toBuy === false) return 'notToBuy';
  const hasState = isOwnedEntry(entry) || entry.toBuy || entry.favorite;
  return destination.kind === 'stash' && !hasState ? 'notOwned' : null;
}

export function getRowOutcome(
  row: PaintImportRow,
  destination: ImportDestination,
  answers: PaintAnswers,
): RowOutcome {
  const reason = getSkipReason(row.entry, destination);
  if (reason) return { status: 'skipped', reason };
  const rowAnswer = answers.answerByRowIndex[row.index];
  if (rowAnswer) return rowAnswer;

  const firstPaint = row.candidates[0];
  if (!firstPaint) return { status: 'custom' };
  if (!row.isCertain) return { status: 'ambiguous' };
  if (row.candidates.length === 1) return { status: 'matched', paint: firstPaint };
  const binder = answers.binderByBrandId[firstPaint.brand.id];
  if (!binder) return { status: 'needsBinder' };
  const paint = row.candidates.find(candidate => candidate.binder === binder);
  return paint ? { status: 'matched', paint } : { status: 'ambiguous' };
}

export function getBinderQuestions(
  rows: readonly PaintImportRow[],
  destination: ImportDestination,
): BinderQuestion[] {
  const rowsByBrandId = groupBy(
    rows.filter(row => getRowOutcome(row, destination, NO_ANSWERS).status === 'needsBinder'),
    row => row.candidates[0]!.brand.id,
  );
  return Object.values(rowsByBrandId).map(brandRows => {
    const candidates = brandRows.flatMap(row => row.candidates);
    const binders = uniq(candidates.flatMap(paint => paint.binder ?? []));
    return { brand: candidates[0]!.brand, binders, rows: brandRows };
  });
}

export function getReviewRows(
  rows: readonly PaintImportRow[],
  destination: ImportDestination,
  answers: PaintAnswers,
): ReviewRow[] {
  const brandAnswers = { ...answers, answerByRowIndex: {} };
  return rows.map(row => {
    const outcome = getRowOutcome(row, destination, answers);
    const isAnsweredQuestion =
      row.index in answers.answerByRowIndex &&
      getRowOutcome(row, destination, brandAnswers).status === 'ambiguous';
    return { row, outcome, section: isAnsweredQuestion ? 'ambiguous' : outcome.status };
  });
}
