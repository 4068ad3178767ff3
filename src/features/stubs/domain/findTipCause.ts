import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, overrideTerms } from '@/features/jobs/domain/terms';
import { sumBy } from '@/utils/collections';

import type { Paycheck } from './paycheck.types';
import type { PayrollError } from './payrollError.types';
import { calculatePeriodTips, getShiftTipsOwedCents } from './periodTips';

/** Every quarter of a percent up to 5. */
const CARD_FEE_PERCENTS = Array.from({ length: 20 }, (_, index) => (index + 1) / 4);

interface TipScenario {
  error: PayrollError;
  missingCents: number;
  toleranceCents: number;
}

function listMissingShiftScenarios({ shifts, tips }: Paycheck, unpaidCents: number): TipScenario[] {
  const cardShares = tips.lines.find((line) => line.kind === 'cardTips')?.shares ?? [];
  const isUnpaidAmount = (cents: number): boolean => Math.abs(cents - unpaidCents) < 1;
  const errors = [
    {
      kind: 'shiftTipsMissing' as const,
      shifts: cardShares.filter(({ cents }) => isUnpaidAmount(cents)).map(({ shift }) => shift),
    },
    {
      kind: 'shiftNetTipsMissing' as const,
      shifts: shifts.filter((shift) => isUnpaidAmount(getShiftTipsOwedCents(tips, shift))),
    },
  ];
  return errors
    .filter((error) => error.shifts.length > 0)
    .map((error) => ({ error, missingCents: unpaidCents, toleranceCents: 0 }));
}

function listCardFeeScenarios(job: Job, { shifts, period }: Paycheck): TipScenario[] {
  const isForbidden = Boolean(getJobRuleSet(job, period.end).forbidsCardFee);
  const { owedCents } = calculatePeriodTips(job, shifts, []);
  return CARD_FEE_PERCENTS.map((percent) => {
    const jobWithFee = overrideTerms(job, { cardFeePercent: percent });
    return {
      error: { kind: 'cardFee', percent, isForbidden },
      missingCents: owedCents - calculatePeriodTips(jobWithFee, shifts, []).owedCents,
      // A payroll may round the fee of each shift.
      toleranceCents: Math.ceil(shifts.length / 2),
    };
  });
}

/** Returns the error that leaves exactly `unpaidCents` of the tips owed off the check. */
export function findTipCause(
  job: Job,
  paycheck: Paycheck,
  unpaidCents: number,
): PayrollError | undefined {
  const tipOutCents = sumBy(paycheck.shifts, (shift) => shift.tipOutCents);
  const scenarios: TipScenario[] = [
    ...listMissingShiftScenarios(paycheck, unpaidCents),
    { error: { kind: 'allTipsMissing' }, missingCents: paycheck.tips.owedCents, toleranceCents: 0 },
    {
      error: { kind: 'tipOutTakenTwice', amountCents: tipOutCents },
      missingCents: tipOutCents,
      toleranceCents: 0,
    },
    ...listCardFeeScenarios(job, paycheck),
  ];
  return scenarios.find(
    ({ missingCents, toleranceCents }) => Math.abs(missingCents - unpaidCents) <= toleranceCents,
  )?.error;
}
