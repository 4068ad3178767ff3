import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, groupShiftsByMonth } from '@test/builders/shifts';
import { parseInstant, parseMinuteOfDay, TEST_TIME_ZONE } from '@test/builders/times';

import { listUpcomingReminders } from './upcomingReminders';

const FRIDAY = 5;

/** By default it is Friday, 2027-03-19, and both reminders are off. */
function listReminders({
  now = '2027-03-19 09:00',
  time = '22:00',
  shifts = [],
  stubs = [],
  payJobs = [buildJob()],
  ...settings
}) {
  return listUpcomingReminders({
    settings: { tipsWeekdays: [FRIDAY], tipsMinuteOfDay: parseMinuteOfDay(time), ...settings },
    payJobs,
    stubs,
    shiftsByMonth: groupShiftsByMonth(shifts),
    nowMs: parseInstant(now),
    timeZone: TEST_TIME_ZONE,
  });
}

it('lists nothing while both reminders are off', () => {
  expect(listReminders({})).toEqual([]);
});

describe('the tips reminder', () => {
  const findNext = (options) => listReminders({ tipsEnabled: true, ...options })[0];

  it('fires on the chosen weekday at the chosen time', () => {
    expect(findNext({})).toEqual({
      fireAtMs: parseInstant('2027-03-19 22:00'),
      subject: { kind: 'tips', date: '2027-03-19' },
    });
  });

  it('keeps its wall-clock time across a clock change', () => {
    expect(findNext({ now: '2027-03-13 09:00' }).fireAtMs).toBe(
      Date.parse('2027-03-19T22:00-04:00'),
    );
  });

  it("moves to next week once today's time has passed", () => {
    expect(findNext({ now: '2027-03-19 22:00' }).subject.date).toBe('2027-03-26');
  });

  it.each([
    ['cash tips', { cashTipsCents: 4000 }, '2027-03-26'],
    ['the answer "No tips"', { tipsEnteredAtMs: 1 }, '2027-03-26'],
    ['a shift without tips', {}, '2027-03-19'],
  ])('after %s on Friday (%j) is next for %s', (_, values, expectedDate) => {
    const shifts = [buildDatedShift('2027-03-19', values)];

    expect(findNext({ shifts }).subject.date).toBe(expectedDate);
  });

  it('fires at 2:30 AM on Saturday for Friday', () => {
    expect(findNext({ now: '2027-03-20 01:00', time: '02:30' })).toEqual({
      fireAtMs: parseInstant('2027-03-20 02:30'),
      subject: { kind: 'tips', date: '2027-03-19' },
    });
  });
});

describe('the payday reminder', () => {
  const findNext = (options) => listReminders({ paydayEnabled: true, ...options })[0];

  it.each([
    ['weekly', '2027-03-19 12:00', '2027-03-07'],
    ['semimonthly', '2027-03-20 12:00', '2027-03-01'],
  ])('of a %s job fires at %s for the period from %s', (payPeriod, time, periodStart) => {
    expect(findNext({ payJobs: [buildJob({ payPeriod })] })).toEqual({
      fireAtMs: parseInstant(time),
      subject: { kind: 'payday', jobId: 'job-1', periodStart },
    });
  });

  it('skips a period whose stub is checked', () => {
    const stubs = [{ jobId: 'job-1', periodStart: '2027-03-07' }];

    expect(findNext({ stubs }).subject.periodStart).toBe('2027-03-14');
  });
});

it('keeps the soonest 63 of daily reminders and three weekly paydays', () => {
  const reminders = listReminders({
    tipsEnabled: true,
    tipsWeekdays: [0, 1, 2, 3, 4, 5, 6],
    paydayEnabled: true,
    payJobs: ['a', 'b', 'c'].map((id) => buildJob({ id })),
  });

  expect([reminders.length, reminders.at(-1).fireAtMs]).toEqual([
    63,
    parseInstant('2027-04-30 12:00'),
  ]);
});
