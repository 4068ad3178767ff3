import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms } from '@/features/jobs/domain/terms';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';
import { roundMoney } from '@/utils/money';

export type TipTermName = 'tipPaymentMethod' | 'tipOutSource';

const SHIFT_LINE_KINDS = ['cardTips', 'cardFee', 'poolShare', 'tipOut'] as const;
type ShiftLineKind = (typeof SHIFT_LINE_KINDS)[number];

export interface TipLine {
  /** `tipOutLimit` returns the tip-outs that would take the shifts' tips below 0. */
  kind: ShiftLineKind | 'tipOutLimit' | 'payout';
  /** Signed, and rounded once. */
  amountCents: number;
  /** Each shift's exact, signed part of the amount. */
  shares: { shift: Shift; cents: number }[];
}

/** The tips of one pay period, by the way that they reach the user. */
export interface PeriodTips {
  /** Their amounts add up to `owedCents`. */
  lines: TipLine[];
  /** Tips that belong on the paycheck. It leaves out those that cannot be classified yet. */
  owedCents: number;
  /** The rest of the tips. It is 0 while any cannot be classified. */
  takenHomeCents: number;
  /** All logged tips, before tip-out. */
  loggedCents: number;
  /** The term that the user must supply before the shifts' tips can be classified. */
  missingTerm: TipTermName | undefined;
  /** True when an imported shift has one total for cash and card. */
  hasUnsplitTips: boolean;
  /** True when a tip-out rule would reduce `owedCents` once its shift is saved in the editor. */
  hasPendingTipOut: boolean;
}

function getUnpooledCardTipsCents(shift: Shift): number {
  return shift.pool?.includesOwnTips ? 0 : shift.cardTipsCents;
}

function getShareCents(job: Job, shift: Shift, kind: ShiftLineKind): number {
  const { cardFeePercent = 0, tipOutSource } = getTerms(job, shift.date);
  switch (kind) {
    case 'cardTips':
      return getUnpooledCardTipsCents(shift);
    case 'cardFee':
      return -(getUnpooledCardTipsCents(shift) * cardFeePercent) / 100;
    case 'poolShare':
      return shift.pool?.shareCents ?? 0;
    case 'tipOut':
      return tipOutSource === 'cardTips' ? -shift.tipOutCents : 0;
  }
}

function isPaidOnPaycheck(job: Job, shift: Shift): boolean {
  return getTerms(job, shift.date).tipPaymentMethod === 'paycheck';
}

function isTipOutPending(job: Job, shift: Shift): boolean {
  if (!shift.hasProvisionalTips || job.tipOutRules.length === 0) return false;
  return isPaidOnPaycheck(job, shift) && getTerms(job, shift.date).tipOutSource !== 'cash';
}

/** Returns the first unanswered term that would change the tips owed for `shifts`. */
function findMissingTerm(job: Job, shifts: readonly Shift[]): TipTermName | undefined {
  const cardShifts = shifts.filter(
    (shift) => getShareCents(job, shift, 'cardTips') + getShareCents(job, shift, 'poolShare') > 0,
  );
  if (cardShifts.some((shift) => !getTerms(job, shift.date).tipPaymentMethod)) {
    return 'tipPaymentMethod';
  }
  const needsTipOutSource = (shift: Shift): boolean =>
    isPaidOnPaycheck(job, shift) &&
    shift.tipOutCents > 0 &&
    !getTerms(job, shift.date).tipOutSource;
  return cardShifts.length > 0 && shifts.some(needsTipOutSource) ? 'tipOutSource' : undefined;
}

function sumLines(lines: readonly TipLine[]): number {
  return sumBy(lines, (line) => line.amountCents);
}

function listShiftLines(job: Job, shifts: readonly Shift[]): TipLine[] {
  const paycheckShifts = shifts.filter((shift) => isPaidOnPaycheck(job, shift));
  const lines = SHIFT_LINE_KINDS.map((kind) => {
    const shares = paycheckShifts
      .map((shift) => ({ shift, cents: getShareCents(job, shift, kind) }))
      .filter(({ cents }) => cents !== 0);
    const exactCents = sumBy(shares, ({ cents }) => cents);
    return { kind, shares, amountCents: roundMoney(exactCents, job.currency) };
  });
  return [
    ...lines,
    { kind: 'tipOutLimit', amountCents: Math.max(0, -sumLines(lines)), shares: [] },
  ];
}

/** `shifts` and `payItems` are those of `job` that are dated in one pay period. */
export function calculatePeriodTips(
  job: Job,
  shifts: readonly Shift[],
  payItems: readonly PayItem[],
): PeriodTips {
  const splitShifts = shifts.filter((shift) => !shift.hasUnsplitTips);
  const hasUnsplitTips = splitShifts.length < shifts.length;
  const missingTerm = findMissingTerm(job, splitShifts);
  const payouts = payItems.filter((item) => item.kind === 'tipPayout');
  const payoutLine: TipLine = {
    kind: 'payout',
    amountCents: sumBy(payouts, (payout) => (payout.isOnPaycheck ? payout.amountCents : 0)),
    shares: [],
  };
  const shiftLines = missingTerm ? [] : listShiftLines(job, splitShifts);
  const lines = [...shiftLines, payoutLine].filter((line) => line.amountCents !== 0);
  const owedCents = sumLines(lines);

  const payoutCents = sumBy(payouts, (payout) => payout.amountCents);
  const cardFeeCents = -sumLines(lines.filter((line) => line.kind === 'cardFee'));
  const keptCents = sumBy(shifts, calculateNetTipsCents) + payoutCents - cardFeeCents;
  // A payroll may list either what went into a pool or what came out of it.
  const getLoggedCents = (shift: Shift): number =>
    Math.max(
      calculateNetTipsCents(shift) + shift.tipOutCents,
      shift.cashTipsCents + shift.cardTipsCents,
    );
  return {
    lines,
    owedCents,
    takenHomeCents: missingTerm || hasUnsplitTips ? 0 : Math.max(0, keptCents - owedCents),
    loggedCents: sumBy(shifts, getLoggedCents) + payoutCents,
    missingTerm,
    hasUnsplitTips,
    hasPendingTipOut: shifts.some((shift) => isTipOutPending(job, shift)),
  };
}

/** Returns the exact part of the tips owed that comes from `shift`. */
export function getShiftTipsOwedCents({ lines }: PeriodTips, shift: Shift): number {
  const shares = lines.flatMap((line) => line.shares);
  return sumBy(shares, (share) => (share.shift.id === shift.id ? share.cents : 0));
}

export function isForbiddenCardFee(job: Job, { kind, shares }: TipLine): boolean {
  return (
    kind === 'cardFee' && shares.some(({ shift }) => getJobRuleSet(job, shift.date).forbidsCardFee)
  );
}
