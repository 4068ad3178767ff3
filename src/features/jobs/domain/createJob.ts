import { getRuleSet } from '@/features/regions/domain/ruleSets';

import type { Job, Role } from './job.types';
import { MAIN_ROLE_ID } from './roles';
import type { Terms } from './terms.types';

/** Creates the terms of a tipped job that has nothing but `fields`. */
export function createTerms(
  fields: Pick<Terms, 'ruleSetId' | 'paySchedule'> & Partial<Terms>,
): Terms {
  return {
    tipped: true,
    options: [],
    workweekStartDay: getRuleSet(fields.ruleSetId).workweekStartDay,
    roundingMinutes: 0,
    roundingMode: 'nearest',
    mealDeductionCents: 0,
    ...fields,
  };
}

export function createRole(fields: Pick<Role, 'rates'> & Partial<Role>): Role {
  return { id: MAIN_ROLE_ID, archived: false, ...fields };
}

export function createJob(
  fields: Pick<Job, 'id' | 'name' | 'currency' | 'terms' | 'roles'> & Partial<Job>,
): Job {
  return {
    employer: '',
    minimums: [],
    holidays: [],
    specialHolidays: [],
    removedHolidays: [],
    tipOutRules: [],
    tracksServiceCharge: false,
    archived: false,
    ...fields,
  };
}
