import { z } from 'zod';

import { idSchema } from './fields';
import type { Inventory } from './inventory';

export const preferredTypeEditSchema = z.object({
  type: z.literal('setTypePreferred'),
  typeId: idSchema,
  isPreferred: z.boolean(),
});

export function applyPreferredTypeEdit(
  inventory: Inventory,
  { typeId, isPreferred }: z.infer<typeof preferredTypeEditSchema>,
): Inventory {
  return {
    ...inventory,
    isPreferredByTypeId: { ...inventory.isPreferredByTypeId, [typeId]: isPreferred },
  };
}
