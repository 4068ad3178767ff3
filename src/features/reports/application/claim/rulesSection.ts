import { describeSetting, getSettingLabel } from '@/features/jobForm/application/settingText';
import { SETTING_NAMES } from '@/features/jobForm/domain/settings';
import { listHolidays } from '@/features/jobs/domain/holidays';
import { getTerms, listDatedTerms, listTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { getRegionName } from '@/features/regions/application/regionText';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import type { Holiday } from '@/features/regions/domain/publicHolidays';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { addDays, isDateInRange } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { listAppliedRates } from '../../domain/claimRates';
import { type Html, html } from '../../domain/html';
import { renderTable } from '../pdf/table';
import type { ReportContext } from '../report.types';
import type { Claim } from './claimQueries';

/** The claim pack shows the other settings elsewhere. */
const LISTED_SETTINGS = SETTING_NAMES.filter(
  (name) => !['region', 'paySchedule', 'tipped', 'workday'].includes(name),
);

/** A term with no value does not apply to the job. */
type Term = readonly [label: string, value: string | false | undefined];

function getWorkdayTerm({ t, formatter }: ReportContext, { workdayStartMinute }: Terms): Term {
  return [
    t('pdf.terms.workday'),
    workdayStartMinute === undefined
      ? t('pdf.terms.startDayWorkday')
      : t('pdf.terms.fixedWorkday', { time: formatter.formatTime(workdayStartMinute) }),
  ];
}

/** A setting that changed inside the claim's range has one line for each of its values. */
function listSettingTerms({ t, formatter }: ReportContext, { job, range }: Claim): Term[] {
  const textContext = { t, formatter, currency: job.currency, date: range.end };
  const rows = listTerms(job, range);
  const changes = listDatedTerms(job).filter(({ terms }) => rows.includes(terms, 1));
  return LISTED_SETTINGS.map((name) => {
    const values = rows.map((row) => describeSetting(name, row, textContext));
    const earlierLines = changes.flatMap(({ effectiveFrom }, index) => {
      if (values[index] === values[index + 1]) return [];
      const date = formatter.formatDate(addDays(effectiveFrom, -1), 'monthDayYear');
      return t('pdf.terms.until', { date, value: values[index] ?? t('jobs.no') });
    });
    const lastValue = values.at(-1);
    const lastLine = t('pdf.terms.afterward', { value: lastValue ?? t('jobs.no') });
    return [
      getSettingLabel(name, t),
      earlierLines.length > 0 ? [...earlierLines, lastLine].join('\n') : lastValue,
    ];
  });
}

function listHolidayTerms({ t, formatter }: ReportContext, { job, range }: Claim): Term[] {
  const formatDates = (kind: Holiday['kind']): string =>
    joinParts(
      listHolidays(job)
        .filter((holiday) => holiday.kind === kind && isDateInRange(holiday.date, range))
        .map(({ date }) => date)
        .sort()
        .map((date) => formatter.formatDate(date, 'monthDayYear')),
    );
  return [
    [t('pay.reasons.holiday'), formatDates('regular')],
    [t('pay.reasons.specialHoliday'), formatDates('special')],
  ];
}

function renderTermTable(context: ReportContext, claim: Claim): Html {
  const { t } = context;
  const jobTerms = getTerms(claim.job, claim.range.end);
  const terms = [
    getWorkdayTerm(context, jobTerms),
    ...listSettingTerms(context, claim),
    ...listHolidayTerms(context, claim),
    ...jobTerms.options.map((option): Term => [
      t('pdf.terms.statement'),
      t(`jobs.options.${option}.title`),
    ]),
  ].flatMap(([label, value]) => (value ? { label, value } : []));
  return renderTable(terms, [
    { header: t('pdf.terms.title'), kind: 'text', formatCell: (term) => term.label },
    { header: '', kind: 'text', formatCell: (term) => term.value },
  ]);
}

function renderRateTable(
  { t, formatter }: ReportContext,
  { job, range }: Claim,
  shifts: readonly Shift[],
): Html {
  const rates = listAppliedRates(job, shifts, range);
  const formatRate = (cents: number): string => formatter.formatHourlyRate(cents, job.currency);
  return renderTable(rates, [
    {
      header: t('pdf.dates'),
      kind: 'label',
      formatCell: (rate) => formatter.formatDateRange(rate.range),
    },
    rates.some(({ role }) => role !== undefined) && {
      header: t('common.role'),
      kind: 'text',
      formatCell: ({ role }) => role ?? t('common.mainRole'),
    },
    {
      header: t('pdf.terms.agreedRate'),
      kind: 'number',
      formatCell: ({ agreedRateCents }) => formatRate(agreedRateCents),
    },
    {
      header: t('pdf.terms.minimumWage'),
      kind: 'number',
      formatCell: ({ minWageCents }) => (minWageCents > 0 ? formatRate(minWageCents) : undefined),
      emptyText: t('pdf.terms.notChecked'),
    },
    rates.some((rate) => rate.minPaidRateCents < rate.minWageCents) && {
      header: t('pdf.terms.minimumCashWage'),
      kind: 'number',
      formatCell: (rate) => (rate.minWageCents > 0 ? formatRate(rate.minPaidRateCents) : undefined),
    },
  ]);
}

export function renderRules(context: ReportContext, claim: Claim, shifts: readonly Shift[]): Html {
  const terms = getTerms(claim.job, claim.range.end);
  const { rule, source, notCounted } = describeRuleSet(terms, claim.range.end, context);
  return html`<p><b>${getRegionName(terms, context.t)}.</b> ${joinParts([rule, source], ' ')}</p>
    ${renderRateTable(context, claim, shifts)} ${renderTermTable(context, claim)}
    <p class="note">${notCounted}</p>`;
}
