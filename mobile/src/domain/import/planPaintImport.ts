import { groupBy, uniq } from 'es-toolkit';

import { createCustomPaintResolver, type CustomPaintResolver } from './createCustomPaintResolver';
import { type ImportTarget } from './existingPaints';
import { isOwnedEntry, type ReviewRow } from './paintReview';
import type { PaintEntry } from './parsing/paintEntry';
import type { InventoryEdit } from '../inventory/applyEdit';
import { MAX_QUANTITY, type Stock } from '../inventory/stock';
import { getListedPaintIds } from '../lists/paintListSource';
import { type Ownership, type PaintKey, selectOwnership } from '../ownership/ownership';

export interface ImportCounts {
  addedCount: number;
  /** The number of paints that the destination holds already. */
  existingCount: number;
}

interface ResolvedRow {
  paint: PaintKey;
  entry: PaintEntry;
}

const EMPTY_STOCK: Stock = { quantity: 0, isLowStock: false, storageLocation: null };

/** Reuses a custom paint instead of adding a duplicate. */
function resolveRows(rows: readonly ReviewRow[], resolver: CustomPaintResolver): ResolvedRow[] {
  const resolvedRows: ResolvedRow[] = [];
  for (const { row, outcome } of rows) {
    const { entry } = row;
    if (outcome.status === 'custom') {
      const id = resolver.resolveId(row.customPaint);
      resolvedRows.push({ entry, paint: { id, variantGroupId: id } });
    } else if (outcome.status === 'matched') {
      resolvedRows.push({ entry, paint: outcome.paint });
    }
  }
  return resolvedRows;
}

function getPaintIds(rows: ResolvedRow[]): string[] {
  return uniq(rows.map(row => row.paint.id));
}

function countPaints(rows: ResolvedRow[]): number {
  return new Set(rows.map(row => row.paint.variantGroupId)).size;
}

/** Returns the rows that set each flag. Only an import into the stash follows the flag columns. */
function selectNewRows(
  rows: ResolvedRow[],
  { destination, inventory, catalog }: ImportTarget,
): Record<'owned' | 'toBuy' | 'favorite' | 'list', ResolvedRow[]> {
  if (destination.kind !== 'stash') {
    const listedIds = new Set(getListedPaintIds(inventory, destination));
    const newRows = rows.filter(
      ({ paint }) => !catalog.getVariantIds(paint.variantGroupId).some(id => listedIds.has(id)),
    );
    return { owned: [], toBuy: [], favorite: [], list: [], [destination.kind]: newRows };
  }
  const { isOwned, isOnToBuy, isFavorite } = selectOwnership(catalog, inventory);
  return {
    owned: rows.filter(row => isOwnedEntry(row.entry) && !isOwned(row.paint)),
    toBuy: rows.filter(row => row.entry.toBuy && !isOnToBuy(row.paint)),
    favorite: rows.filter(row => row.entry.favorite && !isFavorite(row.paint)),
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

/** Omits each stock that equals the stored one, which is usually one full pot. */
function getChangedStocks(rows: ResolvedRow[], ownership: Ownership): Record<string, Stock> {
  const changedStocks: Record<string, Stock> = {};
  for (const paintRows of Object.values(groupBy(rows, row => row.paint.id))) {
    const { paint } = paintRows[0]!;
    const stock = paintRows.map(row => row.entry).reduce(addToStock, EMPTY_STOCK);
    const { quantity, storageLocation } = ownership.getVariantStates(paint)[0]!;
    if (
      stock.isLowStock ||
      stock.quantity !== quantity ||
      stock.storageLocation !== storageLocation
    ) {
      changedStocks[paint.id] = stock;
    }
  }
  return changedStocks;
}

/** Much cheaper than planPaintImport, because the review calls it after each answer. */
export function countImportedPaints(
  rows: readonly ReviewRow[],
  target: ImportTarget,
): ImportCounts {
  let idCount = 0;
  const resolver = createCustomPaintResolver(target.inventory, () => String(++idCount));
  const resolvedRows = resolveRows(rows, resolver);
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
  const { destination, inventory, catalog } = target;
  const resolver = createCustomPaintResolver(inventory, createId);
  const { owned, toBuy, favorite, list } = selectNewRows(resolveRows(rows, resolver), target);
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
    {
      type: 'setPaintStocks',
      stockByPaintId: getChangedStocks(owned, selectOwnership(catalog, inventory)),
    },
    // setPaintsOwned clears toBuy, also for a paint whose row sets both flags.
    {
      type: 'setPaintsToBuy',
      paintIds: getPaintIds(toBuy.concat(owned.filter(row => row.entry.toBuy))),
      toBuy: true,
    },
    { type: 'setPaintsFavorite', paintIds: getPaintIds(favorite), favorite: true },
  ];
}
