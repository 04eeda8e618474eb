import { groupBy, mapValues, sumBy } from 'es-toolkit';

import { createCustomPaintResolver, type CustomPaintResolver } from './createCustomPaintResolver';
import { getDestinationPaintIds } from './existingPaints';
import type { ImportTarget } from './existingPaints';
import type { PaintImportRow } from './matchPaintEntries';
import { getRowOutcome, isOwnedEntry } from './paintReview';
import type { PaintAnswers } from './paintReview';
import type { PaintEntry } from './parsing/paintEntry';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { getPaintState } from '../inventory/paintState';
import { MAX_QUANTITY } from '../inventory/stock';
import type { Stock } from '../inventory/stock';

export interface ImportPlan {
  /** To be dispatched together, so that one Undo reverts them. */
  edits: InventoryEdit[];
  addedCount: number;
  /** The number of paints or models that the destination holds already. */
  existingCount: number;
}

type EntriesByPaintId = Record<string, PaintEntry[]>;

/** Reuses a custom paint, or a variant in the destination, instead of adding a duplicate. */
function resolvePaintIds(
  rows: readonly PaintImportRow[],
  answers: PaintAnswers,
  target: ImportTarget,
  resolver: CustomPaintResolver,
): EntriesByPaintId {
  const existingIdByGroupId = new Map(
    getDestinationPaintIds(target).map(id => [target.catalog.getPaint(id)?.variantGroupId, id]),
  );
  const resolvedRows = rows.flatMap(row => {
    const { entry } = row;
    const outcome = getRowOutcome(row, target.destination, answers);
    if (outcome.status === 'custom') return { entry, paintId: resolver.resolveId(row.customPaint) };
    if (outcome.status !== 'matched') return [];
    // A row of our own export names one variant exactly.
    const existingId = entry.paintId ? null : existingIdByGroupId.get(outcome.paint.variantGroupId);
    return { entry, paintId: existingId ?? outcome.paint.id };
  });
  return mapValues(
    groupBy(resolvedRows, row => row.paintId),
    paintRows => paintRows.map(row => row.entry),
  );
}

/** Rows of one paint add up, because Scalemates lists each bottle separately. */
function mergeStock(entries: PaintEntry[]): Stock {
  const quantity = sumBy(entries.filter(isOwnedEntry), entry => entry.quantity);
  return {
    quantity: Math.min(quantity, MAX_QUANTITY),
    isLowStock: entries.some(entry => entry.isLowStock),
    storageLocation: entries.find(entry => entry.storageLocation)?.storageLocation ?? null,
  };
}

/** Follows the owned, to-buy and favorite columns. An owned paint keeps its stock. */
function planStashImport(entriesByPaintId: EntriesByPaintId, inventory: Inventory): ImportPlan {
  const paintIds = Object.keys(entriesByPaintId);
  const selectNewIds = (
    flag: 'owned' | 'toBuy' | 'favorite',
    hasFlag: (entry: PaintEntry) => boolean | null,
  ): string[] =>
    paintIds.filter(
      id => !getPaintState(inventory, id)[flag] && entriesByPaintId[id]!.some(hasFlag),
    );

  const ownedIds = selectNewIds('owned', isOwnedEntry);
  const toBuyIds = selectNewIds('toBuy', entry => entry.toBuy);
  const favoriteIds = selectNewIds('favorite', entry => entry.favorite);
  const stockByPaintId = Object.fromEntries(
    ownedIds.map(id => [id, mergeStock(entriesByPaintId[id]!)]),
  );
  const addedCount = new Set(ownedIds.concat(toBuyIds, favoriteIds)).size;
  return {
    edits: [
      { type: 'setPaintsOwned', paintIds: ownedIds, owned: true },
      { type: 'setPaintStocks', stockByPaintId },
      { type: 'setPaintsToBuy', paintIds: toBuyIds, toBuy: true },
      { type: 'setPaintsFavorite', paintIds: favoriteIds, favorite: true },
    ],
    addedCount,
    existingCount: paintIds.length - addedCount,
  };
}

function planListImport(importedIds: string[], target: ImportTarget): ImportPlan {
  const { destination } = target;
  const existingIds = new Set(getDestinationPaintIds(target));
  const paintIds = importedIds.filter(id => !existingIds.has(id));
  const edit: InventoryEdit =
    destination.kind === 'list'
      ? { type: 'addPaintsToList', listId: destination.listId, paintIds }
      : { type: 'setPaintsToBuy', paintIds, toBuy: true };
  const addedCount = paintIds.length;
  return { edits: [edit], addedCount, existingCount: importedIds.length - addedCount };
}

/** Skipped rows and rows with an open question are not part of the plan. */
export function planPaintImport(
  rows: readonly PaintImportRow[],
  answers: PaintAnswers,
  target: ImportTarget,
  createId: () => string,
): ImportPlan {
  const resolver = createCustomPaintResolver(target.inventory, createId);
  const entriesByPaintId = resolvePaintIds(rows, answers, target, resolver);
  const plan =
    target.destination.kind === 'stash'
      ? planStashImport(entriesByPaintId, target.inventory)
      : planListImport(Object.keys(entriesByPaintId), target);
  return {
    ...plan,
    edits: [{ type: 'saveCustomPaints', paints: resolver.newPaints }, ...plan.edits],
  };
}
