import { combinePremiums, NO_PREMIUM } from '@/features/regions/domain/premiums';

import type { PayLineKind } from '../pay.types';
import type { PayContext, WeekRules } from './payContext';
import { createHourlyEntry, isNegligible, type PayEntry } from './payEntry';
import { getPremiumContext } from './premiumContext';
import type { OvertimeMark, Segment } from './segments';

interface TimePay {
  entries: PayEntry[];
  /** The part of `entries` that is above the paid rate. */
  premiumCents: number;
}

function getPremiumLineKind({ kind }: OvertimeMark, multiplier: number): PayLineKind {
  if (kind === 'regular') return 'premium';
  if (kind === 'extendedOvertime' && multiplier === 2) return 'doubleTime';
  return kind;
}

/**
 * Pays each marked segment its paid rate and its premium. Where the premium is based on a
 * `regularRateCents` that differs from the full rate, the premium becomes a separate entry.
 */
export function calculateTimePay(
  context: PayContext,
  { ruleSet, premiums }: WeekRules,
  segments: Segment[],
  regularRateCents: number,
): TimePay {
  const hasOnlyOvertimePremiums = premiums.every(({ tiers }) => tiers && !tiers.includes(0));
  const entries: PayEntry[] = [];
  let premiumCents = 0;
  segments.forEach((segment) => {
    const { wage, mark } = segment;
    const { fullRateCents } = wage;
    const premium =
      mark.tier === 0 && hasOnlyOvertimePremiums
        ? NO_PREMIUM
        : combinePremiums(premiums, getPremiumContext(context, ruleSet, segment));
    if (premium.multiplier === 1) {
      entries.push(createHourlyEntry(mark.kind, segment, fullRateCents, NO_PREMIUM, wage));
      return;
    }

    const kind = getPremiumLineKind(mark, premium.multiplier);
    const baseCents = ruleSet.usesRegularRate ? regularRateCents : fullRateCents;
    const addedPremium = { multiplier: premium.multiplier - 1, reasons: premium.reasons };
    premiumCents += (segment.minutes * addedPremium.multiplier * baseCents) / 60;
    if (isNegligible(baseCents - fullRateCents)) {
      entries.push(createHourlyEntry(kind, segment, fullRateCents, premium, wage));
    } else {
      entries.push(
        createHourlyEntry(kind, segment, fullRateCents, NO_PREMIUM, wage),
        createHourlyEntry('overtimePremium', segment, baseCents, addedPremium),
      );
    }
  });
  return { entries, premiumCents };
}
