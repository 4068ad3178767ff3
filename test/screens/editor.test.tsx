import {
  enterText,
  flushUpdates,
  pickDateOrTime,
  pressControl,
  pressControlTwice,
} from '@test/actions/controls';
import {
  addShift,
  fillShiftForm,
  openNewShift,
  openSavedShift,
  saveAndReadShift,
} from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { openScreen, renderApp } from '@test/renderApp';
import { readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

import * as payQueries from '@/features/pay/application/payQueries';

describe('clocking out', () => {
  async function endShift(now = '2027-03-19 23:00') {
    const services = await renderApp({ now, runningShift: buildRunningShift() });
    await pressControl('End shift');
    return services;
  }

  it('takes two taps: End, which focuses cash tips, and Save', async () => {
    const services = await endShift();

    expect(screen.getByLabelText('Cash tips')).toHaveProp('autoFocus', true);
    await enterText('Cash tips', '42');

    expect((await saveAndReadShift(services)).cashTipsCents).toBe(4200);
  });

  it('keeps the keyboard from covering the warning after 17 hours', async () => {
    await endShift('2027-03-20 10:00');

    expect(screen.getByLabelText('Cash tips')).toHaveProp('autoFocus', false);
  });

  it('leads to the Shifts list after Save', async () => {
    await endShift();

    await pressControl('Save shift');

    expect(screen.getByTestId('shift-history')).toBeOnTheScreen();
  });

  it.each([
    { minutes: 59, tab: 'Shifts' },
    { minutes: 60, tab: 'Today' },
  ])('resumes on $tab after $minutes minutes in the background', async ({ minutes, tab }) => {
    const { clock, lifecycle } = await openScreen('Shifts');

    await flushUpdates(() => lifecycle.setStatus('background'));
    await flushUpdates(() => clock.advanceMs(minutes * 60_000));
    await flushUpdates(() => lifecycle.setStatus('active'));

    expect(screen.getByLabelText(tab)).toBeSelected();
  });

  it('keeps the end when the editor is closed without saving', async () => {
    const services = await endShift();

    await pressControl('Close');

    expect(screen.queryByLabelText('Save shift')).toBeNull();
    expect((await readStoredShifts(services))[0].time.endMs).toBe(parseInstant('2027-03-19 23:00'));
  });
});

describe('adding a shift', () => {
  it('takes two taps to repeat the last one: Add, which focuses cash tips, and Save', async () => {
    const lastShift = buildShift({
      start: '2027-03-15 11:00',
      end: '2027-03-15 16:00',
      cardTipsCents: 9000,
    });
    const services = await openNewShift({ now: '2027-03-19 18:00', shifts: [lastShift] });

    expect(screen.getByLabelText('Cash tips')).toHaveProp('autoFocus', true);
    await enterText('Cash tips', '42');

    expect(await saveAndReadShift(services)).toMatchObject({
      time: buildShift({ start: '2027-03-19 11:00', end: '2027-03-19 16:00' }).time,
      cashTipsCents: 4200,
      cardTipsCents: 0,
    });
  });

  it("ends at the last shift's 20:00, not at the current 18:00, on an earlier date", async () => {
    const lastShift = buildShift({ start: '2027-03-15 10:00', end: '2027-03-15 20:00' });
    const services = await openNewShift({ now: '2027-03-19 18:00', shifts: [lastShift] });

    await fillShiftForm({ date: '2027-03-17' });

    expect((await saveAndReadShift(services)).time.endMs).toBe(parseInstant('2027-03-17 20:00'));
  });

  it('stores no clock times for hours only', async () => {
    const services = await renderApp();

    await addShift({ date: '2027-03-15', hours: '7:30' });

    const [{ date, time }] = await readStoredShifts(services);
    expect({ date, time }).toEqual({
      date: '2027-03-15',
      time: { kind: 'duration', workedMinutes: 450 },
    });
  });

  it("proposes the other job's last role and times when the job changes", async () => {
    const rates = ['Bartender', 'Barback'].map((role) => ({
      role,
      effectiveFrom: '2027-01-01',
      baseRateCents: 2000,
    }));
    const services = await openNewShift({
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Lantern', rates })],
      shifts: [
        buildShift({
          jobId: 'job-2',
          roleId: 'name:Barback',
          start: '2027-03-15 20:00',
          end: '2027-03-16 02:00',
        }),
      ],
    });

    await pressControl('Lantern');

    expect(await saveAndReadShift(services)).toMatchObject({
      jobId: 'job-2',
      roleId: 'name:Barback',
      time: { startMs: parseInstant('2027-03-18 20:00') },
    });
  });

  it('stores one shift when Save is tapped twice quickly', async () => {
    const services = await openNewShift();

    await pressControlTwice('Save shift');

    expect(await readStoredShifts(services)).toHaveLength(1);
  });
});

describe('times', () => {
  it('ends a shift from 10:30 to 01:15 on the next day, after 14 h 45 min', async () => {
    await openNewShift();

    await fillShiftForm({ date: '2027-03-15', start: '10:30', end: '01:15' });

    expect(screen.getByText('End · Mar 16')).toBeOnTheScreen();
    expect(screen.getByText('Harbor Grill · 10:30 AM – 1:15 AM · 14 h 45 min')).toBeOnTheScreen();
  });

  it('records only the end, at 5.5 hours, for a start at 01:30 on the night clocks go back', async () => {
    const services = await openSavedShift({ start: '2026-11-01 01:30', end: '2026-11-01 05:00' });

    await fillShiftForm({ end: '06:00' });

    const { time, history } = await saveAndReadShift(services);
    expect(time.endMs - time.startMs).toBe(5.5 * 3_600_000);
    expect(history).toMatchObject([{ field: 'end' }]);
  });

  it('adds an hour for an end at the second 01:30 of the night clocks go back', async () => {
    await openSavedShift({ start: '2026-10-31 20:30', end: '2026-11-01 01:30' });

    await pressControl(/^Ended after clocks went back/);

    expect(screen.getByText('Harbor Grill · 6 h')).toBeOnTheScreen();
  });

  it('edits a Los Angeles shift in its own zone on a phone in New York', async () => {
    const fields = { start: '2027-01-31 22:00', timeZone: 'America/Los_Angeles' };
    const services = await openSavedShift({ ...fields, end: '2027-02-01 02:00' });

    await fillShiftForm({ end: '03:00' });

    const { date, time } = buildShift({ ...fields, end: '2027-02-01 03:00' });
    expect(await saveAndReadShift(services)).toMatchObject({ date, time });
  });

  it('refuses an overlap and names the other shift', async () => {
    const services = await renderApp({ shifts: [buildShift()] });

    await addShift({ date: '2027-03-15', start: '16:00', end: '20:00' });

    expect(
      screen.getByText(/^This overlaps your shift on Mon, Mar 15 \(9:00 AM – 5:00 PM\)/),
    ).toBeOnTheScreen();
    expect(await readStoredShifts(services)).toHaveLength(1);
  });

  it('warns about 17 hours and still saves them', async () => {
    const services = await openSavedShift({ start: '2027-03-15 09:00' });

    await fillShiftForm({ end: '02:00' });

    expect(screen.getByText(/^That’s over 16 hours/)).toBeOnTheScreen();
    expect((await saveAndReadShift(services)).time.endMs).toBe(parseInstant('2027-03-16 02:00'));
  });
});

describe('breaks', () => {
  const breaks = [{ start: '2027-03-15 12:00', end: '2027-03-15 12:15', paid: true }];

  it('adds a 15-minute break as paid', async () => {
    const services = await openSavedShift();

    await pressControl('Add break');
    await pickDateOrTime(/^Break start/, '12:00');
    await pickDateOrTime(/^Break end/, '12:15');
    await pressControl('Done');

    expect((await saveAndReadShift(services)).time).toEqual(buildShift({ breaks }).time);
  });

  it('subtracts a break that is switched to unpaid', async () => {
    await openSavedShift({ breaks });

    await pressControl('Unpaid');

    expect(screen.getByText('Harbor Grill · 7 h 45 min')).toBeOnTheScreen();
  });

  it('removes a break', async () => {
    const services = await openSavedShift({ breaks });

    await pressControl(/^Break, /);
    await pressControl('Remove break');

    expect((await saveAndReadShift(services)).time.breaks).toEqual([]);
  });

  it('shows an error at a break that a new end leaves outside the shift', async () => {
    await openSavedShift({ breaks });

    await fillShiftForm({ end: '12:10' });

    expect(screen.getByText('A break must be inside the shift.')).toBeOnTheScreen();
  });
});

it('keeps the form after a failed write, so that Save works again', async () => {
  const services = await renderApp();
  const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await addShift({ cashTips: '42' });
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

  setItem.mockRestore();
  expect((await saveAndReadShift(services)).cashTipsCents).toBe(4200);
});

it.each([{ cashTips: '42' }, { end: '18:00' }, { tipOut: '5' }])(
  'asks before closing after the change %j',
  async (fields) => {
    await openSavedShift();
    await fillShiftForm(fields);

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  },
);

it('deletes a shift only after confirmation', async () => {
  const services = await openSavedShift();

  await pressControl('Delete shift');
  expect(await readStoredShifts(services)).toHaveLength(1);

  await pressControl('Delete');
  expect(await readStoredShifts(services)).toEqual([]);
});

it('calculates no pay, and so renders no shift row, on a keystroke', async () => {
  const querySpies = Object.keys(payQueries)
    .filter((name) => name !== '__esModule')
    .map((name) => jest.spyOn(payQueries, name));
  const countQueries = () => querySpies.flatMap((spy) => spy.mock.calls).length;
  await openSavedShift();
  const queryCountBefore = countQueries();

  await enterText('Cash tips', '4');

  expect(queryCountBefore).toBeGreaterThan(0);
  expect(countQueries()).toBe(queryCountBefore);
});
