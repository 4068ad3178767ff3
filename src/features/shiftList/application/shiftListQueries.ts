import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import {
  getEarnings,
  getPayItemEarnings,
  getShiftEarnings,
} from '@/features/pay/application/payQueries';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import { getWorkdayRange } from '@/features/pay/domain/inputRange';
import { listOverlappingPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { listLatestPayItems } from '@/features/payItems/domain/payItemQueries';
import type { CurrencyAmount } from '@/features/shifts/domain/netTips';
import {
  belongsToJobs,
  listLatestShifts,
  listShiftsInRange,
} from '@/features/shifts/domain/shiftQueries';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';

import { isPayItem, type ListEntry, mergeEntries, type PeriodGroup } from '../domain/periodGroups';
import { matchesSearchTerms } from '../domain/shiftSearch';

/** Lists up to `limit` shifts and pay items, newest first. A search matches no pay item. */
function listLatestEntries(
  jobs: readonly Job[],
  records: PayRecords,
  limit: number,
  searchTerms: readonly string[] = [],
): ListEntry[] {
  const shifts = listLatestShifts(
    records.shiftsByMonth,
    limit,
    (shift) => belongsToJobs(shift, jobs) && matchesSearchTerms(shift, searchTerms),
  );
  if (searchTerms.length > 0) return shifts;
  const payItems = listLatestPayItems(records.payItems, limit, (item) => belongsToJobs(item, jobs));
  return mergeEntries(shifts, payItems).slice(0, limit);
}

/** Lists the shifts and pay items that are dated in `range`, newest first. */
export function listEntriesInRange(
  jobs: readonly Job[],
  records: PayRecords,
  range: DateRange,
): ListEntry[] {
  const shifts = listShiftsInRange(records.shiftsByMonth, range).filter((shift) =>
    belongsToJobs(shift, jobs),
  );
  const payItems = jobs
    .flatMap((job) => listOverlappingPayItems(job, records.payItems, range))
    .filter(({ date }) => isDateInRange(date, range));
  return mergeEntries(shifts.reverse(), payItems);
}

/** Lists the pay periods in which `entry` can have wages, newest first. They can repeat. */
function listEntryPeriods(job: Job, { date }: ListEntry): DateRange[] {
  const { start, end } = getWorkdayRange(job, { start: date, end: date });
  return [...new Set([end, date, start])].map((workday) => getPayPeriod(job, workday));
}

/**
 * Lists the pay periods that pay `seedEntries`, in their order, each with all of its entries that
 * match `searchTerms`. Appending to `seedEntries` therefore only appends groups.
 */
export function listPeriodGroups(
  jobs: readonly Job[],
  records: PayRecords,
  seedEntries: readonly ListEntry[],
  searchTerms: readonly string[] = [],
): PeriodGroup[] {
  const isSearch = searchTerms.length > 0;
  const isMatch = (entry: ListEntry): boolean =>
    isPayItem(entry) ? !isSearch : matchesSearchTerms(entry, searchTerms);
  const groupsByKey = new Map<string, PeriodGroup>();
  for (const seedEntry of seedEntries) {
    const job = jobs.find(({ id }) => id === seedEntry.jobId);
    if (!job) continue;
    for (const period of listEntryPeriods(job, seedEntry)) {
      const key = `${job.id}/${period.start}`;
      if (groupsByKey.has(key)) continue;
      const entries = listEntriesInRange([job], records, period).filter(isMatch);
      groupsByKey.set(key, { job, period, entries });
    }
  }
  return [...groupsByKey.values()].filter(
    ({ job, period, entries }) =>
      entries.length > 0 ||
      (!isSearch && getEarnings([job], records, period).carriedWagesCents !== 0),
  );
}

/** Lists the pay periods of the latest `entryLimit` entries that match `searchTerms`. */
export function listLatestGroups(
  jobs: readonly Job[],
  records: PayRecords,
  entryLimit: number,
  searchTerms: readonly string[] = [],
): PeriodGroup[] {
  const latestEntries = listLatestEntries(jobs, records, entryLimit, searchTerms);
  return listPeriodGroups(jobs, records, latestEntries, searchTerms);
}

/** Adds up the amounts that the rows of `entries` show, with one total for each of their currencies. */
export function sumEntriesByCurrency(
  jobs: readonly Job[],
  records: PayRecords,
  entries: readonly ListEntry[],
): CurrencyAmount[] {
  const centsByCurrency = new Map<string, number>();
  for (const job of jobs) {
    for (const entry of entries.filter(({ jobId }) => jobId === job.id)) {
      const earnings = isPayItem(entry)
        ? getPayItemEarnings(job, records, entry)
        : getShiftEarnings(job, records, entry);
      const previousCents = centsByCurrency.get(job.currency) ?? 0;
      centsByCurrency.set(job.currency, previousCents + calculateTotalCents(earnings));
    }
  }
  return [...centsByCurrency].map(([currency, cents]) => ({ currency, cents }));
}
