import type { ParseKeys } from 'i18next';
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

import { zodResolver } from '@/core/zodResolver';
import { useJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { MAIN_ROLE_ID } from '@/features/jobs/domain/roles';
import { getTerms } from '@/features/jobs/domain/terms';
import { createRegionAnswers } from '@/features/regions/domain/regionAnswers';
import { proposeRegion } from '@/features/regions/domain/regionDefaults';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage, type RuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';
import type { CalendarDate } from '@/utils/calendarDate';

import { proposeJob } from '../domain/jobDefaults';
import type { JobDraft } from '../domain/jobDraft';
import type { JobFormValues } from './jobForm.types';
import { jobFormSchema, newJobFormSchema } from './jobFormSchema';
import { createRoleValues, PROPOSED_PAYDAYS, toJobFormValues } from './jobFormValues';

type JobForm = UseFormReturn<JobFormValues, unknown, JobDraft>;

export interface ControlBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Creates the form of `savedJob` as of `date`, or of a new job in the latest job's or phone's region. */
export function useJobForm(savedJob?: Job, date?: CalendarDate): JobForm {
  const { clock, createId } = useServices();
  const locale = useLocale();
  const today = useToday();
  const latestJob = useRecords(({ jobs }) => jobs.at(-1));

  function proposeNewJob(): Job {
    if (latestJob) {
      const { ruleSetId, variantId } = getTerms(latestJob, today);
      const region = { ...createRegionAnswers(ruleSetId), variantId };
      region.needsRegionReview &&= latestJob.needsRegionReview === true;
      return proposeJob(createId(), region, latestJob.currency, today);
    }
    const { ruleSetId, currency } = proposeRegion({
      ...locale.deviceLocale,
      timeZone: clock.getTimeZone(),
    });
    return proposeJob(createId(), createRegionAnswers(ruleSetId), currency, today);
  }

  const [defaultValues] = useState((): JobFormValues => {
    if (savedJob) return toJobFormValues(savedJob, date ?? today, locale);
    const values = toJobFormValues(proposeNewJob(), today, locale);
    return {
      ...values,
      roles: [createRoleValues(MAIN_ROLE_ID)],
      paydays: PROPOSED_PAYDAYS,
      hasOwnSchedule: false,
      savedWorkweekStartDay: undefined,
    };
  });
  return useForm({
    defaultValues,
    resolver: zodResolver(savedJob ? jobFormSchema : newJobFormSchema),
  });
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

/** Returns the translation key of the error of a field that is not a text field. */
export function useJobFieldError(name: FieldPath<JobFormValues>): ParseKeys | undefined {
  const { fieldState } = useController({ control: useJobFormContext().control, name });
  return fieldState.error?.message as ParseKeys | undefined;
}

/** Returns the stored job that the form edits, or undefined for a new job. */
export function useSavedJob(): Job | undefined {
  return useJob(useJobValue('id'));
}

/** Returns the inputs that matter under the rule set chosen in the form. */
export function useRuleSetUsage(): RuleSetUsage {
  return getRuleSetUsage(getRuleSet(useJobValue('region.ruleSetId')));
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
