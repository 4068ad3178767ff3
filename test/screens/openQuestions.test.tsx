import { enterText, pickDateOrTime, pressControl, pressControlTwice } from '@test/actions/controls';
import { openPayTab } from '@test/actions/pay';
import { buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { restartApp } from '@test/renderApp';
import { readStoredJob, readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

import { getPayBreakdown } from '@/features/pay/application/payQueries';

const MONDAY = '2027-03-15';
const CARD_TITLE = 'Only you can tell us';
const SHORT_SHIFTS = buildDailyShifts(MONDAY, [4]);

async function expectNoQuestionAfterRestart(services) {
  await restartApp(services);
  await pressControl('Pay');
  expect(screen.getByLabelText('Compare stub')).toBeOnTheScreen();
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
}

describe('local rules', () => {
  async function openQuestion(ruleSetId, overrides) {
    const job = buildRegionJob(ruleSetId, { needsRegionReview: true, ...overrides });
    const services = await openPayTab({ jobs: [job], shifts: SHORT_SHIFTS });
    await pressControl(/^Confirm your local rules/);
    return services;
  }

  it('asks a federal job for its state, its city and then its industry', async () => {
    const services = await openQuestion('us');

    await enterText('Search for a place', 'new york');
    await pressControl('New York, United States');
    await pressControl('Choose: New York');
    await pressControl(/^Long Island, /);
    await pressControl('Done');
    await pressControl('No');
    await pressControl('Save');

    expect((await readStoredJob(services)).terms).toMatchObject([
      { ruleSetId: 'us-ny', variantId: 'long-island', options: ['outsideHospitality'] },
    ]);
  });

  it('asks only for the industry when the city is known', async () => {
    const services = await openQuestion('us-ny', {
      variantId: 'new-york-city',
      needsRegionReview: false,
      needsOptionAnswer: true,
    });

    await pressControl('No');
    await pressControl('Save');

    expect((await readStoredJob(services)).terms).toMatchObject([
      { variantId: 'new-york-city', options: ['outsideHospitality'] },
    ]);
    await expectNoQuestionAfterRestart(services);
  });

  it('stays answered after "Somewhere else"', async () => {
    const services = await openQuestion('us-il');

    await pressControl(/^Somewhere else in Illinois/);
    await pressControl('Done');

    await expectNoQuestionAfterRestart(services);
  });
});

describe('minimum wage', () => {
  const job = buildRegionJob('us-vt', { rateCents: 1450 });
  const shifts = [...buildDailyShifts('2026-12-07', [10]), ...buildDailyShifts('2027-02-08', [10])];

  async function openQuestion() {
    const services = await openPayTab({ now: '2027-02-13 12:00', jobs: [job], shifts });
    await pressControl(/^What’s your minimum wage\?/);
    return services;
  }

  it('applies a minimum typed for February to February and not to December', async () => {
    const services = await openQuestion();

    await enterText('Minimum wage per hour', '14.85');
    await pressControl('Save');

    const records = await readStoredRecords(services);
    const getGrossCents = (start, end) =>
      getPayBreakdown(records.jobs[0], records, { start, end }).grossCents;
    expect(getGrossCents('2027-02-07', '2027-02-13')).toBe(14850);
    expect(getGrossCents('2026-12-06', '2026-12-12')).toBe(14500);
  });

  it('stays answered after the last figure is kept', async () => {
    const services = await openQuestion();

    await pressControl('It’s $14.42');

    await expectNoQuestionAfterRestart(services);
  });
});

it("stores a holiday that is added when Pay asks for the year's", async () => {
  const holidayDifferential = { kind: 'flat', amountCents: 500, startMinute: 0, endMinute: 0 };
  const services = await openPayTab({
    jobs: [buildRegionJob('us-tx', { holidayDifferential })],
    shifts: SHORT_SHIFTS,
  });

  await pressControl(/^Which days are holidays in 2027\?, .*\$20\.00/);
  await pickDateOrTime('Add a holiday', MONDAY);
  await pressControl('That’s all for 2027');

  expect(await readStoredJob(services)).toMatchObject({
    holidays: [MONDAY],
    confirmedHolidayYears: [2027],
  });
});

describe('meal break', () => {
  async function openQuestion() {
    const services = await openPayTab({
      jobs: [buildRegionJob('us-ca')],
      shifts: buildDailyShifts(MONDAY, [8, 8]),
    });
    await pressControl(/^Were you given your meal break\?/);
    return services;
  }

  it('stays open for a shift that was unchecked', async () => {
    await openQuestion();

    await pressControl(/^Tue, Mar 16, 6:00/);
    await pressControl('I wasn’t given it');

    expect(
      screen.getByText('1 shift has none, or a late one. It could add $20.00.'),
    ).toBeOnTheScreen();
  });

  it("records a denied break in the shift's edit history", async () => {
    const services = await openQuestion();

    await pressControl('I wasn’t given it');

    expect((await readStoredShifts(services))[0].history).toMatchObject([
      { field: 'missedMealBreak' },
    ]);
  });

  it('stays answered after she says that she had it', async () => {
    const services = await openQuestion();

    await pressControl('I had it, or chose to skip it');

    await expectNoQuestionAfterRestart(services);
  });
});

describe('holiday pay', () => {
  async function openQuestion() {
    const services = await openPayTab({
      now: '2027-03-27 12:00',
      jobs: [buildRegionJob('ca-on', { currency: 'CAD' })],
      shifts: buildDailyShifts(MONDAY, [8, 8, 8, 8, 8, 0, 0, 4]),
    });
    await pressControl(/^Do you get holiday pay for Mar 26\?, .*\$40\.00/);
    return services;
  }

  it('becomes one paid day off, even after a double tap', async () => {
    const services = await openQuestion();

    await pressControlTwice('Add it to my pay');

    expect((await readStoredRecords(services)).payItems).toMatchObject([
      { kind: 'paidLeave', date: '2027-03-26', amountCents: 4000 },
    ]);
  });

  it('stays answered after she declines it', async () => {
    const services = await openQuestion();

    await pressControl('I don’t qualify');

    await expectNoQuestionAfterRestart(services);
  });
});

describe('time of day', () => {
  async function openQuestion() {
    const nightDifferential = { kind: 'flat', amountCents: 200, startMinute: 1320, endMinute: 360 };
    const services = await openPayTab({
      jobs: [buildRegionJob('us-tx', { nightDifferential })],
      shifts: [buildHoursShift(MONDAY)],
    });
    await pressControl(/^What time did you work\?, .*\$10\.00/);
    return services;
  }

  it('leads to the hours-only shift', async () => {
    await openQuestion();

    await pressControl('Mon, Mar 15, 5 h');

    expect(screen.getByLabelText('Date, Mon, Mar 15')).toBeOnTheScreen();
  });

  it('stays answered after she confirms ordinary hours', async () => {
    const services = await openQuestion();

    await pressControl('All at ordinary hours');

    await expectNoQuestionAfterRestart(services);
  });
});

it('marks an unpaid short break as paid', async () => {
  const breaks = [{ start: `${MONDAY} 12:00`, end: `${MONDAY} 12:15`, paid: false }];
  const services = await openPayTab({
    jobs: [buildRegionJob('us-tx')],
    shifts: [buildTimedShift(MONDAY, '09:00-17:00', { breaks })],
  });

  await pressControl(/1 unpaid break of 20 minutes or less is worth \$5\.00/);
  await pressControl('Count them as paid');

  expect((await readStoredShifts(services))[0].time.breaks).toMatchObject([{ paid: true }]);
});

describe('workday', () => {
  async function openQuestion() {
    const services = await openPayTab({
      jobs: [buildRegionJob('us-ak')],
      shifts: [buildTimedShift(MONDAY, '16:00-02:00')],
    });
    await pressControl(/counts from midnight, this period pays \$20\.00 less/);
    return services;
  }

  it('stores a workday from midnight', async () => {
    const services = await openQuestion();

    await pressControl('At midnight');

    expect((await readStoredJob(services)).terms).toMatchObject([{ workdayStartMinute: 0 }]);
  });

  it("leads to the job's setting for another time", async () => {
    await openQuestion();

    await pressControl('At another time');

    expect(screen.getByRole('switch', { name: /workday/i })).not.toBeChecked();
  });
});
