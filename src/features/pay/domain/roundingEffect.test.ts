import { buildJob } from '@test/builders/jobs';
import { buildTimedShift } from '@test/builders/shifts';

import { calculateRoundingEffectCents } from './roundingEffect';

const DATE = '2027-01-11';
const WEEK = { start: '2027-01-10', end: '2027-01-16' };

it('returns the pay that rounding removes as a negative effect', () => {
  const shifts = [buildTimedShift(DATE, '08:54-17:06')];

  expect(
    calculateRoundingEffectCents({
      job: buildJob({ roundingMinutes: 15 }),
      shifts,
      payItems: [],
      range: WEEK,
    }),
  ).toBe(-400);
});
