import { z } from 'zod';

export const idSchema = z.string().min(1);
export const paintIdsSchema = z.array(idSchema).readonly();

/** ISO 8601 in UTC. Timestamps are for display and sorting; they never decide a conflict. */
export const timestampSchema = z.string();

/** The fields of every record that the user can delete. */
export const deletableRecordSchema = z.object({
  id: idSchema,
  /** The number of changes that users made to the record and to the records that belong to it. */
  revision: z.int().nonnegative(),
  deletedAt: timestampSchema.nullable(),
});
export const NEW_RECORD_FIELDS = { revision: 0, deletedAt: null } as const;

export const MAX_NOTES_LENGTH = 100_000;
