import { z } from 'zod';

export const idSchema = z.string().min(1);
export const paintIdsSchema = z.array(idSchema).readonly();

/** ISO 8601 in UTC. Timestamps are for display and sorting; they never decide a conflict. */
export const timestampSchema = z.string();

export const MAX_NOTES_LENGTH = 100_000;
