import { createTaskQueue } from '@/utils/scheduling';

import type { KeyValueStorage } from './storage.types';
import { StorageError } from './storageErrors';

/** iOS keeps a shorter value in its manifest, and a value of this length in a file of its own. */
const MIN_FILE_VALUE_LENGTH = 1025;
/** Its value is short, so writing it makes iOS write the manifest. */
const MANIFEST_FLUSH_KEY = 'shiftjar/manifestFlush';

function throwStorageError(cause: unknown): never {
  throw new StorageError(`AsyncStorage rejected a call: ${cause}`, { cause });
}

/**
 * Makes each write of `asyncStorage` atomic and durable, and each rejection a `StorageError`.
 * A value must not end in white space.
 *
 * On iOS, a value that shrinks into the manifest loses its file before the manifest is written, so
 * every value is padded to stay in a file. After a failed write of the manifest, iOS skips it on a
 * retry and reports success, so the next write flushes the manifest first.
 */
export function createAtomicStorage(asyncStorage: KeyValueStorage): KeyValueStorage {
  const enqueue = createTaskQueue();
  let needsManifestFlush = false;

  function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return enqueue(call).catch(throwStorageError);
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runCall(async () => {
      if (needsManifestFlush) await asyncStorage.setItem(MANIFEST_FLUSH_KEY, 'true');
      // This stays set if `write` rejects.
      needsManifestFlush = true;
      await write();
      needsManifestFlush = false;
    });
  }

  return {
    async getItem(key) {
      const value = await runCall(() => asyncStorage.getItem(key));
      return value?.trimEnd() ?? null;
    },
    setItem: (key, value) =>
      runWrite(() => asyncStorage.setItem(key, value.padEnd(MIN_FILE_VALUE_LENGTH))),
    removeItem: (key) => runWrite(() => asyncStorage.removeItem(key)),
    async getAllKeys() {
      const keys = await runCall(() => asyncStorage.getAllKeys());
      return keys.filter((key) => key !== MANIFEST_FLUSH_KEY);
    },
  };
}
