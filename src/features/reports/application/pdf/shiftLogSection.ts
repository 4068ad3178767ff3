import { describePayLine } from '@/features/pay/application/payLineText';
import { getPayBreakdown, getShiftEarnings } from '@/features/pay/application/payQueries';
import { listDatedPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { calculatePoolChangeCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { type DateRange, getMonth, splitRangeByMonth } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { type Html, html, type HtmlContent } from '../../domain/html';
import { mapInTasks } from '../mapInTasks';
import type { JobReportContext } from '../report.types';
import { renderFields } from './fields';
import { renderPayItemTable } from './payItemTable';
import { describeShiftFacts, formatShiftTimes, getUnpaidBreakMinutes } from './shiftCells';
import { type Column, createMoneyColumn, createSumColumn, renderTable } from './table';
import { renderWorkdayNote } from './workdayNote';

const MAX_LINES_PER_TITLE = 4;
/** Limits the length of the task that totals the lines. */
const MONTHS_PER_BREAKDOWN = 12;

interface WageRow {
  title: string;
  arithmetic?: string;
  rateDetail?: string;
  amountCents: number;
}

interface ShiftRow {
  shift: Shift;
  earnings: Earnings;
}

/** Lines with one title are merged when there are many, as a year has one premium line a week. */
async function listWageRows(context: JobReportContext, range: DateRange): Promise<WageRow[]> {
  const { job, records } = context;
  const parts = splitRangeByMonth(range).flatMap(({ start }, index, months) =>
    index % MONTHS_PER_BREAKDOWN === 0
      ? { start, end: months[index + MONTHS_PER_BREAKDOWN - 1]?.end ?? range.end }
      : [],
  );
  const rows = await mapInTasks(context, parts, (part) =>
    getPayBreakdown(job, records, part).lines.map((line) => ({
      ...describePayLine(line, context),
      amountCents: line.amountCents,
    })),
  );
  return [...groupBy(rows.flat(), (row) => row.title)].flatMap(([title, group]): WageRow[] =>
    group.length > MAX_LINES_PER_TITLE
      ? [{ title, amountCents: sumBy(group, (row) => row.amountCents) }]
      : group,
  );
}

/** Renders `earnings`, the job's totals over `range`, and the lines that add up to its wages. */
export async function renderJobSummary(
  context: JobReportContext,
  range: DateRange,
  earnings: Earnings,
): Promise<Html> {
  const { t, formatter, job, currency } = context;
  const { carriedWagesCents, reimbursementCents } = earnings;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  const totals = renderFields(
    [t('pdf.shifts'), formatter.formatNumber(earnings.shiftCount)],
    [t('pdf.hours'), formatter.formatDuration(earnings.workedMinutes)],
    [t('pdf.expectedWages'), formatCents(earnings.wagesCents)],
    [t('pdf.netTips'), formatCents(earnings.netTipsCents)],
  );
  const wageTable = renderTable<WageRow>(
    await listWageRows(context, range),
    [
      { header: t('pdf.expectedWages'), kind: 'text', formatCell: (line) => line.title },
      { header: t('pdf.calculation'), kind: 'label', formatCell: (line) => line.arithmetic },
      createMoneyColumn(context, t('pdf.amount'), (line) => line.amountCents),
    ],
    { totalLabel: t('pdf.total'), formatDetail: (line) => line.rateDetail ?? '' },
  );
  const notes = [
    carriedWagesCents !== 0 &&
      t('pdf.carriedWages', { amount: formatter.formatSignedMoney(carriedWagesCents, currency) }),
    reimbursementCents > 0 &&
      t('pdf.reimbursementNote', { amount: formatCents(reimbursementCents) }),
  ];
  return html`<h2>${job.name}</h2>
    <p class="intro">${joinParts([job.employer, job.employerAddress])}</p>
    ${totals} ${wageTable} ${renderWorkdayNote(context, job, range)}
    <p class="note">${joinParts(notes, '\n')}</p>`;
}

function renderShiftTable(
  context: JobReportContext,
  rows: readonly ShiftRow[],
  includesNotes: boolean,
): Html {
  const { t, formatter, job } = context;
  const getBreakMinutes = ({ shift }: ShiftRow): number | undefined =>
    getUnpaidBreakMinutes(job, shift);

  /** The column is left out when no shift of the month has the amount. */
  function createOptionalColumn(
    header: string,
    getCents: (row: ShiftRow) => number | undefined,
  ): Column<ShiftRow> | false {
    return rows.some(getCents) && createMoneyColumn(context, header, getCents);
  }

  const columns: (Column<ShiftRow> | false)[] = [
    {
      header: t('pdf.date'),
      kind: 'label',
      formatCell: ({ shift }) =>
        `${formatter.formatDate(shift.date, 'weekdayMonthDay')}\n${formatShiftTimes(context, shift)}`,
    },
    rows.some(getBreakMinutes) &&
      createSumColumn(t('pdf.unpaidBreaks'), getBreakMinutes, formatter.formatDuration),
    createSumColumn(
      t('pdf.hours'),
      ({ shift }) => getWorkedMinutes(job, shift),
      formatter.formatDuration,
    ),
    createMoneyColumn(context, t('pdf.wages'), ({ earnings }) => earnings.wagesCents),
    createOptionalColumn(t('history.fields.salesCents'), ({ shift }) => shift.salesCents),
    createOptionalColumn(t('pdf.tipLines.cash'), ({ shift }) => shift.cashTipsCents),
    createOptionalColumn(t('pdf.tipLines.card'), ({ shift }) => shift.cardTipsCents),
    createOptionalColumn(t('history.fields.tipOutCents'), ({ shift }) => shift.tipOutCents),
    createOptionalColumn(t('history.fields.pool'), ({ shift }) => calculatePoolChangeCents(shift)),
    createOptionalColumn(t('payItems.kinds.tipPayout'), ({ earnings }) => earnings.payoutTipsCents),
    createOptionalColumn(t('pdf.netTips'), ({ earnings }) => earnings.netTipsCents),
  ];
  return renderTable(rows, columns, {
    totalLabel: t('pdf.total'),
    formatDetail: ({ shift }) =>
      joinParts([describeShiftFacts(context, shift), includesNotes && shift.notes]),
  });
}

/** Renders the shifts and pay items of `range`, which is within one month. */
export function renderShiftMonth(
  context: JobReportContext,
  range: DateRange,
  includesNotes: boolean,
): HtmlContent {
  const { formatter, job, records } = context;
  const rows = listJobShifts(job.id, records.shiftsByMonth, range).map((shift) => ({
    shift,
    earnings: getShiftEarnings(job, records, shift),
  }));
  const payItems = listDatedPayItems(job, records.payItems, range);
  if (rows.length + payItems.length === 0) return undefined;
  return html`<h3>${formatter.formatMonth(getMonth(range.start))}</h3>
    <div class="dense">
      ${rows.length > 0 && renderShiftTable(context, rows, includesNotes)}
      ${renderPayItemTable(context, payItems)}
    </div>`;
}
