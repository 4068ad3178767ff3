import { getPaydayRange, resolveMonthPayday } from '@/features/jobs/domain/payday';
import type { MonthPayday } from '@/features/jobs/domain/terms.types';
import { addDays, type CalendarDate, type DateRange, isDateInRange } from '@/utils/calendarDate';

/** Pay that comes sooner than this before the end of its period is more likely a month later. */
const MAX_EARLY_PAY_DAYS = 10;
const MONTH_OFFSETS = [0, 1, 2, 3];

interface PaydayOption {
  payday: MonthPayday;
  date: CalendarDate;
}

/** Lists each date with `dayOfMonth` on which a month or half of one can be paid, earliest first. */
export function listPaydayOptions(period: DateRange, dayOfMonth: number): PaydayOption[] {
  return MONTH_OFFSETS.map((monthOffset) => {
    const payday = { monthOffset, dayOfMonth };
    return { payday, date: resolveMonthPayday(payday, period.start) };
  }).filter(({ date }) => isDateInRange(date, getPaydayRange('monthly', period)));
}

export function proposeMonthPayday(period: DateRange, dayOfMonth: number): MonthPayday {
  const earliestDate = addDays(period.end, -MAX_EARLY_PAY_DAYS);
  const option = listPaydayOptions(period, dayOfMonth).find(({ date }) => date > earliestDate);
  return option?.payday ?? { monthOffset: 1, dayOfMonth };
}
