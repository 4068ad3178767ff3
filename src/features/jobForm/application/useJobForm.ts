import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  useController,
  useForm,
  useFormContext,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

import { useJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage, type RuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';

import { proposeJob, proposeRegion } from '../domain/jobDefaults';
import type { JobDraft } from '../domain/jobDraft';
import type { JobFormValues } from './jobForm.types';
import { jobFormSchema } from './jobFormSchema';
import { createRoleValues, toJobFormValues } from './jobFormValues';

type JobForm = UseFormReturn<JobFormValues, unknown, JobDraft>;

export interface ControlBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Creates the form of `savedJob`, or of a new job in the region of the latest job or the phone. */
export function useJobForm(savedJob?: Job): JobForm {
  const { clock, createId } = useServices();
  const locale = useLocale();
  const today = useToday();
  const latestJob = useRecords(({ jobs }) => jobs.at(-1));
  const [defaultValues] = useState((): JobFormValues => {
    if (savedJob) return toJobFormValues(savedJob, today, locale);
    const device = { ...locale.deviceLocale, timeZone: clock.getTimeZone() };
    const job = proposeJob(createId(), latestJob ?? proposeRegion(device), today);
    return {
      ...toJobFormValues(job, today, locale),
      roles: [createRoleValues(today)],
      paydayOffsetDays: null,
      savedWorkweekStartDay: undefined,
    };
  });
  return useForm({ defaultValues, resolver: zodResolver(jobFormSchema) });
}

export function useJobFormContext(): JobForm {
  return useFormContext<JobFormValues, unknown, JobDraft>();
}

export function useJobValue<Name extends FieldPath<JobFormValues>>(
  name: Name,
): FieldPathValue<JobFormValues, Name> {
  return useWatch({ control: useJobFormContext().control, name });
}

/** Returns the `value` and `onChange` props that bind a control to the field `name`. */
export function useJobField<Name extends FieldPath<JobFormValues>>(
  name: Name,
): ControlBinding<FieldPathValue<JobFormValues, Name>> {
  const { field } = useController({ control: useJobFormContext().control, name });
  return { value: field.value, onChange: field.onChange };
}

/** Returns the stored job that the form edits, or undefined for a new job. */
export function useSavedJob(): Job | undefined {
  return useJob(useJobValue('id'));
}

/** Returns the inputs that matter under the rule set chosen in the form. */
export function useRuleSetUsage(): RuleSetUsage {
  return getRuleSetUsage(getRuleSet(useJobValue('ruleSetId')));
}

export function useHasTipCredit(): boolean {
  const { usesTipCredit } = useRuleSetUsage();
  return useJobValue('tipped') && usesTipCredit;
}

/** Returns the indexes in `roles` of the roles that are not removed. */
export function useActiveRoleIndexes(): number[] {
  return useWatch({
    control: useJobFormContext().control,
    name: 'roles',
    compute: (roles) => roles.flatMap((role, index) => (role.archived ? [] : index)),
  });
}
