import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildTipPayout } from '@test/builders/payItems';
import { buildDailyShifts, buildPayRecords } from '@test/builders/shifts';

import { memoizeByRange } from './memoizeByRange';

const JOB = buildJob();
const WEEK = { start: '2027-01-10', end: '2027-01-16' };
const PAYOUT = buildTipPayout({ start: '2027-01-01', end: '2027-03-31' }, 9000);
const RECORDS = buildPayRecords(buildDailyShifts('2027-01-11', [8]), [PAYOUT]);

function addShift(date) {
  const { shiftsByMonth } = buildPayRecords(buildDailyShifts(date, [8]));
  return { ...RECORDS, shiftsByMonth: { ...RECORDS.shiftsByMonth, ...shiftsByMonth } };
}

function addBonus(date) {
  return { ...RECORDS, payItems: [PAYOUT, buildBonus(date, 1000)] };
}

function countCalculations(changedRecords) {
  const calculate = jest.fn();
  const query = memoizeByRange(calculate);
  query(JOB, RECORDS, WEEK);
  query(JOB, changedRecords, { ...WEEK });
  return calculate.mock.calls.length;
}

it.each([
  ['a shift in an unrelated month', addShift('2027-06-07')],
  ['a pay item in an unrelated week', addBonus('2027-01-28')],
])('keeps the result after %s', (_description, records) => {
  expect(countCalculations(records)).toBe(1);
});

it.each([
  ['a shift in the same month', addShift('2027-01-12')],
  ['a shift that shares a payout with the range', addShift('2027-03-22')],
  ['a pay item in the range', addBonus('2027-01-12')],
  ['the deletion of a payout', { ...RECORDS, payItems: [] }],
])('recalculates after %s', (_description, records) => {
  expect(countCalculations(records)).toBe(2);
});
