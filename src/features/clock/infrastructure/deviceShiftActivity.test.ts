import { createOpenServices } from '@test/testServices';

import { TRANSLATIONS } from '@/i18n/translator';

import { reconcileShiftActions } from '../application/reconcileShiftActions';

async function startFromVersion1Snapshot(role) {
  const services = await createOpenServices();
  await services.shiftActivity.writeSnapshot({
    startJob: { jobId: 'job-1', role, title: 'Harbor Grill' },
    staleAfterMs: 43_200_000,
    labels: TRANSLATIONS.en.activity.labels,
  });
  services.shiftActivity.lockScreen.tapStart();
  return services;
}

it.each([
  ['Bar', 'name:Bar'],
  [undefined, 'main'],
])('reads the role %s of a version 1 snapshot as %s', async (role, expectedRoleId) => {
  const { shiftActivity } = await startFromVersion1Snapshot(role);

  expect((await shiftActivity.readSnapshot()).startJob.roleId).toBe(expectedRoleId);
});

it('keeps showing a shift started from a version 1 snapshot after the queue is emptied', async () => {
  const services = await startFromVersion1Snapshot(undefined);

  await reconcileShiftActions(services);

  expect(services.shiftActivity.lockScreen.getShift()).toMatchObject({ jobId: 'job-1' });
});
