import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords } from '@test/builders/shifts';

import { getShiftResult } from './shiftResult';

const THURSDAYS = ['2027-02-25', '2027-03-04', '2027-03-11'];

/** Compares a shift on Thursday, March 18 with earlier ones. Each has 100.00 in wages. */
function getPercentAboveMedian(cashTipsCents, earlierDates, earlierTipsCents = 10000) {
  const shifts = [
    ...earlierDates.map((date) => buildHoursShift(date, { cashTipsCents: earlierTipsCents })),
    buildHoursShift('2027-03-18', { id: 'saved', cashTipsCents }),
  ];
  return getShiftResult({ ...buildPayRecords(shifts), jobs: [buildJob()] }, 'saved')
    .percentAboveMedian;
}

it('returns 18 for a total of 236.00 against a median of 200.00', () => {
  expect(getPercentAboveMedian(13600, THURSDAYS)).toBe(18);
});

it('has no comparison for a total below the median', () => {
  expect(getPercentAboveMedian(5000, THURSDAYS)).toBeUndefined();
});

it('has no comparison with only 2 shifts on that weekday', () => {
  expect(getPercentAboveMedian(13600, ['2027-03-04', '2027-03-10', '2027-03-11'])).toBeUndefined();
});

it('leaves out a shift from more than 8 weeks before', () => {
  expect(getPercentAboveMedian(13600, ['2027-01-14', '2027-03-04', '2027-03-11'])).toBeUndefined();
});

it('leaves out shifts with no tips at a tipped job', () => {
  expect(getPercentAboveMedian(13600, THURSDAYS, 0)).toBeUndefined();
});
