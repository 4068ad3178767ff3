import { logError } from '../errorLog';
import type { KeyValueStorage } from './storage.types';
import { ValueTooLargeError } from './storageErrors';

/** Android accepts a value over 2 MB and then cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const STAGED_PREFIX = 'staged/';
const COMMIT_MARKER_KEY = 'committed';

/** Calls must not run concurrently. */
export interface TransactionalStorage {
  readonly keys: ReadonlySet<string>;
  read(key: string): Promise<string | null>;
  /** Stores all of `values` or none, even if the process stops midway. */
  write(values: ReadonlyMap<string, string>): Promise<void>;
}

function listKeysUnder(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

function assertValueSize(key: string, value: string): void {
  const sizeBytes = new TextEncoder().encode(value).length;
  if (sizeBytes > MAX_VALUE_BYTES) throw new ValueTooLargeError(key, sizeBytes, MAX_VALUE_BYTES);
}

/**
 * Adds multi-key transactions to the keys under `prefix`. A transaction stages its values, writes a
 * commit marker, and then copies the values into place. Staged values count only while the marker
 * exists, so that one write decides between the old state and the new one.
 */
export async function openTransactionalStorage(
  storage: KeyValueStorage,
  prefix: string,
): Promise<TransactionalStorage> {
  const storedKeys = listKeysUnder(await storage.getAllKeys(), prefix);
  let stagedKeys = listKeysUnder(storedKeys, STAGED_PREFIX);
  let isCommitted = storedKeys.includes(COMMIT_MARKER_KEY);
  const keys = new Set([
    ...storedKeys.filter((key) => key !== COMMIT_MARKER_KEY && !key.startsWith(STAGED_PREFIX)),
    ...(isCommitted ? stagedKeys : []),
  ]);

  function read(key: string): Promise<string | null> {
    const isStaged = isCommitted && stagedKeys.includes(key);
    return storage.getItem(prefix + (isStaged ? STAGED_PREFIX : '') + key);
  }

  /** Applies the staged values if they were committed, and removes them either way. */
  async function finishTransaction(): Promise<void> {
    if (stagedKeys.length === 0 && !isCommitted) return;
    for (const key of isCommitted ? stagedKeys : []) {
      const value = await read(key);
      if (value !== null) await storage.setItem(prefix + key, value);
    }
    await storage.removeItem(prefix + COMMIT_MARKER_KEY);
    isCommitted = false;
    for (const key of stagedKeys) await storage.removeItem(prefix + STAGED_PREFIX + key);
    stagedKeys = [];
  }

  async function commitTransaction(values: ReadonlyMap<string, string>): Promise<void> {
    stagedKeys = [...values.keys()];
    for (const [key, value] of values) await storage.setItem(prefix + STAGED_PREFIX + key, value);
    await storage.setItem(prefix + COMMIT_MARKER_KEY, 'true');
    isCommitted = true;
    // The values are durable now. If applying them fails, the next write retries first.
    await finishTransaction().catch((error: unknown) => logError('finishTransaction', error));
  }

  async function write(values: ReadonlyMap<string, string>): Promise<void> {
    for (const [key, value] of values) assertValueSize(key, value);
    await finishTransaction();
    if (values.size > 1) {
      await commitTransaction(values);
    } else {
      for (const [key, value] of values) await storage.setItem(prefix + key, value);
    }
    for (const key of values.keys()) keys.add(key);
  }

  return { keys, read, write };
}
