import type { DateRange } from '@/utils/calendarDate';

import { getPaidHourlyCents, type PayEntry } from './engine/payEntry';
import { clipWeek, type WeekPay } from './engine/weekPay';
import type { HourlyPayLine } from './pay.types';
import { toDayRange } from './workweekRange';

/** Lists the entries of `weeks` that are dated in `range`. */
export function listRangeEntries(weeks: readonly WeekPay[], range: DateRange): PayEntry[] {
  const days = toDayRange(range);
  return weeks.flatMap((week) => clipWeek(week, days).entries);
}

export function isEntryInLine(entry: PayEntry, line: HourlyPayLine): boolean {
  return (
    entry.kind === line.kind &&
    entry.wage?.roleName === line.role &&
    entry.rateCents === line.baseRateCents &&
    getPaidHourlyCents(entry) === line.rateCents &&
    entry.premium.reasons.join() === line.reasons.join()
  );
}
