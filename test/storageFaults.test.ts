import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildRunningShift } from '@test/builders/shifts';
import { createBackupBytes, restoreBackupBytes } from '@test/operations/backupBytes';
import { openDatabase, readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { listStoredGenerations } from '@/database/generations';
import { eraseAllData } from '@/features/backup/application/eraseAllData';
import { deleteDiscardedData } from '@/features/backup/application/generationCleanup';
import { undoRestore } from '@/features/backup/application/restoreBackup';
import { endShift } from '@/features/clock/application/clockActions';
import { commitImport } from '@/features/import/application/importActions';
import { deleteShift, saveShift } from '@/features/shifts/application/shiftActions';

const FEBRUARY_SHIFT = buildDatedShift('2027-02-10');
const MARCH_SHIFT = buildDatedShift('2027-03-15', { photoCount: 1 });
const LATER_SHIFT = buildDatedShift('2027-03-01');
const RUNNING_SHIFT = buildRunningShift();
const IMPORT_ROWS = ['2025-03-13', '2027-02-14', '2027-03-02'].map((date) => ({
  values: buildDatedShift(date),
}));

let backupBytes;

function editMarchShift(services, changes) {
  const reference = { shiftId: MARCH_SHIFT.id, savedShift: MARCH_SHIFT };
  return saveShift(services, reference, { ...MARCH_SHIFT, ...changes });
}

function restoreOtherData(services) {
  return restoreBackupBytes(services, backupBytes);
}

const OPERATIONS = [
  { name: 'a save', run: (services) => editMarchShift(services, { cashTipsCents: 5500 }) },
  {
    name: 'a move to another month',
    run(services) {
      const { date, time } = buildDatedShift('2027-02-20');
      return editMarchShift(services, { date, time });
    },
  },
  { name: 'a delete', run: (services) => deleteShift(services, MARCH_SHIFT.id) },
  { name: 'the end of a shift', run: (services) => endShift(services, RUNNING_SHIFT) },
  {
    name: 'an import',
    run: (services) => commitImport(services, 'tips.csv', IMPORT_ROWS),
  },
  { name: 'a restore', run: restoreOtherData },
  { name: 'the undo of a restore', prepare: restoreOtherData, run: undoRestore },
  { name: 'an erase', run: eraseAllData },
];

const FAULTS = [
  { name: 'fails', isStored: false, endsProcess: false },
  { name: 'is stored but reports a failure', isStored: true, endsProcess: false },
  { name: 'is interrupted', isStored: false, endsProcess: true },
];

/** Returns `services` with a fault at write `faultIndex`, counted over the store and the files. */
async function injectFault(services, { isStored, endsProcess }, faultIndex) {
  const { storage, files } = services;
  const injection = { isActive: true, writeCount: 0 };

  function runWrite(write) {
    if (!injection.isActive) return write();
    const writeIndex = injection.writeCount++;
    const isFaulty = endsProcess ? writeIndex >= faultIndex : writeIndex === faultIndex;
    if (!isFaulty) return write();
    if (isStored) write();
    throw new Error(`Injected fault at write ${writeIndex}`);
  }

  const faultyServices = {
    ...services,
    storage: {
      ...storage,
      setItem: async (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItem: async (key) => runWrite(() => storage.removeItem(key)),
    },
    files: {
      ...files,
      writeBytes: (uri, bytes) => runWrite(() => files.writeBytes(uri, bytes)),
      deleteDirectory: (uri) => runWrite(() => files.deleteDirectory(uri)),
    },
  };
  faultyServices.database = await openDatabase(faultyServices);
  return { faultyServices, injection };
}

async function createInitialServices(operation) {
  let idCount = 0;
  const services = await createOpenServices({
    shifts: [FEBRUARY_SHIFT, MARCH_SHIFT],
    runningShift: RUNNING_SHIFT,
    overrides: { createId: () => `id-${idCount++}` },
  });
  await operation.prepare?.(services);
  return services;
}

/** Runs `operation` once per write that it makes, each time with `fault` at that write. */
async function runWithEachFault(operation, fault) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = await createInitialServices(operation);
    const { faultyServices, injection } = await injectFault(services, fault, faultIndex);
    const [{ status }] = await Promise.allSettled([operation.run(faultyServices)]);
    injection.isActive = false;
    if (injection.writeCount <= faultIndex) break;
    runs.push({ services, database: faultyServices.database, isConfirmed: status === 'fulfilled' });
  }
  expect(runs).not.toHaveLength(0);
  return runs;
}

async function readAfterRestart(services) {
  await deleteDiscardedData({ ...services, database: await openDatabase(services) });
  return readUserData(services);
}

beforeAll(async () => {
  const source = await createOpenServices({
    jobs: [buildJob({ name: 'Other job' })],
    shifts: [buildDatedShift('2025-06-10', { photoCount: 2 }), buildDatedShift('2027-03-16')],
  });
  backupBytes = await createBackupBytes(source);
});

describe.each(OPERATIONS)('during $name', (operation) => {
  let oldData, newData;

  beforeAll(async () => {
    const services = await createInitialServices(operation);
    oldData = await readUserData(services);
    await operation.run(services);
    newData = await readUserData(services);
    expect(newData).not.toEqual(oldData);
  });

  it.each(FAULTS)('a write that $name leaves the old data or the new', async (fault) => {
    for (const { services, isConfirmed } of await runWithEachFault(operation, fault)) {
      expect(isConfirmed ? [newData] : [oldData, newData]).toContainEqual(
        await readAfterRestart(services),
      );
    }
  });

  it.each(FAULTS.filter(({ endsProcess }) => !endsProcess))(
    'a write that $name does not lose the next save',
    async (fault) => {
      for (const { services, database } of await runWithEachFault(operation, fault)) {
        await database.commit(() => ({ savedShifts: [LATER_SHIFT] }));
        const data = await readAfterRestart(services);
        const otherShifts = data.shifts.filter(({ id }) => id !== LATER_SHIFT.id);
        expect(data.shifts).toContainEqual(LATER_SHIFT);
        expect([oldData, newData]).toContainEqual({ ...data, shifts: otherShifts });
      }
    },
  );

  it('an interruption leaves no unused generation after a restart', async () => {
    for (const { services } of await runWithEachFault(operation, { endsProcess: true })) {
      await readAfterRestart(services);
      const { current, previous } = (await openDatabase(services)).store.getState().generation;
      const expectedGenerations = previous ? [previous.generation, current] : [current];
      expect((await listStoredGenerations(services.storage)).sort()).toEqual(expectedGenerations);
    }
  });
});
