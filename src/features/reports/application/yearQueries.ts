import type { Records } from '@/database/database.types';
import { getQualifiedOvertime } from '@/features/pay/application/payQueries';
import { sumEarnings } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import type { QualifiedOvertime } from '@/features/pay/domain/qualifiedOvertime';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { type Employer, listEmployers } from '../domain/employers';
import { isCalendarYear } from '../domain/reportYears';
import { hasEarnings, listMonthEarnings, type MonthEarnings } from './monthEarnings';

const US_DEDUCTION_YEARS: DateRange = { start: '2025-01-01', end: '2028-12-31' };

export interface EmployerYear extends Employer {
  /** The months with earnings, oldest first. */
  months: MonthEarnings[];
  total: Earnings;
  /** Undefined outside US rules, and outside the calendar years of the US deduction. */
  qualifiedOvertime: QualifiedOvertime | undefined;
}

/** Lists the employers with earnings in `year`, a calendar year or a tax year. */
export function listEmployerYears(
  records: Pick<Records, 'jobs' | 'shiftsByMonth' | 'payItems'>,
  year: DateRange,
): EmployerYear[] {
  function sumQualifiedOvertime(employer: Employer): QualifiedOvertime | undefined {
    if (!isCalendarYear(year) || !isDateInRange(year.start, US_DEDUCTION_YEARS)) return undefined;
    const totals = employer.jobs.flatMap((job) => getQualifiedOvertime(job, records, year) ?? []);
    if (totals.length === 0) return undefined;
    return {
      minutes: sumBy(totals, (total) => total.minutes),
      premiumCents: sumBy(totals, (total) => total.premiumCents),
    };
  }

  return listEmployers(records.jobs).flatMap((employer) => {
    const months = listMonthEarnings(employer.jobs, records, year).filter(({ earnings }) =>
      hasEarnings(earnings),
    );
    if (months.length === 0) return [];
    const total = sumEarnings(months.map(({ earnings }) => earnings));
    return { ...employer, months, total, qualifiedOvertime: sumQualifiedOvertime(employer) };
  });
}
