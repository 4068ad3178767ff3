import { buildRunningShift } from '@test/builders/shifts';
import { readStoredRecords } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { defineTask } from 'expo-task-manager';

import { registerReconcileTask } from './reconcileTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));

it('opens the database and saves a queued End with no React tree mounted', async () => {
  const runningShift = buildRunningShift();
  const services = await createTestServices({ runningShift });
  services.shiftActivity.lockScreen.tapEnd({ shiftId: runningShift.id, jobId: 'job-1' });
  registerReconcileTask(services);
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();

  expect(await readStoredRecords(services)).toMatchObject({
    runningShift: null,
    shifts: [{ id: runningShift.id }],
  });
});
