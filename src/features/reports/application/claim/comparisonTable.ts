import { getPayBreakdown } from '@/features/pay/application/payQueries';
import { describePayrollError } from '@/features/stubs/application/causeText';
import { describeAdjustment } from '@/features/stubs/application/comparisonText';
import {
  getOverpaidCents,
  getUnpaidCents,
  isPartChecked,
} from '@/features/stubs/domain/comparedPart';
import type { ComparedPart } from '@/features/stubs/domain/comparison.types';
import { areMinutesEqual } from '@/features/stubs/domain/stubHours';
import { joinParts } from '@/utils/text';

import type { Html } from '../../domain/html';
import { createMoneyColumn, renderTable } from '../pdf/table';
import type { JobReportContext } from '../report.types';
import type { PeriodPay } from './claimPay';

/** The wages or the tips of one stub. */
export interface ComparisonRow {
  period: PeriodPay;
  part: ComparedPart;
}

export function listComparisonRows(periods: readonly PeriodPay[]): ComparisonRow[] {
  return periods.flatMap(
    (period) => period.compared?.comparison.parts.map((part) => ({ period, part })) ?? [],
  );
}

function describeCause(context: JobReportContext, { period, part }: ComparisonRow): string {
  const cause = period.causes[part.kind];
  return cause
    ? context.t('pdf.claim.cause', { cause: describePayrollError(cause, context) })
    : context.t(`pdf.claim.noCause.${part.kind}`);
}

/** States the overtime and top-up in the wages earned, and whether the stub has the same hours. */
function describeWageFacts(
  { t, formatter, job, records, currency }: JobReportContext,
  { paycheck: { wages, period }, compared }: PeriodPay,
): string {
  const { formatDuration } = formatter;
  const time = compared?.comparison.workedTime;
  const weekTexts = wages.weeks
    .filter(({ overtimeMinutes }) => overtimeMinutes > 0)
    .map(({ workweek }) =>
      t('pdf.claim.facts.week', {
        dates: formatter.formatDateRange(workweek, period.end),
        hours: formatDuration(getPayBreakdown(job, records, workweek).workedMinutes),
      }),
    );
  const texts = [
    weekTexts.length > 0 &&
      t('pdf.claim.facts.overtime', {
        overtime: formatDuration(wages.overtimeMinutes),
        weeks: joinParts(weekTexts),
      }),
    wages.shortfallCents > 0 &&
      t('pdf.claim.facts.topUp', { amount: formatter.formatMoney(wages.shortfallCents, currency) }),
    time &&
      t(
        areMinutesEqual(time.stubMinutes, time.expectedMinutes)
          ? 'pdf.claim.facts.sameHours'
          : 'pdf.claim.differentHours',
        { stub: formatDuration(time.stubMinutes), recorded: formatDuration(time.expectedMinutes) },
      ),
  ];
  return joinParts(texts, ' ');
}

function explainRow(context: JobReportContext, row: ComparisonRow): string {
  const { t } = context;
  const { part } = row;
  return joinParts(
    [
      getUnpaidCents(part) > 0 && describeCause(context, row),
      getUnpaidCents(part) > 0 && part.kind !== 'tips' && describeWageFacts(context, row.period),
      ...part.adjustments.map((adjustment) => describeAdjustment(adjustment, context)),
      getOverpaidCents(part) > 0 && t('pdf.claim.overpaid'),
      !isPartChecked(part) && t('pdf.claim.notCompared'),
    ],
    ' ',
  );
}

/** Returns the signed part of the difference that is not claimed, or undefined when it is 0. */
function getUncountedCents({ part }: ComparisonRow): number | undefined {
  return part.expectedCents - part.stubCents - getUnpaidCents(part) || undefined;
}

/** In each row and in the total, earned − paid − not counted = unpaid. */
export function renderComparisonTable(
  context: JobReportContext,
  rows: readonly ComparisonRow[],
): Html {
  const { t, formatter } = context;
  return renderTable<ComparisonRow>(
    rows,
    [
      {
        header: t('pdf.claim.payPeriod'),
        kind: 'label',
        formatCell: ({ period }) => formatter.formatDateRange(period.paycheck.period),
      },
      { header: '', kind: 'text', formatCell: ({ part }) => t(`pdf.claim.parts.${part.kind}`) },
      createMoneyColumn(context, t('pdf.claim.earned'), ({ part }) => part.expectedCents),
      createMoneyColumn(context, t('pdf.claim.paid'), ({ part }) => part.stubCents),
      rows.some(getUncountedCents) &&
        createMoneyColumn(context, t('pdf.claim.notCounted'), getUncountedCents),
      createMoneyColumn(context, t('pdf.claim.owed'), ({ part }) => getUnpaidCents(part)),
    ],
    {
      totalLabel: rows.length > 1 ? t('pdf.total') : undefined,
      formatDetail: (row) => explainRow(context, row),
    },
  );
}
