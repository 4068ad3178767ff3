import { getRoleName } from '@/features/jobs/domain/roles';
import { NO_PREMIUM } from '@/features/regions/domain/premiums';

import type { PayLineKind } from '../pay.types';
import { createHourlyEntry, isNegligible, type PayEntry } from './payEntry';
import type { PayTerms } from './payTerms';
import type { OvertimeMark, Segment } from './segments';
import { getSegmentPremium } from './statutoryPremiums';

interface TimePay {
  entries: PayEntry[];
  /** The part of `entries` that is above the full rate. */
  premiumCents: number;
}

function getPremiumLineKind({ kind }: OvertimeMark, multiplier: number): PayLineKind {
  if (kind === 'regular') return 'premium';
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
  const entries: PayEntry[] = [];
  let premiumCents = 0;
  segments.forEach((segment) => {
    const { fullRateCents } = segment.wage;
    const role = getRoleName(terms.job, segment.shift.roleId);
    const premium = getSegmentPremium(terms, segment);
    if (premium.multiplier === 1) {
      entries.push(createHourlyEntry(segment.mark.kind, segment, fullRateCents, NO_PREMIUM, role));
      return;
    }

    const kind = getPremiumLineKind(segment.mark, premium.multiplier);
    const baseCents = terms.ruleSet.usesRegularRate ? regularRateCents : fullRateCents;
    const addedPremium = { multiplier: premium.multiplier - 1, reasons: premium.reasons };
    premiumCents += (segment.minutes * addedPremium.multiplier * baseCents) / 60;
    if (isNegligible(baseCents - fullRateCents)) {
      entries.push(createHourlyEntry(kind, segment, fullRateCents, premium, role));
    } else {
      entries.push(
        createHourlyEntry(kind, segment, fullRateCents, NO_PREMIUM, role),
        createHourlyEntry('overtimePremium', segment, baseCents, addedPremium),
      );
    }
  });
  return { entries, premiumCents };
}
