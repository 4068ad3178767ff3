import { createInMemoryNotifier } from '../dev/notifier.fake';

/** Records its calls. `getReminder` returns the stale-shift reminder that is still scheduled. */
export function createFakeNotifier({ isPermissionGranted = true } = {}) {
  let scheduledReminder;
  return {
    ...createInMemoryNotifier(isPermissionGranted),
    requestPermission: jest.fn(async () => isPermissionGranted),
    schedule: jest.fn(async (reminder) => {
      scheduledReminder = reminder;
    }),
    cancel: jest.fn(async () => {
      scheduledReminder = undefined;
    }),
    getReminder: () => scheduledReminder,
  };
}
