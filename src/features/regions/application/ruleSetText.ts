import type { TFunction } from 'i18next';

import type { Locale } from '@/i18n/locale';
import type { CalendarDate } from '@/utils/calendarDate';

import type { OvertimeSettings } from '../domain/overtimeSettings.types';
import { getOvertimeMultiplier } from '../domain/premiums';
import type { RuleSet } from '../domain/ruleSet.types';
import { getRuleSet, NOT_COUNTED_EVERYWHERE } from '../domain/ruleSets';
import { getThresholds, type Thresholds } from '../domain/thresholds';

type JobRules = OvertimeSettings & { ruleSetId: string };

interface RuleSetText {
  /** "California" */
  name: string;
  /** "Overtime after 40 hours a week, at 1.5 times." */
  rule: string;
  /** "Rules as of Jan 8, 2027 (Fair Labor Standards Act)." Undefined when there is no statute. */
  source: string | undefined;
  /** "Not counted: fixed salaries, …" */
  notCounted: string;
}

export function getRuleSetName(ruleSetId: string, t: TFunction): string {
  return t(`regions.names.${getRuleSet(ruleSetId).id}`);
}

/** Lists the limits past which overtime starts, such as "8 hours a day". */
function listLimitTexts(ruleSet: RuleSet, thresholds: Thresholds, locale: Locale): string[] {
  const { t } = locale;
  const { rollingWorkday, seventhDay } = ruleSet.overtime;
  const limits = [
    [rollingWorkday ? 'rollingDay' : 'day', thresholds.dailyMinutes],
    ['consecutive', thresholds.consecutiveMinutes],
    [ruleSet.workweekDays === 14 ? 'twoWeeks' : 'week', thresholds.weeklyMinutes],
  ] as const;
  const texts = limits.flatMap(([kind, minutes]) =>
    minutes === undefined
      ? []
      : t(`regions.limits.${kind}`, {
          hours: locale.formatter.formatNumber(minutes / 60),
          multiple: locale.formatter.formatNumber(rollingWorkday?.exemptMinimumMultiple ?? 1),
        }),
  );
  if (!seventhDay) return texts;

  const hours = seventhDay.onlyOverWeeklyHours;
  return [
    ...texts,
    hours ? t('regions.limits.sixDaysInLongWeek', { hours }) : t('regions.limits.sixDays'),
  ];
}

function describeOvertime(job: JobRules, date: CalendarDate, locale: Locale): string {
  const { t } = locale;
  const { formatNumber } = locale.formatter;
  const ruleSet = getRuleSet(job.ruleSetId);
  const thresholds = getThresholds(ruleSet, job, date);
  const limitTexts = listLimitTexts(ruleSet, thresholds, locale);
  const last = limitTexts.at(-1);
  if (last === undefined) return t('regions.contractOvertime');

  const others = limitTexts.slice(0, -1).join(', ');
  const limits = others ? t('regions.alternatives', { others, last }) : last;
  const multiplier = formatNumber(getOvertimeMultiplier(ruleSet, job, 1, date));
  const { tier2 } = ruleSet.overtime;
  if (!tier2 || thresholds.tier2Minutes === undefined)
    return t('regions.overtime', { limits, multiplier });

  return t('regions.twoTierOvertime', {
    limits,
    multiplier,
    tier2Multiplier: formatNumber(getOvertimeMultiplier(ruleSet, job, 2, date)),
    tier2Limit: t(`regions.tier2Limits.${tier2.counts}.${tier2.per}`, {
      hours: formatNumber(thresholds.tier2Minutes / 60),
    }),
  });
}

/** Describes the job's rule set in the user's language, with the thresholds in force on `date`. */
export function describeRuleSet(job: JobRules, date: CalendarDate, locale: Locale): RuleSetText {
  const { t } = locale;
  const { statute, rulesDate, notCounted } = getRuleSet(job.ruleSetId);
  const rulesDateText = locale.formatter.formatDate(rulesDate, 'monthDayYear');
  const items = [...notCounted, ...NOT_COUNTED_EVERYWHERE]
    .map((item) => t(`regions.notCountedItems.${item}`))
    .join(', ');
  return {
    name: getRuleSetName(job.ruleSetId, t),
    rule: describeOvertime(job, date, locale),
    source: statute && t('regions.source', { date: rulesDateText, statute }),
    notCounted: t('regions.notCounted', { items }),
  };
}
