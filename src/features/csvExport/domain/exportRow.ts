import type { Job } from '@/features/jobs/domain/job.types';
import { calculateTotalCents, NO_EARNINGS } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate } from '@/utils/calendarDate';

import type { CellFormat, ExportRow } from './exportColumns';
import { formatShiftCells } from './formatShiftCells';

type EntryKind = PayItem['kind'] | 'carriedWages';

export interface RowFormat extends CellFormat {
  formatEntryKind: (kind: EntryKind) => string;
}

function formatEarningsCells(earnings: Earnings, { formatCents }: CellFormat): ExportRow {
  return {
    wages: formatCents(earnings.wagesCents),
    netTips: formatCents(earnings.netTipsCents),
    totalEarnings: formatCents(calculateTotalCents(earnings)),
    payoutShare: formatCents(earnings.payoutTipsCents || undefined),
    reimbursement: formatCents(earnings.reimbursementCents || undefined),
  };
}

export function formatShiftRow(
  job: Job,
  shift: Shift,
  earnings: Earnings,
  format: CellFormat,
): ExportRow {
  return Object.assign(formatShiftCells(job, shift, format), formatEarningsCells(earnings, format));
}

/** Formats a row that is not a shift. Import skips every row that has an `entryKind`. */
function formatEntryRow(
  job: Job,
  { kind, date }: { kind: EntryKind; date: CalendarDate },
  earnings: Earnings,
  format: RowFormat,
): ExportRow {
  return {
    ...formatEarningsCells(earnings, format),
    date,
    job: format.formatText(format.formatJobName(job)),
    currency: job.currency,
    entryKind: format.formatEntryKind(kind),
  };
}

export function formatPayItemRow(
  job: Job,
  item: PayItem,
  earnings: Earnings,
  format: RowFormat,
): ExportRow {
  return {
    ...formatEntryRow(job, item, earnings, format),
    entryAmount: format.formatCents(item.amountCents),
    leaveHours: item.kind === 'paidLeave' && item.minutes ? format.formatHours(item.minutes) : '',
    payoutStart: item.kind === 'tipPayout' ? item.start : '',
  };
}

/** Formats the signed wages that a set workday moves across the ends of the exported range. */
export function formatCarriedWagesRow(
  job: Job,
  date: CalendarDate,
  wagesCents: number,
  format: RowFormat,
): ExportRow {
  return formatEntryRow(
    job,
    { kind: 'carriedWages', date },
    { ...NO_EARNINGS, wagesCents },
    format,
  );
}
