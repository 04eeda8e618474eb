import { difference, memoize } from 'es-toolkit';
import { z } from 'zod';

import { idSchema, paintIdsSchema, timestampSchema } from './fields';
import type { Inventory } from './inventory';
import { appendMissingIds } from './records';

export const paintStateSchema = z.object({
  owned: z.boolean(),
  toBuy: z.boolean(),
  favorite: z.boolean(),
  /** quantity, isLowStock and storageLocation apply only while owned is true. */
  quantity: z.number(),
  isLowStock: z.boolean(),
  storageLocation: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type PaintState = z.infer<typeof paintStateSchema>;
type PaintStateChanges = Partial<Omit<PaintState, 'updatedAt'>>;

const DEFAULT_PAINT_STATE: PaintState = {
  owned: false,
  toBuy: false,
  favorite: false,
  quantity: 1,
  isLowStock: false,
  storageLocation: null,
  updatedAt: new Date(0).toISOString(),
};

export const paintStateEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setPaintsOwned'), paintIds: paintIdsSchema, owned: z.boolean() }),
  z.object({ type: z.literal('setPaintsToBuy'), paintIds: paintIdsSchema, toBuy: z.boolean() }),
  z.object({
    type: z.literal('setPaintsFavorite'),
    paintIds: paintIdsSchema,
    favorite: z.boolean(),
  }),
  z.object({ type: z.literal('setTypeFavorite'), typeId: idSchema, favorite: z.boolean() }),
]);

export function getPaintState(inventory: Inventory, paintId: string): PaintState {
  return inventory.paintStates[paintId] ?? DEFAULT_PAINT_STATE;
}

function setMembership(ids: string[], changedIds: readonly string[], isMember?: boolean): string[] {
  if (isMember === undefined) return ids;
  return isMember ? appendMissingIds(ids, changedIds) : difference(ids, changedIds);
}

/** Applies changes to each paint and keeps stashPaintIds and toBuyPaintIds consistent with them. */
export function updatePaintStates(
  inventory: Inventory,
  paintIds: readonly string[],
  changes: PaintStateChanges,
  editedAt: string,
): Inventory {
  if (paintIds.length === 0) return inventory;
  // The thousands of paints of an import all start from DEFAULT_PAINT_STATE and share one result.
  const applyChanges = memoize((state: PaintState) => ({
    ...state,
    ...changes,
    updatedAt: editedAt,
  }));
  const paintStates = { ...inventory.paintStates };
  for (const paintId of paintIds) {
    paintStates[paintId] = applyChanges(getPaintState(inventory, paintId));
  }
  return {
    ...inventory,
    paintStates,
    stashPaintIds: setMembership(inventory.stashPaintIds, paintIds, changes.owned),
    toBuyPaintIds: setMembership(inventory.toBuyPaintIds, paintIds, changes.toBuy),
  };
}

export function applyPaintStateEdit(
  inventory: Inventory,
  edit: z.infer<typeof paintStateEditSchema>,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'setPaintsOwned': {
      const changes = edit.owned
        ? { owned: true, toBuy: false, isLowStock: false }
        : { owned: false, quantity: 1, isLowStock: false };
      return updatePaintStates(inventory, edit.paintIds, changes, editedAt);
    }
    case 'setPaintsToBuy':
      return updatePaintStates(inventory, edit.paintIds, { toBuy: edit.toBuy }, editedAt);
    case 'setPaintsFavorite':
      return updatePaintStates(inventory, edit.paintIds, { favorite: edit.favorite }, editedAt);
    case 'setTypeFavorite':
      return {
        ...inventory,
        favoriteTypeIds: setMembership(inventory.favoriteTypeIds, [edit.typeId], edit.favorite),
      };
  }
}
