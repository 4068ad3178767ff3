import { z } from 'zod';

import { optionalMoneyInput, requiredTextInput } from '@/core/inputSchemas';
import { jobSchema, poolMethodSchema } from '@/features/jobs/domain/job.types';
import { distanceUnitSchema, type PayPeriodKind } from '@/features/jobs/domain/terms.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { calendarDateSchema } from '@/utils/calendarDate';
import { minuteOfDaySchema } from '@/utils/localTime';

import { proposePaydayOffsetDays, proposeWorkweekStartDay } from '../domain/jobDefaults';
import type { JobDraft } from '../domain/jobDraft';
import type { JobFormValues } from './jobForm.types';
import {
  autoMealBreakInput,
  contractOvertimeInput,
  differentialInput,
  optionalPercentInput,
  optionalTextInput,
  tipOutRulesInput,
} from './payTermInputs';
import { rolesInput } from './roleInputs';

const fieldsInput = jobSchema.omit({ rates: true, periodAnchor: true }).extend({
  name: requiredTextInput,
  employer: z.string().trim(),
  employerAddress: optionalTextInput,
  roles: rolesInput,
  monthAnchor: calendarDateSchema,
  weekAnchor: calendarDateSchema,
  paydayOffsetDays: jobSchema.shape.paydayOffsetDays.nullable(),
  workweekStartDay: jobSchema.shape.workweekStartDay.nullable(),
  savedWorkweekStartDay: jobSchema.shape.workweekStartDay.optional(),
  fixedWorkday: z.object({ isEnabled: z.boolean(), startMinute: minuteOfDaySchema }),
  contractOvertime: contractOvertimeInput,
  mealDeductionCents: optionalMoneyInput,
  autoMealBreak: autoMealBreakInput,
  wageSupplementPercent: optionalPercentInput,
  nightDifferential: differentialInput,
  weekendDifferential: differentialInput,
  holidayDifferential: differentialInput,
  tipOutRules: tipOutRulesInput,
  poolMethod: poolMethodSchema.nullable(),
  distance: z.object({ isEnabled: z.boolean(), unit: distanceUnitSchema }),
});

export function getAnchorFieldName(payPeriod: PayPeriodKind): 'monthAnchor' | 'weekAnchor' {
  return payPeriod === 'monthly' ? 'monthAnchor' : 'weekAnchor';
}

/** Drops the answers given for another region, which the form no longer shows. */
function clearHiddenFields(values: JobFormValues): JobFormValues {
  const usage = getRuleSetUsage(getRuleSet(values.ruleSetId));
  const isEnabled = values.contractOvertime.isEnabled && usage.usesContractOvertime;
  return {
    ...values,
    options: values.options.filter((option) => usage.options.includes(option)),
    contractOvertime: { ...values.contractOvertime, isEnabled },
  };
}

function toJobDraft(fields: z.output<typeof fieldsInput>): JobDraft {
  const { fixedWorkday, distance } = fields;
  const periodAnchor = fields[getAnchorFieldName(fields.payPeriod)];
  return {
    ...fields,
    periodAnchor,
    paydayOffsetDays:
      fields.paydayOffsetDays ?? proposePaydayOffsetDays({ ...fields, periodAnchor }),
    workweekStartDay:
      fields.workweekStartDay ??
      proposeWorkweekStartDay({ ...fields, periodAnchor }, fields.savedWorkweekStartDay),
    workdayStartMinute: fixedWorkday.isEnabled ? fixedWorkday.startMinute : undefined,
    mealDeductionCents: fields.mealDeductionCents ?? 0,
    poolMethod: fields.poolMethod ?? undefined,
    distanceUnit: distance.isEnabled ? distance.unit : undefined,
  };
}

/** The one schema of onboarding and the job form. */
export const jobFormSchema = z.preprocess(clearHiddenFields, fieldsInput).transform(toJobDraft);
