import { createFakeStorage } from '@test/storage.fake';

// Stand-ins for AsyncStorage's native code. `disk` is a Map that outlives the process, and each
// change to it goes through `runWrite`, where a test can inject a fault.

const MAX_INLINE_LENGTH = 1024;
const MANIFEST_FILE = 'manifest.json';

function runWithoutFault(write) {
  write();
}

/** Each call is one SQLite transaction. */
function openAndroidStorage(disk, runWrite = runWithoutFault) {
  return {
    getItem: (key) => createFakeStorage({ [key]: disk.get(key) }).getItem(key),
    setItem: async (key, value) => void runWrite(() => disk.set(key, value)),
    removeItem: async (key) => void runWrite(() => disk.delete(key)),
    getAllKeys: async () => [...disk.keys()],
  };
}

/** The manifest maps a key to its short value, or to null when the value is in a file. */
function openIosStorage(disk, runWrite = runWithoutFault) {
  const manifest = new Map(disk.get(MANIFEST_FILE));
  const cache = new Map();

  function writeManifest() {
    runWrite(() => disk.set(MANIFEST_FILE, [...manifest]));
  }

  function deleteValueFile(key) {
    if (manifest.get(key) !== null) return;
    cache.delete(key);
    try {
      runWrite(() => disk.delete(key));
    } catch {
      // The native code ignores this error.
    }
  }

  return {
    async getItem(key) {
      if (!manifest.has(key)) return null;
      return manifest.get(key) ?? cache.get(key) ?? disk.get(key) ?? null;
    },
    async setItem(key, value) {
      if (value.length <= MAX_INLINE_LENGTH) {
        deleteValueFile(key);
        manifest.set(key, value);
        return writeManifest();
      }
      // The value is cached even when its file cannot be written.
      cache.set(key, value);
      runWrite(() => disk.set(key, value));
      if (manifest.get(key) === null) return;
      manifest.set(key, null);
      writeManifest();
    },
    async removeItem(key) {
      deleteValueFile(key);
      if (manifest.delete(key)) writeManifest();
    },
    getAllKeys: async () => [...manifest.keys()],
  };
}

export const PLATFORMS = ['ios', 'android'];

/** Returns the AsyncStorage of a new process on `platform`. */
export function openAsyncStorage(platform, disk, runWrite = undefined) {
  return (platform === 'ios' ? openIosStorage : openAndroidStorage)(disk, runWrite);
}
