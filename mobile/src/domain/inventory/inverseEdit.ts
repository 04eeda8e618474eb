import { isPlainObject, union } from 'es-toolkit';
import { z } from 'zod';

import type { Inventory } from './inventory';
import { revertValue } from './revertValue';

type JsonObject = Record<string, unknown>;

/** before and after are inventories reduced to the properties that differ between them. */
export const inverseEditSchema = z.object({
  type: z.literal('revertChanges'),
  before: z.record(z.string(), z.unknown()),
  after: z.record(z.string(), z.unknown()),
});
type InverseEdit = z.infer<typeof inverseEditSchema>;

function pickDifferences(source: JsonObject, other: JsonObject): JsonObject {
  const differences: JsonObject = {};
  for (const key of Object.keys(source)) {
    const value = source[key];
    const otherValue = other[key];
    if (value === otherValue) continue;
    differences[key] =
      isPlainObject(value) && isPlainObject(otherValue)
        ? pickDifferences(value, otherValue)
        : value;
  }
  return differences;
}

/** Creates the edit that undoes whichever edits turned before into after. */
export function createInverseEdit(before: Inventory, after: Inventory): InverseEdit {
  return {
    type: 'revertChanges',
    before: pickDifferences(before, after),
    after: pickDifferences(after, before),
  };
}

export function applyInverseEdit(inventory: Inventory, edit: InverseEdit): Inventory {
  const reverted = revertValue(inventory, edit.before, edit.after) as Inventory;
  // A paint state that changed again is not reverted, so the id arrays must follow the states.
  const { paintStates } = reverted;
  const alignPaintIds = (paintIds: string[], flag: 'owned' | 'toBuy'): string[] =>
    union(paintIds, Object.keys(paintStates)).filter(paintId => paintStates[paintId]?.[flag]);
  return {
    ...reverted,
    stashPaintIds: alignPaintIds(reverted.stashPaintIds, 'owned'),
    toBuyPaintIds: alignPaintIds(reverted.toBuyPaintIds, 'toBuy'),
  };
}
