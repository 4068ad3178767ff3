import { z } from 'zod';

import { decimalInput, hoursInput, moneyInput, toErrorMessage } from '@/core/inputSchemas';
import type { PoolMethod } from '@/features/jobs/domain/job.types';
import type { Formatter } from '@/i18n/locale';

import type { TipPool } from '../domain/shift.types';
import { calculatePoolShareCents } from '../domain/tipPool';

/** Decimal hours are not rounded to a minute, so that the share matches the team's calculation. */
const exactHoursInput = z.union(
  [decimalInput, hoursInput.transform((minutes) => minutes / 60)],
  toErrorMessage('common.invalidHours'),
);

const sharedShape = { total: moneyInput, includesOwnTips: z.boolean() };

export const tipPoolFormSchema = z
  .discriminatedUnion('method', [
    z.object({
      ...sharedShape,
      method: z.literal('hours'),
      ownUnits: exactHoursInput,
      teamUnits: exactHoursInput,
    }),
    z.object({
      ...sharedShape,
      method: z.literal('points'),
      ownUnits: decimalInput,
      teamUnits: decimalInput,
    }),
  ])
  .refine(({ teamUnits }) => teamUnits > 0, {
    path: ['teamUnits'],
    error: toErrorMessage('editor.pool.errors.teamIsZero'),
  })
  .refine(({ ownUnits, teamUnits }) => teamUnits >= ownUnits, {
    path: ['teamUnits'],
    error: toErrorMessage('editor.pool.errors.teamBelowOwn'),
  })
  .transform(({ total, ...fields }): TipPool => {
    const split = { ...fields, totalCents: total };
    return { ...split, shareCents: calculatePoolShareCents(split) };
  });
export type TipPoolFormValues = z.input<typeof tipPoolFormSchema>;

/** Hours with more than two decimals were typed as hours and minutes, and are shown that way. */
function formatUnitsInput(units: number, formatter: Formatter): string {
  return Number(units.toFixed(2)) === units
    ? formatter.formatDecimalInput(units)
    : formatter.formatHoursInput(Math.round(units * 60));
}

export function toTipPoolFormValues(pool: TipPool, formatter: Formatter): TipPoolFormValues {
  return {
    method: pool.method,
    total: formatter.formatMoneyInput(pool.totalCents),
    ownUnits: formatUnitsInput(pool.ownUnits, formatter),
    teamUnits: formatUnitsInput(pool.teamUnits, formatter),
    includesOwnTips: pool.includesOwnTips,
  };
}

export function createTipPoolFormValues(
  method: PoolMethod,
  workedHours: string,
): TipPoolFormValues {
  const ownUnits = method === 'hours' ? workedHours : '';
  return { method, total: '', ownUnits, teamUnits: '', includesOwnTips: true };
}
