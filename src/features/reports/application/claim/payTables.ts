import { describePayLine } from '@/features/pay/application/payLineText';
import type { WeekSubtotal } from '@/features/pay/domain/pay.types';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { describePayrollError } from '@/features/stubs/application/causeText';
import { getStubTipsCents } from '@/features/stubs/domain/splitStub';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import type { Html } from '../../domain/html';
import { type Column, createSumColumn, renderTable } from '../pdf/table';
import type { ReportContext } from '../report.types';
import { listWeekPay, type PeriodPay } from './claimPay';
import type { Claim } from './claimQueries';

function describeStub({ t, formatter }: ReportContext, stub: Stub, currency: string): string {
  const { grossCents, otherPayCents, workedMinutes, overtimeMinutes } = stub;
  const tipsCents = getStubTipsCents(stub);
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  return joinParts([
    t('pdf.claim.stubGross', { amount: formatCents(grossCents) }),
    tipsCents > 0 && t('pdf.claim.stubTips', { amount: formatCents(tipsCents) }),
    otherPayCents !== undefined &&
      t('pdf.claim.stubOtherPay', { amount: formatCents(otherPayCents) }),
    workedMinutes !== undefined && formatter.formatDuration(workedMinutes),
    overtimeMinutes !== undefined &&
      t('pdf.claim.stubOvertime', { hours: formatter.formatDuration(overtimeMinutes) }),
  ]);
}

/** Describes the period's stub and, when it is short, the earned amount and the likely cause. */
function describePeriod(context: ReportContext, { job }: Claim, period: PeriodPay): string {
  const { t, formatter } = context;
  const { currency } = job;
  const { compared, pay, likelyCauses } = period;
  if (!compared) return '';
  const stubText = describeStub(context, compared.stub, currency);
  if (compared.comparison.unpaidCents === 0) return stubText;
  const lineTexts = pay.lines.map((line) => {
    const { title, arithmetic } = describePayLine(line, { t, formatter, currency });
    const amount = formatter.formatMoney(line.amountCents, currency);
    return `${joinParts([title, arithmetic])} = ${amount}`;
  });
  const causeTexts = likelyCauses.map((error) =>
    t('causes.sentence', { cause: describePayrollError(error, { t, formatter, currency }) }),
  );
  return joinParts([...lineTexts, stubText, ...causeTexts], '\n');
}

export function renderPeriodTable(
  context: ReportContext,
  claim: Claim,
  periods: readonly PeriodPay[],
): Html {
  const { t, formatter } = context;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, claim.job.currency);
  const getPaidCents = ({ compared }: PeriodPay): number | undefined =>
    compared && sumBy(compared.comparison.parts, (part) => part.stubCents);
  const getEarnedCents = ({ compared, pay }: PeriodPay): number =>
    compared ? sumBy(compared.comparison.parts, (part) => part.expectedCents) : pay.grossCents;
  const getOwedCents = ({ compared }: PeriodPay): number | undefined =>
    compared?.comparison.unpaidCents;
  const columns: Column<PeriodPay>[] = [
    {
      header: t('pdf.claim.payPeriod'),
      kind: 'label',
      formatCell: ({ range }) => formatter.formatDateRange(range),
    },
    createSumColumn(t('pdf.hours'), ({ pay }) => pay.workedMinutes, formatter.formatDuration),
    createSumColumn(t('pdf.claim.earned'), getEarnedCents, formatCents),
    {
      ...createSumColumn(t('pdf.claim.paid'), getPaidCents, formatCents),
      emptyText: t('pdf.claim.noStub'),
    },
    {
      ...createSumColumn(t('pdf.claim.owed'), getOwedCents, formatCents),
      emptyText: t('pdf.claim.notCounted'),
    },
  ];
  // Earnings with no stub would read as unpaid beside the total paid.
  const totalRows = periods.filter(({ compared }) => compared);
  return renderTable(periods, columns, {
    totalLabel: totalRows.length > 0 ? t('pdf.claim.stubTotal') : undefined,
    totalRows,
    formatDetail: (period) => describePeriod(context, claim, period),
  });
}

export function renderWeekTable(
  { t, formatter, records }: ReportContext,
  claim: Claim,
  periods: readonly PeriodPay[],
): Html {
  const { job } = claim;
  const { formatDuration } = formatter;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, job.currency);

  function sumNetTipsCents({ range }: WeekSubtotal): number {
    return sumBy(listJobShifts(job.id, records.shiftsByMonth, range), calculateNetTipsCents);
  }

  const columns: Column<WeekSubtotal>[] = [
    {
      header: t('pdf.claim.workweek'),
      kind: 'label',
      formatCell: ({ range }) => formatter.formatDateRange(range),
    },
    createSumColumn(t('pdf.hours'), (week) => week.workedMinutes, formatDuration),
    createSumColumn(t('pdf.overtime'), (week) => week.overtimeMinutes, formatDuration),
    createSumColumn(t('pdf.claim.earned'), (week) => week.grossCents, formatCents),
    createSumColumn(t('pdf.netTips'), sumNetTipsCents, formatCents),
  ];
  return renderTable(listWeekPay(claim, periods), columns, { totalLabel: t('pdf.total') });
}
