import { z } from 'zod';

import {
  deletableRecordSchema,
  idSchema,
  MAX_NOTES_LENGTH,
  NEW_RECORD_FIELDS,
  timestampSchema,
} from './fields';
import type { Inventory } from './inventory';
import { mergeText } from './mergeText';
import { undeleteModel } from './modelEdits';
import { omitRecord } from './records';

export const diaryEntrySchema = deletableRecordSchema.extend({
  modelId: idSchema,
  date: z.iso.date(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const diaryEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('saveDiaryEntry'),
    entry: diaryEntrySchema
      .pick({ id: true, modelId: true, date: true })
      .extend({ text: z.string().max(MAX_NOTES_LENGTH) }),
    /** Empty for a new entry. */
    previousText: z.string(),
  }),
  z.object({ type: z.literal('deleteDiaryEntry'), entryId: idSchema }),
]);

export function applyDiaryEdit(
  inventory: Inventory,
  edit: z.infer<typeof diaryEditSchema>,
  editedAt: string,
): Inventory {
  switch (edit.type) {
    case 'saveDiaryEntry': {
      const { entry, previousText } = edit;
      const storedEntry = inventory.diaryEntries[entry.id];
      const storedText = storedEntry?.text ?? previousText;
      const savedEntry = {
        ...entry,
        ...NEW_RECORD_FIELDS,
        text: mergeText({ storedText, previousText, editedText: entry.text }),
        createdAt: storedEntry?.createdAt ?? editedAt,
      };
      return {
        ...undeleteModel(inventory, entry.modelId, editedAt),
        diaryEntries: { ...inventory.diaryEntries, [entry.id]: savedEntry },
      };
    }
    // The entry's photos stay among the model's files unless a removeAttachments edit names them.
    case 'deleteDiaryEntry':
      return { ...inventory, diaryEntries: omitRecord(inventory.diaryEntries, edit.entryId) };
  }
}
