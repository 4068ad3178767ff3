import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getMonthShifts } from '@/features/shifts/domain/shiftsByMonth';
import { type CalendarMonth, type DateRange, listMonths } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import { getInputRange, getWorkdayRange, includePayoutRanges } from '../domain/inputRange';
import { listOverlappingPayItems } from '../domain/overlappingPayItems';
import type { PayRecords } from '../domain/pay.types';

type RangeQuery<Result> = (job: Job, records: PayRecords, range: DateRange) => Result;

/** The records that the pay periods around one range are calculated from. */
interface Dependencies {
  inputRange: DateRange;
  payItems: PayItem[];
  /** The latest `PayRecords.payItems` that is known to give `payItems`. */
  allPayItems: readonly PayItem[];
  months: CalendarMonth[];
  monthShifts: (readonly Shift[])[];
}

function readDependencies(job: Job, records: PayRecords, range: DateRange): Dependencies {
  const workdays = getWorkdayRange(job, range);
  const inputRange = getInputRange(
    { job },
    { start: getPayPeriod(job, workdays.start).start, end: getPayPeriod(job, workdays.end).end },
  );
  const payItems = listOverlappingPayItems(job, records.payItems, inputRange);
  const months = listMonths(includePayoutRanges(inputRange, payItems));
  const monthShifts = months.map((month) => getMonthShifts(records.shiftsByMonth, month, months));
  return { inputRange, payItems, allPayItems: records.payItems, months, monthShifts };
}

function hasSamePayItems(job: Job, records: PayRecords, cached: Dependencies): boolean {
  if (cached.allPayItems === records.payItems) return true;
  const payItems = listOverlappingPayItems(job, records.payItems, cached.inputRange);
  return (
    payItems.length === cached.payItems.length &&
    payItems.every((item, index) => item === cached.payItems[index])
  );
}

function hasSameShifts(
  { shiftsByMonth }: PayRecords,
  { months, monthShifts }: Dependencies,
): boolean {
  return months.every(
    (month, index) => getMonthShifts(shiftsByMonth, month, months) === monthShifts[index],
  );
}

/**
 * Caches the result of `calculate` for each job and range, until a month of shifts or a pay item
 * that the pay of the range depends on is replaced. `calculate` must read no other record.
 */
export function memoizeByRange<Result>(calculate: RangeQuery<Result>): RangeQuery<Result> {
  const getJobCache = memoizeByIdentity(
    (_job: Job) => new Map<string, { dependencies: Dependencies; result: Result }>(),
  );
  return (job, records, range) => {
    const cache = getJobCache(job);
    const key = range.start + range.end;
    const cached = cache.get(key);
    if (
      cached &&
      hasSamePayItems(job, records, cached.dependencies) &&
      hasSameShifts(records, cached.dependencies)
    ) {
      cached.dependencies.allPayItems = records.payItems;
      return cached.result;
    }
    const dependencies = readDependencies(job, records, range);
    const result = calculate(job, records, range);
    cache.set(key, { dependencies, result });
    return result;
  };
}
