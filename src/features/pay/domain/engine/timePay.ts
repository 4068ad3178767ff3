import type { PayLineKind } from '../pay.types';
import { createHourlyEntry, isNegligible, NO_PREMIUM, type PayEntry } from './payEntry';
import type { PayTerms } from './payTerms';
import type { OvertimeMark, Segment } from './segments';
import { getSegmentPremium } from './statutoryPremiums';

interface TimePay {
  entries: PayEntry[];
  /** The part of `entries` that is above the full rate. */
  premiumCents: number;
}

function getLineKind({ kind }: OvertimeMark, multiplier: number): PayLineKind {
  if (kind === 'regular' && multiplier > 1) return 'premium';
  if (kind === 'extendedOvertime' && multiplier === 2) return 'doubleTime';
  return kind;
}

/**
 * Pays each marked segment at its full rate and multiplier. Where the premium is based on a
 * `regularRateCents` that differs from the full rate, the premium becomes a separate entry.
 */
export function calculateTimePay(
  terms: PayTerms,
  segments: Segment[],
  regularRateCents: number,
): TimePay {
  const { usesRegularRate } = terms.ruleSet;
  const entries: PayEntry[] = [];
  let premiumCents = 0;
  for (const segment of segments) {
    const { fullRateCents } = segment.wage;
    const { role } = segment.shift;
    const premium = getSegmentPremium(terms, segment);
    const kind = getLineKind(segment.mark, premium.multiplier);
    const extraMultiplier = premium.multiplier - 1;
    const baseCents = usesRegularRate ? regularRateCents : fullRateCents;
    premiumCents += (segment.minutes * extraMultiplier * baseCents) / 60;

    if (extraMultiplier === 0 || isNegligible(baseCents - fullRateCents)) {
      entries.push(createHourlyEntry(kind, segment, fullRateCents, premium, role));
    } else {
      const extra = { multiplier: extraMultiplier, reasons: premium.reasons };
      entries.push(
        createHourlyEntry(kind, segment, fullRateCents, NO_PREMIUM, role),
        createHourlyEntry('overtimePremium', segment, baseCents, extra),
      );
    }
  }
  return { entries, premiumCents };
}
