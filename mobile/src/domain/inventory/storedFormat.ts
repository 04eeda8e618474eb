import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { INVENTORY_FORMAT_VERSION } from './inventory';

export type FormatProblem = 'newerFormat' | 'unreadable';
export type ParseResult<T> = { status: 'valid'; value: T } | { status: FormatProblem };

const newerFormatSchema = z.object({ formatVersion: z.number().gt(INVENTORY_FORMAT_VERSION) });

/** Parses JSON text whose top-level object has a formatVersion. */
export function parseStoredText<T>(text: string, schema: z.ZodType<T>): ParseResult<T> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  if (newerFormatSchema.safeParse(json).success) return { status: 'newerFormat' };
  const result = schema.safeParse(json);
  return result.success ? { status: 'valid', value: result.data } : { status: 'unreadable' };
}
