import { openAsyncStorage } from '@test/asyncStorage.fake';

import { createAtomicStorage } from './atomicStorage';
import { StorageError } from './storageErrors';

const LONG_VALUE = 'x'.repeat(2000);

// On iOS a call writes a value's file and then the manifest.
describe.each([
  ['ios', [0, 1]],
  ['android', [0]],
])('on %s', (platform, faultIndexes) => {
  let disk;

  /** The disk write at `faultIndex` fails. */
  function openStorage(faultIndex = undefined) {
    let writeCount = 0;
    return createAtomicStorage(
      openAsyncStorage(platform, disk, (write) => {
        if (writeCount++ === faultIndex) throw new Error('ENOSPC');
        write();
      }),
    );
  }

  beforeEach(() => {
    disk = new Map();
  });

  it('reads a value back without its padding', async () => {
    await openStorage().setItem('key', '[]');
    expect(await openStorage().getItem('key')).toBe('[]');
  });

  it('rejects with a StorageError', async () => {
    await expect(openStorage(0).setItem('key', '[]')).rejects.toThrow(StorageError);
  });

  describe.each(faultIndexes)('after a fault at disk write %i', (faultIndex) => {
    it('has the old or the new version of a value that shrank', async () => {
      await openStorage().setItem('key', LONG_VALUE);
      await Promise.allSettled([openStorage(faultIndex).setItem('key', '[]')]);
      expect([LONG_VALUE, '[]']).toContain(await openStorage().getItem('key'));
    });

    it('keeps a retried write', async () => {
      await openAsyncStorage(platform, disk).setItem('key', '[]');
      const storage = openStorage(faultIndex);
      await Promise.allSettled([storage.setItem('key', LONG_VALUE)]);
      await storage.setItem('key', LONG_VALUE);
      expect(await openStorage().getItem('key')).toBe(LONG_VALUE);
    });

    it('keeps a retried removal', async () => {
      await openStorage().setItem('key', '[]');
      const storage = openStorage(faultIndex);
      await Promise.allSettled([storage.removeItem('key')]);
      await storage.removeItem('key');
      expect(await openStorage().getAllKeys()).toEqual([]);
    });
  });
});
