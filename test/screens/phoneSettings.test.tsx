import { flushUpdates, pressControl } from '@test/actions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

afterEach(() => jest.restoreAllMocks());

/** Android has no data for a pair such as `fr-US`, and by default falls back to the phone's locale. */
function mockAndroidDateFormat(unknownLocale, phoneLocale) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    const isUnmatched = locale === unknownLocale && options.localeMatcher !== 'lookup';
    return new DateTimeFormat(isUnmatched ? phoneLocale : locale, options);
  });
}

it.each([
  ['fr', 'en-US', /vendredi 19 mars/i],
  ['en', 'th-TH', /Friday, March 19/],
])('shows dates in %s on an Android phone set to %s', async (language, languageTag, expected) => {
  const regionCode = languageTag.slice(-2);
  mockAndroidDateFormat(`${language}-${regionCode}`, languageTag);

  await renderApp({ settings: { language }, deviceLocale: { languageTag, regionCode } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['GMT+05:30', '2027-03-19T12:30Z'],
  ['GMT-0330', '2027-03-19T21:30Z'],
])('clocks in at 6 PM on a phone whose zone is %s', async (timeZone, expected) => {
  const { database } = await renderApp({ timeZone, now: '2027-03-19 18:00' });

  await pressControl('Start shift');

  expect(database.store.getState().runningShift.startMs).toBe(Date.parse(expected));
});

it('follows a change to 24-hour time on return to the foreground', async () => {
  const deviceLocale = { uses24HourClock: false };
  const { lifecycle } = await renderApp({ deviceLocale, now: '2027-03-19 18:00' });
  await pressControl('Start shift');

  deviceLocale.uses24HourClock = true;
  await flushUpdates(() => lifecycle.setStatus('active'));

  expect(screen.getByText(/18:00/)).toBeOnTheScreen();
});

it("passes the app's theme to native dialogs", async () => {
  const { setNativeTheme } = await renderApp({ settings: { themeMode: 'dark' } });

  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

describe('with the lock-screen timer turned off', () => {
  const MESSAGE = /^The lock-screen timer is off/;
  let services;

  function setTimerAllowed(isAllowed) {
    services.shiftActivity.lockScreen.setTimerAllowed(isAllowed);
    return flushUpdates(() => services.lifecycle.setStatus('active'));
  }

  beforeEach(async () => {
    services = await renderApp();
    await setTimerAllowed(false);
  });

  it('says nothing while no shift runs', () => {
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it("links to the phone's settings during a shift", async () => {
    await pressControl('Start shift');

    await pressControl('Open phone settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['allowed', () => setTimerAllowed(true)],
    ['dismissed', () => pressControl('Got it')],
  ])('removes the notice once it is %s', async (_, respond) => {
    await pressControl('Start shift');

    await respond();

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
