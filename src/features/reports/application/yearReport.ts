import { calculateTotalCents, sumEarnings } from '@/features/pay/domain/earnings';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs, listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import { type DateRange } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { createFileName } from '../domain/fileName';
import { type Html, html, type HtmlContent } from '../domain/html';
import { formatReportYear } from '../domain/reportYears';
import { getTipLineCents } from '../domain/tipLines';
import type { MonthEarnings } from './monthEarnings';
import { renderFields } from './pdf/fields';
import { printDocument } from './pdf/printDocument';
import { createMoneyColumn, createSumColumn, renderTable } from './pdf/table';
import type { ReportContext, ReportFile } from './report.types';
import type { EmployerYear } from './yearQueries';

interface MonthRow extends MonthEarnings {
  shifts: Shift[];
}

function renderTotals({ t, formatter }: ReportContext, employers: readonly EmployerYear[]): Html[] {
  return [...groupBy(employers, (employer) => employer.currency)].map(([currency, group]) => {
    const total = sumEarnings(group.map((employer) => employer.total));
    const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
    return html`<div class="highlight totals">
      <div>${t('pdf.expectedWages')}<b>${formatCents(total.wagesCents)}</b></div>
      <div>${t('pdf.netTips')}<b>${formatCents(total.netTipsCents)}</b></div>
      <div>${t('pdf.total')}<strong>${formatCents(calculateTotalCents(total))}</strong></div>
    </div>`;
  });
}

function renderW2Codes({ t, formatter }: ReportContext, employer: EmployerYear): HtmlContent {
  const { qualifiedOvertime, total, currency } = employer;
  if (!qualifiedOvertime) return undefined;
  const fields = renderFields(
    [t('pdf.year.tipsCode'), formatter.formatMoney(total.netTipsCents, currency)],
    [t('pdf.year.overtimeCode'), formatter.formatMoney(qualifiedOvertime.premiumCents, currency)],
    [t('pdf.year.overtimeHours'), formatter.formatDuration(qualifiedOvertime.minutes)],
  );
  return html`${fields}
    <p class="note">${t('pdf.year.note')}</p>`;
}

function renderMonthTable(
  { t, formatter }: ReportContext,
  { currency, total }: EmployerYear,
  rows: readonly MonthRow[],
): Html {
  const money = { formatter, currency };
  return renderTable<MonthRow>(
    rows,
    [
      {
        header: t('pdf.month'),
        kind: 'label',
        formatCell: ({ range }) => formatter.formatDate(range.start, 'shortMonthYear'),
      },
      createSumColumn(t('pdf.shifts'), ({ shifts }) => shifts.length, formatter.formatNumber),
      createMoneyColumn(money, t('pdf.wages'), ({ earnings }) => earnings.wagesCents),
      ...(['cash', 'card', 'paidOut'] as const).map((line) =>
        createMoneyColumn<MonthRow>(money, t(`pdf.year.tipLines.${line}`), ({ shifts }) =>
          sumBy(shifts, (shift) => getTipLineCents(line, shift)),
        ),
      ),
      total.payoutTipsCents > 0 &&
        createMoneyColumn(
          money,
          t('paycheck.tipLines.payout'),
          ({ earnings }) => earnings.payoutTipsCents,
        ),
      createMoneyColumn(money, t('pdf.netTips'), ({ earnings }) => earnings.netTipsCents),
    ],
    { totalLabel: t('pdf.total') },
  );
}

function renderEmployer(context: ReportContext, employer: EmployerYear): Html {
  const { t, formatter, records } = context;
  const { jobs, months, total, currency } = employer;
  const rows = months.map((month) => ({
    ...month,
    shifts: listShiftsInRange(records.shiftsByMonth, month.range).filter((shift) =>
      belongsToJobs(shift, jobs),
    ),
  }));
  const notes = [
    t('pdf.year.wagesNote'),
    rows.some(({ shifts }) => shifts.some((shift) => shift.pool)) && t('pdf.poolNote'),
    total.reimbursementCents > 0 &&
      t('pdf.reimbursementNote', {
        amount: formatter.formatMoney(total.reimbursementCents, currency),
      }),
  ];
  return html`<section class="unbroken">
    <h2>${employer.name}</h2>
    ${renderMonthTable(context, employer, rows)}
    <p class="note">${joinParts(notes, ' ')}</p>
    ${renderW2Codes(context, employer)}
  </section>`;
}

/** `year` is a calendar year or a tax year. */
export async function createYearReport(
  context: ReportContext,
  employers: readonly EmployerYear[],
  year: DateRange,
): Promise<ReportFile[]> {
  const { t, formatter, records } = context;
  const title = t('pdf.year.title', { year: formatReportYear(year) });
  const file = await printDocument(context, {
    fileName: createFileName([title], 'pdf'),
    title,
    subtitle: joinParts([records.settings.workerName, formatter.formatDateRange(year)]),
    jobs: employers.flatMap((employer) => employer.jobs),
    range: year,
    body: [
      renderTotals(context, employers),
      employers.map((employer) => renderEmployer(context, employer)),
    ],
  });
  return [file];
}
