import { getHistoryLocalTime } from '@/features/shifts/domain/editHistory';
import { calculatePooledTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type CalendarMonth, getMonthRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import type { Employer } from '../domain/employers';
import { createFileName } from '../domain/fileName';
import { type Html, html } from '../domain/html';
import { getTipLineCents, getTipReportDueDate, TIP_LINES, type TipLine } from '../domain/tipLines';
import { renderFields } from './pdf/fields';
import { printDocument } from './pdf/printDocument';
import { type Column, createSumColumn, renderTable } from './pdf/table';
import type { ReportContext, ReportFile } from './report.types';

function renderLineTable({ t, formatter }: ReportContext, { shifts, currency }: Employer): Html {
  const sumLineCents = (line: TipLine): number =>
    sumBy(shifts, (shift) => getTipLineCents(line, shift));
  return renderTable(TIP_LINES, [
    {
      header: t('pdf.tipReport.line'),
      kind: 'label',
      formatCell: (line) => String(TIP_LINES.indexOf(line) + 1),
    },
    { header: '', kind: 'text', formatCell: (line) => t(`pdf.tipReport.lines.${line}`) },
    createSumColumn(t('pdf.amount'), sumLineCents, (cents) =>
      formatter.formatMoney(cents, currency),
    ),
  ]);
}

function renderForm(context: ReportContext, employer: Employer, month: CalendarMonth): Html {
  const { t, formatter } = context;
  const { workerName, workerAddress } = context.records.settings;
  const establishments = employer.jobs.map((job) => job.name !== employer.name && job.name);
  const employerText = joinParts([employer.name, ...establishments, employer.address], '\n');
  const dueDate = formatter.formatDate(getTipReportDueDate(month), 'monthDayYear');
  const identityFields = [
    renderFields(
      [t('pdf.tipReport.employee'), joinParts([workerName, workerAddress], '\n')],
      [t('pdf.tipReport.socialSecurityNumber')],
    ),
    renderFields(
      [t('pdf.tipReport.employer'), employerText],
      [t('pdf.tipReport.period'), formatter.formatDateRange(getMonthRange(month))],
    ),
  ];
  return html`<section class="large">
    ${identityFields} ${renderLineTable(context, employer)}
    ${renderFields([t('pdf.signature')], [t('pdf.date')])}
    <p class="note">${t('pdf.tipReport.note', { date: dueDate })}</p>
  </section>`;
}

/** Names who received the shift's tips. After an override, each recipient's part is unknown. */
function formatRecipients(context: ReportContext, shift: Shift, currency: string): string {
  const formatCents = (cents: number): string => context.formatter.formatMoney(cents, currency);
  const namedItems = shift.tipOutCents > 0 ? shift.tipOutItems.filter(({ rule }) => rule.name) : [];
  const recipients = namedItems.map(({ rule, amountCents }) =>
    shift.tipOutOverridden
      ? rule.name
      : amountCents > 0 && `${rule.name} ${formatCents(amountCents)}`,
  );
  const pooledCents = calculatePooledTipsCents(shift);
  const pool = pooledCents > 0 && `${context.t('history.fields.pool')} ${formatCents(pooledCents)}`;
  return joinParts([...recipients, pool], '\n');
}

function renderDailyRecord(
  context: ReportContext,
  { name, shifts, currency }: Employer,
  month: CalendarMonth,
): Html {
  const { t, formatter, clock, records } = context;
  const columns: Column<Shift>[] = [
    {
      header: t('pdf.tipReport.dateReceived'),
      kind: 'label',
      formatCell: (shift) => formatter.formatDate(shift.date, 'weekdayMonthDay'),
    },
    {
      header: t('pdf.tipReport.dateEntered'),
      kind: 'label',
      formatCell(shift) {
        const { date } = getHistoryLocalTime(shift, shift.createdAtMs, clock.getTimeZone());
        return formatter.formatDate(date, 'monthDayYear');
      },
    },
    ...TIP_LINES.map((line) =>
      createSumColumn<Shift>(
        t(`pdf.tipLines.${line}`),
        (shift) => getTipLineCents(line, shift),
        (cents) => formatter.formatMoney(cents, currency),
      ),
    ),
    {
      header: t('pdf.tipReport.paidTo'),
      kind: 'text',
      formatCell: (shift) => formatRecipients(context, shift, currency),
    },
  ];
  const hasPool = shifts.some((shift) => shift.pool);
  return html`<section class="new-page">
    <h2>${t('pdf.tipReport.dailyRecord')}</h2>
    <p>${joinParts([records.settings.workerName, name, formatter.formatMonth(month)])}</p>
    ${renderTable(shifts, columns, { totalLabel: t('pdf.total') })}
    ${hasPool && html`<p class="note">${t('pdf.poolNote')}</p>`}
  </section>`;
}

/** Creates the monthly report in the layout of IRS Form 4070. `employer` holds the month's shifts. */
export async function createTipReport(
  context: ReportContext,
  employer: Employer,
  month: CalendarMonth,
): Promise<ReportFile[]> {
  const { t, formatter } = context;
  const file = await printDocument(context, {
    fileName: createFileName([t('reports.tipReport.title'), employer.name, month], 'pdf'),
    title: t('pdf.tipReport.title'),
    subtitle: t('pdf.tipReport.subtitle', { month: formatter.formatMonth(month) }),
    jobs: employer.jobs,
    range: getMonthRange(month),
    body: [renderForm(context, employer, month), renderDailyRecord(context, employer, month)],
  });
  return [file];
}
