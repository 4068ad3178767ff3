import type { Shift } from '@/features/shifts/domain/shift.types';
import { type CalendarMonth, getMonth, getYearRange } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { createFileName } from '../domain/fileName';
import { type Html, html, type HtmlContent } from '../domain/html';
import { getTipLineCents, TIP_LINES } from '../domain/tipLines';
import { renderFields } from './pdf/fields';
import { printDocument } from './pdf/printDocument';
import { type Column, createSumColumn, renderTable } from './pdf/table';
import type { ReportContext, ReportFile } from './report.types';
import type { EmployerYear } from './yearQueries';

interface MonthRow {
  month: CalendarMonth;
  shifts: Shift[];
}

function renderTotals({ t, formatter }: ReportContext, employers: readonly EmployerYear[]): Html {
  const amounts = [...groupBy(employers, (employer) => employer.currency)].map(
    ([currency, group]) => {
      const netTipsCents = sumBy(group, (employer) => employer.netTipsCents);
      return html`<strong>${formatter.formatMoney(netTipsCents, currency)}</strong>`;
    },
  );
  return html`<div class="highlight">${t('pdf.netTips')}${amounts}</div>`;
}

function renderW2Codes({ t, formatter }: ReportContext, employer: EmployerYear): HtmlContent {
  const { qualifiedOvertime, netTipsCents, currency } = employer;
  if (!qualifiedOvertime) return undefined;
  const fields = renderFields(
    [t('pdf.year.tipsCode'), formatter.formatMoney(netTipsCents, currency)],
    [t('pdf.year.overtimeCode'), formatter.formatMoney(qualifiedOvertime.premiumCents, currency)],
    [t('pdf.year.overtimeHours'), formatter.formatDuration(qualifiedOvertime.minutes)],
  );
  return html`${fields}
    <p class="note">${t('pdf.year.note')}</p>`;
}

function renderEmployer(context: ReportContext, employer: EmployerYear): Html {
  const { t, formatter } = context;
  const rows = [...groupBy(employer.shifts, (shift) => getMonth(shift.date))].map(
    ([month, shifts]) => ({ month, shifts }),
  );
  const columns: Column<MonthRow>[] = [
    {
      header: t('pdf.month'),
      kind: 'label',
      formatCell: (row) => formatter.formatMonth(row.month, 'longMonth'),
    },
    createSumColumn(t('pdf.shifts'), (row) => row.shifts.length, formatter.formatNumber),
    ...TIP_LINES.map((line) =>
      createSumColumn<MonthRow>(
        t(`pdf.tipLines.${line}`),
        (row) => sumBy(row.shifts, (shift) => getTipLineCents(line, shift)),
        (cents) => formatter.formatMoney(cents, employer.currency),
      ),
    ),
  ];
  const hasPool = employer.shifts.some((shift) => shift.pool);
  return html`<section class="unbroken">
    <h2>${employer.name}</h2>
    ${renderTable(rows, columns, { totalLabel: t('pdf.total') })}
    ${hasPool && html`<p class="note">${t('pdf.poolNote')}</p>`} ${renderW2Codes(context, employer)}
  </section>`;
}

export async function createYearReport(
  context: ReportContext,
  employers: readonly EmployerYear[],
  year: number,
): Promise<ReportFile[]> {
  const { t, records } = context;
  const title = t('pdf.year.title', { year });
  const file = await printDocument(context, {
    fileName: createFileName([title], 'pdf'),
    title,
    subtitle: joinParts([records.settings.workerName, t('reports.year.description')]),
    jobs: employers.flatMap((employer) => employer.jobs),
    range: getYearRange(year),
    body: [
      renderTotals(context, employers),
      employers.map((employer) => renderEmployer(context, employer)),
    ],
  });
  return [file];
}
