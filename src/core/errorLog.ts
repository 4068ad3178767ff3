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
/** Entries wait here while the store fails, so that a report can still show why it does. */
let unstoredEntries: ErrorEntry[] = [];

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

function getErrorKey({ operation, errorName, errorCode, frames }: ErrorEntry): string {
  return [operation, errorName, errorCode, ...frames].join();
}

/** Keeps only the latest of equal errors, so that one that repeats does not displace the others. */
function limitEntries(entries: readonly ErrorEntry[]): ErrorEntry[] {
  const keys = entries.map(getErrorKey);
  return entries
    .filter((entry, index) => keys.lastIndexOf(getErrorKey(entry)) === index)
    .slice(-MAX_ENTRY_COUNT);
}

async function readEntries(storage: KeyValueStorage): Promise<ErrorEntry[]> {
  const storedEntries = parseJson(await storage.getItem(STORAGE_KEY), z.array(errorEntrySchema));
  return limitEntries([...(storedEntries ?? []), ...unstoredEntries]);
}

/** Sets where `logError` writes. Each entry point calls it before any work that can fail. */
export function connectErrorLog(services: ErrorLogServices): void {
  if (services !== logServices) unstoredEntries = [];
  logServices = services;
}

/** Appends `error` to the log on the phone. `operation` is a constant, such as "restoreBackup". */
export function logError(operation: string, error: unknown): void {
  if (!logServices) return;
  const { storage, clock } = logServices;
  const entry = { loggedAtMs: clock.getNowMs(), operation, ...describeError(error) };
  enqueue(async () => {
    unstoredEntries = limitEntries([...unstoredEntries, entry]);
    await storage.setItem(STORAGE_KEY, JSON.stringify(await readEntries(storage)));
    unstoredEntries = [];
  }).catch(() => {
    // The next call stores `unstoredEntries`.
  });
}

/** Resolves to the latest entries, oldest first. It never rejects. */
export function readErrorLog(storage: KeyValueStorage): Promise<ErrorEntry[]> {
  return enqueue(() => readEntries(storage)).catch(() => unstoredEntries);
}

export function clearErrorLog(storage: KeyValueStorage): Promise<void> {
  return enqueue(() => {
    unstoredEntries = [];
    return storage.removeItem(STORAGE_KEY);
  });
}

export function formatErrorEntry(entry: ErrorEntry): string {
  const { loggedAtMs, operation, errorName, errorCode, frames } = entry;
  return [
    new Date(loggedAtMs).toISOString(),
    `${operation}: ${errorName}${errorCode ? ` (${errorCode})` : ''}`,
    ...frames.map((frame) => `  at ${frame}`),
  ].join('\n');
}
