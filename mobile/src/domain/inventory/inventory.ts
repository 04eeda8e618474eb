import { z } from 'zod';

import { attachmentSchema } from './attachment';
import { colorListSchema } from './colorList';
import { customPaintRecordSchema } from './customPaint';
import { diaryEntrySchema } from './diaryEntry';
import { modelSchema } from './model';
import { paintStateSchema } from './paintState';
import { savedSearchRecordSchema } from './savedSearch';
import { supplySchema } from './supply';
import { todoItemSchema } from './todoItem';

/**
 * Increment, and add a migration, for the first change to a record or an edit after a release: that
 * release would strip a new field.
 */
export const INVENTORY_FORMAT_VERSION = 2;

export const inventorySchema = z.object({
  formatVersion: z.literal(INVENTORY_FORMAT_VERSION),
  paintStates: z.record(z.string(), paintStateSchema),
  /** The paints whose state is owned, in the user's order. */
  stashPaintIds: z.array(z.string()),
  /** The paints whose state is toBuy, in the user's order. */
  toBuyPaintIds: z.array(z.string()),
  favoriteTypeIds: z.array(z.string()),
  /** The user's additions to and removals from the preferred types, which start from the stash. */
  isPreferredByTypeId: z.record(z.string(), z.boolean()).optional(),
  lists: z.record(z.string(), colorListSchema),
  customPaints: z.record(z.string(), customPaintRecordSchema),
  paintIdByBarcode: z.record(z.string(), z.string()),
  models: z.record(z.string(), modelSchema),
  diaryEntries: z.record(z.string(), diaryEntrySchema),
  todoItems: z.record(z.string(), todoItemSchema),
  attachments: z.record(z.string(), attachmentSchema),
  savedSearches: z.record(z.string(), savedSearchRecordSchema),
  supplies: z.record(z.string(), supplySchema).optional(),
});

/**
 * All data of one account. An edit copies what it changes and shares every other reference. The
 * collections of records include deleted ones; the functions of selectors.ts exclude them.
 */
export type Inventory = z.infer<typeof inventorySchema>;

export const EMPTY_INVENTORY: Inventory = {
  formatVersion: INVENTORY_FORMAT_VERSION,
  paintStates: {},
  stashPaintIds: [],
  toBuyPaintIds: [],
  favoriteTypeIds: [],
  lists: {},
  customPaints: {},
  paintIdByBarcode: {},
  models: {},
  diaryEntries: {},
  todoItems: {},
  attachments: {},
  savedSearches: {},
};
