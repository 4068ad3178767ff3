import { flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { openPayTab } from '@test/actions/pay';
import { fillShiftForm } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildTimedShift } from '@test/builders/shifts';
import { launchApp, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

const MONDAY = '2027-03-15';
const PREVIOUS_MONDAY = '2027-03-08';

function getWagesRow(options) {
  return screen.getByLabelText(/^Wages,/, options);
}

describe('summary', () => {
  it('subtotals each workweek of a biweekly period', async () => {
    await openPayTab({
      jobs: [buildJob({ payPeriod: 'biweekly', periodAnchor: '2027-03-07' })],
      shifts: buildDailyShifts(PREVIOUS_MONDAY, [9, 9, 9, 9, 9, 0, 0, 8]),
    });

    expect(screen.getByLabelText('Mar 7 – 13, 45 h · 5 h overtime, $950.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mar 14 – 20, 8 h, $160.00')).toBeOnTheScreen();
  });

  it('shows the rounding effect without adding it to the gross', async () => {
    await openPayTab({
      jobs: [buildJob({ roundingMinutes: 15 })],
      shifts: [buildTimedShift(MONDAY, '08:54-17:06')],
    });

    expect(screen.getByLabelText(/^Rounding effect/)).toHaveTextContent(/−\$4\.00/);
    expect(getWagesRow()).toHaveTextContent(/\$160\.00/);
  });

  it('opens a line to show its rule and the shifts behind it', async () => {
    await openPayTab({ shifts: buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]) });

    await pressControl(/^Weekly overtime/);

    expect(screen.getByText('Overtime after 40 hours a week, at 1.5 times.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fri, Mar 19, 6:00 AM – 3:00 PM, 5 h')).toBeOnTheScreen();
  });

  it('recalculates a covered tab only when it is visible again', async () => {
    const { database } = await openPayTab({ shifts: buildDailyShifts(MONDAY, [8]) });
    const savedShifts = buildDailyShifts('2027-03-16', [2]);
    await pressControl('Add a shift');

    await flushUpdates(() => database.commit(() => ({ savedShifts })));
    expect(getWagesRow({ includeHiddenElements: true })).toHaveTextContent(/\$160\.00/);

    await pressControl('Close');
    expect(getWagesRow()).toHaveTextContent(/\$200\.00/);
  });
});

describe('selection', () => {
  it('keeps the selected period during a visit to another tab', async () => {
    await openPayTab({ shifts: buildDailyShifts(PREVIOUS_MONDAY, [4]) });
    await pressControl('Previous pay period');

    await pressControl('Today');
    await pressControl('Pay');

    expect(getWagesRow()).toHaveTextContent(/\$80\.00/);
  });

  it('returns to the current period when the tab is pressed again', async () => {
    await openPayTab();
    await pressControl('Next pay period');

    await pressControl('Pay');

    expect(screen.getByText('Mar 14 – 20')).toBeOnTheScreen();
  });

  it('shows an archived job in its own currency', async () => {
    await openPayTab({
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Pub', currency: 'GBP', archived: true })],
      shifts: buildDailyShifts(MONDAY, [3], { jobId: 'job-2' }),
    });

    await pressControl('Job, Harbor Grill');
    await pressControl(/^Pub/);

    expect(getWagesRow()).toHaveTextContent(/£60\.00/);
  });

  it('shows no total for an old period until its month has loaded', async () => {
    const services = await createTestServices({ shifts: buildDailyShifts('2025-06-10', [5]) });
    const { database } = services;
    const stalledDatabase = {
      ...database,
      loadHistory: async () => {},
      loadMonths: async () => {},
      runQuery: () => new Promise(() => {}),
    };
    await launchApp({ ...services, database: stalledDatabase });
    await pressControl('Pay');

    await pickDateOrTime(/^Go to a date/, '2025-06-10');
    expect(screen.getByText('Loading your shifts…')).toBeOnTheScreen();

    await flushUpdates(database.loadHistory);
    expect(getWagesRow()).toHaveTextContent(/\$100\.00/);
  });
});

describe('a period with no shifts', () => {
  it('leads to the previous period when that has shifts', async () => {
    await openPayTab({ shifts: buildDailyShifts(PREVIOUS_MONDAY, [4]) });

    await pressControl('See Mar 7 – 13');

    expect(getWagesRow()).toHaveTextContent(/\$80\.00/);
  });

  it('adds a shift inside a past period', async () => {
    await openPayTab();
    await pressControl('Previous pay period');

    await pressControl('Add a shift to this period');
    await fillShiftForm({ hours: '6' });
    await pressControl('Save shift');

    expect(getWagesRow()).toHaveTextContent(/\$120\.00/);
  });

  it('shows a warning instead of the empty state when its month is damaged', async () => {
    await renderApp({ damagedMonth: '2027-03', shifts: buildDailyShifts(MONDAY, [8]) });

    await pressControl('Pay');

    expect(screen.getByText(/Shifts saved for March 2027 can’t be read/)).toBeOnTheScreen();
    expect(screen.queryByText('No shifts in this pay period')).toBeNull();
  });
});

describe('notices', () => {
  it.each([
    ['provisional during', '2027-03-20 12:00', /so far this workweek/],
    ['owed after', '2027-03-21 12:00', /^Your wages and tips don’t reach the minimum\./],
  ])('words a shortfall from low tips as %s its workweek', async (_description, now, expected) => {
    await openPayTab({
      now,
      jobs: [buildJob({ rateCents: 213, payPeriod: 'biweekly', periodAnchor: '2027-03-14' })],
      shifts: buildDailyShifts(MONDAY, [8]),
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

it('shows the paywall instead of the breakdown on the free tier', async () => {
  await openPayTab({ tier: 'free', shifts: buildDailyShifts(MONDAY, [8]) });

  expect(screen.getByLabelText(/^Try 7 days/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Wages,/)).toBeNull();
});
