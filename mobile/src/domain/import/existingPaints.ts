import { uniq } from 'es-toolkit';

import type { CustomPaintFields, PaintImportRow } from './matchPaintEntries';
import { getBinderQuestions } from './paintReview';
import type { ImportDestination, PaintAnswers, RowAnswer } from './paintReview';
import type { Catalog } from '../catalog/catalog';
import type { Binder, Paint } from '../catalog/paint';
import type { Inventory } from '../inventory/inventory';
import { getListedPaintIds } from '../lists/paintListSource';
import { normalizeCode, normalizeText } from '../paintText/normalize';

export interface ImportTarget {
  destination: ImportDestination;
  inventory: Inventory;
  catalog: Catalog;
}

export function getCustomPaintKey({ brandName, code, name }: CustomPaintFields): string {
  // normalizeText would merge names in the scripts that the search does not support.
  return [normalizeText(brandName), normalizeCode(code ?? ''), name.toLowerCase()].join('|');
}

/**
 * Preselects the answers that the destination's paints imply, so that importing a file again adds
 * nothing. The review still shows the questions.
 */
export function getInitialAnswers(
  rows: readonly PaintImportRow[],
  target: ImportTarget,
): PaintAnswers {
  const paintIds = getListedPaintIds(target.inventory, target.destination);
  const groupIds = new Set(paintIds.map(id => target.catalog.getPaint(id)?.variantGroupId));
  const customKeys = new Set(
    paintIds.flatMap(id => target.inventory.customPaints[id] ?? []).map(getCustomPaintKey),
  );
  const getExistingPaints = (row: PaintImportRow): Paint[] =>
    row.candidates.filter(paint => groupIds.has(paint.variantGroupId));

  const answerByRowIndex: Record<number, RowAnswer> = {};
  for (const row of rows.filter(({ isCertain }) => !isCertain)) {
    const [paint, ...otherPaints] = getExistingPaints(row);
    if (customKeys.has(getCustomPaintKey(row.customPaint))) {
      answerByRowIndex[row.index] = { status: 'custom' };
    } else if (paint && otherPaints.length === 0) {
      answerByRowIndex[row.index] = { status: 'matched', paint };
    }
  }

  const binderByBrandId: Record<string, Binder> = {};
  for (const question of getBinderQuestions(rows, target.destination)) {
    const existingPaints = question.rows.map(getExistingPaints);
    const [binder, ...otherBinders] = uniq(existingPaints.flat().map(paint => paint.binder));
    const isImported = existingPaints.every(paints => paints.length > 0);
    if (binder && isImported && otherBinders.length === 0) {
      binderByBrandId[question.brand.id] = binder;
    }
  }
  return { answerByRowIndex, binderByBrandId };
}
