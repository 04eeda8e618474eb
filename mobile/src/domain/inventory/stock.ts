import { z } from 'zod';

import { idSchema } from './fields';
import type { Inventory } from './inventory';
import { updatePaintStates } from './paintState';

export const stockEditSchema = z.object({
  type: z.literal('updatePaintStock'),
  paintIds: z.array(idSchema).readonly(),
  changes: z
    .object({
      quantity: z.int().min(1),
      isLowStock: z.boolean(),
      storageLocation: z.string().nullable(),
    })
    .partial(),
});

export function applyStockEdit(
  inventory: Inventory,
  edit: z.infer<typeof stockEditSchema>,
  editedAt: string,
): Inventory {
  return updatePaintStates(inventory, edit.paintIds, edit.changes, editedAt);
}
