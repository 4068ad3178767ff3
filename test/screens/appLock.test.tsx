import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { createFakeAuthenticator } from '@test/authenticator.fake';
import { createFakeLifecycle } from '@test/lifecycle.fake';
import { renderApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

// Queries skip what is hidden from screen readers, unless they set includeHiddenElements.

const LOCK_TITLE = 'Shiftjar is locked';

function renderAppWithLock(promptResult, overrides = {}) {
  return renderApp({
    settings: { lockEnabled: true },
    overrides: { authenticator: createFakeAuthenticator(promptResult), ...overrides },
  });
}

/** Leaves the app, returns to it and cancels the prompt. */
async function lockApp({ authenticator, lifecycle }) {
  authenticator.authenticate.mockResolvedValueOnce('cancelled');
  await flushUpdates(() => lifecycle.setStatus('background'));
  await flushUpdates(() => lifecycle.setStatus('active'));
}

describe('at launch', () => {
  it('opens after one successful prompt, without a tap', async () => {
    const { authenticator } = await renderAppWithLock('success');

    expect(authenticator.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Start shift')).toBeOnTheScreen();
  });

  it('hides the content from screen readers after a cancelled prompt', async () => {
    await renderAppWithLock('cancelled');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('shows an error when authentication fails', async () => {
    await renderAppWithLock('failed');

    expect(screen.getByText(/^Your phone couldn’t confirm/)).toBeOnTheScreen();
  });

  it('opens with a notice on a phone that has no passcode', async () => {
    await renderAppWithLock('noPasscode');

    expect(screen.getByLabelText('Start shift')).toBeOnTheScreen();
    expect(screen.getByText(/^The app lock needs a passcode/)).toBeOnTheScreen();
  });

  it('does not prompt while a widget action runs the app in the background', async () => {
    const lifecycle = createFakeLifecycle();
    lifecycle.setStatus('background');

    const { authenticator } = await renderAppWithLock('success', { lifecycle });

    expect(authenticator.authenticate).not.toHaveBeenCalled();
  });
});

describe('after unlocking', () => {
  let services;
  beforeEach(async () => {
    services = await renderAppWithLock('success');
  });

  it('locks on return from the background', async () => {
    await lockApp(services);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('hides the content in the app switcher', async () => {
    await flushUpdates(() => services.lifecycle.setStatus('inactive'));

    expect(screen.queryByLabelText('Start shift')).not.toBeOnTheScreen();
  });

  it('keeps a half-filled editor', async () => {
    await pressControl('Add a shift');
    await enterText('Cash tips', '42.5');
    await lockApp(services);

    await pressControl('Unlock');

    expect(screen.getByLabelText('Cash tips')).toHaveDisplayValue('42.5');
  });

  it('covers an open sheet inside the sheet’s own window', async () => {
    await pressControl('Settings');
    await pressControl(/^Theme/);

    await lockApp(services);

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText(LOCK_TITLE, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps a covered sheet open when Android’s back button is pressed', async () => {
    await pressControl('Settings');
    await pressControl(/^Theme/);
    await lockApp(services);

    fireEvent(screen.getByText('Dark', { includeHiddenElements: true }), 'requestClose');
    await pressControl('Unlock');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
  });
});

describe('the switch in Settings', () => {
  it.each([
    { lockEnabled: false, promptResult: 'success', expected: true },
    { lockEnabled: false, promptResult: 'cancelled', expected: false },
    { lockEnabled: false, promptResult: 'noPasscode', expected: false },
    { lockEnabled: true, promptResult: 'success', expected: false },
    { lockEnabled: true, promptResult: 'failed', expected: true },
    { lockEnabled: true, promptResult: 'noPasscode', expected: false },
  ])(
    'takes lockEnabled from $lockEnabled to $expected when the prompt returns $promptResult',
    async ({ lockEnabled, promptResult, expected }) => {
      const services = await renderApp({ settings: { lockEnabled } });
      await pressControl('Settings');
      services.authenticator.authenticate.mockResolvedValue(promptResult);

      await pressControl(/^App lock/);

      expect((await readStoredRecords(services)).settings.lockEnabled).toBe(expected);
    },
  );

  it('restores the app switcher preview when it is turned off', async () => {
    const { authenticator } = await renderAppWithLock('success');
    await pressControl('Settings');

    await pressControl(/^App lock/);

    expect(authenticator.setAppSwitcherHidden.mock.calls).toEqual([[true], [false]]);
  });
});
