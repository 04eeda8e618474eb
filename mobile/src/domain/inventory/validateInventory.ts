import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { inventorySchema } from './inventory';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

const RECORD_COUNT_PER_STEP = 20;

/** Checks inventory against inventorySchema, a few records at a time. */
export function* validateInventory(inventory: Record<string, unknown>): SlicedTask<boolean> {
  const fields = Object.entries(inventorySchema.shape);
  for (const [fieldIndex, [key, schema]] of fields.entries()) {
    const value = inventory[key];
    if (!(schema instanceof z.ZodRecord) || !isPlainObject(value)) {
      if (!schema.safeParse(value).success) return false;
      continue;
    }
    for (const [index, record] of Object.values(value).entries()) {
      if (!schema.valueType.safeParse(record).success) return false;
      if ((index + 1) % RECORD_COUNT_PER_STEP === 0) yield fieldIndex / fields.length;
    }
  }
  return true;
}
