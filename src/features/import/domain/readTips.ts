import type { Job } from '@/features/jobs/domain/job.types';
import { calculateNetTipsCents, type TipAmounts } from '@/features/shifts/domain/netTips';
import type { ShiftValues, TipOutItem, TipPool } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';

import { parseAmountCell, parseDecimalCell } from './numberCells';
import type { RowReader } from './rowReader';

const RECIPIENT_PATTERN = /(?:(.*?): )??(\d+[.,]\d\d)(?: \| |$)/g;

function readPool(row: RowReader): TipPool | undefined {
  const shareCents = row.readCents('poolShare');
  if (shareCents === undefined) return undefined;
  const isByHours = row.getText('poolTeamHours') !== '';
  const ownField = isByHours ? 'poolOwnHours' : 'poolOwnPoints';
  const teamField = isByHours ? 'poolTeamHours' : 'poolTeamPoints';
  const teamUnits = row.readValue(teamField, parseDecimalCell, 'invalidValue') ?? 1;
  if (teamUnits === 0) throw row.createError('invalidValue', teamField);
  return {
    totalCents: row.readCents('poolTotal') ?? shareCents,
    method: isByHours ? 'hours' : 'points',
    ownUnits: row.readValue(ownField, parseDecimalCell, 'invalidValue') ?? teamUnits,
    teamUnits,
    shareCents,
    includesOwnTips: row.readBoolean('poolIncludesOwnTips'),
  };
}

/**
 * Derives a missing part from the total or the net tips, and refuses a row in which they contradict
 * the parts. Tips that are not split into cash and card count as card tips.
 */
export function readTipAmounts(row: RowReader): TipAmounts {
  const cashCents = row.readCents('cashTips');
  const cardCents = row.readCents('cardTips');
  const tipOutCents = row.readCents('tipOut');
  const totalCents = row.readCents('tips');
  const netCents = row.readCents('netTips');
  const amounts: TipAmounts = {
    cashTipsCents: cashCents ?? 0,
    cardTipsCents: cardCents ?? 0,
    tipOutCents: tipOutCents ?? 0,
    pool: readPool(row),
  };

  function getTotalDifference(): number | undefined {
    if (totalCents === undefined) return undefined;
    return totalCents - amounts.cashTipsCents - amounts.cardTipsCents;
  }

  function getNetDifference(): number {
    return netCents === undefined ? 0 : netCents - calculateNetTipsCents(amounts);
  }

  const missingCents = Math.max(0, getTotalDifference() ?? getNetDifference());
  if (cardCents === undefined) amounts.cardTipsCents = missingCents;
  else if (cashCents === undefined) amounts.cashTipsCents = missingCents;
  if (tipOutCents === undefined) amounts.tipOutCents = Math.max(0, -getNetDifference());

  // Some spreadsheets take the tip-out off their total.
  if (getTotalDifference() && totalCents !== calculateNetTipsCents(amounts)) {
    throw row.createError('tipsMismatch', 'tips');
  }
  if (getNetDifference() !== 0) throw row.createError('tipsMismatch', 'netTips');
  return amounts;
}

/** Reads `Bar: 12.00 | Busser: 5.00` as fixed amounts, so that no rule of `job` recalculates them. */
export function readTipOutDetails(
  row: RowReader,
  job: Job,
  tipOutCents: number,
): Pick<ShiftValues, 'tipOutItems' | 'tipOutOverridden'> {
  const matches = [...row.getText('tipOutRecipients').matchAll(RECIPIENT_PATTERN)];
  const tipOutItems = matches.map(([, name = '', amountText = ''], index): TipOutItem => {
    const amountCents = parseAmountCell(amountText, 'decimal');
    if (amountCents === undefined) throw row.createError('invalidAmount', 'tipOutRecipients');
    return { rule: { id: `imported-${index}`, name, kind: 'fixed', amountCents }, amountCents };
  });
  const isItemized = tipOutCents === sumBy(tipOutItems, ({ amountCents }) => amountCents);
  const ignoresJobRules = tipOutItems.length === 0 && job.tipOutRules.length > 0;
  return { tipOutItems, tipOutOverridden: !isItemized || ignoresJobRules };
}
