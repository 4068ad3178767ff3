import { buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';

import { calculatePay } from './calculatePay';
import { setMissingMinimum } from './missingMinimum';

const WEEK_IN_2025 = { start: '2025-06-01', end: '2025-06-07' };
const WEEK_IN_2027 = { start: '2027-03-14', end: '2027-03-20' };

function calculateTenHours(job, week) {
  return calculatePay(job, buildDailyShifts(week.start, [10]), week);
}

describe('a minimum of 15.50 for 2025, on a New York job whose rate of 15.00 is dated 2027', () => {
  const rates = [{ effectiveFrom: '2027-03-01', baseRateCents: 1500 }];
  const job = setMissingMinimum(buildRegionJob('us-ny', { rates }), WEEK_IN_2025, 1550);

  it('applies to the week in 2025', () => {
    expect(calculateTenHours(job, WEEK_IN_2025)).toMatchObject({
      minimumStatus: 'known',
      grossCents: 15500,
    });
  });

  it('leaves the 2027 minimum at 16.00', () => {
    expect(calculateTenHours(job, WEEK_IN_2027).grossCents).toBe(16000);
  });
});

it('sets the minimum only on the rows that apply in the range and have none', () => {
  const rates = [
    { effectiveFrom: '2024-01-01', baseRateCents: 7000 },
    { effectiveFrom: '2025-01-01', baseRateCents: 8000 },
    { effectiveFrom: '2025-06-04', baseRateCents: 9000 },
    { effectiveFrom: '2025-06-08', baseRateCents: 9500 },
    { effectiveFrom: '2025-01-01', baseRateCents: 6000, role: 'Trainee', minWageCents: 6000 },
  ];

  const job = setMissingMinimum(buildRegionJob('ph', { rates }), WEEK_IN_2025, 8063);

  expect(job.rates).toEqual([
    rates[0],
    { ...rates[1], minWageCents: 8063 },
    { ...rates[2], minWageCents: 8063 },
    rates[3],
    rates[4],
  ]);
});
