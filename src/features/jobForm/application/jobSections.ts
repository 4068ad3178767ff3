import type { FieldErrors } from 'react-hook-form';

import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';

import type { JobFormValues } from './jobForm.types';

/** The collapsible sections of the job form, from top to bottom. */
export const JOB_SECTIONS = [
  'payPeriod',
  'rates',
  'tipOuts',
  'workweek',
  'differentials',
  'timeClock',
  'extras',
  'earlierSettings',
] as const;
export type JobSection = (typeof JOB_SECTIONS)[number];

/** The fields that can fail validation, by the section that shows them. */
const VALIDATED_FIELDS: Record<JobSection, readonly (keyof JobFormValues)[]> = {
  payPeriod: [],
  rates: ['roles'],
  tipOuts: ['tipOutRules'],
  workweek: ['contractOvertime'],
  differentials: [
    'nightDifferential',
    'weekendDifferential',
    'holidayDifferential',
    'wageSupplementPercent',
  ],
  timeClock: ['autoMealBreak', 'mealDeductionCents'],
  extras: [],
  earlierSettings: [],
};

/** Lists the sections that start open: a new job's pay period, or the rates of several roles. */
export function listDefaultSections(savedJob: Job | undefined): JobSection[] {
  if (!savedJob) return ['payPeriod'];
  return listRoles(savedJob).length > 1 ? ['rates'] : [];
}

/** The rate of a job's only role is shown above the sections. */
function isSingleRateInvalid(
  { roles }: JobFormValues,
  errors: FieldErrors<JobFormValues>,
): boolean {
  const activeRoleErrors = roles.flatMap((role, index) =>
    role.archived ? [] : [errors.roles?.[index]],
  );
  return activeRoleErrors.length === 1 && !!activeRoleErrors[0]?.currentRate?.baseRateCents;
}

export function listInvalidSections(
  values: JobFormValues,
  errors: FieldErrors<JobFormValues>,
): JobSection[] {
  return JOB_SECTIONS.filter((section) => {
    if (section === 'rates' && isSingleRateInvalid(values, errors)) return false;
    return VALIDATED_FIELDS[section].some((name) => errors[name]);
  });
}
