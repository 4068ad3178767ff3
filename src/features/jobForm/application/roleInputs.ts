import { z } from 'zod';

import { moneyInput, optionalMoneyInput, toErrorMessage } from '@/core/inputSchemas';
import { roleIdSchema, typedMinimumSchema } from '@/features/jobs/domain/job.types';
import { MAIN_ROLE_ID } from '@/features/jobs/domain/roles';

import type { RoleDraft } from '../domain/jobDraft';
import { optionalTextInput } from './payTermInputs';

export const lowerMinimumInput = z
  .object({ minWage: moneyInput, minCashWage: optionalMoneyInput })
  .transform(({ minWage, minCashWage }) => ({
    minWageCents: minWage,
    minCashWageCents: minCashWage,
  }));

const minimumInput = z
  .object({
    kind: typedMinimumSchema.shape.kind,
    minWage: optionalMoneyInput,
    minCashWage: optionalMoneyInput,
  })
  .transform(({ kind, minWage, minCashWage }) => ({
    kind,
    minWageCents: minWage,
    minCashWageCents: minCashWage,
  }));

const roleShape = { roleId: roleIdSchema, name: optionalTextInput };

const activeRoleInput = z
  .object({
    ...roleShape,
    archived: z.literal(false),
    baseRate: moneyInput,
    cashWage: optionalMoneyInput,
    minimum: minimumInput,
  })
  .refine(({ baseRate, cashWage = 0 }) => cashWage <= baseRate, {
    path: ['cashWage'],
    error: toErrorMessage('jobs.errors.cashWageTooHigh'),
  })
  .transform(({ roleId, name, baseRate, cashWage, minimum }): RoleDraft => ({
    id: roleId,
    name,
    archived: false,
    rate: { baseRateCents: baseRate, cashWageCents: cashWage },
    minimum,
  }));

const archivedRoleInput = z
  .object({ ...roleShape, archived: z.literal(true) })
  .transform(({ roleId, name }): RoleDraft => ({ id: roleId, name, archived: true }));

/** Names are unique, and only the first role or the main one may have none. */
function validateRoleNames(roles: RoleDraft[], context: z.RefinementCtx): void {
  const usedNames = new Set(
    roles.filter((role) => role.archived).map((role) => role.name?.toLowerCase()),
  );
  roles.forEach((role, index) => {
    if (role.archived) return;
    const name = role.name?.toLowerCase();
    const path = [index, 'name'];
    if (!name && index > 0 && role.id !== MAIN_ROLE_ID)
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

export const rolesInput = z
  .array(z.discriminatedUnion('archived', [activeRoleInput, archivedRoleInput]))
  .superRefine(validateRoleNames);
