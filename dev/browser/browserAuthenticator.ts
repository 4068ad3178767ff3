import type { Authenticator } from '@/features/lock/domain/authenticator.types';

/** The browser's confirm dialog replaces the biometric prompt. A browser has no app switcher. */
export function createBrowserAuthenticator(): Authenticator {
  return {
    authenticate: async ({ promptMessage }) =>
      window.confirm(promptMessage) ? 'success' : 'cancelled',
    setAppSwitcherHidden: () => undefined,
  };
}
