import type { Records } from '@/database/database.types';
import { getQualifiedOvertime } from '@/features/pay/application/payQueries';
import type { QualifiedOvertime } from '@/features/pay/domain/qualifiedOvertime';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import { getYearRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { type Employer, listEmployers } from '../domain/employers';

const FIRST_DEDUCTION_YEAR = 2025;
const LAST_DEDUCTION_YEAR = 2028;

export interface EmployerYear extends Employer {
  /** Undefined outside US rules, and outside the years of the US deduction. */
  qualifiedOvertime: QualifiedOvertime | undefined;
}

export function listEmployerYears(
  records: Pick<Records, 'jobs' | 'shiftsByMonth' | 'payItems'>,
  year: number,
): EmployerYear[] {
  const { jobs, shiftsByMonth } = records;
  const range = getYearRange(year);

  function sumQualifiedOvertime(employer: Employer): QualifiedOvertime | undefined {
    if (year < FIRST_DEDUCTION_YEAR || year > LAST_DEDUCTION_YEAR) return undefined;
    const totals = employer.jobs.flatMap((job) => getQualifiedOvertime(job, records, range) ?? []);
    if (totals.length === 0) return undefined;
    return {
      minutes: sumBy(totals, (total) => total.minutes),
      premiumCents: sumBy(totals, (total) => total.premiumCents),
    };
  }

  return listEmployers(jobs, listShiftsInRange(shiftsByMonth, range)).map((employer) => ({
    ...employer,
    qualifiedOvertime: sumQualifiedOvertime(employer),
  }));
}
