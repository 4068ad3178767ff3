import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createTestServices } from '@test/testServices';
import { act, render, renderHook } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { LockProvider } from '@/components/lock/LockProvider';
import { useAppLock } from '@/features/lock/application/useAppLock';
import { deviceAuthenticator } from '@/features/lock/infrastructure/deviceAuthenticator';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { DeviceDateTimePicker } from '@/services/infrastructure/DeviceDateTimePicker';
import { ServicesContext } from '@/services/ServicesContext';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

/** Creates the providers of an app with the lock on and the phone's authenticator. */
async function createProviders() {
  const services = await createTestServices({
    settings: { lockEnabled: true },
    overrides: { authenticator: deviceAuthenticator },
  });
  await services.database.open();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <LocaleProvider>{children}</LocaleProvider>
    </ServicesContext>
  );
  return { services, wrapper };
}

function waitForLaunchPrompt() {
  return act(async () => {});
}

async function renderAppLock() {
  const { services, wrapper } = await createProviders();
  const { result } = renderHook(useAppLock, { wrapper });
  await waitForLaunchPrompt();
  return { services, result };
}

function showSystemUi({ systemUi, lifecycle }, appStatus) {
  return systemUi.track(async () => {
    await act(async () => lifecycle.setStatus(appStatus));
    await act(async () => lifecycle.setStatus('active'));
  });
}

it('prompts with the passcode fallback on a phone without biometrics', async () => {
  await renderAppLock();

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.not.objectContaining({ disableDeviceFallback: true }),
  );
});

it('unlocks on a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  const error = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });
  authenticateAsync.mockResolvedValue({ success: false, error });

  const { result } = await renderAppLock();

  expect(result.current.isLocked).toBe(false);
});

it.each([
  ['user_cancel', false],
  ['lockout', true],
])('stays locked after the error %s, with hasFailed %s', async (error, hasFailed) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  const { result } = await renderAppLock();

  expect(result.current).toMatchObject({ isLocked: true, hasFailed });
});

it('stays locked when the prompt rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  const { result } = await renderAppLock();

  expect(result.current).toMatchObject({ isLocked: true, hasFailed: true });
});

it('turns on the platform’s app switcher protection', async () => {
  await renderAppLock();

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalledTimes(1);
});

it('does not prompt again after a camera permission prompt, a picker or the share sheet', async () => {
  const { services } = await renderAppLock();

  await showSystemUi(services, Platform.select({ ios: 'inactive', android: 'background' }));

  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  it('prompts again when the user leaves the app with the share sheet open', async () => {
    const { services } = await renderAppLock();

    await showSystemUi(services, 'background');

    expect(authenticateAsync).toHaveBeenCalledTimes(2);
  });
}

if (Platform.OS === 'android') {
  async function leaveAppWithPickerOpen() {
    const { services, wrapper } = await createProviders();
    render(
      <LockProvider>
        <DeviceDateTimePicker mode="time" value={{ date: '2027-03-19', minuteOfDay: 0 }} />
      </LockProvider>,
      { wrapper },
    );
    await waitForLaunchPrompt();
    await act(async () => services.lifecycle.setStatus('background'));
    return services;
  }

  it('does not dismiss a time picker dialog in the background', async () => {
    await leaveAppWithPickerOpen();

    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
  });

  it('dismisses a time picker dialog when the app returns locked', async () => {
    const services = await leaveAppWithPickerOpen();

    await act(async () => services.lifecycle.setStatus('active'));

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });
}
