import { keyBy } from 'es-toolkit';
import { z } from 'zod';

import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS } from './fields';
import type { Inventory } from './inventory';
import { mapPaintIds } from './paintReferences';
import { omitRecord } from './records';
import { APPEARANCE_CATEGORIES } from '../catalog/paint';

export const customPaintSchema = z.object({
  id: idSchema,
  brandName: z.string(),
  code: z.string().nullable(),
  name: z.string(),
  hex: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  /** Absent on a paint imported from another app, which counts as opaque. */
  appearanceCategory: z.enum(APPEARANCE_CATEGORIES).optional(),
});
export type CustomPaint = z.infer<typeof customPaintSchema>;

export const customPaintRecordSchema = customPaintSchema.extend(deletableRecordSchema.shape);

export const customPaintEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveCustomPaints'), paints: z.array(customPaintSchema) }),
  z.object({ type: z.literal('deleteCustomPaint'), paintId: idSchema }),
]);

export function applyCustomPaintEdit(
  inventory: Inventory,
  edit: z.infer<typeof customPaintEditSchema>,
): Inventory {
  if (edit.type === 'deleteCustomPaint') {
    return {
      ...mapPaintIds(inventory, paintId => (paintId === edit.paintId ? null : paintId)),
      customPaints: omitRecord(inventory.customPaints, edit.paintId),
    };
  }
  if (edit.paints.length === 0) return inventory;
  const savedPaints = keyBy(
    edit.paints.map(paint => ({ ...paint, ...NEW_RECORD_FIELDS })),
    paint => paint.id,
  );
  return { ...inventory, customPaints: { ...inventory.customPaints, ...savedPaints } };
}
