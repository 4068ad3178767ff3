import { z } from 'zod';

import type { KeyValueStorage } from './storage.types';

const POINTER_KEY = 'shiftjar/generation';

/** A generation is one complete set of records. Rewriting the pointer switches all of them. */
const pointerSchema = z.object({ current: z.int().positive() });
export type GenerationPointer = z.infer<typeof pointerSchema>;

export const INITIAL_GENERATION: GenerationPointer = { current: 1 };

export function getGenerationPrefix(generation: number): string {
  return `shiftjar/${generation}/`;
}

export async function readGenerationPointer(storage: KeyValueStorage): Promise<GenerationPointer> {
  const text = await storage.getItem(POINTER_KEY);
  return text === null ? INITIAL_GENERATION : pointerSchema.parse(JSON.parse(text));
}
