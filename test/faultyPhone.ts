import { openAsyncStorage } from '@test/asyncStorage.fake';
import { createOpenServices } from '@test/testServices';

import { createAtomicStorage } from '@/core/storage/atomicStorage';
import { createDatabase } from '@/database/database';

export const FAULTS = [
  { name: 'fails', isStored: false, endsProcess: false },
  { name: 'is stored but reports a failure', isStored: true, endsProcess: false },
  { name: 'is interrupted', isStored: false, endsProcess: true },
];

/** Creates a phone with the AsyncStorage of `platform`. It takes `createOpenServices`'s options. */
export async function createFaultyPhone(platform, { overrides = {}, ...options } = {}) {
  const disk = new Map();
  const storage = createAtomicStorage(openAsyncStorage(platform, disk));
  const services = await createOpenServices({ ...options, overrides: { ...overrides, storage } });
  const { files, shiftActivity } = services;
  let injection;

  function runWrite(write) {
    if (!injection) return write();
    const { fault, faultIndex } = injection;
    const writeIndex = injection.writeCount++;
    const isFaulty = fault.endsProcess ? writeIndex >= faultIndex : writeIndex === faultIndex;
    if (!isFaulty) return write();
    if (fault.isStored) write();
    throw new Error(`Injected fault at write ${writeIndex}`);
  }

  return {
    /** Resolves to the services of a new process, which knows only what is on the disk. */
    async startProcess() {
      const processServices = {
        ...services,
        storage: createAtomicStorage(openAsyncStorage(platform, disk, runWrite)),
        shiftActivity: {
          ...shiftActivity,
          acknowledgeActions: async (ids) => runWrite(() => shiftActivity.acknowledgeActions(ids)),
        },
        files: {
          ...files,
          writeBytes: (uri, bytes) => runWrite(() => files.writeBytes(uri, bytes)),
          deleteDirectory: (uri) => runWrite(() => files.deleteDirectory(uri)),
        },
      };
      const database = createDatabase(processServices.storage, services.clock);
      await database.open();
      return { ...processServices, database };
    },

    loseStore: () => disk.clear(),

    /** Runs `operation` with `fault` at write `faultIndex`, counted over the store and the files. */
    async runWithFault(fault, faultIndex, operation) {
      injection = { fault, faultIndex, writeCount: 0 };
      const [{ status, reason }] = await Promise.allSettled([operation()]);
      const { writeCount } = injection;
      const wasInjected = writeCount > faultIndex;
      injection = undefined;
      if (status === 'rejected' && !wasInjected) throw reason;
      return { wasInjected, writeCount, isConfirmed: status === 'fulfilled' };
    },
  };
}
