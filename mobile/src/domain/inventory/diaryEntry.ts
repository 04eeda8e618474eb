import { z } from 'zod';

import { createFieldChangesShape } from './fieldChanges';
import {
  deletableRecordSchema,
  idSchema,
  MAX_NOTES_LENGTH,
  NEW_RECORD_FIELDS,
  timestampSchema,
} from './fields';
import type { Inventory } from './inventory';
import { mergeText, mergeTextField } from './mergeText';
import { saveRecords, updateRecord } from './recordChanges';

export const diaryEntrySchema = deletableRecordSchema.extend({
  modelId: idSchema,
  date: z.iso.date(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

const diaryFieldsSchema = diaryEntrySchema.pick({ date: true, text: true });

export const diaryEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('saveDiaryEntry'),
    entry: diaryFieldsSchema.extend({
      id: idSchema,
      modelId: idSchema,
      text: z.string().max(MAX_NOTES_LENGTH),
    }),
    /** Empty, except in a format 1 edit of an existing entry. */
    previousText: z.string(),
  }),
  z.object({
    type: z.literal('updateDiaryEntry'),
    entryId: idSchema,
    ...createFieldChangesShape(diaryFieldsSchema.partial()),
  }),
]);

export function applyDiaryEdit(
  inventory: Inventory,
  edit: z.infer<typeof diaryEditSchema>,
  editedAt: string,
): Inventory {
  if (edit.type === 'updateDiaryEntry') {
    const key = { collectionName: 'diaryEntries', recordId: edit.entryId } as const;
    return updateRecord(inventory, key, editedAt, entry => ({
      ...edit.changes,
      text: mergeTextField(entry.text, edit),
    }));
  }
  const { entry, previousText } = edit;
  const stored = inventory.diaryEntries[entry.id];
  const text = mergeText({
    storedText: stored?.text ?? previousText,
    previousText,
    editedText: entry.text,
  });
  const record = { ...NEW_RECORD_FIELDS, createdAt: editedAt, ...stored, ...entry, text };
  return saveRecords(inventory, 'diaryEntries', [record], editedAt);
}
