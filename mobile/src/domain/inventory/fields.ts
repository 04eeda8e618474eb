import { z } from 'zod';

export const idSchema = z.string().min(1);
export const paintIdsSchema = z.array(idSchema).readonly();

/** ISO 8601 in UTC. Timestamps are for display and sorting; they never decide a conflict. */
export const timestampSchema = z.string();

/** The fields of every record that the user can delete. */
export const deletableRecordSchema = z.object({
  id: idSchema,
  /** Incremented by each change to the record, or to a record that belongs to it. */
  revision: z.int().nonnegative(),
  deletedAt: timestampSchema.nullable(),
  /** Set if an Undo of its creation deleted the record. Recently deleted does not list it. */
  isUndone: z.literal(true).optional(),
});
export const NEW_RECORD_FIELDS = { revision: 0, deletedAt: null } as const;

/** The revision that the deleting user saw. null, as in a format 1 edit, matches any revision. */
export const expectedRevisionSchema = z.int().nullable().default(null);

export const MAX_NOTES_LENGTH = 100_000;
