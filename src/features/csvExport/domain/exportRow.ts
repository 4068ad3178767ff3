import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import type { Shift, TipPool } from '@/features/shifts/domain/shift.types';
import { joinParts } from '@/utils/text';

import type { ExportRow } from './exportColumns';
import { formatTimeCells } from './formatTimeCells';
import { escapeFormula } from './formulaEscape';

/** Numbers have no digit grouping, and undefined gives an empty cell. */
export interface CellFormat {
  formatCents: (cents: number | undefined) => string;
  formatDecimal: (value: number | undefined) => string;
  formatJobName: (job: Job) => string;
  trueText: string;
}

/** Four decimals keep a spreadsheet's sum of many rows right to the minute. */
function toDecimalHours(minutes: number): number {
  return Number((minutes / 60).toFixed(4));
}

function formatPoolCells(pool: TipPool, format: CellFormat): ExportRow {
  const ownUnits = format.formatDecimal(pool.ownUnits);
  const teamUnits = format.formatDecimal(pool.teamUnits);
  return {
    poolShare: format.formatCents(pool.shareCents),
    poolTotal: format.formatCents(pool.totalCents),
    poolIncludesOwnTips: pool.includesOwnTips ? format.trueText : '',
    ...(pool.method === 'hours'
      ? { poolOwnHours: ownUnits, poolTeamHours: teamUnits }
      : { poolOwnPoints: ownUnits, poolTeamPoints: teamUnits }),
  };
}

export function formatExportRow(
  job: Job,
  shift: Shift,
  earnings: Earnings,
  format: CellFormat,
): ExportRow {
  const { formatCents, formatDecimal } = format;
  const { time, pool, distance } = shift;
  const recipients = shift.tipOutItems.map(({ rule, amountCents }) =>
    joinParts([rule.name, formatCents(amountCents)], ': '),
  );
  return {
    date: shift.date,
    job: escapeFormula(format.formatJobName(job)),
    role: escapeFormula(getRoleName(job, shift.roleId) ?? ''),
    hours: formatDecimal(toDecimalHours(earnings.workedMinutes)),
    wages: formatCents(earnings.wagesCents),
    cashTips: formatCents(shift.cashTipsCents),
    cardTips: formatCents(shift.cardTipsCents),
    tipOut: formatCents(shift.tipOutCents),
    netTips: formatCents(earnings.netTipsCents),
    totalEarnings: formatCents(calculateTotalCents(earnings)),
    sales: formatCents(shift.salesCents),
    currency: job.currency,
    section: escapeFormula(shift.section),
    notes: escapeFormula(shift.notes),
    serviceCharge: shift.serviceChargeCents > 0 ? formatCents(shift.serviceChargeCents) : '',
    miles: distance?.unit === 'mi' ? formatDecimal(distance.value) : '',
    kilometers: distance?.unit === 'km' ? formatDecimal(distance.value) : '',
    restDay: shift.isRestDay ? format.trueText : '',
    tipOutRecipients: escapeFormula(recipients.join(' | ')),
    ...(time.kind === 'clock' && formatTimeCells(time)),
    ...(pool && formatPoolCells(pool, format)),
  };
}
