import { z } from 'zod';

import { parseJson } from '@/utils/json';
import { instantSchema } from '@/utils/localTime';
import { createTaskQueue } from '@/utils/scheduling';

import type { Clock } from './clock';
import type { KeyValueStorage } from './storage/storage.types';

const STORAGE_KEY = 'shiftjar/errorLog';
const MAX_ENTRY_COUNT = 30;
const MAX_FRAME_COUNT = 6;
const ERROR_CODE_PATTERN = /^[A-Za-z_]{1,64}$/;
/** Captures the function name and the line and column. It leaves out the file's path. */
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>]+) \(.*(:\d+:\d+)\)$/;

/** An entry has no error message, because a message can quote an amount, a name or a note. */
const errorEntrySchema = z.object({
  loggedAtMs: instantSchema,
  operation: z.string(),
  errorName: z.string(),
  errorCode: z.string().optional(),
  frames: z.array(z.string()),
});
export type ErrorEntry = z.infer<typeof errorEntrySchema>;

interface ErrorLogServices {
  storage: KeyValueStorage;
  clock: Clock;
}

const enqueue = createTaskQueue();
let logServices: ErrorLogServices | undefined;

function listFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => FRAME_PATTERN.exec(line)?.slice(1).join('') ?? [])
    .slice(0, MAX_FRAME_COUNT);
}

function describeError(error: unknown): Pick<ErrorEntry, 'errorName' | 'errorCode' | 'frames'> {
  if (!(error instanceof Error)) return { errorName: typeof error, frames: [] };
  const code = 'code' in error ? String(error.code) : '';
  return {
    errorName: error.name,
    errorCode: ERROR_CODE_PATTERN.test(code) ? code : undefined,
    frames: listFrames(error),
  };
}

async function readEntries(storage: KeyValueStorage): Promise<ErrorEntry[]> {
  return parseJson(await storage.getItem(STORAGE_KEY), z.array(errorEntrySchema)) ?? [];
}

/** Sets where `logError` writes. Each entry point calls it before any work that can fail. */
export function connectErrorLog(services: ErrorLogServices): void {
  logServices = services;
}

/** Appends `error` to the log on the phone. `operation` is a constant, such as "restoreBackup". */
export function logError(operation: string, error: unknown): void {
  if (!logServices) return;
  const { storage, clock } = logServices;
  const entry = { loggedAtMs: clock.getNowMs(), operation, ...describeError(error) };
  enqueue(async () => {
    const entries = [...(await readEntries(storage)), entry].slice(-MAX_ENTRY_COUNT);
    await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }).catch(() => {
    // A failure of the log itself has nowhere to be recorded.
  });
}

/** Resolves to the latest entries, oldest first. */
export function readErrorLog(storage: KeyValueStorage): Promise<ErrorEntry[]> {
  return enqueue(() => readEntries(storage));
}
