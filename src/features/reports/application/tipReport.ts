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
import { renderFields } from './documents/fields';
import { printDocument } from './documents/printDocument';
import { type Column, createSumColumn, renderTable } from './documents/table';
import type { ReportContext, ReportFile } from './report.types';

function renderLineTable({ t, formatter }: ReportContext, { shifts, currency }: Employer): Html {
  const sumLineCents = (line: TipLine): number =>
    sumBy(shifts, (shift) => getTipLineCents(line, shift));
  return renderTable(TIP_LINES, [
    {
      header: t('documents.tipReport.line'),
      kind: 'label',
      formatCell: (line) => String(TIP_LINES.indexOf(line) + 1),
    },
    { header: '', kind: 'text', formatCell: (line) => t(`documents.tipReport.lines.${line}`) },
    createSumColumn(t('documents.amount'), sumLineCents, (cents) =>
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
      [t('documents.tipReport.employee'), joinParts([workerName, workerAddress], '\n')],
      [t('documents.tipReport.socialSecurityNumber')],
    ),
    renderFields(
      [t('documents.tipReport.employer'), employerText],
      [t('documents.tipReport.period'), formatter.formatDateRange(getMonthRange(month))],
    ),
  ];
  return html`<section class="large">
    ${identityFields} ${renderLineTable(context, employer)}
    ${renderFields([t('documents.signature')], [t('documents.date')])}
    <p class="note">${t('documents.tipReport.note', { date: dueDate })}</p>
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
      header: t('documents.tipReport.dateReceived'),
      kind: 'label',
      formatCell: (shift) => formatter.formatDate(shift.date, 'weekdayMonthDay'),
    },
    {
      header: t('documents.tipReport.dateEntered'),
      kind: 'label',
      formatCell(shift) {
        const { date } = getHistoryLocalTime(shift, shift.createdAtMs, clock.getTimeZone());
        return formatter.formatDate(date, 'monthDayYear');
      },
    },
    ...TIP_LINES.map((line) =>
      createSumColumn<Shift>(
        t(`documents.tipLines.${line}`),
        (shift) => getTipLineCents(line, shift),
        (cents) => formatter.formatMoney(cents, currency),
      ),
    ),
    {
      header: t('documents.tipReport.paidTo'),
      kind: 'text',
      formatCell: (shift) => formatRecipients(context, shift, currency),
    },
  ];
  const hasPool = shifts.some((shift) => shift.pool);
  return html`<section class="new-page">
    <h2>${t('documents.tipReport.dailyRecord')}</h2>
    <p>${joinParts([records.settings.workerName, name, formatter.formatMonth(month)])}</p>
    ${renderTable(shifts, columns, { totalLabel: t('documents.total') })}
    ${hasPool && html`<p class="note">${t('documents.poolNote')}</p>`}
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
    title: t('documents.tipReport.title'),
    subtitle: t('documents.tipReport.subtitle', { month: formatter.formatMonth(month) }),
    jobs: employer.jobs,
    range: getMonthRange(month),
    body: [renderForm(context, employer, month), renderDailyRecord(context, employer, month)],
  });
  return [file];
}
