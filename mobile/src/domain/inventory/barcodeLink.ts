import { z } from 'zod';

import { idSchema } from './fields';
import type { Inventory } from './inventory';

export const barcodeLinkEditSchema = z.object({
  type: z.literal('linkBarcode'),
  barcode: z.string().regex(/^\d+$/),
  paintId: idSchema,
});

export function applyBarcodeLinkEdit(
  inventory: Inventory,
  edit: z.infer<typeof barcodeLinkEditSchema>,
): Inventory {
  return {
    ...inventory,
    paintIdByBarcode: { ...inventory.paintIdByBarcode, [edit.barcode]: edit.paintId },
  };
}
