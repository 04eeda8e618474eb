import type { Ownership, PaintKey, VariantState } from './ownership';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { StateChangeEdit } from '../inventory/paintState';
import { MAX_QUANTITY, type Stock } from '../inventory/stock';

function findVariantIds(
  ownership: Ownership,
  paints: readonly PaintKey[],
  isIncluded: (state: VariantState) => boolean | undefined,
): string[] {
  return paints
    .flatMap(ownership.getVariantStates)
    .filter(isIncluded)
    .map(state => state.paintId);
}

function omitEmptyEdits(edits: StateChangeEdit[]): InventoryEdit[] {
  return edits.filter(edit => edit.paintIds.length > 0);
}

export function planToBuyEdits(
  ownership: Ownership,
  paints: readonly PaintKey[],
  toBuy: boolean,
): InventoryEdit[] {
  const paintIds = toBuy
    ? paints.filter(paint => !ownership.isOnToBuy(paint)).map(paint => paint.id)
    : findVariantIds(ownership, paints, state => state.toBuy);
  return omitEmptyEdits([{ type: 'setPaintsToBuy', paintIds, toBuy }]);
}

export function planFavoriteEdits(
  ownership: Ownership,
  paints: readonly PaintKey[],
  favorite: boolean,
): InventoryEdit[] {
  const paintIds = favorite
    ? paints.filter(paint => !ownership.isFavorite(paint)).map(paint => paint.id)
    : findVariantIds(ownership, paints, state => state.favorite);
  return omitEmptyEdits([{ type: 'setPaintsFavorite', paintIds, favorite }]);
}

/** The variants that last left the stash together return together, with their quantities. */
function planStashAdditions(ownership: Ownership, paints: readonly PaintKey[]): InventoryEdit[] {
  const paintIds = paints
    .filter(paint => !ownership.isOwned(paint))
    .flatMap(paint => {
      const keptIds = findVariantIds(ownership, [paint], state => state.isQuantityKept);
      return keptIds.length > 0 ? keptIds : paint.id;
    });
  return omitEmptyEdits([{ type: 'setPaintsOwned', paintIds, owned: true }]);
}

function planStashRemovals(ownership: Ownership, paints: readonly PaintKey[]): InventoryEdit[] {
  const ownedPaints = paints.filter(ownership.isOwned);
  const ownedIds = findVariantIds(ownership, ownedPaints, state => state.owned);
  const outdatedIds = findVariantIds(
    ownership,
    ownedPaints,
    state => !state.owned && state.isQuantityKept,
  );
  return omitEmptyEdits([
    { type: 'setPaintsOwned', paintIds: ownedIds, owned: false, isQuantityKept: true },
    { type: 'setPaintsOwned', paintIds: outdatedIds, owned: false },
  ]);
}

/** Marking as owned takes paints off To-buy, and leaves the stock of those already owned. */
export function planOwnedEdits(
  ownership: Ownership,
  paints: readonly PaintKey[],
  owned: boolean,
): InventoryEdit[] {
  if (!owned) return planStashRemovals(ownership, paints);
  return [...planStashAdditions(ownership, paints), ...planToBuyEdits(ownership, paints, false)];
}

/** Changes the stock of each owned variant. previous has the values that the user saw. */
export function planStockEdits(
  ownership: Ownership,
  paints: readonly PaintKey[],
  changes: Partial<Omit<Stock, 'quantity'>>,
  previous: Partial<Stock> = {},
): InventoryEdit[] {
  const paintIds = findVariantIds(ownership, paints, state => state.owned);
  return omitEmptyEdits([{ type: 'updatePaintStock', paintIds, changes, previous }]);
}

/** Adds potCount pots of exactly the given variants, which ends their To-buy and running low. */
export function planPurchaseEdits(
  ownership: Ownership,
  paints: readonly PaintKey[],
  potCount = 1,
): InventoryEdit[] {
  const stockByPaintId: Record<string, Stock> = {};
  for (const paint of paints) {
    const { owned, quantity, storageLocation } = ownership.getVariantStates(paint)[0]!;
    stockByPaintId[paint.id] = {
      quantity: Math.min((owned ? quantity : 0) + potCount, MAX_QUANTITY),
      isLowStock: false,
      storageLocation,
    };
  }
  return [
    ...planToBuyEdits(ownership, paints, false),
    ...planStockEdits(ownership, paints, { isLowStock: false }),
    { type: 'setPaintsOwned', paintIds: paints.map(paint => paint.id), owned: true },
    { type: 'setPaintStocks', stockByPaintId },
  ];
}

function createQuantityEdit({ paintId }: VariantState, quantity: number): InventoryEdit {
  return { type: 'updatePaintStock', paintIds: [paintId], changes: { quantity }, previous: {} };
}

/** Adds a pot to the first owned one of variants, or else to the first one. To-buy is unchanged. */
export function planIncrementEdits(variants: readonly VariantState[]): InventoryEdit[] {
  const ownedVariant = variants.find(variant => variant.owned);
  if (ownedVariant) return [createQuantityEdit(ownedVariant, ownedVariant.quantity + 1)];
  const variant = variants[0]!;
  const paintIds = [variant.paintId];
  return [
    { type: 'setPaintsOwned', paintIds, owned: true },
    { type: 'setPaintsToBuy', paintIds, toBuy: variant.toBuy },
    createQuantityEdit(variant, 1),
  ];
}

/** Takes a pot from the first owned one of variants. */
export function planDecrementEdits(variants: readonly VariantState[]): InventoryEdit[] {
  const variant = variants.find(({ owned }) => owned);
  if (!variant) return [];
  if (variant.quantity > 1) return [createQuantityEdit(variant, variant.quantity - 1)];
  return [{ type: 'setPaintsOwned', paintIds: [variant.paintId], owned: false }];
}
