import { getHistoryLocalTime } from '@/features/shifts/domain/editHistory';
import { calculatePooledTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type CalendarDate, getMonth } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';
import { getZonedTime } from '@/utils/timeZone';

import { createFileName } from '../domain/fileName';
import { type Html, html } from '../domain/html';
import { getTipLineCents, getTipReportDueDate, TIP_LINES, type TipLine } from '../domain/tipLines';
import { renderFields, renderSignature } from './pdf/fields';
import { describePayItem } from './pdf/payItemTable';
import { printDocument } from './pdf/printDocument';
import { renderSalesRatios } from './pdf/salesRatioTable';
import { type Column, createMoneyColumn, renderTable } from './pdf/table';
import type { ReportContext, ReportFile } from './report.types';
import { type TipRecord, type TipSummary, usesForm4070 } from './tipQueries';

function renderLineTable(
  { t, formatter }: ReportContext,
  { tipRecords, employer: { currency } }: TipSummary,
): Html {
  const sumLineCents = (line: TipLine): number =>
    sumBy(tipRecords, (record) => getTipLineCents(line, record));
  return renderTable(TIP_LINES, [
    {
      header: t('pdf.tipReport.line'),
      kind: 'label',
      formatCell: (line) => String(TIP_LINES.indexOf(line) + 1),
    },
    { header: '', kind: 'text', formatCell: (line) => t(`pdf.tipReport.lines.${line}`) },
    createMoneyColumn({ formatter, currency }, t('pdf.amount'), sumLineCents),
  ]);
}

function renderForm(context: ReportContext, summary: TipSummary): Html {
  const { t, formatter } = context;
  const { workerName, workerAddress } = context.records.settings;
  const { employer, range } = summary;
  const isForm4070 = usesForm4070(summary);
  const dueDate = formatter.formatDate(getTipReportDueDate(getMonth(range.start)), 'monthDayYear');
  const identityFields = [
    renderFields(
      [t('pdf.tipReport.employee'), joinParts([workerName, workerAddress], '\n')],
      [t(isForm4070 ? 'pdf.tipReport.socialSecurityNumber' : 'pdf.tipReport.employeeNumber')],
    ),
    renderFields(
      [t('pdf.tipReport.employer'), joinParts([employer.name, employer.address], '\n')],
      [t('pdf.tipReport.period'), formatter.formatDateRange(range)],
    ),
  ];
  return html`<section class="large">
    ${identityFields} ${renderLineTable(context, summary)} ${renderSignature(t)}
    ${isForm4070 && html`<p class="note">${t('pdf.tipReport.note', { date: dueDate })}</p>`}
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

/** Returns undefined for a shift whose tips were never entered. */
function getEntryDate({ clock }: ReportContext, record: TipRecord): CalendarDate | undefined {
  const timeZone = clock.getTimeZone();
  if ('payout' in record) return getZonedTime(record.payout.createdAtMs, timeZone).date;
  if (record.tipsEnteredAtMs === undefined) return undefined;
  return getHistoryLocalTime(record, record.tipsEnteredAtMs, timeZone).date;
}

function renderDailyRecord(
  context: ReportContext,
  { employer, range, tipRecords }: TipSummary,
): Html {
  const { t, formatter, records } = context;
  const { name, currency } = employer;
  const columns: Column<TipRecord>[] = [
    {
      header: t('pdf.tipReport.dateReceived'),
      kind: 'label',
      formatCell: ({ date }) => formatter.formatDate(date, 'weekdayMonthDay'),
    },
    {
      header: t('pdf.tipReport.dateEntered'),
      kind: 'label',
      formatCell(record) {
        const date = getEntryDate(context, record);
        return date && formatter.formatDate(date, 'monthDayYear');
      },
    },
    ...TIP_LINES.map((line) =>
      createMoneyColumn<TipRecord>({ formatter, currency }, t(`pdf.tipLines.${line}`), (record) =>
        getTipLineCents(line, record),
      ),
    ),
    {
      header: t('pdf.tipReport.paidTo'),
      kind: 'text',
      formatCell: (record) =>
        'payout' in record ? undefined : formatRecipients(context, record, currency),
    },
  ];
  const table = renderTable(tipRecords, columns, {
    totalLabel: t('pdf.total'),
    formatDetail: (record) => ('payout' in record ? describePayItem(context, record.payout) : ''),
  });
  const hasPool = tipRecords.some((record) => record.pool);
  return html`<section class="new-page">
    <h2>${t('pdf.tipReport.dailyRecord')}</h2>
    <p>${joinParts([records.settings.workerName, name, formatter.formatDateRange(range)])}</p>
    ${table} ${hasPool && html`<p class="note">${t('pdf.poolNote')}</p>`}
  </section>`;
}

/** Creates the report in the layout of IRS Form 4070, which it names only where that applies. */
export async function createTipReport(
  context: ReportContext,
  summary: TipSummary,
): Promise<ReportFile[]> {
  const { t, formatter } = context;
  const { job, employer, range } = summary;
  const dates = formatter.formatDateRange(range);
  const file = await printDocument(context, {
    fileName: createFileName(
      [t('reports.tipReport.title'), employer.name, range.start, range.end],
      'pdf',
    ),
    title: t('pdf.tipReport.title'),
    subtitle: joinParts([dates, usesForm4070(summary) && t('pdf.tipReport.form4070')]),
    jobs: [job],
    range,
    body: [
      renderForm(context, summary),
      renderSalesRatios(context, summary),
      renderDailyRecord(context, summary),
    ],
  });
  return [file];
}
