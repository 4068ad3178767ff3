import { getRuleSet } from '@/features/regions/domain/ruleSets';

import type { Job } from './job.types';

type RequiredFields = Pick<
  Job,
  'id' | 'name' | 'ruleSetId' | 'currency' | 'rates' | 'periodAnchor'
>;

/** Creates a tipped job that is paid weekly and has no other terms than those in `fields`. */
export function createJob(fields: RequiredFields & Partial<Job>): Job {
  return {
    employer: '',
    tipped: true,
    options: [],
    payPeriod: 'weekly',
    paydayOffsetDays: 6,
    workweekStartDay: fields.workweekStartDay ?? getRuleSet(fields.ruleSetId).workweekStartDay,
    roundingMinutes: 0,
    roundingMode: 'nearest',
    mealDeductionCents: 0,
    holidays: [],
    specialHolidays: [],
    tipOutRules: [],
    tracksServiceCharge: false,
    archived: false,
    ...fields,
  };
}
