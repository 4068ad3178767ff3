import { buildRunningShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createFakeNotifier } from '@test/notifier.fake';
import { createOpenServices } from '@test/testServices';

import { en } from '@/i18n/locales/en';

import { updateReminder } from './updateReminder';

const runningShift = buildRunningShift({ start: '2027-03-19 17:00' });

async function getNotifierAfterUpdate({ appStatus = 'active', ...options }) {
  const services = await createOpenServices(options);
  services.lifecycle.setStatus(appStatus);
  await updateReminder(services, en.activity.labels);
  return services.notifier;
}

it('schedules "Open to confirm." 12 hours after the start', async () => {
  const notifier = await getNotifierAfterUpdate({ runningShift });

  expect(notifier.getReminder()).toMatchObject({
    fireAtMs: parseInstant('2027-03-20 05:00'),
    body: 'Open to confirm.',
  });
});

it('schedules nothing when the permission is refused', async () => {
  const overrides = { notifier: createFakeNotifier({ isPermissionGranted: false }) };

  const notifier = await getNotifierAfterUpdate({ runningShift, overrides });

  expect(notifier.getReminder()).toBeUndefined();
});

it('schedules nothing for a shift that is already past 12 hours', async () => {
  const notifier = await getNotifierAfterUpdate({ runningShift, now: '2027-03-20 06:00' });

  expect(notifier.getReminder()).toBeUndefined();
});

it.each([
  ['no shift is running', {}],
  ['the app is in the background', { runningShift, appStatus: 'background' }],
])('does not request the permission while %s', async (_description, options) => {
  const notifier = await getNotifierAfterUpdate(options);

  expect(notifier.requestPermission).not.toHaveBeenCalled();
});
