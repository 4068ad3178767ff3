import { PLATFORMS } from '@test/asyncStorage.fake';
import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildRunningShift } from '@test/builders/shifts';
import { createFaultyPhone, FAULTS } from '@test/faultyPhone';
import { createBackupBytes, restoreBackupBytes } from '@test/operations/backupBytes';
import { importCsv } from '@test/operations/csvImport';
import { readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { listStoredGenerations } from '@/database/generations';
import { eraseAllData } from '@/features/backup/application/eraseAllData';
import { deleteDiscardedData } from '@/features/backup/application/generationCleanup';
import { swapGenerations } from '@/features/backup/application/restoreBackup';
import { endShift } from '@/features/clock/application/endActions';
import { deleteShift, saveShift } from '@/features/shifts/application/shiftActions';

const FEBRUARY_SHIFT = buildDatedShift('2027-02-10');
const MARCH_SHIFT = buildDatedShift('2027-03-15', { photoCount: 1 });
/** With it, March's value is over the 1,024 characters at which iOS moves it to a file. */
const OTHER_MARCH_SHIFT = buildDatedShift('2027-03-16');
const LATER_SHIFT = buildDatedShift('2027-03-01');
const RUNNING_SHIFT = buildRunningShift();
const IMPORT_CSV = 'Date,Hours\n2025-03-13,8\n2027-02-14,8\n2027-03-02,8';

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
    run: (services) => importCsv(services, IMPORT_CSV),
  },
  { name: 'a restore', run: restoreOtherData },
  { name: 'the undo of a restore', prepare: restoreOtherData, run: swapGenerations },
  { name: 'an erase', run: eraseAllData },
];

async function createInitialPhone(platform, operation) {
  let idCount = 0;
  const phone = await createFaultyPhone(platform, {
    shifts: [FEBRUARY_SHIFT, MARCH_SHIFT, OTHER_MARCH_SHIFT],
    runningShift: RUNNING_SHIFT,
    overrides: { createId: () => `id-${idCount++}` },
  });
  await operation.prepare?.(await phone.startProcess());
  return phone;
}

/** Runs `operation` once per write that it makes, each time with `fault` at that write. */
async function runWithEachFault(platform, operation, fault) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const phone = await createInitialPhone(platform, operation);
    const services = await phone.startProcess();
    const { wasInjected, isConfirmed } = await phone.runWithFault(fault, faultIndex, () =>
      operation.run(services),
    );
    if (!wasInjected) break;
    runs.push({ phone, database: services.database, isConfirmed });
  }
  expect(runs).not.toHaveLength(0);
  return runs;
}

async function readAfterRestart(phone) {
  await deleteDiscardedData(await phone.startProcess());
  return readUserData(await phone.startProcess());
}

beforeAll(async () => {
  const source = await createOpenServices({
    jobs: [buildJob({ name: 'Other job' })],
    shifts: [buildDatedShift('2025-06-10', { photoCount: 2 }), buildDatedShift('2027-03-16')],
  });
  backupBytes = await createBackupBytes(source);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(OPERATIONS)('during $name', (operation) => {
    let oldData, newData;

    beforeAll(async () => {
      const phone = await createInitialPhone(platform, operation);
      oldData = await readAfterRestart(phone);
      await operation.run(await phone.startProcess());
      newData = await readAfterRestart(phone);
      expect(newData).not.toEqual(oldData);
    });

    it.each(FAULTS)('a write that $name leaves the old data or the new', async (fault) => {
      for (const { phone, isConfirmed } of await runWithEachFault(platform, operation, fault)) {
        expect(isConfirmed ? [newData] : [oldData, newData]).toContainEqual(
          await readAfterRestart(phone),
        );
      }
    });

    it.each(FAULTS.filter(({ endsProcess }) => !endsProcess))(
      'a write that $name does not lose the next save',
      async (fault) => {
        for (const { phone, database } of await runWithEachFault(platform, operation, fault)) {
          await database.commit(() => ({ savedShifts: [LATER_SHIFT] }));
          const data = await readAfterRestart(phone);
          const otherShifts = data.shifts.filter(({ id }) => id !== LATER_SHIFT.id);
          expect(data.shifts).toContainEqual(LATER_SHIFT);
          expect([oldData, newData]).toContainEqual({ ...data, shifts: otherShifts });
        }
      },
    );

    it('an interruption leaves no unused generation after a restart', async () => {
      for (const { phone } of await runWithEachFault(platform, operation, { endsProcess: true })) {
        await readAfterRestart(phone);
        const { database, storage } = await phone.startProcess();
        const { current, previous } = database.store.getState().generation;
        const expectedGenerations = previous ? [previous.generation, current] : [current];
        expect(new Set(await listStoredGenerations(storage))).toEqual(new Set(expectedGenerations));
      }
    });
  });
});
