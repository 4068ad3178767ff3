import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { addShift } from '@test/actions/shiftEditor';
import { buildGoal } from '@test/builders/goals';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildShift } from '@test/builders/shifts';
import { launchApp, openScreen, renderApp } from '@test/renderApp';
import { blockMonthLoading, readStoredRecords } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import * as statsQueries from '@/features/stats/application/statsQueries';

/** Each has 5 hours and 100.00 in wages. */
const SHIFTS = [
  buildHoursShift('2027-02-10', { cashTipsCents: 10000, distance: { value: 40, unit: 'mi' } }),
  buildHoursShift('2027-02-24'),
  buildHoursShift('2027-03-13', { cardTipsCents: 15000, distance: { value: 25, unit: 'mi' } }),
  buildHoursShift('2027-03-15', { cashTipsCents: 5000 }),
];

function saveShift({ database }, shift) {
  return flushUpdates(() => database.commit(() => ({ savedShifts: [shift] })));
}

describe('Stats', () => {
  it('shows the empty state with no shifts', async () => {
    await openScreen('Stats', { shifts: [] });

    expect(screen.getByText('No stats yet')).toBeOnTheScreen();
  });

  it('shows the loading state until the whole history has loaded', async () => {
    const services = await createTestServices({ shifts: [buildHoursShift('2025-06-02')] });
    blockMonthLoading(services);
    await launchApp(services);

    await pressControl('Stats');

    expect(screen.getByText('Loading your shifts…')).toBeOnTheScreen();
  });

  it('shows the figures of this month on the free tier', async () => {
    await openScreen('Stats', { shifts: SHIFTS, tier: 'free' });

    expect(screen.getByLabelText('Real hourly, $40.00, wages + net tips')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, $400, +100% vs Feb 1 – 19')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^All of last month.*\$300\.00$/)).toBeOnTheScreen();
    expect(screen.getByText('Saturday is your best day')).toBeOnTheScreen();
    expect(screen.getByText('$30.00/h in net tips over 1 shift')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash · 25%, $50.00')).toBeOnTheScreen();
    expect(screen.getByText('65 mi')).toBeOnTheScreen();
  });

  it('returns to today when its tab is pressed again', async () => {
    await openScreen('Stats', { shifts: SHIFTS });
    await pressControl('Earlier');

    await pressControl('Stats');

    expect(screen.getByLabelText(/^This month, \$400/)).toBeOnTheScreen();
  });

  it('describes each bar of the earnings chart to a screen reader', async () => {
    await openScreen('Stats', { shifts: SHIFTS });

    expect(
      screen.getByLabelText(
        /Mar 1 – 6, no shifts\. Mar 7 – 13, \$100\.00 wages · \$150\.00 net tips/,
      ),
    ).toBeOnTheScreen();
  });

  it('steps back no further than the month of the first shift', async () => {
    await openScreen('Stats', { shifts: SHIFTS });

    await pressControl('Earlier');

    expect(screen.getByLabelText('Earned, $300, 2 shifts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earlier')).toBeDisabled();
  });

  it('goes from an empty month to the month of the latest shift', async () => {
    await openScreen('Stats', { shifts: [buildHoursShift('2025-06-02')] });

    await pressControl('Go to my latest shift');

    expect(screen.getByText('June 2025')).toBeOnTheScreen();
  });

  it('totals only the jobs of the selected currency', async () => {
    await openScreen('Stats', {
      jobs: [buildJob(), buildJob({ id: 'job-2', currency: 'EUR' })],
      shifts: [...SHIFTS, buildHoursShift('2027-03-16', { jobId: 'job-2' })],
    });

    await pressControl('Job, All jobs in USD');
    await pressControl('All jobs in EUR');

    expect(screen.getByText('€100.00 before tax')).toBeOnTheScreen();
  });

  it('names a damaged month that the comparison depends on', async () => {
    await renderApp({ damagedMonth: '2027-02', shifts: SHIFTS });

    await pressControl('Stats');

    expect(screen.getByText(/February 2027 can’t be read/)).toBeOnTheScreen();
  });

  it('defers recalculation after a save until the tab is visible again', async () => {
    const services = await openScreen('Stats', { shifts: SHIFTS });
    const getStats = jest.spyOn(statsQueries, 'getStats');
    await pressControl('Today');

    await saveShift(services, buildHoursShift('2027-03-16'));
    expect(getStats).not.toHaveBeenCalled();

    await pressControl('Stats');
    expect(getStats).toHaveBeenCalledTimes(1);
    expect(screen.getByText('$500.00 before tax')).toBeOnTheScreen();
  });

  it('calculates nothing when the editor closes onto another tab', async () => {
    await openScreen('Stats', { shifts: SHIFTS });
    await pressControl('Shifts');
    const getStats = jest.spyOn(statsQueries, 'getStats').mockClear();

    await addShift();

    expect(screen.getByText(/^Saved: /)).toBeOnTheScreen();
    expect(getStats).not.toHaveBeenCalled();
  });
});

describe('Goals', () => {
  async function submitTipsGoal(buttonLabel, text) {
    await pressControl(buttonLabel);
    await enterText('Net tips to earn', text);
    await pressControl('Save goal');
  }

  it('shows the progress of a new goal on Stats', async () => {
    await openScreen('Stats', { shifts: SHIFTS });
    await pressControl('Set a goal for March');

    await submitTipsGoal('Set a tips goal', '1000');
    await pressControl('Back');

    expect(screen.getByLabelText('March tips goal')).toHaveAccessibilityValue({ now: 20 });
    expect(screen.getByText('About 11 more shifts at your average.')).toBeOnTheScreen();
  });

  it('replaces the target of an existing goal', async () => {
    const services = await openScreen('Goals', { shifts: SHIFTS, goals: [buildGoal()] });

    await submitTipsGoal('Change tips goal', '1.500,50');

    expect((await readStoredRecords(services)).goals).toEqual([buildGoal({ targetCents: 150050 })]);
  });

  it('rejects a target of 0', async () => {
    await openScreen('Goals', { shifts: SHIFTS });

    await submitTipsGoal('Set a tips goal', '0');

    expect(screen.getByText('Type an amount above 0.')).toBeOnTheScreen();
  });

  it('repeats the last goal in a new month with one press', async () => {
    const services = await openScreen('Goals', {
      shifts: SHIFTS,
      goals: [buildGoal({ month: '2027-02' })],
    });

    await pressControl('Use $1,000.00 again');

    expect((await readStoredRecords(services)).goals).toMatchObject([
      { month: '2027-02' },
      { month: '2027-03', kind: 'tips', targetCents: 100000 },
    ]);
  });

  it('removes a goal', async () => {
    const services = await openScreen('Goals', { shifts: SHIFTS, goals: [buildGoal()] });
    await pressControl('Change tips goal');

    await pressControl('Remove goal');

    expect((await readStoredRecords(services)).goals).toEqual([]);
  });
});

it('shows 45 h, 113.98 in wages and 961.00 in net tips for one week on all four tabs', async () => {
  // Rounding to 15 minutes and the unpaid break leave 9 hours of each overnight shift.
  const shifts = [14, 15, 16, 17, 18].map((day) =>
    buildShift({
      start: `2027-03-${day} 15:56`,
      end: `2027-03-${day + 1} 01:33`,
      breaks: [{ start: `2027-03-${day} 20:00`, end: `2027-03-${day} 20:30`, paid: false }],
      cashTipsCents: 4000,
      cardTipsCents: 17020,
      tipOutCents: 1800,
    }),
  );
  await renderApp({
    jobs: [buildJob({ rateCents: 213, roundingMinutes: 15, tipPaymentMethod: 'afterShift' })],
    shifts: [buildHoursShift('2027-03-13', { cashTipsCents: 9000 }), ...shifts],
  });
  expect(screen.getByLabelText(/^This week, \$1,074\.98, 45 h,/)).toBeOnTheScreen();

  await pressControl('Shifts');
  expect(screen.getByText('45 h · $1,074.98')).toBeOnTheScreen();
  expect(screen.getByText('$113.98 wages · $961.00 net tips')).toBeOnTheScreen();

  await pressControl('Pay');
  await pressControl(/^Next/);
  expect(screen.getByLabelText('Wages, $113.98')).toBeOnTheScreen();
  expect(screen.getByText(/took home \$961\.00 in tips/)).toBeOnTheScreen();

  await pressControl('Stats');
  await pressControl('Week');
  expect(screen.getByLabelText(/^Mar 14 – 19, 5 shifts · 45 h,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wages, $113.98')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Net tips, $961.00')).toHaveLength(2);
});
