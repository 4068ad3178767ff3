import { describeRuleSet } from '@/features/jobs/application/ruleSetText';
import type { Job } from '@/features/jobs/domain/job.types';
import { type CalendarDate, isDateInRange } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { listAppliedRates } from '../../domain/claimRates';
import { html, type Html } from '../../domain/html';
import { renderTable } from '../documents/table';
import type { ReportContext } from '../report.types';
import type { Claim } from './claimQueries';

const DIFFERENTIALS = ['nightDifferential', 'weekendDifferential', 'holidayDifferential'] as const;

/** A term with no value does not apply to the job. */
type Term = readonly [label: string, value: string | false | undefined];

function listTimeTerms({ t, formatter }: ReportContext, job: Job): Term[] {
  const { workdayStartMinute, roundingMinutes, autoMealBreak } = job;
  return [
    [t('documents.terms.workweekStart'), formatter.formatWeekday(job.workweekStartDay, 'long')],
    [
      t('documents.terms.workday'),
      workdayStartMinute === undefined
        ? t('documents.terms.startDayWorkday')
        : t('documents.terms.fixedWorkday', { time: formatter.formatTime(workdayStartMinute) }),
    ],
    [
      t('documents.terms.rounding'),
      roundingMinutes === 0
        ? t('documents.terms.noRounding')
        : t(`documents.terms.roundingModes.${job.roundingMode}`, { minutes: roundingMinutes }),
    ],
    [
      t('documents.terms.autoMealBreak'),
      autoMealBreak &&
        t('documents.terms.autoMealBreakValue', {
          length: formatter.formatDuration(autoMealBreak.minutes),
          threshold: formatter.formatDuration(autoMealBreak.afterMinutes),
        }),
    ],
  ];
}

function listMoneyTerms({ t, formatter }: ReportContext, job: Job): Term[] {
  const { currency, mealDeductionCents, wageSupplementPercent } = job;
  const differentialTerms = DIFFERENTIALS.map((name): Term => {
    const differential = job[name];
    if (!differential) return [name, undefined];
    const { startMinute, endMinute } = differential;
    const amount =
      differential.kind === 'flat'
        ? formatter.formatHourlyRate(differential.amountCents, currency)
        : formatter.formatPercent(differential.percent);
    const window = startMinute !== endMinute && formatter.formatTimeRange(startMinute, endMinute);
    return [t(`pay.lines.${name}`), joinParts([`+${amount}`, window])];
  });
  const mealDeduction = formatter.formatMoney(mealDeductionCents, currency);
  return [
    ...differentialTerms,
    [
      t('pay.lines.mealDeduction'),
      mealDeductionCents > 0 && t('documents.terms.perShift', { amount: mealDeduction }),
    ],
    [
      t('pay.lines.wageSupplement'),
      wageSupplementPercent !== undefined && formatter.formatPercent(wageSupplementPercent),
    ],
  ];
}

function listHolidayTerms({ t, formatter }: ReportContext, { job, range }: Claim): Term[] {
  const formatDates = (dates: readonly CalendarDate[]): string =>
    joinParts(
      dates
        .filter((date) => isDateInRange(date, range))
        .map((date) => formatter.formatDate(date, 'monthDayYear')),
    );
  return [
    [t('pay.reasons.holiday'), formatDates(job.holidays)],
    [t('pay.reasons.specialHoliday'), formatDates(job.specialHolidays)],
  ];
}

function renderTermTable(context: ReportContext, claim: Claim): Html {
  const { t } = context;
  const { job } = claim;
  const terms = [
    ...listTimeTerms(context, job),
    ...listMoneyTerms(context, job),
    ...listHolidayTerms(context, claim),
    ...job.options.map((option): Term => [t(`jobs.options.${option}.title`), t('history.yes')]),
  ].flatMap(([label, value]) => (value ? { label, value } : []));
  return renderTable(terms, [
    { header: t('documents.terms.title'), kind: 'text', formatCell: (term) => term.label },
    { header: '', kind: 'text', formatCell: (term) => term.value },
  ]);
}

function renderRateTable({ t, formatter }: ReportContext, { job, shifts }: Claim): Html {
  const rates = listAppliedRates(job, shifts);
  const formatRate = (cents: number): string => formatter.formatHourlyRate(cents, job.currency);
  return renderTable(rates, [
    {
      header: t('documents.dates'),
      kind: 'label',
      formatCell: ({ range }) => formatter.formatDateRange(range),
    },
    rates.some(({ role }) => role !== undefined) && {
      header: t('common.role'),
      kind: 'text',
      formatCell: ({ role }) => role ?? t('common.mainRole'),
    },
    {
      header: t('documents.terms.paidRate'),
      kind: 'number',
      formatCell: ({ paidRateCents }) => formatRate(paidRateCents),
    },
    {
      header: t('documents.terms.minimumWage'),
      kind: 'number',
      formatCell: ({ minimum }) => minimum && formatRate(minimum.minWageCents),
      emptyText: t('documents.terms.notChecked'),
    },
    rates.some(({ minimum }) => minimum && minimum.minPaidRateCents < minimum.minWageCents) && {
      header: t('documents.terms.minimumCashWage'),
      kind: 'number',
      formatCell: ({ minimum }) => minimum && formatRate(minimum.minPaidRateCents),
    },
  ]);
}

export function renderRules(context: ReportContext, claim: Claim): Html {
  const { name, rule, source, notCounted } = describeRuleSet(claim.job, claim.range.end, context);
  return html`<p><b>${name}.</b> ${joinParts([rule, source], ' ')}</p>
    ${renderRateTable(context, claim)} ${renderTermTable(context, claim)}
    <p class="note">${notCounted}</p>`;
}
