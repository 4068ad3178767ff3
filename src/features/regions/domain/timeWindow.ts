/** A range of the local clock that may cross midnight. Equal ends cover the whole day. */
export interface TimeWindow {
  startMinute: number;
  endMinute: number;
}

export function createTimeWindow(startHour: number, endHour: number): TimeWindow {
  return { startMinute: startHour * 60, endMinute: (endHour % 24) * 60 };
}

/** An undefined `minuteOfDay`, from a shift with no clock times, is only in an all-day window. */
export function isInTimeWindow(minuteOfDay: number | undefined, window: TimeWindow): boolean {
  const { startMinute, endMinute } = window;
  if (startMinute === endMinute) return true;
  if (minuteOfDay === undefined) return false;
  return startMinute < endMinute
    ? minuteOfDay >= startMinute && minuteOfDay < endMinute
    : minuteOfDay >= startMinute || minuteOfDay < endMinute;
}
