import type { ZodType } from 'zod';

/** Returns null if text is absent. If it is not JSON or violates schema, calls onError first. */
export function parseStoredJson<Value>(
  schema: ZodType<Value>,
  text: string | null,
  onError: (error: unknown) => void,
): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    onError(error);
    return null;
  }
}
