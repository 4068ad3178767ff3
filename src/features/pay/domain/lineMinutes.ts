import { sumBy } from '@/utils/collections';

import type { WeekPay } from './engine/weekPay';
import type { HourlyPayLine } from './pay.types';

/** Returns the minutes of one shift that are in `line`. `weeks` are those that `line` totals. */
export function sumLineMinutes(
  weeks: readonly WeekPay[],
  line: HourlyPayLine,
  shiftId: string,
): number {
  const entries = weeks
    .flatMap((week) => week.entries)
    .filter(
      ({ shift, kind, rateCents, premium }) =>
        shift.id === shiftId &&
        kind === line.kind &&
        Math.abs(rateCents) === line.rateCents &&
        premium.multiplier === line.multiplier &&
        premium.reasons.join() === line.reasons.join(),
    );
  return sumBy(entries, (entry) => entry.quantity);
}
