import { buildPayRecords } from '@test/builders/shifts';
import { generateUncorrectedRecords } from '@test/builders/version1Records';

import { migrateJob } from '@/database/version1/migrateJob';
import { migrateShift } from '@/database/version1/migrateShift';
import { listHolidays } from '@/features/jobs/domain/holidays';
import { jobSchema } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getPayBreakdown } from '@/features/pay/application/payQueries';
import { shiftSchema } from '@/features/shifts/domain/shift.types';

import { createRandom } from '../dev/samples/random';
// What commit ebf124d calculates for each pay period of the jobs that its `seed` generates.
import released from './fixtures/version1Pay.json';

/** Version 1 knew only the holidays that the user added. */
function removeBundledHolidays(job) {
  const bundledDates = listHolidays({ ...job, holidays: [] }).map(({ date }) => date);
  return { ...job, removedHolidays: bundledDates };
}

/**
 * Version 1 rounded the full rate and the tip credit separately, which can move each such line, and
 * the supplement on it, by a cent. A gross with no tip credit must be equal.
 */
function getToleranceCents({ lines }) {
  if (!lines.some((line) => line.tipCreditCents > 0)) return 0;
  return lines.filter((line) => line.tipCreditCents > 0 || line.kind === 'wageSupplement').length;
}

const cases = generateUncorrectedRecords(createRandom(released.seed), released.jobsPerRuleSet).map(
  (stored, index) => [index, stored.job.ruleSetId, stored],
);

it('has released results for every generated job', () => {
  expect(released.periodsByJob.filter((periods) => periods.length > 0)).toHaveLength(cases.length);
});

it.each(cases)('keeps the pay of every period of job %i, under %s', (index, _ruleSetId, stored) => {
  const job = removeBundledHolidays(jobSchema.parse(migrateJob(stored.job)));
  const records = buildPayRecords(
    stored.shifts.map((shift) => shiftSchema.parse(migrateShift(shift))),
  );

  for (const row of released.periodsByJob[index]) {
    const [start, end, workedMinutes, overtimeMinutes, shortfallCents, grossCents] = row;
    const pay = getPayBreakdown(job, records, { start, end });

    expect(getPayPeriod(job, start)).toEqual({ start, end });
    expect(pay).toMatchObject({ workedMinutes, overtimeMinutes, shortfallCents });
    expect(Math.abs(pay.grossCents - grossCents)).toBeLessThanOrEqual(getToleranceCents(pay));
  }
});
