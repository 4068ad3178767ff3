import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { checkStub } from '@test/operations/stubCheck';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const TIP_TERMS = { tipPaymentMethod: 'paycheck', tipOutSource: 'cardTips' };

describe('63.90 of wages, 570.00 of tips owed and 230.00 taken home', () => {
  const shifts = [
    ...buildDailyShifts(MONDAY, [10], { cardTipsCents: 16000, tipOutCents: 1000 }),
    ...buildDailyShifts('2027-01-12', [10], { cardTipsCents: 20200, tipOutCents: 1200 }),
    ...buildDailyShifts('2027-01-13', [10], {
      cardTipsCents: 24000,
      cashTipsCents: 23000,
      tipOutCents: 1000,
    }),
  ];
  const checkAmounts = (grossCents, amounts, terms = TIP_TERMS) =>
    checkStub(
      buildJob({ rateCents: 213, ...terms }),
      shifts,
      buildWeeklyStub(SUNDAY, grossCents, amounts),
    );

  it.each([
    [63390, {}, 'match', 0],
    [48390, {}, 'short', 15000],
    [86390, { tipsReceivedCents: 23000 }, 'match', 0],
    [71390, { tipsReceivedCents: 23000 }, 'short', 15000],
    [6390, { tipsOwedCents: 0 }, 'short', 57000],
    [63390, { tipsOwedCents: 0 }, 'match', 0],
    [63390, { tipsOwedCents: 60000 }, 'match', 0],
    [66390, { tipsOwedCents: 60000 }, 'over', 0],
    [71390, { tipsOwedCents: 42000 }, 'short', 15000],
    [71390, { tipsReceivedCents: 0 }, 'over', 0],
  ])('reads a gross of %i with %j as %s', (grossCents, amounts, outcome, unpaidCents) => {
    expect(checkAmounts(grossCents, amounts)).toMatchObject({ outcome, unpaidCents });
  });

  it('does not call a stub over when tips taken home may hide 150.00 of missing tips', () => {
    expect(checkAmounts(71390)).toMatchObject({
      outcome: 'inconclusive',
      uncheckedReasons: ['blankTipsReceived'],
    });
  });

  it.each([0, 42000])('checks only the wages beside %i of unclassified tips', (cents) => {
    expect(checkAmounts(6390 + cents, { unclassifiedTipsCents: cents })).toMatchObject({
      outcome: 'matchSoFar',
      uncheckedReasons: ['unclassifiedTips'],
    });
  });

  describe.each([{}, { tipPaymentMethod: 'paycheck' }])('with only the terms %j', (terms) => {
    it.each([
      [6390, {}, 'matchSoFar', 0],
      [63390, {}, 'inconclusive', 0],
      [5390, {}, 'short', 1000],
      [48390, { tipsOwedCents: 42000 }, 'matchSoFar', 0],
    ])('reads a gross of %i with %j as %s', (grossCents, amounts, outcome, unpaidCents) => {
      expect(checkAmounts(grossCents, amounts, terms)).toMatchObject({
        outcome,
        unpaidCents,
        uncheckedReasons: ['missingTipTerm'],
      });
    });
  });

  it.each([
    [16000, { kind: 'shiftTipsMissing', shifts: [shifts[0]] }],
    [15000, { kind: 'shiftNetTipsMissing', shifts: [shifts[0]] }],
    [3200, { kind: 'tipOutTakenTwice', amountCents: 3200 }],
    [1806, { kind: 'cardFee', percent: 3, isForbidden: false }],
    [1505, { kind: 'cardFee', percent: 2.5, isForbidden: false }],
    [57000, { kind: 'allTipsMissing' }],
    [3612, undefined],
  ])('looks for the cause of %i of missing tips', (missingCents, expected) => {
    const tipsOwedCents = 57000 - missingCents;

    expect(checkAmounts(6390 + tipsOwedCents, { tipsOwedCents }).causes.tips).toEqual(expected);
  });

  it('says that Pennsylvania forbids a card fee', () => {
    const terms = { ...TIP_TERMS, ruleSetId: 'us-pa', rateCents: 283 };

    expect(checkAmounts(8490 + 55194, { tipsOwedCents: 55194 }, terms).causes.tips).toEqual({
      kind: 'cardFee',
      percent: 3,
      isForbidden: true,
    });
  });

  it('is no plain match after a card fee that the state forbids', () => {
    const terms = { ...TIP_TERMS, ruleSetId: 'us-pa', rateCents: 283, cardFeePercent: 3 };

    expect(checkAmounts(8490 + 55194, { tipsOwedCents: 55194 }, terms)).toMatchObject({
      outcome: 'matchSoFar',
      uncheckedReasons: ['forbiddenCardFee'],
    });
  });

  it('names a shift whose wages and tips are both missing from the gross', () => {
    expect(checkAmounts(63390 - 2130 - 15000).causes.paycheck).toEqual({
      kind: 'shiftMissing',
      shifts: [shifts[0]],
    });
  });

  it('names tips taken home that the gross includes', () => {
    expect(checkAmounts(86390).causes.paycheck).toEqual({
      kind: 'tipsInGross',
      amountCents: 23000,
    });
  });
});

it('does not expect imported tips that may be cash on the check', () => {
  const shifts = buildDailyShifts(MONDAY, [8], { cardTipsCents: 20000, hasUnsplitTips: true });
  const stub = buildWeeklyStub(SUNDAY, 28000, { tipsOwedCents: 12000 });

  expect(checkStub(buildJob(TIP_TERMS), shifts, stub)).toMatchObject({
    outcome: 'matchSoFar',
    uncheckedReasons: ['unsplitTips'],
  });
});

describe('45 hours at 2.13 with no tips logged', () => {
  const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);
  const checkAmounts = (grossCents, amounts) =>
    checkStub(buildJob({ rateCents: 213 }), shifts, buildWeeklyStub(SUNDAY, grossCents, amounts));

  it('asks about the 500.00 of tips in a gross of 613.98', () => {
    expect(checkAmounts(61398, { tipsReceivedCents: 50000 })).toMatchObject({
      outcome: 'inconclusive',
      unpaidCents: 0,
      questions: [{ kind: 'disputesTips', amountCents: 50000, answer: undefined }],
    });
  });

  it('lets 100.00 of tips cover only 100.00 of the top-up', () => {
    expect(checkAmounts(21398, { tipsReceivedCents: 10000 }).unpaidCents).toBe(13040);
  });

  it('lets no tips cover overtime paid on the cash wage', () => {
    expect(checkAmounts(60118, { tipsReceivedCents: 50000 })).toMatchObject({
      unpaidCents: 1280,
      causes: { wages: { kind: 'overtimeOnCashWage' } },
    });
  });
});

describe('a workweek at 2.13 with no tips that two periods share', () => {
  const job = buildJob({ rateCents: 213, payPeriod: 'semimonthly' });
  const shifts = buildDailyShifts('2026-12-13', [8, 8, 8, 8, 8]);
  const buildStubs = (firstGrossCents) => [
    buildWeeklyStub('2026-12-01', firstGrossCents, { periodEnd: '2026-12-15' }),
    buildWeeklyStub('2026-12-16', 11600, { periodEnd: '2026-12-31' }),
  ];

  it.each([
    [17400, 0],
    [10000, 7400],
    [5112, 12288],
  ])('after a stub of %i, finds %i unpaid on one of 116.00', (firstGrossCents, expectedCents) => {
    const stubs = buildStubs(firstGrossCents);

    expect(checkStub(job, shifts, stubs[1], { stubs }).unpaidCents).toBe(expectedCents);
  });

  it('explains the excess of the earlier stub', () => {
    const stubs = buildStubs(17400);

    expect(checkStub(job, shifts, stubs[0], { stubs }).causes.wages.kind).toBe('topUpPaidEarly');
  });
});

describe('a stub with 90.00 of 100.00 in running tips, at a job with a 10% tip-out rule', () => {
  const job = buildJob({
    ...TIP_TERMS,
    tipOutRules: [{ id: 'bar', name: 'Bar', kind: 'pctTips', percent: 10 }],
  });
  const stub = buildWeeklyStub(SUNDAY, 25000, { tipsOwedCents: 9000 });

  it.each([
    [true, 'matchSoFar', 0],
    [undefined, 'short', 1000],
  ])('with hasProvisionalTips %s is %s', (hasProvisionalTips, outcome, unpaidCents) => {
    const shifts = buildDailyShifts(MONDAY, [8], { cardTipsCents: 10000, hasProvisionalTips });

    expect(checkStub(job, shifts, stub)).toMatchObject({ outcome, unpaidCents });
  });
});
