import { createLockState, reduceLockState, SYSTEM_UI_TIMEOUT_MS } from './lockState';

const UNLOCKED_STATE = { phase: 'unlocked', appStatus: 'active' };
const AUTHENTICATING_STATE = { phase: 'authenticating', appStatus: 'active' };

const ACTIVE = { type: 'active', nowMs: 0 };
const INACTIVE = { type: 'inactive' };
const BACKGROUND = { type: 'background', nowMs: 0, isLockEnabled: true, isCausedBySystemUi: false };
const SYSTEM_UI_BACKGROUND = { ...BACKGROUND, isCausedBySystemUi: true };
const ACTIVE_AFTER_TIMEOUT = { type: 'active', nowMs: SYSTEM_UI_TIMEOUT_MS + 1 };
const SUCCESS = { type: 'promptClosed', nowMs: 0, result: 'success' };
const CANCELLED = { ...SUCCESS, result: 'cancelled' };

function getPhaseAfter(state, events) {
  return events.reduce(reduceLockState, state).phase;
}

it('stays unlocked after the background when the lock is off', () => {
  const events = [{ ...BACKGROUND, isLockEnabled: false }, ACTIVE];

  expect(getPhaseAfter(createLockState(false), events)).toBe('unlocked');
});

describe('while the prompt is open', () => {
  it.each([
    ['Face ID succeeds', [INACTIVE, SUCCESS, ACTIVE]],
    ['Android’s passcode screen succeeds before the app is active', [BACKGROUND, SUCCESS, ACTIVE]],
    ['Android’s passcode screen succeeds after the app is active', [BACKGROUND, ACTIVE, SUCCESS]],
  ])('unlocks when %s', (_description, events) => {
    expect(getPhaseAfter(AUTHENTICATING_STATE, events)).toBe('unlocked');
  });

  it.each([
    ['Face ID', [INACTIVE, CANCELLED, ACTIVE]],
    ['Android’s passcode screen', [BACKGROUND, CANCELLED, ACTIVE]],
  ])('does not prompt again after %s is cancelled', (_description, events) => {
    expect(getPhaseAfter(AUTHENTICATING_STATE, events)).toBe('cancelled');
  });

  it('prompts again when the app stays in the background after a success', () => {
    expect(getPhaseAfter(AUTHENTICATING_STATE, [BACKGROUND, SUCCESS, ACTIVE_AFTER_TIMEOUT])).toBe(
      'promptDue',
    );
  });

  it('prompts again when the user cancels, leaves and returns', () => {
    expect(getPhaseAfter(AUTHENTICATING_STATE, [CANCELLED, BACKGROUND, ACTIVE])).toBe('promptDue');
  });
});

describe('in the background behind system UI', () => {
  it('stays unlocked until the timeout', () => {
    const events = [SYSTEM_UI_BACKGROUND, { ...ACTIVE, nowMs: SYSTEM_UI_TIMEOUT_MS }];

    expect(getPhaseAfter(UNLOCKED_STATE, events)).toBe('unlocked');
  });

  it('locks after the timeout', () => {
    expect(getPhaseAfter(UNLOCKED_STATE, [SYSTEM_UI_BACKGROUND, ACTIVE_AFTER_TIMEOUT])).toBe(
      'promptDue',
    );
  });

  it('locks when the clock was set back', () => {
    expect(getPhaseAfter(UNLOCKED_STATE, [SYSTEM_UI_BACKGROUND, { ...ACTIVE, nowMs: -1 }])).toBe(
      'promptDue',
    );
  });

  it('clears the timeout on return', () => {
    const events = [SYSTEM_UI_BACKGROUND, ACTIVE, INACTIVE, ACTIVE_AFTER_TIMEOUT];

    expect(getPhaseAfter(UNLOCKED_STATE, events)).toBe('unlocked');
  });
});
