export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface Authenticator {
  /** Asks for biometrics, with the phone's passcode as the fallback. It never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  setAppSwitcherHidden(isHidden: boolean): void;
}
