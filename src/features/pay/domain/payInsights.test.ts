import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildTimedShift } from '@test/builders/shifts';

import { calculatePayInsights } from './payInsights';

const DATE = '2027-01-11';
const WEEK = { start: '2027-01-10', end: '2027-01-16' };

it('returns the pay that rounding removes as a negative effect', () => {
  const shifts = [buildTimedShift(DATE, '08:54-17:06')];

  expect(
    calculatePayInsights(buildJob({ roundingMinutes: 15 }), shifts, WEEK).roundingEffectCents,
  ).toBe(-400);
});

it.each([
  [undefined, -2000],
  [240, 0],
])(
  'with workdayStartMinute %s, a midnight workday changes the gross by %i',
  (workdayStartMinute, effectCents) => {
    const job = buildRegionJob('us-ca', { workdayStartMinute });

    expect(
      calculatePayInsights(job, [buildTimedShift(DATE, '16:00-02:00')], WEEK)
        .midnightWorkdayEffectCents,
    ).toBe(effectCents);
  },
);

describe('short unpaid breaks', () => {
  const shift = buildTimedShift(DATE, '09:00-19:00', {
    breaks: [
      { start: `${DATE} 10:00`, end: `${DATE} 10:10`, paid: false },
      { start: `${DATE} 11:00`, end: `${DATE} 11:15`, paid: true },
      { start: `${DATE} 13:00`, end: `${DATE} 13:21`, paid: false },
      { start: `${DATE} 16:00`, end: `${DATE} 16:20`, paid: false },
    ],
  });

  it('values those of 20 minutes or less, overtime included', () => {
    expect(calculatePayInsights(buildRegionJob('us-ca'), [shift], WEEK).shortUnpaidBreaks).toEqual({
      breakCount: 2,
      valueCents: 1500,
      shifts: [{ shift, minutes: 30 }],
    });
  });

  it('does not replace them with the automatic meal break', () => {
    const job = buildJob({ autoMealBreak: { minutes: 30, afterMinutes: 360 } });
    const breaks = [{ start: `${DATE} 10:00`, end: `${DATE} 10:15`, paid: false }];
    const shifts = [buildTimedShift(DATE, '09:00-17:00', { breaks })];

    expect(calculatePayInsights(job, shifts, WEEK).shortUnpaidBreaks.valueCents).toBe(500);
  });

  it('reports none outside US rules', () => {
    expect(
      calculatePayInsights(buildRegionJob('gb'), [shift], WEEK).shortUnpaidBreaks,
    ).toBeUndefined();
  });
});
