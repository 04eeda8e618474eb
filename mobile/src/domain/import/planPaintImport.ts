import { uniq } from 'es-toolkit';

import { createCustomPaintResolver, type CustomPaintResolver } from './createCustomPaintResolver';
import { type ImportTarget } from './existingPaints';
import { isOwnedEntry, type ReviewRow } from './paintReview';
import type { PaintEntry } from './parsing/paintEntry';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { getPaintState } from '../inventory/paintState';
import { MAX_QUANTITY, type Stock } from '../inventory/stock';
import { getListedPaintIds } from '../lists/paintListSource';

export interface ImportCounts {
  addedCount: number;
  /** The number of paints that the destination holds already. */
  existingCount: number;
}

interface ResolvedRow {
  paintId: string;
  entry: PaintEntry;
}

const EMPTY_STOCK: Stock = { quantity: 0, isLowStock: false, storageLocation: null };

/** Reuses a custom paint, or a variant in the destination, instead of adding a duplicate. */
function resolveRows(
  rows: readonly ReviewRow[],
  target: ImportTarget,
  resolver: CustomPaintResolver,
): ResolvedRow[] {
  const existingIdByGroupId = new Map(
    getListedPaintIds(target.inventory, target.destination).map(id => [
      target.catalog.getPaint(id)?.variantGroupId,
      id,
    ]),
  );
  const resolvedRows: ResolvedRow[] = [];
  for (const { row, outcome } of rows) {
    const { entry } = row;
    if (outcome.status === 'custom') {
      resolvedRows.push({ entry, paintId: resolver.resolveId(row.customPaint) });
    } else if (outcome.status === 'matched') {
      // A row of our own export names one variant exactly.
      const existingId = entry.paintId
        ? null
        : existingIdByGroupId.get(outcome.paint.variantGroupId);
      resolvedRows.push({ entry, paintId: existingId ?? outcome.paint.id });
    }
  }
  return resolvedRows;
}

function getPaintIds(rows: ResolvedRow[]): string[] {
  return uniq(rows.map(row => row.paintId));
}

function countPaints(rows: ResolvedRow[]): number {
  return new Set(rows.map(row => row.paintId)).size;
}

/** Returns the rows that set each flag. Only an import into the stash follows the flag columns. */
function selectNewRows(
  rows: ResolvedRow[],
  target: ImportTarget,
): Record<'owned' | 'toBuy' | 'favorite' | 'list', ResolvedRow[]> {
  const { destination, inventory } = target;
  if (destination.kind !== 'stash') {
    const existingIds = new Set(getListedPaintIds(target.inventory, target.destination));
    const newRows = rows.filter(row => !existingIds.has(row.paintId));
    return { owned: [], toBuy: [], favorite: [], list: [], [destination.kind]: newRows };
  }
  return {
    owned: rows.filter(
      row => isOwnedEntry(row.entry) && !getPaintState(inventory, row.paintId).owned,
    ),
    toBuy: rows.filter(row => row.entry.toBuy && !getPaintState(inventory, row.paintId).toBuy),
    favorite: rows.filter(
      row => row.entry.favorite && !getPaintState(inventory, row.paintId).favorite,
    ),
    list: [],
  };
}

/** Rows of one paint add up, because Scalemates lists each bottle separately. */
function addToStock(stock: Stock, entry: PaintEntry): Stock {
  return {
    quantity: Math.min(stock.quantity + entry.quantity, MAX_QUANTITY),
    isLowStock: stock.isLowStock || entry.isLowStock,
    storageLocation: stock.storageLocation ?? entry.storageLocation,
  };
}

/** Omits the usual stock of one full pot, which setPaintsOwned implies. */
function getChangedStocks(rows: ResolvedRow[], inventory: Inventory): Record<string, Stock> {
  const stockByPaintId = new Map<string, Stock>();
  for (const { paintId, entry } of rows) {
    stockByPaintId.set(paintId, addToStock(stockByPaintId.get(paintId) ?? EMPTY_STOCK, entry));
  }
  const changedStocks: Record<string, Stock> = {};
  stockByPaintId.forEach((stock, paintId) => {
    const { quantity, storageLocation } = getPaintState(inventory, paintId);
    if (
      stock.isLowStock ||
      stock.quantity !== quantity ||
      stock.storageLocation !== storageLocation
    ) {
      changedStocks[paintId] = stock;
    }
  });
  return changedStocks;
}

/** Much cheaper than planPaintImport, because the review calls it after each answer. */
export function countImportedPaints(
  rows: readonly ReviewRow[],
  target: ImportTarget,
): ImportCounts {
  let idCount = 0;
  const resolver = createCustomPaintResolver(target.inventory, () => String(++idCount));
  const resolvedRows = resolveRows(rows, target, resolver);
  const { owned, toBuy, favorite, list } = selectNewRows(resolvedRows, target);
  const addedCount = countPaints(owned.concat(toBuy, favorite, list));
  return { addedCount, existingCount: countPaints(resolvedRows) - addedCount };
}

/**
 * Returns edits that are to be dispatched together, so that one Undo reverts them. They omit skipped
 * rows and rows with an open question, and an owned paint keeps its stock.
 */
export function planPaintImport(
  rows: readonly ReviewRow[],
  target: ImportTarget,
  createId: () => string,
): InventoryEdit[] {
  const { destination, inventory } = target;
  const resolver = createCustomPaintResolver(inventory, createId);
  const { owned, toBuy, favorite, list } = selectNewRows(
    resolveRows(rows, target, resolver),
    target,
  );
  const saveEdit: InventoryEdit = { type: 'saveCustomPaints', paints: resolver.newPaints };
  if (destination.kind === 'list') {
    return [
      saveEdit,
      { type: 'addPaintsToList', listId: destination.listId, paintIds: getPaintIds(list) },
    ];
  }
  return [
    saveEdit,
    { type: 'setPaintsOwned', paintIds: getPaintIds(owned), owned: true },
    { type: 'setPaintStocks', stockByPaintId: getChangedStocks(owned, inventory) },
    // setPaintsOwned clears toBuy, also for a paint whose row sets both flags.
    {
      type: 'setPaintsToBuy',
      paintIds: getPaintIds(toBuy.concat(owned.filter(row => row.entry.toBuy))),
      toBuy: true,
    },
    { type: 'setPaintsFavorite', paintIds: getPaintIds(favorite), favorite: true },
  ];
}
