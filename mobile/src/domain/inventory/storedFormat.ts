import { z } from 'zod';

import { INVENTORY_FORMAT_VERSION } from './inventory';
import { parseStoredJson } from '../parseStoredJson';

export type FormatProblem = 'newerFormat' | 'unreadable';
export type ParseResult<T> = { status: 'valid'; value: T } | { status: FormatProblem };

const newerFormatSchema = z.object({ formatVersion: z.number().gt(INVENTORY_FORMAT_VERSION) });

/** schema must require INVENTORY_FORMAT_VERSION as its formatVersion. */
export function parseVersionedJson<T>(schema: z.ZodType<T>, text: string): ParseResult<T> {
  const value = parseStoredJson(schema, text);
  if (value !== null) return { status: 'valid', value };
  return { status: parseStoredJson(newerFormatSchema, text) ? 'newerFormat' : 'unreadable' };
}
