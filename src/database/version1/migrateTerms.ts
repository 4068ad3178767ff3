import type { MonthPayday, PaySchedule } from '@/features/jobs/domain/terms.types';
import { addDays, getDayOfMonth } from '@/utils/calendarDate';

import { type Version1Job, type Version1Settings, version1SettingsSchema } from './job.types';

type TermValues = Record<string, unknown>;

/** In these, a wage supplement was the way to add the paid rest day. */
const PAID_REST_DAY_RULE_SET_IDS = ['mx', 'br', 'co', 'pe'];

/** Version 1 counted `dayNumber` from the 1st, in months that all had `monthDays` days. */
function toMonthPayday(dayNumber: number, monthDays: number): MonthPayday {
  const dayIndex = Math.max(dayNumber - 1, 0);
  const dayOfMonth = (dayIndex % monthDays) + 1;
  return {
    monthOffset: Math.floor(dayIndex / monthDays),
    dayOfMonth: dayOfMonth === monthDays ? 31 : dayOfMonth,
  };
}

function toPaySchedule({
  payPeriod: kind,
  periodAnchor,
  paydayOffsetDays,
}: Version1Settings): PaySchedule {
  switch (kind) {
    case 'semimonthly':
      return {
        kind,
        periodAnchor,
        firstHalfPayday: toMonthPayday(15 + paydayOffsetDays, 30),
        secondHalfPayday: toMonthPayday(30 + paydayOffsetDays, 30),
      };
    case 'monthly': {
      const lastDayNumber = getDayOfMonth(periodAnchor) + 30;
      return { kind, periodAnchor, payday: toMonthPayday(lastDayNumber + paydayOffsetDays, 31) };
    }
    default:
      return { kind, periodAnchor, paydayOffsetDays };
  }
}

const unchangedSettingsSchema = version1SettingsSchema.omit({
  payPeriod: true,
  periodAnchor: true,
  paydayOffsetDays: true,
});

function toTermValues(settings: Version1Settings): TermValues {
  return { ...unchangedSettingsSchema.parse(settings), paySchedule: toPaySchedule(settings) };
}

function getDifferences(before: TermValues, after: TermValues): TermValues {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  const removedTerms = Object.keys(before).filter((name) => !(name in after));
  return {
    ...Object.fromEntries(changedEntries),
    ...(removedTerms.length > 0 && { removedTerms }),
  };
}

export function migrateTerms(job: Version1Job): TermValues[] {
  const { earlierSettings, ruleSetId, options, workdayStartMinute, contractOvertime } = job;
  const includesRestDay =
    PAID_REST_DAY_RULE_SET_IDS.includes(ruleSetId) &&
    [...earlierSettings, job].some(({ wageSupplementPercent }) => wageSupplementPercent);
  const firstTerms = {
    ...toTermValues(earlierSettings[0] ?? job),
    ruleSetId,
    options: includesRestDay ? [...options, 'restDayIncluded'] : options,
    workdayStartMinute,
    contractOvertime,
  };
  const changes = earlierSettings.map((settings, index) => ({
    effectiveFrom: addDays(settings.endDate, 1),
    ...getDifferences(toTermValues(settings), toTermValues(earlierSettings[index + 1] ?? job)),
  }));
  return [firstTerms, ...changes];
}
