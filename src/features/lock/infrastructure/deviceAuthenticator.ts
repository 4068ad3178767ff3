import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { logError } from '@/core/errorLog';

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '../domain/authenticator.types';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

async function showPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  // isEnrolledAsync would be false on a phone that has a passcode and no biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
  // Android refuses every new prompt while an earlier request has no result.
  if (Platform.OS === 'android') await cancelAuthenticate();

  const result = await authenticateAsync({ ...prompt, requireConfirmation: false });
  if (result.success) return 'success';
  return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

/** On Android this sets FLAG_SECURE, which also blocks screenshots. */
function setScreenProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const deviceAuthenticator: Authenticator = {
  authenticate: (prompt) =>
    showPrompt(prompt).catch((error: unknown) => {
      logError('authenticate', error);
      return 'failed';
    }),
  setAppSwitcherHidden(isHidden) {
    // Android rejects the call when the activity is destroyed, and there is then no preview.
    setScreenProtection(isHidden).catch((error: unknown) => logError('setScreenProtection', error));
  },
};
