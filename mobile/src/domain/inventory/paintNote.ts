import { z } from 'zod';

import { idSchema, MAX_NOTES_LENGTH } from './fields';
import type { Inventory } from './inventory';
import { mergeText } from './mergeText';
import { getPaintState } from './paintState';

export const paintNoteEditSchema = z.object({
  type: z.literal('setPaintNote'),
  paintId: idSchema,
  note: z.string().max(MAX_NOTES_LENGTH),
  /** The note that the user started editing from. */
  previousNote: z.string(),
});

export function applyPaintNoteEdit(
  inventory: Inventory,
  edit: z.infer<typeof paintNoteEditSchema>,
  editedAt: string,
): Inventory {
  const state = getPaintState(inventory, edit.paintId);
  const note = mergeText({
    storedText: state.note ?? '',
    previousText: edit.previousNote,
    editedText: edit.note,
  });
  const changedState = { ...state, note, updatedAt: editedAt };
  return { ...inventory, paintStates: { ...inventory.paintStates, [edit.paintId]: changedState } };
}
