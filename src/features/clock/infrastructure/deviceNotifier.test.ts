import { createFakeStorage } from '@test/storage.fake';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('./shiftActivityModule', () => ({ loadShiftActivityModule: () => ({}) }));

const DENIED = { granted: false, status: 'denied' };
const GRANTED = { granted: true, status: 'granted' };

beforeEach(() => {
  jest.clearAllMocks();
  getPermissionsAsync.mockResolvedValue(DENIED);
  requestPermissionsAsync.mockResolvedValue(DENIED);
});

it('prompts on a new install although Android reports "denied"', async () => {
  requestPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await createDeviceNotifier(createFakeStorage()).requestPermission()).toBe(true);
});

it('does not prompt again after a refusal and a restart', async () => {
  const storage = createFakeStorage();

  await createDeviceNotifier(storage).requestPermission();
  await createDeviceNotifier(storage).requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reports a permission that was granted in the system settings after a refusal', async () => {
  const notifier = createDeviceNotifier(createFakeStorage());
  await notifier.requestPermission();

  getPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await notifier.requestPermission()).toBe(true);
});
