import { z } from 'zod';

import { moneyInput, optionalMoneyInput, toErrorMessage } from '@/core/inputSchemas';
import type { Rate } from '@/features/jobs/domain/job.types';
import { calendarDateSchema } from '@/utils/calendarDate';

import type { RoleDraft } from '../domain/jobDraft';
import { optionalTextInput } from './payTermInputs';

const rateInput = z
  .object({
    effectiveFrom: calendarDateSchema,
    baseRateCents: moneyInput,
    cashWageCents: optionalMoneyInput,
    minWageCents: optionalMoneyInput,
    minCashWageCents: optionalMoneyInput,
  })
  .refine(({ baseRateCents, cashWageCents = 0 }) => cashWageCents <= baseRateCents, {
    path: ['cashWageCents'],
    error: toErrorMessage('jobs.errors.cashWageTooHigh'),
  });

export const lowerMinimumInput = z.object({
  minWageCents: moneyInput,
  minCashWageCents: optionalMoneyInput,
});

const savedRatesSchema = z.custom<Rate[]>();

const activeRoleInput = z
  .object({
    archived: z.literal(false),
    savedRates: savedRatesSchema,
    name: optionalTextInput,
    currentRate: rateInput,
    otherRates: z.array(rateInput),
  })
  .superRefine(({ currentRate, otherRates }, context) => {
    const usedDates = new Set([currentRate.effectiveFrom]);
    otherRates.forEach(({ effectiveFrom }, index) => {
      if (usedDates.has(effectiveFrom)) {
        const message = toErrorMessage('jobs.errors.duplicateRateDate');
        context.addIssue({ code: 'custom', path: ['otherRates', index, 'effectiveFrom'], message });
      }
      usedDates.add(effectiveFrom);
    });
  });

/** Shifts refer to a role by name, so names are unique, and only the first role may have none. */
function validateRoleNames(roles: RoleDraft[], context: z.RefinementCtx): void {
  const usedNames = new Set(
    roles.filter((role) => role.archived).map((role) => role.savedRates[0]?.role?.toLowerCase()),
  );
  roles.forEach((role, index) => {
    if (role.archived) return;
    const name = role.name?.toLowerCase();
    const path = [index, 'name'];
    if (!name && index > 0)
      context.addIssue({ code: 'custom', path, message: toErrorMessage('common.required') });
    if (name && usedNames.has(name))
      context.addIssue({
        code: 'custom',
        path,
        message: toErrorMessage('jobs.errors.duplicateRole'),
      });
    usedNames.add(name);
  });
}

const archivedRoleInput = z.object({ archived: z.literal(true), savedRates: savedRatesSchema });

export const rolesInput = z
  .array(z.discriminatedUnion('archived', [activeRoleInput, archivedRoleInput]))
  .superRefine(validateRoleNames);
