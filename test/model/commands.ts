import { FAULTS } from '@test/faultyPhone';
import {
  completeRunningShift,
  dateArbitrary,
  isDateFree,
  OPERATIONS,
} from '@test/model/operations';
import { createBackupBytes, restoreBackupBytes } from '@test/operations/backupBytes';
import fc from 'fast-check';

import { findCopyForStore } from '@/features/backup/application/findSafetyCopy';
import { deleteDiscardedData } from '@/features/backup/application/generationCleanup';
import { restoreBackup, swapGenerations } from '@/features/backup/application/restoreBackup';
import { writeSafetyCopy } from '@/features/backup/application/writeSafetyCopy';
import { publishSnapshot } from '@/features/clock/application/publishSnapshot';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { en } from '@/i18n/locales/en';
import { getZonedTime } from '@/utils/timeZone';

// The model holds the confirmed `data`, and `unconfirmed`: the results of rejected operations, which
// a restart may still find. `previous` lists what an undo of the last restore may find. The system
// holds the `phone`, and the `services` of its running process.

const WIDGET_JOB = { jobId: 'job-1', roleId: 'main', title: 'Harbor Grill' };

/** An index past the operation's last write injects no fault. */
const injectionArbitrary = fc.record({
  fault: fc.constantFrom(...FAULTS),
  faultIndex: fc.oneof(fc.nat(1), fc.nat(12), fc.nat(80)),
});

async function readData({ database }) {
  const shifts = await database.runQuery(({ shiftsByMonth }) => listAllShifts(shiftsByMonth));
  const { status, damagedMonths, damagedDocuments, jobs, runningShift } = database.store.getState();
  const tipsByDate = Object.fromEntries(shifts.map((shift) => [shift.date, shift.cashTipsCents]));
  expect([status, ...damagedMonths, ...damagedDocuments]).toEqual(['ready']);
  expect(shifts.map(({ date }) => date)).toEqual(Object.keys(tipsByDate));
  return {
    tipsByDate,
    runningDate: runningShift
      ? getZonedTime(runningShift.startMs, runningShift.timeZone).date
      : undefined,
    rateCents: jobs[0].roles[0].rates.at(-1).baseRateCents,
  };
}

/** Asserts that the process has one of `candidates`, and makes that the confirmed data. */
async function confirmData(model, system, candidates) {
  model.data = await readData(system.services);
  model.unconfirmed = [];
  expect(candidates).toContainEqual(model.data);
}

async function startProcess(system) {
  system.services = await system.phone.startProcess();
  await reconcileShiftActions(system.services);
  await deleteDiscardedData(system.services);
}

export async function restartAndVerify(model, system) {
  await startProcess(system);
  await confirmData(model, system, [model.data, ...model.unconfirmed]);
  // The check loaded every month, and the next command must meet an unloaded one.
  await startProcess(system);
}

function createCommand(name, check, run) {
  return { check, run, toString: () => name };
}

function describeInjection({ fault, faultIndex }) {
  return `(write ${faultIndex} ${fault.name})`;
}

function createOperationCommand([operation, injection]) {
  const { fault, faultIndex } = injection;
  return createCommand(
    `${operation.name} ${describeInjection(injection)}`,
    (model) => operation.canRun(model.data),
    async (model, system) => {
      const { phone, services } = system;
      const nextData = operation.getNextData(model.data);
      const { isConfirmed, writeCount } = await phone.runWithFault(fault, faultIndex, () =>
        operation.run(services, model.data),
      );
      if (!isConfirmed) model.unconfirmed.push(nextData);
      else if (writeCount > 0) await confirmData(model, system, [nextData]);
      else expect(nextData).toEqual(model.data);
      if (fault.endsProcess) await restartAndVerify(model, system);
    },
  );
}

/** A tap is confirmed by itself, so a failed reconciliation must lose nothing. */
function createLockScreenCommand([date, tapsEnd, injection]) {
  const { fault, faultIndex } = injection;
  return createCommand(
    `lock screen: start on ${date}${tapsEnd ? ' and end' : ''} ${describeInjection(injection)}`,
    (model) => isDateFree(model.data, date),
    async (model, system) => {
      const { phone, services } = system;
      const { clock, shiftActivity } = services;
      await publishSnapshot(services, WIDGET_JOB, en.activity.labels);
      const startedData = { ...model.data, runningDate: model.data.runningDate ?? date };
      clock.setNow(`${startedData.runningDate} 09:00`);
      shiftActivity.lockScreen.tapStart();
      clock.setNow(`${startedData.runningDate} 17:00`);
      const isEnded = tapsEnd || model.data.runningDate !== undefined;
      if (isEnded) shiftActivity.lockScreen.tapEnd();

      await phone.runWithFault(fault, faultIndex, () => reconcileShiftActions(services));
      if (fault.endsProcess && model.unconfirmed.length === 0) await startProcess(system);
      else await reconcileShiftActions(services);
      await confirmData(model, system, [isEnded ? completeRunningShift(startedData) : startedData]);
    },
  );
}

async function switchWithFault(model, system, { fault, faultIndex }, candidates, switchRecords) {
  const getGeneration = () => system.services.database.store.getState().generation.current;
  const oldGeneration = getGeneration();
  const oldCandidates = [model.data, ...model.unconfirmed];
  const { isConfirmed } = await system.phone.runWithFault(fault, faultIndex, switchRecords);
  await startProcess(system);
  const isSwitched = isConfirmed || getGeneration() !== oldGeneration;
  if (isSwitched) model.previous = oldCandidates;
  await confirmData(model, system, isSwitched ? candidates : oldCandidates);
}

function createRestoreCommand(injection) {
  return createCommand(
    `restore ${describeInjection(injection)}`,
    (model) => model.backup !== undefined,
    (model, system) =>
      switchWithFault(model, system, injection, [model.backup.data], () =>
        restoreBackupBytes(system.services, model.backup.bytes),
      ),
  );
}

function createUndoCommand(injection) {
  return createCommand(
    `undo the restore ${describeInjection(injection)}`,
    (model) => model.previous !== undefined,
    (model, system) =>
      switchWithFault(model, system, injection, model.previous, () =>
        swapGenerations(system.services),
      ),
  );
}

async function backUp(model, { services }) {
  model.backup = { data: model.data, bytes: await createBackupBytes(services) };
}

async function loseStoreAndRecover(model, system) {
  await writeSafetyCopy(system.services);
  system.phone.loseStore();
  await startProcess(system);
  await restoreBackup(system.services, await findCopyForStore(system.services));
  model.previous = undefined;
  await confirmData(model, system, [model.data]);
}

export const COMMANDS = [
  ...OPERATIONS.map((operation) =>
    fc.tuple(operation, injectionArbitrary).map(createOperationCommand),
  ),
  fc.tuple(dateArbitrary, fc.boolean(), injectionArbitrary).map(createLockScreenCommand),
  injectionArbitrary.map(createRestoreCommand),
  injectionArbitrary.map(createUndoCommand),
  ...[backUp, loseStoreAndRecover, restartAndVerify].map((run) =>
    fc.constant(createCommand(run.name, () => true, run)),
  ),
];
