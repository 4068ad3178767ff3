import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms } from '@/features/jobs/domain/terms';
import { getShiftEarnings } from '@/features/pay/application/payQueries';
import { listDatedPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { calculateNetTipsCents, hasTips, type TipAmounts } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import {
  belongsToJobs,
  listJobShifts,
  listShiftsInRange,
} from '@/features/shifts/domain/shiftQueries';
import { type CalendarDate, type DateRange, toEpochDay } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { listClaimPeriods } from '../domain/claimPeriods';
import { type Employer, getEmployer } from '../domain/employers';

/** A tip payout in the shape of a shift's tips. */
interface PayoutTips extends TipAmounts {
  date: CalendarDate;
  payout: PayItem;
}

export type TipRecord = Shift | PayoutTips;

export interface TipSummary {
  /** Its region and pay periods apply to the whole report. */
  job: Job;
  employer: Employer;
  range: DateRange;
  /** Oldest first. */
  tipRecords: TipRecord[];
  netTipsCents: number;
}

export interface SalesRatio {
  period: DateRange;
  salesCents: number;
  /** The tips of the shifts with sales, before tip-out and pooling. */
  tipsCents: number;
  shiftsWithoutSalesCount: number;
}

/** A payout on the paycheck counts as card tips, and any other as cash. */
function listPayoutTips(job: Job, records: Records, range: DateRange): PayoutTips[] {
  return listDatedPayItems(job, records.payItems, range)
    .filter((item) => item.kind === 'tipPayout')
    .map((payout) => ({
      payout,
      date: payout.date,
      cashTipsCents: payout.isOnPaycheck ? 0 : payout.amountCents,
      cardTipsCents: payout.isOnPaycheck ? payout.amountCents : 0,
      tipOutCents: 0,
    }));
}

/** Collects the tips of `range` from every job with the employer of `job`. */
export function getTipSummary(job: Job, records: Records, range: DateRange): TipSummary {
  const employer = getEmployer(job, records.jobs);
  const tipRecords = [
    ...listShiftsInRange(records.shiftsByMonth, range).filter((shift) =>
      belongsToJobs(shift, employer.jobs),
    ),
    ...employer.jobs.flatMap((employerJob) => listPayoutTips(employerJob, records, range)),
  ].sort((first, second) => toEpochDay(first.date) - toEpochDay(second.date));
  return {
    job,
    employer,
    range,
    tipRecords,
    netTipsCents: sumBy(tipRecords, calculateNetTipsCents),
  };
}

export function isUsJob(job: Job, date: CalendarDate): boolean {
  return getJobRuleSet(job, date).countryCode === 'US';
}

export function usesForm4070({ job, range, tipRecords }: TipSummary): boolean {
  return isUsJob(job, range.end) && (getTerms(job, range.end).tipped || tipRecords.some(hasTips));
}

function getSalesRatio(jobs: readonly Job[], records: Records, period: DateRange): SalesRatio {
  const shiftTotals = jobs.flatMap((job) =>
    listJobShifts(job.id, records.shiftsByMonth, period).map((shift) => {
      const { cashTipsCents, cardTipsCents, pool, salesCents = 0 } = shift;
      const poolCents = pool && !pool.includesOwnTips ? pool.shareCents : 0;
      const { payoutTipsCents } = getShiftEarnings(job, records, shift);
      return { salesCents, tipsCents: cashTipsCents + cardTipsCents + poolCents + payoutTipsCents };
    }),
  );
  const totalsWithSales = shiftTotals.filter(({ salesCents }) => salesCents > 0);
  return {
    period,
    salesCents: sumBy(totalsWithSales, ({ salesCents }) => salesCents),
    tipsCents: sumBy(totalsWithSales, ({ tipsCents }) => tipsCents),
    shiftsWithoutSalesCount: shiftTotals.length - totalsWithSales.length,
  };
}

/** Lists the tips and sales of each whole pay period that has a shift and overlaps the report. */
export function listSalesRatios(
  { job, employer, range }: TipSummary,
  records: Records,
): SalesRatio[] {
  return listClaimPeriods(job, [], range)
    .map((period) => getSalesRatio(employer.jobs, records, period))
    .filter((ratio) => ratio.salesCents > 0 || ratio.shiftsWithoutSalesCount > 0);
}
