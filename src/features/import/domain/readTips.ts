import type { Job } from '@/features/jobs/domain/job.types';
import { calculateNetTipsCents, type TipAmounts } from '@/features/shifts/domain/netTips';
import type { ShiftValues, TipOutItem, TipPool } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';
import { MAX_CENTS } from '@/utils/money';

import type { TipTotal } from './import.types';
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
    includesOwnTips: row.readBoolean('poolIncludesOwnTips') ?? false,
  };
}

/** The tip cells of a row, in cents. A blank cell is undefined. */
type TipCells = Record<'cash' | 'card' | 'tipOut' | 'total' | 'net', number | undefined> & {
  tipIn: number;
};

function readTipCells(row: RowReader): TipCells {
  const cash = row.readCents('cashTips');
  const card = row.readCents('cardTips');
  const tipIn = row.readCents('tipIn') ?? 0;
  const net = row.readCents('netTips');
  let total = row.readCents('tips');
  if (total !== undefined && (cash ?? card) !== undefined) {
    // Beside its parts, a total can also count the automatic gratuity and the tip-in.
    const partCents = (cash ?? 0) + (card ?? 0);
    const gratuityCents = row.readCents('gratuity') ?? 0;
    if (total - gratuityCents >= partCents) total -= gratuityCents;
    if (total - tipIn === partCents) total -= tipIn;
  }
  return {
    cash,
    card,
    tipIn,
    total,
    tipOut: row.readCents('tipOut'),
    net: net === undefined ? undefined : net - (row.readCents('payoutShare') ?? 0),
  };
}

/**
 * Derives a missing part from the total or the net tips, and refuses a row in which they contradict
 * the parts. Tips that are not split into cash and card count as card tips.
 */
function calculateAmounts(
  row: RowReader,
  { cash, card, tipIn, tipOut, total, net }: TipCells,
): TipAmounts {
  const amounts: TipAmounts = {
    cashTipsCents: cash ?? 0,
    cardTipsCents: (card ?? 0) + tipIn,
    tipOutCents: tipOut ?? 0,
    pool: readPool(row),
  };

  function getTotalDifference(): number | undefined {
    if (total === undefined) return undefined;
    return total + tipIn - amounts.cashTipsCents - amounts.cardTipsCents;
  }

  function getNetDifference(): number {
    return net === undefined ? 0 : net - calculateNetTipsCents(amounts);
  }

  const missingCents = Math.max(0, getTotalDifference() ?? getNetDifference());
  if (card === undefined) amounts.cardTipsCents += missingCents;
  else if (cash === undefined) amounts.cashTipsCents = missingCents;
  if (tipOut === undefined) amounts.tipOutCents = Math.max(0, -getNetDifference());

  // Some spreadsheets take the tip-out off their total.
  if (getTotalDifference() && total !== calculateNetTipsCents(amounts)) {
    throw row.createError('tipsMismatch', 'tips');
  }
  if (getNetDifference() !== 0) throw row.createError('tipsMismatch', 'netTips');
  const { cashTipsCents, cardTipsCents, tipOutCents } = amounts;
  if (Math.max(cashTipsCents, cardTipsCents, tipOutCents) > MAX_CENTS) {
    throw row.createError('invalidAmount', tipIn > 0 ? 'tipIn' : 'netTips');
  }
  return amounts;
}

/** Reads `Bar: 12.00 | Busser: 5.00` as fixed amounts, so that no rule of the job recalculates them. */
function readTipOutItems(row: RowReader): TipOutItem[] | undefined {
  const text = row.getText('tipOutRecipients');
  if (!text) return undefined;
  return [...text.matchAll(RECIPIENT_PATTERN)].map(([, name = '', amountText = ''], index) => {
    const amountCents = parseAmountCell(amountText, 'decimal');
    if (amountCents === undefined) throw row.createError('invalidAmount', 'tipOutRecipients');
    return { rule: { id: `imported-${index}`, name, kind: 'fixed', amountCents }, amountCents };
  });
}

type TipValues = TipAmounts &
  Pick<ShiftValues, 'tipOutItems' | 'tipOutOverridden' | 'hasUnsplitTips'>;

export function readTips(
  row: RowReader,
  job: Job,
): { values: TipValues; statedValues: Partial<TipValues>; tipTotal: TipTotal | undefined } {
  const cells = readTipCells(row);
  const amounts = calculateAmounts(row, cells);
  const tipOutItems = readTipOutItems(row);
  const isSplit = (cells.cash ?? cells.card) !== undefined;
  const hasGross = cells.total !== undefined || cells.tipIn > 0;
  const hasNet = cells.net !== undefined;
  const derivesPart = isSplit && (cells.total !== undefined || hasNet);
  const hasUnsplitTips =
    cells.tipIn > 0 || (!isSplit && amounts.cardTipsCents > 0) || row.readBoolean('unsplitTips');
  const isItemized = amounts.tipOutCents === sumBy(tipOutItems ?? [], (item) => item.amountCents);

  function getTipTotal(): TipTotal | undefined {
    if (isSplit) return undefined;
    if (hasGross) return { kind: 'gross', cents: amounts.cardTipsCents };
    return cells.net === undefined ? undefined : { kind: 'net', cents: cells.net };
  }

  return {
    values: {
      ...amounts,
      hasUnsplitTips: hasUnsplitTips || undefined,
      tipOutItems: tipOutItems ?? [],
      tipOutOverridden: !isItemized || (!tipOutItems && job.tipOutRules.length > 0),
    },
    statedValues: {
      cashTipsCents: derivesPart ? amounts.cashTipsCents : cells.cash,
      cardTipsCents:
        derivesPart || (isSplit && cells.tipIn > 0) ? amounts.cardTipsCents : cells.card,
      tipOutCents: hasNet && (isSplit || hasGross) ? amounts.tipOutCents : cells.tipOut,
      pool: amounts.pool,
      tipOutItems,
    },
    tipTotal: getTipTotal(),
  };
}
