import { z } from 'zod';

import { deletableRecordSchema, idSchema, NEW_RECORD_FIELDS } from './fields';
import type { Inventory } from './inventory';
import { MODEL_STATUSES } from './model';
import { omitRecord } from './records';

export const MAX_SEARCH_NAME_LENGTH = 60;

const savedSearchSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SEARCH_NAME_LENGTH),
  query: z.string(),
  statuses: z.array(z.enum(MODEL_STATUSES)),
  shopId: idSchema.nullable(),
  isReadyOnly: z.boolean(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchRecordSchema = savedSearchSchema.extend(deletableRecordSchema.shape);

export const savedSearchEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveSearch'), search: savedSearchSchema }),
  z.object({ type: z.literal('deleteSavedSearch'), searchId: idSchema }),
]);

export function applySavedSearchEdit(
  inventory: Inventory,
  edit: z.infer<typeof savedSearchEditSchema>,
): Inventory {
  switch (edit.type) {
    case 'saveSearch':
      return {
        ...inventory,
        savedSearches: {
          ...inventory.savedSearches,
          [edit.search.id]: { ...edit.search, ...NEW_RECORD_FIELDS },
        },
      };
    case 'deleteSavedSearch':
      return { ...inventory, savedSearches: omitRecord(inventory.savedSearches, edit.searchId) };
  }
}
