import { z } from 'zod';

import type { KeyValueStorage } from '@/core/storage/storage.types';
import { instantSchema } from '@/utils/localTime';

const POINTER_KEY = 'shiftjar/generation';
const RECORD_KEY_PATTERN = /^shiftjar\/(\d+)\//;
const MARKER_KEY_PATTERN = /^shiftjar\/discardable\/(\d+)$/;

const generationSchema = z.int().positive();

const previousGenerationSchema = z.object({
  generation: generationSchema,
  replacedAtMs: instantSchema,
  /** True when it holds the restored records, because the restore was undone. */
  isRestored: z.boolean().optional(),
});
export type PreviousGeneration = z.infer<typeof previousGenerationSchema>;

/** A generation is one complete set of records. Rewriting the pointer switches all of them. */
const pointerSchema = z.object({
  current: generationSchema,
  /** The generation that the last restore, or its undo, replaced. */
  previous: previousGenerationSchema.optional(),
});
export type GenerationPointer = z.infer<typeof pointerSchema>;

export const INITIAL_GENERATION: GenerationPointer = { current: 1 };

export function getGenerationPrefix(generation: number): string {
  return `shiftjar/${generation}/`;
}

function getMarkerKey(generation: number): string {
  return `shiftjar/discardable/${generation}`;
}

function matchGenerations(keys: readonly string[], pattern: RegExp): number[] {
  return keys.flatMap((key) => pattern.exec(key)?.[1] ?? []).map(Number);
}

/** Returns whether `key` is the pointer, a marker or a record of any generation. */
export function isGenerationKey(key: string): boolean {
  return key === POINTER_KEY || RECORD_KEY_PATTERN.test(key) || MARKER_KEY_PATTERN.test(key);
}

export async function readGenerationPointer(storage: KeyValueStorage): Promise<GenerationPointer> {
  const text = await storage.getItem(POINTER_KEY);
  return text === null ? INITIAL_GENERATION : pointerSchema.parse(JSON.parse(text));
}

export function writeGenerationPointer(
  storage: KeyValueStorage,
  pointer: GenerationPointer,
): Promise<void> {
  return storage.setItem(POINTER_KEY, JSON.stringify(pointer));
}

/** Lists every generation that has a record or a marker. */
export async function listStoredGenerations(storage: KeyValueStorage): Promise<number[]> {
  const keys = await storage.getAllKeys();
  const patterns = [RECORD_KEY_PATTERN, MARKER_KEY_PATTERN];
  return [...new Set(patterns.flatMap((pattern) => matchGenerations(keys, pattern)))];
}

/** Lets the next cleanup delete `generation`, unless the pointer names it by then. */
export function markDiscardable(storage: KeyValueStorage, generation: number): Promise<void> {
  return storage.setItem(getMarkerKey(generation), 'true');
}

/**
 * Returns a generation that has no records and is not one of `photoGenerations`, whose files can
 * outlive a lost store. It is discardable, so an interrupted restore leaves nothing.
 */
export async function reserveGeneration(
  storage: KeyValueStorage,
  photoGenerations: readonly number[],
): Promise<number> {
  const usedGenerations = [...(await listStoredGenerations(storage)), ...photoGenerations];
  const generation = Math.max(INITIAL_GENERATION.current, ...usedGenerations) + 1;
  await markDiscardable(storage, generation);
  return generation;
}

/**
 * Deletes each marked generation that the pointer does not name, and removes all markers. An
 * unmarked generation always stays, so a lost or damaged pointer cannot cause a deletion.
 */
export async function deleteDiscardedGenerations(
  storage: KeyValueStorage,
  deleteFiles: (generation: number) => void,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const { current, previous } = await readGenerationPointer(storage);
  const markedGenerations = new Set(matchGenerations(keys, MARKER_KEY_PATTERN));

  for (const generation of previous ? [current, previous.generation] : [current]) {
    if (markedGenerations.delete(generation)) await storage.removeItem(getMarkerKey(generation));
  }
  for (const generation of markedGenerations) {
    deleteFiles(generation);
    const recordKeys = keys.filter((key) => key.startsWith(getGenerationPrefix(generation)));
    for (const key of [...recordKeys, getMarkerKey(generation)]) await storage.removeItem(key);
  }
}
