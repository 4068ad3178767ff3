import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getWeekday, listWeekdays } from '@/utils/calendarDate';
import { MINUTES_PER_DAY, toLocalTime } from '@/utils/localTime';

const DEFAULT_MINUTE_OF_DAY = 22 * 60;
const STEP_MINUTES = 30;

/** Returns the first half hour after the end of the latest shift that has clock times. */
function proposeMinuteOfDay(latestShifts: readonly Shift[]): number {
  const time = latestShifts.map((shift) => shift.time).find((time) => time.kind === 'clock');
  if (!time) return DEFAULT_MINUTE_OF_DAY;
  const { minuteOfDay } = toLocalTime(time.endMs, time.endOffsetMinutes);
  return (minuteOfDay - (minuteOfDay % STEP_MINUTES) + STEP_MINUTES) % MINUTES_PER_DAY;
}

/** Both reminders are off. The days and the time follow `latestShifts`, which are newest first. */
export function proposeReminderSettings(latestShifts: readonly Shift[]): ReminderSettings {
  const workedWeekdays = [...new Set(latestShifts.map(({ date }) => getWeekday(date)))];
  return {
    tipsEnabled: false,
    tipsWeekdays: workedWeekdays.length > 0 ? workedWeekdays : listWeekdays(0),
    tipsMinuteOfDay: proposeMinuteOfDay(latestShifts),
    paydayEnabled: false,
  };
}
