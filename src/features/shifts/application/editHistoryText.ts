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
  /** The shift's job. A role id is looked up there first, because two jobs can share one. */
  jobId: string;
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

const formatBoolean = createJsonFormatter(z.boolean(), (value, { t }) =>
  t(value ? 'history.yes' : 'history.no'),
);

function formatRole(roleId: string, { t, jobs, jobId }: EditTextContext): string {
  const roleJobs = jobs.filter((job) => findRole(job, roleId));
  return (
    getRoleName(roleJobs.find(({ id }) => id === jobId) ?? roleJobs[0], roleId) ??
    t('common.mainRole')
  );
}

const photoIdsSchema = z.array(z.string());

/** The counts alone would hide a replaced photo. */
function describeRemovedPhotos(
  { oldValue, newValue }: EditEntry,
  { t }: EditTextContext,
): string | undefined {
  const oldIds = parseJson(oldValue, photoIdsSchema) ?? [];
  const newIds = parseJson(newValue, photoIdsSchema) ?? [];
  const count = oldIds.filter((id) => !newIds.includes(id)).length;
  const hasNewPhoto = newIds.some((id) => !oldIds.includes(id));
  return count > 0 && hasNewPhoto ? t('history.replacedPhotoCount', { count }) : undefined;
}

const VALUE_FORMATTERS: Record<EditField, ValueFormatter> = {
  jobId: (jobId, { t, jobs }) => jobs.find(({ id }) => id === jobId)?.name ?? t('history.otherJob'),
  roleId: formatRole,
  roleChanges: createJsonFormatter(
    z.array(z.object({ startMinute: minuteOfDaySchema, roleId: z.string() })),
    (changes, context) =>
      changes
        .map(({ startMinute, roleId }) =>
          context.t('editor.roleChange.summary', {
            role: formatRole(roleId, context),
            time: context.formatter.formatTime(startMinute),
          }),
        )
        .join(', '),
  ),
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
  isRestDay: formatBoolean,
  missedMealBreak: formatBoolean,
  missedRestBreak: formatBoolean,
  deliveryCount: formatText,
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
  photos: createJsonFormatter(photoIdsSchema, (photoIds, { t }) =>
    t('history.photoCount', { count: photoIds.length }),
  ),
};

function formatStoredValue(field: string, storedValue: string, context: EditTextContext): string {
  if (storedValue === '') return context.t('history.empty');
  const text = isEditField(field) ? VALUE_FORMATTERS[field](storedValue, context) : undefined;
  return text ?? context.t('history.unreadable');
}

/** Returns plain text in the user's language and formats. It may contain text that the user typed. */
export function describeEditEntry(entry: EditEntry, context: EditTextContext): EditText {
  const { field, oldValue, newValue } = entry;
  return {
    label: context.t(isEditField(field) ? `history.fields.${field}` : 'history.otherField'),
    oldText: formatStoredValue(field, oldValue, context),
    newText: joinParts([
      formatStoredValue(field, newValue, context),
      field === 'photos' && describeRemovedPhotos(entry, context),
    ]),
  };
}
