import { z } from 'zod';

import { optionalMoneyInput, requiredTextInput, toErrorMessage } from '@/core/inputSchemas';
import { listHolidays } from '@/features/jobs/domain/holidays';
import { jobSchema, poolMethodSchema } from '@/features/jobs/domain/job.types';
import {
  type PayPeriodKind,
  payPeriodKindSchema,
  type Terms,
  termsSchema,
} from '@/features/jobs/domain/terms.types';
import { isRegionMissing, type RegionAnswers } from '@/features/regions/domain/regionAnswers';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { calendarDateSchema } from '@/utils/calendarDate';
import { minuteOfDaySchema } from '@/utils/localTime';

import {
  createPaySchedule,
  type PaydayChoices,
  proposeWorkweekStartDay,
} from '../domain/jobDefaults';
import { applyUndatedFields, type JobDraft } from '../domain/jobDraft';
import type { JobFormValues } from './jobForm.types';
import {
  autoMealBreakInput,
  commissionInput,
  contractOvertimeInput,
  deliveryRateInput,
  differentialInput,
  distanceInput,
  optionalPercentInput,
  optionalTextInput,
  tipOutRulesInput,
} from './payTermInputs';
import { rolesInput } from './roleInputs';

const fieldsInput = z.object({
  ...jobSchema.pick({ id: true, currency: true, tracksServiceCharge: true }).shape,
  ...termsSchema.pick({ tipped: true, roundingMinutes: true, roundingMode: true }).shape,
  name: requiredTextInput,
  employer: z.string().trim(),
  employerAddress: optionalTextInput,
  region: z.custom<RegionAnswers>(),
  roles: rolesInput,
  payPeriod: payPeriodKindSchema,
  monthAnchor: calendarDateSchema,
  weekAnchor: calendarDateSchema,
  paydays: z.custom<PaydayChoices>(),
  workweekStartDay: termsSchema.shape.workweekStartDay.nullable(),
  savedWorkweekStartDay: termsSchema.shape.workweekStartDay.optional(),
  fixedWorkday: z.object({ isEnabled: z.boolean(), startMinute: minuteOfDaySchema }),
  contractOvertime: contractOvertimeInput,
  mealDeduction: optionalMoneyInput,
  autoMealBreak: autoMealBreakInput,
  wageSupplementPercent: optionalPercentInput,
  nightDifferential: differentialInput,
  weekendDifferential: differentialInput,
  holidayDifferential: differentialInput,
  hasSavedHolidayDifferential: z.boolean(),
  holidayDates: jobSchema.pick({ holidays: true, specialHolidays: true, removedHolidays: true }),
  commission: commissionInput,
  deliveries: deliveryRateInput,
  distance: distanceInput,
  tipPaymentMethod: termsSchema.shape.tipPaymentMethod.nullable(),
  tipOutSource: termsSchema.shape.tipOutSource.nullable(),
  cardFeePercent: optionalPercentInput,
  tipOutRules: tipOutRulesInput,
  poolMethod: poolMethodSchema.nullable(),
});
type Fields = z.output<typeof fieldsInput>;

export function getAnchorFieldName(payPeriod: PayPeriodKind): 'monthAnchor' | 'weekAnchor' {
  return payPeriod === 'monthly' ? 'monthAnchor' : 'weekAnchor';
}

/** Drops the answers given for another region, which the form no longer shows. */
function clearHiddenFields({ region, ...values }: JobFormValues): JobFormValues {
  const usage = getRuleSetUsage(getRuleSet(region.ruleSetId));
  const isEnabled = values.contractOvertime.isEnabled && usage.usesContractOvertime;
  return {
    ...values,
    region: {
      ...region,
      options: region.options.filter((option) => usage.options.includes(option)),
    },
    contractOvertime: { ...values.contractOvertime, isEnabled },
  };
}

function toTerms(fields: Fields): Terms {
  const { region, payPeriod, fixedWorkday, distance } = fields;
  const schedule = {
    ruleSetId: region.ruleSetId,
    kind: payPeriod,
    periodAnchor: fields[getAnchorFieldName(payPeriod)],
  };
  // Parsing removes the fields that are not terms.
  return termsSchema.parse({
    ...fields,
    ...region,
    paySchedule: createPaySchedule(schedule, fields.paydays),
    workweekStartDay:
      fields.workweekStartDay ?? proposeWorkweekStartDay(schedule, fields.savedWorkweekStartDay),
    workdayStartMinute: fixedWorkday.isEnabled ? fixedWorkday.startMinute : undefined,
    mealDeductionCents: fields.mealDeduction ?? 0,
    deliveryRateCents: fields.deliveries,
    distanceRate: distance?.rateCents ? distance : undefined,
    tipPaymentMethod: fields.tipPaymentMethod ?? undefined,
    tipOutSource: fields.tipOutSource ?? undefined,
  } satisfies Terms);
}

function toJobDraft(fields: Fields, context: z.RefinementCtx): JobDraft {
  const { id, name, employer, employerAddress, currency, tipOutRules, tracksServiceCharge } =
    fields;
  const draft: JobDraft = {
    terms: toTerms(fields),
    roles: fields.roles,
    details: {
      ...fields.holidayDates,
      id,
      name,
      employer,
      employerAddress,
      currency,
      tipOutRules,
      tracksServiceCharge,
      needsRegionReview: fields.region.needsRegionReview || undefined,
      needsOptionAnswer: fields.region.needsOptionAnswer || undefined,
      poolMethod: fields.poolMethod ?? undefined,
      distanceUnit: fields.distance?.unit,
    },
  };
  const isNewHolidayPay = fields.holidayDifferential && !fields.hasSavedHolidayDifferential;
  if (
    isNewHolidayPay &&
    !listHolidays(
      applyUndatedFields(undefined, {
        ...draft,
        roles: draft.roles.filter((role) => !role.archived),
      }),
    ).some(({ kind }) => kind === 'regular')
  ) {
    context.addIssue({
      code: 'custom',
      path: ['holidayDates'],
      message: toErrorMessage('jobs.errors.noHolidays'),
    });
  }
  return draft;
}

const newJobFieldsInput = fieldsInput.extend({
  region: z
    .custom<RegionAnswers>()
    .refine((region) => !isRegionMissing(region), toErrorMessage('regions.picker.required')),
});

export const jobFormSchema = z.preprocess(clearHiddenFields, fieldsInput).transform(toJobDraft);

/** A stored job may keep federal rules, because Pay asks for its state. A new one must choose. */
export const newJobFormSchema = z
  .preprocess(clearHiddenFields, newJobFieldsInput)
  .transform(toJobDraft);
