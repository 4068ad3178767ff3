import {
  flushUpdates,
  pickDateOrTime,
  pressControl,
  pressControlTwice,
} from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

it('keeps a running shift across a restart', async () => {
  const services = await renderApp({ now: '2027-03-19 17:00' });
  await pressControl('Start shift');

  await restartApp(services, () => services.clock.setNow('2027-03-19 20:30'));

  expect(screen.getByRole('timer')).toHaveTextContent('3:30:00');
});

it('starts one shift when Start is tapped twice quickly', async () => {
  const createId = jest.fn().mockReturnValueOnce('first').mockReturnValue('second');
  const services = await renderApp({ overrides: { createId } });

  await pressControlTwice('Start shift');

  expect(await readStoredRecords(services)).toMatchObject({
    runningShift: { id: 'first' },
    shifts: [],
  });
});

it('starts in the chosen role', async () => {
  const rates = ['Server', 'Bar'].map((role) => ({
    role,
    effectiveFrom: '2027-01-01',
    baseRateCents: 2000,
  }));
  const services = await renderApp({ jobs: [buildJob({ rates })] });

  await pressControl('Bar');
  await pressControl('Start shift');

  expect((await readStoredRecords(services)).runningShift.roleId).toBe('name:Bar');
});

it('counts a break that has run for 12 minutes', async () => {
  const { clock } = await renderApp({ now: '2027-03-19 20:00', runningShift: buildRunningShift() });

  await pressControl('Start break');
  await flushUpdates(() => clock.setNow('2027-03-19 20:12'));

  expect(screen.getByText('1 break (12 min)')).toBeOnTheScreen();
});

it('ends the break when End is tapped during it', async () => {
  const services = await renderApp({ now: '2027-03-19 22:00', runningShift: buildRunningShift() });
  await pressControl('Start break');
  await flushUpdates(() => services.clock.setNow('2027-03-19 22:30'));

  await pressControl('End shift');

  const { shifts } = await readStoredRecords(services);
  expect(shifts[0].time.breaks).toEqual([
    {
      startMs: parseInstant('2027-03-19 22:00'),
      endMs: parseInstant('2027-03-19 22:30'),
      paid: false,
    },
  ]);
});

it('keeps the shift running and says why when End cannot be stored', async () => {
  const services = await renderApp({ runningShift: buildRunningShift() });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressControl('End shift');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('asks before a backdated start resolves to yesterday', async () => {
  const services = await renderApp({ now: '2027-03-19 01:00' });

  await pickDateOrTime('I started at…', '22:00');
  await pressControl('Yes, yesterday');

  expect((await readStoredRecords(services)).runningShift.startMs).toBe(
    parseInstant('2027-03-18 22:00'),
  );
});

it('refuses a backdated start that overlaps a saved shift', async () => {
  const lunchShift = buildShift({ start: '2027-03-19 11:00', end: '2027-03-19 15:00' });
  await renderApp({ now: '2027-03-19 18:00', shifts: [lunchShift] });

  await pickDateOrTime('I started at…', '14:00');

  expect(screen.getByText(/^You already have a shift/)).toBeOnTheScreen();
  expect(screen.getByText('No shift running.')).toBeOnTheScreen();
});

it('shows a Los Angeles shift at its own date and time on a phone in New York', async () => {
  const shift = buildShift({
    start: '2027-01-31 22:00',
    end: '2027-02-01 02:00',
    timeZone: 'America/Los_Angeles',
  });

  await renderApp({ now: '2027-02-02 12:00', timeZone: 'America/New_York', shifts: [shift] });

  expect(screen.getByLabelText(/^Sun, Jan 31, 10:00 PM – 2:00 AM/)).toBeOnTheScreen();
});

it('asks about a forgotten End once the clock has run for 12 hours', async () => {
  const runningShift = buildRunningShift({ start: '2027-03-19 17:00' });

  await renderApp({ now: '2027-03-20 05:00', runningShift });

  expect(screen.getByText(/Did you forget to end this shift/)).toBeOnTheScreen();
});

describe('a clock left running from Monday to Wednesday', () => {
  const options = {
    now: '2027-03-17 10:00',
    runningShift: buildRunningShift({ start: '2027-03-15 17:00' }),
  };

  async function endOnMondayAt(time) {
    await pressControl('I ended at…');
    await pickDateOrTime(/^End time/, time);
    await pressControl('End at this time');
  }

  it('saves 6 hours for an end at 23:00', async () => {
    const services = await renderApp(options);

    await endOnMondayAt('23:00');

    await restartApp(services);
    expect(screen.getByLabelText(/^Mon, Mar 15, 5:00 – 11:00 PM · 6 h,/)).toBeOnTheScreen();
  });

  it('allows Start again after it is ended', async () => {
    const services = await renderApp(options);
    await endOnMondayAt('23:00');
    await restartApp(services);

    await pressControl('Start shift');

    expect(screen.getByRole('timer')).toHaveTextContent('0:00:00');
  });

  it('stores nothing when it is discarded', async () => {
    const services = await renderApp(options);

    await pressControl('Discard');
    await pressControl('Discard shift');

    expect(await readStoredRecords(services)).toMatchObject({ runningShift: null, shifts: [] });
  });
});
