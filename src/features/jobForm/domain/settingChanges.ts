import {
  type EarlierSettings,
  type Job,
  paySettingsSchema,
} from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

/** The fields of each setting that the user can change from a date. */
const SETTING_FIELDS = {
  tipped: ['tipped'],
  paySchedule: ['payPeriod', 'periodAnchor', 'paydayOffsetDays'],
  workweek: ['workweekStartDay'],
  rounding: ['roundingMinutes', 'roundingMode'],
  autoMealBreak: ['autoMealBreak'],
  nightDifferential: ['nightDifferential'],
  weekendDifferential: ['weekendDifferential'],
  holidayDifferential: ['holidayDifferential'],
  mealDeduction: ['mealDeductionCents'],
  wageSupplement: ['wageSupplementPercent'],
} satisfies Record<string, (keyof Terms)[]>;

export type SettingName = keyof typeof SETTING_FIELDS;
export const SETTING_NAMES = Object.keys(SETTING_FIELDS) as SettingName[];

/** The monthly period of this date starts on the anchor's own day, even the 31st. */
const ANCHOR_REFERENCE_DATE = '2000-01-31';

function pickSetting(settings: Terms, name: SettingName): Partial<Terms> {
  return Object.fromEntries(SETTING_FIELDS[name].map((field) => [field, settings[field]]));
}

/** Returns equal text for values with the same effect, such as anchors that are a period apart. */
function serializeSetting(settings: Terms, name: SettingName): string {
  const { payPeriod, periodAnchor, roundingMinutes, roundingMode } = settings;
  const normalizedSettings = paySettingsSchema.parse({
    ...settings,
    periodAnchor: getPayPeriod({ payPeriod, periodAnchor }, ANCHOR_REFERENCE_DATE).start,
    roundingMode: roundingMinutes === 0 ? 'nearest' : roundingMode,
    wageSupplementPercent: settings.wageSupplementPercent ?? 0,
  });
  return JSON.stringify(pickSetting(normalizedSettings, name));
}

export function listChangedSettings(first: Terms, second: Terms): SettingName[] {
  return SETTING_NAMES.filter(
    (name) => serializeSetting(first, name) !== serializeSetting(second, name),
  );
}

/** Returns `rows` with one that ends on `endDate`. Every date keeps its settings. */
function splitRows(
  savedJob: Job,
  rows: EarlierSettings[],
  endDate: CalendarDate,
): EarlierSettings[] {
  const settings = getTerms({ ...savedJob, earlierSettings: rows }, endDate);
  return [
    ...rows.filter((row) => row.endDate < endDate),
    { ...paySettingsSchema.parse(settings), endDate },
    ...rows.filter((row) => row.endDate > endDate),
  ];
}

/**
 * Returns `job` with each setting that differs from `savedJob` in force from `effectiveFrom`.
 * Without `effectiveFrom` it is a correction, which applies since that setting last changed.
 */
export function applySettingChanges(savedJob: Job, job: Job, effectiveFrom?: CalendarDate): Job {
  let rows = job.earlierSettings ?? [];
  if (effectiveFrom) rows = splitRows(savedJob, rows, addDays(effectiveFrom, -1));

  for (const name of listChangedSettings(savedJob, job)) {
    const lastKeptIndex = rows.findLastIndex((row) =>
      effectiveFrom
        ? row.endDate < effectiveFrom
        : listChangedSettings(row, savedJob).includes(name),
    );
    rows = rows.map((row, index) =>
      index > lastKeptIndex ? { ...row, ...pickSetting(job, name) } : row,
    );
  }

  const distinctRows = rows.filter(
    (row, index) => listChangedSettings(row, rows[index + 1] ?? job).length > 0,
  );
  return { ...job, earlierSettings: distinctRows.length > 0 ? distinctRows : undefined };
}
