import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';

import { compareStub } from './compareStub';

const SUNDAY = '2027-01-10';

describe('45 hours at 20.00, which pay 950.00', () => {
  const shifts = buildDailyShifts('2027-01-11', [9, 9, 9, 9, 9]);
  const compareFigures = ({ grossCents, ...figures }) =>
    compareStub(buildJob(), shifts, buildWeeklyStub(SUNDAY, grossCents, figures));

  it.each([
    [95000, 'match', 0, 0],
    [94951, 'rounding', -49, 0],
    [95049, 'rounding', 49, 0],
    [94950, 'short', -50, 50],
    [94000, 'short', -1000, 1000],
    [96000, 'over', 1000, 0],
  ])('classifies a gross of %i as %s', (grossCents, outcome, difference, unpaidCents) => {
    expect(compareFigures({ grossCents })).toEqual({
      outcome,
      unpaidCents,
      grossCents: { stub: grossCents, expected: 95000, difference },
    });
  });

  it('returns the signed difference of the hours and the overtime hours', () => {
    expect(
      compareFigures({ grossCents: 95000, workedMinutes: 2730, overtimeMinutes: 0 }),
    ).toMatchObject({
      workedMinutes: { stub: 2730, expected: 2700, difference: 30 },
      overtimeMinutes: { stub: 0, expected: 300, difference: -300 },
    });
  });
});

describe('30 hours at 2.13 with tips in the gross', () => {
  const job = buildJob({ rateCents: 213 });
  const tips = { cardTipsCents: 20000, cashTipsCents: 5000, tipOutCents: 1000 };
  const shifts = buildDailyShifts('2027-01-11', [10, 10, 10], tips);
  const buildStubWithTips = (includedTipsCents) =>
    buildWeeklyStub(SUNDAY, 6390 + includedTipsCents, { includedTipsCents });

  it('matches a gross of 663.90 that includes 600.00 of tips', () => {
    expect(compareStub(job, shifts, buildStubWithTips(60000)).outcome).toBe('match');
  });

  it.each([
    [72000, 'net', 0],
    [60000, 'card', 0],
    [59500, 'card', -500],
    [57000, 'cardLessTipOut', 0],
    [75000, 'cashAndCard', 0],
  ])('compares included tips of %i with the %s total', (includedTipsCents, basis, difference) => {
    expect(compareStub(job, shifts, buildStubWithTips(includedTipsCents)).tipsCents).toMatchObject({
      basis,
      difference,
    });
  });

  it('ignores the tips of other jobs and other periods', () => {
    const otherShifts = [
      ...buildDailyShifts('2027-01-17', [8], tips),
      ...buildDailyShifts('2027-01-15', [8], { ...tips, jobId: 'job-2' }),
    ];

    expect(
      compareStub(job, [...shifts, ...otherShifts], buildStubWithTips(60000)).tipsCents.expected,
    ).toBe(60000);
  });
});

it.each([
  [9, 10118, 1280],
  [12, 14920, 5110],
])(
  'finds five %i-hour shifts at 2.13 paid as %i cents short by %i',
  (hours, grossCents, expectedCents) => {
    const shifts = buildDailyShifts('2027-01-11', Array(5).fill(hours), { cardTipsCents: 20000 });
    const stub = buildWeeklyStub(SUNDAY, grossCents);

    expect(compareStub(buildJob({ rateCents: 213 }), shifts, stub).unpaidCents).toBe(expectedCents);
  },
);
