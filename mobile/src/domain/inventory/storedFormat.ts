import { attempt, identity, isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { INVENTORY_FORMAT_VERSION } from './inventory';
import { parseStoredJson } from '../parseStoredJson';
import { migrateStoredJson, type VersionedJson } from './migrations/migrateStoredJson';

export type FormatProblem = 'newerFormat' | 'unreadable';
export type ParseResult<T> = { status: 'valid'; value: T } | { status: FormatProblem };

// An object schema would copy the value, which makes a long edit queue load almost twice as slowly.
const versionedJsonSchema = z.custom<VersionedJson>(
  json => isPlainObject(json) && Number.isInteger(json.formatVersion) && json.formatVersion > 0,
);

/**
 * Migrates text of an older format, then checks it against schema, which has the current one.
 * applyPatches runs before the migration, and may throw on malformed data.
 */
export function parseVersionedJson<T>(
  schema: z.ZodType<T>,
  text: string,
  applyPatches: (json: VersionedJson) => unknown = identity,
): ParseResult<T> {
  const json = parseStoredJson(versionedJsonSchema, text);
  if (json === null) return { status: 'unreadable' };
  if (json.formatVersion > INVENTORY_FORMAT_VERSION) return { status: 'newerFormat' };
  const [, value] = attempt(() =>
    schema.parse(migrateStoredJson(versionedJsonSchema.parse(applyPatches(json)))),
  );
  return value === null ? { status: 'unreadable' } : { status: 'valid', value };
}
