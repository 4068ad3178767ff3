import type { AuthenticationResult } from './authenticator.types';

/** How long a system sheet may keep the app in the background before the app locks. */
export const SYSTEM_UI_TIMEOUT_MS = 60_000;

interface LockState {
  /** Every phase but `unlocked` is locked. Only `promptDue` opens the prompt without a tap. */
  phase: 'unlocked' | 'promptDue' | 'authenticating' | 'cancelled' | 'failed';
  appStatus: 'active' | 'inactive' | 'background';
  /** When the `SYSTEM_UI_TIMEOUT_MS` of an unlocked app in the background started. */
  timeoutStartMs?: number;
}

type LockEvent =
  | { type: 'active'; nowMs: number }
  | { type: 'inactive' }
  | { type: 'background'; nowMs: number; isLockEnabled: boolean; isCausedBySystemUi: boolean }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; nowMs: number; result: AuthenticationResult };

export function createLockState(isLockEnabled: boolean): LockState {
  return { phase: isLockEnabled ? 'promptDue' : 'unlocked', appStatus: 'inactive' };
}

/** A clock that was set back counts as expired. */
function hasTimeoutExpired({ timeoutStartMs }: LockState, nowMs: number): boolean {
  if (timeoutStartMs === undefined) return false;
  return nowMs < timeoutStartMs || nowMs - timeoutStartMs > SYSTEM_UI_TIMEOUT_MS;
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'active':
      return {
        phase: hasTimeoutExpired(state, event.nowMs) ? 'promptDue' : state.phase,
        appStatus: 'active',
      };

    // The Face ID prompt makes the app inactive, so locking here would loop.
    case 'inactive':
      return { ...state, appStatus: 'inactive' };

    case 'background':
      // Android's passcode screen sends the app to the background, so a new prompt would loop.
      if (!event.isLockEnabled || state.phase === 'authenticating') {
        return { ...state, appStatus: 'background' };
      }
      if (state.phase === 'unlocked' && event.isCausedBySystemUi) {
        return {
          ...state,
          appStatus: 'background',
          timeoutStartMs: state.timeoutStartMs ?? event.nowMs,
        };
      }
      return { phase: 'promptDue', appStatus: 'background' };

    case 'promptOpened':
      return { ...state, phase: 'authenticating' };

    case 'promptClosed':
      if (event.result === 'cancelled' || event.result === 'failed') {
        return state.phase === 'unlocked' ? state : { ...state, phase: event.result };
      }
      return {
        ...state,
        phase: 'unlocked',
        timeoutStartMs: state.appStatus === 'background' ? event.nowMs : undefined,
      };
  }
}
