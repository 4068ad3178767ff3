import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { PayExplanation } from '@/features/pay/application/payExplanations';
import type { Locale } from '@/i18n/locale';
import { joinParts } from '@/utils/text';

import { isForbiddenCardFee, type TipLine } from '../domain/periodTips';

function joinDistinct(texts: readonly string[]): string {
  return joinParts([...new Set(texts)], ', ');
}

/** Returns "Bar, Host" for tip-outs, "3%" for the card fee, and otherwise "5 shifts". */
export function describeTipLine(
  { kind, shares }: TipLine,
  job: Job,
  { t, formatter }: Locale,
): string | undefined {
  const shifts = shares.map(({ shift }) => shift);
  if (shifts.length === 0) return undefined;
  if (kind === 'cardFee') {
    const percents = shifts.map(({ date }) => getTerms(job, date).cardFeePercent ?? 0);
    return joinDistinct(percents.map((percent) => formatter.formatPercent(percent)));
  }
  const tipOutItems = kind === 'tipOut' ? shifts.flatMap((shift) => shift.tipOutItems) : [];
  const recipients = joinDistinct(tipOutItems.map(({ rule }) => rule.name));
  return recipients || t('common.shiftCount', { count: shifts.length });
}

export function explainTipLine(line: TipLine, job: Job, { t, formatter }: Locale): PayExplanation {
  const { kind, amountCents, shares } = line;
  const rules: string[] = [t(`paycheck.tipRules.${kind}`)];
  if (isForbiddenCardFee(job, line)) rules.push(t('causes.notes.forbiddenCardFee'));
  return {
    title: t(`paycheck.tipLines.${kind}`),
    amount: formatter.formatMoney(amountCents, job.currency),
    rules,
    shifts: shares.map(({ shift, cents }) => ({
      shift,
      share: formatter.formatMoney(cents, job.currency),
    })),
  };
}
