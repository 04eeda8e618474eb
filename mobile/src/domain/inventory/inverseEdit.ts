import { z } from 'zod';

import type { Inventory } from './inventory';
import { diffObjects, propertyChangesSchema, revertObject } from './jsonChange';

export const inverseEditSchema = z.object({
  type: z.literal('revertChanges'),
  changes: propertyChangesSchema,
});
type InverseEdit = z.infer<typeof inverseEditSchema>;

/** Creates the edit that undoes whichever edits turned before into after. */
export function createInverseEdit(before: Inventory, after: Inventory): InverseEdit {
  return { type: 'revertChanges', changes: diffObjects(before, after) };
}

/** Makes paintIds contain exactly those of changedIds for which isMember is true. */
function alignPaintIds(
  paintIds: string[],
  changedIds: string[],
  isMember: (paintId: string) => boolean | undefined,
): string[] {
  const absentIds = new Set(changedIds);
  const remainingIds = paintIds.filter(paintId => !absentIds.delete(paintId) || isMember(paintId));
  return remainingIds.concat(Array.from(absentIds).filter(isMember));
}

export function applyInverseEdit(inventory: Inventory, { changes }: InverseEdit): Inventory {
  const reverted = revertObject(inventory, changes) as Inventory;
  if (changes.paintStates?.kind !== 'object') return reverted;

  // A paint state that changed again is not reverted, so the id arrays must follow the states.
  const changedIds = Object.keys(changes.paintStates.properties);
  const { paintStates, stashPaintIds, toBuyPaintIds } = reverted;
  return {
    ...reverted,
    stashPaintIds: alignPaintIds(stashPaintIds, changedIds, id => paintStates[id]?.owned),
    toBuyPaintIds: alignPaintIds(toBuyPaintIds, changedIds, id => paintStates[id]?.toBuy),
  };
}
