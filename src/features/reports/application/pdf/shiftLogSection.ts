import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { describePayLine } from '@/features/pay/application/payLineText';
import { getEarnings, getPayBreakdown } from '@/features/pay/application/payQueries';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { calculateNetTipsCents, calculatePoolChangeCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarMonth, DateRange } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { type Html, html } from '../../domain/html';
import type { ReportContext } from '../report.types';
import { renderFields } from './fields';
import { formatShiftTimes } from './shiftCells';
import { type Column, createSumColumn, renderTable } from './table';
import { renderWorkdayNote } from './workdayNote';

const MAX_LINES_PER_TITLE = 4;

interface WageRow {
  title: string;
  arithmetic?: string;
  amountCents: number;
}

/** Lines with one title are merged when there are many, as a year has one premium line a week. */
function listWageRows(
  { t, formatter, records }: ReportContext,
  job: Job,
  range: DateRange,
): WageRow[] {
  const rows = getPayBreakdown(job, records, range).lines.map((line) => ({
    ...describePayLine(line, { t, formatter, currency: job.currency }),
    amountCents: line.amountCents,
  }));
  return [...groupBy(rows, (row) => row.title)].flatMap(([title, group]): WageRow[] =>
    group.length > MAX_LINES_PER_TITLE
      ? [{ title, amountCents: sumBy(group, (row) => row.amountCents) }]
      : group,
  );
}

/** Renders the job's totals over `range`, and the lines that add up to its wages. */
export function renderJobSummary(context: ReportContext, job: Job, range: DateRange): Html {
  const { t, formatter, records } = context;
  const { currency } = job;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  const earnings = getEarnings([job], records, range);
  const totals = renderFields(
    [t('pdf.shifts'), formatter.formatNumber(earnings.shiftCount)],
    [t('pdf.hours'), formatter.formatDuration(earnings.workedMinutes)],
    [t('pdf.expectedWages'), formatCents(earnings.wagesCents)],
    [t('pdf.netTips'), formatCents(earnings.netTipsCents)],
  );
  const wageTable = renderTable(
    listWageRows(context, job, range),
    [
      { header: t('pdf.expectedWages'), kind: 'text', formatCell: (line) => line.title },
      { header: t('pdf.calculation'), kind: 'label', formatCell: (line) => line.arithmetic },
      createSumColumn(t('pdf.amount'), (line) => line.amountCents, formatCents),
    ],
    { totalLabel: t('pdf.total') },
  );
  return html`<h2>${job.name}</h2>
    <p>${joinParts([job.employer, job.employerAddress])}</p>
    ${totals} ${wageTable} ${renderWorkdayNote(context, job, range)}`;
}

export function renderShiftMonth(
  context: ReportContext,
  job: Job,
  month: CalendarMonth,
  shifts: readonly Shift[],
): Html {
  const { t, formatter } = context;

  /** The column is left out when no shift of the month has the amount. */
  function createMoneyColumn(
    header: string,
    getCents: (shift: Shift) => number | undefined,
  ): Column<Shift> | false {
    const formatCents = (cents: number): string => formatter.formatMoney(cents, job.currency);
    const isUsed = shifts.some((shift) => getCents(shift) !== undefined);
    return isUsed && createSumColumn(header, getCents, formatCents);
  }

  const columns: (Column<Shift> | false)[] = [
    {
      header: t('pdf.date'),
      kind: 'label',
      formatCell: (shift) => formatter.formatDate(shift.date, 'weekdayMonthDay'),
    },
    {
      header: t('pdf.times'),
      kind: 'text',
      formatCell: (shift) => formatShiftTimes(context, shift),
    },
    createSumColumn(
      t('pdf.hours'),
      (shift) => getWorkedMinutes(job, shift),
      formatter.formatDuration,
    ),
    createMoneyColumn(t('history.fields.salesCents'), (shift) => shift.salesCents),
    createMoneyColumn(t('pdf.tipLines.cash'), (shift) => shift.cashTipsCents),
    createMoneyColumn(t('pdf.tipLines.card'), (shift) => shift.cardTipsCents),
    createMoneyColumn(t('history.fields.tipOutCents'), (shift) => shift.tipOutCents),
    createMoneyColumn(t('history.fields.pool'), calculatePoolChangeCents),
    createMoneyColumn(t('pdf.netTips'), calculateNetTipsCents),
  ];
  const table = renderTable(shifts, columns, {
    totalLabel: t('pdf.total'),
    formatDetail: ({ roleId, section, distance, notes }) =>
      joinParts([
        getRoleName(job, roleId),
        section,
        distance && `${formatter.formatNumber(distance.value)} ${distance.unit}`,
        notes,
      ]),
  });
  return html`<h3>${formatter.formatMonth(month)}</h3>
    ${table}`;
}
