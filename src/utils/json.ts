import type { z } from 'zod';

/** Returns undefined when `text` is null, is not JSON, or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Sorts the keys, so that equal records give equal text. `record` must have no nested objects. */
export function stringifyFlatRecord(record: object): string {
  return JSON.stringify(record, Object.keys(record).sort());
}
