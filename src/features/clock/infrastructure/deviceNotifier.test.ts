import * as Notifications from 'expo-notifications';

import { createFakeFiles } from '../../../../dev/files.fake';
import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => {
  const phone = { requests: new Map(), lastResponse: null };
  return {
    phone,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...phone.requests.values()],
    scheduleNotificationAsync: jest.fn(async (request) =>
      phone.requests.set(request.identifier, request),
    ),
    cancelScheduledNotificationAsync: async (identifier) => phone.requests.delete(identifier),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => (phone.lastResponse = null),
  };
});
jest.mock('./shiftActivityModule', () => ({ loadShiftActivityModule: () => ({}) }));

const { phone, getPermissionsAsync, requestPermissionsAsync } = Notifications;
const DENIED = { granted: false, status: 'denied' };
const GRANTED = { granted: true, status: 'granted' };
let files;
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  phone.requests.clear();
  getPermissionsAsync.mockResolvedValue(DENIED);
  requestPermissionsAsync.mockResolvedValue(DENIED);
  files = createFakeFiles();
  notifier = createDeviceNotifier(files);
});

describe('requestPermission', () => {
  it('prompts on a new install although Android reports "denied"', async () => {
    requestPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await notifier.requestPermission()).toBe(true);
  });

  it('does not prompt again after a refusal and a restart', async () => {
    await notifier.requestPermission();
    await createDeviceNotifier(files).requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('prompts again after a reinstall, which restores no file', async () => {
    await notifier.requestPermission();
    await createDeviceNotifier(createFakeFiles()).requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(2);
  });

  it('reports a permission that was granted in the system settings after a refusal', async () => {
    await notifier.requestPermission();

    getPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await notifier.requestPermission()).toBe(true);
  });
});

describe('replaceReminders', () => {
  function scheduleAt(fireTimesMs, title = 'Log your tips') {
    const reminders = fireTimesMs.map((fireAtMs) => ({ fireAtMs, title, body: '', data: {} }));
    return notifier.replaceReminders(reminders, 'Reminders');
  }

  it('cancels a reminder that is not in the new list', async () => {
    await scheduleAt([1000, 2000]);
    await scheduleAt([2000, 3000]);

    expect([...phone.requests.values()].map(({ trigger }) => trigger.date)).toEqual([2000, 3000]);
  });

  it('schedules an unchanged reminder once', async () => {
    await scheduleAt([1000]);
    await scheduleAt([1000]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('replaces a reminder whose language changed', async () => {
    await scheduleAt([1000]);
    await scheduleAt([1000], 'Anota tus propinas');

    expect([...phone.requests.values()]).toMatchObject([
      { content: { title: 'Anota tus propinas' } },
    ]);
  });

  it('keeps the stale-shift notification, which iOS lists too', async () => {
    phone.requests.set('stale-shift-reminder', { identifier: 'stale-shift-reminder' });

    await scheduleAt([]);

    expect([...phone.requests.keys()]).toEqual(['stale-shift-reminder']);
  });
});

it('passes the tap that launched the app to the first listener only', () => {
  phone.lastResponse = { notification: { request: { content: { data: { kind: 'tips' } } } } };
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ kind: 'tips' }]]);
});
