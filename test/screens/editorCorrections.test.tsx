import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import {
  fillShiftForm,
  openNewShift,
  openSavedShift,
  saveAndReadShift,
} from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildShift, buildTimedShift, buildTipPool } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { launchApp, restartApp } from '@test/renderApp';
import { readStoredShifts } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

const LUNCH_BREAK = { start: '2027-03-15 12:00', end: '2027-03-15 12:30', paid: false };

describe('a draft', () => {
  it('opens from the row of its shift', async () => {
    const services = await openSavedShift();
    await enterText('Cash tips', '40');
    await flushUpdates(() => services.lifecycle.setStatus('background'));
    await restartApp(services, () => services.lifecycle.setStatus('active'));
    await pressControl(/^Mon, Mar 15, /);
    expect(screen.getByLabelText('Cash tips')).toHaveDisplayValue('40.00');
  });

  it('opens when version 1 stored it', async () => {
    const services = await createTestServices();
    const values = {
      jobId: 'job-1',
      role: null,
      timeKind: 'clock',
      clockTime: buildShift().time,
      hours: '',
      isRestDay: false,
      cashTips: '40',
      cardTips: '',
      sales: '',
      categorySales: [],
      tipOutRules: [],
      isTipOutTyped: false,
      tipOut: '',
      pool: null,
      serviceCharge: '',
      distance: '',
      distanceUnit: null,
      section: '',
      notes: '',
      photos: [],
    };
    await services.storage.setItem(
      'shiftjar/1/drafts/old',
      JSON.stringify({ shiftId: 'old', values }),
    );
    await launchApp(services);
    await pressControl('Continue editing');
    expect(await saveAndReadShift(services)).toMatchObject({
      id: 'old',
      roleId: 'main',
      cashTipsCents: 4000,
    });
  });
});

it('keeps the picked date when a start of 12:00 AM becomes 10:00 PM', async () => {
  const services = await openNewShift({ shifts: [buildTimedShift('2027-03-17', '00:00-06:00')] });
  await fillShiftForm({ date: '2026-10-05', start: '22:00' });
  await pressControl('Save shift');
  expect((await readStoredShifts(services))[0].date).toBe('2026-10-05');
});

it('keeps 5 hours after switching to times and back', async () => {
  const services = await openSavedShift({ time: { kind: 'duration', workedMinutes: 300 } });
  await pressControl('Enter start and end');
  await pressControl('Enter hours only');
  expect((await saveAndReadShift(services)).time.workedMinutes).toBe(300);
});

it('keeps an unknown length after switching to times and back', async () => {
  const services = await openSavedShift({ time: { kind: 'unknown' } });
  await pressControl('Enter start and end');
  await pressControl('Enter hours only');
  expect((await saveAndReadShift(services)).time).toEqual({ kind: 'unknown' });
});

it('saves tips for a shift of unknown length without giving it hours', async () => {
  const services = await openSavedShift({
    time: { kind: 'unknown' },
    cardTipsCents: 9000,
    hasUnsplitTips: true,
  });
  await fillShiftForm({ cashTips: '30', cardTips: '60' });
  const { time, hasUnsplitTips } = await saveAndReadShift(services);
  expect([time.kind, hasUnsplitTips]).toEqual(['unknown', undefined]);
});

it.each([
  ['follows the shift from 8 to 6 hours', 8, 16000, 12000],
  ['keeps hours that the user typed', 7, 14000, 14000],
])('a pool share %s', async (_description, ownUnits, shareCents, expected) => {
  const services = await openSavedShift({
    pool: buildTipPool({ totalCents: 80000, teamUnits: 40, ownUnits, shareCents }),
  });
  await fillShiftForm({ end: '15:00' });
  expect((await saveAndReadShift(services)).pool.shareCents).toBe(expected);
});

describe('a tip-out of 10% of tips', () => {
  const rule = { id: 'bar', name: 'Bar', kind: 'pctTips', percent: 10 };
  const shift = {
    cardTipsCents: 20000,
    tipOutCents: 2000,
    tipOutItems: [{ rule, amountCents: 2000 }],
  };
  const jobs = [buildJob({ tipOutRules: [rule] }), buildJob({ id: 'job-2', name: 'Luna' })];

  it('stays when the shift moves to a job with no rules', async () => {
    const services = await openSavedShift(shift, { jobs });
    await pressControl('Luna');
    expect((await saveAndReadShift(services)).tipOutCents).toBe(2000);
  });

  it('is suggested on the pool share', async () => {
    await openSavedShift({ ...shift, pool: buildTipPool() }, { jobs });
    expect(screen.getByLabelText('Use suggested $22.00')).toBeOnTheScreen();
  });
});

it('asks about a tip-out far above the tips', async () => {
  const services = await openNewShift();
  await fillShiftForm({ cashTips: '100', tipOut: '3150' });
  expect(await saveAndReadShift(services)).toBeUndefined();
  expect(screen.getByText('Is that right?')).toBeOnTheScreen();
});

describe('a new shift after one with a break', () => {
  const options = { shifts: [buildShift({ breaks: [LUNCH_BREAK] })] };

  it('has no break', async () => {
    expect((await saveAndReadShift(await openNewShift(options))).time.breaks).toEqual([]);
  });

  it('offers the usual break', async () => {
    const services = await openNewShift(options);
    await pressControl(/^Add my usual break, 12:00/);
    expect((await saveAndReadShift(services)).time.breaks).toMatchObject([
      { startMs: parseInstant('2027-03-19 12:00'), paid: false },
    ]);
  });
});

it("keeps a break's end when its start is set", async () => {
  const services = await openSavedShift({ breaks: [LUNCH_BREAK] });
  await pressControl(/^Break, /);
  await pickDateOrTime(/^Break start/, '11:45');
  await pressControl('Done');
  expect((await saveAndReadShift(services)).time.breaks[0].endMs).toBe(
    parseInstant(LUNCH_BREAK.end),
  );
});

describe('a role change', () => {
  const jobs = [
    buildJob({ rates: ['Server', 'Bar'].map((role) => ({ role, baseRateCents: 2000 })) }),
  ];
  const roleChanges = [{ startMs: parseInstant('2027-03-15 14:00'), roleId: 'name:Bar' }];

  it('is added and moved', async () => {
    const services = await openSavedShift({ roleId: 'name:Server' }, { jobs });
    await pressControl('Add a role change');
    await pickDateOrTime(/^Switched role at/, '14:00');
    expect((await saveAndReadShift(services)).roleChanges).toEqual(roleChanges);
  });

  it('shows in History once it is removed', async () => {
    await openSavedShift({ roleId: 'name:Server', roleChanges }, { jobs });
    await pressControl('Remove role change');
    await pressControl('Save shift');
    await pressControl(/^Mon, Mar 15, /);
    await pressControl('History');
    expect(screen.getByText(/^Bar from 2:00\sPM → \(empty\)/)).toBeOnTheScreen();
  });
});

it.each([
  ['a plain job', {}, 0],
  ['a job with an automatic break', { autoMealBreak: { minutes: 30, afterMinutes: 360 } }, 1],
  ['a California job', { ruleSetId: 'us-ca' }, 2],
])('offers the missed-break switches that %s needs', async (_description, terms, expected) => {
  await openSavedShift({}, { jobs: [buildJob(terms)] });
  expect(screen.queryAllByText(/^I wasn’t given my/)).toHaveLength(expected);
});

it('stores the deliveries of a job that pays for them', async () => {
  const services = await openSavedShift({}, { jobs: [buildJob({ deliveryRateCents: 150 })] });
  await enterText('Deliveries', '12');
  expect((await saveAndReadShift(services)).deliveryCount).toBe(12);
});
