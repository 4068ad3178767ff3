import { z } from 'zod';

import type { Job } from '@/features/jobs/domain/job.types';
import { findRole, getRoleName } from '@/features/jobs/domain/roles';
import type { MoneyTextContext } from '@/i18n/locale';
import { calendarDateSchema } from '@/utils/calendarDate';
import { parseJson } from '@/utils/json';
import { minuteOfDaySchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { joinParts } from '@/utils/text';

import { type EditField, isEditField } from '../domain/editHistory';
import { type EditEntry, shiftSchema, type TipPool, tipPoolSchema } from '../domain/shift.types';

interface EditTextContext extends MoneyTextContext {
  jobs: readonly Pick<Job, 'id' | 'name' | 'roles'>[];
}

interface EditText {
  label: string;
  oldText: string;
  newText: string;
}

/** Returns undefined when `storedValue` is not a value of the field. */
type ValueFormatter = (storedValue: string, context: EditTextContext) => string | undefined;

function createJsonFormatter<Value>(
  schema: z.ZodType<Value>,
  formatValue: (value: Value, context: EditTextContext) => string,
): ValueFormatter {
  return (storedValue, context) => {
    const value = parseJson(storedValue, schema);
    return value === undefined ? undefined : formatValue(value, context);
  };
}

const formatText: ValueFormatter = (text) => text;

const formatCents = createJsonFormatter(centsSchema, (cents, { formatter, currency }) =>
  formatter.formatMoney(cents, currency),
);

const formatPunch = createJsonFormatter(
  z.object({ date: calendarDateSchema, minuteOfDay: minuteOfDaySchema }),
  (localTime, { formatter }) => formatter.formatDateTime(localTime, 'monthDay'),
);

const formatBreaks = createJsonFormatter(
  z.array(
    z.object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema, paid: z.boolean() }),
  ),
  (breaks, { t, formatter }) =>
    breaks
      .map(({ startMinute, endMinute, paid }) =>
        t(paid ? 'history.paidBreak' : 'history.unpaidBreak', {
          times: formatter.formatTimeRange(startMinute, endMinute),
        }),
      )
      .join(', '),
);

const formatCategorySales = createJsonFormatter(
  z.array(z.object({ category: z.string(), salesCents: centsSchema })),
  (sales, { formatter, currency }) =>
    joinParts(
      sales.map(
        ({ category, salesCents }) => `${category} ${formatter.formatMoney(salesCents, currency)}`,
      ),
    ),
);

export function describeTipPool(
  pool: TipPool,
  { t, formatter, currency }: MoneyTextContext,
): string {
  return t(`history.pool.${pool.method}`, {
    share: formatter.formatMoney(pool.shareCents, currency),
    total: formatter.formatMoney(pool.totalCents, currency),
    own: formatter.formatNumber(pool.ownUnits),
    team: formatter.formatNumber(pool.teamUnits),
    ownTips: t(pool.includesOwnTips ? 'history.pool.tipsPooled' : 'history.pool.tipsKept'),
  });
}

const VALUE_FORMATTERS: Record<EditField, ValueFormatter> = {
  jobId: (jobId, { t, jobs }) => jobs.find(({ id }) => id === jobId)?.name ?? t('history.otherJob'),
  roleId: (roleId, { t, jobs }) =>
    getRoleName(
      jobs.find((job) => findRole(job, roleId)),
      roleId,
    ) ?? t('common.mainRole'),
  date: (date, { formatter }) =>
    calendarDateSchema.safeParse(date).success
      ? formatter.formatDate(date, 'monthDayYear')
      : undefined,
  start: formatPunch,
  end: formatPunch,
  workedMinutes: createJsonFormatter(z.int(), (minutes, { formatter }) =>
    formatter.formatDuration(minutes),
  ),
  breaks: formatBreaks,
  isRestDay: createJsonFormatter(z.boolean(), (isRestDay, { t }) =>
    t(isRestDay ? 'history.yes' : 'history.no'),
  ),
  cashTipsCents: formatCents,
  cardTipsCents: formatCents,
  salesCents: formatCents,
  categorySales: formatCategorySales,
  tipOutCents: formatCents,
  pool: createJsonFormatter(tipPoolSchema, describeTipPool),
  serviceChargeCents: formatCents,
  distance: createJsonFormatter(
    shiftSchema.shape.distance.unwrap(),
    ({ value, unit }, { formatter }) => `${formatter.formatNumber(value)} ${unit}`,
  ),
  section: formatText,
  notes: formatText,
  photos: createJsonFormatter(z.array(z.string()), (photoIds, { t }) =>
    t('history.photoCount', { count: photoIds.length }),
  ),
};

function formatStoredValue(field: string, storedValue: string, context: EditTextContext): string {
  if (storedValue === '') return context.t('history.empty');
  const text = isEditField(field) ? VALUE_FORMATTERS[field](storedValue, context) : undefined;
  return text ?? context.t('history.unreadable');
}

/** Returns plain text in the user's language and formats. It may contain text that the user typed. */
export function describeEditEntry(
  { field, oldValue, newValue }: EditEntry,
  context: EditTextContext,
): EditText {
  return {
    label: context.t(isEditField(field) ? `history.fields.${field}` : 'history.otherField'),
    oldText: formatStoredValue(field, oldValue, context),
    newText: formatStoredValue(field, newValue, context),
  };
}
