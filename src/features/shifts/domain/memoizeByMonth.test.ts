import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, groupShiftsByMonth } from '@test/builders/shifts';

import { memoizeByMonth } from './memoizeByMonth';

const YEAR = { start: '2026-01-01', end: '2026-12-31' };
const job = buildJob();
const shiftsByMonth = groupShiftsByMonth([
  buildHoursShift('2026-03-02'),
  buildHoursShift('2026-03-20'),
  buildHoursShift('2026-03-21', { jobId: 'job-2' }),
  buildHoursShift('2026-05-04'),
]);

/** Returns a query that has already run on `YEAR`, and its `calculate` with no recorded call. */
function createWarmQuery() {
  const calculate = jest.fn((shifts) => shifts.map((shift) => shift.date));
  const listDates = memoizeByMonth(calculate);
  listDates([job], shiftsByMonth, YEAR);
  calculate.mockClear();
  return { listDates, calculate };
}

it('passes only the shifts of the job that are in the range', () => {
  const { listDates } = createWarmQuery();

  expect(listDates([job], shiftsByMonth, { ...YEAR, start: '2026-03-10' })).toEqual([
    ['2026-03-20'],
    ['2026-05-04'],
  ]);
});

it('recalculates only the month whose array changed', () => {
  const { listDates, calculate } = createWarmQuery();
  const mayShifts = [buildHoursShift('2026-05-05')];

  listDates([job], { ...shiftsByMonth, '2026-05': mayShifts }, YEAR);

  expect(calculate.mock.calls).toEqual([[mayShifts, job]]);
});

it('recalculates every month for an edited job', () => {
  const { listDates, calculate } = createWarmQuery();

  listDates([{ ...job, name: 'Luna' }], shiftsByMonth, YEAR);

  expect(calculate).toHaveBeenCalledTimes(2);
});
