import type { MoneyTextContext } from '@/i18n/locale';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { getOverpaidCents, getUnpaidCents, isPartChecked } from '../domain/comparedPart';
import type { Adjustment, ComparedPart, ComparedTime } from '../domain/comparison.types';
import { areMinutesEqual } from '../domain/stubHours';
import { describePayrollError, explainPayrollError } from './causeText';
import type { StubAnalysis } from './stubCauses';

/** Returns "Stub $828.68 · expected $991.48", without an expected total that is not known. */
export function describeAmounts(
  parts: readonly ComparedPart[],
  { t, formatter, currency }: MoneyTextContext,
): string {
  const formatTotal = (name: 'stubCents' | 'expectedCents'): string =>
    formatter.formatMoney(
      sumBy(parts, (part) => part[name]),
      currency,
    );
  return t(parts.every(isPartChecked) ? 'stubs.amounts' : 'stubs.stubAmount', {
    stub: formatTotal('stubCents'),
    expected: formatTotal('expectedCents'),
  });
}

/** The sentence has no pronoun, so it fits text for the user and for others. */
export function describeAdjustment(
  { kind, amountCents }: Adjustment,
  { t, formatter, currency }: MoneyTextContext,
): string {
  const amount = formatter.formatMoney(Math.abs(amountCents), currency);
  return t(`stubs.adjustments.${kind}`, { amount });
}

/** Tells the user why `part` differs. Returns undefined when it is neither short nor over. */
export function explainDifference(
  part: ComparedPart,
  { comparison, causes }: StubAnalysis,
  context: MoneyTextContext,
): string | undefined {
  const { t } = context;
  const cause = causes[part.kind];
  if (cause) return explainPayrollError(cause, context);
  if (getOverpaidCents(part) > 0) {
    return t(part.kind === 'tips' ? 'stubs.noCause.tipsOver' : 'stubs.noCause.over');
  }
  if (getUnpaidCents(part) === 0) return undefined;
  if (part.kind === 'paycheck') return t('stubs.noCause.withoutTips');
  if (part.kind === 'wages' && !comparison.workedTime) return t('stubs.noCause.withoutHours');
  return t('stubs.noCause.short');
}

/** Writes the user's message to payroll about a short stub. */
export function createPayrollMessage(
  { paycheck, comparison, causes }: StubAnalysis,
  context: MoneyTextContext,
): string {
  const { t, formatter, currency } = context;
  const formatMoney = (cents: number): string => formatter.formatMoney(cents, currency);

  function describePart(part: ComparedPart): string {
    const cause = causes[part.kind];
    const amounts = t('stubs.message.part', {
      name: t(`stubs.parts.${part.kind}`),
      stub: formatMoney(part.stubCents),
      expected: formatMoney(part.expectedCents),
    });
    return joinParts(
      [
        amounts,
        ...part.adjustments.map((adjustment) => describeAdjustment(adjustment, context)),
        t('stubs.message.missing', { amount: formatMoney(getUnpaidCents(part)) }),
        cause && t('causes.sentence', { cause: describePayrollError(cause, context) }),
      ],
      ' ',
    );
  }

  function describeTime(name: string, time: ComparedTime | undefined): string | undefined {
    if (!time || areMinutesEqual(time.stubMinutes, time.expectedMinutes)) return undefined;
    return t('stubs.message.part', {
      name,
      stub: formatter.formatDuration(time.stubMinutes),
      expected: formatter.formatDuration(time.expectedMinutes),
    });
  }

  const disputedTips = comparison.questions.find(
    ({ kind, answer }) => kind === 'disputesTips' && answer,
  );
  return joinParts(
    [
      t('stubs.message.opening', { dates: formatter.formatDateRange(paycheck.period) }),
      ...comparison.parts.filter((part) => getUnpaidCents(part) > 0).map(describePart),
      disputedTips &&
        t('stubs.message.disputedTips', { amount: formatMoney(disputedTips.amountCents) }),
      describeTime(t('stubs.form.hours'), comparison.workedTime),
      describeTime(t('stubs.form.overtime'), comparison.overtime),
      t('stubs.message.closing'),
    ],
    '\n\n',
  );
}
