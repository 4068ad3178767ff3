import { buildJob, buildPaySchedule } from '@test/builders/jobs';
import { buildTipPayout } from '@test/builders/payItems';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { buildStubRecords } from '@test/operations/stubCheck';

import { getDefaultPeriod, getNextPaycheck, getPeriodPay } from './paycheckQueries';

const WEEK = { start: '2027-03-14', end: '2027-03-20' };
const MONDAY = '2027-03-15';

describe('the default period', () => {
  const records = buildStubRecords(buildDailyShifts('2027-03-08', [8]), []);

  it.each([
    ['before its payday', '2027-03-15', '2027-03-07'],
    ['on its payday', '2027-03-19', '2027-03-07'],
    ['after the payday of the one before', '2027-03-20', '2027-03-14'],
    ['when the next paycheck has no shifts', '2027-03-22', '2027-03-21'],
  ])('%s', (_description, today, expectedStart) => {
    expect(getDefaultPeriod(buildJob(), records, today).start).toBe(expectedStart);
  });

  it('is two periods back when pay comes 13 days after a period', () => {
    const paySchedule = buildPaySchedule('weekly', '2027-01-03', { paydayOffsetDays: 13 });

    expect(getDefaultPeriod(buildJob({ paySchedule }), records, '2027-03-22').start).toBe(
      '2027-03-07',
    );
  });
});

it('gives the next paycheck with its payday and the outcome of its stub', () => {
  const records = buildStubRecords(buildDailyShifts(MONDAY, [8]), [
    buildWeeklyStub(WEEK.start, 15000),
  ]);

  expect(getNextPaycheck(buildJob({ deductionPercent: 10 }), records, '2027-03-22')).toMatchObject({
    payday: '2027-03-26',
    beforeTaxCents: 16000,
    takeHomeCents: 14400,
    stubOutcome: 'short',
  });
});

describe('tips owed', () => {
  const TIP_TERMS = { tipPaymentMethod: 'paycheck', tipOutSource: 'cardTips' };
  const getTips = (terms, shifts, payItems = []) =>
    getPeriodPay(buildJob(terms), buildStubRecords(shifts, [], { payItems }), WEEK).paycheck.tips;

  it('are never negative', () => {
    const tips = { cashTipsCents: 10000, cardTipsCents: 1000, tipOutCents: 3000 };

    expect(getTips(TIP_TERMS, buildDailyShifts(MONDAY, [8], tips))).toMatchObject({
      owedCents: 0,
      takenHomeCents: 8000,
    });
  });

  it('round the card fee once', () => {
    const shifts = buildDailyShifts(MONDAY, [8, 8, 8], { cardTipsCents: 1015 });

    expect(getTips({ ...TIP_TERMS, cardFeePercent: 3 }, shifts).owedCents).toBe(2954);
  });

  it('follow a change of method inside the period', () => {
    const termChanges = [{ effectiveFrom: '2027-03-16', tipPaymentMethod: 'paycheck' }];
    const shifts = buildDailyShifts(MONDAY, [8, 8, 8], { cardTipsCents: 10000 });

    expect(getTips({ tipPaymentMethod: 'afterShift', termChanges }, shifts).owedCents).toBe(20000);
  });

  it('include a payout on the paycheck only in the period of its date', () => {
    const payouts = [
      buildTipPayout(WEEK, 3000, { isOnPaycheck: true }),
      buildTipPayout({ start: MONDAY, end: '2027-03-21' }, 5000, { isOnPaycheck: true }),
    ];

    expect(getTips({}, [], payouts).owedCents).toBe(3000);
  });

  it('need no term for cash tips', () => {
    const shifts = buildDailyShifts(MONDAY, [8], { cashTipsCents: 10000, tipOutCents: 1000 });

    expect(getTips({}, shifts).missingTerm).toBeUndefined();
  });
});

describe('take-home', () => {
  const getTakeHome = (job, shifts, stubs) =>
    getPeriodPay(job, buildStubRecords(shifts, stubs), WEEK).takeHome;

  it('is 805.00 of 1,000.00 with 300.00 taken home, after a stub that withheld 15%', () => {
    const shifts = [
      ...buildDailyShifts('2027-03-08', [8], { cashTipsCents: 20000 }),
      ...buildDailyShifts(MONDAY, [10], { cashTipsCents: 30000 }),
    ];
    const stub = buildWeeklyStub('2027-03-07', 150000, {
      tipsReceivedCents: 20000,
      netCents: 107500,
    });

    expect(getTakeHome(buildJob({ rateCents: 10000 }), shifts, [stub]).amountCents).toBe(80500);
  });

  it('uses the last three stubs with a net amount in place of the typed rate', () => {
    const stubs = [
      buildWeeklyStub('2027-02-07', 10000, { netCents: 1000 }),
      buildWeeklyStub('2027-02-14', 10000, { netCents: 7000 }),
      buildWeeklyStub('2027-02-21', 10000, { netCents: 8000 }),
      buildWeeklyStub('2027-02-28', 10000, { netCents: 9000 }),
      buildWeeklyStub('2027-03-07', 10000),
    ];
    const job = buildJob({ deductionPercent: 50 });

    expect(getTakeHome(job, buildDailyShifts(MONDAY, [5]), stubs).amountCents).toBe(8000);
  });

  it('is unknown with no net amount and no typed rate', () => {
    expect(getTakeHome(buildJob(), buildDailyShifts(MONDAY, [5]), [])).toBeUndefined();
  });
});
