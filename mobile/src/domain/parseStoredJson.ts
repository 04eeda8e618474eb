import { attempt } from 'es-toolkit';
import type { ZodType } from 'zod';

/** Returns null when text is absent, is not JSON or does not match schema. */
export function parseStoredJson<Value>(schema: ZodType<Value>, text: string | null): Value | null {
  if (text === null) return null;
  const [, value] = attempt(() => schema.parse(JSON.parse(text)));
  return value;
}
