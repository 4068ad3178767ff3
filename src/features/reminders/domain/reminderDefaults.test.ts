import { buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { parseMinuteOfDay } from '@test/builders/times';

import { proposeReminderSettings } from './reminderDefaults';

it('proposes 10 PM on every day, turned off, with no shifts', () => {
  expect(proposeReminderSettings([])).toEqual({
    tipsEnabled: false,
    tipsWeekdays: [0, 1, 2, 3, 4, 5, 6],
    tipsMinuteOfDay: 1320,
    paydayEnabled: false,
  });
});

it('proposes the weekdays that were worked', () => {
  const shifts = ['2027-03-19', '2027-03-16', '2027-03-12'].map((date) => buildHoursShift(date));

  expect(proposeReminderSettings(shifts).tipsWeekdays).toEqual([5, 2]);
});

it.each([
  ['16:00-22:40', '23:00'],
  ['16:00-23:45', '00:00'],
  ['18:00-02:00', '02:30'],
])('follows a shift of %s with a reminder at %s', (times, expectedTime) => {
  const { tipsMinuteOfDay } = proposeReminderSettings([buildTimedShift('2027-03-19', times)]);

  expect(tipsMinuteOfDay).toBe(parseMinuteOfDay(expectedTime));
});
