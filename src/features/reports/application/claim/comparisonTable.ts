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
  const { t, formatter } = context;
  const cause = period.causes[part.kind];
  if (cause) return t('pdf.claim.cause', { cause: describePayrollError(cause, context) });
  const time = period.compared?.comparison.workedTime;
  if (part.kind === 'tips' || !time || areMinutesEqual(time.stubMinutes, time.expectedMinutes)) {
    return t(`pdf.claim.noCause.${part.kind}`);
  }
  return t('pdf.claim.differentHours', {
    stub: formatter.formatDuration(time.stubMinutes),
    recorded: formatter.formatDuration(time.expectedMinutes),
  });
}

function explainRow(context: JobReportContext, row: ComparisonRow): string {
  const { t } = context;
  const { part } = row;
  return joinParts(
    [
      getUnpaidCents(part) > 0 && describeCause(context, row),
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
