import { isEqual, pick, pickBy } from 'es-toolkit';
import type { z } from 'zod';

/** An edit has only the fields that the user changed, so that another device's changes hold. */
export interface FieldChanges<Fields> {
  changes: Partial<Fields>;
  /** The values that the user saw in those fields. A different stored value is a conflict. */
  previous: Partial<Fields>;
}

/** Returns the properties of an edit schema that make it a FieldChanges. */
export function createFieldChangesShape<Fields>(changesSchema: z.ZodType<Partial<Fields>>): {
  [Key in keyof FieldChanges<Fields>]: z.ZodType<Partial<Fields>>;
} {
  // A format 1 edit has no previous.
  return { changes: changesSchema, previous: changesSchema.prefault({}) };
}

/** Returns null if no field of edited differs from initial. */
export function findFieldChanges<Fields extends object>(
  initial: NoInfer<Fields>,
  edited: Fields,
): FieldChanges<Fields> | null {
  const changes = pickBy(edited, (value, key) => !isEqual(value, initial[key as keyof Fields]));
  const changedKeys = Object.keys(changes) as (keyof Fields)[];
  if (changedKeys.length === 0) return null;
  return { changes, previous: pick(initial, changedKeys) as Partial<Fields> };
}
