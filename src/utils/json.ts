import type { z } from 'zod';

/** Returns undefined when `text` is null, is not JSON, or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
