/** Records its calls. `getReminder` returns the reminder that is still scheduled. */
export function createFakeNotifier({ isPermissionGranted = true } = {}) {
  let scheduledReminder;
  return {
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
