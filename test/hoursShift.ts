import { getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { buildShift } from '@test/builders';

/** Builds an hours-only shift on `date`. */
export function buildHoursShift(date, { hours = 5, ...overrides } = {}) {
  return buildShift({ date, time: { kind: 'duration', workedMinutes: hours * 60 }, ...overrides });
}

/** Arranges chronological `shifts` as the store does. */
export function groupShiftsByMonth(shifts) {
  return Object.fromEntries(groupBy(shifts, (shift) => getMonth(shift.date)));
}
