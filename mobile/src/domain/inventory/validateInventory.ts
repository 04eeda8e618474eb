import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { inventorySchema } from './inventory';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

const RECORD_COUNT_PER_STEP = 20;

function validateValue(schema: z.ZodType, value: unknown, fieldName: string): void {
  const { error } = schema.safeParse(value);
  if (error) throw new Error(`inventory.${fieldName} violates its schema`, { cause: error });
}

/** Throws if inventory violates inventorySchema. Each step checks a few records. */
export function* validateInventory(inventory: Record<string, unknown>): SlicedTask<void> {
  const fields = Object.entries(inventorySchema.shape);
  for (const [fieldIndex, [fieldName, schema]] of fields.entries()) {
    const value = inventory[fieldName];
    if (!(schema instanceof z.ZodRecord) || !isPlainObject(value)) {
      validateValue(schema, value, fieldName);
      continue;
    }
    for (const [index, record] of Object.values(value).entries()) {
      validateValue(schema.valueType, record, fieldName);
      if ((index + 1) % RECORD_COUNT_PER_STEP === 0) yield fieldIndex / fields.length;
    }
  }
}
