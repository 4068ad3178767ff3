import type { FieldErrors } from 'react-hook-form';

import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';

import type { JobValue } from '../domain/jobHistory';
import type { SettingName } from '../domain/settings';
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
] as const;
export type JobSection = (typeof JOB_SECTIONS)[number];

/** The fields that can fail validation, by the section that shows them. */
const VALIDATED_FIELDS: Record<JobSection, readonly (keyof JobFormValues)[]> = {
  payPeriod: [],
  rates: ['roles'],
  tipOuts: ['tipOutRules', 'cardFeePercent'],
  workweek: ['contractOvertime'],
  differentials: [
    'nightDifferential',
    'weekendDifferential',
    'holidayDifferential',
    'holidayDates',
    'wageSupplementPercent',
  ],
  timeClock: ['autoMealBreak', 'mealDeduction'],
  extras: ['commission', 'deliveries', 'distance'],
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
  return activeRoleErrors.length === 1 && !!activeRoleErrors[0]?.baseRate;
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

/** The other settings are above the sections. */
const SETTING_SECTIONS: Partial<Record<JobSection, readonly SettingName[]>> = {
  payPeriod: ['paySchedule'],
  tipOuts: ['tipPaymentMethod', 'tipOutSource', 'cardFee'],
  workweek: ['workweek', 'workday', 'contractOvertime'],
  differentials: [
    'nightDifferential',
    'weekendDifferential',
    'holidayDifferential',
    'wageSupplement',
  ],
  timeClock: ['rounding', 'autoMealBreak', 'mealDeduction'],
  extras: ['commission', 'deliveryRate', 'distanceRate'],
};

/** Returns the section that has the field of `value`. */
export function findValueSection(value: JobValue): JobSection | undefined {
  if (value.kind === 'option') return value.option === 'casual' ? undefined : 'workweek';
  if (value.kind !== 'setting') return 'rates';
  return JOB_SECTIONS.find((section) => SETTING_SECTIONS[section]?.includes(value.name));
}
